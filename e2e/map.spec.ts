import type { Page } from '@playwright/test';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const pin = (page: Page, name: string) => button(page, new RegExp(`^Pin: ${name}`));
const header = (page: Page) => page.getByTestId('map-header');
const slider = (page: Page) => page.getByRole('slider', { name: 'Search radius' });

async function openMapAt(page: Page, place: string, miles?: 25) {
  await page.goto('/map');
  await button(page, 'Enter a place').click();
  await page.getByLabel('City or postcode').fill(place.toLowerCase());
  await page.getByRole('button', { name: place, exact: true }).click();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '50 miles');
  if (miles) await slider(page).press('PageDown');
  await settled(page);
}

/** Waits until the view has fitted the circle and stands still. */
async function settled(page: Page) {
  const boxOf = async () => JSON.stringify(await page.getByTestId('radius-circle').boundingBox());
  await expect(async () => {
    const before = await boxOf();
    await page.waitForTimeout(450);
    expect(await boxOf()).toBe(before);
  }).toPass();
}

/** The circle's radius in miles, measured on screen against a pin due north or south of the user. */
async function circleMiles(page: Page, pinName: string, pinMiles: number) {
  const dot = await page.getByTestId('origin-dot').boundingBox();
  const { y, height } = await pin(page, pinName).boundingBox();
  const circle = await page.getByTestId('radius-circle').boundingBox();
  return (pinMiles * circle.height) / 2 / Math.abs(y + height - dot.y - dot.height / 2);
}

test('check 8: a drag from 25 to 100 mi moves the circle and both counts, with no request', async ({
  page,
}) => {
  await page.setViewportSize({ width: 750, height: 1300 });
  await openMapAt(page, 'Sacramento, CA', 25);
  await expect(header(page)).toContainText('2 yards · 130 matching vehicles in range');
  expect((await circleMiles(page, 'Oak Hollow', 20)) / 25).toBeCloseTo(1, 1);

  const requests: string[] = [];
  page.on('request', (request) => requests.push(request.url()));
  const track = await slider(page).boundingBox();
  const stopAt = (stop: number) => track.x + 10 + ((track.width - 20) * stop) / 32;
  const y = track.y + track.height / 2;
  await page.mouse.move(stopAt(12), y);
  await page.mouse.down();
  await page.mouse.move(stopAt(23), y, { steps: 20 });

  // All of this holds before the finger lifts.
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '100 miles');
  await expect(header(page)).toContainText('4 yards · 136 matching vehicles in range');
  await expect(pin(page, '2 yards, 6 matches$')).toBeVisible();
  await settled(page);
  expect((await circleMiles(page, '2 yards, 6 matches', 60)) / 100).toBeCloseTo(1, 1);
  await expect(page.getByTestId('radius-circle')).toBeInViewport({ ratio: 1 });
  await page.mouse.up();
  expect(requests).toEqual([]);

  await page.reload();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '100 miles');
});

test("check 9: a pin's View inventory lists only that yard's cars, newest first", async ({
  page,
}) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  await pin(page, 'Oak Hollow').click();
  await expect(page.getByText('Uses 1 search · Searches left today: 5/5')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'View inventory').click();
  await expect(page.getByTestId('vehicle-card')).toHaveText([
    /1997 Honda Civic/,
    /2005 GMC Sierra/,
    /1999 Honda Civic/,
    /1992 Mazda/,
  ]);
  await page.goBack();
  await expect(page.getByText('Uses 1 search · Searches left today: 4/5')).toBeVisible();
});

test('with nothing in range, one tap widens to the nearest match', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
  await page.setViewportSize({ width: 320, height: 640 });
  await openMapAt(page, 'Modesto, CA', 25);
  await expect(header(page)).toContainText('0 yards · 0 matching vehicles in range');
  await expect(page.getByText('The nearest match is 28 mi away.')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Widen to 30 mi').click();
  await expect(header(page)).toContainText('2 yards · 6 matching vehicles in range');

  await settled(page);
  await pin(page, '2 yards, 6 matches').click();
  await expect(page.getByRole('heading', { name: /^Twin Gates/ })).toHaveCount(2);
});

test('the outline map names towns, pans and zooms, and a change of unit keeps the range', async ({
  page,
}) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  await expect(header(page)).toContainText('The map is unavailable');
  await expect(page.getByTestId('outline-map').getByText('Elk Grove')).toBeVisible();
  const circle = page.getByTestId('radius-circle');
  const before = await circle.boundingBox();

  const start = await pin(page, 'River Bend').boundingBox();
  await page.mouse.move(start.x + 22, start.y + 22);
  await page.mouse.down();
  await page.mouse.move(start.x - 38, start.y + 22, { steps: 12 });
  await page.mouse.up();
  await settled(page);
  expect(before.x - (await circle.boundingBox()).x).toBeGreaterThan(45);
  await expect(button(page, 'View inventory')).toBeHidden();

  await button(page, 'Zoom out').click();
  await settled(page);
  expect((await circle.boundingBox()).width / before.width).toBeCloseTo(0.5, 1);

  await button(page, 'Change location: Sacramento, CA').click();
  await page.getByRole('radio', { name: 'Kilometres' }).click();
  await expectAccessible(page);
  await button(page, 'Done').click();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '40 kilometres');
});

test('the outlines load only when the map is opened', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', (request) => urls.push(request.url()));
  await page.goto('/', { waitUntil: 'networkidle' });
  expect(urls.join()).not.toContain('OutlineCanvas');
  await page.getByRole('tab', { name: 'Map' }).click();
  await expect(page.getByTestId('outline-map')).toBeVisible();
  expect(urls.join()).toContain('OutlineCanvas');
});

test('a link opens on its yard, after Retry if the server was out of reach', async ({
  page,
  server,
}) => {
  const id = await server.addYard({ name: 'Far Field', lat: 46.87, lng: -96.79 });
  await server.setSwitches({ failure: '500', path: '/vehicles/counts' });
  await page.goto(`/map?yard=${id}`);
  await expect(page.getByText("You're offline")).toBeVisible();
  await server.setSwitches({});
  await button(page, 'Retry').click();
  await expect(page.getByRole('heading', { name: 'Far Field' })).toBeVisible();
  await expect(pin(page, 'Far Field')).toBeInViewport();
  await expect(
    page
      .getByTestId('outline-map')
      .getByText(/Fargo|Moorhead/)
      .first(),
  ).toBeVisible();
});
