import type { VehicleSummary } from '@junkyard/contract';
import { describeYardScope, type SearchCriteria } from '@/utils/search/criteria';
import type { ResultFilters } from './filters';
import { formatDistance, type DistanceUnit } from '@/utils/location/units';
import { countOf, formatCount } from '@/utils/wording';

/** "15 vehicles", or under a distance limit "12 within 50 mi · 340 anywhere". */
export function totalsLine(
  total: number,
  totalAnywhere: number | undefined,
  maxKm: number | null,
  unit: DistanceUnit,
): string {
  if (maxKm === null || totalAnywhere === 0) return countOf(total, 'vehicle');
  const inRange = `${formatCount(total)} within ${formatDistance(maxKm, unit)}`;
  return totalAnywhere === undefined
    ? inRange
    : `${inRange} · ${formatCount(totalAnywhere)} anywhere`;
}

/** "3 new · 2 since your last search". */
export function arrivalsLine(summary: VehicleSummary, repeated: boolean): string {
  const count = (cars: number): string => (cars === 0 ? 'none' : formatCount(cars));
  const fresh = summary.new_count === 0 ? 'None new' : `${count(summary.new_count)} new`;
  return repeated ? `${fresh} · ${count(summary.unseen_count)} since your last search` : fresh;
}

/** "All yards · newest first". The filters' chips scroll away, so this line counts them. */
export function scopeLine(
  { kind, criteria }: { kind: string; criteria: SearchCriteria },
  filterCount: number,
  sort: ResultFilters['sort'],
): string {
  const scope = kind === 'yard' ? 'Yard inventory' : describeYardScope(criteria.yard_ids);
  // Under a filter, "All yards" may no longer be true.
  const scopeHolds = criteria.yard_ids.length > 0 || filterCount === 0;
  return [
    criteria.vehicles.some(({ related }) => related) && 'With related',
    scopeHolds && scope,
    filterCount > 0 && countOf(filterCount, 'filter'),
    sort === 'newest' ? 'newest first' : 'nearest first',
  ]
    .filter(Boolean)
    .join(' · ');
}
