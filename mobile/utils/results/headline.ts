import type { VehicleSummary } from '@junkyard/contract';
import { formatDistance, type DistanceUnit } from '@/utils/location/units';
import { describeYardScope, type SearchCriteria } from '@/utils/search/criteria';
import { describeChoice, isAnyVehicle, nameChoice } from '@/utils/search/vehicleChoice';
import { countOf, formatCount } from '@/utils/wording';
import type { ResultFilters } from './filters';
import { shownChoices, type ShownChoices } from './shownVehicles';
import { SORT_LABELS } from './sorts';

const LONGEST_JOINED_TITLE = 50;

/** "2004 Honda Civic", "Civic + Silverado". Filters are left to their chips, if it has a name. */
export function listTitle(shown: ShownChoices, vehicleNames: readonly string[]): string {
  if (shown.length === 1) {
    const [{ choice }] = shown;
    const unfiltered = { ...choice, attributes: {}, related: false };
    if (!isAnyVehicle(unfiltered)) return describeChoice(unfiltered);
    const title = describeChoice(choice);
    return title.length <= LONGEST_JOINED_TITLE ? title : nameChoice(choice);
  }
  const names = vehicleNames.join(' + ');
  return names.length <= LONGEST_JOINED_TITLE
    ? names
    : `Search for ${countOf(shown.length, 'car')}`;
}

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
  const count = (vehicles: number): string => (vehicles === 0 ? 'none' : formatCount(vehicles));
  const fresh = summary.new_count === 0 ? 'None new' : `${count(summary.new_count)} new`;
  return repeated ? `${fresh} · ${count(summary.unseen_count)} since your last search` : fresh;
}

/** "All yards · newest first". The filters' chips scroll away, so this line counts them. */
export function scopeLine(
  { kind, criteria }: { kind: string; criteria: SearchCriteria },
  filters: ResultFilters,
  filterCount: number,
): string {
  const scope = kind === 'yard' ? 'Yard inventory' : describeYardScope(criteria.yard_ids);
  // Under a filter, "All yards" may no longer be true.
  const scopeHolds = criteria.yard_ids.length > 0 || filterCount === 0;
  return [
    shownChoices(criteria, filters).some(({ choice }) => choice.related) && 'With related',
    scopeHolds && scope,
    filterCount > 0 && countOf(filterCount, 'filter'),
    filters.view === 'yards' ? 'in walking order' : SORT_LABELS[filters.sort].toLowerCase(),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** "2 arrived, 1 left", from a list's total and a later count of it. Null when it is the same. */
export function describeUpdate(total: number, later: VehicleSummary): string | null {
  // A vehicle that returns to a list adds to the total and is no arrival.
  const arrived = Math.max(later.unseen_count, later.total - total);
  const left = total + arrived - later.total;
  const changes = [
    arrived > 0 && `${formatCount(arrived)} arrived`,
    left > 0 && `${formatCount(left)} left`,
  ];
  return changes.filter(Boolean).join(', ') || null;
}
