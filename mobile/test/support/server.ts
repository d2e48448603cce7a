import { startStandIn } from '../../../server/test/support/standInProcess';

/** Runs the real server on seeded data for this test file, reset before each test. */
export function withStandIn(options?: Parameters<typeof startStandIn>[0]) {
  const server = {} as Awaited<ReturnType<typeof startStandIn>>;
  beforeAll(async () => {
    Object.assign(server, await startStandIn(options));
    process.env.EXPO_PUBLIC_API_URL = server.url;
  });
  beforeEach(() => server.reset());
  afterAll(() => server.stop());
  return server;
}
