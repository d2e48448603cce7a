import { waitFor } from '@testing-library/react-native';
import { AppState, Platform } from 'react-native';
import { fireBackgroundTasks, taskScheduler } from '../support/fakes/backgroundTasks';
import { notificationSystem, trayTitles } from '../support/fakes/notifications';
import { phone } from '../support/fakes/phone';
import { withStandIn } from '../support/server';
import {
  allowNotifications,
  app,
  CIVIC,
  CIVIC_AT_A,
  civics,
  downgrade,
  endProcess,
  loadYard,
  startHeadless,
  storedAlerts,
  watch,
  YARD_A,
  YARD_B,
} from './support';

jest.mock('expo-router/entry', () => ({}));

const HOUR_MS = 3_600_000;
const NEW_YARD = { name: 'Cedar Flats', lat: 39, lng: -121 };
const server = withStandIn();

const check = () => app().checkAlerts();
const listedIds = () =>
  app()
    .useAlertStore.getState()
    .match_lists.flatMap((list) => list.vehicle_ids);

async function expectOnly(titles: string[]) {
  expect(await check()).toBe(true);
  expect(notificationSystem.presented).toEqual(titles);
  startHeadless();
  // Without the backstop, only the cursor can keep the second check quiet.
  await app().useAlertStore.update(() => ({ notified_vehicle_ids: [] }));
  expect(await check()).toBe(true);
  expect(notificationSystem.presented).toEqual(titles);
}

function shiftPhoneClock(ms: number) {
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
}

/** Starts a check, and returns while the server holds back its answer. */
async function checkInFlight() {
  await server.setSwitches({ path: '/vehicles', delayMs: 600 });
  const running = check();
  await waitFor(async () => {
    expect((await server.requests()).some(({ query }) => 'after_seq' in query)).toBe(true);
  });
  await server.setSwitches({});
  return { running };
}

beforeEach(() => {
  startHeadless();
  allowNotifications();
});
afterEach(() => {
  Date.now.mockRestore?.();
  AppState.currentState = 'active';
});

describe('a check', () => {
  it('passes over the stock that was there when the alert was saved, and other cars', async () => {
    await server.addVehicles(YARD_A, [CIVIC]);
    await watch('civic');
    await server.addVehicles(YARD_A, [
      { ...CIVIC, year: 2001 },
      { ...CIVIC, model: 'ACCORD' },
    ]);
    await expectOnly([]);
    expect(storedAlerts()[0]).toMatchObject({
      last_match_at: null,
      last_checked_at: expect.any(Number),
    });
  });

  it('sends three matches one by one, and five as one', async () => {
    await watch('civic');
    await server.addVehicles(YARD_A, civics(3));
    await check();
    expect(trayTitles()).toEqual([CIVIC_AT_A, CIVIC_AT_A, CIVIC_AT_A]);
    const ids = await server.addVehicles(YARD_B, civics(5));
    await expectOnly([CIVIC_AT_A, CIVIC_AT_A, CIVIC_AT_A, '5 new matches']);
    expect(listedIds()).toEqual(ids.reverse());
  });

  it('takes any model and year when only the make is set', async () => {
    await watch('honda', { model: null, year_from: null, year_to: null });
    await server.addVehicles(YARD_B, [{ year: 2012, make: 'Honda', model: 'Fit' }]);
    await expectOnly([`2012 Honda Fit at ${YARD_B}`]);
  });

  it('skips an alert that is off, which starts afresh when switched on', async () => {
    await watch('civic');
    await app().switchAlert('civic', false);
    await server.addVehicles(YARD_B, [CIVIC]);
    await expectOnly([]);
    await app().switchAlert('civic', true);
    await server.addVehicles(YARD_A, [CIVIC]);
    await expectOnly([CIVIC_AT_A]);
  });

  it('skips a locked alert, which catches up after an upgrade', async () => {
    await app().buyPlan('monthly');
    await watch('accord', { model: 'Accord' });
    await watch('civic');
    await downgrade();
    await server.addVehicles(YARD_A, [CIVIC]);
    await expectOnly([]);
    await app().buyPlan('monthly');
    await expectOnly([CIVIC_AT_A]);
  });

  it('records a match while notifications are off, and saves up no flood', async () => {
    notificationSystem.permission = 'denied';
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    await check();
    expect(storedAlerts()[0].last_match_at).not.toBeNull();
    allowNotifications();
    await expectOnly([]);
  });
});

describe('none is missed and none is repeated when', () => {
  it('a car is loaded today but dated yesterday', async () => {
    await watch('civic');
    await check();
    await server.addVehicles(YARD_A, [{ ...CIVIC, age: 1 }]);
    await expectOnly([CIVIC_AT_A]);
  });

  it.each([
    [20, true],
    [-20, true],
    [24 * 400, true],
    [20, false],
    [-20, false],
    [-24 * 400, false],
  ])("the phone's clock is %d hours off (saved online: %s)", async (hours, online) => {
    const yardId = await server.addYard(NEW_YARD);
    const stock = [{ ...CIVIC, stock_number: '1' }];
    const hoursAgo = (n) => new Date(Date.now() - n * HOUR_MS).toISOString();
    await loadYard(server, yardId, stock, hoursAgo(5));
    await loadYard(server, yardId, [...stock, { ...CIVIC, stock_number: '2' }], hoursAgo(1));
    shiftPhoneClock(hours * HOUR_MS);
    phone.online = online;
    await watch('civic');
    phone.online = true;
    await server.addVehicles(YARD_A, [CIVIC]);
    await expectOnly([CIVIC_AT_A]);
  });

  it('two checks race', async () => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    const { running } = await checkInFlight();
    expect(await Promise.all([running, check(), check()])).toEqual([true, true, true]);
    await expectOnly([CIVIC_AT_A]);
  });

  it('two alerts overlap', async () => {
    await app().buyPlan('monthly');
    await watch('civic', {}, 'Project car');
    await watch('honda', { model: null });
    await server.addVehicles(YARD_A, civics(2));
    await expectOnly([CIVIC_AT_A, CIVIC_AT_A]);
    expect([...notificationSystem.tray.values()][0].content.body).toBe(
      'Alerts: Project car, Honda 1996–2000',
    );
    expect(storedAlerts().map((alert) => alert.last_match_at)).not.toContain(null);
  });

  it.each([
    [2, [CIVIC_AT_A, CIVIC_AT_A]],
    [60, ['60 new matches']],
  ])('the app is killed at any step of a check with %d matches', async (count, titles) => {
    await watch('civic');
    await server.addVehicles(YARD_A, civics(count));
    const moments = [];
    const keepMoment = async () =>
      void moments.push([new Map(phone.storage), new Map(notificationSystem.tray)]);
    const write = phone.storage.set.bind(phone.storage);
    phone.storage.set = (key, value) => {
      void keepMoment();
      return write(key, value);
    };
    Object.assign(notificationSystem, { beforePresent: keepMoment, afterPresent: keepMoment });
    await check();
    await keepMoment();

    expect(moments.length).toBeGreaterThan(4);
    for (const [storage, tray] of [...moments]) {
      Object.assign(phone, { storage });
      Object.assign(notificationSystem, { tray });
      startHeadless();
      await check();
      expect(trayTitles()).toEqual(titles);
    }
  });

  it('there are over 500 matches, and over what one check takes, for two alerts', async () => {
    await app().buyPlan('monthly');
    await watch('civic');
    await watch('late', { year_from: 2000 });
    const cars = civics(2600).map((car, index) => ({ ...car, year: 1996 + (index % 5) }));
    const ids = await server.addVehicles(YARD_A, cars);
    await check();
    await expectOnly(['2,000 new matches', '600 new matches']);
    expect(listedIds()).toEqual(ids.reverse());
  });

  it('an alert is edited during a check', async () => {
    await watch('mine');
    await server.addVehicles(YARD_A, [CIVIC, { ...CIVIC, model: 'PRELUDE' }]);
    const { running } = await checkInFlight();
    await watch('mine', { model: 'Prelude' });
    // The answer in flight covers this car's place in the order, but not this car.
    await server.addVehicles(YARD_B, [{ ...CIVIC, model: 'PRELUDE' }]);
    await running;
    expect(storedAlerts()[0].criteria.model).toBe('Prelude');
    await expectOnly([CIVIC_AT_A, `1998 Honda Prelude at ${YARD_B}`]);
  });

  it('an alert is renamed before a check', async () => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    await watch('civic', {}, 'Project car');
    await expectOnly([CIVIC_AT_A]);
  });

  it('an alert is deleted during a check, and brought back', async () => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    const { running } = await checkInFlight();
    const undo = app().deleteAlert('civic');
    await running;
    expect([storedAlerts(), trayTitles()]).toEqual([[], []]);
    await undo();
    await expectOnly([CIVIC_AT_A]);
  });

  it('a yard is loaded for the first time, and a car leaves and returns', async () => {
    await watch('civic');
    const yardId = await server.addYard(NEW_YARD);
    const stock = { ...CIVIC, stock_number: '1' };
    const arrival = { ...CIVIC, year: 1999, stock_number: '2' };
    await loadYard(server, yardId, [stock]);
    await expectOnly([]);
    for (const listings of [[stock, arrival], [stock], [arrival], [stock, arrival]]) {
      await loadYard(server, yardId, listings);
      await expectOnly(['1999 Honda Civic at Cedar Flats']);
    }
  });

  it('the inventory is replaced, and its order starts again', async () => {
    await server.addVehicles(YARD_B, civics(10));
    await watch('civic');
    await server.reset();
    await server.addVehicles(YARD_A, [CIVIC]);
    await expectOnly([CIVIC_AT_A]);
  });

  it.each(['500', '400', 'malformed', 'cut'])('the server fails with %s', async (failure) => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    await server.setSwitches({ path: '/vehicles', failure });
    expect(await check()).toBe(false);
    expect(storedAlerts()[0].last_checked_at).toBeNull();
    await server.setSwitches({});
    await expectOnly([CIVIC_AT_A]);
  });

  it('the server refuses one alert of two', async () => {
    await app().buyPlan('monthly');
    await watch('refused', { yard_ids: ['no such id'] });
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    expect(await check()).toBe(false);
    expect(notificationSystem.presented).toEqual([CIVIC_AT_A]);
  });

  it('the system fails to show it', async () => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    notificationSystem.beforePresent = jest.fn().mockRejectedValueOnce(new Error('No service'));
    expect(await check()).toBe(false);
    await expectOnly([CIVIC_AT_A]);
  });

  it("the phone's storage is full", async () => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    phone.storageFault = 'full';
    expect(await check()).toBe(false);
    expect(trayTitles()).toEqual([]);
    phone.storageFault = null;
    startHeadless();
    await expectOnly([CIVIC_AT_A]);
  });
});

describe('the background task', () => {
  async function closeAppAndLockPhone() {
    await require('@/services/backgroundTask').scheduleBackgroundTask(true);
    endProcess();
    phone.locked = true;
    AppState.currentState = 'background';
  }

  function wakeApp() {
    endProcess();
    require('../../index');
    return fireBackgroundTasks();
  }

  it('runs from the entry file and stored state, with no screen, on a locked phone', async () => {
    await app().buyPlan('yearly');
    await watch('accord', { model: 'Accord' });
    await watch('civic');
    await closeAppAndLockPhone();
    await server.addVehicles(YARD_A, [CIVIC]);

    expect(await wakeApp()).toEqual(['Success']);
    expect(await wakeApp()).toEqual(['Success']);
    expect(notificationSystem.presented).toEqual([CIVIC_AT_A]);
    expect(JSON.parse(phone.storage.get('alerts')).data.last_background_run_at).not.toBeNull();
    expect([...taskScheduler.registered.values()]).toEqual([{ minimumInterval: 15 }]);
    const signIns = (await server.requests()).filter(({ path }) => path === '/auth/anonymous');
    expect(signIns).toHaveLength(1);
  });

  it('learns of a downgrade before it checks', async () => {
    await app().buyPlan('yearly');
    await watch('accord', { model: 'Accord' });
    await watch('civic');
    const { changeTestStore, subscribedTo } = require('@/services/billing/local/testStore');
    await changeTestStore(() => subscribedTo(null));
    await closeAppAndLockPhone();
    await server.addVehicles(YARD_A, [CIVIC, { ...CIVIC, model: 'ACCORD' }]);
    await wakeApp();
    expect(trayTitles()).toEqual([`1998 Honda Accord at ${YARD_A}`]);
  });

  it.each([{ online: false }, { storageFault: 'read' }])(
    'fails, and records no run, with %j',
    async (fault) => {
      await watch('civic');
      await closeAppAndLockPhone();
      const stored = phone.storage.get('alerts');
      Object.assign(phone, fault);
      expect(await wakeApp()).toEqual(['Failed']);
      expect(phone.storage.get('alerts')).toBe(stored);
    },
  );

  it('gives up after 25 seconds', async () => {
    const { defineBackgroundTask, scheduleBackgroundTask } = require('@/services/backgroundTask');
    defineBackgroundTask(() => new Promise(() => {}));
    await scheduleBackgroundTask(true);
    jest.useFakeTimers();
    const outcomes = fireBackgroundTasks();
    jest.advanceTimersByTime(25_000);
    jest.useRealTimers();
    expect(await outcomes).toEqual(['Failed']);
  });
});

describe('the notifiers', () => {
  it('count a muted channel as off on Android, the only system with channels', async () => {
    notificationSystem.channels.set('arrivals', { importance: 2 });
    expect(await require('@/services/notifier').notifier.getPermission()).toBe(
      Platform.OS === 'android' ? 'blocked' : 'granted',
    );
  });

  it('include one that records what a check fires', async () => {
    const { createRecordingNotifier } = require('@/services/notifier/recording');
    const recorder = createRecordingNotifier((_shown, tap) => tap());
    Object.assign(require('@/services/notifier').notifier, recorder);
    const tapped = jest.fn();
    recorder.onTap(tapped);
    await watch('civic');
    const [id] = await server.addVehicles(YARD_A, [CIVIC]);
    await check();
    await check();
    expect(recorder.fired).toEqual([
      { id, vehicleId: id, title: CIVIC_AT_A, body: 'Alert: Honda Civic 1996–2000' },
    ]);
    expect(tapped.mock.calls).toEqual([[{ id, vehicleId: id }]]);
  });
});

describe('the limit', () => {
  const ids = () => storedAlerts().map(({ id }) => id);
  const runningIds = () =>
    app()
      .runningAlerts()
      .map(({ id }) => id);

  async function downgradeWithThree() {
    await app().buyPlan('monthly');
    for (const id of ['a', 'b', 'c']) await watch(id);
    await app().switchAlert('a', false);
    await downgrade();
  }

  it('lets one of two racing saves through, and counts an alert that is off', async () => {
    expect(await Promise.all([watch('a'), watch('b'), watch('a')])).toEqual([
      'saved',
      'limit',
      'saved',
    ]);
    await app().switchAlert('a', false);
    expect(await watch('b')).toBe('limit');
    expect(ids()).toEqual(['a']);
  });

  it('waits for the stored alerts, and refuses while they cannot be read', async () => {
    await watch('a');
    startHeadless();
    expect(await watch('b')).toBe('limit');
    phone.storageFault = 'read';
    startHeadless();
    expect(await watch('b')).toBe('unreadable');
    phone.storageFault = null;
    expect(await watch('b')).toBe('limit');
    expect(ids()).toEqual(['a']);
  });

  it('asks the store before it refuses a subscriber', async () => {
    await watch('a');
    await app().buyPlan('monthly');
    await app().refreshEntitlement();
    await app().useEntitlementStore.update(() => ({ premium: false }));
    expect(await watch('b')).toBe('saved');
  });

  it('refuses an undo once another alert has taken the place', async () => {
    await watch('a');
    const undo = app().deleteAlert('a');
    await watch('b');
    expect(await undo()).toBe('limit');
    expect(ids()).toEqual(['b']);
  });

  it('runs any one alert after a downgrade, and all as they were after an upgrade', async () => {
    await downgradeWithThree();
    expect(runningIds()).toEqual(['b']);
    await app().switchAlert('c', true);
    startHeadless();
    await app().loadAlerts();
    expect(runningIds()).toEqual(['c']);
    await app().buyPlan('monthly');
    expect(runningIds()).toEqual(['b', 'c']);
  });

  it('starts no other alert when the free one is switched off', async () => {
    await downgradeWithThree();
    await app().switchAlert('b', false);
    expect(runningIds()).toEqual([]);
  });

  it('lets a former subscriber edit and undo, but not add', async () => {
    await downgradeWithThree();
    expect(await watch('c', { model: 'Accord' })).toBe('saved');
    const undo = app().deleteAlert('b');
    expect(await watch('d')).toBe('limit');
    expect(await undo()).toBe('saved');
    expect([ids(), runningIds()]).toEqual([['a', 'b', 'c'], ['b']]);
  });
});
