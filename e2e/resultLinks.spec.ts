import { button, cards, openTab, searchFor, shown } from './support/actions';
import { CIVIC, YARD_A } from './support/alerts';
import { expect, test } from './support/fixtures';
import { openMapAt, pin } from './support/map';

test('an unknown or expired results link fetches no cars, and leads to Search', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await searchFor(page, 'miata');
  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await server.reset();
  await page.reload();
  await expect(shown(page, 'This search has expired')).toBeVisible();
  await page.goto('/results/unknown');
  await button(page, 'New search').click();
  await expect(shown(page, 'Searches left today: 5/5')).toBeVisible();
  expect((await server.requests()).filter(({ path }) => path === '/vehicles')).toEqual([]);
});

test('a link opens a car from a cold start, also after it has left', async ({ page, server }) => {
  const [id] = await server.addVehicles(YARD_A, [{ ...CIVIC, row_label: '31' }]);
  await page.goto(`/vehicle/${id}`);
  await expect(page.getByRole('heading', { name: '1998 Honda Civic' })).toBeVisible();
  await expect(page.getByRole('heading', { name: YARD_A })).toBeVisible();
  await expect(shown(page, 'No longer listed')).toHaveCount(0);
  await server.removeVehicle(id);
  await page.reload();
  await expect(shown(page, 'No longer listed')).toBeVisible();
  await expect(shown(page, 'Row 31')).toBeVisible();
  await button(page, 'Back').click();
  await expect(shown(page, 'Searches left today: 5/5')).toBeVisible();
});

test('a link to no car says so', async ({ page }) => {
  for (const id of ['nonsense', '00000000-0000-4000-8000-000000000000']) {
    await page.goto(`/vehicle/${id}`);
    await expect(shown(page, 'Vehicle not found')).toBeVisible();
  }
});

test('a repeated search marks only the cars that came since', async ({ page, server }) => {
  const marked = cards(page).filter({ hasText: 'Since your last search' });
  await page.goto('/');
  await searchFor(page, '96-00 civic');
  await expect(cards(page).first()).toBeVisible();
  await expect(marked).toHaveCount(0);
  await server.addVehicles(YARD_A, [{ ...CIVIC, row_label: '31' }]);
  await button(page, 'Back').click();
  await button(page, 'Search').click();
  await expect(marked).toHaveText([/Row 31/]);
  await expect(shown(page, /· 1 since your last search/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Search').click();
  await expect(shown(page, /· none since your last search/)).toBeVisible();
  await expect(marked).toHaveCount(0);
});

test("a yard's inventory narrows to a make and a model at no further cost", async ({ page }) => {
  await openMapAt(page, 'Sacramento, CA', 25);
  await pin(page, 'Oak Hollow').click();
  await button(page, 'View inventory').click();
  await button(page, 'Choose a make').click();
  await page.getByRole('radio', { name: /^Honda, 2/ }).click();
  await expect(cards(page)).toHaveText([/1997 Honda Civic/, /1999 Honda Civic/]);
  await button(page, 'Choose a model').click();
  await page.getByRole('radio', { name: /^Civic, 2/ }).click();
  await expect(button(page, /^Remove filter: .*Civic/)).toBeVisible();
  await button(page, 'Back').click();
  await openTab(page, 'Search');
  await expect(shown(page, 'Searches left today: 4/5')).toBeVisible();
  await button(page, 'Reopen All vehicles, Oak Hollow Pick-a-Part').click();
  await expect(cards(page)).toHaveText([/1997 Honda Civic/, /1999 Honda Civic/]);
});

test("a yard's long list of makes scrolls to its end", async ({ page, server }) => {
  const makes = 'Acura Audi BMW Buick Dodge Fiat Jeep Kia Lexus Mini Pontiac Saab Saturn Volvo';
  const cars = makes.split(' ').map((make) => ({ year: 2004, make, model: 'Unknown' }));
  await server.addVehicles(YARD_A, cars);
  await openMapAt(page, 'Sacramento, CA', 25);
  await pin(page, 'River Bend').click();
  await button(page, 'View inventory').click();
  await button(page, 'Choose a make').click();
  await page.getByRole('radio', { name: /^Acura/ }).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('radio', { name: /^Volvo/ })).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 15_000 });
});

test('in a browser with no maps app, Directions copies the position', async ({ page, server }) => {
  const [id] = await server.addVehicles(YARD_A, [CIVIC]);
  await page.addInitScript(() => {
    Object.defineProperty(navigator, 'userAgent', { value: 'Mozilla/5.0 (Windows NT 10.0)' });
  });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`/vehicle/${id}`);
  await button(page, 'Directions').click();
  await expect(page.getByText("The yard's position copied")).toBeVisible();
  expect(await page.evaluate('navigator.clipboard.readText()')).toBe('38.654, -121.494');
});
