import type { Generation } from '@junkyard/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { getGenerations } from '@/services/repositories/catalogue';

const NONE: Generation[] = [];

/** Empty without a model, for a model with no data, and while they cannot be fetched. */
export function useGenerations(make: string | null, model: string | null): Generation[] {
  const { data } = useQuery({
    queryKey: ['generations', make, model],
    queryFn: make !== null && model !== null ? () => getGenerations(make, model) : skipToken,
    staleTime: Infinity,
    refetchOnReconnect: true,
  });
  return data ?? NONE;
}
