import { lastAgeTick, type VehicleSummary } from '@junkyard/contract';
import { useQueries } from '@tanstack/react-query';
import { summaryOptions } from '@/services/summaries';
import { useLocationStore } from '@/store/locationStore';
import type { SearchCriteria } from '@/utils/criteria';
import {
  narrowedCriteria,
  startingFilters,
  toVehicleQuery,
  type ResultFilters,
} from '@/utils/resultFilters';
import { totalsLine } from '@/utils/results/headline';
import { loosenings, widenings, type Loosening, type Widening } from '@/utils/results/waysOut';
import { useDistanceUnit } from './useDistanceUnit';
import { useGenerations } from './useGenerations';
import type { Results } from './useResults';

interface WaysOut {
  free: (Loosening & { total: number })[];
  /** `finds` is the headline that the new search will have. */
  paid: (Widening & { finds: string })[];
}

/** What would find a car where this list has none. A new search must find more than a free way. */
export function useWaysOut({ search, filters, active, place, now }: Results): WaysOut {
  const unit = useDistanceUnit();
  const radiusKm = useLocationStore((state) => state.radiusKm);
  const criteria = narrowedCriteria(search.criteria, filters);
  const looser = loosenings(filters, active);
  const wider = widenings(criteria, useGenerations(criteria.make, criteria.model));
  const tick = lastAgeTick(now);
  const starting = (of: SearchCriteria): ResultFilters => startingFilters(of, place, radiusKm);
  const count = (of: SearchCriteria, within = starting(of)): ReturnType<typeof summaryOptions> =>
    summaryOptions(search.id, toVehicleQuery(of, within, place, tick), tick);
  const [own, ...counts]: (VehicleSummary | undefined)[] = useQueries({
    queries: [
      count(criteria),
      ...wider.map((way) => count(way.criteria)),
      ...looser.map((way) => count(search.criteria, way.filters)),
    ],
  }).map(({ data }) => data);
  return {
    free: looser
      .map((way, index) => ({ ...way, total: counts[wider.length + index]?.total ?? 0 }))
      .filter(({ total }) => total > 0),
    paid: wider.flatMap((way, index) => {
      const found = counts[index];
      if (!own || !found || found.total_anywhere <= own.total_anywhere) return [];
      const maxKm = starting(way.criteria).max_distance;
      return { ...way, finds: totalsLine(found.total, found.total_anywhere, maxKm, unit) };
    }),
  };
}
