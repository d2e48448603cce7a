import { Platform } from 'react-native';

const watchers = new Set<(event: Event) => void>();

// Listeners on the window run in the order they were added, so load this before the router.
if (Platform.OS === 'web') {
  window.addEventListener('popstate', (event) => watchers.forEach((watcher) => watcher(event)));
}

/** Calls `watcher` with each move in the browser's history, before the router hears of it. */
export function beforeHistoryMove(watcher: (event: Event) => void): () => void {
  watchers.add(watcher);
  return () => watchers.delete(watcher);
}
