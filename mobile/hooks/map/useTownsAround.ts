import type { Place, Point } from '@junkyard/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { getPlaces } from '@/services/repositories/places';

const NONE: Place[] = [];

/** Names for the outline map. It does without them if they cannot be had. */
export function useTownsAround({ lat, lng }: Point): Place[] {
  const { data } = useQuery({
    queryKey: ['townsAround', lat, lng],
    queryFn: ({ signal }) => getPlaces({ around: { lat, lng } }, signal),
    staleTime: Infinity,
    refetchOnReconnect: true,
    placeholderData: keepPreviousData,
  });
  return data ?? NONE;
}
