import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useNow } from '@/hooks/shell/useNow';
import { useOffline } from '@/hooks/shell/useOffline';
import { markSearchShown, useSearchStore, type SearchRecord } from '@/store/search/searchStore';
import { isSearchOpen } from '@/utils/search/recentSearches';

/**
 * Null unless the gate issued this id in the last 24 hours. With no connection nothing new can be
 * fetched, so the search of the last view by yard then stays readable for longer.
 */
export function useReadableSearch(id: string | undefined): SearchRecord | null {
  const now = useNow();
  const offline = useOffline();
  const search = useSearchStore(({ searches }) => searches.find((record) => record.id === id));
  const isStored = useSearchStore(({ yard_view }) => yard_view?.id === id);
  return search && (isSearchOpen(search, now) || (offline && isStored)) ? search : null;
}

/** The search behind a results link. When its screen comes to the front, the map counts it. */
export function useOpenSearch(id: string | undefined): SearchRecord | null {
  const now = useNow();
  const search = useReadableSearch(id);
  const shownId = search?.kind === 'search' && isSearchOpen(search, now) ? search.id : null;
  useFocusEffect(
    useCallback(() => {
      if (shownId !== null) markSearchShown(shownId);
    }, [shownId]),
  );
  return search;
}
