import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useNow } from '@/hooks/shell/useNow';
import { useOffline } from '@/hooks/shell/useOffline';
import { markSearchShown, useSearchStore, type SearchRecord } from '@/store/search/searchStore';
import { isSearchOpen } from '@/utils/search/recentSearches';

/**
 * Whether a search's results can be opened again. With no connection nothing new can be fetched,
 * so a view by yard, which the phone has stored, stays readable past its 24 hours.
 */
export function useCanReopen(): (search: SearchRecord) => boolean {
  const now = useNow();
  const offline = useOffline();
  return (search) => isSearchOpen(search, now) || (offline && search.filters.view === 'yards');
}

/**
 * The search behind a results link. Null unless the gate issued its id and it can be reopened.
 * When its screen comes to the front, it becomes the search that the map counts.
 */
export function useOpenSearch(id: string | undefined): SearchRecord | null {
  const now = useNow();
  const canReopen = useCanReopen();
  const search = useSearchStore(({ searches }) => searches.find((record) => record.id === id));
  const shownId = search?.kind === 'search' && isSearchOpen(search, now) ? search.id : null;
  useFocusEffect(
    useCallback(() => {
      if (shownId !== null) markSearchShown(shownId);
    }, [shownId]),
  );
  return search && canReopen(search) ? search : null;
}
