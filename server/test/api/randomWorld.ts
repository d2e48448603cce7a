import {
  DAY_MS,
  distanceKm,
  MAX_CHOICES,
  VEHICLE_SORTS,
  type AttributeName,
  type AttributeValue,
  type VehicleFilter,
} from '@junkyard/contract';
import fc from 'fast-check';
import type { Database } from '../../src/db/tables';
import { importSnapshot, upsertYards, type Listing } from '../../src/inventory';
import { changeInventory, touchYards } from '../../src/inventory/change';

const START = Date.parse('2025-03-12T18:00:00Z');
const dayOf = (instant: number) => new Date(instant).toISOString().slice(0, 10);

/** Two of them share a point. */
const YARDS = [
  { name: 'North', lat: 39.1, lng: -121.5, timezone: 'America/Los_Angeles' },
  { name: 'Twin B', lat: 38.2, lng: -121.1, timezone: 'America/Los_Angeles' },
  { name: 'Twin A', lat: 38.2, lng: -121.1, timezone: 'America/Los_Angeles' },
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

/** What filters ask for. The listings below have each of these. */
const ASKED: { [Name in AttributeName]: AttributeValue<Name>[] } = {
  color: ['Red', 'Blue', 'Grey'],
  body: ['Sedan', 'Coupe', 'Pickup'],
  doors: [2, 4],
  engine_liters: [1.7, 2.4, 5.3],
  cylinders: [4, 8],
  engine_code: ['K24', 'k24a4', 'L', 'LM7'],
  fuel: ['Gasoline', 'Diesel'],
  drive: ['2WD', '4WD'],
};
const VIN_STARTS = ['9ZZAB1', '9ZZAB2', '9ZZC', '9ZY'];

const maybe = <T>(value: fc.Arbitrary<T>, freq = 2) => fc.option(value, { nil: undefined, freq });
const rarely = <T>(value: fc.Arbitrary<T>, odds = 3) =>
  fc.oneof({ weight: odds, arbitrary: fc.constant(undefined) }, value);
const mostly = <T>(...values: T[]) => maybe(fc.constantFrom(...values), 5);
const modelYear = fc.integer({ min: 1998, max: 2008 });

const traits = fc.record({
  names: fc.constantFrom(...NAMES),
  year: modelYear,
  attributes: fc.record({
    color: mostly(...ASKED.color),
    body: mostly('Sedan', 'Coupe', 'Pickup'),
    doors: mostly('2', '4'),
    engine: mostly('1.7L 4-cyl', '2.4L K24A4', '2.4L 4-cyl K24A1', '5.3L V8 LM7', 'V8 LQ4'),
    fuel: mostly('Gasoline', 'Diesel'),
    drive: mostly('2WD', '4WD'),
  }),
  vinStart: mostly(...VIN_STARTS),
  row_label: mostly('2', '10', '33', 'A2', 'A10', 'B1'),
  age: maybe(fc.integer({ min: 0, max: 34 }), 8),
  roll: fc.integer({ min: 0, max: 19 }),
});

const attributeFilters = fc.record({
  ...Object.fromEntries(
    Object.entries(ASKED).map(([name, values]) => [
      name,
      rarely(fc.subarray<unknown>(values, { minLength: 1 }), 9),
    ]),
  ),
  vin_prefix: rarely(fc.constantFrom('9ZZ', '9zzab', '9ZZAB100000', ...VIN_STARTS), 9),
  or_unknown: maybe(fc.boolean(), 4),
});

const models = fc
  .record({
    names: maybe(fc.constantFrom(...NAMES, ['chevrolet'], ['honda'], [undefined, 'civic']), 3),
    years: fc.tuple(rarely(modelYear), rarely(modelYear)),
    related: maybe(fc.boolean(), 4),
  })
  .map(({ names, years: [first, last], related }) => ({
    make: names?.[0],
    model: names?.[1],
    year_from: first > last ? last : first,
    year_to: first > last ? first : last,
    related,
  }));

const merged = (...parts: fc.Arbitrary<object>[]) =>
  fc.tuple(...parts).map((all) => Object.assign({}, ...all));

/** A few yards whose inventory changes in every way that an import can change it. */
export async function randomWorld(db: Database, seed: number) {
  const draws = fc.sample(fc.noBias(traits), { seed, numRuns: 997 });
  let drawn = 0;
  const draw = () => draws[drawn++ % draws.length];
  let now = START;
  let listed = 0;
  const dateOf = (age?: number) => (age === undefined ? null : dayOf(now - age * DAY_MS));
  const newListing = (): Listing => {
    const { names, year, attributes, vinStart, row_label, age } = draw();
    const [make, model] = names;
    const vin = vinStart?.padEnd(11, '0').concat(String(100_000 + ++listed));
    const stock_number = `S${++listed}`;
    return {
      make,
      model,
      year,
      vin,
      row_label,
      stock_number,
      added_on: dateOf(age),
      ...attributes,
    };
  };

  const outcomes = await upsertYards(db, YARDS);
  const yards = YARDS.map((record, index) => ({
    record,
    id: (outcomes[index] as { id: string }).id,
    listings: Array.from({ length: 60 }, newListing),
    gone: [] as Listing[],
  }));
  let given: { seq: number }[] = [];
  const send = async ({ id, listings }: (typeof yards)[number]) => {
    await importSnapshot(db, id, { listings, as_of: new Date(now).toISOString(), force: true });
    // Learning a yard's stays takes months of history.
    const leaving_after_days = draw().age ?? null;
    await changeInventory(db, (change) => touchYards(change, [id], { leaving_after_days }));
    given = await db.selectFrom('vehicles').select('seq').orderBy('seq').execute();
  };
  for (const yard of yards) await send(yard);

  /** Vehicles leave, come back, arrive, and have their date, row and one of `corrects` changed. */
  async function reimport(
    index: number,
    corrects: ('year' | 'attributes')[] = ['year', 'attributes'],
  ) {
    const yard = yards[index % yards.length];
    now += DAY_MS / 4;
    const back = yard.gone.splice(0, 2);
    yard.listings = yard.listings.flatMap((listing) => {
      const { roll, age, attributes, row_label, year } = draw();
      if (roll < 2) yard.gone.push(listing);
      if (roll < 2) return [];
      if (roll < 5) return { ...listing, added_on: dateOf(age) };
      if (roll < 7) return { ...listing, row_label };
      if (roll === 7 && corrects.includes('year')) return { ...listing, year };
      return roll === 8 && corrects.includes('attributes')
        ? { ...listing, ...attributes }
        : listing;
    });
    yard.listings.push(...back, ...Array.from({ length: 14 }, newListing));
    await send(yard);
  }

  const setActive = (index: number, active: boolean) =>
    upsertYards(db, [{ ...yards[index].record, active }]);

  const near = fc.constantFrom({ lat: 38.582, lng: -121.494 }, { lat: 41, lng: -75 }, YARDS[1]);
  const instant = fc
    .integer({ min: -35 * 24, max: 4 * 24 })
    .map((hours) => new Date(START + hours * 3_600_000).toISOString());
  const position = fc.record({ from: maybe(near, 5), edge: rarely(fc.constantFrom(...YARDS)) }).map(
    ({ from, edge }) =>
      // The radius always has a yard exactly on its edge.
      from && { near: { lat: from.lat, lng: from.lng }, within_km: edge && distanceKm(from, edge) },
  );
  const several = fc.record({
    any_of: fc.array(merged(models, attributeFilters), { minLength: 1, maxLength: MAX_CHOICES }),
  });

  const filter: fc.Arbitrary<VehicleFilter> = merged(
    fc.oneof({ weight: 2, arbitrary: models }, several),
    attributeFilters,
    position,
    fc.record({
      yard_ids: rarely(fc.subarray(yards.map(({ id }) => id))),
      added_since: rarely(instant),
    }),
  );

  const seq = fc.nat(400).map((index) => given[Math.min(index, given.length - 1)].seq);

  const order = fc.oneof(
    { weight: 7, arbitrary: fc.record({ sort: maybe(fc.constantFrom(...VEHICLE_SORTS), 7) }) },
    fc.record({ after_seq: seq }),
    fc.record({ first_seen_since: instant }),
  );

  return { reimport, setActive, filter, order, instant, seq, yardIds: yards.map(({ id }) => id) };
}
