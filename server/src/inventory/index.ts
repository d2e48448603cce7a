export { currentCatalogue } from './currentCatalogue';
export { Refusal, type Listing, type YardRecord } from './records';
export { rederiveInventory } from './rederive';
export { importSnapshot, importSnapshot as loadSnapshot } from './snapshot';
export { upsertYards } from './yards';
