import { PAGE_SIZE, type Vehicle } from '@junkyard/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getVehiclesById } from '@/services/repositories/vehicles';

/** The vehicles that alerts reported, newest first. Asking by id is not a search. */
export function useMatches(ids: readonly string[]): UseInfiniteQueryResult<Vehicle[]> {
  return useInfiniteQuery({
    queryKey: ['matches', ids],
    initialPageParam: 0,
    queryFn: ({ pageParam, signal }) =>
      getVehiclesById(ids.slice(pageParam, pageParam + PAGE_SIZE), signal),
    staleTime: 0,
    refetchOnReconnect: true,
    refetchOnWindowFocus: true,
    getNextPageParam: (_page, _pages, start) =>
      start + PAGE_SIZE < ids.length ? start + PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
  });
}
