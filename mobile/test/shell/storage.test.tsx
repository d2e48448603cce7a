import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import releasedPhone from '../fixtures/phone-1.json';
import { openTab, press } from '../support/actions';
import { launchApp } from '../support/app';
import { phone } from '../support/fakes/phone';

const SAVED_CAR = '2004 Chevrolet Silverado 1500';
const setAside = () => [...phone.storage].filter(([key]) => /\.(damaged|salvaged)\./.test(key));

// What release 1.0 stored after a search, a bookmark and an alert. It is never regenerated.
beforeEach(() => {
  phone.online = false;
  phone.storage = new Map(Object.entries(releasedPhone));
});

test('a phone store of format 1 opens whole', async () => {
  await launchApp();
  expect(await screen.findByRole('button', { name: 'Model: Silverado' })).toBeVisible();
  expect(screen.getByText('1999–2007 Chevrolet Silverado and related')).toBeVisible();
  expect(screen.getByText('80 km radius')).toBeVisible();
  await openTab('Saved');
  expect(await screen.findByText(SAVED_CAR)).toBeVisible();
  await openTab('Alerts');
  expect(await screen.findByText('Mazda')).toBeVisible();
  expect(setAside()).toEqual([]);
});

test('every store is read before the first screen, whichever screen that is', async () => {
  const read = jest.spyOn(AsyncStorage, 'getItem');
  await launchApp('/no/such/place');
  expect(read.mock.calls.flat()).toEqual(expect.arrayContaining(Object.keys(releasedPhone)));
  read.mockRestore();
});

test.each([
  ['cut off', releasedPhone.saved.slice(0, 200)],
  ['of another shape', '{"version":1,"data":{"saved":7}}'],
  ['from a later release', '{"version":99,"data":{"saved":[]}}'],
])('stored text that is %s is set aside, and the user is told', async (_, text) => {
  phone.storage.set('saved', text);
  await launchApp('/saved');
  expect(await screen.findByText(/bookmarks could be opened/)).toBeVisible();
  expect(setAside().map(([, kept]) => kept)).toEqual([text]);
});

test('a change that a full store refused is shown, and saved on Retry', async () => {
  await launchApp('/settings');
  phone.storageFault = 'full';
  await press('Dark', 'radio');
  await screen.findByText(/settings could not be saved/);
  phone.storageFault = null;
  await press('Retry');
  await waitFor(() => expect(phone.storage.get('settings')).toContain('"dark"'));
});

test('a change made while storage is unreadable is added to what was stored', async () => {
  phone.storageFault = 'read';
  await launchApp('/settings');
  await press('Dark', 'radio');
  expect(phone.storage.get('settings')).toBe(releasedPhone.settings);
  phone.storageFault = null;
  await press('Retry');
  await waitFor(() =>
    expect(JSON.parse(phone.storage.get('settings')).data).toEqual({ theme: 'dark', unit: 'km' }),
  );
});

describe('a very long list of bookmarks', () => {
  const [{ snapshot }] = JSON.parse(releasedPhone.saved).data.saved;
  const car = (index: number, more = {}) => ({
    ...snapshot.vehicle,
    id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
    ...more,
  });

  async function keptAfterRestart(cars: unknown[]) {
    await launchApp('/settings');
    await act(async () =>
      cars.forEach((each) => require('@/store/bookmarks/bookmarkStore').addBookmark(each)),
    );
    await require('@/store/persistence').syncStoredState();
    const refusals = screen.queryAllByText(/holds up to 1,000 cars|could not be saved/);
    await launchApp('/settings');
    const { bookmarks } = require('@/store/bookmarks/bookmarkStore').useBookmarkStore.getState();
    return { kept: bookmarks.length, told: refusals.length > 0 };
  }

  test('stops at its limit, and says so', async () => {
    const cars = Array.from({ length: 1000 }, (_, index) => car(index));
    expect(await keptAfterRestart(cars)).toEqual({ kept: 1000, told: true });
  });

  test('from release 1.0, which had no limit, opens whole and can be shortened', async () => {
    const saved = Array.from({ length: 1500 }, (_, index) => ({
      vehicle_id: car(index).id,
      snapshot: { ...snapshot, vehicle: car(index) },
      saved_at: 1500 - index,
      listed: true,
    }));
    phone.storage.set('saved', JSON.stringify({ version: 1, data: { saved } }));
    const stored = () => JSON.parse(phone.storage.get('saved')).data.bookmarks;
    await launchApp('/settings');
    await act(async () =>
      require('@/store/bookmarks/bookmarkStore').removeBookmarkWithUndo(car(7).id),
    );
    await waitFor(() => expect(stored()?.length).toBe(1499));
    await press('Undo');
    await waitFor(() => expect(stored()?.length).toBe(1500));
    expect(stored()).toMatchObject(saved.map(({ snapshot: { vehicle } }) => ({ vehicle })));
  });

  test('is never written larger than the phone can read back', async () => {
    expect(await keptAfterRestart([car(1, { trim: 'é'.repeat(1_100_000) })])).toEqual(
      Platform.OS === 'android' ? { kept: 1, told: true } : { kept: 2, told: false },
    );
  });
});

test('a screen that can never be drawn is left behind by the recovery screen', async () => {
  await launchApp('/saved');
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  jest.spyOn(require('@/utils/vehicle/addedDate'), 'dateAtYard').mockImplementation(() => {
    throw new Error('A fault in drawing');
  });
  await press(new RegExp(`^${SAVED_CAR}`));
  await press('Start again');
  expect(await screen.findByRole('tab', { name: 'Search' })).toBeVisible();
  quiet.mockRestore();
});

test('a render error gets a recovery screen, which leads back to the app', async () => {
  await launchApp();
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const fault = jest.spyOn(Date.prototype, 'getFullYear').mockImplementation(() => {
    throw new Error('A fault in drawing');
  });
  await press(/^From year:/);
  expect(await screen.findByText('This screen broke down')).toBeVisible();
  fault.mockRestore();
  quiet.mockRestore();
  await press('Start again');
  expect(await screen.findByRole('button', { name: 'Model: Silverado' })).toBeVisible();
});
