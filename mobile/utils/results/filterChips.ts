import type { AddedWithinDays, Yard } from '@junkyard/contract';
import { nameYardScope } from '@/utils/search/criteria';
import type { ResultFilters } from './filters';
import { formatDistance, toKm, type DistanceUnit } from '@/utils/location/units';
import { countOf, formatCount } from '@/utils/wording';

export interface ActiveFilter {
  key: keyof ResultFilters;
  label: string;
  /** The words of an offer to drop it. */
  offer: string;
  removal: Partial<ResultFilters>;
}

export function addedWithinLabel(days: AddedWithinDays | null): string {
  return days === null ? 'Any time' : countOf(days, 'day');
}

/** The filters that leave cars out. The sort is not one. */
export function activeFilters(
  filters: ResultFilters,
  yards: Record<string, Yard>,
  unit: DistanceUnit,
): ActiveFilter[] {
  const { max_distance, yard_ids, make, model, color, added_within_days, hide_related } = filters;
  const candidates: (ActiveFilter | false)[] = [
    max_distance !== null && {
      key: 'max_distance',
      label: `Within ${formatDistance(max_distance, unit)}`,
      offer: 'Show any distance',
      removal: { max_distance: null },
    },
    yard_ids.length > 0 && {
      key: 'yard_ids',
      label: nameYardScope(yard_ids, yards),
      offer: 'Drop the yard filter',
      removal: { yard_ids: [] },
    },
    make !== null && {
      key: 'make',
      label: make,
      offer: 'Show any make',
      removal: { make: null, model: null },
    },
    model !== null && {
      key: 'model',
      label: model,
      offer: 'Show any model',
      removal: { model: null },
    },
    color !== null && {
      key: 'color',
      label: color,
      offer: 'Show any colour',
      removal: { color: null },
    },
    added_within_days !== null && {
      key: 'added_within_days',
      label: `Added within ${addedWithinLabel(added_within_days)}`,
      offer: 'Show any date',
      removal: { added_within_days: null },
    },
    hide_related && {
      key: 'hide_related',
      label: 'Related hidden',
      offer: 'Show related vehicles',
      removal: { hide_related: false },
    },
  ];
  return candidates.filter((filter) => filter !== false);
}

export function withCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} · ${formatCount(count)}`;
}

const DISTANCE_STEPS = { mi: [10, 25, 50, 100, 250], km: [15, 40, 80, 150, 400] };

/** The usual limits and the user's own. Of two that read the same, the later one given wins. */
export function distanceChoices(
  unit: DistanceUnit,
  ownKm: readonly number[],
): { value: number; label: string }[] {
  const limits = [...DISTANCE_STEPS[unit].map((step) => toKm(step, unit)), ...ownKm];
  const byLabel = new Map(limits.map((km) => [formatDistance(km, unit), km]));
  return [...byLabel].map(([label, value]) => ({ label, value })).sort((a, b) => a.value - b.value);
}
