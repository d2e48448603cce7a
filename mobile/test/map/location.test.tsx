import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { launchApp, never, returnToForeground } from '../support/app';
import { fixAt, gps } from '../support/fakes/location';
import { phone } from '../support/fakes/phone';
import { withStandIn } from '../support/server';
import { press } from '../support/actions';
import { openMap, SACRAMENTO, storeLocation } from './openMap';

const server = withStandIn();
const type = async (text) =>
  fireEvent.changeText(await screen.findByLabelText('City, ZIP or postal code'), text);

test('a position is rounded, named for its town and stored', async () => {
  await openMap();
  expect(screen.getByText('7 yards · 143 matching vehicles')).toBeVisible();
  await press('Use my location');
  expect(await screen.findByText('Near Sacramento, CA')).toBeVisible();
  expect(screen.getByText('2 yards · 130 matching vehicles in range')).toBeVisible();
  const requests = await server.requests();
  expect(requests.map(({ body }) => body?.near).filter(Boolean)).toEqual([
    { lat: 38.561, lng: -121.471 },
  ]);
  expect(JSON.stringify(requests.map(({ query }) => query))).not.toContain('38.5');
  await waitFor(() => expect(phone.storage.get('location')).toContain('"lat":38.561,'));
});

test('a stored position follows the phone, with no prompt', async () => {
  gps.usesNetwork = false;
  storeLocation({ lat: 38.561, lng: -121.471, label: 'Sacramento, CA', mode: 'device' });
  await openMap();
  expect(screen.getByText('Near Sacramento, CA')).toBeVisible();
  gps.fix = fixAt(39.53, -119.81);
  await returnToForeground();
  expect(await screen.findByText('Near Reno, NV')).toBeVisible();
  expect(gps.prompts).toBe(0);
});

test('an approximate, last known position counts, and says that it is approximate', async () => {
  const permission = {
    ...gps.permission,
    ios: { accuracy: 'reduced' },
    android: { accuracy: 'coarse' },
  };
  Object.assign(gps, { permission, fix: never, recent: fixAt(38.56, -121.47) });
  await openMap();
  await press('Use my location');
  await press('Change location: Near Sacramento, CA');
  expect(await screen.findByText(/approximate position/)).toBeVisible();
});

test.each([
  ['Location was not allowed', { permission: { status: 'denied', canAskAgain: true } }, 0],
  ['Location is blocked for this app', { permission: { status: 'denied', canAskAgain: false } }, 1],
  ['Location services are off', { on: false }, 0],
  ['Your position could not be found', { fix: () => Promise.reject(new Error('No signal')) }, 0],
])('"%s" falls to manual entry', async (message, state, settingsButtons) => {
  Object.assign(gps, state);
  await openMap();
  await press('Use my location');
  expect(await screen.findByText(message)).toBeVisible();
  expect(screen.queryAllByRole('button', { name: 'Open settings' })).toHaveLength(settingsButtons);
  await type('95814');
  await press('Sacramento, CA 95814');
  expect(await screen.findByText('2 yards · 130 matching vehicles in range')).toBeVisible();
  expect(screen.queryByText(message)).toBeNull();
});

test('a fix that never comes is given up after ten seconds', async () => {
  gps.fix = never;
  jest.useFakeTimers();
  const settled = jest.fn();
  void require('@/services/location/devicePosition').askForPosition().then(settled);
  await jest.advanceTimersByTimeAsync(9_999);
  const early = settled.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);
  jest.useRealTimers();
  expect(early).toBe(0);
  expect(settled).toHaveBeenCalledWith({ failure: 'noFix' });
});

test('a place chosen while a fix is awaited wins over it', async () => {
  await launchApp('/settings');
  let arrive;
  gps.fix = () => new Promise((resolve) => (arrive = resolve));
  const { setPlace, useLocationStore } = require('@/store/location/locationStore');
  const locating = require('@/store/location/locating').locateDevice();
  await waitFor(() => expect(arrive).toBeDefined());
  await act(async () => setPlace(SACRAMENTO));
  arrive(await fixAt(45, -93)());
  await locating;
  expect(useLocationStore.getState().place).toEqual(SACRAMENTO);
});

test('typing tells an unknown place from a failed lookup, and Return takes the best match', async () => {
  storeLocation(SACRAMENTO);
  await openMap();
  await press(/^Change location/);
  await type('xyzzyq');
  expect(await screen.findByText('Place not found')).toBeVisible();

  await server.setSwitches({ failure: '500', path: '/geocode' });
  await type('Portland');
  expect(await screen.findByText("You're offline")).toBeVisible();
  expect(screen.queryByText('Place not found')).toBeNull();
  await server.setSwitches({});
  await press('Retry');
  expect(await screen.findByRole('button', { name: 'Portland, ME' })).toBeVisible();

  await type('reno');
  fireEvent(screen.getByLabelText('City, ZIP or postal code'), 'submitEditing');
  expect(await screen.findByRole('button', { name: 'Change location: Reno, NV' })).toBeVisible();
});

test('Done takes a place that was only typed, and stays open when there is none', async () => {
  await openMap();
  await press('Enter a place');
  await type('xq');
  await press('Done');
  expect(await screen.findByText('Place not found')).toBeVisible();
  await type('95814');
  await press('Done');
  await screen.findByRole('button', { name: 'Change location: Sacramento, CA 95814' });
  expect(screen.queryByLabelText('City, ZIP or postal code')).toBeNull();
  expect(JSON.stringify((await server.requests()).map(({ query }) => query))).not.toContain('958');
});
