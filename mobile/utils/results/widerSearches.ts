import type { Generation } from '@junkyard/contract';
import type { SearchCriteria } from '@/utils/search/criteria';
import type { ActiveFilter } from './filterChips';
import { layoutOf, NO_FILTERS, searchedFilters, type ResultFilters } from './filters';
import { shownCriteria } from './shownVehicles';
import { likelyChoices, unlikelyChoices, type WiderChoice } from './widerChoices';

export interface SearchList {
  criteria: SearchCriteria;
  filters: ResultFilters;
}

/** Stays inside the submitted search, so it is free. */
export interface Loosening {
  label: string;
  filters: ResultFilters;
}

const cleared = (filters: ResultFilters): ResultFilters => ({
  ...NO_FILTERS,
  ...layoutOf(filters),
});

export function loosenings(filters: ResultFilters, active: readonly ActiveFilter[]): Loosening[] {
  const each = active.map(({ offer, removal }) => ({
    label: offer,
    filters: { ...filters, ...removal },
  }));
  const all = { label: 'Clear all filters', filters: cleared(filters) };
  return active.length > 1 ? [...each, all] : each;
}

/** One way to run a wider search. It is worth a search if it finds more than `baseline`. */
export interface Attempt extends SearchList {
  detail: string;
  baseline: SearchList;
}

/** Leaves the submitted make, model, years or yards, so it is a new search. */
export interface Widening {
  label: string;
  /** Each loosens more than the last. The first that is worth a search is offered. */
  attempts: Attempt[];
}

/** The list as a new search would show it, with every filter still as the user left it. */
function asNewSearch({ criteria, filters }: SearchList, wider?: WiderChoice): SearchList {
  const vehicles = wider ? ([wider.choice] as const) : shownCriteria(criteria, filters).vehicles;
  const next: SearchCriteria = { vehicles: [...vehicles], yard_ids: criteria.yard_ids };
  const { yard_ids, with_unknown, added_within_days, max_distance } = filters;
  const kept = { ...layoutOf(filters), yard_ids, with_unknown, added_within_days, max_distance };
  return { criteria: next, filters: { ...searchedFilters(next), ...kept } };
}

interface Scope {
  words: string | null;
  loosen: (list: SearchList) => SearchList;
}

const AS_IT_IS: Scope = { words: null, loosen: (list) => list };
const EVERY_YARD: Scope = {
  words: 'at every yard',
  loosen: ({ criteria, filters }) => ({
    criteria: { ...criteria, yard_ids: [] },
    filters: { ...filters, yard_ids: [] },
  }),
};
const NO_FILTER: Scope = {
  words: 'at every yard, with no filters',
  loosen: ({ criteria, filters }) => ({
    criteria: { ...criteria, yard_ids: [] },
    filters: cleared(filters),
  }),
};

/** Wider searches, from the likeliest donor to the least. An empty list tries much harder. */
export function widenings(
  list: SearchList,
  generations: readonly Generation[],
  isEmpty: boolean,
): Widening[] {
  const current = asNewSearch(list);
  const [choice, ...others] = current.criteria.vehicles;
  const wider = [
    ...likelyChoices(choice, generations),
    ...(isEmpty ? unlikelyChoices(choice) : []),
  ];
  const scopes = isEmpty ? [AS_IT_IS, EVERY_YARD, NO_FILTER] : [AS_IT_IS];
  const byVehicle = (others.length === 0 ? wider : []).map((each) => ({
    label: each.label,
    attempts: scopes.map(({ words, loosen }) => ({
      ...loosen(asNewSearch(list, each)),
      detail: [each.detail, words].filter(Boolean).join(' · '),
      baseline: loosen(current),
    })),
  }));
  if (!isEmpty || list.criteria.yard_ids.length === 0) return byVehicle;
  const attempts = [EVERY_YARD, NO_FILTER].map(({ words, loosen }) => {
    const loosened = loosen(current);
    return {
      ...loosened,
      detail: `The same search ${words}`,
      baseline: { criteria: current.criteria, filters: loosened.filters },
    };
  });
  return [{ label: 'Other yards', attempts }, ...byVehicle];
}
