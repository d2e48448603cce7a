import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer.js';
import { compressAssets, deferSharedCode, splitEntry } from './packWeb.js';
import { ROOT, run } from './run.js';

function buildWeb() {
  run('expo export --platform web', 'mobile');
  const folder = join(ROOT, 'mobile/dist');
  deferSharedCode(folder);
  splitEntry(folder);
  compressAssets(folder);
}

const isMade = ['places.json', 'empty-database.tgz'].every((name) =>
  existsSync(join(ROOT, 'server/data/generated', name)),
);
if (!isMade) run('npm run build:data');
await buildServer('server/dist');
buildWeb();
