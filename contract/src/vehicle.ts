import * as z from '@junkyard/contract/zod';
import { attributeCountsSchema, attributeFields, mapAttributes } from './attributes';
import { COLOR_NAMES } from './colors';
import { countSchema, instantSchema, listOf } from './common';

export const vehicleSchema = z.object({
  id: z.uuid(),
  yard_id: z.uuid(),
  make: z.string(),
  model: z.string(),
  year: z.int(),
  trim: z.nullable(z.string()),
  ...attributeFields,
  from_vin: z._default(z.array(z.string()), []).check(z.describe('The fields that the VIN gave')),
  vin: z.nullable(z.string()),
  row_label: z.nullable(z.string()),
  added_at: instantSchema.check(
    z.describe("The start of the day it was added, in the yard's zone"),
  ),
  removed_at: z.nullable(instantSchema),
  image_url: z.nullable(z.string()).check(z.describe('An https address')),
  listed_as: z.string().check(z.describe("The yard's own words for the make and model")),
  stock_number: z.nullable(z.string()),
  engine: z.nullable(z.string()),
  transmission: z.nullable(z.string()),
  first_seen_at: instantSchema,
  added_known: z.boolean().check(z.describe('False when `added_source` is `unknown`')),
  added_source: z
    .enum(['yard', 'first_seen', 'unknown'])
    .check(z.describe('Where `added_at` comes from')),
  is_arrival: z.boolean().check(z.describe("False for the vehicles of a yard's first import")),
  seq: countSchema.check(z.describe('Rises in the order in which vehicles were committed')),
  arrival_seq: z
    ._default(countSchema, 0)
    .check(z.describe('The `seq` of its arrival or latest correction. It stays when it returns')),
  match: z
    .optional(z.enum(['family', 'related']))
    .check(
      z.describe(
        'Absent for an exact match. `family`: listed without the variant that was asked for. ' +
          '`related`: another model on the same platform',
      ),
    ),
  choices: z
    .optional(z.array(countSchema))
    .check(z.describe('With `any_of`: the entries that it matches, counted from 0')),
});
export type Vehicle = z.infer<typeof vehicleSchema>;

export const yardCountSchema = z.object({
  yard_id: z.uuid(),
  count: countSchema,
  new_count: countSchema,
  by_vehicle: z._default(z.array(countSchema), []).check(z.describe('For each entry of `any_of`')),
});
export type YardCount = z.infer<typeof yardCountSchema>;
export const yardCountListSchema = listOf(yardCountSchema);

/** What a list's header and chips show. A count for a filter's choices ignores that filter. */
export const vehicleSummarySchema = z.object({
  total: countSchema,
  total_anywhere: countSchema.check(z.describe('The total without `within_km`')),
  new_count: countSchema,
  related_count: countSchema.check(
    z.describe('How many of the total match only as related vehicles'),
  ),
  unseen_count: countSchema.check(
    z.describe('Arrivals in the total with a `seq` above `seen_seq`'),
  ),
  added_within: z
    .object({ any: countSchema, 1: countSchema, 7: countSchema, 30: countSchema })
    .check(z.describe('Totals for each choice of days, without `added_since`')),
  colors: z
    .array(z.object({ name: z.enum(COLOR_NAMES), count: countSchema }))
    .check(z.describe('Totals for each known color, without `color`')),
  attributes: z
    ._default(attributeCountsSchema, () => mapAttributes(() => []))
    .check(
      z.describe("Totals for each value, without that attribute's own filter. Null is unknown"),
    ),
  unknown_count: z
    ._default(countSchema, 0)
    .check(z.describe('The vehicles that `or_unknown=true` would add, or has added')),
  leaving_count: z
    ._default(countSchema, 0)
    .check(z.describe("How many of the total have reached their yard's `leaving_after_days`")),
  vehicles: z
    ._default(z.array(z.object({ count: countSchema, unseen_count: countSchema })), [])
    .check(z.describe('For each entry of `any_of`')),
});
export type VehicleSummary = z.infer<typeof vehicleSummarySchema>;

export const vehiclePageSchema = z.extend(listOf(vehicleSchema), {
  total: countSchema,
  next_page: z.nullable(z.string()),
  head_seq: countSchema.check(
    z.describe('The highest `seq` committed when the first page was read'),
  ),
  summary: z
    .optional(vehicleSummarySchema)
    .check(z.describe('On a first page, with `summary=true`')),
});
export type VehiclePage = z.infer<typeof vehiclePageSchema>;
