import { ATTRIBUTES, type AttributeName, type AttributeValue } from './attributes';
import type { Point } from './distance';

/** For each attribute that is filtered, one value or several. An empty list is no filter. */
export type AttributeQuery = {
  [Name in AttributeName]?: AttributeValue<Name> | readonly AttributeValue<Name>[];
};

/** What a vehicle is, apart from where and when. It is also one entry of `any_of`. */
export interface ChoiceQuery extends AttributeQuery {
  make?: string;
  model?: string;
  year_from?: number;
  year_to?: number;
  related?: boolean;
  vin_prefix?: string;
  /** The attribute filters beside it also pass a vehicle for which the attribute is unknown. */
  or_unknown?: boolean;
}

/** Which vehicles: shared by `/vehicles`, `/vehicles/counts` and `/vehicles/summary`. */
export interface VehicleFilter extends ChoiceQuery {
  /** In place of make, model, years and `related`. The other filters apply to every entry. */
  any_of?: readonly ChoiceQuery[];
  /** Absent means every yard; an empty list means none. */
  yard_ids?: readonly string[];
  /** An ISO instant, inclusive. */
  added_since?: string;
  near?: Point;
  within_km?: number;
}

export const VEHICLE_SORTS = ['newest', 'distance', 'row', 'oldest', 'leaving', 'year'] as const;
export type VehicleSort = (typeof VEHICLE_SORTS)[number];

export interface CountQuery extends VehicleFilter {
  /** The instant that ages are measured from, so counts agree with the caller's labels. */
  now?: string;
}

export interface SummaryQuery extends CountQuery {
  /** With `any_of` it may be a list, one for each entry, with null for one never seen. */
  seen_seq?: number | readonly (number | null)[];
}

export interface VehicleQuery extends SummaryQuery {
  sort?: VehicleSort;
  page?: string;
  /** Adds the summary to a first page. Only that reads `now` and `seen_seq`. */
  summary?: boolean;
  /** Arrivals only, oldest first. */
  after_seq?: number;
  /** Arrivals only, oldest first. */
  first_seen_since?: string;
  /** These vehicles only, removed ones included. */
  ids?: readonly string[];
}

type Scalar = string | number | boolean;
type QueryValue = Scalar | readonly (Scalar | null)[] | readonly ChoiceQuery[] | Point | undefined;

function toParam(name: string, value: NonNullable<QueryValue>): string {
  if (typeof value !== 'object') return String(value);
  if ('lat' in value) return `${value.lat},${value.lng}`;
  if (name === 'any_of') return JSON.stringify((value as ChoiceQuery[]).map(toQueryParams));
  return (value as Scalar[]).join(',');
}

/** The wire form of a query: `any_of` is JSON, and other lists and points are joined with commas. */
export function toQueryParams<Query extends Partial<Record<keyof Query, QueryValue>>>(
  query: Query,
): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries<QueryValue>(query)) {
    // No yards are a filter that finds nothing. No attribute values or entries are no filter.
    const isNoFilter =
      Array.isArray(value) && value.length === 0 && (name in ATTRIBUTES || name === 'any_of');
    if (value !== undefined && !isNoFilter) params[name] = toParam(name, value);
  }
  return params;
}

/** Carries `near`, since proxies log addresses and not headers. */
export const NEAR_HEADER = 'Junkyard-Near';

/** A query's parameters as they are sent, with the position kept out of the address. */
export function moveNearToHeader({ near, ...params }: Record<string, string> = {}): {
  params: Record<string, string>;
  headers: Record<string, string>;
} {
  return { params, headers: near === undefined ? {} : { [NEAR_HEADER]: near } };
}
