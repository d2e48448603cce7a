import { screen, waitFor } from '@testing-library/react-native';
import { press } from '../support/actions';
import { launchApp } from '../support/app';
import { withWorld } from './world';

withWorld();

const setOutcome = (outcome: string) =>
  require('@/services/billing/local/testStore').setTestOutcome(outcome);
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

test('a cancelled purchase says nothing, and leaves the offer open', async () => {
  await buyEndingIn('cancelled');
  await screen.findByRole('button', { name: /^Buy for/, busy: false, disabled: false });
  expect(screen.queryAllByText(/failed|Waiting for approval|No subscription/)).toHaveLength(0);
  expect(premiumLines()).toHaveLength(0);
});
