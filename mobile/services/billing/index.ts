// The `store` build profile puts a real store's module in place of this file.
export { billing } from './local/localBilling';
