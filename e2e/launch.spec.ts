import type { Page } from '@playwright/test';
import { button, cards, openTab, pick } from './support/actions';
import { expect, test } from './support/fixtures';

const SPLIT_OFF_CODE = /\/(draggable|YardMap|OutlineCanvas)-\w+\.js$/;

function requestedPaths(page: Page) {
  const paths: string[] = [];
  page.on('request', (request) => paths.push(new URL(request.url()).pathname));
  return paths;
}

test('a launch takes one font and compressed code, and map code only with the map', async ({
  page,
}) => {
  const paths = requestedPaths(page);
  const encodings = new Set<string>();
  page.on('response', (response) => {
    if (/\.(js|ttf)$/.test(response.url())) encodings.add(response.headers()['content-encoding']);
  });
  const lastFile = page.waitForResponse(/\/draggable-/);
  await page.goto('/');
  await lastFile;
  expect(paths.join()).not.toMatch(/YardMap|OutlineCanvas/);

  await openTab(page, 'Map');
  await expect(page.getByTestId('outline-map')).toBeVisible();
  expect(paths.join()).toMatch(/YardMap.*OutlineCanvas/);
  expect(paths.filter((path) => path.endsWith('.ttf'))).toHaveLength(1);
  expect([...encodings]).toEqual(['br']);
});

test('without the split-off code a search works, and Retry brings the sheets and the map', async ({
  page,
}) => {
  await page.route(SPLIT_OFF_CODE, (route) => route.abort());
  await page.goto('/');
  await button(page, /^Make:/).click();
  await expect(page.getByRole('dialog')).toContainText("You're offline");
  await button(page, 'Close').click();
  await button(page, 'Search').click();
  await cards(page).first().click();
  await button(page, 'Bookmark this car').click();
  await expect(button(page, 'Remove bookmark')).toBeVisible();
  await page.goto('/saved');
  await expect(cards(page)).toHaveCount(1);

  await openTab(page, 'Map');
  await expect(page.getByText("You're offline")).toBeVisible();
  await page.unroute(SPLIT_OFF_CODE);
  await button(page, 'Retry').click();
  await expect(page.getByTestId('outline-map')).toBeVisible();
  await button(page, 'Enter a place').click();
  await expect(button(page, 'Done')).toBeVisible();
});

test('the first cards wait for one request, and for no other', async ({ page }) => {
  const yards = page.waitForResponse(/\/yards/);
  await page.goto('/');
  await yards;
  await pick(page, 'Make', 'Honda');

  // From here on, everything else hangs: code, counts and the copy of the day's usage.
  const answered: string[] = [];
  await page.route('**', async (route) => {
    const { pathname, searchParams } = new URL(route.request().url());
    if (pathname !== '/vehicles' || answered.length > 0) return;
    answered.push(searchParams.get('make'));
    await route.continue();
  });
  await button(page, 'Search').click();
  await expect(cards(page).first()).toContainText('Honda');
  expect(answered).toEqual(['Honda']);
});
