import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildServer } from './buildServer.js';
import { buildZod } from './buildZod.js';
import { compressAssets } from './compressAssets.js';
import { ROOT, run } from './run.js';

const isMade = ['places.json', 'empty-database.tgz'].every((name) =>
  existsSync(join(ROOT, 'server/data/generated', name)),
);
if (!isMade) run('npm run build:data');
await buildServer('server/dist');
await buildZod();
run('expo export --platform web', 'mobile');
compressAssets(join(ROOT, 'mobile/dist'));
