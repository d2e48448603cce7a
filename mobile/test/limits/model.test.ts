import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { NO_FILTERS } from '@/utils/results/filters';
import { criteriaFor } from '@/utils/search/criteria';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';
import { never, returnToForeground, setOnline } from '../support/app';
import { phone, resetPhone } from '../support/fakes/phone';
import { HONDAS, HOUR, startProcess, travelTo, withWorld } from './world';

const world = withWorld();

const CARS = [
  { make: 'Honda', model: 'Civic', year_from: 1996, year_to: 2000 },
  { make: 'Chevrolet', attributes: { drive: ['4WD'] } },
  { make: 'GMC', year_from: 1990 },
  { make: 'Toyota', model: 'Tacoma' },
  { make: 'Mazda' },
].map((choice) => ({ ...ANY_VEHICLE, ...choice }));

/** The rules, written a second time with none of the app's code. */
class Model {
  zone = 'America/Chicago';
  phoneError = 0;
  subscribed = false;
  awaitingApproval = false;
  receipt = false;
  reachable = true;
  confirmedAt: number | null = null;
  /** When the store last said that a purchase waits. */
  pendingAt: number | null = null;
  /** Free searches that the user got, by day. */
  got: Record<string, number> = {};

  get now() {
    return (
      world.trueTime() + (this.phoneError > 0 && this.phoneError <= 36 * HOUR ? this.phoneError : 0)
    );
  }
  get day() {
    return new Intl.DateTimeFormat('en-CA', { timeZone: this.zone }).format(this.now);
  }
  get left() {
    return 5 - (this.got[this.day] ?? 0);
  }
  get premium() {
    return this.confirmedAt !== null && Math.abs(this.now - this.confirmedAt) < 72 * HOUR;
  }
  get pending() {
    return this.pendingAt !== null && Math.abs(this.now - this.pendingAt) < 72 * HOUR;
  }
  askStore() {
    if (!this.reachable) return;
    this.confirmedAt = this.subscribed && this.receipt ? this.now : null;
    if (this.receipt) this.pendingAt = this.awaitingApproval && !this.subscribed ? this.now : null;
  }
}

let model: Model;
let app: Awaited<ReturnType<typeof startProcess>>;
let undoDelete: (() => Promise<string>) | undefined;
const seen = new Set<string>();

const alertStore = () => ({
  ...require('@/store/alerts/alertStore'),
  ...require('@/store/alerts/alertActions'),
});
const heldAlerts = () => alertStore().useAlertStore.getState().alerts;

/** The app refreshes its yards on launch and on foreground, and so learns the server's time. */
async function meetServer() {
  await require('@/store/location/yardStore').refreshYards();
  await app.settle();
  model.askStore();
}

async function foreground() {
  await returnToForeground();
  await meetServer();
}

async function restart() {
  app = await startProcess();
  await alertStore().loadAlerts();
  undoDelete = undefined;
  await meetServer();
}

const myCarStore = () => require('@/store/myCars/myCarStore');

async function searchAtOnce(taps: number, request = HONDAS) {
  if (!model.premium) model.askStore();
  const granted = model.premium ? taps : Math.min(taps, model.left);
  const outcomes = await Promise.all(Array.from({ length: taps }, () => app.search(request)));
  const expected = [...Array(granted).fill('found'), ...Array(taps - granted).fill('limit')];
  expect(outcomes.sort()).toEqual(expected);
  if (model.premium && model.left === 0) seen.add('a subscriber past the limit');
  if (granted < taps) seen.add(granted > 0 ? 'a race for the last search' : 'a refusal');
  if (!model.premium && granted > 0) model.got[model.day] = 5 - model.left + granted;
  await app.settle();
}

async function searchInVain(signal?: AbortSignal) {
  if (!model.premium) model.askStore();
  expect(await app.search(HONDAS, signal)).not.toBe('found');
}

const ACTIONS = {
  search: searchAtOnce,
  searchSeveral: (count) =>
    searchAtOnce(1, { kind: 'search', criteria: { vehicles: CARS.slice(-count), yard_ids: [] } }),
  async keepCar(index) {
    myCarStore().saveMyCar({ id: String(index), name: '', choice: CARS[index], kept_at: index });
  },
  async searchMyCars() {
    const vehicles = myCarStore()
      .useMyCarStore.getState()
      .cars.map(({ choice }) => choice);
    if (vehicles.length === 0) return;
    if (vehicles.length > 1) seen.add('My cars in one search');
    await searchAtOnce(2, { kind: 'search', criteria: { vehicles, yard_ids: [] } });
  },
  /** Filters are free, so none may reach a vehicle that the search did not name. */
  async filter(change) {
    const [search] = app.state().searches;
    if (!search) return;
    const list = { ...search, filters: { ...NO_FILTERS, ...change }, place: null };
    const { items } = await require('@/store/results/resultList').fetchFirstPage(list);
    const wasSearched = ({ make, model, year }) =>
      search.criteria.vehicles.some(
        (one) =>
          one.make === make &&
          model.startsWith(one.model ?? '') &&
          year >= (one.year_from ?? 0) &&
          year <= (one.year_to ?? Infinity),
      );
    expect(items.filter((vehicle) => !wasSearched(vehicle))).toEqual([]);
    if (items.length > 0 && search.criteria.vehicles.length > 1) seen.add('a free filter');
  },
  async serverFails(failure) {
    await world.setSwitches({ failure, path: '/vehicles' });
    await searchInVain();
    await world.setSwitches();
  },
  async tokenExpires() {
    await world.setSwitches({ unauthorized: 1, path: '/vehicles' });
    await searchAtOnce(1);
    await world.setSwitches();
  },
  async offline() {
    await setOnline(false);
    expect(await app.search()).toBe('offline');
    await setOnline(true);
    model.askStore();
  },
  async leave() {
    const leaving = new AbortController();
    const search = searchInVain(leaving.signal);
    leaving.abort();
    await search;
  },
  async copyFails(copy) {
    phone.secureFault = copy === 'secure';
    if (copy === 'server') await world.setSwitches({ failure: '500', path: '/usage' });
    const { reachable } = model;
    // The local Billing keeps part of its own state in secure storage.
    model.reachable &&= !phone.secureFault;
    await searchAtOnce(1);
    Object.assign(model, { reachable });
    phone.secureFault = false;
    await world.setSwitches();
    await foreground();
  },
  async killBeforeWrite() {
    app.storage.writeStored = never;
    await app.search();
    await restart();
  },
  restart,
  async reinstall() {
    const account = await app.readTestStore();
    app.uninstall();
    // On Android the account comes back with the backup.
    await (await startProcess()).changeTestStore(() => account);
    Object.assign(model, { receipt: false, confirmedAt: null, pendingAt: null });
    await restart();
  },
  async buy(outcome) {
    await app.changeTestStore(() => ({ outcome }));
    const result = await app.buyPlan('monthly');
    if (model.pending) return expect(result).toBe('pending');
    const succeeded = outcome === 'success' ? 'premium' : outcome;
    expect(result).toBe(model.reachable ? succeeded : 'failed');
    model.receipt ||= result === 'premium' || result === 'pending';
    model.subscribed ||= result === 'premium';
    model.awaitingApproval = (await app.readTestStore()).awaiting_approval !== null;
    model.askStore();
  },
  async approveAndRestore() {
    await app.setTestOutcome('success');
    model.subscribed ||= model.awaitingApproval;
    model.awaitingApproval = false;
    await app.restorePurchases();
    model.receipt ||= model.reachable;
    model.askStore();
  },
  async lapse() {
    await app.changeTestStore(() => app.subscribedTo(null));
    Object.assign(model, { subscribed: false, awaitingApproval: false });
    await foreground();
  },
  async storeReachable(reachable) {
    await app.changeTestStore(() => ({ unreachable: !reachable }));
    model.reachable = reachable;
  },
  wait: (hours) => world.pass(hours * HOUR),
  async setDate(hours) {
    model.phoneError = hours * HOUR;
    world.setPhoneError(model.phoneError);
    await foreground();
  },
  async travel(zone) {
    model.zone = zone;
    travelTo(zone);
    await foreground();
  },
  async addAlerts(taps) {
    const held = heldAlerts().length;
    if (!model.premium && held + taps > 1) model.askStore();
    const draft = { name: 'Hondas', criteria: criteriaFor({ make: 'Honda' }) };
    await Promise.all(
      Array.from({ length: taps }, () => alertStore().saveAlert(randomUUID(), draft)),
    );
    expect(heldAlerts()).toHaveLength(model.premium ? held + taps : Math.max(held, 1));
  },
  async switchAlert(pick) {
    const alert = heldAlerts().at(pick % heldAlerts().length);
    if (alert) await alertStore().switchAlert(alert.id, pick % 3 > 0);
  },
  async deleteAlert(pick) {
    const alert = heldAlerts().at(pick % heldAlerts().length);
    if (!alert) return;
    const others = alertStore()
      .runningAlerts()
      .filter(({ id }) => id !== alert.id);
    undoDelete = alertStore().deleteAlert(alert.id);
    expect(alertStore().runningAlerts()).toEqual(others);
  },
  async undoDelete() {
    await foreground();
    const outcome = await undoDelete?.();
    if (outcome && model.premium) expect(outcome).toBe('saved');
    undoDelete = undefined;
  },
};

function step(name: keyof typeof ACTIONS, weight: number, ...values: unknown[]) {
  return {
    weight,
    arbitrary: fc.tuple(
      fc.constant(name),
      fc.constantFrom(...values, ...(values.length ? [] : [null])),
    ),
  };
}

// Clocks move in steps of five hours from half past, so no step ends on a boundary.
const steps = fc.oneof(
  step('search', 16, 1, 1, 2, 3),
  step('searchSeveral', 4, 2, 5),
  step('keepCar', 5, 0, 1, 3),
  step('searchMyCars', 4),
  step('filter', 5, {}, { vehicle: 1 }, { vehicle: 9 }, { view: 'yards', with_unknown: true }),
  step('serverFails', 3, '500', '400', 'malformed', 'cut'),
  step('tokenExpires', 1),
  step('offline', 1),
  step('leave', 2),
  step('copyFails', 2, 'secure', 'server'),
  step('killBeforeWrite', 2),
  step('restart', 2),
  step('reinstall', 2),
  step('buy', 4, 'success', 'success', 'cancelled', 'pending', 'failed'),
  step('approveAndRestore', 2),
  step('lapse', 4),
  step('storeReachable', 3, true, true, false),
  step('wait', 5, 5, 15, 25, 80),
  step('setDate', 3, 0, 0, 25, -25, 250, -250),
  step('travel', 2, 'America/Chicago', 'Pacific/Honolulu', 'Pacific/Auckland'),
  step('addAlerts', 5, 1, 2),
  step('switchAlert', 3, 0, 1, 2, 4, 5),
  step('deleteAlert', 2, 0, 1, 2),
  step('undoDelete', 2),
);

function expectAgreement() {
  expect(app.isPremiumNow()).toBe(model.premium);
  expect(app.left()).toBe(model.left);
  if (model.premium) return;
  expect(alertStore().runningAlerts().length).toBeLessThanOrEqual(1);
  if (heldAlerts().length > 1) seen.add('a downgrade with several alerts');
}

test('random use finds no sixth free search, lost search, free look, second free alert or blocked subscriber', async () => {
  const property = fc.asyncProperty(
    fc.array(steps, { maxLength: 90, size: 'max' }),
    async (plan) => {
      app?.kill();
      resetPhone();
      await world.server.reset();
      await world.begin();
      await world.pass(HOUR / 2);
      model = new Model();
      await restart();
      for (const [name, value] of plan) {
        await ACTIONS[name](value);
        await app.settle();
        expectAgreement();
      }
    },
  );
  const { MODEL_SEED = '1', MODEL_RUNS = '15' } = process.env;
  await fc.assert(property, { seed: Number(MODEL_SEED), numRuns: Number(MODEL_RUNS) });
  expect([...seen].sort()).toEqual([
    'My cars in one search',
    'a downgrade with several alerts',
    'a free filter',
    'a race for the last search',
    'a refusal',
    'a subscriber past the limit',
  ]);
}, 600_000);
