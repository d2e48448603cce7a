import { expect, type Locator, type Page } from '@playwright/test';
import { labelPattern } from './labels';

/** By its label, with or without the note under it. */
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name: typeof name === 'string' ? labelPattern(name) : name });

export const radio = (page: Page, name: string | RegExp) =>
  page.getByRole('radio', { name, exact: true });

export const heading = (page: Page, name: string | RegExp) =>
  page.getByRole('heading', { name, exact: true });

export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

export const typedField = (page: Page) => page.getByLabel('Type a car or paste a VIN');

/** The cards of the screen in front. Screens behind it keep theirs, hidden. */
export const cards = (page: Page) => page.getByTestId('vehicle-card').filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => tab(page, name).click();

/** Opens the picker with this label, and takes the option with exactly this name. */
export async function pick(page: Page, label: string, option: string) {
  await button(page, new RegExp(`^${label}:`)).click();
  await page.getByPlaceholder('Type to find').fill(option);
  const name = new RegExp(`^${option}(,|$)`);
  await page.getByRole(label === 'Yards' ? 'checkbox' : 'radio', { name }).click();
  if (label === 'Yards') await button(page, 'Done').click();
}

/** Runs a search such as "96-00 civic" from the Search tab, and waits for its results. */
export async function searchFor(page: Page, text: string) {
  // Text changes only the fields that it names.
  await typedField(page).waitFor();
  if (await button(page, 'Clear').isVisible()) await button(page, 'Clear').click();
  await typedField(page).fill(text);
  await button(page, 'Search').click();
  await expect(page).toHaveURL(/\/results\//);
}

/** From the Search tab, with the day's five searches unused. */
export async function spendAllSearches(page: Page) {
  for (const left of [4, 3, 2, 1, 0]) {
    await button(page, 'Search').click();
    await expect(cards(page).first()).toBeVisible();
    await button(page, 'Back').click();
    await expect(shown(page, `Searches left today: ${left}/5`)).toBeVisible();
  }
}

/** From the foremost screen or sheet that offers to set a first location. */
export async function setLocation(page: Page, place: string) {
  await button(page, /^Set your location/)
    .last()
    .click();
  await page.getByLabel('City, ZIP or postal code').fill(place.toLowerCase());
  await button(page, place).click();
  await page
    .getByRole('dialog', { name: 'Location' })
    .getByRole('button', { name: 'Done' })
    .click();
}

/** Waits for the last files that the app needs from the server: its icons and gesture code. */
export async function openFully(page: Page, path: string) {
  const gestureCode = page.waitForResponse(/\/draggable-/);
  await page.goto(path);
  await (await gestureCode).finished();
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
}

export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.75, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
