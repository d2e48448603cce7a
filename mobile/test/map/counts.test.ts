import { distanceKm, roundPoint } from '@junkyard/contract';
import fc from 'fast-check';
import { getVehiclePage, getYardCounts } from '@/services/repositories/vehicles';
import { getYards } from '@/services/repositories/yards';
import { criteriaFor, toVehicleFilter } from '@/utils/search/criteria';
import { toMapYards, tallyRange } from '@/utils/map/mapYards';
import { startingFilters } from '@/utils/results/filters';
import { toVehicleQuery } from '@/utils/results/query';
import { withStandIn } from '../support/server';

const server = withStandIn();

const NAMES = [
  [null, null],
  ['Honda', null],
  ['Honda', 'Civic'],
  ['Chevrolet', 'Silverado 1500'],
  ['GMC', 'Sierra'],
  ['Ford', 'Taurus'],
];
const between = (min, max) => fc.double({ min, max, noNaN: true });
const thousandths = (min, max) =>
  fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000);
const inCalifornia = fc.record({ lat: thousandths(36, 41), lng: thousandths(-123, -119) });
const anyCar = fc
  .tuple(fc.constantFrom(...NAMES.slice(2)), fc.integer({ min: 1995, max: 2008 }))
  .map(([[make, model], year]) => ({ make, model, year }));

test("the map's count is Results' total for any place, radius and criteria", async () => {
  const scattered = fc.sample(fc.tuple(inCalifornia, fc.array(anyCar, { minLength: 3 })), {
    seed: 6,
    numRuns: 14,
  });
  for (const [at, [point, cars]] of scattered.entries()) {
    const yard = { name: `Yard ${at}`, lat: point.lat + 0.000123, lng: point.lng };
    await server.addYard(yard);
    await server.addVehicles(yard.name, cars);
    if (at === 0) await server.addYard({ ...yard, active: false });
  }
  const yards = (await getYards()).items.filter(({ active }) => active);

  const anyCriteria = fc
    .record({
      name: fc.constantFrom(...NAMES),
      year_from: fc.option(fc.integer({ min: 1990, max: 2001 }), { freq: 2 }),
      year_to: fc.option(fc.integer({ min: 2001, max: 2010 }), { freq: 2 }),
      yard_ids: fc.oneof(fc.constant([]), fc.subarray(yards.map(({ id }) => id))),
      related: fc.boolean(),
    })
    .map(({ name: [make, model], yard_ids, ...rest }) =>
      criteriaFor({ make, model, ...rest }, yard_ids),
    );

  let decidedByTheEdge = 0;
  await fc.assert(
    fc.asyncProperty(
      inCalifornia.map(roundPoint),
      between(8, 402),
      fc.constantFrom(...yards.filter(({ lng }) => lng > -124 && lng < -118)),
      anyCriteria,
      async (place, anyKm, edgeYard, criteria) => {
        const counts = await getYardCounts(toVehicleFilter(criteria));
        const entries = toMapYards(yards, counts, [], place);
        const edgeKm = distanceKm(place, edgeYard);
        const totals = [];
        for (const km of [anyKm, edgeKm, edgeKm - 1e-6]) {
          const filters = { ...startingFilters(criteria, place, km), max_distance: km };
          const { total } = await getVehiclePage(
            toVehicleQuery(criteria, filters, place, Date.now()),
          );
          expect(tallyRange(entries, km).matching).toBe(total);
          totals.push(total);
        }
        const onTheEdge = counts.find(({ yard_id }) => yard_id === edgeYard.id)?.count ?? 0;
        expect(totals[1] - totals[2]).toBeGreaterThanOrEqual(onTheEdge);
        if (onTheEdge > 0) decidedByTheEdge++;
      },
    ),
    { seed: 6, numRuns: 100 },
  );
  expect(decidedByTheEdge).toBeGreaterThan(20);
});
