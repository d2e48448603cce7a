import { button, cards, swipeLeft } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { holdClock, saveSaabs } from '../support/saved';

test.describe('Acceptance checks', () => {
  test('7. A swipe to the left removes a bookmark, and Undo restores it within 5 s', async ({
    page,
    server,
  }) => {
    await page.clock.install();
    await saveSaabs(page, server, [1996, 1997]);
    await holdClock(page);
    await swipeLeft(page, cards(page).first());
    await page.clock.runFor(4800);
    await expect(cards(page)).toHaveText([/1996 Saab/]);
    await expect(page).toHaveURL(/\/saved$/);
    await button(page, 'Undo').click();
    await page.clock.runFor(1000);
    await expect(cards(page)).toHaveText([/1997 Saab/, /1996 Saab/]);
    await expect(cards(page).first()).toBeInViewport({ ratio: 1 });

    await swipeLeft(page, cards(page).last());
    await page.clock.runFor(6000);
    await expect(button(page, 'Undo')).toBeHidden();
    await page.clock.resume();
    await page.reload();
    await expect(cards(page)).toHaveText([/1997 Saab/]);
  });
});
