import { DAY_MS } from '@junkyard/contract';
import { AppState, Platform } from 'react-native';
import { shiftPhoneClock } from '../support/clock';
import { fireBackgroundTasks, taskScheduler } from '../support/fakes/backgroundTasks';
import { notificationSystem, trayTitles } from '../support/fakes/notifications';
import { phone } from '../support/fakes/phone';
import { CIVIC, CIVIC_AT_A, YARD_A } from '../support/seed';
import { withStandIn } from '../support/server';
import { allowNotifications, app, endProcess, startHeadless, watch } from './support';

jest.mock('expo-router/entry', () => ({}));

const server = withStandIn();

beforeEach(() => {
  startHeadless();
  allowNotifications();
});
afterEach(() => {
  AppState.currentState = 'active';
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

  it('brings bookmarks up to date, with no alert', async () => {
    const [id] = await server.addVehicles(YARD_A, [CIVIC]);
    const [vehicle] = await require('@/services/repositories/vehicles').getVehiclesById([id]);
    require('@/store/bookmarks/bookmarkStore').addBookmark(vehicle);
    await require('@/store/persistence').syncStoredState();
    await closeAppAndLockPhone();
    await server.removeVehicle(id);
    expect(await wakeApp()).toEqual(['Success']);
    await require('@/store/persistence').syncStoredState();
    expect(JSON.parse(phone.storage.get('saved')).data.bookmarks).toMatchObject([
      { id, listed: false },
    ]);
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

  it('checks on a network that the phone cannot name yet', async () => {
    await watch('civic');
    await closeAppAndLockPhone();
    await server.addVehicles(YARD_A, [CIVIC]);
    phone.networkType = 'unknown';
    expect(await wakeApp()).toEqual(['Success']);
    expect(trayTitles()).toEqual([CIVIC_AT_A]);
  });

  it("checks all of a subscriber's alerts on a phone whose date is a week off", async () => {
    await app().buyPlan('yearly');
    await watch('accord', { model: 'Accord' });
    await watch('civic');
    await closeAppAndLockPhone();
    await server.addVehicles(YARD_A, [CIVIC]);
    shiftPhoneClock(7 * DAY_MS);
    await wakeApp();
    expect(trayTitles()).toEqual([CIVIC_AT_A]);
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
  it('ask and notify in Expo Go, which makes no channel', async () => {
    phone.inExpoGo = true;
    notificationSystem.permission = 'undetermined';
    startHeadless();
    expect(await require('@/services/notifier').notifier.requestPermission()).toBe('granted');
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    expect([await app().checkAlerts(), trayTitles()]).toEqual([true, [CIVIC_AT_A]]);
  });

  it('count a muted channel as off on Android, the only system with channels', async () => {
    notificationSystem.channels.set('arrivals', { importance: 2 });
    expect(await require('@/services/notifier').notifier.getPermission()).toBe(
      Platform.OS === 'android' ? 'blocked' : 'granted',
    );
  });

  it('count notifications that are switched off as off, though the permission is held', async () => {
    notificationSystem.switchedOff = true;
    expect(await require('@/services/notifier').notifier.getPermission()).toBe('blocked');
  });

  it('include one that records what a check fires', async () => {
    const { createRecordingNotifier } = require('@/services/notifier/recording');
    const recorder = createRecordingNotifier((_shown, tap) => tap());
    Object.assign(require('@/services/notifier').notifier, recorder);
    const tapped = jest.fn();
    recorder.onTap(tapped);
    await watch('civic');
    const [id] = await server.addVehicles(YARD_A, [CIVIC]);
    await app().checkAlerts();
    await app().checkAlerts();
    expect(recorder.fired).toEqual([
      {
        id: expect.any(String),
        vehicleId: id,
        title: CIVIC_AT_A,
        body: 'Alert: 1996–2000 Honda Civic',
      },
    ]);
    expect(tapped.mock.calls).toEqual([[{ id: recorder.fired[0].id, vehicleId: id }]]);
  });
});
