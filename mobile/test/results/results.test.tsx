import { ageBand, DAY_MS, isAgeNew, lastAgeTick, vehicleAge } from '@junkyard/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import fc from 'fast-check';
import { ANY_VEHICLE } from '@/utils/criteria';
import { NO_FILTERS, toVehicleQuery } from '@/utils/resultFilters';
import { addedLabel, AGE_HEADINGS, dateAtYard } from '@/utils/vehicle/addedDate';
import { dialLink } from '@/utils/vehicle/description';
import { launchApp, returnToForeground } from '../support/app';
import { withStandIn } from '../support/server';

withStandIn();
const CIVICS = { ...ANY_VEHICLE, make: 'Honda', model: 'Civic', year_from: 1996, year_to: 2000 };
const RED_CIVIC = /^1998 Honda Civic, New, Red/;
const press = async (name) => fireEvent.press(await screen.findByLabelText(name));

async function search(criteria) {
  await launchApp();
  const id = await require('@/store/runSearch').runSearch({ kind: 'search', criteria });
  act(() => router.push(`/results/${id}`));
}

function shiftPhoneClock(ms) {
  const realNow = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => realNow() + ms);
}
afterEach(() => jest.isMockFunction(Date.now) && Date.now.mockRestore());

test('label, badge, heading and the server agree at any instant', async () => {
  await launchApp();
  const { getVehiclePage, getVehicleSummary } = require('@/services/repositories/vehicles');
  const { items } = await getVehiclePage({ make: 'Honda' });
  const edges = fc.constantFrom(...items.map((car) => Date.parse(car.added_at)));
  const days = fc.constantFrom(0, 1, 2, 3, 4, 7, 8, 30, 31);
  const offsets = fc.oneof(fc.integer({ min: -1, max: 1 }), fc.nat(DAY_MS));
  const limits = { Today: 0, 'Last 3 days': 3, 'This week': 7, 'This month': 30, Older: 9999 };
  await fc.assert(
    fc.asyncProperty(edges, days, offsets, async (edge, day, offset) => {
      const now = edge + day * DAY_MS + offset;
      const read = items.map((car) => {
        const age = vehicleAge(car, now);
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
        const query = toVehicleQuery({ ...ANY_VEHICLE, make: 'Honda' }, filters, null, tick);
        expect((await getVehiclePage(query)).items.map(({ id }) => id)).toEqual(within(limit));
        expect(summary.added_within[limit]).toBe(within(limit).length);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test.each([-7, 7])('ages stay right on a phone whose clock is %i days off', async (days) => {
  shiftPhoneClock(days * DAY_MS);
  await search(CIVICS);
  expect(await screen.findByLabelText(RED_CIVIC)).toHaveTextContent(/Added today/);
  await press('1 day · 2');
  await screen.findByText('2 vehicles');
});

test('on return a day later, labels move on and a car leaves the date filter', async () => {
  await search(CIVICS);
  await press('1 day · 2');
  await screen.findByText('2 vehicles');
  await screen.findByLabelText(RED_CIVIC);
  shiftPhoneClock(DAY_MS - 1000);
  await act(() =>
    require('@/store/searchStore').useSearchStore.update(({ searches }) => ({
      searches: searches.map((each) => ({ ...each, started_at: Date.now() })),
    })),
  );
  await returnToForeground();
  await screen.findByText('1 vehicle');
  expect(await screen.findByTestId('vehicle-card')).toHaveTextContent(/Added 1 day ago/);
});

test.each([
  ['2024-01-31T10:00:00Z', 'Pacific/Honolulu', '31 January 2024'],
  ['2024-01-31T05:00:00Z', 'America/New_York', '31 January 2024'],
  ['2024-01-31T05:00:00Z', 'Pacific/Honolulu', '30 January 2024'],
])('%s in %s is %s', (instant, timezone, date) => {
  expect(dateAtYard(instant, { timezone })).toBe(date);
});

test('dials a number without its extension', () => {
  expect(dialLink('(916) 555-0142 ext. 3')).toBe('tel:9165550142');
  expect(dialLink('Ask at the gate')).toBeNull();
});
