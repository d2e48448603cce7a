const APP_TITLE = document.title;

const lastFocused = new WeakMap<Element, HTMLElement>();
let frontHeading: HTMLElement | null = null;

const screenOf = (element: Element | null): Element | null =>
  element?.closest('[role=main]') ?? null;

document.addEventListener('focusin', ({ target }) => {
  if (!(target instanceof HTMLElement)) return;
  const screen = screenOf(target);
  if (screen) lastFocused.set(screen, target);
});

function isFocusLost(): boolean {
  const focused = document.activeElement;
  if (focused === null || focused === document.body) return true;
  return focused.closest('[inert]') !== null || focused.getClientRects().length === 0;
}

export function catchFocus(control?: unknown): void {
  if (!isFocusLost()) return;
  const screen = screenOf(frontHeading);
  const leftAt = screen && lastFocused.get(screen);
  const target = control ?? (leftAt?.isConnected ? leftAt : frontHeading);
  if (target instanceof HTMLElement) target.focus({ preventScroll: true });
}

export function enterScreen(heading: unknown, title: string): void {
  document.title = `${title} · ${APP_TITLE}`;
  if (!(heading instanceof HTMLElement)) return;
  frontHeading = heading;
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  // By the next frame, the screen that was left is hidden.
  requestAnimationFrame(() => catchFocus());
}
