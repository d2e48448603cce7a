import {
  latitudeSchema,
  longitudeSchema,
  MAX_NAME_LENGTH,
  MAX_TYPED_LENGTH,
  MAX_YARD_IDS,
} from '@junkyard/contract';
import { z } from 'zod';

const DECIMAL = String.raw`-?\d{1,9}(?:\.\d{1,30})?(?:e-\d{1,3})?`;

export const wholeNumber = z
  .string()
  .regex(/^\d{1,15}$/, 'must be a whole number')
  .transform(Number);

export const flag = z.enum(['true', 'false']).transform((text) => text === 'true');

export const instant = z.iso.datetime({
  offset: true,
  error: 'must be an instant such as 2025-03-02T09:00:00Z',
});

export const name = z.string().trim().max(MAX_NAME_LENGTH);
export const typedText = z.string().max(MAX_TYPED_LENGTH);

export const point = z
  .string()
  .regex(new RegExp(`^${DECIMAL}, *${DECIMAL}$`), 'must be lat,lng, as in 38.582,-121.494')
  .transform((text) => {
    const [lat = NaN, lng = NaN] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(z.object({ lat: latitudeSchema, lng: longitudeSchema }));

export function idList(most: number): z.ZodType<string[], string> {
  return z
    .string()
    .describe(`Up to ${most} ids, joined with commas`)
    .transform((text) => (text === '' ? [] : text.toLowerCase().split(',')))
    .pipe(z.array(z.guid('must be ids joined with commas')).max(most, `takes up to ${most} ids`));
}

export const yardIds = idList(MAX_YARD_IDS).optional();

export const kilometers = z
  .string()
  .regex(new RegExp(`^(?!-)${DECIMAL}$`), 'must be a distance of 0 or more')
  .transform(Number);
