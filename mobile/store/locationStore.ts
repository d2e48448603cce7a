import { KM_PER_MILE, placeSchema } from '@junkyard/contract';
import { z } from 'zod';
import { createStoredStore } from './persistence';

const locationStateSchema = z.object({
  place: placeSchema.extend({ mode: z.enum(['device', 'manual']) }).nullable(),
  radiusKm: z.number().positive(),
});

export const useLocationStore = createStoredStore<z.infer<typeof locationStateSchema>>({
  key: 'location',
  label: 'location',
  schema: locationStateSchema,
  initial: { place: null, radiusKm: 50 * KM_PER_MILE },
});
