import { button, openTab, radio, shown, spendAllSearches } from '../support/actions';
import type { Tours } from './stage';

export const PREMIUM_TOURS: Tours = {
  async 'the search limit'({ page, scene }) {
    await page.goto('/');
    await spendAllSearches(page);
    await scene('search, limit reached', shown(page, 'Searches left today: 0/5'));
    await button(page, 'Search').click();
    await scene('paywall, search limit', button(page, /^Buy for/));
  },

  async 'settings and the store'({ page, scene }) {
    // The test store's switches show only on sample data, as does the strip that says so.
    await page.route(/\/yards(\?|$)/, async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: { ...(await response.json()), sample: true } });
    });
    await page.goto('/');
    await openTab(page, 'Settings');
    await button(page, 'Restore purchases').click();
    await scene('settings, nothing to restore', shown(page, 'No subscription found'));
    await button(page, 'Get Premium').click();
    await button(page, 'Test store switches').click();
    for (const [outcome, words] of [
      ['Failed', 'The purchase failed'],
      ['Canceled', 'Canceled. Nothing was charged.'],
      ['Pending', 'Waiting for approval'],
    ]) {
      await radio(page, outcome).click();
      await radio(page, outcome).and(page.locator('[aria-checked=true]')).waitFor();
      await button(page, /^Buy for/).click();
      await scene(`paywall, ${outcome.toLowerCase()}`, shown(page, words));
    }
    await radio(page, 'Failed').click();
    await scene('paywall, declined', shown(page, 'The purchase was declined'));
    await radio(page, 'Paid monthly').click();
    await shown(page, /^Premium active until/)
      .first()
      .waitFor();
    await page.getByRole('switch', { name: /^Store unreachable/ }).click();
    await page.getByRole('switch', { checked: true }).waitFor();
    await page.evaluate(() => {
      const stored = JSON.parse(localStorage.getItem('entitlement'));
      stored.data.checked_at = new Date(Date.now() - 73 * 3_600_000).toISOString();
      localStorage.setItem('entitlement', JSON.stringify(stored));
    });
    await page.reload();
    await scene('paywall, store unreachable', shown(page, "The store can't be reached"));
    await page.goto('/');
    await scene('search, premium paused', shown(page, /^Premium is paused/));
  },
};
