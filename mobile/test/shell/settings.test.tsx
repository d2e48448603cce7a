import { screen, waitFor } from '@testing-library/react-native';
import { openURL } from 'expo-linking';
import { Appearance, Platform } from 'react-native';
import { PALETTES } from '@/constants/theme';
import { SACRAMENTO, storeLocation } from '../map/openMap';
import { openTab, press } from '../support/actions';
import { launchApp } from '../support/app';
import { phone } from '../support/fakes/phone';

beforeEach(() => {
  phone.online = false;
});

test('the unit follows the region until it is chosen, and the choice is kept', async () => {
  phone.region = 'CA';
  storeLocation(SACRAMENTO, 50);
  await launchApp();
  expect(screen.getByText('80 km radius')).toBeVisible();
  await openTab('Settings');
  await press('Miles', 'radio');
  await waitFor(() => expect(phone.storage.has('settings')).toBe(true));
  await launchApp();
  expect(screen.getByText('50 mi radius')).toBeVisible();
});

test("a chosen theme reaches the app's screens, and the system's keyboard and dialogs", async () => {
  const setNative = jest.spyOn(Appearance, 'setColorScheme');
  await launchApp('/settings');
  await press('Dark', 'radio');
  expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({
    color: PALETTES.dark.ink,
  });
  expect(setNative).toHaveBeenLastCalledWith('dark');
  await press('System', 'radio');
  expect(setNative).toHaveBeenLastCalledWith('unspecified');
});

test("Settings disclaims any tie to a yard, and opens the phone's own store", async () => {
  await launchApp('/settings');
  expect(screen.getByText(/not affiliated with any salvage yard/)).toBeVisible();
  await press('Manage subscription');
  expect(openURL).toHaveBeenCalledWith(
    expect.stringContaining(Platform.OS === 'ios' ? 'apps.apple.com' : 'play.google.com'),
  );
});
