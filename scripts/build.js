import { join } from 'node:path';
import { buildServer } from './buildServer.js';
import { buildServiceWorker } from './buildServiceWorker.js';
import { buildZod } from './buildZod.js';
import { compressAssets } from './compressAssets.js';
import { changedAt, ROOT, run } from './run.js';

const isMade = [
  ['places.json', 'buildPlaces.ts'],
  ['empty-database.tgz', 'buildEmptyDatabase.ts'],
].every(
  ([file, script]) =>
    changedAt(`server/data/generated/${file}`) >= changedAt(`server/scripts/${script}`),
);
if (!isMade) run('npm run build:data');
await buildServer('server/dist');
await buildZod();
run('expo export --platform web', 'mobile');
await buildServiceWorker(join(ROOT, 'mobile/dist'));
compressAssets(join(ROOT, 'mobile/dist'));
