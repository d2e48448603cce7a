import * as z from '@junkyard/contract/zod';
import { countSchema, instantSchema, latitudeSchema, listOf, longitudeSchema } from './common';

/** Yards stored by earlier releases lack these. */
const orUnknown = <Value>(schema: z.ZodMiniType<Value>, description: string) =>
  z._default(z.nullable(schema), null).check(z.describe(description));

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
    z.describe('Moves with any change to this record, an import included'),
  ),
  inventory_updated_at: z
    .nullable(instantSchema)
    .check(z.describe('The time of the last accepted import')),
  inventory_changed_at: orUnknown(instantSchema, 'The last import that added or removed a vehicle'),
  typical_stay_days: orUnknown(
    countSchema,
    'The median age at which its vehicles left in the last 180 days, if its history supports one',
  ),
  leaving_after_days: orUnknown(
    countSchema,
    'The age from which a vehicle is likely to go within about a week, if age predicts that here',
  ),
  arrivals_last_week: orUnknown(
    countSchema,
    'Vehicles added in the 7 days up to its last import, if their dates are known',
  ),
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
