import type { Generation } from '@junkyard/contract';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { getGenerations } from '@/services/repositories/catalogue';

const NONE: Generation[] = [];

export function useGenerationsQuery(
  make: string | null,
  model: string | null,
): UseQueryResult<Generation[]> {
  return useQuery({
    queryKey: ['generations', make, model],
    queryFn: make !== null && model !== null ? () => getGenerations(make, model) : skipToken,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
}

/** Empty without a model, for a model with no data, and while they cannot be fetched. */
export function useGenerations(make: string | null, model: string | null): Generation[] {
  return useGenerationsQuery(make, model).data ?? NONE;
}
