// Takes the place of a real store's module in the test of the `store` build profile.
const closed = () => Promise.reject(new Error('This store is closed'));

export const billing = {
  getPlans: closed,
  purchase: closed,
  restore: closed,
  getEntitlement: closed,
};
