import { useSearchStore, type SearchRecord } from '@/store/search/searchStore';
import { isSearchOpen } from '@/utils/search/recentSearches';
import { useNow } from '@/hooks/shell/useNow';

/** The search behind a results link. Null unless the gate issued its id in the last 24 hours. */
export function useOpenSearch(id: string | undefined): SearchRecord | null {
  const now = useNow();
  const search = useSearchStore(({ searches }) => searches.find((record) => record.id === id));
  return search && isSearchOpen(search, now) ? search : null;
}
