export { currentCatalogue } from './currentCatalogue';
export { Refusal, type Listing, type YardRecord } from './records';
export { rederiveInventory } from './rederive';
export { importSnapshot } from './snapshot';
export { upsertYards } from './yards';
