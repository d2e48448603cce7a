import {
  ADDED_WITHIN_DAYS,
  ATTRIBUTES,
  type AddedWithinDays,
  type AttributeFilters,
  type AttributeName,
  type AttributeValue,
  type VehicleSummary,
  type Yard,
} from '@junkyard/contract';
import { formatDistance, toKm, type DistanceUnit } from '@/utils/location/units';
import { nameYardScope } from '@/utils/search/criteria';
import { describeValues } from '@/utils/search/vehicleChoice';
import { filteredNames } from '@/utils/vehicle/fit';
import { countOf, formatCount } from '@/utils/wording';
import type { ResultFilters } from './filters';

export interface ActiveFilter {
  key: string;
  label: string;
  /** The words of an offer to drop it. */
  offer: string;
  removal: Partial<ResultFilters>;
}

function addedWithinLabel(days: AddedWithinDays | null): string {
  return days === null ? 'Any time' : countOf(days, 'day');
}

/** With no values, the attribute is no longer filtered. */
export function withValues(
  attributes: AttributeFilters,
  name: AttributeName,
  values: readonly AttributeValue[],
): AttributeFilters {
  const entries = Object.entries({ ...attributes, [name]: values });
  return Object.fromEntries(entries.filter(([, each]) => each.length > 0));
}

/** `owner` names the one vehicle that these attributes belong to. */
function attributeFilters(
  attributes: AttributeFilters,
  toRemoval: (left: AttributeFilters) => Partial<ResultFilters>,
  owner?: string,
): ActiveFilter[] {
  const prefix = owner === undefined ? '' : `${owner}: `;
  return filteredNames(attributes).map((name) => {
    const values = describeValues(name, attributes[name] ?? []);
    return {
      key: prefix + name,
      label: values === owner ? values : prefix + values,
      offer: `${prefix}Drop the ${ATTRIBUTES[name].label.toLowerCase()} filter`,
      removal: toRemoval(withValues(attributes, name, [])),
    };
  });
}

function ownAttributeFilters(filters: ResultFilters, names: readonly string[]): ActiveFilter[] {
  const { own_attributes: all, vehicle } = filters;
  return all.flatMap((attributes, index) =>
    (vehicle ?? index) === index
      ? attributeFilters(
          attributes,
          (left) => ({ own_attributes: all.map((each, at) => (at === index ? left : each)) }),
          names[index],
        )
      : [],
  );
}

interface FilterWords {
  yards: Record<string, Yard>;
  unit: DistanceUnit;
  /** A short name for each searched vehicle. */
  vehicleNames: readonly string[];
}

/** The filters that leave vehicles out. The sort is not one. */
export function activeFilters(filters: ResultFilters, words: FilterWords): ActiveFilter[] {
  const { vehicle, max_distance, yard_ids, make, model, added_within_days, hide_related } = filters;
  const candidates: (ActiveFilter | false)[] = [
    vehicle !== null && {
      key: 'vehicle',
      label: words.vehicleNames[vehicle] ?? '',
      offer: 'Show every car searched for',
      removal: { vehicle: null },
    },
    max_distance !== null && {
      key: 'max_distance',
      label: `Within ${formatDistance(max_distance, words.unit)}`,
      offer: 'Show any distance',
      removal: { max_distance: null },
    },
    yard_ids.length > 0 && {
      key: 'yard_ids',
      label: nameYardScope(yard_ids, words.yards),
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
    ...attributeFilters(filters.attributes, (attributes) => ({ attributes })),
    ...ownAttributeFilters(filters, words.vehicleNames),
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

export interface AddedWithinChoice {
  value: AddedWithinDays | null;
  words: string;
  count: number | undefined;
  /** Both together. */
  label: string;
}

/** None when every choice would give the same list. */
export function addedWithinChoices(
  chosen: AddedWithinDays | null,
  summary: VehicleSummary | undefined,
): AddedWithinChoice[] {
  const counts = summary?.added_within;
  if (chosen === null && counts && counts[1] === counts.any) return [];
  return [null, ...ADDED_WITHIN_DAYS].map((value) => {
    const [words, count] = [addedWithinLabel(value), counts?.[value ?? 'any']];
    return { value, words, count, label: withCount(words, count) };
  });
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
