import { lastAgeTick, type VehicleSummary } from '@junkyard/contract';
import { useQueries } from '@tanstack/react-query';
import { summaryOptions } from '@/services/results/summaries';
import { useLocationStore } from '@/store/location/locationStore';
import type { SearchCriteria } from '@/utils/search/criteria';
import {
  narrowedCriteria,
  startingFilters,
  toVehicleQuery,
  type ResultFilters,
} from '@/utils/results/filters';
import { totalsLine } from '@/utils/results/headline';
import {
  likelyWidenings,
  loosenings,
  widenings,
  type Loosening,
  type Widening,
} from '@/utils/results/widerSearches';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useGenerations } from '@/hooks/search/useGenerations';
import type { Results } from './useResults';

interface List {
  criteria: SearchCriteria;
  filters: ResultFilters;
}

function useCounts({ search, place, now }: Results, lists: List[]): (VehicleSummary | undefined)[] {
  const tick = lastAgeTick(now);
  const queries = lists.map(({ criteria, filters }) =>
    summaryOptions(search.id, toVehicleQuery(criteria, filters, place, tick), tick),
  );
  return useQueries({ queries }).map(({ data }) => data);
}

/** The filters that would show a car if they were dropped. */
export function useLoosenings(results: Results): (Loosening & { total: number })[] {
  const { criteria } = results.search;
  const ways = loosenings(results.filters, results.active);
  const counts = useCounts(
    results,
    ways.map(({ filters }) => ({ criteria, filters })),
  );
  return ways
    .map((way, index) => ({ ...way, total: counts[index]?.total ?? 0 }))
    .filter(({ total }) => total > 0);
}

/**
 * The new searches that find more than dropping a filter would. Long shots are only for an empty
 * list. `finds` is the headline that the search will have.
 */
export function useWidenings(results: Results): (Widening & { finds: string })[] {
  const { search, filters, place, pages } = results;
  const unit = useDistanceUnit();
  const radiusKm = useLocationStore((state) => state.radiusKm);
  const current = narrowedCriteria(search.criteria, filters);
  const generations = useGenerations(current.vehicles[0].make, current.vehicles[0].model);
  const ways = (pages.total === 0 ? widenings : likelyWidenings)(current, generations);
  const fresh = (criteria: SearchCriteria): List => ({
    criteria,
    filters: startingFilters(criteria, place, radiusKm),
  });
  const compared = ways.length === 0 ? [] : [current, ...ways.map((way) => way.criteria)];
  const [own, ...counts] = useCounts(results, compared.map(fresh));
  return ways.flatMap((way, index) => {
    const found = counts[index];
    if (!own || !found || found.total_anywhere <= own.total_anywhere) return [];
    const maxKm = fresh(way.criteria).filters.max_distance;
    return { ...way, finds: totalsLine(found.total, found.total_anywhere, maxKm, unit) };
  });
}
