import { DISPLAYS, showOn } from './access/display';
import { button, cards, openTab, searchFor } from './support/actions';
import { expect, test } from './support/fixtures';
import { header, openMapAt, pin, settled, slider } from './support/map';

test('with nothing in range, one tap widens to the nearest match', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
  await page.setViewportSize({ width: 320, height: 568 });
  await openMapAt(page, 'Modesto, CA', 25);
  await expect(header(page)).toContainText('0 yards · 0 matching vehicles in range');
  await expect(page.getByText('The nearest match is 28 mi away.')).toBeVisible();
  await expect(button(page, 'Widen to 30 mi')).toBeInViewport({ ratio: 1 });
  await button(page, 'Widen to 30 mi').click();
  await expect(header(page)).toContainText('2 yards · 6 matching vehicles in range');

  await settled(page);
  await pin(page, '2 yards, 6 matches').click();
  await expect(page.getByRole('heading', { name: /^Twin Gates/ })).toHaveCount(2);
});

test('a radius that is set on another tab has reached the map when it shows', async ({ page }) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  const atFirst = await header(page).innerText();
  await openTab(page, 'Search');
  await button(page, /^Change location/).click();
  await slider(page).press('End');
  await button(page, 'Done').click();
  await openTab(page, 'Map');
  await settled(page);
  const view = async () => ({
    header: await header(page).innerText(),
    circle: await page.getByTestId('radius-circle').boundingBox(),
  });
  const caughtUp = await view();
  expect(caughtUp.header).not.toBe(atFirst);
  await page.reload();
  await settled(page);
  expect(await view()).toEqual(caughtUp);
});

test("with large text on a small phone, a pin's card comes into view", async ({ page }) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  await showOn(page, DISPLAYS['large-text'], 'light');
  await settled(page);
  await pin(page, '2 yards').click();
  await settled(page);
  await pin(page, 'Oak Hollow').click();
  await expect(page.getByRole('heading', { name: /^Oak Hollow/ })).toBeInViewport({ ratio: 1 });
});

test("the map that a car's details opened leads back to that car", async ({ page }) => {
  await openMapAt(page, 'Sacramento, CA');
  await expect(button(page, 'Back to car')).toHaveCount(0);
  await openTab(page, 'Search');
  await searchFor(page, '92 miata');
  await cards(page).click();
  await button(page, 'Show on map').click();
  await button(page, 'Back to the list of yards').click();
  await button(page, 'Back to car').click();
  await expect(page.getByRole('heading', { name: /^1992 Mazda/ })).toBeVisible();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText([/1992 Mazda/]);
});

test('the outline map names towns, pans and zooms, and a change of unit keeps the range', async ({
  page,
}) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  await expect(header(page)).not.toContainText('unavailable');
  await expect(
    page.getByTestId('outline-map').getByText('Sacramento', { exact: true }),
  ).toBeVisible();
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
  await page.getByRole('radio', { name: 'Kilometers' }).click();
  await button(page, 'Done').click();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '40 kilometers');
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
