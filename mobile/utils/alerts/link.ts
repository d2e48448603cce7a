import {
  ATTRIBUTE_NAMES,
  ATTRIBUTES,
  FIRST_SEARCH_YEAR,
  MAX_NAME_LENGTH,
  MAX_VIN_PREFIX,
  MIN_VIN_PREFIX,
  MAX_YARD_IDS,
  toQueryParams,
  type AttributeFilters,
} from '@junkyard/contract';
import type { Href } from 'expo-router';
import * as z from '@junkyard/contract/zod';
import { criteriaFor, toVehicleFilter, type SearchCriteria } from '@/utils/search/criteria';
import { lastSearchYear } from '@/utils/search/formOptions';

/** The Alert Editor, filled in with `criteria`. */
export function newAlertHref(criteria: SearchCriteria): Href {
  return { pathname: '/alert/new', params: toQueryParams(toVehicleFilter(criteria)) };
}

const nameParam = z.catch(
  z.nullable(z.string().check(z.trim(), z.minLength(1), z.maxLength(MAX_NAME_LENGTH))),
  null,
);
const commaList = z.pipe(
  z.string(),
  z.transform((text) => [...new Set(text.split(','))]),
);
const yardIdsParam = z.catch(
  z.pipe(commaList, z.array(z.uuid()).check(z.maxLength(MAX_YARD_IDS))),
  [],
);
const vinPrefixParam = z.catch(
  z.nullable(
    z.string().check(z.regex(new RegExp(`^[A-Z0-9]{${MIN_VIN_PREFIX},${MAX_VIN_PREFIX}}$`, 'i'))),
  ),
  null,
);

function attributesFromLink(params: Record<string, unknown>): AttributeFilters {
  const filters = ATTRIBUTE_NAMES.flatMap((name) => {
    const { schema } = ATTRIBUTES[name];
    const values = (commaList.safeParse(params[name]).data ?? [])
      .filter(Boolean)
      .flatMap((text) => schema.safeParse(text).data ?? schema.safeParse(Number(text)).data ?? []);
    return values.length > 0 ? [[name, values]] : [];
  });
  return Object.fromEntries(filters) as AttributeFilters;
}

/** Anyone can write a link, so a value that the form could not hold leaves its field empty. */
export function criteriaFromLink(params: Record<string, unknown>, now: number): SearchCriteria {
  const year = z.int().check(z.gte(FIRST_SEARCH_YEAR), z.lte(lastSearchYear(now)));
  const yearParam = z.catch(z.nullable(z.pipe(z.coerce.number(), year)), null);
  const make = nameParam.parse(params.make);
  const choice = {
    make,
    model: make === null ? null : nameParam.parse(params.model),
    year_from: yearParam.parse(params.year_from),
    year_to: yearParam.parse(params.year_to),
    related: params.related === 'true',
    attributes: attributesFromLink(params),
    vin_prefix: vinPrefixParam.parse(params.vin_prefix),
  };
  return criteriaFor(choice, yardIdsParam.parse(params.yard_ids));
}
