/** A phone's app already holds its own code. */
export function enableOfflineStart(): void {}
