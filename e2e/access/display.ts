import type { Page } from '@playwright/test';

interface Display {
  width: number;
  height: number;
  text: `${number}%`;
}

export const DISPLAYS = {
  small: { width: 320, height: 568, text: '100%' },
  'large-text': { width: 320, height: 568, text: '200%' },
  wide: { width: 1024, height: 768, text: '100%' },
  // Last, as the tours go on at this size.
  phone: { width: 390, height: 844, text: '100%' },
} satisfies Record<string, Display>;

/** Waits for the fonts, and then for four frames in which the page has not changed. */
function whenStill(page: Page) {
  return page.evaluate(async () => {
    await document.fonts.ready;
    let quietFrames = 0;
    const observer = new MutationObserver(() => (quietFrames = 0));
    observer.observe(document, { subtree: true, attributes: true, childList: true });
    while (quietFrames++ < 4) await new Promise(requestAnimationFrame);
    observer.disconnect();
  });
}

export async function showOn(page: Page, display: Display, colorScheme: 'light' | 'dark') {
  const { width, height, text } = display;
  await Promise.all([
    page.setViewportSize({ width, height }),
    page.emulateMedia({ colorScheme }),
    page.evaluate((size) => (document.documentElement.style.fontSize = size), text),
  ]);
  await whenStill(page);
}
