import type { ColorName } from './colors';
import type { Point } from './distance';

/** Which cars: shared by `/vehicles`, `/vehicles/counts` and `/vehicles/summary`. */
export interface VehicleFilter {
  make?: string;
  model?: string;
  year_from?: number;
  year_to?: number;
  /** Absent means every yard; an empty list means none. */
  yard_ids?: readonly string[];
  color?: ColorName;
  related?: boolean;
  /** An ISO instant, inclusive. */
  added_since?: string;
  near?: Point;
  within_km?: number;
}

export type VehicleSort = 'newest' | 'distance';

export interface VehicleQuery extends VehicleFilter {
  sort?: VehicleSort;
  page?: string;
  /** Arrivals only, oldest first. */
  after_seq?: number;
  /** Arrivals only, oldest first. */
  first_seen_since?: string;
  /** These cars only, removed ones included. */
  ids?: readonly string[];
}

export interface CountQuery extends VehicleFilter {
  /** The instant that ages are measured from, so counts agree with the caller's labels. */
  now?: string;
}

export interface SummaryQuery extends CountQuery {
  seen_seq?: number;
}

type QueryValue = string | number | boolean | readonly string[] | Point | undefined;

/** The wire form of a query: lists and points are joined with commas. */
export function toQueryParams<Query extends Partial<Record<keyof Query, QueryValue>>>(
  query: Query,
): Record<string, string> {
  const params: Record<string, string> = {};
  for (const [name, value] of Object.entries<QueryValue>(query)) {
    if (value === undefined) continue;
    if (typeof value !== 'object') params[name] = String(value);
    else params[name] = 'lat' in value ? `${value.lat},${value.lng}` : value.join(',');
  }
  return params;
}
