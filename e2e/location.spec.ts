import { button, shown } from './support/actions';
import { expect, test } from './support/fixtures';

test.beforeEach(({ page }) => page.goto('/'));

test('the radius says how many yards it takes in, before a search is spent', async ({ page }) => {
  await button(page, /^Set your location/).click();
  await page.getByLabel('City, ZIP or postal code').fill('modesto, ca');
  await button(page, 'Modesto, CA').click();
  await expect(shown(page, '2 yards in range')).toBeVisible();
  await page.getByRole('slider').press('PageDown');
  await expect(shown(page, 'No yard in range. The nearest is 28 mi away.')).toBeVisible();
  await page.getByRole('slider').press('End');
  await expect(shown(page, '5 yards in range')).toBeVisible();
});
