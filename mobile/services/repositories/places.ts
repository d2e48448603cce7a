import { placeListSchema, toQueryParams, type Place, type Point } from '@junkyard/contract';
import { callApi } from '@/services/http';

/** By typed text, the town that names a point, or the towns that label a map around one. */
type PlaceQuery = { q: string } | { near: Point } | { around: Point };

export async function getPlaces(query: PlaceQuery, signal?: AbortSignal): Promise<Place[]> {
  const params = toQueryParams(query);
  return (await callApi({ path: '/geocode', params, schema: placeListSchema, signal })).items;
}
