import { screen, waitFor } from '@testing-library/react-native';
import { openTab, press } from '../support/actions';
import { launchApp, returnToForeground } from '../support/app';
import { HOUR, withWorld } from './world';

const world = withWorld();

const setOutcome = (outcome: string) =>
  require('@/services/billing/local/testStore').setTestOutcome(outcome);
const setUnreachable = (unreachable: boolean) =>
  require('@/services/billing/local/testStore').changeTestStore(() => ({ unreachable }));
const premiumLines = () => screen.queryAllByText(/^Premium active until/);

async function buyEndingIn(outcome: string) {
  await launchApp('/paywall');
  await setOutcome(outcome);
  const purchase = jest.spyOn(require('@/services/billing').billing, 'purchase');
  await press(/^Buy for/);
  await waitFor(() => expect(purchase).toHaveBeenCalled());
}

test('a pending purchase waits, and Premium starts once the store approves it', async () => {
  await buyEndingIn('pending');
  await screen.findByText('Waiting for approval');
  expect(premiumLines()).toHaveLength(0);
  await setOutcome('success');
  expect(await screen.findByText(/^Premium active until/)).toBeOnTheScreen();
  expect(screen.queryAllByText('Waiting for approval')).toHaveLength(0);
});

test('a failed purchase says so, and can be tried again', async () => {
  await buyEndingIn('failed');
  await screen.findByText('The purchase failed');
  expect(premiumLines()).toHaveLength(0);
  await setOutcome('success');
  await press(/^Buy for/);
  expect(await screen.findByText(/^Premium active until/)).toBeOnTheScreen();
});

test('a pending purchase outlives the Paywall and the app, allows no second, and ends when declined', async () => {
  await buyEndingIn('pending');
  await screen.findByText('Waiting for approval');
  await launchApp('/paywall');
  await screen.findByText('Waiting for approval');
  expect(await screen.findByRole('button', { name: /^Buy for/ })).toBeDisabled();
  await setOutcome('failed');
  await returnToForeground();
  await screen.findByText('The purchase was declined');
  expect(screen.queryAllByText('Waiting for approval')).toHaveLength(0);
  expect(screen.getByRole('button', { name: /^Buy for/ })).toBeEnabled();
});

test('a purchase that is approved while the app is closed is confirmed at the next launch', async () => {
  await buyEndingIn('pending');
  await screen.findByText('Waiting for approval');
  await setOutcome('success');
  await launchApp('/alerts');
  expect(await screen.findByText('Premium is on, with the monthly plan')).toBeOnTheScreen();
});

test('a canceled purchase gets one line, and leaves the offer open', async () => {
  await buyEndingIn('cancelled');
  await screen.findByText('Canceled. Nothing was charged.');
  await screen.findByRole('button', { name: /^Buy for/, busy: false, disabled: false });
  expect(premiumLines()).toHaveLength(0);
});

test('a purchase after a restore that found nothing is not called restored', async () => {
  await launchApp('/settings');
  await press('Restore purchases');
  await screen.findByText('No subscription found');
  await press('Get Premium');
  await press(/^Buy for/);
  await screen.findByText('Thank you. Your purchase is complete.');
  await press('Back');
  await screen.findByRole('heading', { name: 'Subscription' });
  expect(premiumLines()).toHaveLength(1);
  expect(screen.queryAllByText(/restored|No subscription/)).toHaveLength(0);
});

test('after 72 hours without the store, the app says why Premium is off', async () => {
  await buyEndingIn('success');
  await screen.findByText(/^Premium active until/);
  await setUnreachable(true);
  await world.pass(73 * HOUR);
  await launchApp();
  await screen.findByText(/^Premium is paused until/);
  await openTab('Settings');
  await screen.findByText(/^The store has not been reached since June 10, 2026/);
  await setUnreachable(false);
  await press('Check again');
  await screen.findByText(/^Premium active until/);
  expect(screen.queryAllByText(/paused/)).toHaveLength(0);
});
