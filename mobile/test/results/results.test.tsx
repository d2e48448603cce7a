import { ageBand, DAY_MS, isAgeNew, lastAgeTick, vehicleAge } from '@junkyard/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import fc from 'fast-check';
import { Image } from 'react-native';
import { criteriaFor } from '@/utils/search/criteria';
import { NO_FILTERS } from '@/utils/results/filters';
import { toVehicleQuery } from '@/utils/results/query';
import { addedLabel, AGE_HEADINGS } from '@/utils/vehicle/addedDate';
import { SACRAMENTO, storeLocation } from '../map/openMap';
import { launchApp, returnToForeground, setOnline } from '../support/app';
import { shiftPhoneClock } from '../support/clock';
import { openResults } from '../support/search';
import { CIVICS } from '../support/seed';
import { withStandIn } from '../support/server';

const server = withStandIn();
const RED_CIVIC = /^1998 Honda Civic, New, Red/;
const press = async (name) => fireEvent.press(await screen.findByLabelText(name));

test('label, badge, heading and the server agree at any instant', async () => {
  await launchApp();
  const { getVehiclePage, getVehicleSummary } = require('@/services/repositories/vehicles');
  const { items } = await getVehiclePage({ make: 'Honda' });
  const yards = (await require('@/services/repositories/yards').getYards()).items;
  const zoneOf = (car) => yards.find(({ id }) => id === car.yard_id).timezone;
  const zones = yards.map(({ timezone }) => timezone);
  const edges = fc.constantFrom(...items.map((car) => Date.parse(car.added_at)));
  const days = fc.constantFrom(0, 1, 2, 3, 4, 7, 8, 30, 31);
  const offsets = fc.oneof(fc.integer({ min: -1, max: 1 }), fc.nat(DAY_MS));
  const limits = {
    Today: 0,
    '1 to 3 days ago': 3,
    '4 to 7 days ago': 7,
    '8 to 30 days ago': 30,
    '31 to 60 days ago': 60,
    '61 to 90 days ago': 90,
    'Over 90 days ago': 9999,
  };
  await fc.assert(
    fc.asyncProperty(edges, days, offsets, async (edge, day, offset) => {
      const now = edge + day * DAY_MS + offset;
      const read = items.map((car) => {
        const age = vehicleAge(car, now, zoneOf(car));
        const label = addedLabel(age);
        const shown = label === 'Added today' ? 0 : Number(/\d+/.exec(label)?.[0]);
        const heading = Object.keys(limits).find((name) => shown <= limits[name]);
        expect(AGE_HEADINGS[ageBand(age)]).toBe(heading ?? 'Date unknown');
        expect(isAgeNew(age)).toBe(shown <= 3);
        return { id: car.id, shown };
      });
      const within = (limit) => read.filter(({ shown }) => shown <= limit).map(({ id }) => id);
      const tick = lastAgeTick(now);
      const summary = await getVehicleSummary({ make: 'Honda', now: new Date(tick).toISOString() });
      expect(summary.new_count).toBe(within(3).length);
      for (const limit of [1, 7, 30] as const) {
        const filters = { ...NO_FILTERS, added_within_days: limit };
        const query = toVehicleQuery(criteriaFor({ make: 'Honda' }), filters, null, tick, zones);
        expect((await getVehiclePage(query)).items.map(({ id }) => id)).toEqual(within(limit));
        expect(summary.added_within[limit]).toBe(within(limit).length);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test.each([-7, 7])('ages stay right on a phone whose clock is %i days off', async (days) => {
  shiftPhoneClock(days * DAY_MS);
  await openResults(CIVICS);
  expect(await screen.findByLabelText(RED_CIVIC)).toHaveTextContent(/Added today/);
  await press('1 day · 2');
  await screen.findByText('2 vehicles');
});

test('on return a day later, labels move on and a car leaves the date filter', async () => {
  await openResults(CIVICS);
  await press('1 day · 2');
  await screen.findByText('2 vehicles');
  await screen.findByLabelText(RED_CIVIC);
  shiftPhoneClock(DAY_MS - 1000);
  await act(() =>
    require('@/store/search/searchStore').useSearchStore.update(({ searches }) => ({
      searches: searches.map((each) => ({ ...each, started_at: Date.now() })),
    })),
  );
  await returnToForeground();
  await screen.findByText('1 vehicle');
  expect(await screen.findByTestId('vehicle-card')).toHaveTextContent(/Added 1 day ago/);
});

test('results that a link reopens keep their filters', async () => {
  storeLocation(SACRAMENTO, 25);
  const id = await openResults(CIVICS);
  await press('Remove filter: Within 25 mi');
  await screen.findByText('9 vehicles');
  await launchApp(`/results/${id}`);
  await screen.findByLabelText('Change location: Sacramento, CA');
  expect(screen.queryByLabelText(/^Remove filter/)).toBeNull();
});

test('a repeated search marks and counts what arrived in between', async () => {
  await openResults(CIVICS);
  await screen.findByText('4 new');
  await server.addVehicles('Twin Gates Cars', [
    { year: 1997, make: 'Honda', model: 'Civic', age: 5 },
  ]);
  await openResults(CIVICS);
  await screen.findByText('4 new · 1 since your last search');
  expect(screen.getByLabelText(/Since your last search/)).toHaveTextContent(/1997.*Twin Gates/);
});

test("a yard's inventory narrows by make and model", async () => {
  const yardId = await server.addYard({ name: 'Corner Lot', lat: 40, lng: -100 });
  const cars = ['Civic', 'Accord'].map((model) => ({ year: 2001, make: 'Honda', model }));
  await server.addVehicles('Corner Lot', [...cars, { year: 2001, make: 'Ford', model: 'Focus' }]);
  await openResults(criteriaFor({}, [yardId]), 'yard');
  await screen.findByText('3 vehicles');
  for (const name of ['Choose a make', 'Honda, 2 cars', 'Choose a model', 'Accord, 1 car']) {
    await press(name);
  }
  await screen.findByText('1 vehicle');
  expect(await screen.findByTestId('vehicle-card')).toHaveTextContent(/Accord/);
});

test('details open by link, say when the car has left, and last offline once saved', async () => {
  const [id] = await server.addVehicles('Twin Gates Cars', [
    { year: 1989, make: 'Honda', model: 'Civic', row_label: '77' },
  ]);
  await launchApp(`/vehicle/${id}`);
  await screen.findByText(/first appeared on the list/);
  await screen.findByText('9 Junction Way, Tracy, CA');
  await press('Bookmark this car');
  await server.removeVehicle(id);
  await launchApp(`/vehicle/${id}`);
  await screen.findByText('No longer listed in that row');
  await setOnline(false);
  await launchApp(`/vehicle/${id}`);
  await screen.findByText("You're offline");
  expect(screen.getByText('Row 77')).toBeTruthy();
});

test("a yard's words stay text, and only an https photo is fetched", async () => {
  const yard = { name: '<img src=x> & "Sons"', lat: 40, lng: -100 };
  const car = { year: 2001, make: 'Honda', model: 'Civic', row_label: '<b>7</b>' };
  const photos = ['https://yard.example/1.jpg', 'http://yard.example/2.jpg', 'file:///3.jpg'];
  const yardId = await server.addYard(yard);
  await server.addVehicles(
    yard.name,
    photos.map((image_url) => ({ ...car, image_url })),
  );
  await openResults(criteriaFor({}, [yardId]));
  expect(await screen.findAllByText(yard.name)).toHaveLength(3);
  expect(screen.getAllByText('Row <b>7</b>')).toHaveLength(3);
  expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual([
    photos[0],
  ]);
});
