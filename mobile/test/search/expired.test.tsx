import { DAY_MS } from '@junkyard/contract';
import { screen, waitFor } from '@testing-library/react-native';
import { layOut, SACRAMENTO, storeLocation } from '../map/openMap';
import { press } from '../support/actions';
import { launchApp, setOnline } from '../support/app';
import { phone } from '../support/fakes/phone';
import { openResults } from '../support/search';
import { CIVICS, YARD_A, YARD_B } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();

const storedSearches = () => JSON.parse(phone.storage.get('searches'));

/** Makes the one stored search two days old. */
function expireSearch() {
  const stored = storedSearches();
  stored.data.searches[0].started_at -= 2 * DAY_MS;
  phone.storage.set('searches', JSON.stringify(stored));
}

test('a view by yard outlasts its search, but only while there is no connection', async () => {
  await openResults(CIVICS);
  await press('By yard');
  await screen.findByText(YARD_A);
  await waitFor(() => expect(storedSearches().data.yard_view).not.toBeNull());
  await press('List');
  await waitFor(() => expect(storedSearches().data.searches[0].filters.view).toBe('list'));
  expireSearch();

  await setOnline(false);
  await launchApp();
  await press('Open your last list by yard');
  await screen.findByText(/^These cars are as of/);
  expect(screen.getAllByTestId('vehicle-row').length).toBeGreaterThan(0);

  await press('List');
  await press('By yard');
  await screen.findByText(/^These cars are as of/);

  await setOnline(true);
  expect(await screen.findByText('This search has expired')).toBeOnTheScreen();
});

test('the map counts only the chosen yards in range, and a new search opens just those', async () => {
  const farId = await server.addYard({ name: 'Far Field', lat: 46.87, lng: -96.79 });
  await server.addVehicles('Far Field', [{ year: 1998, make: 'HONDA', model: 'CIVIC' }]);
  const { items } = await require('@/services/repositories/yards').getYards();
  const nearId = items.find(({ name }) => name === YARD_A).id;
  storeLocation(SACRAMENTO, 25);
  await openResults({ ...CIVICS, yard_ids: [nearId, farId] });
  await screen.findByText('4 vehicles');
  expireSearch();

  await launchApp('/map');
  await layOut('map-page', 700);
  await layOut('map-header', 70);
  await screen.findByText(YARD_B);
  await screen.findByText('1 yard · 3 matching vehicles in range');
  await press(/Show them · Uses 1 search/);
  expect(await screen.findByText('3 within 25 mi · 4 anywhere')).toBeOnTheScreen();
});
