import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

/** The cards of the screen in front. Screens behind it keep theirs, hidden. */
export const cards = (page: Page) => page.getByTestId('vehicle-card').filter({ visible: true });

export const shown = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true });

export const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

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
  await page.getByLabel('Type a car or paste a VIN').fill(text);
  await button(page, 'Search').click();
  await expect(page).toHaveURL(/\/results\//);
}

/** Waits for the icon font too, the last file that the app needs from the server. */
export async function openFully(page: Page, path: string) {
  await page.goto(path);
  await page.waitForFunction(() => [...document.fonts].some(({ status }) => status === 'loaded'));
}

export async function swipeLeft(page: Page, row: Locator) {
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.75, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 12 });
  await page.mouse.up();
}
