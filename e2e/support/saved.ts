import { expect, type Page } from '@playwright/test';
import type { StandIn } from '../../server/test/support/standInProcess';
import { button, cards, openFully } from './actions';

export const SAAB = { make: 'SAAB', model: '900', row_label: '77', vin: 'YS3DD58B1V2012345' };

/** Adds a Saab of each year, bookmarks them in turn and opens Saved. Gives their ids. */
export async function saveSaabs(page: Page, server: StandIn, years: number[]) {
  const yard = { name: 'Far Field', address: '12 Mill Road, Fargo, ND', lat: 46.87, lng: -96.79 };
  await server.addYard(yard);
  const cars = years.map((year) => ({ ...SAAB, year, vin: year === 1997 ? SAAB.vin : undefined }));
  const ids = await server.addVehicles(yard.name, cars);
  for (const id of ids) {
    await page.goto(`/vehicle/${id}`);
    await expect(page.getByText(yard.address)).toBeVisible();
    await button(page, 'Bookmark this car').click();
    await expect(button(page, 'Remove bookmark')).toBeVisible();
  }
  await openFully(page, '/saved');
  await expect(cards(page)).toHaveCount(years.length);
  return ids;
}

/** Stops the page's clock, so that a slow machine cannot use up the time to undo. */
export async function holdClock(page: Page) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 10_000);
}
