import {
  COLOR_NAMES,
  distanceKm,
  isAgeWithin,
  mapAttributes,
  NEW_FOR_DAYS,
  relatedWithin,
  vehicleAge,
  type SummaryQuery,
  type Vehicle,
  type VehicleQuery,
} from '@junkyard/contract';
import { loadCatalogue } from '../../src/catalogue';
import type { Database } from '../../src/db/tables';
import { generationsOf } from '../../src/generations';

const catalogue = loadCatalogue();

function matchFinder({ make, model, year_from, year_to, related }: VehicleQuery) {
  const named = make || model ? catalogue.matcher(make, model) : () => 'exact' as const;
  const twins = (
    related && make && model ? relatedWithin(generationsOf(make, model), year_from, year_to) : []
  ).map((twin) => ({ ...twin, named: catalogue.matcher(twin.make, twin.model) }));
  return (car: Vehicle) => {
    const within = (from = 0, to = 9999) => car.year >= from && car.year <= to;
    const own = within(year_from, year_to) && named(car.make, car.model);
    if (own) return own;
    const isTwin = twins.some(
      (t) => within(t.year_from, t.year_to) && t.named(car.make, car.model),
    );
    return isTwin ? 'related' : null;
  };
}

/** The rules of a search stated as plainly as they can be, over every row of the database. */
export async function naiveSearch(db: Database) {
  const yards = await db.selectFrom('yards').selectAll().where('active', '=', true).execute();
  const yardOf = new Map(yards.map((yard) => [yard.id, yard]));
  const rows = await db.selectFrom('vehicles').selectAll().execute();
  const listed = rows
    .filter((row) => row.removed_at === null && yardOf.has(row.yard_id))
    .map((row): Vehicle => ({
      id: row.id,
      seq: row.seq,
      yard_id: row.yard_id,
      make: row.make,
      model: row.model,
      year: row.year,
      trim: row.trim,
      vin: row.vin,
      row_label: row.row_label,
      stock_number: row.stock_number,
      engine: row.engine,
      transmission: row.transmission,
      image_url: row.image_url,
      listed_as: [row.listed_make, row.listed_model].filter(Boolean).join(' '),
      added_at: row.added_at.toISOString(),
      added_known: row.added_source !== 'unknown',
      added_source: row.added_source,
      first_seen_at: row.first_seen_at.toISOString(),
      is_arrival: row.is_arrival,
      removed_at: null,
      ...mapAttributes((name) => row[name]),
      from_vin: row.from_vin?.split(',') ?? [],
      arrival_seq: row.seq,
    }));

  function find(query: VehicleQuery): Vehicle[] {
    const { near, within_km, after_seq, first_seen_since, added_since } = query;
    const km = (car: Vehicle) => (near ? distanceKm(near, yardOf.get(car.yard_id)) : 0);
    const date = (car: Vehicle) => (car.added_known ? Date.parse(car.added_at) : 0);
    const arrivalsOnly = after_seq !== undefined || first_seen_since !== undefined;
    const matchOf = matchFinder(query);
    return listed
      .filter((car) => !query.yard_ids || query.yard_ids.includes(car.yard_id))
      .filter((car) => !query.color || car.color === query.color)
      .filter((car) => !added_since || (car.added_known && car.added_at >= added_since))
      .filter((car) => within_km === undefined || km(car) <= within_km)
      .filter((car) => !arrivalsOnly || (car.is_arrival && car.seq > (after_seq ?? 0)))
      .filter((car) => !first_seen_since || car.first_seen_at >= first_seen_since)
      .flatMap((car) => {
        const match = matchOf(car);
        if (!match) return [];
        return match === 'exact' ? car : { ...car, match };
      })
      .sort((a, b) => {
        if (arrivalsOnly) return a.seq - b.seq;
        const nearer = query.sort === 'distance' ? km(a) - km(b) : 0;
        return nearer || date(b) - date(a) || b.seq - a.seq;
      });
  }

  const aged = (cars: Vehicle[], days: number, now: string) =>
    cars.filter((car) =>
      isAgeWithin(vehicleAge(car, Date.parse(now), yardOf.get(car.yard_id).timezone), days),
    ).length;

  function counts(query: SummaryQuery) {
    const found = find(query);
    return yards
      .map(({ id }) => ({ id, cars: found.filter((car) => car.yard_id === id) }))
      .filter(({ cars }) => cars.length > 0)
      .map(({ id, cars }) => ({
        yard_id: id,
        count: cars.length,
        new_count: aged(cars, NEW_FOR_DAYS, query.now),
        by_vehicle: [],
      }));
  }

  function summary(query: SummaryQuery) {
    const found = find(query);
    const anyDate = find({ ...query, added_since: undefined });
    const anyColor = find({ ...query, color: undefined });
    const [day, week, month] = [1, 7, 30].map((days) => aged(anyDate, days, query.now));
    return {
      total: found.length,
      total_anywhere: find({ ...query, within_km: undefined }).length,
      new_count: aged(found, NEW_FOR_DAYS, query.now),
      related_count: found.filter(({ match }) => match === 'related').length,
      unseen_count: found.filter((car) => car.is_arrival && car.seq > query.seen_seq).length,
      added_within: { any: anyDate.length, 1: day, 7: week, 30: month },
      colors: COLOR_NAMES.map((name) => ({
        name,
        count: anyColor.filter(({ color }) => color === name).length,
      })).filter(({ count }) => count > 0),
    };
  }

  return { find, counts, summary };
}
