import { relatedWithin, type Generation } from '@junkyard/contract';
import { criteriaFor, type SearchCriteria } from '@/utils/search/criteria';
import { describeYears } from '@/utils/search/vehicleChoice';
import { NO_FILTERS, type ResultFilters } from './filters';
import type { ActiveFilter } from './filterChips';

/** Stays inside the submitted search, so it is free. */
export interface Loosening {
  label: string;
  filters: ResultFilters;
}

/** Leaves the submitted make, model, years or yards, so it is a new search. */
export interface Widening {
  label: string;
  detail: string;
  criteria: SearchCriteria;
}

export function loosenings(filters: ResultFilters, active: readonly ActiveFilter[]): Loosening[] {
  const each = active.map(({ offer, removal }) => ({
    label: offer,
    filters: { ...filters, ...removal },
  }));
  const all = { label: 'Clear all filters', filters: { ...NO_FILTERS, sort: filters.sort } };
  return active.length > 1 ? [...each, all] : each;
}

/** The searched years, stretched to the ends of the generations that they touch. */
function wholeGenerations(
  criteria: SearchCriteria,
  generations: readonly Generation[],
): Widening | null {
  const [choice] = criteria.vehicles;
  const { year_from, year_to } = choice;
  const touched = generations.filter(
    (each) => each.year_from <= (year_to ?? Infinity) && each.year_to >= (year_from ?? -Infinity),
  );
  if (touched.length === 0) return null;
  const years = {
    year_from: year_from && Math.min(year_from, ...touched.map((each) => each.year_from)),
    year_to: year_to && Math.max(year_to, ...touched.map((each) => each.year_to)),
  };
  if (years.year_from === year_from && years.year_to === year_to) return null;
  const names = touched.length === 1 ? touched[0]?.label : `${touched.length} generations`;
  return {
    label: touched.length === 1 ? 'The whole generation' : 'The whole generations',
    detail: `${describeYears(years)} · ${names}`,
    criteria: criteriaFor({ ...choice, ...years }, criteria.yard_ids),
  };
}

function withRelated(
  criteria: SearchCriteria,
  generations: readonly Generation[],
  label: string,
): Widening | null {
  const [choice] = criteria.vehicles;
  const related = relatedWithin(generations, choice.year_from, choice.year_to);
  if (choice.related || related.length === 0) return null;
  const names = [...new Set(related.map(({ make, model }) => `${make} ${model}`))].join(', ');
  const detail = [describeYears(choice), `with ${names}`].filter(Boolean).join(' · ');
  return { label, detail, criteria: criteriaFor({ ...choice, related: true }, criteria.yard_ids) };
}

/** The wider searches whose cars are likely to share parts. */
export function likelyWidenings(
  criteria: SearchCriteria,
  generations: readonly Generation[],
): Widening[] {
  const generation = wholeGenerations(criteria, generations);
  return [
    generation,
    withRelated(criteria, generations, 'Related vehicles'),
    generation && withRelated(generation.criteria, generations, 'Generation and related vehicles'),
  ].filter((widening) => widening !== null);
}

/** Wider searches, from the likeliest donor to the least. */
export function widenings(
  criteria: SearchCriteria,
  generations: readonly Generation[],
): Widening[] {
  const [choice] = criteria.vehicles;
  const candidates: (Widening | false)[] = [
    criteria.yard_ids.length > 0 && {
      label: 'Other yards',
      detail: 'The same vehicle at every yard',
      criteria: { ...criteria, yard_ids: [] },
    },
    ...likelyWidenings(criteria, generations),
    describeYears(choice) !== null && {
      label: 'Any year',
      detail: 'Other years may share few parts',
      criteria: criteriaFor({ ...choice, year_from: null, year_to: null }, criteria.yard_ids),
    },
  ];
  return candidates.filter((widening) => widening !== false);
}
