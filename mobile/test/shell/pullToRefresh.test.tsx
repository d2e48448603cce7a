import { act, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { openTab, press } from '../support/actions';
import { openResults } from '../support/search';
import { CIVIC, CIVICS, YARD_A } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();
const spinner = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);

async function pull(toSee: string | RegExp) {
  act(() => spinner().props.onRefresh());
  await screen.findByText(toSee);
  await waitFor(() => expect(spinner().props.refreshing).toBe(false));
}

test('a pull brings Results and Saved up to date, and its spinner ends', async () => {
  await openResults(CIVICS);
  await screen.findAllByTestId('vehicle-card');
  const [id] = await server.addVehicles(YARD_A, [{ ...CIVIC, row_label: '987' }]);
  await pull(/Row 987/);

  await press(/^1998 Honda Civic.*Row 987/);
  await press('Bookmark this car');
  act(() => require('expo-router').router.dismissAll());
  await openTab('Saved');
  await screen.findByText(/Row 987/);
  await server.removeVehicle(id);
  await pull(/No longer listed/i);
});
