import type { Page } from '@playwright/test';
import { button, cards, heading, pick, radio, shown, typedField } from './support/actions';
import { expect, test } from './support/fixtures';

const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

test.beforeEach(({ page }) => page.goto('/'));

test('text changes only the fields that it names, and a later pick wins', async ({ page }) => {
  await pick(page, 'From year', '1996');
  await pick(page, 'To year', '2000');
  await typedField(page).fill('honda civic');
  await expect(shown(page, 'Keeps 1996–2000 from the form').first()).toBeVisible();
  await button(page, 'Search').click();
  await expect(heading(page, '1996–2000 Honda Civic')).toBeVisible();
  await button(page, 'Back').click();

  await typedField(page).fill('92 miata');
  await pick(page, 'To year', '1997');
  await expect(button(page, 'Model: MX-5 Miata')).toBeVisible();
  await expect(button(page, 'From year: 1992')).toBeVisible();
  await expect(button(page, 'To year: 1997')).toBeVisible();

  // No Prius was sold in those years.
  await typedField(page).fill('prius');
  await button(page, 'Search').click();
  await expect(shown(page, 'Which did you mean?')).toBeVisible();

  await button(page, 'Clear').click();
  await typedField(page).fill('civic');
  await pick(page, 'Make', 'Toyota');
  await pick(page, 'Model', 'Camry');
  await button(page, 'Search').click();
  await expect(heading(page, 'Toyota Camry')).toBeVisible();
});

test('every word is accounted for, and doubt asks before a search is spent', async ({ page }) => {
  const question = shown(page, 'Which did you mean?');
  await typedField(page).fill('xj');
  await button(page, 'Search').click();
  await expect(question).toBeVisible();

  await typedField(page).fill('manual silver 2004 civic coupe door');
  await button(page, /^2004 Honda Civic.*Not used: manual door.*transmission/s)
    .first()
    .click();
  await expect(button(page, /^Engine, body, drive, color: .*Silver/)).toContainText('Coupe');

  // No F-150 is a coupe.
  await typedField(page).fill('f150');
  await button(page, 'Search').click();
  await expect(question).toBeVisible();
  await expect(shown(page, 'Searches left today: 5/5')).toBeVisible();
  await button(page, /^Only Ford F-150/).click();
  await button(page, 'Search').click();
  await expect(cards(page)).toHaveText([/2004 Ford F-150/]);
});

test("the placeholder's own text fills the form with two vehicles", async ({ page }) => {
  await typedField(page).fill((await typedField(page).getAttribute('placeholder'))!);
  await typedField(page).press('Enter');
  await expect(button(page, '1998 Honda Civic')).toBeVisible();
  await button(page, 'Add another vehicle').click();
  await pick(page, 'Make', 'Subaru');
  await button(page, 'Take 1998 Honda Civic out of this search').click();
  await button(page, 'Add another vehicle').click();
  await button(page, 'Search').click();
  await expect(cards(page)).toHaveText([/Silverado/, /Silverado/, /Subaru/]);
});

test('attributes follow the model, and work with no make', async ({ page }) => {
  await button(page, 'Engine, body, drive, color').click();
  await button(page, /^Engine code:/).click();
  await page.getByPlaceholder('Type to find').fill('d16');
  await checkbox(page, /^D16, Every code/).click();
  await button(page, 'Done').click();
  await expect(button(page, 'Engine code: D16')).toBeVisible();
  await button(page, 'Clear').click();

  await button(page, 'Engine, body, drive, color').click();
  await button(page, /^Color:/).click();
  await checkbox(page, 'Yellow').click();
  await button(page, 'Done').click();
  await button(page, 'Search').click();
  await expect(cards(page)).toHaveText([/1999 Honda Civic/]);
  await button(page, 'Back').click();
  await expect(checkbox(page, 'Pickup')).toBeVisible();
  await pick(page, 'Make', 'Honda');
  await pick(page, 'Model', 'Civic');
  await expect(checkbox(page, 'Pickup')).toHaveCount(0);

  await button(page, 'Clear').click();
  await typedField(page).fill('1HGEM2');
  await button(page, 'Search').click();
  await expect(cards(page)).toHaveText([/2004 Honda Civic/]);
  await button(page, 'Edit search').click();
  await button(page, 'Remove filter: VIN starts with 1HGEM2').click();
  await expect(button(page, /VIN starts/)).toHaveCount(0);
});

test('what failed with no connection says so, and mends when it is back', async ({
  page,
  context,
}) => {
  await pick(page, 'Make', 'Honda');
  await button(page, /^Model:/).click();
  await expect(radio(page, /^Civic,/)).toBeVisible();
  await context.setOffline(true);
  await radio(page, /^Civic,/).click();
  await button(page, 'Search').click();
  const warnings = shown(page, /^You're offline|^Generations and related vehicles could not/);
  await expect(warnings).toHaveCount(2);
  await context.setOffline(false);
  await expect(radio(page, /^1996–2000/)).toBeVisible();
  await expect(warnings).toHaveCount(0);
  await expect(shown(page, 'Searches left today: 5/5')).toBeVisible();
});

test('a yard that has closed can be unticked in an alert', async ({ page, server }) => {
  const yard = { name: 'Cedar Flats', lat: 39, lng: -121 };
  await server.addYard(yard);
  await page.goto('/alerts');
  await button(page, 'New alert').click();
  await pick(page, 'Make', 'Honda');
  await pick(page, 'Yards', yard.name);
  await button(page, 'Save alert').click();
  await expect(page).toHaveURL(/alerts/);
  await server.addYard({ ...yard, active: false });
  await page.reload();
  await button(page, /^Honda, /).click();
  await button(page, /^Yards:/).click();
  await checkbox(page, 'Cedar Flats, Closed').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Yards: All yards')).toBeVisible();
});
