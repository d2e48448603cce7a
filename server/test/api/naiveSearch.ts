import {
  ATTRIBUTE_NAMES,
  ATTRIBUTES,
  DAY_MS,
  distanceKm,
  isAgeWithin,
  mapAttributes,
  mayLeaveSoon,
  NEW_FOR_DAYS,
  relatedWithin,
  vehicleAge,
  type ChoiceQuery,
  type SummaryQuery,
  type Vehicle,
  type VehicleQuery,
} from '@junkyard/contract';
import { loadCatalogue } from '../../src/catalogue';
import type { Database, VehicleTable } from '../../src/db/tables';
import { generationsOf } from '../../src/generations';

const catalogue = loadCatalogue();

function nameMatcher({ make, model, year_from, year_to, related }: ChoiceQuery) {
  const named = make || model ? catalogue.matcher(make, model) : () => 'exact' as const;
  const relatives = (
    related && make && model ? relatedWithin(generationsOf(make, model), year_from, year_to) : []
  ).map((other) => ({ ...other, named: catalogue.matcher(other.make, other.model) }));
  return (vehicle: Vehicle) => {
    const within = (from = 0, to = 9999) => vehicle.year >= from && vehicle.year <= to;
    const own = within(year_from, year_to) && named(vehicle.make, vehicle.model);
    if (own) return own;
    const isRelated = relatives.some(
      (other) => within(other.year_from, other.year_to) && other.named(vehicle.make, vehicle.model),
    );
    return isRelated ? 'related' : null;
  };
}

function passesFilters(vehicle: Vehicle, filters: ChoiceQuery) {
  if (filters.vin_prefix && !vehicle.vin?.startsWith(filters.vin_prefix.toUpperCase()))
    return false;
  return ATTRIBUTE_NAMES.every((name) => {
    if (filters[name] === undefined) return true;
    if (vehicle[name] === null) return filters.or_unknown;
    const wanted = [filters[name]].flat();
    return name === 'engine_code'
      ? wanted.some((start) => vehicle.engine_code.startsWith(String(start).toUpperCase()))
      : wanted.includes(vehicle[name]);
  });
}

const toVehicle = (row: VehicleTable): Vehicle => ({
  id: row.id,
  seq: Math.max(row.seq, row.relisted_seq ?? 0, row.corrected_seq ?? 0),
  arrival_seq: row.corrected_seq ?? row.seq,
  yard_id: row.yard_id,
  make: row.make,
  model: row.model,
  year: row.year,
  trim: row.trim,
  ...mapAttributes((name) => row[name]),
  from_vin: row.from_vin?.split(',') ?? [],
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
});

const LAST = 1e20;
/** The test's rows are a letter or none, and then a number. */
const rowKey = (label: string | null) =>
  label?.replace(/\d+/, (number) => number.padStart(5, '0')) ?? '~';

function compareKeys(first: unknown[], second: unknown[]) {
  const at = first.findIndex((key, place) => key !== second[place]);
  return at < 0 ? 0 : first[at] < second[at] ? -1 : 1;
}

/** The rules of a search stated as plainly as they can be, over every row of the database. */
export async function naiveSearch(db: Database) {
  const yards = await db.selectFrom('yards').selectAll().where('active', '=', true).execute();
  const yardOf = (vehicle: Vehicle) => yards.find(({ id }) => id === vehicle.yard_id);
  const rows = await db.selectFrom('vehicles').selectAll().execute();
  const listed = rows
    .filter((row) => row.removed_at === null)
    .map(toVehicle)
    .filter(yardOf);

  const kmOf = (vehicle: Vehicle, { near }: VehicleQuery) =>
    near ? distanceKm(near, yardOf(vehicle)) : 0;
  const wantsArrivals = (query: VehicleQuery) =>
    query.after_seq !== undefined || query.first_seen_since !== undefined;

  function sortKeys(vehicle: Vehicle, query: VehicleQuery) {
    if (wantsArrivals(query)) return [vehicle.seq];
    const added = Date.parse(vehicle.added_at);
    const { name, leaving_after_days: stay } = yardOf(vehicle);
    const newest = [vehicle.added_known ? -added : LAST, -vehicle.seq];
    const oldest = [vehicle.added_known ? added : LAST, vehicle.seq];
    return {
      newest,
      oldest,
      distance: [kmOf(vehicle, query), ...newest],
      row: [kmOf(vehicle, query), name, rowKey(vehicle.row_label), ...newest],
      year: [vehicle.year, ...newest],
      leaving: [vehicle.added_known && stay !== null ? added + stay * DAY_MS : LAST, ...oldest],
    }[query.sort ?? 'newest'];
  }

  function find(query: VehicleQuery): Vehicle[] {
    const { within_km, after_seq = 0, first_seen_since, added_since, any_of } = query;
    const entries = (any_of ?? [query]).map((entry) => ({ entry, matchOf: nameMatcher(entry) }));
    return listed
      .filter((one) => !query.yard_ids || query.yard_ids.includes(one.yard_id))
      .filter((one) => passesFilters(one, query))
      .filter((one) => !added_since || (one.added_known && one.added_at >= added_since))
      .filter((one) => within_km === undefined || kmOf(one, query) <= within_km)
      .filter((one) => !wantsArrivals(query) || (one.is_arrival && one.seq > after_seq))
      .filter((one) => !first_seen_since || one.first_seen_at >= first_seen_since)
      .flatMap((one) => {
        const matches = entries.map(
          ({ entry, matchOf }) => passesFilters(one, entry) && matchOf(one),
        );
        const match = (['exact', 'family', 'related'] as const).find((way) =>
          matches.includes(way),
        );
        if (!match) return [];
        const choices = any_of && matches.flatMap((way, at) => (way ? at : []));
        return { ...one, ...(match !== 'exact' && { match }), ...(choices && { choices }) };
      })
      .map((vehicle) => ({ vehicle, keys: sortKeys(vehicle, query) }))
      .sort((first, second) => compareKeys(first.keys, second.keys))
      .map(({ vehicle }) => vehicle);
  }

  const ageOf = (vehicle: Vehicle, now: string) =>
    vehicleAge(vehicle, Date.parse(now), yardOf(vehicle).timezone);
  const aged = (vehicles: Vehicle[], days: number, now: string) =>
    vehicles.filter((vehicle) => isAgeWithin(ageOf(vehicle, now), days)).length;
  const ofEntry = (vehicles: Vehicle[], entry: number) =>
    vehicles.filter(({ choices }) => choices.includes(entry));

  function counts(query: SummaryQuery) {
    const found = find(query);
    return yards
      .map(({ id }) => ({ id, vehicles: found.filter(({ yard_id }) => yard_id === id) }))
      .filter(({ vehicles }) => vehicles.length > 0)
      .map(({ id, vehicles }) => ({
        yard_id: id,
        count: vehicles.length,
        new_count: aged(vehicles, NEW_FOR_DAYS, query.now),
        by_vehicle: (query.any_of ?? []).map((_, entry) => ofEntry(vehicles, entry).length),
      }))
      .sort((first, second) => first.yard_id.localeCompare(second.yard_id));
  }

  function summary(query: SummaryQuery) {
    const { now, any_of, seen_seq } = query;
    const found = find(query);
    const anyDate = find({ ...query, added_since: undefined });
    const [day, week, month] = [1, 7, 30].map((days) => aged(anyDate, days, now));
    const totalIf = (or_unknown: boolean) =>
      find({ ...query, or_unknown, any_of: any_of?.map((entry) => ({ ...entry, or_unknown })) })
        .length;
    const isUnseen = (vehicle: Vehicle, entry: number) =>
      vehicle.is_arrival &&
      vehicle.arrival_seq > ((Array.isArray(seen_seq) ? seen_seq[entry] : seen_seq) ?? LAST);
    const attributes = mapAttributes((name) => {
      const values = (
        query[name] === undefined ? found : find({ ...query, [name]: undefined })
      ).map((one) => one[name]);
      const inOrder =
        ATTRIBUTES[name].schema.options ??
        values
          .filter((value) => value !== null)
          .sort((first, second) => compareKeys([first], [second]));
      return [...new Set([...inOrder, null])]
        .map((value) => ({ value, count: values.filter((other) => other === value).length }))
        .filter(({ count }) => count > 0);
    });
    return {
      total: found.length,
      total_anywhere: find({ ...query, within_km: undefined }).length,
      new_count: aged(found, NEW_FOR_DAYS, now),
      related_count: found.filter(({ match }) => match === 'related').length,
      unseen_count: found.filter((one) =>
        (one.choices ?? [0]).some((entry) => isUnseen(one, entry)),
      ).length,
      added_within: { any: anyDate.length, 1: day, 7: week, 30: month },
      colors: attributes.color.flatMap(({ value, count }) => (value ? { name: value, count } : [])),
      attributes,
      unknown_count: totalIf(true) - totalIf(false),
      leaving_count: found.filter((one) => mayLeaveSoon(ageOf(one, now), yardOf(one))).length,
      vehicles: (any_of ?? []).map((_, entry) => ({
        count: ofEntry(found, entry).length,
        unseen_count: ofEntry(found, entry).filter((one) => isUnseen(one, entry)).length,
      })),
    };
  }

  return { find, counts, summary };
}
