import type { Vehicle, VehiclePage, VehicleQuery } from '@junkyard/contract';
import type { InfiniteData } from '@tanstack/react-query';
import { queryClient } from '@/services/queryClient';
import { fetchFirstPage, listParams, type FirstPage, type ResultList } from './resultList';

/** The parameter of each page but the first is its whole query. */
export interface ListPages extends InfiniteData<VehiclePage, VehicleQuery | null> {
  pages: [FirstPage, ...VehiclePage[]];
}

export const LISTS_KEY = 'result-lists';

/** Each search has its own pages, so a cached list never stands in for a new search. */
export function listKey(list: ResultList): readonly unknown[] {
  return [LISTS_KEY, list.id, listParams(list)];
}

export function asPages(first: FirstPage): ListPages {
  return { pages: [first], pageParams: [null] };
}

const notYetShown = new WeakSet<FirstPage>();

export function cacheNewSearch(list: ResultList, first: FirstPage): void {
  notYetShown.add(first);
  queryClient.setQueryData(listKey(list), asPages(first));
}

/** Not a refetch, which would ask again for every page that was scrolled through. */
export async function reloadList(list: ResultList): Promise<void> {
  const first = await fetchFirstPage(list);
  await queryClient.cancelQueries({ queryKey: listKey(list), exact: true });
  queryClient.setQueryData(listKey(list), asPages(first));
}

/** A list from the cache may lack the latest vehicles. With no signal, it stays as it was. */
export function catchUpList(list: ResultList): void {
  const cached = queryClient.getQueryData<ListPages>(listKey(list))?.pages[0];
  if (cached && !notYetShown.delete(cached)) reloadList(list).catch(() => undefined);
}

/** A vehicle as one of this search's lists has it. */
export function findListedVehicle(searchId: string | undefined, id: string): Vehicle | undefined {
  return queryClient
    .getQueriesData<ListPages | null>({ queryKey: [LISTS_KEY, searchId] })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((vehicle) => vehicle.id === id);
}
