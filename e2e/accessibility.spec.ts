import { button, cards, openTab, searchFor } from './support/actions';
import { expectAccessible } from './support/axe';
import { expect, test } from './support/fixtures';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`axe finds nothing on Search, its sheets, Saved and Settings (${colorScheme})`, async ({
    page,
    context,
  }) => {
    await page.emulateMedia({ colorScheme, reducedMotion: 'reduce' });
    await page.goto('/saved');
    await expect(page.getByText('Bookmark cars from search results')).toBeVisible();
    await expectAccessible(page);

    await openTab(page, 'Search');
    await page.getByLabel('Type a car or paste a VIN').fill('03 silverado');
    await expect(page.getByLabel('Suggestions')).toBeVisible();
    await expectAccessible(page);
    await searchFor(page, '03 silverado');
    await cards(page).first().click();
    await button(page, 'Bookmark this car').click();

    await page.goto('/');
    await expect(page.getByRole('switch')).toBeVisible();
    await expectAccessible(page);
    for (const field of [/^Make:/, /^From year:/, /^Yards:/]) {
      await button(page, field).click();
      await expect(button(page, 'Done')).toBeInViewport();
      await expectAccessible(page);
      await page.keyboard.press('Escape');
    }

    await context.setOffline(true);
    await openTab(page, 'Saved');
    await expect(page.getByText('These cars are as last seen.')).toBeVisible();
    await expectAccessible(page);
    await openTab(page, 'Settings');
    await expect(page.getByText(/not affiliated/)).toBeVisible();
    await expectAccessible(page);
  });
}
