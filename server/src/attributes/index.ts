export { listingAttributes } from './listing';
export { findAttributeWords, readAttributeWords } from './words';
