import {
  ATTRIBUTES,
  mapAttributes,
  MAX_CHOICES,
  MAX_VEHICLE_IDS,
  MAX_VIN_PREFIX,
  MIN_VIN_PREFIX,
  namedValues,
  readAttribute,
  VEHICLE_SORTS,
  type AttributeName,
  type AttributeValue,
  type ChoiceQuery,
  type SummaryQuery,
} from '@junkyard/contract';
import { z } from 'zod';
import { readCursor } from '../search/queries/cursor';
import { flag, idList, instant, kilometers, name, point, wholeNumber, yardIds } from './parameters';

/** More values than any attribute has on one model. */
const MAX_FILTER_VALUES = 100;
const QUOTED_LENGTH = 40;

const quoted = (value: unknown): string => JSON.stringify(String(value).slice(0, QUOTED_LENGTH));

const year = z
  .string()
  .regex(/^\d{4}$/, 'must be a year of four digits')
  .transform(Number);

type AttributeParameter<Name extends AttributeName> = z.ZodOptional<
  z.ZodType<AttributeValue<Name>[], string>
>;

function attributeParameter(attribute: AttributeName): AttributeParameter<AttributeName> {
  const expected = ATTRIBUTES[attribute].expects ?? `one of ${namedValues(attribute)?.join(', ')}`;
  return z
    .string()
    .transform((list, context) => {
      const texts = list.split(',');
      if (texts.length > MAX_FILTER_VALUES)
        context.addIssue(`takes up to ${MAX_FILTER_VALUES} values`);
      return texts.slice(0, MAX_FILTER_VALUES).flatMap((text) => {
        const value = readAttribute(attribute, text);
        if (value === undefined) context.addIssue(`${quoted(text)} is not ${expected}`);
        return value ?? [];
      });
    })
    .optional()
    .describe(`Takes ${expected}, or several joined with commas`);
}

const vinPrefix = z
  .string()
  .regex(new RegExp(`^[A-Za-z0-9]{${MIN_VIN_PREFIX},${MAX_VIN_PREFIX}}$`), {
    error: ({ input }) =>
      `${quoted(input)} is not ${MIN_VIN_PREFIX} to ${MAX_VIN_PREFIX} letters and digits`,
  })
  .toUpperCase();

const MODEL_FIELDS = {
  make: name.optional().describe('In any known spelling'),
  model: name.optional().describe('A family finds all its variants'),
  year_from: year.optional(),
  year_to: year.optional(),
  related: flag.optional().describe('Adds other models on the same platform'),
};

/** Unknown parameters are refused: a misspelled filter would otherwise widen the answer unseen. */
export const modelQuery = z
  .strictObject(MODEL_FIELDS)
  .refine(({ year_from = 0, year_to = Infinity }) => year_from <= year_to, {
    path: ['year_from'],
    message: 'must not be after year_to',
  });

const choiceQuery = modelQuery.safeExtend({
  ...(mapAttributes(attributeParameter) as { [Name in AttributeName]: AttributeParameter<Name> }),
  vin_prefix: vinPrefix.optional().describe("A VIN's beginning"),
  or_unknown: flag
    .optional()
    .describe('Attribute filters also pass vehicles for which that attribute is unknown'),
});

/** An entry's values are written as parameters, but JSON's own numbers, flags and lists will do. */
function asParameters(_key: string, value: unknown): unknown {
  if (typeof value === 'number' || typeof value === 'boolean') return String(value);
  const isValueList =
    Array.isArray(value) && value.length > 0 && value.every((item) => typeof item === 'string');
  return isValueList ? value.join() : (value ?? undefined);
}

const ENTRY_COUNT = `must be a JSON list of 1 to ${MAX_CHOICES} objects`;

const anyOf = z
  .string()
  .transform((text, context): unknown => {
    try {
      return JSON.parse(text, asParameters);
    } catch {
      context.addIssue(ENTRY_COUNT);
    }
  })
  .pipe(z.array(z.unknown(), ENTRY_COUNT).min(1, ENTRY_COUNT).max(MAX_CHOICES, ENTRY_COUNT))
  .pipe(z.array(choiceQuery));

const namesModels = (query: ChoiceQuery): boolean =>
  Object.keys(MODEL_FIELDS).some((field) => field in query);

const vehicleFilter = choiceQuery
  .safeExtend({
    any_of: anyOf
      .optional()
      .describe(
        `A JSON list of up to ${MAX_CHOICES} objects, each with make, model, years, related, attribute ` +
          'filters, vin_prefix and or_unknown. A vehicle that matches any is listed once',
      ),
    yard_ids: yardIds,
    added_since: instant.optional().describe('Inclusive. Leaves out vehicles of unknown date'),
    removed: z.literal('false', 'must be false; removed vehicles are found by ids').optional(),
    near: point
      .optional()
      .describe('lat,lng. The Junkyard-Near header keeps it out of the address'),
    within_km: kilometers.optional().describe('Inclusive. Needs a position'),
  })
  .refine(({ near, within_km }) => within_km === undefined || near !== undefined, {
    path: ['within_km'],
    message: 'needs near',
  })
  .refine((query) => !query.any_of || !namesModels(query), {
    path: ['any_of'],
    message:
      'takes the place of make, model, year_from, year_to and related, so give those in its entries',
  });

export const countQuery = vehicleFilter.safeExtend({
  now: instant.optional().describe("Ages are measured from here; by default, the server's clock"),
});

const seenSeq = z
  .string()
  .regex(
    /^(?:\d{1,15})?(?:,(?:\d{1,15})?)*$/,
    'must be a whole number, or one for each entry of any_of',
  )
  .transform((text) => {
    const seqs = text.split(',').map((item) => (item === '' ? null : Number(item)));
    return seqs.length === 1 ? (seqs[0] ?? undefined) : seqs;
  });

const fitsEntries = ({ seen_seq, any_of }: SummaryQuery): boolean =>
  typeof seen_seq !== 'object' || seen_seq.length === any_of?.length;

export const summaryQuery = countQuery
  .safeExtend({
    seen_seq: seenSeq
      .optional()
      .describe(
        'Later arrivals are unseen. With `any_of` it may be a list, with an empty item for none',
      ),
  })
  .refine(fitsEntries, {
    path: ['seen_seq'],
    message: 'must have one item for each entry of any_of',
  });

const cursor = z.string().transform((text, context) => {
  const read = readCursor(text);
  if (!read) context.addIssue("must be an earlier answer's next_page");
  return read;
});

export const pageQuery = summaryQuery
  .safeExtend({
    sort: z.enum(VEHICLE_SORTS).optional(),
    page: cursor.optional().describe('The `next_page` of the page before'),
    summary: flag.optional().describe('Adds the summary to a first page'),
    after_seq: wholeNumber.optional().describe('Arrivals after this `seq`, oldest first'),
    first_seen_since: instant.optional().describe('Arrivals from this instant, oldest first'),
    ids: idList(MAX_VEHICLE_IDS).optional(),
  })
  .refine(({ sort, near }) => sort !== 'distance' || near !== undefined, {
    path: ['sort'],
    message: 'distance needs near',
  })
  .refine((query) => !query.ids || Object.keys(query).length === 1, {
    path: ['ids'],
    message: 'goes with no other parameter',
  });
