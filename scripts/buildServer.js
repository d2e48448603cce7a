import { build } from 'esbuild';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT } from './run.js';

/**
 * Bundles the `junkyard` command as `cli.js`.
 * @param {string} folder One level below `server/`, from where the command finds its data.
 */
export async function buildServer(folder) {
  rmSync(join(ROOT, folder), { recursive: true, force: true });
  await build({
    absWorkingDir: ROOT,
    entryPoints: { cli: 'server/src/cli/main.ts', worker: 'server/src/worker.ts' },
    outdir: folder,
    bundle: true,
    // Each command then loads only the libraries that it uses.
    splitting: true,
    // Writes constants into the search's loops, where they would otherwise be variables.
    minifySyntax: true,
    format: 'esm',
    platform: 'node',
    target: 'node20',
    packages: 'external',
    alias: { '@junkyard/contract': './contract/src' },
  });
}
