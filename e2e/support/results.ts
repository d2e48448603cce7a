import type { Page } from '@playwright/test';
import { button, typedField } from './actions';

export const checkbox = (page: Page, name: string | RegExp) =>
  page.getByRole('checkbox', { name, exact: true });

/** Searches for Civics and Silverados together, from the Search tab. */
export async function searchForSeveral(page: Page) {
  await typedField(page).fill('96-00 civic');
  await typedField(page).press('Enter');
  await button(page, 'Model: Civic').waitFor();
  await button(page, 'Add another vehicle').click();
  await typedField(page).fill('99-06 silverado');
  await button(page, 'Search').click();
}
