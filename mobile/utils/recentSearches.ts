import { DAY_MS } from '@junkyard/contract';
import { criteriaKey, isBlank, type SearchCriteria } from './criteria';

const SHOWN = 5;

interface PastSearch {
  kind: string;
  criteria: SearchCriteria;
  started_at: number;
}

/** A search's results can be opened for 24 hours, at no further cost. */
export function isSearchOpen({ started_at }: PastSearch, now: number): boolean {
  return Math.abs(now - started_at) < DAY_MS;
}

/**
 * The latest run of the last few different searches. One that names no car is worth a line only
 * while its results are open.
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
  return [...latest.values()].slice(0, SHOWN);
}
