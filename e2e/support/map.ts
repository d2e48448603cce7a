import { expect, type Page } from '@playwright/test';
import { button } from './actions';

export const pin = (page: Page, name: string) => button(page, new RegExp(`^Pin: ${name}`));
export const header = (page: Page) => page.getByTestId('map-header');
export const slider = (page: Page) => page.getByRole('slider', { name: 'Search radius' });

export async function openMapAt(page: Page, place: string, miles?: 25) {
  await page.goto('/map');
  await button(page, 'Enter a place').click();
  await page.getByLabel('City, ZIP or postal code').fill(place.toLowerCase());
  await page.getByRole('button', { name: place, exact: true }).click();
  await expect(slider(page)).toHaveAttribute('aria-valuetext', '50 miles');
  if (miles) await slider(page).press('PageDown');
  await settled(page);
}

/** Waits until the view has fitted the circle and stands still. */
export async function settled(page: Page) {
  const boxOf = async () => JSON.stringify(await page.getByTestId('radius-circle').boundingBox());
  await expect(async () => {
    const before = await boxOf();
    await page.waitForTimeout(450);
    expect(await boxOf()).toBe(before);
  }).toPass();
}
