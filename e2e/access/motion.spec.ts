import type { Page } from '@playwright/test';
import { holdAnswers, skeleton } from '../scenes/stage';
import { button, openFully, searchFor, cards } from '../support/actions';
import { expect, test } from '../support/fixtures';
import { openMapAt } from '../support/map';

const FRAME_MS = 16;

/**
 * Does something, then steps the page's clock frame by frame, so that a slow machine drops none.
 * Says whether the element was drawn in more ways than a jump from one to another needs.
 */
async function isAnimated(page: Page, selector: string, start: () => Promise<unknown>) {
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 2000);
  await start();
  const looks = new Set<string>();
  for (let frame = 0; frame < 14; frame++) {
    await page.clock.runFor(FRAME_MS);
    const look = await page.locator(selector).evaluateAll((found) =>
      found.map((element) => {
        let opacity = 1;
        for (let at: Element = element; at; at = at.parentElement) {
          opacity *= Number(getComputedStyle(at).opacity);
        }
        const { y, height } = element.getBoundingClientRect();
        return [y, height, opacity].join();
      }),
    );
    if (look.length > 0) looks.add(look.join());
  }
  await page.clock.resume();
  expect(looks.size, `${selector} was drawn`).toBeGreaterThan(0);
  return looks.size > 3;
}

for (const reducedMotion of ['no-preference', 'reduce'] as const) {
  const moves = reducedMotion !== 'reduce';
  test(`sheets, the map, toasts and skeletons ${moves ? 'move' : 'are still with reduced motion'}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await page.clock.install();
    const press = (name: string | RegExp) => () => button(page, name).dispatchEvent('click');

    const gestureCode = page.waitForResponse(/\/draggable-/);
    await openMapAt(page, 'Sacramento, CA');
    await gestureCode;
    const map = await isAnimated(page, '[data-testid=radius-circle]', press('Zoom out'));
    const drawer = await isAnimated(page, '[aria-expanded]', press('Show more of the list'));
    const sheet = await isAnimated(page, '[aria-label=Done]', press(/^Change location/));

    await openFully(page, '/');
    await searchFor(page, 'miata');
    await cards(page).first().click();
    await button(page, 'Bookmark this car').click();
    const toast = await isAnimated(page, '[role=status] button', press('Remove bookmark'));

    await holdAnswers(page, '/vehicles');
    await page.reload();
    await expect(skeleton(page)).toBeVisible();
    const loading = await isAnimated(page, '[role=progressbar]', async () => undefined);

    expect({ map, drawer, sheet, toast, loading }).toEqual({
      map: moves,
      drawer: moves,
      sheet: moves,
      toast: moves,
      loading: moves,
    });
  });
}
