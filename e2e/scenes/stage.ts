import type { Locator, Page } from '@playwright/test';
import type { StandIn } from '../../server/test/support/standInProcess';

export interface Stage {
  page: Page;
  server: StandIn;
  /** Names what is on screen now. `proof` is something that only this scene shows. */
  scene: (name: string, proof: Locator) => Promise<void>;
}

/** Each tour is one visit to the app, which stops at its scenes in turn. */
export type Tours = Record<string, (stage: Stage) => Promise<void>>;

export const skeleton = (page: Page) => page.getByRole('progressbar', { name: 'Loading' });

/** Keeps toasts up and requests waiting, however long a scene is looked at. */
export function suspendDeadlines(page: Page) {
  return page.addInitScript(() => {
    const start = window.setTimeout;
    Object.assign(window, {
      setTimeout: (run: () => void, ms = 0, ...rest: unknown[]) =>
        start(run, ms >= 5000 ? 3_600_000 : ms, ...rest),
    });
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set: () => undefined });
  });
}

/** Holds back the answers from one API path. The function that it gives lets them fail. */
export async function holdAnswers(page: Page, path: string) {
  const isHeld = (url: URL) => url.pathname === path;
  let release: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(isHeld, (route) => released.then(() => route.abort()));
  return async () => {
    release();
    await page.unrouteAll({ behavior: 'wait' });
  };
}
