import type { Point, YardCount } from '@junkyard/contract';
import {
  keepPreviousData,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useMemo } from 'react';
import { currentTime } from '@/services/clock';
import { getYardCounts } from '@/services/repositories/vehicles';
import {
  BLANK_CRITERIA,
  criteriaKey,
  toVehicleFilter,
  type SearchCriteria,
} from '@/utils/search/criteria';
import { ApiFailure } from '@/utils/failure';
import { toMapYards, type MapYard } from '@/utils/map/mapYards';
import { useOffline } from '@/hooks/shell/useOffline';
import { useYards } from '@/hooks/location/useYards';

const OFFLINE = new ApiFailure('offline');

interface MapYards {
  /** Null until the yards and their counts have come. */
  entries: MapYard[] | null;
  /** The counts are still those of the criteria before. */
  recounting: boolean;
  failure: Error | null;
  retry: () => void;
}

/** Counted afresh each time that the map is shown, and never while it is hidden. */
function useCounts(criteria: SearchCriteria, shown: boolean): UseQueryResult<YardCount[]> {
  return useQuery({
    queryKey: ['yardCounts', criteriaKey(criteria)],
    queryFn: ({ signal }) => {
      const now = new Date(currentTime()).toISOString();
      return getYardCounts({ ...toVehicleFilter(criteria), now }, signal);
    },
    enabled: shown,
    staleTime: 0,
    refetchOnWindowFocus: true,
    refetchOnReconnect: true,
    placeholderData: keepPreviousData,
  });
}

/** Every yard with its counts. No request depends on the place or the radius, or spends a search. */
export function useMapYards(criteria: SearchCriteria, origin: Point | null): MapYards {
  const shown = useIsFocused();
  const offline = useOffline();
  const { byId, known, failure, refresh } = useYards();
  const matching = useCounts(criteria, shown);
  const totals = useCounts(BLANK_CRITERIA, shown);

  const refreshYards = useEffectEvent(refresh);
  useEffect(() => {
    if (shown) refreshYards();
  }, [shown]);

  const { yard_ids } = criteria;
  const entries = useMemo(() => {
    if (!known || !matching.data || !totals.data) return null;
    const active = Object.values(byId).filter((yard) => yard.active);
    return toMapYards(active, matching.data, totals.data, origin, yard_ids);
  }, [byId, known, matching.data, totals.data, origin, yard_ids]);

  const client = useQueryClient();
  const retry = useCallback(() => {
    refresh();
    void client.refetchQueries(
      { queryKey: ['yardCounts'], type: 'active' },
      { cancelRefetch: false },
    );
  }, [client, refresh]);

  return {
    entries,
    recounting: matching.isPlaceholderData,
    failure: offline ? OFFLINE : (matching.error ?? totals.error ?? failure),
    retry,
  };
}
