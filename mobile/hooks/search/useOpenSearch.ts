import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useNow } from '@/hooks/shell/useNow';
import { markSearchShown, useSearchStore, type SearchRecord } from '@/store/search/searchStore';
import { isSearchOpen } from '@/utils/search/recentSearches';

/**
 * The search behind a results link. Null unless the gate issued its id in the last 24 hours.
 * When its screen comes to the front, it becomes the search that the map counts.
 */
export function useOpenSearch(id: string | undefined): SearchRecord | null {
  const now = useNow();
  const search = useSearchStore(({ searches }) => searches.find((record) => record.id === id));
  const open = search && isSearchOpen(search, now) ? search : null;
  const shownId = open?.kind === 'search' ? open.id : null;
  useFocusEffect(
    useCallback(() => {
      if (shownId !== null) markSearchShown(shownId);
    }, [shownId]),
  );
  return open;
}
