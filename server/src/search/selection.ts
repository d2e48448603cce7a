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
type SelectingQuery = Omit<VehicleQuery, 'page'>;

/** Of latitude, which rules out most yards without trigonometry. */
const LEAST_KM_PER_DEGREE = 110;

export interface YearRange {
  from: number;
  to: number;
}

/** A query in the stock's own terms. What is absent does not narrow it. */
export interface Selection {
  modelYears?: ModelYear[];
  /** Those of `modelYears` that are no exact match. */
  inexact?: Map<ModelYear, Match>;
  /** Only without `modelYears`, which already allow for the years. */
  years?: YearRange;
  color?: number;
  yards?: StockedYard[];
  addedSince?: number;
  arrivals?: { afterSeq: number; since: number };
}

function selectModelYears(
  view: InventoryView,
  query: SelectingQuery,
): Pick<Selection, 'modelYears' | 'inexact'> {
  const { make, model, year_from, year_to } = query;
  const modelYears: ModelYear[] = [];
  const inexact = new Map<ModelYear, Match>();
  const eachYear = (
    { years }: StockedModel,
    { from, to }: YearRange,
    visit: (modelYear: ModelYear) => void,
  ): void => {
    for (const modelYear of years)
      if (modelYear.year >= from && modelYear.year <= to) visit(modelYear);
  };
  const include = (modelYear: ModelYear, match: Match): void => {
    modelYears.push(modelYear);
    if (match) inexact.set(modelYear, match);
  };
  for (const { stored, match } of findModels(view, make, model)) {
    eachYear(stored, yearRange(query), (modelYear) => include(modelYear, match));
  }
  if (!query.related || !make || !model) return { modelYears, inexact };
  for (const twin of relatedWithin(generationsOf(make, model), year_from, year_to)) {
    for (const { stored } of findModels(view, twin.make, twin.model)) {
      eachYear(stored, yearRange(twin), (modelYear) => {
        if (!modelYears.includes(modelYear)) include(modelYear, 'related');
      });
    }
  }
  return { modelYears, inexact };
}

function yearRange({ year_from, year_to }: SelectingQuery): YearRange {
  return { from: year_from ?? -Infinity, to: year_to ?? Infinity };
}

function selectYards(stock: Stock, query: SelectingQuery): StockedYard[] | undefined {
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

export function select(view: InventoryView, query: SelectingQuery): Selection {
  const { make, model, year_from, year_to, color, added_since, after_seq, first_seen_since } =
    query;
  const isNamed = Boolean(make || model);
  const hasYears = year_from !== undefined || year_to !== undefined;
  const wantsArrivals = after_seq !== undefined || first_seen_since !== undefined;
  const named = isNamed ? selectModelYears(view, query) : undefined;
  return {
    modelYears: named?.modelYears,
    inexact: named?.inexact,
    years: hasYears && !isNamed ? yearRange(query) : undefined,
    color: color && colorCode(String(color)),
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
