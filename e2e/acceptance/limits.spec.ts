import type { Page } from '@playwright/test';
import {
  button,
  cards,
  openFully,
  openTab,
  searchFor,
  shown,
  spendAllSearches,
} from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openMapAt } from '../support/map';

// As long as the day on which the clocks go back.
const DAY_MS = 25 * 3_600_000;

const badge = (page: Page, left: number) => shown(page, `Searches left today: ${left}/5`);

async function search(page: Page) {
  await button(page, 'Search').click();
  await expect(cards(page).first()).toBeVisible();
}

test.describe('Acceptance checks', () => {
  test('1. After five searches the badge shows 0, and a sixth opens the Paywall', async ({
    page,
  }) => {
    await page.goto('/');
    await spendAllSearches(page);
    await page.reload();
    await button(page, 'Search').click();
    await expect(shown(page, /return at midnight/)).toBeVisible();
    await page.setViewportSize({ width: 320, height: 640 });
    for (const name of [/^Buy for/, 'Restore purchases']) {
      await expect(button(page, name)).toBeInViewport({ ratio: 1 });
    }
    await expect(page.getByRole('radio', { name: /^Yearly/ })).toBeInViewport({ ratio: 1 });
    await button(page, /^Buy for/).click();
    await expect(cards(page).first()).toBeVisible();
  });

  test('2. Five searches used yesterday leave five today', async ({ page, server }) => {
    await server.setSwitches({ clockOffsetMs: -DAY_MS });
    await page.clock.install({ time: Date.now() - DAY_MS });
    await page.goto('/');
    await spendAllSearches(page);
    await server.setSwitches({});
    await page.clock.fastForward(DAY_MS);
    await expect(badge(page, 5)).toBeVisible();
    await page.reload();
    await expect(badge(page, 5)).toBeVisible();
    await search(page);
    await button(page, 'Back').click();
    await expect(badge(page, 4)).toBeVisible();
  });

  test('3. Sort and filters cost no search', async ({ page }) => {
    await openMapAt(page, 'Sacramento, CA');
    await openTab(page, 'Search');
    await searchFor(page, '96-00 civic');
    await expect(cards(page).first()).toBeVisible();
    await button(page, 'Filters').click();
    for (const name of ['Nearest first', 'Any distance']) {
      await page.getByRole('radio', { name }).click();
    }
    await page.getByRole('checkbox', { name: /^Red · / }).click();
    await button(page, /^Show \d+ vehicle/).click();
    await expect(shown(page, /· nearest first$/)).toBeVisible();
    await expect(cards(page).filter({ hasNotText: /Red|Color not known/ })).toHaveCount(0);
    await expect(cards(page).first()).toContainText('River Bend');
    await button(page, 'Back').click();
    await expect(badge(page, 4)).toBeVisible();
    await page.reload();
    await expect(badge(page, 4)).toBeVisible();
  });

  test('10. Offline, a submit shows the offline state and costs nothing', async ({
    page,
    context,
  }) => {
    await openFully(page, '/');
    await context.setOffline(true);
    await button(page, 'Search').click();
    await expect(shown(page, "You're offline").first()).toBeVisible();
    await expect(badge(page, 5)).toBeVisible();
    await context.setOffline(false);
    await search(page);
    await button(page, 'Back').click();
    await expect(badge(page, 4)).toBeVisible();
  });

  test('11. After a reinstall, Restore purchases in Settings brings Premium back', async ({
    page,
  }) => {
    await page.goto('/paywall');
    await button(page, /^Buy for/).click();
    await expect(shown(page, /^Premium active until/)).toBeVisible();
    await page.evaluate(() => localStorage.clear());
    await page.goto('/');
    await expect(badge(page, 5)).toBeVisible();
    await openTab(page, 'Settings');
    await button(page, 'Restore purchases').click();
    await expect(shown(page, /^Premium active until/)).toBeVisible();
  });
});
