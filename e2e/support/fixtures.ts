import { test as base, expect } from '@playwright/test';
import { startStandIn } from '../../server/test/support/standInProcess';

type StandIn = Awaited<ReturnType<typeof startStandIn>>;

/**
 * `server` is the real server on seeded data, reset before each test, and `page` points at it.
 * `test.use({ sample: true })` swaps the seed for the sample data. Every test also fails on an
 * uncaught error in the page, and on a request to any other host.
 */
export const test = base.extend<{ server: StandIn }, { sample: boolean; standIn: StandIn }>({
  sample: [false, { option: true, scope: 'worker' }],
  standIn: [
    async ({ sample }, use) => {
      const standIn = await startStandIn({ sample });
      await use(standIn);
      await standIn.stop();
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  server: async ({ standIn }, use) => {
    await standIn.reset();
    await use(standIn);
  },
  baseURL: ({ server }, use) => use(server.url),
  page: async ({ page }, use) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => {
      const { protocol, hostname } = new URL(request.url());
      const isOurs = ['127.0.0.1', 'localhost'].includes(hostname);
      if (protocol.startsWith('http') && !isOurs) faults.push(`Request to ${hostname}`);
    });
    await use(page);
    expect(faults).toEqual([]);
  },
});

export { expect };
