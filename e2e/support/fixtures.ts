import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/test/support/standInProcess';
import { steadyDay } from './seedDay';
import { tapLikeAPerson } from './taps';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;
type Running = { day: string; standIn: StandIn };

/**
 * `server` is the real server on seeded data, reset before each test, and `page` points at it.
 * `test.use({ sample: true })` swaps the seed for the sample data. Every test also fails on an
 * uncaught error in the page, and on a request to any other host.
 */
export const test = base.extend<{ server: StandIn }, { sample: boolean; running: Running }>({
  sample: [false, { option: true, scope: 'worker' }],
  running: [
    async ({ sample }, use) => {
      const running = { day: await steadyDay(), standIn: await startStandIn({ sample }) };
      await use(running);
      await running.standIn.stop();
    },
    { scope: 'worker', timeout: 270_000 },
  ],
  server: [
    async ({ running, sample }, use) => {
      // The seed's ages hold only on the day that it was loaded.
      const day = await steadyDay();
      if (day !== running.day) {
        await running.standIn.stop();
        Object.assign(running, { day, standIn: await startStandIn({ sample }) });
      }
      await running.standIn.reset();
      await use(running.standIn);
    },
    { timeout: 270_000 },
  ],
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isOurs = ['127.0.0.1', 'localhost'].includes(hostname);
      if (protocol.startsWith('http') && !isOurs) faults.push(`Request to ${hostname}`);
    });
    await tapLikeAPerson(page);
    await use(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
