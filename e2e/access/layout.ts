import type { Page } from '@playwright/test';

/** Runs in the page, so it can use nothing from outside itself. */
function findLayoutFaults() {
  const MIN_TARGET = 44;
  /** The least share of the screen that bars and footers leave to what scrolls between them. */
  const MIN_SCROLL_SHARE = 0.25;
  const SLACK = 1;
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const CONTROLS = ['a', 'button', 'input', ...ROLES.map((role) => `[role=${role}]`)].join();
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right', screen: innerWidth },
    { overflow: 'overflowY', start: 'top', end: 'bottom', screen: innerHeight },
  ] as const;

  const faults = new Set<string>();
  const front = [...document.querySelectorAll('[aria-modal=true]')].pop() ?? document.body;
  const nameOf = (element: Element) => `"${element.ariaLabel ?? element.textContent.slice(0, 40)}"`;
  // A map runs on past its edges, and is panned.
  const isOnMap = (element: Element) => element.closest('[data-testid=outline-map]') !== null;

  function isCutOff(box: DOMRect, holder: Element | null, axis: (typeof AXES)[number]) {
    const { overflow, start, end, screen } = axis;
    if (!holder) return box[start] < -SLACK || box[end] > screen + SLACK;
    const frame = holder.getBoundingClientRect();
    const style = getComputedStyle(holder);
    if (/auto|scroll/.test(style[overflow])) return isCutOff(frame, holder.parentElement, axis);
    const isOutside = box[start] < frame[start] - SLACK || box[end] > frame[end] + SLACK;
    if (isOutside && style[overflow] !== 'visible') return true;
    return isCutOff(box, style.position === 'fixed' ? null : holder.parentElement, axis);
  }

  function checkText(text: Text, element: Element) {
    const range = document.createRange();
    range.selectNodeContents(text);
    const frame = (element.closest(CONTROLS) ?? element).getBoundingClientRect();
    for (const { 0: word, index } of text.data.matchAll(/[\p{L}\d]+/gu)) {
      range.setStart(text, index);
      range.setEnd(text, index + word.length);
      const box = range.getBoundingClientRect();
      if (AXES.some((axis) => isCutOff(box, element, axis)))
        faults.add(`${nameOf(element)} is cut off`);
      else if (box.right > frame.right + SLACK || box.bottom > frame.bottom + SLACK) {
        faults.add(`${nameOf(element)} spills out of its box`);
      }
      // A VIN is longer than a line of large text, and has to break.
      if (range.getClientRects().length > 1 && word.length < 17) faults.add(`"${word}" is split`);
    }
  }

  for (const element of front.querySelectorAll('*')) {
    if (!element.checkVisibility() || element.closest('[inert]')) continue;
    const box = element.getBoundingClientRect();
    if (element.matches(CONTROLS) && !element.closest('[aria-hidden=true]')) {
      if (Math.round(Math.min(box.width, box.height)) < MIN_TARGET) {
        faults.add(
          `${nameOf(element)} is only ${Math.round(box.width)} by ${Math.round(box.height)} px`,
        );
      }
      if (!isOnMap(element) && AXES.some((axis) => isCutOff(box, element.parentElement, axis))) {
        faults.add(`${nameOf(element)} is cut off`);
      }
    }
    if (isOnMap(element)) continue;
    const isScroller = /auto|scroll/.test(getComputedStyle(element).overflowY);
    if (!isScroller && element.scrollTop > 0) faults.add(`${nameOf(element)} is out of place`);
    const scrolls = isScroller && element.scrollHeight > element.clientHeight + SLACK;
    // The map's drawer can be raised, so one row of it is enough.
    const inDrawer = element.parentElement.closest('[data-testid=map-page]') !== null;
    if (scrolls && box.height < (inDrawer ? MIN_TARGET : innerHeight * MIN_SCROLL_SHARE)) {
      faults.add(`${nameOf(element)} scrolls in only ${Math.round(box.height)} px`);
    }
    for (const node of element.childNodes) if (node instanceof Text) checkText(node, element);
  }
  return [...faults];
}

/** Small targets, text that is cut off or split, and content that is squeezed out. */
export function layoutFaults(page: Page) {
  return page.evaluate(findLayoutFaults);
}
