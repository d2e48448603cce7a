export { fillWithSample } from './fill';
export { sampleSnapshot } from './inventory';
export { sampleYards } from './yards';
