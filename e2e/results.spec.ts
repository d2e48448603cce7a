import { button, cards, heading, radio, searchFor, setLocation } from './support/actions';
import { expect, test } from './support/fixtures';
import { checkbox } from './support/results';

test.beforeEach(({ page }) => page.goto('/'));

test('heads cars by age, filters them, and opens one', async ({ page }) => {
  await searchFor(page, '96-00 civic');
  await expect(page.getByRole('heading', { level: 2 })).toHaveText([
    'Today',
    '1 to 3 days ago',
    '4 to 7 days ago',
    '8 to 30 days ago',
    'Date unknown',
  ]);
  await expect(page.getByText('4 new')).toBeVisible();
  await expect(cards(page).nth(4)).toBeInViewport({ ratio: 1 });
  await expect(radio(page, '30 days · 8')).toBeInViewport({ ratio: 1 });
  await expect(cards(page).filter({ hasText: 'High Desert' })).toContainText('updated 5 days ago');

  await radio(page, '7 days · 6').click();
  await expect(cards(page)).toHaveCount(6);
  await button(page, /^Filters/).click();
  await expect(radio(page, 'Nearest first')).toBeDisabled();
  await checkbox(page, 'Red · 2').click();
  await button(page, 'Show 2 vehicles').click();
  await cards(page).first().click();

  await expect(page.getByRole('heading', { name: '1998 Honda Civic' })).toBeVisible();
  await expect(page.getByText('1HGEJ814XWL012345')).toBeVisible();
  // The yard's other Civics are not red.
  await expect(heading(page, 'Other matches at this yard')).toHaveCount(0);
});

test('a location set from Results gives both counts and the distance sort', async ({ page }) => {
  await searchFor(page, '96-00 civic');
  await setLocation(page, 'Sacramento, CA');
  await expect(page.getByText('5 within 50 mi · 9 anywhere')).toBeVisible();
  await expect(radio(page, /^30 days/)).toBeInViewport({ ratio: 1 });
  await button(page, 'Remove filter: Within 50 mi').click();
  await button(page, /^Filters/).click();
  await radio(page, 'Nearest first').click();
  await button(page, 'Show 9 vehicles').click();
  await expect(cards(page)).toContainText([/today/, /3 days/, /30 days/, /20 mi/, /20 mi/]);
  await expect(cards(page).last()).toContainText('Island Auto');
});

test('a dead end leads to related cars, which say why they are shown', async ({ page }) => {
  await searchFor(page, '05 silverado');
  await expect(page.getByText('No vehicles match')).toBeVisible();
  await expect(button(page, /^The whole generation, 2 vehicles/)).toBeVisible();
  await expect(button(page, /^The whole generation/)).toContainText('Uses 1 search · 4 left');
  await button(page, /^Generation and related vehicles, 4 vehicles/).click();
  await cards(page).filter({ hasText: '2005 GMC Sierra' }).click();
  await expect(page.getByText(/built on the same platform/)).toBeVisible();
  const sierraLink = page.url();
  await page.goBack();
  await button(page, 'Hide related · 2').click();
  await expect(cards(page)).toHaveCount(2);
  await page.goto(sierraLink);
  await expect(page.getByText(/built on the same platform/)).toBeVisible();
});

test('a search for one year ends with the rest of its generation', async ({ page }) => {
  await searchFor(page, '03 silverado');
  await expect(cards(page)).toHaveCount(1);
  await expect(button(page, /^The whole generation, 2 vehicles/)).toBeVisible();
  await expect(button(page, /^Any year/)).toHaveCount(0);
  await button(page, /^Generation and related vehicles, 4 vehicles/).click();
  await expect(cards(page)).toHaveCount(4);
  await expect(heading(page, 'Start a wider search')).toHaveCount(0);
});

test('the title counts the filters, and says "All yards" only without any', async ({ page }) => {
  await searchFor(page, '96-00 civic');
  await expect(page.getByText('All yards · newest first')).toBeVisible();
  await setLocation(page, 'Sacramento, CA');
  await radio(page, /^30 days/).click();
  await expect(page.getByText('2 filters · newest first', { exact: true })).toBeVisible();
});

test('a later page that fails keeps the list, and Retry goes on', async ({ page, server }) => {
  await searchFor(page, '');
  await expect(page.getByText('143 vehicles')).toBeVisible();
  await expect(cards(page).first()).toBeVisible();
  await server.setSwitches({ failure: '500', path: '/vehicles' });
  // The list's end can show before its last rows are mounted, and they push it down again.
  const scrollTo = (text: string, lastCard = '') =>
    expect(async () => {
      await page.getByTestId('results-list').evaluate((list) => list.scrollBy(0, 3000));
      await expect(page.getByText(text).first()).toBeInViewport({ timeout: 200 });
      await expect(cards(page).last()).toBeInViewport({ timeout: 200 });
      await expect(cards(page).last()).toContainText(lastCard, { timeout: 200 });
    }).toPass({ intervals: [50] });
  await scrollTo("You're offline");
  await server.setSwitches({});
  await button(page, 'Retry').click();
  await scrollTo('List unchanged for', '2000 Honda Civic');
});

test('a wide window shows the details beside the list', async ({ page }) => {
  await page.setViewportSize({ width: 1280, height: 800 });
  await searchFor(page, '96-00 civic');
  const pane = page.getByRole('region', { name: 'Vehicle details' });
  await cards(page).filter({ hasText: 'Row 14' }).click();
  await expect(pane.getByRole('heading', { name: '2000 Honda Civic' })).toBeVisible();
  await pane.getByRole('button', { name: /^Row 15, 1996 Honda Civic/ }).click();
  await expect(pane.getByRole('heading', { name: '1996 Honda Civic' })).toBeVisible();
  await expect(page).toHaveURL(/\/results\//);
});

test('long unbroken text stays clear of the bookmark', async ({ page, server }) => {
  const name = 'W'.repeat(80);
  await server.addYard({ name, lat: 40, lng: -100 });
  await server.addVehicles(name, [{ year: 1987, make: 'Saab', model: '900', row_label: name }]);
  await searchFor(page, 'saab');
  const bookmark = await button(page, 'Bookmark 1987 Saab 900').boundingBox();
  for (const text of [name, `Row ${name}`]) {
    const { x, width } = await cards(page).getByText(text, { exact: true }).boundingBox();
    expect(x + width).toBeLessThanOrEqual(bookmark.x);
  }
});

test('"Edit search" returns to the form as it was searched', async ({ page }) => {
  await searchFor(page, '96-00 civic');
  await button(page, 'Edit search').click();
  await expect(button(page, 'Model: Civic')).toBeVisible();
});
