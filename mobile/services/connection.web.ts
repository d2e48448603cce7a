// NetInfo follows `navigator.connection` where it exists, which misses some returns to the network.
export function isDeviceOffline(): Promise<boolean> {
  return Promise.resolve(!navigator.onLine);
}

export function watchConnection(listener: (offline: boolean) => void): () => void {
  const report = (): void => listener(!navigator.onLine);
  const watching = new AbortController();
  window.addEventListener('online', report, { signal: watching.signal });
  window.addEventListener('offline', report, { signal: watching.signal });
  report();
  return () => watching.abort();
}
