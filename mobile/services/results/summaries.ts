import { toQueryParams, type VehicleQuery, type VehicleSummary } from '@junkyard/contract';
import type { UseQueryOptions } from '@tanstack/react-query';
import { queryClient } from '@/services/queryClient';
import { getVehicleSummary } from '@/services/repositories/vehicles';

/** The counts of a list, with ages measured from `now` as its labels are. */
export function summaryOptions(
  searchId: string,
  list: VehicleQuery,
  now: number,
  seenSeq: number | null = null,
): UseQueryOptions<VehicleSummary> {
  const query = {
    ...list,
    sort: undefined,
    now: new Date(now).toISOString(),
    seen_seq: seenSeq ?? undefined,
  };
  return {
    queryKey: ['summary', searchId, toQueryParams(query)],
    queryFn: ({ signal }) => getVehicleSummary(query, signal),
    staleTime: Infinity,
    refetchOnReconnect: true,
  };
}

export function refreshSummaries(searchId: string): void {
  void queryClient.invalidateQueries({ queryKey: ['summary', searchId] });
}
