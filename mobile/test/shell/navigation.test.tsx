import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from '../support/app';
import { phone } from '../support/fakes/phone';

beforeEach(() => {
  phone.online = false;
});

test.each(['Map', 'Saved', 'Alerts', 'Settings'])(
  'the %s tab opens with no signal',
  async (name) => {
    await launchApp();
    fireEvent.press(screen.getByRole('tab', { name }));
    expect(await screen.findByRole('heading', { name })).toBeVisible();
    expect(screen.getByRole('tab', { name })).toBeSelected();
  },
);

test('an unknown link says so, and leads to Search', async () => {
  await launchApp('/no/such/place');
  fireEvent.press(await screen.findByRole('button', { name: 'Go to Search' }));
  expect(await screen.findByRole('tab', { name: 'Search', selected: true })).toBeVisible();
});
