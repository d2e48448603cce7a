import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { billing } from '@/services/billing';
import type { Plan } from '@/services/billing/types';

export function usePlans(): UseQueryResult<Plan[]> {
  return useQuery({
    queryKey: ['plans'],
    queryFn: () => billing.getPlans(),
    refetchOnReconnect: true,
  });
}
