import { lastAgeTick, vehicleAge, type Yard } from '@junkyard/contract';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo } from 'react';
import { getVehicleSummary } from '@/services/repositories/vehicles';
import { reloadList } from '@/store/results/listCache';
import type { ResultList } from '@/store/results/resultList';
import { describeUpdate } from '@/utils/results/headline';
import type { PagedList } from './useListPages';

const JUST_FETCHED_MS = 5000;
const CHECK_EVERY_MS = 5 * 60_000;

/** What has changed on the server since the list was fetched, in words; else null. */
export function useListUpdate({ key, first }: PagedList): string | null {
  const { data } = useQuery({
    queryKey: ['list-update', key, first?.fetched_at],
    queryFn: first
      ? async ({ signal }) => {
          const asked = { ...first.query, sort: undefined, seen_seq: first.head_seq };
          return describeUpdate(first.total, await getVehicleSummary(asked, signal));
        }
      : skipToken,
    initialData: null,
    // So it also asks on the way back from a vehicle's details.
    enabled: useIsFocused(),
    staleTime: JUST_FETCHED_MS,
    refetchInterval: CHECK_EVERY_MS,
    refetchOnWindowFocus: 'always',
    refetchOnReconnect: 'always',
  });
  return data ?? null;
}

/**
 * Whether a vehicle has grown a day older since the list was counted. Its label has moved on and
 * the counts have not, so the list is fetched again.
 */
export function useHasAged(
  list: ResultList,
  { first, vehicles }: PagedList,
  yards: Record<string, Yard>,
  now: number,
): boolean {
  const tick = lastAgeTick(now);
  const countedAt = lastAgeTick(first?.fetched_at ?? now);
  const hasAged = useMemo(
    () =>
      tick !== countedAt &&
      vehicles.some((vehicle) => {
        const zone = yards[vehicle.yard_id]?.timezone;
        return vehicleAge(vehicle, tick, zone) !== vehicleAge(vehicle, countedAt, zone);
      }),
    [vehicles, yards, tick, countedAt],
  );
  const reload = useEffectEvent(() => void reloadList(list).catch(() => undefined));
  useEffect(() => {
    if (hasAged) reload();
  }, [hasAged, tick]);
  return hasAged;
}
