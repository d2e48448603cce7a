export { decodeVin, decodeVinStart } from './decode';
export type { DecodedVin, KnownAttributes, VinAttributes } from './facts';
export { vinTableVersion } from './files';
export { engineCodes, offeredAttributes } from './lineup';
