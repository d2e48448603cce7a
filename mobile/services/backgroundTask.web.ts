import type * as Native from './backgroundTask';

// A browser runs nothing for a page that is closed.

export const defineBackgroundTask: typeof Native.defineBackgroundTask = () => undefined;

export const scheduleBackgroundTask: typeof Native.scheduleBackgroundTask = () => Promise.resolve();

export const getBackgroundSupport: typeof Native.getBackgroundSupport = () =>
  Promise.resolve('unsupported');
