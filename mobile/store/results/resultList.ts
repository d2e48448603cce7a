import {
  lastAgeTick,
  toQueryParams,
  type Point,
  type Vehicle,
  type VehiclePage,
  type VehicleQuery,
  type YardCount,
} from '@junkyard/contract';
import { currentTime } from '@/services/clock';
import { getVehiclePage, getYardCounts } from '@/services/repositories/vehicles';
import { refreshYards, useYardStore } from '@/store/location/yardStore';
import type { ResultFilters } from '@/utils/results/filters';
import { seenSeqQuery, toVehicleQuery } from '@/utils/results/query';
import type { SearchCriteria } from '@/utils/search/criteria';
import { waitAtMost } from '@/utils/waitAtMost';

/** The view by yard fetches this many at once. Its counts cover the rest, which are a tap away. */
export const MOST_VEHICLES_BY_YARD = 500;
const YARDS_WAIT_MS = 300;

/** A search under one set of filters. */
export interface ResultList {
  id: string;
  criteria: SearchCriteria;
  filters: ResultFilters;
  seen_seqs: readonly (number | null)[];
  place: Point | null;
}

/** A list's first vehicles and all of its counts, read together so that they agree. */
export interface FirstPage extends VehiclePage {
  /** What was asked. Later pages and later counts ask the same. */
  query: VehicleQuery;
  fetched_at: number;
  /** In the view by yard. */
  yard_counts?: YardCount[];
}

/** The list's query at `now`, with ages measured as its labels measure them. */
export function listQuery(list: ResultList, now: number): VehicleQuery {
  const { criteria, filters, place, seen_seqs } = list;
  const tick = lastAgeTick(now);
  const yards = Object.values(useYardStore.getState().yards).filter(({ active }) => active);
  const timezones = [...new Set(yards.map(({ timezone }) => timezone))];
  return {
    ...toVehicleQuery(criteria, filters, place, tick, timezones),
    now: new Date(tick).toISOString(),
    seen_seq: seenSeqQuery(criteria, filters, seen_seqs),
  };
}

/** What tells one list of a search from another, at any time. */
export function listParams({ criteria, filters, place }: ResultList): Record<string, string> {
  return { ...toQueryParams(toVehicleQuery(criteria, filters, place, 0)), view: filters.view };
}

export function countYards(query: VehicleQuery, signal?: AbortSignal): Promise<YardCount[]> {
  return getYardCounts({ ...query, sort: undefined, seen_seq: undefined } as VehicleQuery, signal);
}

async function withEveryYard(first: FirstPage, signal?: AbortSignal): Promise<FirstPage> {
  const items: Vehicle[] = [...first.items];
  let page = first.next_page;
  while (page !== null && items.length < MOST_VEHICLES_BY_YARD) {
    const next = await getVehiclePage({ ...first.query, page }, signal);
    items.push(...next.items);
    page = next.next_page;
  }
  return { ...first, items, next_page: null, yard_counts: await countYards(first.query, signal) };
}

export async function fetchFirstPage(list: ResultList, signal?: AbortSignal): Promise<FirstPage> {
  const fetched_at = currentTime();
  const query = listQuery(list, fetched_at);
  // A card tells how fresh its yard's list is, so the yards must be no older than the vehicles.
  const [page] = await Promise.all([
    getVehiclePage({ ...query, summary: true }, signal),
    waitAtMost(YARDS_WAIT_MS, refreshYards()),
  ]);
  const first = { ...page, query, fetched_at };
  return list.filters.view === 'yards' ? withEveryYard(first, signal) : first;
}
