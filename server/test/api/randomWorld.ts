import { DAY_MS, distanceKm, type VehicleFilter } from '@junkyard/contract';
import fc from 'fast-check';
import type { Database } from '../../src/db/tables';
import { loadSnapshot, upsertYards, type Listing } from '../../src/inventory';

const START = Date.parse('2025-03-12T18:00:00Z');
const dayOf = (instant: number) => new Date(instant).toISOString().slice(0, 10);

/** Two of them share a point. */
const YARDS = [
  { name: 'North', lat: 39.1, lng: -121.5, timezone: 'America/Los_Angeles' },
  { name: 'Twin A', lat: 38.2, lng: -121.1, timezone: 'America/Los_Angeles' },
  { name: 'Twin B', lat: 38.2, lng: -121.1, timezone: 'America/Los_Angeles' },
  { name: 'East', lat: 40.7, lng: -74, timezone: 'America/New_York' },
  { name: 'Island', lat: 21.3, lng: -157.9, timezone: 'Pacific/Honolulu' },
];

const NAMES = [
  ['HONDA', 'CIVIC'],
  ['Honda', 'Accord'],
  ['CHEVY', 'SILVERADO'],
  ['Chevrolet', 'Silverado 1500'],
  ['Chevrolet', 'Silverado 2500'],
  ['GMC', 'Sierra 1500'],
  ['Zorblat', 'Q "9" \\ é'],
];
const COLORS = ['Red', 'Blue', 'Grey'] as const;

const maybe = <T>(value: fc.Arbitrary<T>, freq = 2) => fc.option(value, { nil: undefined, freq });
const rarely = <T>(value: fc.Arbitrary<T>) =>
  fc.oneof({ weight: 3, arbitrary: fc.constant(undefined) }, value);
const modelYear = fc.integer({ min: 1998, max: 2008 });

const traits = fc.record({
  names: fc.constantFrom(...NAMES),
  year: modelYear,
  color: maybe(fc.constantFrom(...COLORS), 5),
  age: maybe(fc.integer({ min: 0, max: 34 }), 8),
  roll: fc.integer({ min: 0, max: 19 }),
});

/** A few yards whose stock changes in every way that a load can change it. */
export async function randomWorld(db: Database, seed: number) {
  const draws = fc.sample(fc.noBias(traits), { seed, numRuns: 997 });
  let drawn = 0;
  const draw = () => draws[drawn++ % draws.length];
  let now = START;
  let stockNumber = 0;
  const dateOf = (age?: number) => (age === undefined ? null : dayOf(now - age * DAY_MS));
  const newCar = (): Listing => {
    const { names, year, color, age } = draw();
    const [make, model] = names;
    return { make, model, year, color, added_on: dateOf(age), stock_number: `S${++stockNumber}` };
  };

  const outcomes = await upsertYards(db, YARDS);
  const yards = YARDS.map((record, index) => ({
    record,
    id: (outcomes[index] as { id: string }).id,
    cars: Array.from({ length: 60 }, newCar),
    gone: [] as Listing[],
  }));
  let given: { seq: number }[] = [];
  const load = async ({ id, cars }: (typeof yards)[number]) => {
    await loadSnapshot(db, id, { listings: cars, as_of: new Date(now).toISOString(), force: true });
    given = await db.selectFrom('vehicles').select('seq').orderBy('seq').execute();
  };
  for (const yard of yards) await load(yard);

  /** Cars leave, come back, arrive, and have their date or, if allowed, their colour corrected. */
  async function reload(index: number, { recolor = true } = {}) {
    const yard = yards[index % yards.length];
    now += DAY_MS / 4;
    const back = yard.gone.splice(0, 2);
    yard.cars = yard.cars.flatMap((car) => {
      const { roll, age, color } = draw();
      if (roll < 2) yard.gone.push(car);
      if (roll < 2) return [];
      if (roll < 5) return { ...car, added_on: dateOf(age) };
      return roll === 5 && recolor ? { ...car, color } : car;
    });
    yard.cars.push(...back, ...Array.from({ length: 14 }, newCar));
    await load(yard);
  }

  const setActive = (index: number, active: boolean) =>
    upsertYards(db, [{ ...yards[index].record, active }]);

  const near = fc.constantFrom({ lat: 38.582, lng: -121.494 }, { lat: 41, lng: -75 }, YARDS[1]);
  const instant = fc
    .integer({ min: -35 * 24, max: 4 * 24 })
    .map((hours) => new Date(START + hours * 3_600_000).toISOString());

  const filter: fc.Arbitrary<VehicleFilter> = fc
    .record({
      names: maybe(fc.constantFrom(...NAMES, ['chevrolet'], ['honda'], [undefined, 'civic']), 3),
      years: fc.tuple(rarely(modelYear), rarely(modelYear)),
      yard_ids: rarely(fc.subarray(yards.map(({ id }) => id))),
      color: rarely(fc.constantFrom(...COLORS)),
      related: maybe(fc.boolean(), 4),
      added_since: rarely(instant),
      from: near,
      edge: rarely(fc.constantFrom(...YARDS)),
    })
    .map(({ names, years: [first, last], from, edge, ...rest }) => ({
      ...rest,
      make: names?.[0],
      model: names?.[1],
      year_from: first > last ? last : first,
      year_to: first > last ? first : last,
      near: { lat: from.lat, lng: from.lng },
      // The radius always has a yard exactly on its edge.
      within_km: edge && distanceKm(from, edge),
    }));

  const seq = fc.nat(400).map((index) => given[Math.min(index, given.length - 1)].seq);

  const order = fc.oneof(
    fc.record({ sort: maybe(fc.constantFrom('newest' as const, 'distance' as const), 6) }),
    fc.constant({ sort: 'distance' as const }),
    fc.record({ after_seq: seq }),
    fc.record({ first_seen_since: instant }),
  );

  return { reload, setActive, filter, order, instant, seq, yardIds: yards.map(({ id }) => id) };
}
