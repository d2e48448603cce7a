import { button, cards, openTab, searchFor, shown } from './support/actions';
import { CIVIC } from './support/alerts';
import { expect, test } from './support/fixtures';
import { openMapAt, pin } from './support/map';

const OAK_HOLLOW = 'Oak Hollow Pick-a-Part';

test.beforeEach(async ({ page }) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  await openTab(page, 'Search');
  await searchFor(page, '96-00 civic');
});

async function openOakHollow(page) {
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await pin(page, `${OAK_HOLLOW}, 2 matches`).click();
}

test("a yard's card opens the matches that its pin counts, at no cost", async ({ page }) => {
  // The map counts the whole search, so a filter left on the results must not hide any of it.
  await page.getByRole('radio', { name: /^1 day/ }).click();
  await openOakHollow(page);
  await button(page, 'Show 2 matches').click();
  await expect(cards(page)).toHaveText([/1997 Honda.*Oak Hollow/, /1999 Honda.*Oak Hollow/]);
  await button(page, 'Back').click();
  await expect(button(page, 'View inventory')).toContainText('Uses 1 search · 4 left');
  await expect(button(page, 'Back to car')).toHaveCount(0);
  await button(page, 'Count all').click();
  await expect(pin(page, 'Oak Hollow Pick-a-Part, 4 matches')).toBeVisible();
  await expect(button(page, /^Show \d+ match/)).toHaveCount(0);
});

test("a look at one yard's matches leaves the search's own list as it was", async ({ page }) => {
  await expect(cards(page).filter({ hasText: 'River Bend' })).not.toHaveCount(0);
  const list = await cards(page).allTextContents();
  await cards(page).filter({ hasText: OAK_HOLLOW }).first().click();
  await button(page, 'Show on map').click();
  await button(page, 'Show 2 matches').click();
  await expect(cards(page)).toHaveCount(2);
  await button(page, 'Date added').click();
  await page.getByRole('radio', { name: /^1 day/ }).click();
  await button(page, 'Back').click();
  await button(page, 'Back to car').click();
  await button(page, 'Back').click();
  await expect(cards(page)).toHaveText(list);
});

test('matches that are opened again gain new cars, and stay with no signal', async ({
  page,
  server,
}) => {
  await openOakHollow(page);
  await button(page, 'Show 2 matches').click();
  await expect(cards(page)).toHaveCount(2);
  await server.addVehicles(OAK_HOLLOW, [CIVIC]);
  await button(page, 'Back').click();
  await button(page, 'Show 3 matches').click();
  await expect(cards(page)).toHaveCount(3);
  await expect(shown(page, /^3 vehicles/)).toBeVisible();
  await button(page, 'Back').click();
  await page.context().setOffline(true);
  await button(page, 'Show 3 matches').click();
  await expect(cards(page)).toHaveCount(3);
});

test("a card offers no matches while it still shows the last search's count", async ({
  page,
  server,
}) => {
  await openOakHollow(page);
  await expect(button(page, 'Show 2 matches')).toBeVisible();
  await openTab(page, 'Search');
  await searchFor(page, '97 civic');
  await button(page, 'Back').click();
  await server.setSwitches({ delayMs: 3000, path: '/vehicles/counts' });
  await openTab(page, 'Map');
  await expect(button(page, 'View inventory')).toBeVisible();
  expect(await button(page, 'Show 2 matches').count()).toBe(0);
  await expect(button(page, 'Show 1 match')).toBeVisible();
});

test('a link cannot lead outside the yards that were searched', async ({ page, server }) => {
  await openOakHollow(page);
  await button(page, 'View inventory').click();
  await expect(cards(page)).toHaveCount(4);
  const inventory = page.url();
  const other = await server.addYard({ name: 'Far Field', lat: 46.87, lng: -96.79 });
  for (const yard of [other, ',']) {
    await page.goto(`${inventory}?yard=${yard}`);
    await expect(cards(page)).toHaveCount(4);
  }
});

test("a yard's cost is on its button, in view on a small phone, and is paid once", async ({
  page,
  server,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await openOakHollow(page);
  await expect(button(page, 'View inventory')).toBeInViewport({ ratio: 1 });
  await button(page, 'View inventory').click();
  await expect(cards(page)).toHaveCount(4);
  await button(page, 'Back').click();
  await button(page, 'Reopen inventory').click();
  await expect(cards(page)).toHaveCount(4);

  await page.goto(`/map?yard=${await server.addYard({ name: 'Bare', lat: 38, lng: -121 })}`);
  await expect(button(page, 'View inventory')).toBeDisabled();
  await openTab(page, 'Search');
  await expect(shown(page, 'Searches left today: 3/5')).toBeVisible();
});

test("the header's count opens those cars for free, and follows a reopened search", async ({
  page,
}) => {
  await button(page, 'Back').click();
  await searchFor(page, '92 miata');
  await button(page, 'Back').click();
  await button(page, /^Reopen .*Civic/).click();
  await expect(cards(page)).toHaveCount(5);
  await button(page, 'Back').click();
  await openTab(page, 'Map');
  await expect(shown(page, 'Show them · Free')).toBeVisible();
  await shown(page, '2 yards · 5 matching vehicles in range').click();
  await expect(cards(page)).toHaveCount(5);
});
