// The `store` build profile puts absent.ts in place of this file.
export { TestStoreNote } from './TestStoreNote';
