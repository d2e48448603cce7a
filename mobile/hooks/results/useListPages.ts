import type { Vehicle, VehiclePage, VehicleQuery, VehicleSummary } from '@junkyard/contract';
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  type QueryKey,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { getVehiclePage } from '@/services/repositories/vehicles';
import { showToast } from '@/services/toast';
import { catchUpList, listKey, reloadList, type ListPages } from '@/store/results/listCache';
import { fetchFirstPage, type FirstPage, type ResultList } from '@/store/results/resultList';
import { describeFailure } from '@/utils/failure';
import { useStoredYardView } from './useStoredYardView';

export interface PagedList {
  /** Changes when the list is another one. */
  key: string;
  /** Undefined until it has come. */
  first: FirstPage | undefined;
  vehicles: Vehicle[];
  /** Outlasts a change of filter, so that chips keep their width under the finger. */
  lastSummary: VehicleSummary | undefined;
  hasMore: boolean;
  /** Of the first page or of a later one, which leaves `vehicles` as it was. */
  failure: Error | null;
  loadMore: () => void;
  retry: () => void;
  refreshing: boolean;
  refresh: () => void;
}

export function useListPages(list: ResultList): PagedList {
  const queryKey = listKey(list);
  const key = JSON.stringify(queryKey);
  const { data, error, isFetching, isPlaceholderData, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery<VehiclePage, Error, ListPages, QueryKey, VehicleQuery | null>({
      queryKey,
      queryFn: ({ pageParam, signal }) =>
        pageParam ? getVehiclePage(pageParam, signal) : fetchFirstPage(list, signal),
      initialPageParam: null,
      getNextPageParam: ({ next_page }, [first]) =>
        next_page === null ? null : { ...(first as FirstPage).query, page: next_page },
      staleTime: Infinity,
      structuralSharing: false,
      placeholderData: keepPreviousData,
      // A list that failed is stale, so it comes back with the signal.
      refetchOnReconnect: ({ state }) => state.data === undefined,
    });
  const onListShown = useEffectEvent(() => catchUpList(list));
  useEffect(() => onListShown(), [key]);

  const reload = useMutation({
    networkMode: 'always',
    mutationFn: reloadList,
    onError: (failure) => showToast(describeFailure(failure).title),
  });
  const fetched = isPlaceholderData ? undefined : data;
  const stored = useStoredYardView(list, fetched?.pages[0]);
  const pages = (fetched ?? stored)?.pages;
  const vehicles = useMemo(() => pages?.flatMap((page) => page.items) ?? [], [pages]);
  return {
    key,
    first: pages?.[0],
    vehicles,
    lastSummary: (pages ?? data?.pages)?.[0].summary,
    hasMore: hasNextPage,
    failure: isFetching ? null : error,
    loadMore: () => {
      if (hasNextPage && !error) void fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void (fetched ? fetchNextPage() : refetch()),
    refreshing: reload.isPending,
    refresh: () => reload.mutate(list),
  };
}
