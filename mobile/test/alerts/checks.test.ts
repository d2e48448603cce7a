import { waitFor } from '@testing-library/react-native';
import { indexMentions } from '@/utils/alerts/reports';
import { shiftPhoneClock } from '../support/clock';
import { notificationSystem, trayTitles } from '../support/fakes/notifications';
import { phone } from '../support/fakes/phone';
import { withStandIn } from '../support/server';
import { CIVIC, CIVIC_AT_A, civics, YARD_A, YARD_B } from '../support/seed';
import {
  allowNotifications,
  app,
  downgrade,
  loadYard,
  startHeadless,
  storedAlerts,
  watch,
} from './support';

const HOUR_MS = 3_600_000;
const NEW_YARD = { name: 'Cedar Flats', lat: 39, lng: -121 };
const server = withStandIn();

const check = () => app().checkAlerts();
const listedIds = () => [
  ...indexMentions(
    app()
      .useAlertStore.getState()
      .reports.filter(({ group_id }) => group_id),
  ).keys(),
];

async function expectOnly(titles: string[]) {
  expect(await check()).toBe(true);
  expect(notificationSystem.presented).toEqual(titles);
  startHeadless();
  // Without the reports, only the cursor can keep the second check quiet.
  await app().loadAlerts();
  const { reports } = app().useAlertStore.getState();
  await app().useAlertStore.update(() => ({ reports: [] }));
  expect(await check()).toBe(true);
  expect(notificationSystem.presented).toEqual(titles);
  await app().useAlertStore.update(() => ({ reports }));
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

  it.each([
    ['a model', {}],
    ['only a make', { model: null }],
  ])('follows the attributes of %s, and marks a car that may have them', async (_, change) => {
    await watch('coupe', { ...change, attributes: { body: ['Coupe'] } });
    await server.addVehicles(YARD_A, [
      { ...CIVIC, year: 1996, body: 'Coupe' },
      { ...CIVIC, year: 1997, body: 'Sedan' },
      CIVIC,
    ]);
    await expectOnly([`1996 Honda Civic at ${YARD_A}`, CIVIC_AT_A]);
    expect([...notificationSystem.tray.values()].map(({ content }) => content.body)).toEqual([
      expect.stringMatching(/^Alert: .* Coupe$/),
      expect.stringMatching(/^Body not known\nAlert: /),
    ]);
  });

  it("follows a VIN's beginning, and names the yard with its chain", async () => {
    await server.addYard({ ...NEW_YARD, chain: 'Pull-It' });
    await watch('built', { vin_prefix: '1HGEJ8' });
    await server.addVehicles(NEW_YARD.name, [{ ...CIVIC, vin: '1HGEJ814XWL012345' }, CIVIC]);
    await expectOnly([expect.stringMatching(/^1998 Honda Civic at Pull-It.+Cedar Flats/)]);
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
      'Alerts: Project car, 1996–2000 Honda',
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
      notificationSystem.presented = trayTitles();
      startHeadless();
      await check();
      expect(notificationSystem.presented).toEqual(titles);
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
    await server.addVehicles(YARD_A, [CIVIC]);
    const { running } = await checkInFlight();
    await watch('mine', { model: 'Prelude' });
    // The answer in flight covers this car's place in the order, but not this car.
    await server.addVehicles(YARD_B, [{ ...CIVIC, model: 'PRELUDE' }]);
    await running;
    expect(storedAlerts()[0].criteria.vehicles[0].model).toBe('Prelude');
    await expectOnly([CIVIC_AT_A, `1998 Honda Prelude at ${YARD_B}`]);
  });

  it.each([
    ['widened', { year_to: 2005 }],
    ['narrowed', { year_from: 2000 }],
    ['turned to another model', { model: 'Prelude' }],
  ])('an alert is %s between an arrival and its check', async (_, change) => {
    await watch('civic');
    await server.addVehicles(YARD_A, [CIVIC]);
    await watch('civic', change);
    await expectOnly([CIVIC_AT_A]);
    const { last_match_at } = storedAlerts()[0];
    await watch('civic');
    expect([last_match_at, storedAlerts()[0].last_match_at]).toEqual([
      expect.any(Number),
      last_match_at,
    ]);
  });

  it('a yard is added to an alert with no signal, and another is taken off it', async () => {
    const yardId = await server.addYard(NEW_YARD);
    await watch('civic', { yard_ids: [yardId] });
    await server.addVehicles(NEW_YARD.name, [CIVIC]);
    phone.online = false;
    await watch('civic', { yard_ids: [] });
    phone.online = true;
    await expectOnly(['1998 Honda Civic at Cedar Flats']);
    await watch('civic', { yard_ids: [yardId] });
    await server.addVehicles(YARD_A, [CIVIC]);
    await expectOnly(['1998 Honda Civic at Cedar Flats']);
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

  describe('at a yard that has had its first import', () => {
    const OTHER = { year: 2005, make: 'FORD', model: 'FOCUS', stock_number: '1' };
    const arrival = { ...CIVIC, stock_number: '2' };
    const TOLD = ['1998 Honda Civic at Cedar Flats'];
    let list: (...listings: object[]) => Promise<unknown>;

    beforeEach(async () => {
      const yardId = await server.addYard(NEW_YARD);
      list = (...listings) => loadYard(server, yardId, [OTHER, ...listings]);
      await list();
    });

    it.each([true, false])(
      'a car is off the list at its first check, and returns (saved online: %s)',
      async (online) => {
        phone.online = online;
        await watch('civic');
        phone.online = true;
        await list(arrival);
        await list();
        await expectOnly([]);
        await list(arrival);
        await expectOnly(TOLD);
      },
    );

    it.each([true, false])(
      'a car from before the alert returns (saved online: %s)',
      async (online) => {
        await list(arrival);
        await list();
        phone.online = online;
        await watch('civic');
        phone.online = true;
        await expectOnly([]);
        await list(arrival);
        await expectOnly([]);
      },
    );

    it('the yard corrects a car into the alert, and then within it', async () => {
      await list({ ...arrival, year: 2008 });
      await watch('civic');
      await list(arrival);
      await expectOnly(TOLD);
      await list({ ...arrival, year: 1999 });
      await expectOnly(TOLD);
    });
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

  it.each([
    ['other cars', { model: 'Accord' }, 2],
    ['the same car', { year_from: 1998 }, 1],
  ])('the request of one alert fails, beside one for %s', async (_, other, total) => {
    await app().buyPlan('monthly');
    await watch('civic');
    await watch('other', other);
    await server.addVehicles(YARD_A, [CIVIC, { ...CIVIC, model: 'ACCORD' }]);
    // Both requests are refused, and then one of the two retries.
    await server.setSwitches({ path: '/vehicles', unauthorized: 3 });
    expect([await check(), trayTitles().length]).toEqual([false, 1]);
    notificationSystem.tray.clear();
    expect(await check()).toBe(true);
    const { presented } = notificationSystem;
    expect([presented.length, new Set(presented).size]).toEqual([total, total]);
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
    expect(trayTitles()).toEqual([CIVIC_AT_A]);
    startHeadless();
    await check();
    phone.storageFault = null;
    startHeadless();
    await expectOnly([CIVIC_AT_A]);
  });
});
