import { DAY_MS } from '@junkyard/contract';
import { FREE_SEARCHES_PER_DAY } from '@/constants/limits';
import { criteriaKey, isBlank, type SearchCriteria } from './criteria';
import { choiceKey, type VehicleChoice } from './vehicleChoice';

const SHOWN = 5;
/** 24 hours span two days' allowances. */
const MOST_SHOWN = 2 * FREE_SEARCHES_PER_DAY;

interface PastSearch {
  kind: string;
  criteria: SearchCriteria;
  started_at: number;
}

/** A search's results can be opened for 24 hours, at no further cost. */
export function isSearchOpen({ started_at }: PastSearch, now: number): boolean {
  return Math.abs(now - started_at) < DAY_MS;
}

/** The latest search for these criteria whose results can still be opened for free. */
export function openSearchFor<Search extends PastSearch>(
  searches: readonly Search[],
  criteria: SearchCriteria,
  now: number,
): Search | undefined {
  const key = criteriaKey(criteria);
  return searches.find(
    (search) => isSearchOpen(search, now) && criteriaKey(search.criteria) === key,
  );
}

/**
 * The latest run of the last few different searches, with room for all that a free user can have
 * open. One that names no vehicle is worth a line only while its results are open.
 */
export function recentSearches<Search extends PastSearch>(
  searches: readonly Search[],
  now: number,
): Search[] {
  const latest = new Map<string, Search>();
  for (const search of searches) {
    const key = criteriaKey(search.criteria);
    const fillsTheForm = search.kind === 'search' && !isBlank(search.criteria);
    if (!latest.has(key) && (fillsTheForm || isSearchOpen(search, now))) latest.set(key, search);
  }
  return [...latest.values()]
    .filter((search, index) => index < SHOWN || isSearchOpen(search, now))
    .slice(0, MOST_SHOWN);
}

/** The latest search that took in this vehicle at all of these yards, alone or among others. */
export function lastSearchOf<Search extends PastSearch>(
  searches: readonly Search[],
  choice: VehicleChoice,
  yardIds: readonly string[],
): Search | undefined {
  const key = choiceKey(choice);
  const covers = (searched: readonly string[]): boolean =>
    searched.length === 0 || (yardIds.length > 0 && yardIds.every((id) => searched.includes(id)));
  return searches.find(
    ({ criteria }) =>
      covers(criteria.yard_ids) && criteria.vehicles.some((each) => choiceKey(each) === key),
  );
}
