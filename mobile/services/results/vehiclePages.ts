import {
  toQueryParams,
  type Vehicle,
  type VehiclePage,
  type VehicleQuery,
} from '@junkyard/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/services/queryClient';
import { getVehiclePage } from '@/services/repositories/vehicles';
import { refreshSummaries } from './summaries';

export type VehiclePages = InfiniteData<VehiclePage, string | undefined>;

/** Each search has its own pages, so a cached list never stands in for a new search. */
export function vehiclePagesKey(searchId: string, query: VehicleQuery): readonly unknown[] {
  return ['vehicle-pages', searchId, toQueryParams(query)];
}

function cacheFirstPage(searchId: string, query: VehicleQuery, page: VehiclePage): void {
  queryClient.setQueryData<VehiclePages>(vehiclePagesKey(searchId, query), {
    pages: [page],
    pageParams: [undefined],
  });
}

const notYetShown = new WeakSet<VehiclePage>();

export function cacheNewSearch(searchId: string, query: VehicleQuery, page: VehiclePage): void {
  notYetShown.add(page);
  cacheFirstPage(searchId, query, page);
}

/** Not a refetch, which would ask again for every page that was scrolled through. */
export async function reloadList(searchId: string, query: VehicleQuery): Promise<void> {
  const page = await getVehiclePage(query);
  await queryClient.cancelQueries({ queryKey: vehiclePagesKey(searchId, query), exact: true });
  cacheFirstPage(searchId, query, page);
  refreshSummaries(searchId);
}

/** A list from the cache may lack the latest cars. With no signal, it stays as it was loaded. */
export function catchUpList(searchId: string, query: VehicleQuery): void {
  const cached = queryClient.getQueryData<VehiclePages>(vehiclePagesKey(searchId, query))?.pages[0];
  if (cached && !notYetShown.delete(cached)) reloadList(searchId, query).catch(() => undefined);
}

/** A car as one of this search's lists has loaded it. */
export function findListedVehicle(searchId: string | undefined, id: string): Vehicle | undefined {
  return queryClient
    .getQueriesData<VehiclePages>({ queryKey: ['vehicle-pages', searchId] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((vehicle) => vehicle.id === id);
}
