import type { Locator, Page } from '@playwright/test';
import { suspendDeadlines } from '../scenes/stage';
import {
  button,
  cards,
  heading,
  openFully,
  radio,
  shown,
  tab,
  typedField,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { checkbox } from '../support/results';
import { header, slider } from '../support/map';
import { keyIn, keyPress, moveFocus, tabTo } from './keys';
import { layoutFaults } from './layout';

// No test here uses the pointer, and each stop of the Tab key is checked for a visible focus.

async function choose(page: Page, label: string, option: string) {
  await keyPress(button(page, new RegExp(`^${label}:`)));
  await keyPress(radio(page, new RegExp(`^${option}`)), 'Space');
  await expect(button(page, `${label}: ${option}`)).toBeFocused();
}

/** Goes round the open sheet both ways, closes it, and finds the focus back on its opener. */
async function expectFocusHeld(page: Page, opener: Locator, stops: number) {
  await keyPress(opener);
  await expect(page.getByRole('dialog')).toBeVisible();
  for (const key of ['Tab', 'Shift+Tab']) {
    for (let presses = 0; presses <= stops; presses++) await moveFocus(page, key);
  }
  expect(await layoutFaults(page)).toEqual([]);
  await page.keyboard.press('Escape');
  await expect(opener).toBeFocused();
}

test.use({ contextOptions: { reducedMotion: 'reduce' } });
test.describe.configure({ mode: 'parallel' });
test.beforeEach(async ({ page }) => {
  await suspendDeadlines(page);
  await openFully(page, '/');
});

test('keys search with the pickers, bookmark a car, remove it and undo', async ({ page }) => {
  await choose(page, 'Make', 'Mazda');
  await choose(page, 'Model', 'MX-5 Miata');
  await keyPress(button(page, /^To year:/));
  await keyIn(page.getByPlaceholder('Type to find'), '1997');
  await keyPress(button(page, /^Yards:/));
  await keyPress(page.getByRole('checkbox', { name: /^Oak Hollow/ }), 'Space');
  await keyPress(button(page, 'Done'));
  await keyPress(button(page, 'Search'));
  await expect(heading(page, '1997 or older Mazda MX-5 Miata')).toBeFocused();
  await expect(page).toHaveTitle('1997 or older Mazda MX-5 Miata · Junkyard Parts Search');

  await keyPress(cards(page));
  await keyPress(button(page, 'Bookmark this car'));
  await keyPress(button(page, 'Back'));
  await expect(cards(page)).toBeFocused();
  await keyPress(button(page, 'Back'));
  await expect(button(page, 'Search')).toBeFocused();

  await keyPress(tab(page, 'Saved'));
  await keyPress(button(page, /^Remove 1992 Mazda/));
  await expect(cards(page)).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(cards(page)).toHaveText([/1992 Mazda/]);
  await expect(heading(page, 'Saved')).toBeFocused();
});

test('keys set the location and radius, type a search, filter and sort', async ({ page }) => {
  await keyPress(button(page, /^Set your location/));
  await keyIn(page.getByLabel('City, ZIP or postal code'), 'sacramento, ca');
  await keyPress(slider(page), 'PageUp');
  await keyPress(button(page, 'Done'));
  await expect(button(page, 'Change location: Sacramento, CA, 90 mi radius')).toBeFocused();

  await keyIn(typedField(page), '98 civic');
  await keyPress(radio(page, /^1996–2000/), 'Space');
  await keyPress(button(page, 'Search'));
  await keyPress(radio(page, /^7 days/), 'Space');
  await keyPress(button(page, 'Filters'));
  await keyPress(radio(page, 'Nearest first'), 'Space');
  await keyPress(checkbox(page, /^Red/), 'Space');
  await keyPress(button(page, 'Show 2 vehicles'));
  await expect(button(page, 'Filters')).toBeFocused();
  await keyPress(button(page, 'Remove filter: Red'));
  await expect(cards(page)).toHaveText([/5 mi/, /5 mi/, /20 mi/, /20 mi/, /60 mi/]);
  await keyPress(button(page, 'By yard'));
  await keyPress(button(page, 'Sort by most matches'));
  await keyPress(button(page, /^Row 14, 2000 Honda Civic/));
  await expect(heading(page, 'Vehicle details')).toBeFocused();
});

test('keys choose a yard and open its inventory', async ({ page }) => {
  await keyPress(tab(page, 'Map'));
  await keyPress(button(page, 'Enter a place'));
  await keyIn(page.getByLabel('City, ZIP or postal code'), 'sacramento, ca');
  await keyPress(slider(page), 'PageDown');
  await expect(header(page)).toContainText('2 yards');
  await keyPress(button(page, /^River Bend/));
  await keyPress(button(page, 'Back to the list of yards'));
  await keyPress(button(page, 'Fit the radius'));
  await keyPress(button(page, /^Oak Hollow/));
  await keyPress(button(page, 'View inventory'));
  await expect(heading(page, 'Oak Hollow Pick-a-Part')).toBeFocused();
  await expect(cards(page)).toHaveCount(4);
});

test('keys create, edit, switch and delete an alert', async ({ page }) => {
  await keyPress(tab(page, 'Alerts'));
  await keyPress(button(page, 'New alert'));
  await choose(page, 'Make', 'Acura');
  await expectFocusHeld(page, button(page, 'Back'), 2);
  await keyPress(button(page, 'Save alert'));
  await keyPress(button(page, 'Acura, All yards'));
  await keyIn(page.getByLabel('Name (optional)'), 'Project car');
  await keyPress(button(page, 'Save alert'));
  const onOff = page.getByRole('switch', { name: /^Project car/ });
  await keyPress(onOff, 'Space');
  await expect(onOff).not.toBeChecked();
  await keyPress(button(page, 'Remove Project car'));
  await expect(heading(page, 'No alerts yet')).toBeVisible();
  await expect(button(page, 'Undo')).toBeFocused();
});

test('keys change the settings, and buy and restore Premium', async ({ page }) => {
  await keyPress(tab(page, 'Settings'));
  for (const choice of ['Kilometers', 'Dark']) {
    await keyPress(radio(page, choice), 'Space');
    await expect(radio(page, choice)).toBeChecked();
  }
  await keyPress(button(page, 'Get Premium'));
  await keyPress(radio(page, /^Yearly/), 'Space');
  await keyPress(button(page, /^Buy for .* a year/));
  await expect(shown(page, /^Yearly plan/)).toBeVisible();
  await page.evaluate(() => localStorage.clear());
  await page.goto('/settings');
  await tabTo(button(page, 'Get Premium'));
  await keyPress(button(page, 'Restore purchases'));
  await expect(shown(page, /^Yearly plan/)).toBeVisible();
});

test('a sheet holds the focus, and gives it back when it closes', async ({ page }) => {
  await expectFocusHeld(page, button(page, /^Set your location/), 3);
  await expectFocusHeld(page, button(page, /^Yards:/), 10);
});
