import { PAGE_SIZE, type Vehicle } from '@junkyard/contract';
import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { getVehiclesById } from '@/services/repositories/vehicles';
import type { MatchList } from '@/utils/alertNotices';

/** The cars of a grouped notification, newest first. Asking by id is not a search. */
export function useMatches({ id, vehicle_ids }: MatchList): UseInfiniteQueryResult<Vehicle[]> {
  return useInfiniteQuery({
    queryKey: ['matches', id],
    initialPageParam: 0,
    queryFn: ({ pageParam, signal }) =>
      getVehiclesById(vehicle_ids.slice(pageParam, pageParam + PAGE_SIZE), signal),
    getNextPageParam: (_page, _pages, start) =>
      start + PAGE_SIZE < vehicle_ids.length ? start + PAGE_SIZE : null,
    select: ({ pages }) => pages.flat().sort((a, b) => b.seq - a.seq),
  });
}
