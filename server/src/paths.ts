import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';

// This file and the bundle made from it both sit one folder below server/.
export const DATA_FOLDER = fileURLToPath(new URL('../data', import.meta.url));
export const WORKER_MODULE = new URL(
  extname(import.meta.url) === '.ts' ? '../scripts/sourceWorker.js' : 'worker.js',
  import.meta.url,
);
export const WEB_FOLDER = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
