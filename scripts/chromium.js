import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * The `CHROMIUM_PATH` setting, else a Chromium on PATH, else undefined.
 * @returns {string | undefined}
 */
export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  return process.env.CHROMIUM_PATH || candidates.find((path) => existsSync(path));
}

/** @returns {import('@playwright/test').LaunchOptions} */
export function chromiumLaunchOptions() {
  return { executablePath: findChromium(), args: ['--disable-quic'] };
}
