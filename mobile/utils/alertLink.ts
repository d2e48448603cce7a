import {
  FIRST_SEARCH_YEAR,
  MAX_NAME_LENGTH,
  MAX_YARD_IDS,
  toQueryParams,
} from '@junkyard/contract';
import type { Href } from 'expo-router';
import * as z from '@junkyard/contract/zod';
import { toVehicleFilter, type SearchCriteria } from './criteria';
import { lastSearchYear } from './formOptions';

/** The Alert Editor, filled in with `criteria`. */
export function newAlertHref(criteria: SearchCriteria): Href {
  return { pathname: '/alert/new', params: toQueryParams(toVehicleFilter(criteria)) };
}

const nameParam = z.string().trim().min(1).max(MAX_NAME_LENGTH).nullable().catch(null);
const yardIdsParam = z
  .string()
  .transform((ids) => [...new Set(ids.split(','))])
  .pipe(z.array(z.uuid()).max(MAX_YARD_IDS))
  .catch([]);

/** Anyone can write a link, so a value that the form could not hold leaves its field empty. */
export function criteriaFromLink(params: Record<string, unknown>, now: number): SearchCriteria {
  const yearParam = z.coerce
    .number()
    .int()
    .min(FIRST_SEARCH_YEAR)
    .max(lastSearchYear(now))
    .nullable()
    .catch(null);
  const make = nameParam.parse(params.make);
  return {
    make,
    model: make === null ? null : nameParam.parse(params.model),
    year_from: yearParam.parse(params.year_from),
    year_to: yearParam.parse(params.year_to),
    yard_ids: yardIdsParam.parse(params.yard_ids),
    related: params.related === 'true',
  };
}
