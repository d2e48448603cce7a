import { showToast } from './toast';

/** A page that nobody has touched yet has nothing to lose by a reload. */
function offerNewRelease(): void {
  const reload = (): void => window.location.reload();
  if (navigator.userActivation?.hasBeenActive === false) reload();
  else showToast('A new version is ready', { label: 'Reload', onPress: reload });
}

/**
 * Keeps the app's files in the browser, which allows it over https and on localhost. A new release
 * takes over once all of its files are in, and each page runs one release until it reloads.
 */
export function enableOfflineStart(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const { serviceWorker } = navigator;
  let hasRelease = serviceWorker.controller !== null;
  serviceWorker.addEventListener('controllerchange', () => {
    if (hasRelease) offerNewRelease();
    hasRelease = true;
  });
  // The app works without it, for as long as the server answers.
  serviceWorker.register('/sw.js').catch(() => undefined);
}
