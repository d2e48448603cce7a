import {
  latitudeSchema,
  longitudeSchema,
  mapAttributes,
  MAX_NAME_LENGTH,
} from '@junkyard/contract';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { MAX_COLUMNS } from '../files/sheet';

export const MAX_VEHICLES_PER_YARD = 50_000;

export const MAX_ALIASES_PER_FILE = 5_000;
export const MAX_YARDS_PER_FILE = 5_000;
export const MAX_TEXT_LENGTH = 300;
export const MAX_LINK_LENGTH = 2_000;
const MAX_REASON_LENGTH = 1_000;
/** Yard software writes 1900 and 1901 for a year that nobody knows. */
export const FIRST_MODEL_YEAR = 1902;
const LAST_MODEL_YEAR = 2200;
/** Between the row, the space and the section in a row label. */
export const ROW_PART_SEPARATOR = ' · ';

// A lone surrogate is no text at all, and PostgreSQL refuses it in JSON.
const PRINTABLE = /^[^\p{Cc}\p{Cs}]*$/u;

const printable = (most: number): z.ZodString =>
  z.string().max(most).regex(PRINTABLE, 'must not hold control characters');
const name = printable(MAX_NAME_LENGTH);
const text = printable(MAX_TEXT_LENGTH);
const httpsLink = printable(MAX_LINK_LENGTH).regex(/^https:\/\/\S+$/, 'must be an https address');
// PostgreSQL has no year 0, and the app reads no year of five digits.
const ofOurTime = z.regex(/^(?:19|2\d)\d\d-/, 'must be in the years 1900 to 2999');
const day = z.iso.date().check(ofOurTime);
const instant = z.iso.datetime({ offset: true }).check(ofOurTime);

/** Counts first: `z.array().max()` would check each of millions of items before their number. */
export const listOf = <Item extends z.ZodType>(
  item: Item,
  most: number,
): z.ZodType<z.output<Item>[]> =>
  z
    .unknown()
    .refine(
      (given) => !Array.isArray(given) || given.length <= most,
      `may have up to ${most} items`,
    )
    .pipe(z.array(item));

/** One vehicle in a yard's own words. What the yard left blank is absent. */
export const listingSchema = z.object({
  year: z.int().min(FIRST_MODEL_YEAR).max(LAST_MODEL_YEAR),
  make: name.nullish(),
  model: name.nullish(),
  trim: text.nullish(),
  ...mapAttributes(() => text.nullish()),
  vin: text.nullish(),
  row_label: text.nullish(),
  stock_number: text.nullish(),
  engine: text.nullish(),
  transmission: text.nullish(),
  image_url: httpsLink.nullish(),
  /** A day of the yard's own calendar. */
  added_on: day.nullish(),
});
export type Listing = z.infer<typeof listingSchema>;

/** What is left of a row that could not be read: enough to keep its vehicle from being removed. */
const unreadRowSchema = z.object({
  cells: listOf(z.string(), MAX_COLUMNS),
  stock_number: z.string().nullish(),
  vin: z.string().nullish(),
  model: z.string().nullish(),
  row_label: z.string().nullish(),
});
export type UnreadRow = z.infer<typeof unreadRowSchema>;

export const snapshotSchema = z.object({
  listings: listOf(listingSchema, MAX_VEHICLES_PER_YARD),
  unread: listOf(unreadRowSchema, MAX_VEHICLES_PER_YARD).optional(),
  /** Rows with a missing or mistyped yard, which may be this one. */
  strays: listOf(unreadRowSchema, MAX_VEHICLES_PER_YARD).optional(),
  /** An instant, or a day of the yard's calendar. Now by default. */
  as_of: z.union([day, instant]).optional(),
  /** The feed or file that it came from. */
  feed: text.optional(),
  force: z.boolean().optional(),
  dry_run: z.boolean().optional(),
});
export type Snapshot = z.infer<typeof snapshotSchema>;

/** An import that failed before it reached the inventory. */
export const failedAttemptSchema = z.object({
  yard_ids: listOf(z.uuid(), MAX_YARDS_PER_FILE),
  feed: text.optional(),
  // It may quote a yard's page, so it is tidied rather than refused.
  reason: z
    .string()
    .min(1)
    .transform((reason) => reason.slice(0, MAX_REASON_LENGTH).replace(/[\p{Cc}\p{Cs}]+/gu, ' ')),
});
export type FailedAttempt = z.infer<typeof failedAttemptSchema>;

export const yardRecordSchema = z
  .object({
    name: text.min(1),
    lat: latitudeSchema,
    lng: longitudeSchema,
    code: text.min(1).nullish(),
    chain: text.nullish(),
    address: text.nullish(),
    timezone: z
      .string()
      .refine((zone) => zone.includes('/') && IANAZone.isValidZone(zone), {
        message: 'must be a name such as America/Chicago',
      })
      .nullish(),
    phone: text.nullish(),
    hours: text.nullish(),
    website: httpsLink.nullish(),
    active: z.boolean().nullish(),
  })
  .refine(({ lat, lng }) => lat !== 0 || lng !== 0, 'its position is 0,0, which is at sea');
export type YardRecord = z.infer<typeof yardRecordSchema>;

export const aliasSchema = z.object({
  listedMake: name,
  listedModel: name,
  make: name.min(1),
  model: name,
});

/** A change that the rules turn down. Nothing was written, and the message says why. */
export class Refusal extends Error {
  readonly statusCode = 409;
  readonly code = 'refused';
}

/** Yard names and codes compare without case, accents, spacing or punctuation. */
export function looseKey(words: string): string {
  const lowered = words.normalize('NFKD').toLowerCase();
  return lowered.replace(/[^\p{L}\p{N}]/gu, '') || lowered;
}
