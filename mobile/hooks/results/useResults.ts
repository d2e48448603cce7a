import { isAgeWithin, lastAgeTick, vehicleAge, type VehicleSummary } from '@junkyard/contract';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { refreshSummaries, summaryOptions } from '@/services/results/summaries';
import { catchUpList } from '@/services/results/vehiclePages';
import { useLocationStore, type UserPlace } from '@/store/location/locationStore';
import type { SearchRecord } from '@/store/search/searchStore';
import { toVehicleQuery, type ResultFilters } from '@/utils/results/filters';
import { activeFilters, type ActiveFilter } from '@/utils/results/filterChips';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useNow } from '@/hooks/shell/useNow';
import { useVehiclePages, type PagedVehicles } from './useVehiclePages';
import { useYards } from '@/hooks/location/useYards';

export interface Results {
  search: SearchRecord;
  now: number;
  place: UserPlace | null;
  filters: ResultFilters;
  active: ActiveFilter[];
  change: (change: Partial<ResultFilters>) => void;
  pages: PagedVehicles;
  summary: VehicleSummary | undefined;
  /** Outlasts a change of filter, so that chips keep their width under the finger. */
  lastSummary: VehicleSummary | undefined;
  /** The cars have come, but not their counts or their yards. `pages.retry` asks again. */
  incomplete: Error | null;
}

type SetFilters = (filters: ResultFilters) => void;

/** A radius or a first location that is set while a list is open becomes its distance limit. */
function useRadiusAsFilter({ criteria, filters }: SearchRecord, setFilters: SetFilters): void {
  useEffect(() => {
    if (criteria.yard_ids.length > 0 && filters.max_distance === null) return;
    return useLocationStore.subscribe(({ place, radiusKm }, before) => {
      if (place && (before.place === null || before.radiusKm !== radiusKm)) {
        setFilters({ ...filters, max_distance: radiusKm });
      }
    });
  }, [criteria, filters, setFilters]);
}

export function useResults(search: SearchRecord, setFilters: SetFilters): Results {
  const now = useNow();
  const tick = lastAgeTick(now);
  const { byId, failure: yardsFailure, refresh: refreshYards } = useYards();
  const unit = useDistanceUnit();
  const place = useLocationStore((state) => state.place);
  const { id, criteria } = search;
  const filters: ResultFilters = place
    ? search.filters
    : { ...search.filters, max_distance: null, sort: 'newest' };
  useRadiusAsFilter(search, setFilters);

  // The date filter's instant holds still, or the list would reload under the reader. It moves
  // when a car on the list has outgrown the filter, and when the clock is set back.
  const [askedAt, setAskedAt] = useState(tick);
  const query = toVehicleQuery(criteria, filters, place, askedAt);
  const pages = useVehiclePages(id, query);
  const onListShown = useEffectEvent(() => catchUpList(id, query));
  useEffect(() => onListShown(), [pages.key]);
  const days = filters.added_within_days;
  const outgrown =
    days !== null && pages.vehicles.some((car) => !isAgeWithin(vehicleAge(car, now), days));
  if (tick !== askedAt && (days === null || outgrown || tick < askedAt)) setAskedAt(tick);

  const { data, error, isPlaceholderData } = useQuery({
    ...summaryOptions(id, toVehicleQuery(criteria, filters, place, tick), tick, search.seen_seq),
    placeholderData: keepPreviousData,
  });

  const unknownYard = pages.vehicles.find((car) => !(car.yard_id in byId))?.yard_id;
  useEffect(() => {
    if (unknownYard !== undefined) refreshYards();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- once a yard, or a failure would loop
  }, [unknownYard]);

  const missing = error ?? (unknownYard === undefined ? null : yardsFailure);
  const retry = (): void => {
    if (pages.failure) pages.retry();
    if (unknownYard !== undefined) refreshYards();
    refreshSummaries(id);
  };

  return {
    search,
    now,
    place,
    filters,
    active: activeFilters(filters, byId, unit),
    change: (change) => setFilters({ ...filters, ...change }),
    pages: { ...pages, retry },
    summary: isPlaceholderData ? undefined : data,
    lastSummary: data,
    incomplete: pages.total === undefined || pages.failure ? null : missing,
  };
}
