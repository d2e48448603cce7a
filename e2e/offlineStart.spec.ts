import { test as base, expect, type Page } from '@playwright/test';
import { cpSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { buildServiceWorker } from '../scripts/buildServiceWorker.js';
import { startStandIn, type StandIn } from '../server/test/support/standInProcess';
import { button, cards, heading, openTab, pick, shown, tab } from './support/actions';
import { SAAB, saveSaabs } from './support/saved';
import { tapLikeAPerson } from './support/taps';

const BUILD = join(import.meta.dirname, '../mobile/dist');
const SCRIPTS = '_expo/static/js/web';

/** Each test has a server and a copy of the build of its own, to stop and to replace. */
const test = base.extend<{ folder: string; server: StandIn }>({
  serviceWorkers: 'allow',
  folder: async ({ browserName }, use) => {
    const folder = test.info().outputPath(browserName);
    cpSync(BUILD, folder, { recursive: true });
    await use(folder);
  },
  server: async ({ folder }, use) => {
    const server = await startStandIn({ webFolder: folder });
    await use(server);
    await server.stop();
  },
  baseURL: ({ server }, use) => use(server.url),
});
test.beforeEach(({ page }) => tapLikeAPerson(page));

const whenInstalled = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller?.state === 'activated');

const cachedPaths = (page: Page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });

/** Gives every script a new name and the Saved tab a new title, and takes the old files away. */
async function publishNextRelease(folder: string) {
  const renamed = (text: string) => text.replace(/-[0-9a-f]{32}\.js/g, `-${'f'.repeat(32)}.js`);
  const scripts = readdirSync(join(folder, SCRIPTS)).map((name) => join(SCRIPTS, name));
  for (const file of ['index.html', ...scripts]) {
    const text = readFileSync(join(folder, file), 'utf8');
    rmSync(join(folder, file));
    if (/\.(br|gz)$/.test(file)) continue;
    const next = renamed(text).replaceAll('title:"Saved"', 'title:"Saved, next release"');
    writeFileSync(join(folder, renamed(file)), next);
  }
  for (const copy of ['sw.js.br', 'sw.js.gz']) rmSync(join(folder, copy));
  await buildServiceWorker(folder);
}

test('with the server stopped, Saved, details and Alerts open from a cold start', async ({
  page,
  server,
  context,
}) => {
  const [id] = await saveSaabs(page, server, [1997]);
  await openTab(page, 'Alerts');
  await button(page, 'New alert').click();
  await pick(page, 'Make', 'Saab');
  await button(page, 'Save alert').click();
  await expect(page.getByRole('switch', { name: /^Saab/ })).toBeVisible();
  await whenInstalled(page);
  expect((await page.goto('/health')).fromServiceWorker()).toBe(false);
  await page.close();
  await server.stop();

  const cold = await context.newPage();
  await (await context.newCDPSession(cold)).send('Network.clearBrowserCache');
  await cold.goto('/saved');
  await expect(cards(cold)).toHaveText([/1997 Saab 900/]);
  await cold.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
  await cold.goto(`/vehicle/${id}`);
  await expect(shown(cold, SAAB.vin)).toBeVisible();
  await cold.goto('/alerts');
  await expect(cold.getByRole('switch', { name: /^Saab/ })).toBeVisible();

  await openTab(cold, 'Search');
  await button(cold, 'Search').click();
  await expect(shown(cold, "You're offline").first()).toBeVisible();
  expect((await cachedPaths(cold)).filter((path) => !/\.\w+$/.test(path))).toEqual([]);
});

test('a new release replaces the old one whole, and keeps what is stored', async ({
  page,
  server,
  folder,
}) => {
  await saveSaabs(page, server, [1997]);
  await whenInstalled(page);
  await publishNextRelease(folder);

  // A page in use goes on with the files of its own release, which the server no longer has.
  await openTab(page, 'Alerts');
  await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
  await expect(shown(page, 'A new version is ready')).toBeVisible({ timeout: 60_000 });
  await openTab(page, 'Map');
  await expect(page.getByTestId('outline-map')).toBeVisible();
  await openTab(page, 'Saved');
  await expect(heading(page, 'Saved')).toBeVisible();

  await page.reload();
  await expect(heading(page, 'Saved, next release')).toBeVisible();
  await expect(cards(page)).toHaveText([/1997 Saab 900/]);
  await whenInstalled(page);
  const scripts = (await cachedPaths(page)).filter((path) => path.endsWith('.js'));
  expect(new Set(scripts.map((path) => path.slice(-35)))).toEqual(
    new Set([`${'f'.repeat(32)}.js`]),
  );
});

test('it can be installed, and then keeps clear of the status and home bars', async ({
  page,
  context,
}) => {
  const browser = await context.newCDPSession(page);
  await browser.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });
  await page.goto('/');
  await expect(heading(page, 'Find a donor car')).toBeVisible();
  const { errors, data } = await browser.send('Page.getAppManifest');
  expect(errors).toEqual([]);
  const { display, icons } = JSON.parse(data);
  expect(display).toBe('standalone');
  for (const { src } of icons) {
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png');
  }
  await expect(async () => {
    expect((await heading(page, 'Find a donor car').boundingBox()).y).toBeGreaterThan(47);
    const { y, height } = await tab(page, 'Saved').boundingBox();
    expect(y + height).toBeLessThanOrEqual(844 - 34);
  }).toPass();
});
