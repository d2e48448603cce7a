import { toQueryParams, type VehicleSummary } from '@junkyard/contract';
import { keepPreviousData, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { getVehicleSummary } from '@/services/repositories/vehicles';
import { countYards, listQuery, type ResultList } from '@/store/results/resultList';
import type { Results } from './useResults';

/** The counts of a list that the one on show leads to. They are renewed when that one is. */
export function sideSummaryOptions(
  { list, pages }: Results,
  change: Partial<ResultList>,
): UseQueryOptions<VehicleSummary> {
  const fetchedAt = pages.first?.fetched_at;
  const query = { ...listQuery({ ...list, ...change }, fetchedAt ?? 0), sort: undefined };
  return {
    queryKey: ['side-summary', fetchedAt, toQueryParams(query)],
    queryFn: ({ signal }) => getVehicleSummary(query, signal),
    enabled: fetchedAt !== undefined,
    staleTime: Infinity,
    refetchOnReconnect: true,
  };
}

/** The count of each searched vehicle, also while the list is narrowed to one of them. */
export function useVehicleCounts(results: Results): VehicleSummary['vehicles'] | undefined {
  const { list, pages } = results;
  const isNarrowed = list.filters.vehicle !== null;
  const options = sideSummaryOptions(results, { filters: { ...list.filters, vehicle: null } });
  const { data } = useQuery({
    ...options,
    enabled: isNarrowed && pages.first !== undefined,
    placeholderData: keepPreviousData,
    // The whole list has brought its own counts, which then stand until the next have come.
    initialData: isNarrowed ? undefined : pages.first?.summary,
  });
  return data?.vehicles;
}

/** The matches of each yard that the yard filter could choose, by its id. */
export function useYardCounts({ list, pages }: Results): Record<string, number> | undefined {
  const fetchedAt = pages.first?.fetched_at;
  const query = listQuery({ ...list, filters: { ...list.filters, yard_ids: [] } }, fetchedAt ?? 0);
  return useQuery({
    queryKey: ['side-counts', fetchedAt, toQueryParams(query)],
    queryFn: async ({ signal }) =>
      Object.fromEntries(
        (await countYards(query, signal)).map((each) => [each.yard_id, each.count]),
      ),
    enabled: fetchedAt !== undefined,
    placeholderData: keepPreviousData,
    refetchOnReconnect: true,
  }).data;
}
