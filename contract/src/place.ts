import * as z from '@junkyard/contract/zod';
import { latitudeSchema, listOf, longitudeSchema } from './common';

export const placeSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  label: z.string(),
});
export type Place = z.infer<typeof placeSchema>;
export const placeListSchema = listOf(placeSchema);
