import { join } from 'node:path';
import { generateSW } from 'workbox-build';

/** Opened in the address bar, these still go to the server. */
const API_PATHS =
  /^\/(attributes|auth|generations|geocode|health|makes|models|openapi\.json|operator|suggest|usage|vehicles|yards)([/?]|$)/;

/**
 * Writes the service worker that lets the web app start with no connection. It holds one release's
 * files, whole, and no reply of the API.
 * @param {string} folder The web build.
 */
export async function buildServiceWorker(folder) {
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*.{html,js,ttf,png,ico}', 'manifest.json'],
    maximumFileSizeToCacheInBytes: 5_000_000,
    // Expo puts a hash of the content in these names, so the browser's own copies will do.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [API_PATHS],
    skipWaiting: true,
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
    swDest: join(folder, 'sw.js'),
  });
  // A file that was left out would be missing only where there is no signal.
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}
