import {
  button,
  cards,
  pick,
  searchFor,
  shown,
  spendAllSearches,
  typedField,
} from './support/actions';
import { YARD_A } from './support/alerts';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('"03 silverado" leads to a 2005 Sierra\'s row in one search', async ({ page }) => {
  await typedField(page).fill('03 silverado');
  await page.getByLabel('Suggestions').getByRole('button').first().click();
  await page.getByRole('radio', { name: /^1999–200\d/ }).click();
  await page.getByRole('switch', { name: /GMC Sierra/ }).click();
  await expect(page.getByText('Searches left today: 5/5')).toBeVisible();
  await button(page, 'Search').click();

  const sierra = cards(page).filter({ hasText: '2005 GMC Sierra' });
  await expect(sierra).toContainText('Related: check fit');
  await sierra.click();
  await expect(page).toHaveURL(/\/vehicle\//);
  await expect(page.getByText('Row 27').filter({ visible: true })).toBeVisible();
  await page.goto('/');
  await expect(page.getByText('Searches left today: 4/5')).toBeVisible();
});

test('a new make clears the model, and a reload keeps the form', async ({ page }) => {
  await pick(page, 'Make', 'Honda');
  await pick(page, 'Model', 'Civic');
  await pick(page, 'Make', 'Mazda');
  await pick(page, 'Yards', 'Twin Gates Cars');
  await page.reload();
  for (const field of ['Make: Mazda', 'Model: Any model', 'Yards: Twin Gates Cars']) {
    await expect(button(page, field)).toBeVisible();
  }
});

test('reversed years and unknown names are refused in place, at no cost', async ({ page }) => {
  await typedField(page).fill('qqzzxx');
  await button(page, 'Search').click();
  await expect(page.getByRole('alert')).toContainText('No vehicle goes by that name');
  await button(page, 'Clear text').click();

  await pick(page, 'From year', '2001');
  await pick(page, 'To year', '1999');
  await expect(page.getByRole('alert')).toContainText('(2001) is after the last year (1999)');
  await expect(button(page, 'Search')).toBeDisabled();
  await page.setViewportSize({ width: 320, height: 568 });
  await expect(page.getByText('Check the years.')).toBeInViewport();
  await expect(page.getByText('Searches left today: 5/5')).toBeVisible();
});

test('a wide window shows every generation, with no sideways scrolling', async ({ page }) => {
  await page.setViewportSize({ width: 1024, height: 1000 });
  await typedField(page).fill('civic');
  await typedField(page).press('Enter');
  await expect(page.getByRole('radio', { name: /10th generation/ })).toBeInViewport({ ratio: 1 });
});

test('a recent search refills the form', async ({ page }) => {
  await searchFor(page, '96-00 civic');
  await button(page, 'Back').click();
  await button(page, 'Clear').click();
  await button(page, '1996–2000 Honda Civic, All yards').click();
  for (const field of ['Model: Civic', 'From year: 1996', 'To year: 2000']) {
    await expect(button(page, field)).toBeVisible();
  }
});

test('Edit search returns to the top of the filled form', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await searchFor(page, '96-00 civic');
  await button(page, 'Back').click();
  await typedField(page).fill('miata');
  await button(page, /^Reopen/).click();
  await button(page, 'Edit search').click();
  await expect(typedField(page)).toBeInViewport();
  await expect(typedField(page)).toBeEmpty();
  await expect(button(page, 'Model: Civic')).toBeVisible();
});

test('with no search left, recent results reopen for free until they expire', async ({ page }) => {
  await typedField(page).fill('96-00 civic');
  await spendAllSearches(page);
  await page.reload();
  await button(page, 'Reopen 1996–2000 Honda Civic, All yards').click();
  await expect(cards(page)).toHaveCount(9);
  await button(page, 'Back').click();
  await expect(shown(page, 'Searches left today: 0/5')).toBeVisible();

  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await page.reload();
  await expect(button(page, '1996–2000 Honda Civic, All yards')).toBeVisible();
  await expect(button(page, /^Reopen/)).toHaveCount(0);
});

test('reopened results hold the cars that have come since', async ({ page, server }) => {
  await searchFor(page, '92 miata');
  await expect(cards(page)).toHaveCount(1);
  await button(page, 'Back').click();
  await server.addVehicles(YARD_A, [{ year: 1992, make: 'MAZDA', model: 'MIATA' }]);
  await button(page, /^Reopen 1992 Mazda/).click();
  await expect(cards(page)).toHaveCount(2);
});

test("a second tab keeps the first one's bookmarks", async ({ page, context }) => {
  const other = await context.newPage();
  await other.goto('/');
  for (const [tab, car] of [
    [page, 'miata'],
    [other, 'tacoma'],
  ] as const) {
    await tab.bringToFront();
    await searchFor(tab, car);
    await cards(tab).first().click();
    await button(tab, 'Bookmark this car').click();
  }
  await page.goto('/saved');
  await expect(cards(page)).toHaveText([/Tacoma/, /Miata/]);
});
