import { criteriaKey, type SearchCriteria } from '@/utils/search/criteria';
import { isSearchOpen } from '@/utils/search/recentSearches';

type PastSearch = Parameters<typeof isSearchOpen>[0];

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
