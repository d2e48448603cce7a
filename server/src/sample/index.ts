export { fillWithSample } from './fill';
export { sampleStock } from './stock';
export { sampleYards } from './yards';
