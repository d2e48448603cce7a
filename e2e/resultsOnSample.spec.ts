import { searchFor } from './support/actions';
import { expect, test } from './support/fixtures';

test.use({ sample: true });

test('a heading sticks, and a chip counts the list that it leads to', async ({ page }) => {
  await page.goto('/');
  await searchFor(page, 'honda');
  const heading = page.getByRole('heading', { level: 2 }).first();
  await expect(heading).toHaveText(/Today|1 to 3 days ago/);
  const week = page.getByRole('radio', { name: /^7 days · / });
  const count = (await week.getAttribute('aria-label'))!.split(' · ')[1];
  await week.click();
  await expect(page.getByText(`${count} vehicles`)).toBeVisible();
  await expect(page.getByTestId('vehicle-card').first()).toContainText(/Added (today|1 day ago)/);
  await page.getByTestId('results-list').evaluate((list) => list.scrollBy(0, 600));
  await expect(week).not.toBeInViewport();
  await expect(heading).toBeInViewport();
});
