import {
  distanceKm,
  FIRST_SEARCH_YEAR,
  type NameCount,
  type Point,
  type Yard,
} from '@junkyard/contract';
import type { PickerOption } from '@/utils/ui/options';
import { countOf } from '@/utils/wording';

/** "Any" first. Names that no yard has now are left out, unless asked for or already chosen. */
export function nameOptions(
  names: readonly NameCount[],
  anyLabel: string | null,
  chosen: string | null,
  withUnlisted: boolean,
): PickerOption<string | null>[] {
  const listed = names
    .filter(({ name, count }) => withUnlisted || count > 0 || name === chosen)
    .map(({ name, count, aliases, in_catalogue }) => ({
      value: name,
      label: name,
      aliases,
      heading: in_catalogue ? undefined : 'Other, as listed',
      note: count > 0 ? countOf(count, 'car') : 'None now',
    }));
  return anyLabel === null ? listed : [{ value: null, label: anyLabel }, ...listed];
}

export function lastSearchYear(now: number): number {
  return new Date(now).getFullYear() + 1;
}

/** "Any year", then next year down to 1950. */
export function yearOptions(now: number): PickerOption<number | null>[] {
  const lastYear = lastSearchYear(now);
  const years = Array.from({ length: lastYear - FIRST_SEARCH_YEAR + 1 }, (_, i) => lastYear - i);
  return [
    { value: null, label: 'Any year' },
    ...years.map((year) => ({
      value: year,
      label: String(year),
      aliases: [String(year).slice(2)],
    })),
  ];
}

/** Nearest first when there is a place; else in the order given. */
export function withDistances(
  yards: readonly Yard[],
  place: Point | null,
): { yard: Yard; km: number | null }[] {
  return yards
    .map((yard) => ({ yard, km: place && distanceKm(place, yard) }))
    .sort((a, b) => (a.km ?? 0) - (b.km ?? 0));
}
