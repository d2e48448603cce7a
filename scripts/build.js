import { build } from 'esbuild';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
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
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!/\.(js|css|ttf)$/.test(name)) continue;
    const bytes = readFileSync(join(folder, name));
    writeFileSync(join(folder, `${name}.br`), brotliCompressSync(bytes, { params }));
    writeFileSync(join(folder, `${name}.gz`), gzipSync(bytes));
  }
}

if (!existsSync(join(ROOT, 'server/data/generated/places.json'))) run('npm run build:places');
await buildServer();
buildWeb();
