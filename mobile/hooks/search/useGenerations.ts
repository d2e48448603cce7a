import type { Generation } from '@junkyard/contract';
import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { getGenerations } from '@/services/repositories/catalogue';

const NONE: Generation[] = [];

export function generationsQuery(
  make: string | null,
  model: string | null,
): UseQueryOptions<Generation[]> {
  return {
    queryKey: ['generations', make, model],
    queryFn: make !== null && model !== null ? () => getGenerations(make, model) : skipToken,
    staleTime: Infinity,
    refetchOnReconnect: true,
  };
}

/** Empty without a model, for a model with no data, and while they cannot be fetched. */
export function useGenerations(make: string | null, model: string | null): Generation[] {
  return useQuery(generationsQuery(make, model)).data ?? NONE;
}
