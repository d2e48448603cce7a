import { expect, type Locator, type Page } from '@playwright/test';

const MOST_PRESSES = 60;

/** Runs in the page. Why a sighted user could not tell where the focus is, or null. */
function findFocusFault() {
  const focused = document.activeElement;
  const name = focused.ariaLabel ?? focused.textContent.slice(0, 40);
  const dialog = [...document.querySelectorAll('[aria-modal=true]')].pop();
  // Past a page's last control, the focus goes to the browser's own.
  if (focused === document.body && !dialog) return null;
  if (dialog && !dialog.contains(focused)) return `"${name}" is outside the sheet`;
  // A text field's ring is drawn around its box.
  const ring = getComputedStyle(focused.matches('input') ? focused.parentElement : focused);
  if (ring.outlineStyle === 'none' || ring.outlineWidth === '0px') return `"${name}" has no ring`;
  const { left, right, top, bottom } = focused.getBoundingClientRect();
  const isOnTopAt = (share: number) =>
    focused.contains(
      document.elementFromPoint(left + (right - left) * share, top + (bottom - top) * share),
    );
  return [0.5, 0.1, 0.9].some(isOnTopAt) ? null : `"${name}" is out of sight`;
}

export const focusFault = (page: Page) => page.evaluate(findFocusFault);

/** Presses a key that moves the focus, which must then be plain to see. */
export async function moveFocus(page: Page, key: string) {
  await page.keyboard.press(key);
  if (await focusFault(page)) await expect.poll(() => focusFault(page)).toBeNull();
}

export async function tabTo(target: Locator) {
  await expect(target).toBeVisible();
  const control = await target.elementHandle();
  for (let presses = 0; presses < MOST_PRESSES; presses++) {
    const key = await control.evaluate((element) => {
      if (element === document.activeElement) return null;
      const place = document.activeElement.compareDocumentPosition(element);
      return place & Node.DOCUMENT_POSITION_FOLLOWING ? 'Tab' : 'Shift+Tab';
    });
    if (key === null) return;
    await moveFocus(target.page(), key);
  }
  throw new Error(`The Tab key never reached ${target}`);
}

export async function keyPress(target: Locator, key = 'Enter') {
  await tabTo(target);
  await target.page().keyboard.press(key);
}

/** Types into a field, and ends with Enter. */
export async function keyIn(field: Locator, text: string) {
  await tabTo(field);
  await field.page().keyboard.type(`${text}\n`);
}
