import type { Page } from '@playwright/test';
import { TOURS } from '../scenes';
import { suspendDeadlines } from '../scenes/stage';
import { expect, test } from '../support/fixtures';
import { axeFaults } from './axe';
import { DISPLAYS, showOn } from './display';
import { layoutFaults } from './layout';

/** A folder for a picture of each scene, on each display and in each theme. */
const PICTURES = process.env.SCENE_PICTURES;

async function takePictures(page: Page, name: string) {
  for (const [size, display] of Object.entries(DISPLAYS)) {
    for (const theme of ['dark', 'light'] as const) {
      await showOn(page, display, theme);
      await page.screenshot({ path: `${PICTURES}/${size}-${theme}/${name}.png` });
    }
  }
}

async function inspect(page: Page, name: string) {
  await showOn(page, DISPLAYS.small, 'dark');
  expect.soft(await axeFaults(page), `${name}: dark`).toEqual([]);
  expect.soft(await layoutFaults(page), `${name}: 320 px`).toEqual([]);
  await showOn(page, DISPLAYS['large-text'], 'light');
  expect.soft(await layoutFaults(page), `${name}: 320 px, 200% text`).toEqual([]);
  await showOn(page, DISPLAYS.phone, 'light');
  expect.soft(await axeFaults(page), `${name}: light`).toEqual([]);
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ mode: 'parallel', timeout: 240_000 });

for (const [title, tour] of Object.entries(TOURS)) {
  test(`each scene is accessible: ${title}`, async ({ page, server }) => {
    await suspendDeadlines(page);
    await tour({
      page,
      server,
      scene: (name, proof) =>
        test.step(name, async () => {
          await expect(proof).toBeVisible();
          await (PICTURES ? takePictures : inspect)(page, name);
          await expect(proof).toBeVisible();
        }),
    });
  });
}
