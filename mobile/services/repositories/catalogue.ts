import {
  attributeOptionsSchema,
  generationListSchema,
  nameListSchema,
  suggestionListSchema,
  toQueryParams,
  type AttributeOptions,
  type ChoiceQuery,
  type Generation,
  type NameCount,
  type Suggestion,
} from '@junkyard/contract';
import { callApi } from '@/services/http';

export interface NameScope {
  /** Also the catalogue's names that no yard has now. */
  all?: boolean;
  yard_ids?: readonly string[];
}

/** The models of `make`, or without one the makes. */
export async function getNames(make: string | null, scope: NameScope): Promise<NameCount[]> {
  const params = toQueryParams({ ...scope, make: make ?? undefined });
  const path = make === null ? '/makes' : '/models';
  return (await callApi({ path, params, schema: nameListSchema })).items;
}

export async function getSuggestions(q: string, signal?: AbortSignal): Promise<Suggestion[]> {
  return (await callApi({ path: '/suggest', params: { q }, schema: suggestionListSchema, signal }))
    .items;
}

export async function getGenerations(make: string, model: string): Promise<Generation[]> {
  const params = { make, model };
  return (await callApi({ path: '/generations', params, schema: generationListSchema })).items;
}

export function getAttributeOptions(vehicle: ChoiceQuery): Promise<AttributeOptions> {
  const params = toQueryParams(vehicle);
  return callApi({ path: '/attributes', params, schema: attributeOptionsSchema });
}
