import { expect, type Page } from '@playwright/test';
import { button, heading, typedField } from './actions';

/** From the Search tab, whose form it leaves blank. */
export async function keepCar(page: Page, text: string, name = '') {
  await typedField(page).fill(text);
  await typedField(page).press('Enter');
  await button(page, 'Keep in My cars').click();
  await page.getByLabel('Name (optional)').fill(name);
  await button(page, 'Save car').click();
  await button(page, 'Clear').click();
  await expect(heading(page, 'My cars')).toBeVisible();
}
