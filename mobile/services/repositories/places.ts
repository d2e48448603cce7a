import { placeListSchema, toQueryParams, type Place, type Point } from '@junkyard/contract';
import { callApi } from '@/services/http';

/** By typed text, the town that names a point, or the towns that label a map around one. */
type PlaceQuery = { q: string } | { near: Point } | { around: Point };

export async function getPlaces(query: PlaceQuery, signal?: AbortSignal): Promise<Place[]> {
  // In the body, since a proxy logs addresses.
  const request = { method: 'POST', path: '/geocode', body: toQueryParams(query) } as const;
  return (await callApi({ ...request, schema: placeListSchema, signal })).items;
}
