import type { Locator, Page } from '@playwright/test';

/**
 * A script clicks faster than a finger, and slower on a busy machine. This stamps each click with
 * a person's timing: a second after the last one, or 300 ms for the second of a double click.
 */
export const tapLikeAPerson = (page: Page) =>
  page.addInitScript(() => {
    let time = 0;
    const stamp = (event: MouseEvent) => {
      if (event.type === 'click') time += event.detail > 1 ? 300 : 1000;
      const value = event.type === 'click' ? time : time + 1000;
      Object.defineProperty(event, 'timeStamp', { value });
    };
    addEventListener('click', stamp, true);
    addEventListener('pointerdown', stamp, true);
  });

/** Taps a control, waits for `opened`, and taps the same spot again. */
export async function doubleTap(control: Locator, opened: () => Promise<unknown>) {
  const { mouse } = control.page();
  await control.click({ trial: true });
  const { x, y, width, height } = await control.boundingBox();
  const spot = [x + width / 2, y + height / 2] as const;
  await mouse.click(...spot);
  await opened();
  await mouse.move(...spot);
  await mouse.down({ clickCount: 2 });
  await mouse.up({ clickCount: 2 });
}
