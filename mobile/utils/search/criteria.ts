import type { VehicleFilter, Yard } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { countOf } from '@/utils/wording';

/** What is being looked for. Search, the map's counts and alerts all use this one type. */
export const searchCriteriaSchema = z.object({
  make: z.nullable(z.string()),
  model: z.nullable(z.string()),
  year_from: z.nullable(z.int()),
  year_to: z.nullable(z.int()),
  /** Empty means every yard. */
  yard_ids: z.array(z.string()),
  related: z.boolean(),
});
export type SearchCriteria = z.infer<typeof searchCriteriaSchema>;
export type YearRange = Pick<SearchCriteria, 'year_from' | 'year_to'>;

export const ANY_VEHICLE: SearchCriteria = {
  make: null,
  model: null,
  year_from: null,
  year_to: null,
  yard_ids: [],
  related: false,
};

export function yearRangeError({ year_from, year_to }: YearRange): string | null {
  const reversed = year_from !== null && year_to !== null && year_from > year_to;
  return reversed ? `The first year (${year_from}) is after the last year (${year_to}).` : null;
}

export function toVehicleFilter(criteria: SearchCriteria): VehicleFilter {
  return {
    make: criteria.make ?? undefined,
    model: criteria.model ?? undefined,
    year_from: criteria.year_from ?? undefined,
    year_to: criteria.year_to ?? undefined,
    yard_ids: criteria.yard_ids.length > 0 ? criteria.yard_ids : undefined,
    related: criteria.related && criteria.model !== null ? true : undefined,
  };
}

/** Equal for criteria that ask for the same cars. */
export function criteriaKey(criteria: SearchCriteria): string {
  return JSON.stringify(toVehicleFilter({ ...criteria, yard_ids: [...criteria.yard_ids].sort() }));
}

/** "1996–2000", "1998", "1996 or newer"; null for any year. */
export function describeYears({ year_from, year_to }: YearRange): string | null {
  if (year_from === null) return year_to === null ? null : `${year_to} or older`;
  if (year_to === null) return `${year_from} or newer`;
  return year_from === year_to ? String(year_from) : `${year_from}–${year_to}`;
}

/** "Honda Civic 1996–2000", "All vehicles". It leaves out the yards. */
export function describeCriteria(criteria: SearchCriteria): string {
  const name = [criteria.make, criteria.model].filter(Boolean).join(' ') || 'All vehicles';
  const related = toVehicleFilter(criteria).related ? 'and related' : null;
  return [name, describeYears(criteria), related].filter(Boolean).join(' ');
}

export function describeYardScope(yardIds: readonly string[]): string {
  return yardIds.length === 0 ? 'All yards' : countOf(yardIds.length, 'yard');
}

/** As `describeYardScope`, but a single yard goes by its name. */
export function nameYardScope(yardIds: readonly string[], yards: Record<string, Yard>): string {
  const [onlyId = '', ...others] = yardIds;
  return (others.length === 0 ? yards[onlyId]?.name : undefined) ?? describeYardScope(yardIds);
}

/** A new make clears the model, and a new model is searched exactly until the user widens it. */
export function changeCriteria(
  criteria: SearchCriteria,
  change: Partial<SearchCriteria>,
): SearchCriteria {
  const next = { ...criteria, ...change };
  if (next.make !== criteria.make) next.model = change.model ?? null;
  const sameCar = next.make === criteria.make && next.model === criteria.model;
  return sameCar ? next : { ...next, related: false };
}

export function isBlank(criteria: SearchCriteria): boolean {
  return criteriaKey(criteria) === criteriaKey(ANY_VEHICLE);
}

/** Drops the yards that have closed, which no picker shows. With no yards known it drops none. */
export function withOpenYards(
  criteria: SearchCriteria,
  yards: Record<string, Yard>,
): SearchCriteria {
  const open = criteria.yard_ids.filter((id) => yards[id]?.active);
  const unchanged = open.length === criteria.yard_ids.length || Object.keys(yards).length === 0;
  return unchanged ? criteria : { ...criteria, yard_ids: open };
}
