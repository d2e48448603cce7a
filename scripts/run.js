import { statSync } from 'node:fs';
import { spawnSync } from 'node:child_process';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** The project's own tools on PATH, and Expo kept off the network. */
const TOOL_SETTINGS = {
  ...process.env,
  PATH: [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter),
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
};

/**
 * Runs a command in a folder of the project, and ends this process if it fails.
 * @param {string} command
 */
export function run(command, folder = '.') {
  console.log(`\n> ${command}`);
  const { status } = spawnSync(command, {
    cwd: join(ROOT, folder),
    env: TOOL_SETTINGS,
    shell: true,
    stdio: 'inherit',
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** @param {string} file */
export const changedAt = (file) =>
  statSync(join(ROOT, file), { throwIfNoEntry: false })?.mtimeMs ?? 0;
