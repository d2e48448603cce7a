import type { Vehicle, VehicleQuery } from '@junkyard/contract';
import { useInfiniteQuery, useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { getVehiclePage } from '@/services/repositories/vehicles';
import { showToast } from '@/services/toast';
import { reloadList, vehiclePagesKey } from '@/services/results/vehiclePages';
import { describeFailure } from '@/utils/failure';

export interface PagedVehicles {
  /** Changes when the list is another one. */
  key: string;
  vehicles: Vehicle[];
  /** Undefined until the first page has come. */
  total: number | undefined;
  hasMore: boolean;
  /** Of the first page or of a later one, which leaves `vehicles` as it was. */
  failure: Error | null;
  loadMore: () => void;
  retry: () => void;
  refreshing: boolean;
  refresh: () => void;
}

export function useVehiclePages(searchId: string, query: VehicleQuery): PagedVehicles {
  const queryKey = vehiclePagesKey(searchId, query);
  const { data, error, isFetching, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam, signal }) => getVehiclePage({ ...query, page: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.next_page ?? undefined,
    staleTime: Infinity,
    structuralSharing: false,
  });
  const reload = useMutation({
    networkMode: 'always',
    mutationFn: (asked: VehicleQuery) => reloadList(searchId, asked),
    onError: (failure) => showToast(describeFailure(failure).title),
  });
  const vehicles = useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]);
  return {
    key: JSON.stringify(queryKey),
    vehicles,
    total: data?.pages[0]?.total,
    hasMore: hasNextPage,
    failure: isFetching ? null : error,
    loadMore: () => {
      if (hasNextPage && !error) void fetchNextPage({ cancelRefetch: false });
    },
    retry: () => void (data ? fetchNextPage() : refetch()),
    refreshing: reload.isPending,
    refresh: () => reload.mutate(query),
  };
}
