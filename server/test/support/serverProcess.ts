import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { expect, onTestFinished } from 'vitest';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));

export function newFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'junkyard-data-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

/** `junkyard serve` in a process of its own, with only the settings given. It ends with the test. */
export function startServer(folder: string, settings: Record<string, string | undefined> = {}) {
  const child = spawn(process.execPath, ['--import', 'tsx', MAIN, 'serve', '--data', folder], {
    env: { PATH: process.env.PATH, PORT: '0', ...settings },
  });
  let errors = '';
  child.stderr.on('data', (text) => (errors += text));
  const ended = once(child, 'close').then(([code]) => ({ code, errors }));
  const stop = (signal: NodeJS.Signals) => (child.kill(signal), ended);
  onTestFinished(async () => void (await stop('SIGKILL')));
  const ready = () =>
    Promise.race([
      once(child.stdout, 'data').then(([line]) => /http:\S+/.exec(line)[0]),
      ended.then(() => expect.fail(errors)),
    ]);
  return { pid: child.pid, ended, ready, stop };
}
