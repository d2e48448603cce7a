import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DAY, withWorld } from '../limits/world';
import { SACRAMENTO, storeLocation } from '../map/openMap';
import { openTab, press } from '../support/actions';
import { launchApp, setOnline, uninstallApp } from '../support/app';
import { phone } from '../support/fakes/phone';

const badge = (left: number) => screen.findByText(`Searches left today: ${left}/5`);
const cards = () => screen.findAllByTestId('vehicle-card');

/** Each is a double tap, which must cost one. */
async function spendFive() {
  await launchApp();
  for (const left of [4, 3, 2, 1, 0]) {
    const submit = await screen.findByRole('button', { name: 'Search' });
    fireEvent.press(submit);
    fireEvent.press(submit);
    await cards();
    await press('Back');
    await badge(left);
  }
}

export function limitChecks() {
  const world = withWorld();

  test('1. after five searches the badge shows 0, and a sixth opens the Paywall', async () => {
    await spendFive();
    await press('Search');
    expect(await screen.findByText(/return at midnight/)).toBeOnTheScreen();
    await press(/^Buy for/);
    await screen.findByText('Premium is on, with the monthly plan');
    expect(await cards()).not.toHaveLength(0);
  });

  test('2. five searches used yesterday leave five today', async () => {
    await spendFive();
    await world.pass(DAY);
    await launchApp();
    expect(await badge(5)).toBeOnTheScreen();
  });

  test('3. sort and filters cost no search', async () => {
    storeLocation(SACRAMENTO, 100);
    await launchApp();
    await press('Search');
    await cards();
    await press(/^Filters/);
    fireEvent.press(await screen.findByText('Nearest first'));
    fireEvent.press(await screen.findByText(/^Red · /));
    await press(/^Show \d+ vehicle/);
    await waitFor(async () =>
      expect((await world.server.requests()).map(({ query }) => query)).toContainEqual(
        expect.objectContaining({ sort: 'distance', color: 'Red' }),
      ),
    );
    await press('Back');
    expect(await badge(4)).toBeOnTheScreen();
  });

  test('10. offline, a submit shows the offline state and costs nothing', async () => {
    await launchApp();
    await setOnline(false);
    await press('Search');
    expect(await screen.findAllByText("You're offline")).not.toHaveLength(0);
    expect(await badge(5)).toBeOnTheScreen();
  });

  test('11. after a reinstall, Restore purchases in Settings brings Premium back', async () => {
    await launchApp('/paywall');
    await press(/^Buy for/);
    await screen.findByText(/^Premium active until/);
    const backup = Platform.OS === 'android' ? [...phone.storage] : [];
    uninstallApp();
    phone.storage = new Map(backup);
    await launchApp();
    await badge(5);
    await openTab('Settings');
    await press('Restore purchases');
    expect(await screen.findByText('Premium active until July 10, 2026')).toBeOnTheScreen();
  });
}
