import { renderHook } from '@testing-library/react-native';
import { runInThisContext } from 'node:vm';
import { AppState } from 'react-native';
import { criteriaFor } from '@/utils/search/criteria';
import { killApp, never, uninstallApp } from '../support/app';
import { withStandIn } from '../support/server';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;
export const HONDAS = { kind: 'search', criteria: criteriaFor({ make: 'Honda' }) } as const;

const realNow = Date.now;
// Jest's `process` is a copy, and only the real one changes the time zone.
const realEnvironment = runInThisContext('process').env;
const homeZone = realEnvironment.TZ;

export function travelTo(zone: string) {
  realEnvironment.TZ = zone;
}

export const nextTurn = () => new Promise((resolve) => setImmediate(resolve));

/** The stand-in, with a true time that the server shares and a phone clock that may be wrong. */
export function withWorld() {
  const server = withStandIn();
  let offset = 0;
  let phoneError = 0;

  const world = {
    server,
    trueTime: () => realNow() + offset,
    setSwitches: (switches: Parameters<typeof server.setSwitches>[0] = {}) =>
      server.setSwitches({ ...switches, clockOffsetMs: offset }),
    setTime(time: string | number) {
      offset = new Date(time).getTime() - realNow();
      return world.setSwitches();
    },
    pass: (ms: number) => world.setTime(world.trueTime() + ms),
    /** Like `pass`, but at once, and for the phone alone until the next `setSwitches`. */
    jump: (ms: number) => void (offset += ms),
    setPhoneError: (ms: number) => void (phoneError = ms),
    async begin() {
      travelTo('America/Chicago');
      phoneError = 0;
      await world.setTime('2026-06-10T12:00:00-05:00');
    },
  };

  beforeEach(async () => {
    Date.now = () => world.trueTime() + phoneError;
    await world.begin();
  });
  afterEach(() => {
    running?.kill();
    Date.now = realNow;
    AppState.currentState = 'active';
    if (homeZone === undefined) delete realEnvironment.TZ;
    else travelTo(homeZone);
  });
  return world;
}

let running: { kill: () => void } | undefined;

/** Starts the app's stores and its limits lifecycle with no screens, ending the last process. */
export async function startProcess({ settled = true } = {}) {
  running?.kill();
  killApp();
  require('@/services/queryClient').queryClient.setQueryDefaults([], { gcTime: Infinity });
  const http = require('@/services/http');
  const storage = require('@/services/storedValue');
  const secrets = require('@/services/secureStorage');

  const calls = new Set<Promise<unknown>>();
  const { callApi } = http;
  http.callApi = (call: unknown) => {
    const reply = callApi(call);
    const ended: Promise<unknown> = reply.catch(() => undefined).then(() => calls.delete(ended));
    calls.add(ended);
    return reply;
  };

  const { runSearch } = require('@/store/search/runSearch');
  const { SearchLimitReached } = require('@/store/limits/searchGate');
  const { useSearchStore } = require('@/store/search/searchStore');
  const { currentTime } = require('@/services/clock');
  const { localDay, searchesLeft } = require('@/utils/limits/quota');

  const app = {
    ...require('@/store/paywall/entitlementStore'),
    ...require('@/services/billing/local/testStore'),
    billing: require('@/services/billing').billing,
    storage,
    secrets,
    /** `found`, `limit`, or the kind of failure. */
    search: (request: unknown = HONDAS, signal?: AbortSignal): Promise<string> =>
      runSearch(request, signal).then(
        () => 'found',
        (error: { kind: string }) => (error instanceof SearchLimitReached ? 'limit' : error.kind),
      ),
    async searches(count: number) {
      const outcomes = [];
      while (outcomes.length < count) outcomes.push(await app.search());
      await app.settle();
      return outcomes;
    },
    left: (): number => searchesLeft(useSearchStore.getState().spent, localDay(currentTime())),
    state: () => useSearchStore.getState(),
    /** Waits for the work that goes on behind the scenes. */
    async settle() {
      do await Promise.all(calls);
      while ((await nextTurn(), calls.size > 0));
    },
    /** Nothing that a dead process had begun reaches storage or the network. */
    kill() {
      storage.writeStored = secrets.writeSecret = http.callApi = never;
    },
    uninstall() {
      app.kill();
      uninstallApp();
    },
  };
  running = app;
  await require('@/store/persistence').syncStoredState();
  renderHook(require('@/hooks/limits/useLimitsLifecycle').useLimitsLifecycle);
  if (settled) await app.settle();
  return app;
}
