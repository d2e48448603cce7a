import * as z from '@junkyard/contract/zod';
import { instantSchema, latitudeSchema, listOf, longitudeSchema } from './common';

export const yardSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  chain: z.string().nullable(),
  address: z.string().describe('Empty when the operator gave none'),
  lat: latitudeSchema,
  lng: longitudeSchema,
  timezone: z.string(),
  phone: z.string().nullable(),
  hours: z.string().nullable(),
  website: z.string().nullable().describe('An https address'),
  active: z.boolean(),
  updated_at: instantSchema.describe('Moves with any change to this record, a load included'),
  inventory_updated_at: instantSchema.nullable().describe('The time of the last accepted load'),
});
export type Yard = z.infer<typeof yardSchema>;

export const yardListSchema = listOf(yardSchema).extend({
  dataset_id: z
    .string()
    .describe(
      'Changes when the inventory is replaced as a whole; stored yards and cursors are then void',
    ),
  sample: z.boolean().describe('True when the yards are fictional'),
  synced_at: instantSchema.describe('Pass it as `updated_since` to get every later change'),
});
export type YardList = z.infer<typeof yardListSchema>;
