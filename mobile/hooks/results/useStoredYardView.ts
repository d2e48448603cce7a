import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { showToast } from '@/services/toast';
import { asPages, LISTS_KEY, type ListPages } from '@/store/results/listCache';
import type { FirstPage, ResultList } from '@/store/results/resultList';
import { readYardView, storeYardView, yardViewKey } from '@/store/results/storedYardViews';

/** Stores each view by yard that is fetched. Until one is, it gives the stored copy. */
export function useStoredYardView(
  list: ResultList,
  fetched: FirstPage | undefined,
): ListPages | undefined {
  const isByYard = list.filters.view === 'yards';
  const key = yardViewKey(list);
  const store = useEffectEvent((page: FirstPage) => {
    storeYardView(list, page).catch(() => showToast('This list could not be kept for offline use'));
  });
  // Stored again on the way back, so that the yards opened from a view do not crowd it out.
  const focused = useIsFocused();
  useEffect(() => {
    if (isByYard && fetched && focused) store(fetched);
  }, [isByYard, key, fetched, focused]);

  const { data } = useQuery({
    queryKey: [LISTS_KEY, list.id, 'stored', key],
    queryFn: async () => {
      const page = await readYardView(list);
      return page ? asPages(page) : null;
    },
    enabled: isByYard && !fetched,
    staleTime: 0,
  });
  return data ?? undefined;
}
