import { screen, waitFor } from '@testing-library/react-native';
import releasedPhone from '../fixtures/phone-1.json';
import { openTab, press } from '../support/actions';
import { launchApp } from '../support/app';
import { phone } from '../support/fakes/phone';

const SAVED_CAR = '2004 Chevrolet Silverado 1500';
const setAside = () => [...phone.storage].filter(([key]) => key.includes('.damaged.'));

// What release 1.0 stored after a search, a bookmark and an alert. It is never regenerated.
beforeEach(() => {
  phone.online = false;
  phone.storage = new Map(Object.entries(releasedPhone));
});

test('a phone store of format 1 opens whole', async () => {
  await launchApp();
  expect(await screen.findByRole('button', { name: 'Model: Silverado' })).toBeVisible();
  expect(screen.getByText('Chevrolet Silverado 1999–2007 and related')).toBeVisible();
  expect(screen.getByText('80 km radius')).toBeVisible();
  await openTab('Saved');
  expect(await screen.findByText(SAVED_CAR)).toBeVisible();
  await openTab('Alerts');
  expect(await screen.findByText('Mazda')).toBeVisible();
  expect(setAside()).toEqual([]);
});

test.each([
  ['cut off', releasedPhone.saved.slice(0, 200)],
  ['of another shape', '{"version":1,"data":{"saved":7}}'],
  ['from a later release', '{"version":99,"data":{"saved":[]}}'],
])('stored text that is %s is set aside, and the user is told', async (_, text) => {
  phone.storage.set('saved', text);
  await launchApp('/saved');
  expect(await screen.findByText(/bookmarks could not be opened/)).toBeVisible();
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
