import {
  toQueryParams,
  type Vehicle,
  type VehiclePage,
  type VehicleQuery,
} from '@junkyard/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from './queryClient';

export type VehiclePages = InfiniteData<VehiclePage, string | undefined>;

/** Each search has its own pages, so a cached list never stands in for a new search. */
export function vehiclePagesKey(searchId: string, query: VehicleQuery): readonly unknown[] {
  return ['vehicle-pages', searchId, toQueryParams(query)];
}

export function cacheFirstPage(searchId: string, query: VehicleQuery, page: VehiclePage): void {
  queryClient.setQueryData<VehiclePages>(vehiclePagesKey(searchId, query), {
    pages: [page],
    pageParams: [undefined],
  });
}

/** A car as one of this search's lists has loaded it. */
export function findListedVehicle(searchId: string | undefined, id: string): Vehicle | undefined {
  return queryClient
    .getQueriesData<VehiclePages>({ queryKey: ['vehicle-pages', searchId] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((vehicle) => vehicle.id === id);
}
