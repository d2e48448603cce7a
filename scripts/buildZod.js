import { build } from 'esbuild';
import { ROOT } from './run.js';

/** Writes what browsers get for `@junkyard/contract/zod`: only the parts of zod that it names. */
export async function buildZod() {
  await build({
    absWorkingDir: ROOT,
    entryPoints: ['contract/src/zod.ts'],
    outdir: 'contract/dist',
    bundle: true,
    format: 'esm',
  });
}
