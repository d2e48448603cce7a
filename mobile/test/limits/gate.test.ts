import axios from 'axios';
import { AppState, Platform } from 'react-native';
import { criteriaFor } from '@/utils/search/criteria';
import { never, returnToForeground, setOnline } from '../support/app';
import { phone } from '../support/fakes/phone';
import { CIVIC } from '../support/seed';
import { DAY, HONDAS, HOUR, nextTurn, startProcess, travelTo, withWorld } from './world';

const world = withWorld();
const FIVE_THEN_LIMIT = ['found', 'found', 'found', 'found', 'found', 'limit'];

async function requestsTo(path: string) {
  return (await world.server.requests()).filter((request) => request.path === path);
}

async function aYardInventory() {
  const id = await world.server.addYard({ name: 'Quarry Road', lat: 45, lng: -93 });
  await world.server.addVehicles('Quarry Road', [CIVIC]);
  return { kind: 'yard', criteria: criteriaFor({}, [id]) };
}

afterEach(() => jest.restoreAllMocks());

describe('spending', () => {
  test('the sixth search is refused without a request', async () => {
    const app = await startProcess();
    expect(await app.searches(6)).toEqual(FIVE_THEN_LIMIT);
    expect(await requestsTo('/vehicles')).toHaveLength(5);
  });

  test('a Yard Inventory costs one, and so does a search that finds nothing', async () => {
    const app = await startProcess();
    await app.search(await aYardInventory());
    await app.search({ ...HONDAS, criteria: criteriaFor({ make: 'Zastava' }) });
    expect(app.left()).toBe(3);
  });

  test('of Search and Yard Inventory racing for the last search, one gets it', async () => {
    const app = await startProcess();
    await app.searches(4);
    const inventory = await aYardInventory();
    expect(await Promise.all([app.search(), app.search(inventory)])).toEqual(['found', 'limit']);
    expect(await requestsTo('/vehicles')).toHaveLength(5);
  });

  test('when the winner of that race fails, the other gets the search', async () => {
    const app = await startProcess();
    await app.searches(4);
    const reversed = { ...HONDAS, criteria: criteriaFor({ year_from: 2000, year_to: 1990 }) };
    expect(await Promise.all([app.search(reversed), app.search()])).toEqual(['rejected', 'found']);
    expect(app.left()).toBe(0);
  });
});

describe('a search that was not got costs nothing', () => {
  test.each([
    ['500', 'offline'],
    ['400', 'rejected'],
    ['malformed', 'malformed'],
    ['cut', 'offline'],
  ] as const)('a reply of kind %s', async (failure, outcome) => {
    const app = await startProcess();
    await world.setSwitches({ failure, path: '/vehicles' });
    expect(await app.searches(6)).toEqual(Array(6).fill(outcome));
    await world.setSwitches();
    expect(await app.searches(6)).toEqual(FIVE_THEN_LIMIT);
  });

  test('a timeout', async () => {
    const { create } = axios;
    jest.spyOn(axios, 'create').mockImplementation((config) => create({ ...config, timeout: 500 }));
    const app = await startProcess();
    await world.setSwitches({ failure: 'hang', path: '/vehicles' });
    expect([await app.search(), app.left()]).toEqual(['offline', 5]);
  });

  test('a 401 whose retry succeeds costs one, and whose retry fails none', async () => {
    const app = await startProcess();
    await world.setSwitches({ unauthorized: 1, path: '/vehicles' });
    expect([await app.search(), app.left()]).toEqual(['found', 4]);
    await world.setSwitches({ unauthorized: 2, path: '/vehicles' });
    expect([await app.search(), app.left()]).toEqual(['rejected', 4]);
  });

  test('offline, with the same results in the cache', async () => {
    const app = await startProcess();
    await app.searches(1);
    await setOnline(false);
    expect(await app.search()).toBe('offline');
    await setOnline(true);
    await app.settle();
    expect([app.left(), (await requestsTo('/vehicles')).length]).toEqual([4, 1]);
  });

  test('leaving before the reply', async () => {
    const app = await startProcess();
    await world.setSwitches({ failure: 'hang', path: '/vehicles' });
    const leaving = new AbortController();
    const outcome = app.search(HONDAS, leaving.signal);
    while ((await requestsTo('/vehicles')).length === 0) await nextTurn();
    leaving.abort();
    expect([await outcome, app.left()]).toEqual(['cancelled', 5]);
  });

  test('a reply that comes in the background is charged only on return', async () => {
    const app = await startProcess();
    AppState.currentState = 'background';
    const outcome = app.search();
    await app.settle();
    expect([app.left(), (await requestsTo('/vehicles'))[0].status]).toEqual([5, 200]);
    await returnToForeground();
    expect([await outcome, app.left()]).toEqual(['found', 4]);
  });

  test('a kill between the reply and the write keeps neither search nor charge', async () => {
    let app = await startProcess();
    app.storage.writeStored = never;
    await app.searches(1);
    app = await startProcess();
    expect([app.left(), app.state().searches.length]).toEqual([5, 0]);
  });

  test('a kill after that write, before the copies, keeps both', async () => {
    let app = await startProcess();
    await app.search();
    app.secrets.writeSecret = never;
    await nextTurn();
    app = await startProcess();
    expect([app.left(), app.state().searches.length]).toEqual([4, 1]);
  });
});

describe('the day', () => {
  test('a search across midnight is charged to the day of the submit', async () => {
    await world.setTime('2026-06-10T23:59:30-05:00');
    const app = await startProcess();
    const outcome = app.search();
    await nextTurn();
    world.jump(31_000);
    expect(await outcome).toBe('found');
    expect([app.state().spent, app.left()]).toEqual([{ '2026-06-10': 1 }, 5]);
  });

  test.each([
    ['23-hour', '2026-03-08T00:05:00-06:00', 23],
    ['25-hour', '2026-11-01T00:05:00-05:00', 25],
  ])('the %s day of a clock change has five', async (_, start, hours) => {
    await world.setTime(start);
    const app = await startProcess();
    await app.searches(5);
    await world.pass(hours * HOUR - 600_000);
    expect(await app.search()).toBe('limit');
    await world.pass(600_000);
    expect(await app.searches(6)).toEqual(FIVE_THEN_LIMIT);
  });

  test('travel gives each calendar date five, once', async () => {
    const app = await startProcess();
    await app.searches(5);
    travelTo('America/Los_Angeles');
    expect(await app.search()).toBe('limit');
    travelTo('Asia/Tokyo');
    await app.searches(2);
    travelTo('America/Chicago');
    expect(await app.search()).toBe('limit');
    await world.pass(DAY);
    expect(app.left()).toBe(3);
  });

  test('a date set forward a day only borrows from that day', async () => {
    const app = await startProcess();
    await app.searches(5);
    world.setPhoneError(DAY);
    await app.searches(5);
    world.setPhoneError(0);
    expect(await app.search()).toBe('limit');
    await world.pass(DAY);
    expect(await app.search()).toBe('limit');
  });

  test.each([
    ['a day', '2026-06-10T12:00:00-05:00', DAY],
    ['an hour, just after midnight', '2026-06-10T00:20:00-05:00', HOUR],
  ])('a date set back %s gains nothing, though yesterday was unused', async (_, time, back) => {
    await world.setTime(time);
    let app = await startProcess();
    await app.searches(4);
    world.setPhoneError(-back);
    expect(await app.searches(2)).toEqual(['found', 'limit']);
    app = await startProcess({ settled: false });
    expect(await Promise.all([app.search(), app.search()])).toEqual(['limit', 'limit']);
    expect(app.state().spent).toEqual({ '2026-06-10': 5 });
  });

  test('travel west into an unused date has its five', async () => {
    await world.setTime('2026-06-10T01:00:00-05:00');
    const app = await startProcess();
    await app.searches(5);
    travelTo('Pacific/Honolulu');
    expect(await app.searches(6)).toEqual(FIVE_THEN_LIMIT);
  });

  test.each([2, -2, 400, -400])(
    'a date %d days out gives nothing and takes nothing',
    async (days) => {
      let app = await startProcess();
      await app.searches(4);
      world.setPhoneError(days * DAY);
      expect(await app.searches(2)).toEqual(['found', 'limit']);
      app = await startProcess();
      expect(await app.search()).toBe('limit');
      expect(app.state().spent).toEqual({ '2026-06-10': 5 });
    },
  );
});

describe('the copies of the count', () => {
  test('unreadable secure storage neither resets the count nor blocks a search', async () => {
    let app = await startProcess();
    await app.searches(3);
    phone.secureFault = true;
    app = await startProcess();
    expect(await app.searches(3)).toEqual(['found', 'found', 'limit']);
    phone.secureFault = false;
    await returnToForeground();
    await app.settle();
    expect(phone.secrets.get('usage.counts')?.value).toBe('{"2026-06-10":5}');
  });

  test('secure storage that never answers does not block a search', async () => {
    const app = await startProcess();
    app.secrets.readSecret = never;
    expect(await app.search()).toBe('found');
  });

  test('a damaged secure copy is mended', async () => {
    await (await startProcess()).searches(2);
    phone.secrets.set('usage.counts', { value: '{"2026-', readableWhenLocked: true });
    expect((await startProcess()).left()).toBe(3);
    expect(phone.secrets.get('usage.counts')?.value).toBe('{"2026-06-10":2}');
  });

  test('a full disk does not lift the limit', async () => {
    phone.storageFault = 'full';
    await (await startProcess()).searches(5);
    expect(await (await startProcess()).search()).toBe('limit');
  });

  test('a reinstall keeps the count: by the keychain on iOS, by the server on Android', async () => {
    let app = await startProcess();
    await app.searches(3);
    app.uninstall();
    if (Platform.OS === 'ios') await world.setSwitches({ failure: '500', path: '/usage' });
    app = await startProcess();
    expect(await app.searches(3)).toEqual(['found', 'found', 'limit']);
  });

  test.each(['500', '400', 'malformed', 'hang'] as const)(
    'PUT /usage failing with %s holds up no search',
    async (failure) => {
      await world.setSwitches({ failure, path: '/usage' });
      const app = await startProcess({ settled: false });
      for (const outcome of FIVE_THEN_LIMIT) expect(await app.search()).toBe(outcome);
      if (failure !== 'hang') return;
      const statuses = (await requestsTo('/usage')).map(({ status }) => status);
      expect(new Set(statuses)).toEqual(new Set([undefined]));
    },
  );

  test('a count that could not be sent goes on reconnection, under a hash', async () => {
    const app = await startProcess();
    await world.setSwitches({ failure: '500', path: '/usage' });
    await app.searches(2);
    await world.setSwitches();
    await setOnline(false);
    await setOnline(true);
    await app.settle();
    expect((await requestsTo('/usage')).at(-1)).toMatchObject({
      status: 200,
      body: { day: '2026-06-10', count: 2, device_key: expect.stringMatching(/^[0-9a-f]{64}$/) },
    });
  });
});
