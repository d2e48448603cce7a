import { isInRange, MAX_YARD_IDS, type Point, type Yard } from '@junkyard/contract';
import { withoutRelated, type SearchCriteria } from '@/utils/search/criteria';
import { withDistances } from '@/utils/search/formOptions';
import { narrowedCriteria, type ResultFilters } from './filters';

/** An alert for the list on show. Alerts have no radius, so the yards in range stand for it. */
export function alertCriteria(
  submitted: SearchCriteria,
  filters: ResultFilters,
  place: Point | null,
  activeYards: readonly Yard[],
): SearchCriteria {
  const chosen = filters.yard_ids.length > 0 ? filters.yard_ids : submitted.yard_ids;
  const narrowed = { ...narrowedCriteria(submitted, filters), yard_ids: chosen };
  const criteria = filters.hide_related ? withoutRelated(narrowed) : narrowed;
  const maxKm = filters.max_distance;
  if (place === null || maxKm === null) return criteria;
  const inRange = withDistances(activeYards, place)
    .filter(({ km }) => km !== null && isInRange(km, maxKm))
    .map(({ yard }) => yard.id)
    .filter((id) => chosen.length === 0 || chosen.includes(id))
    .slice(0, MAX_YARD_IDS);
  return inRange.length === 0 ? criteria : { ...criteria, yard_ids: inRange };
}
