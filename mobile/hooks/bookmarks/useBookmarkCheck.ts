import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { refreshBookmarks } from '@/store/bookmarks/bookmarkStore';

interface BookmarkCheck {
  failure: Error | null;
  recheck: () => Promise<unknown>;
}

/** Asks which bookmarked vehicles are still listed, each time the screen comes into view. */
export function useBookmarkCheck(): BookmarkCheck {
  const { error, refetch } = useQuery({
    queryKey: ['bookmark-check'],
    queryFn: () => refreshBookmarks().then(() => null),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
  });
  return { failure: error, recheck: refetch };
}
