import { setTimeout as sleep } from 'node:timers/promises';

/** Runs `work` now and at each interval until `stop`. A run that is late skips the turns that it missed. */
export async function repeatEvery(
  intervalMs: number,
  stop: AbortSignal,
  work: () => Promise<unknown>,
): Promise<void> {
  while (!stop.aborted) {
    const start = performance.now();
    await work();
    const wait = intervalMs - ((performance.now() - start) % intervalMs);
    await sleep(wait, undefined, { signal: stop }).catch(() => undefined);
  }
}
