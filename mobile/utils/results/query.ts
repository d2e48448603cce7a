import {
  earliestWithin,
  type AttributeFilters,
  type ChoiceQuery,
  type Point,
  type VehicleQuery,
} from '@junkyard/contract';
import type { SearchCriteria } from '@/utils/search/criteria';
import { ANY_VEHICLE, choiceFilter } from '@/utils/search/vehicleChoice';
import { filteredNames } from '@/utils/vehicle/fit';
import { shownYardIds, type ResultFilters } from './filters';
import { passesUnknown, shownChoices, type ShownChoice } from './shownVehicles';

function choicesQuery(criteria: SearchCriteria, filters: ResultFilters): VehicleQuery {
  const shown = shownChoices(criteria, filters);
  const entry = (
    choice: ShownChoice['choice'],
    attributes: AttributeFilters,
    covered: readonly ShownChoice[],
  ): ChoiceQuery => ({
    ...choiceFilter({ ...choice, attributes }),
    or_unknown:
      (filteredNames(attributes).length > 0 && passesUnknown(filters, covered)) || undefined,
  });
  if (criteria.vehicles.length === 1) return entry(shown[0].choice, filters.attributes, shown);
  return {
    ...entry(ANY_VEHICLE, filters.attributes, shown),
    any_of: shown.map((one) => entry(one.choice, filters.own_attributes[one.index] ?? {}, [one])),
  };
}

/** `timezones` are those of the yards, whose calendars the date filter follows. */
export function toVehicleQuery(
  criteria: SearchCriteria,
  filters: ResultFilters,
  place: Point | null,
  now: number,
  timezones: readonly string[] = [],
): VehicleQuery {
  const { added_within_days: days, max_distance } = filters;
  const sort = filters.view === 'yards' ? 'row' : filters.sort;
  const yard_ids = shownYardIds(criteria, filters);
  const ordersYards = sort === 'distance' || (sort === 'row' && yard_ids?.length !== 1);
  return {
    ...choicesQuery(criteria, filters),
    yard_ids,
    added_since:
      days === null ? undefined : new Date(earliestWithin(days, now, timezones)).toISOString(),
    sort: sort === 'newest' ? undefined : sort,
    ...(place !== null &&
      (max_distance !== null || ordersYards) && {
        near: { lat: place.lat, lng: place.lng },
        within_km: max_distance ?? undefined,
      }),
  };
}

/** The `seen_seq` of that query: one for each vehicle on show. */
export function seenSeqQuery(
  criteria: SearchCriteria,
  filters: ResultFilters,
  seenSeqs: readonly (number | null)[],
): VehicleQuery['seen_seq'] {
  const seen = shownChoices(criteria, filters).map(({ index }) => seenSeqs[index] ?? null);
  if (seen.every((seq) => seq === null)) return undefined;
  return criteria.vehicles.length === 1 ? (seen[0] ?? undefined) : seen;
}
