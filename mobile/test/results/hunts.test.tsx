import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';
import { criteriaFor } from '@/utils/search/criteria';
import { ANY_VEHICLE } from '@/utils/search/vehicleChoice';
import { SACRAMENTO, storeLocation } from '../map/openMap';
import { launchApp, returnToForeground, setOnline } from '../support/app';
import { phone } from '../support/fakes/phone';
import { openResults } from '../support/search';
import { CIVIC, civics, CIVICS, YARD_A, YARD_B } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();
const SILVERADO = { ...ANY_VEHICLE, make: 'Chevrolet', model: 'Silverado' };
const BOTH = { vehicles: [...CIVICS.vehicles, SILVERADO], yard_ids: [] };
const inYear = (year) => ({ year_from: year, year_to: year });

// By label, since a search by role takes seconds on a screen full of cards.
const press = async (name) => fireEvent.press(await screen.findByLabelText(name));
const labels = (testID) =>
  screen.queryAllByTestId(testID).map(({ props }) => props.accessibilityLabel);
const rows = () => labels('vehicle-row').map((label) => label.split(',')[0]);
const searchStore = () => require('@/store/search/searchStore').useSearchStore.getState();
const spent = () => Object.values(searchStore().spent).reduce((a: number, b: number) => a + b, 0);

test('attributes filter and loosen for free, and the unknown are never hidden in silence', async () => {
  await openResults(criteriaFor({ ...CIVICS.vehicles[0], attributes: { body: ['Coupe'] } }));
  await screen.findByText('5 included: body not known');
  expect(labels('vehicle-card').filter((label) => /Body not known/.test(label))).toHaveLength(5);
  await press('Hide them');
  await screen.findByText('5 left out: body not known');
  await press('Filters');
  expect(screen.queryByText('Fuel')).toBeNull();
  await press('Sedan · 2');
  await press('Show 3 vehicles');
  await press('Remove filter: Sedan or Coupe');
  await screen.findByText('9 vehicles');
  expect(spent()).toBe(1);
});

test('details tell the VIN from the yard, and find more of the build for one search', async () => {
  await openResults(CIVICS);
  await press(/^2000 Honda Civic, New, Silver · Sedan · 1.6L 4-cyl/);
  await screen.findByText('Day 3. Cars here usually stay about 35 days.');
  expect(screen.getByText('From the VIN')).toBeOnTheScreen();
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await press('Share');
  expect(share.mock.calls[0][0].message).toMatch(/^2000 Honda Civic\nSilver.*\nRow 14\n[^/]*$/);
  expect(screen.getByText('Uses 1 search · 4 left')).toBeOnTheScreen();
  await press(/^More built like this/);
  await screen.findByText(/^Honda Civic · VIN \w{8}…$/);
  expect([labels('vehicle-card'), spent()]).toEqual([[expect.stringMatching(/^2000 Honda/)], 2]);
});

test('cards and counts stay one answer over an import, until the update is taken', async () => {
  const [gone] = await server.addVehicles(YARD_A, [{ ...CIVIC, row_label: '88' }]);
  await openResults(CIVICS);
  await screen.findByText('10 vehicles');
  await server.removeVehicle(gone);
  await server.addVehicles(YARD_B, [{ ...CIVIC, row_label: '99' }, CIVIC]);
  await returnToForeground();
  await screen.findByText('This list has changed: 2 arrived, 1 left.');
  expect(screen.getByText('10 vehicles')).toBeOnTheScreen();
  expect(screen.getByText('Row 88')).toBeOnTheScreen();
  await press('Update');
  await screen.findByText('11 vehicles');
  await screen.findByText('Row 99');
  expect(screen.queryByText(/Row 88|has changed/)).toBeNull();
});

test("a search right after an import does not call that yard's list old", async () => {
  await openResults(CIVICS);
  await screen.findByText('Yard list last updated 5 days ago');
  expect(screen.getByText('List unchanged for 12 days')).toBeOnTheScreen();
  await server.addVehicles('High Desert Wreckers', [CIVIC]);
  await press('30 days · 8');
  await screen.findByText('9 vehicles');
  await waitFor(() => expect(screen.queryByText(/last updated/)).toBeNull());
});

test('vehicles that may leave are marked and counted, and sort first', async () => {
  await openResults(CIVICS);
  await screen.findByText('1 may leave soon');
  await press('Filters');
  await press('Leaving soonest');
  await press('Show 9 vehicles');
  expect(labels('vehicle-card')[0]).toMatch(/^1996 Honda Civic, May leave soon.*Row 15/);
});

test('each of several vehicles has a chip with its arrivals, and an alert asks which', async () => {
  await openResults(CIVICS);
  await server.addVehicles(YARD_A, [CIVIC, { year: 2004, make: 'Chevrolet', model: 'Silverado' }]);
  await openResults(BOTH);
  await screen.findByLabelText('Civic · 10, +1 since your last search');
  expect(labels('vehicle-card').filter((label) => /Since your/.test(label))).toEqual([
    expect.stringMatching(/^1998 Honda Civic/),
  ]);
  await press('Silverado · 3');
  await screen.findByText('3 vehicles');
  await screen.findByLabelText(/^Civic · 10/);
  await press('Silverado · 3');
  await screen.findByText('13 vehicles');
  await press('Create alert');
  await press('Chevrolet Silverado');
  await screen.findByLabelText('Model: Silverado');
  expect(spent()).toBe(2);
});

test('the view by yard covers every page, follows the radius, and lasts with no signal', async () => {
  const more = Array.from({ length: 60 }, (_, at) => ({ ...CIVIC, row_label: `${200 - at}` }));
  await server.addVehicles(YARD_B, more);
  storeLocation(SACRAMENTO, 25);
  const id = await openResults(BOTH);
  await press('By yard');
  await screen.findByText('4 matches: Civic ×3, Silverado ×1');
  await press(`Show rows at ${YARD_A}`);
  expect(rows()).toEqual(['Row 12', 'Row 14', 'Row 15', 'Row 31']);
  await press('Sort by most matches');
  await press(`Show rows at ${YARD_B}`);
  const listed = () =>
    screen.getByTestId('results-list').props.data.flatMap((row) => row.vehicle?.row_label ?? []);
  expect(listed()).toEqual([
    '3',
    '4',
    ...more.map((car) => car.row_label).reverse(),
    '12',
    '14',
    '15',
    '31',
  ]);

  await setOnline(false);
  storeLocation({ ...SACRAMENTO, lat: 38.871 }, 25);
  await launchApp(`/results/${id}`);
  await screen.findByText(/^These cars are as of/);
  await press(`Show rows at ${YARD_B}`);
  expect(listed()).toHaveLength(62);
  await press(/^Row 3, 1997 Honda Civic/);
  await screen.findByText('This car is as last seen.');
  await press('Back');

  await setOnline(true);
  await waitFor(() => expect(screen.queryByText("You're offline")).toBeNull());
  await press('Remove filter: Within 25 mi');
  await screen.findByText('71 vehicles');
  expect(spent()).toBe(1);
});

test('other matches follow the filters and the rows, and "Show all" leaves the list alone', async () => {
  const red = [100, 9, 30, 2, 41, 5, 77, 6, 8].map((row) => ({
    ...CIVIC,
    color: 'Red',
    row_label: `${row}`,
  }));
  await server.addVehicles(YARD_A, red);
  await openResults(criteriaFor({ ...CIVICS.vehicles[0], attributes: { color: ['Red'] } }));
  const filters = searchStore().searches[0].filters;
  await press(/Row 2,/);
  await screen.findByText('Other matches at this yard');
  expect(rows()).toEqual([5, 6, 8, 9, 12, 30, 41, 77].map((row) => `Row ${row}`));
  await press('Show all 10');
  await screen.findByText('2 filters · by row');
  expect(searchStore().searches[0].filters).toEqual(filters);
});

test('a wider search leaves off a distance limit that was taken off', async () => {
  storeLocation(SACRAMENTO, 25);
  await openResults(criteriaFor({ ...SILVERADO, ...inYear(2003) }));
  await press('Remove filter: Within 25 mi');
  await press(/^The whole generation, 2 vehicles/);
  await screen.findByText('1999–2007 Chevrolet Silverado');
  await screen.findByLabelText(/^Related vehicles/);
  expect(labels('vehicle-card')).toHaveLength(2);
  expect(screen.queryByText(/The whole generation/)).toBeNull();
});

test('one yard and a wrong year have a way out', async () => {
  const yard = await server.addYard({ name: 'Corner Lot', lat: 40, lng: -100 });
  await openResults(criteriaFor({ ...SILVERADO, ...inYear(2005) }, [yard]));
  await press(/^The whole generation, 2 vehicles\s.* · at every yard/);
  await screen.findByText('All yards · newest first');
  expect(labels('vehicle-card')).toHaveLength(2);
});

test('a yard that turns out to be empty costs nothing, and has no alert to offer', async () => {
  const empty = await server.addYard({ name: 'Bare Lot', lat: 40, lng: -100 });
  await openResults(criteriaFor({}, [empty]), 'yard');
  await screen.findByText('No vehicles match');
  expect([spent(), screen.queryByText(/Create alert/)]).toEqual([0, null]);
});

test('a view by yard of over 500 counts them all, and leads to those that it did not fetch', async () => {
  await server.addVehicles(YARD_A, civics(510));
  storeLocation(SACRAMENTO, 25);
  const id = await openResults(CIVICS);
  await press('By yard');
  await screen.findByText('513 matches');
  await press(`All 2 cars by row at ${YARD_B}`);
  await screen.findByText('2 vehicles');
  expect(spent()).toBe(1);

  await waitFor(() =>
    expect(JSON.parse(phone.storage.get('yard-views')).data.views).toHaveLength(2),
  );
  await setOnline(false);
  await launchApp(`/results/${id}`);
  await press(`All 2 cars by row at ${YARD_B}`);
  await waitFor(() => expect(rows()).toEqual(['Row 3', 'Row 4']));
});
