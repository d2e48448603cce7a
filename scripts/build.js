import { build } from 'esbuild';
import { existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { compressAssets, deferSharedCode, splitEntry } from './packWeb.js';
import { ROOT, run } from './run.js';

async function buildServer() {
  rmSync(join(ROOT, 'server/dist'), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli/main.ts' },
    outdir: 'server/dist',
    bundle: true,
    // Each command then loads only the libraries that it uses.
    splitting: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    alias: { '@junkyard/contract': './contract/src/index.ts' },
  });
}

function buildWeb() {
  run('expo export --platform web', 'mobile');
  const folder = join(ROOT, 'mobile/dist');
  deferSharedCode(folder);
  splitEntry(folder);
  compressAssets(folder);
}

if (!existsSync(join(ROOT, 'server/data/generated/places.json'))) run('npm run build:places');
await buildServer();
buildWeb();
