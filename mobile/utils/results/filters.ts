import {
  ADDED_WITHIN_DAYS,
  COLOR_NAMES,
  earliestWithin,
  type Point,
  type VehicleQuery,
} from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { mapChoices, toVehicleFilter, type SearchCriteria } from '@/utils/search/criteria';

/** The free narrowing of a submitted search. It never reaches outside the criteria. */
export const resultFiltersSchema = z.object({
  yard_ids: z.array(z.string()),
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  color: z.nullable(z.enum(COLOR_NAMES)),
  added_within_days: z.nullable(z.literal(ADDED_WITHIN_DAYS)),
  /** In kilometres. */
  max_distance: z.nullable(z.number()),
  hide_related: z.boolean(),
  sort: z.enum(['newest', 'distance']),
});
export type ResultFilters = z.infer<typeof resultFiltersSchema>;

export const NO_FILTERS: ResultFilters = {
  yard_ids: [],
  make: null,
  model: null,
  color: null,
  added_within_days: null,
  max_distance: null,
  hide_related: false,
  sort: 'newest',
};

/** With a location and no yards chosen, a search starts inside the radius. */
export function startingFilters(
  criteria: SearchCriteria,
  place: Point | null,
  radiusKm: number,
): ResultFilters {
  const withinRadius = place !== null && criteria.yard_ids.length === 0;
  return { ...NO_FILTERS, max_distance: withinRadius ? radiusKm : null };
}

/** The submitted criteria, with the make and model that a yard's inventory was narrowed to. */
export function narrowedCriteria(criteria: SearchCriteria, filters: ResultFilters): SearchCriteria {
  return mapChoices(criteria, (choice) => ({
    ...choice,
    make: choice.make ?? filters.make,
    model: choice.model ?? filters.model,
  }));
}

/** Whether a link's value names a yard that the search took in. */
export function isYardOf({ yard_ids }: SearchCriteria, value: unknown): value is string {
  const id = z.uuid().safeParse(value).data;
  return id !== undefined && (yard_ids.length === 0 || yard_ids.includes(id));
}

function narrowYards(submitted: readonly string[] | undefined, chosen: readonly string[]) {
  if (chosen.length === 0) return submitted;
  return submitted ? chosen.filter((id) => submitted.includes(id)) : chosen;
}

export function toVehicleQuery(
  criteria: SearchCriteria,
  filters: ResultFilters,
  place: Point | null,
  now: number,
): VehicleQuery {
  const submitted = toVehicleFilter(narrowedCriteria(criteria, filters));
  const days = filters.added_within_days;
  const byDistance =
    place !== null && (filters.max_distance !== null || filters.sort === 'distance');
  return {
    ...submitted,
    yard_ids: narrowYards(submitted.yard_ids, filters.yard_ids),
    related: filters.hide_related ? undefined : submitted.related,
    color: filters.color ?? undefined,
    added_since: days === null ? undefined : new Date(earliestWithin(days, now)).toISOString(),
    ...(byDistance && {
      near: { lat: place.lat, lng: place.lng },
      within_km: filters.max_distance ?? undefined,
      sort: filters.sort,
    }),
  };
}
