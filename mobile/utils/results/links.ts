import * as z from '@junkyard/contract/zod';
import type { Href } from 'expo-router';
import type { SearchCriteria } from '@/utils/search/criteria';
import { resultFiltersSchema, searchedFilters, type ResultFilters } from './filters';

/** A list of a search's vehicles with filters of its own, which leaves the search's as they are. */
export function sideListHref(searchId: string, filters: ResultFilters): Href {
  return { pathname: '/results/[id]', params: { id: searchId, filters: JSON.stringify(filters) } };
}

/** Anyone can write a link, so what cannot be read counts as absent. */
export function filtersFromLink(text: string | undefined): ResultFilters | undefined {
  try {
    return resultFiltersSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export type SideListParams = { yard?: string; range?: string; filters?: string };

/** `yard` and `range` come from the map, which counts the search as it was submitted. */
export function sideListFilters(
  criteria: SearchCriteria,
  params: SideListParams,
  radiusKm: number,
): ResultFilters | undefined {
  const yardId = z.uuid().safeParse(params.yard).data;
  const searched = criteria.yard_ids;
  if (yardId !== undefined && (searched.length === 0 || searched.includes(yardId))) {
    return { ...searchedFilters(criteria), yard_ids: [yardId] };
  }
  if (params.range === '1') return { ...searchedFilters(criteria), max_distance: radiusKm };
  return filtersFromLink(params.filters);
}
