import { button, heading, shown, spendAllSearches } from './support/actions';
import { expect, test } from './support/fixtures';
import { doubleTap } from './support/taps';

test('the second tap on Search at the limit does not buy Premium', async ({ page }) => {
  await page.goto('/');
  await spendAllSearches(page);
  const buy = button(page, /^Buy/);
  const spot = await button(page, 'Search').boundingBox();
  await doubleTap(button(page, 'Search'), () => buy.hover({ trial: true }));
  const under = await buy.boundingBox();
  expect(Math.abs(under.y - spot.y)).toBeLessThan(spot.height / 2);
  await button(page, 'Back').click();
  await expect(shown(page, 'Searches left today: 0/5')).toBeVisible();
});

test('the second tap on a picker neither picks from its sheet nor closes it', async ({ page }) => {
  await page.goto('/');
  await doubleTap(button(page, /^Make:/), () =>
    page.getByRole('radio').last().hover({ trial: true }),
  );
  await expect(heading(page, 'Make')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^Make: Any/)).toBeVisible();
});
