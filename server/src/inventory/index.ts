export { currentCatalogue } from './aliases';
export { Refusal, type Listing, type YardRecord } from './records';
export { loadSnapshot } from './snapshot';
export { upsertYards } from './yards';
