import {
  distanceKm,
  isInRange,
  relatedWithin,
  type Vehicle,
  type VehicleQuery,
} from '@junkyard/contract';
import { generationsOf } from '../generations';
import { colorCode, NO_DATE } from './columns';
import type { InventoryView } from './inventoryView';
import { findModels } from './modelFinder';
import type { ModelYear, Stock, StockedModel, StockedYard } from './stock';

type Match = Vehicle['match'];

/** Of latitude, which rules out most yards without trigonometry. */
const LEAST_KM_PER_DEGREE = 110;

export interface YearRange {
  from: number;
  to: number;
}

/** A query in the stock's own terms. What is absent does not narrow it. */
export interface Selection {
  modelYears?: Map<ModelYear, Match>;
  /** Only without `modelYears`, which already allow for the years. */
  years?: YearRange;
  color?: number;
  yards?: StockedYard[];
  addedSince?: number;
  arrivals?: { afterSeq: number; since: number };
}

function selectModelYears(view: InventoryView, query: VehicleQuery): Map<ModelYear, Match> {
  const { make, model, year_from, year_to } = query;
  const selected = new Map<ModelYear, Match>();
  const include = ({ years }: StockedModel, { from, to }: YearRange, match: Match): void => {
    for (const [year, modelYear] of years) {
      if (year >= from && year <= to && !selected.has(modelYear)) selected.set(modelYear, match);
    }
  };
  for (const { stored, match } of findModels(view, make, model))
    include(stored, yearRange(query), match);
  if (!query.related || !make || !model) return selected;
  for (const twin of relatedWithin(generationsOf(make, model), year_from, year_to)) {
    for (const { stored } of findModels(view, twin.make, twin.model))
      include(stored, yearRange(twin), 'related');
  }
  return selected;
}

function yearRange({ year_from, year_to }: VehicleQuery): YearRange {
  return { from: year_from ?? -Infinity, to: year_to ?? Infinity };
}

function selectYards(stock: Stock, query: VehicleQuery): StockedYard[] | undefined {
  const { yard_ids, near, within_km } = query;
  const chosen = yard_ids && [...new Set(yard_ids)].flatMap((id) => stock.yardsById.get(id) ?? []);
  if (!near || within_km === undefined) return chosen;
  const mostDegrees = (within_km + 1) / LEAST_KM_PER_DEGREE;
  return (chosen ?? stock.yards).filter(
    ({ record }) =>
      Math.abs(record.lat - near.lat) <= mostDegrees &&
      isInRange(distanceKm(near, record), within_km),
  );
}

export function select(view: InventoryView, query: VehicleQuery): Selection {
  const { make, model, year_from, year_to, color, added_since, after_seq, first_seen_since } =
    query;
  const isNamed = Boolean(make || model);
  const hasYears = year_from !== undefined || year_to !== undefined;
  const wantsArrivals = after_seq !== undefined || first_seen_since !== undefined;
  return {
    modelYears: isNamed ? selectModelYears(view, query) : undefined,
    years: hasYears && !isNamed ? yearRange(query) : undefined,
    color: color && colorCode(color),
    yards: selectYards(view.stock, query),
    addedSince: added_since === undefined ? undefined : Date.parse(added_since),
    arrivals: wantsArrivals
      ? {
          afterSeq: after_seq ?? 0,
          since: first_seen_since === undefined ? NO_DATE + 1 : Date.parse(first_seen_since),
        }
      : undefined,
  };
}

function maskOf(members: Iterable<{ code: number }>, size: number): Uint8Array {
  const mask = new Uint8Array(size);
  for (const { code } of members) mask[code] = 1;
  return mask;
}

/** For a selection that asks only a car's yard, or only its model and year: 1 for each code wanted. */
export function soleMask(
  stock: Stock,
  { modelYears, years, color, yards, arrivals }: Selection,
): { codes: Uint32Array; mask: Uint8Array } | undefined {
  if (years || color || arrivals || (yards && modelYears)) return undefined;
  const { cars } = stock;
  if (yards) return { codes: cars.yard, mask: maskOf(yards, stock.yards.length) };
  return (
    modelYears && {
      codes: cars.modelYear,
      mask: maskOf(modelYears.keys(), stock.modelYears.length),
    }
  );
}

/** Tests a car against all of a selection but its date. Undefined when every car would pass. */
export function carTest(
  stock: Stock,
  { modelYears, years, color, yards, arrivals }: Selection,
): ((slot: number) => boolean) | undefined {
  if (!modelYears && !years && !color && !yards && !arrivals) return undefined;
  const { cars } = stock;
  const modelYearMask = modelYears && maskOf(modelYears.keys(), stock.modelYears.length);
  const yardMask = yards && maskOf(yards, stock.yards.length);
  return (slot) =>
    (!yardMask || yardMask[cars.yard[slot] as number] === 1) &&
    (!modelYearMask || modelYearMask[cars.modelYear[slot] as number] === 1) &&
    (!color || cars.color[slot] === color) &&
    (!years ||
      ((cars.year[slot] as number) >= years.from && (cars.year[slot] as number) <= years.to)) &&
    (!arrivals ||
      ((cars.seq[slot] as number) > arrivals.afterSeq &&
        (cars.arrived[slot] as number) >= arrivals.since));
}
