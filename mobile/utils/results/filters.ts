import {
  ADDED_WITHIN_DAYS,
  attributeFiltersSchema,
  VEHICLE_SORTS,
  type Point,
} from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import type { SearchCriteria } from '@/utils/search/criteria';

const currentFiltersSchema = z.object({
  /** The index of the one searched vehicle on show. */
  vehicle: z.nullable(z.int()),
  yard_ids: z.array(z.string()),
  /** These two narrow one yard's inventory, and no other list. */
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  /** For every vehicle on show. */
  attributes: attributeFiltersSchema,
  /** In a search for several vehicles, each one's own. */
  own_attributes: z.array(attributeFiltersSchema),
  /** Whether an unknown attribute passes its filter. Null: it does where a model is named. */
  with_unknown: z.nullable(z.boolean()),
  added_within_days: z.nullable(z.literal(ADDED_WITHIN_DAYS)),
  /** In kilometers. */
  max_distance: z.nullable(z.number()),
  hide_related: z.boolean(),
  sort: z.enum(VEHICLE_SORTS),
  view: z.enum(['list', 'yards']),
  yard_order: z.enum(['nearest', 'most']),
});
export type ResultFilters = z.infer<typeof currentFiltersSchema>;

export const NO_FILTERS: ResultFilters = {
  vehicle: null,
  yard_ids: [],
  make: null,
  model: null,
  attributes: {},
  own_attributes: [],
  with_unknown: null,
  added_within_days: null,
  max_distance: null,
  hide_related: false,
  sort: 'newest',
  view: 'list',
  yard_order: 'nearest',
};

/** In format 1, the only attribute was one color. */
function upgradeFilters(stored: unknown): unknown {
  if (typeof stored !== 'object' || stored === null || !('color' in stored)) return stored;
  return { ...NO_FILTERS, ...stored, attributes: stored.color ? { color: [stored.color] } : {} };
}

/** The free changes to a search's list. None reaches past its makes, models, years or yards. */
export const resultFiltersSchema = z.pipe(z.transform(upgradeFilters), currentFiltersSchema);

/** The search as it was submitted. Its attributes are filters, so they can be loosened for free. */
export function searchedFilters({ vehicles }: SearchCriteria): ResultFilters {
  return vehicles.length === 1
    ? { ...NO_FILTERS, attributes: vehicles[0].attributes }
    : { ...NO_FILTERS, own_attributes: vehicles.map(({ attributes }) => attributes) };
}

/** With a location and no yards chosen, a search starts inside the radius. */
export function startingFilters(
  criteria: SearchCriteria,
  place: Point | null,
  radiusKm: number,
): ResultFilters {
  const withinRadius = place !== null && criteria.yard_ids.length === 0;
  return { ...searchedFilters(criteria), max_distance: withinRadius ? radiusKm : null };
}

/** With no place, nothing is limited or sorted by distance. */
export function usableFilters(filters: ResultFilters, place: Point | null): ResultFilters {
  if (place !== null) return filters;
  const sort = filters.sort === 'distance' ? 'newest' : filters.sort;
  return { ...filters, max_distance: null, sort };
}

/** How a list is laid out, which a change of its filters leaves alone. */
export function layoutOf({ sort, view, yard_order }: ResultFilters): Partial<ResultFilters> {
  return { sort, view, yard_order };
}

/** The yards that a list is limited to. Undefined is every yard. */
export function shownYardIds(
  { yard_ids: searched }: SearchCriteria,
  { yard_ids: chosen }: ResultFilters,
): string[] | undefined {
  if (searched.length === 0) return chosen.length === 0 ? undefined : chosen;
  return chosen.length === 0 ? searched : chosen.filter((id) => searched.includes(id));
}

/** The same filters for one yard's vehicles, as a list in walking order. */
export function filtersAtYard(filters: ResultFilters, yardId: string): ResultFilters {
  return { ...filters, yard_ids: [yardId], max_distance: null, view: 'list', sort: 'row' };
}
