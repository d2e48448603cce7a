import type { VehicleSummary } from '@junkyard/contract';
import { useEffect, useMemo } from 'react';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useYards } from '@/hooks/location/useYards';
import { useNow } from '@/hooks/shell/useNow';
import { useLocationStore, type UserPlace } from '@/store/location/locationStore';
import { useMyCarStore } from '@/store/myCars/myCarStore';
import type { SearchRecord } from '@/store/search/searchStore';
import {
  activeFilters,
  addedWithinChoices,
  type ActiveFilter,
  type AddedWithinChoice,
} from '@/utils/results/filterChips';
import { usableFilters, type ResultFilters } from '@/utils/results/filters';
import { shownChoices, type ShownChoices } from '@/utils/results/shownVehicles';
import { shortNames } from '@/utils/results/vehicleNames';
import { useListPages, type PagedList } from './useListPages';
import { useHasAged, useListUpdate } from './useListUpdate';

export interface Results {
  /** The search, with the filters and the place that apply to it. */
  list: SearchRecord & { place: UserPlace | null };
  now: number;
  shown: ShownChoices;
  /** A short name for each searched vehicle. */
  vehicleNames: string[];
  active: ActiveFilter[];
  dateChoices: AddedWithinChoice[];
  change: (change: Partial<ResultFilters>) => void;
  pages: PagedList;
  /** The counts of the vehicles on show. Undefined until they have come. */
  summary: VehicleSummary | undefined;
  /** The counts that depend on age are of an earlier day than the labels. */
  hasAged: boolean;
  /** What has changed on the server since, such as "2 arrived". */
  update: string | null;
  /** The vehicles have come, but not their yards. */
  yardsFailure: Error | null;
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
  const yards = useYards();
  const unit = useDistanceUnit();
  const place = useLocationStore((state) => state.place);
  const myCars = useMyCarStore((state) => state.cars);
  useRadiusAsFilter(search, setFilters);

  const { criteria } = search;
  const filters = useMemo(() => usableFilters(search.filters, place), [search.filters, place]);
  const shown = useMemo(() => shownChoices(criteria, filters), [criteria, filters]);
  const vehicleNames = useMemo(
    () => shortNames(criteria.vehicles, filters.own_attributes, myCars),
    [criteria, filters, myCars],
  );
  const list = { ...search, filters, place };
  const pages = useListPages(list);
  const hasAged = useHasAged(list, pages, yards.byId, now);
  const lacksYard = pages.vehicles.some(({ yard_id }) => !(yard_id in yards.byId));

  return {
    list,
    now,
    shown,
    vehicleNames,
    active: activeFilters(filters, { yards: yards.byId, unit, vehicleNames }),
    dateChoices: addedWithinChoices(
      filters.added_within_days,
      hasAged ? undefined : pages.lastSummary,
    ),
    change: (change) => setFilters({ ...filters, ...change }),
    pages,
    summary: pages.first?.summary,
    hasAged,
    update: useListUpdate(pages),
    yardsFailure: useMissingYards(lacksYard),
  };
}

/** Asks for the yards when a vehicle's own is not known, and gives the failure of that. */
function useMissingYards(isMissing: boolean): Error | null {
  const { failure, refresh } = useYards();
  useEffect(() => {
    if (isMissing) refresh();
    // eslint-disable-next-line react-hooks/exhaustive-deps -- only once, or a failure would loop
  }, [isMissing]);
  return isMissing ? failure : null;
}
