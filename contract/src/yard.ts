import * as z from '@junkyard/contract/zod';
import { instantSchema, latitudeSchema, listOf, longitudeSchema } from './common';

export const yardSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  chain: z.nullable(z.string()),
  address: z.string().check(z.describe('Empty when the operator gave none')),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timezone: z.string(),
  phone: z.nullable(z.string()),
  hours: z.nullable(z.string()),
  website: z.nullable(z.string()).check(z.describe('An https address')),
  active: z.boolean(),
  updated_at: instantSchema.check(
    z.describe('Moves with any change to this record, a load included'),
  ),
  inventory_updated_at: z
    .nullable(instantSchema)
    .check(z.describe('The time of the last accepted load')),
});
export type Yard = z.infer<typeof yardSchema>;

export const yardListSchema = z.extend(listOf(yardSchema), {
  dataset_id: z
    .string()
    .check(
      z.describe(
        'Changes when the inventory is replaced as a whole; stored yards and cursors are then void',
      ),
    ),
  sample: z.boolean().check(z.describe('True when the yards are fictional')),
  synced_at: instantSchema.check(
    z.describe('Pass it as `updated_since` to get every later change'),
  ),
});
export type YardList = z.infer<typeof yardListSchema>;
