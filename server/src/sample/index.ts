export { fillWithSample } from './fill';
export { sampleSnapshot, sampleSnapshot as sampleStock } from './inventory';
export { sampleYards } from './yards';
