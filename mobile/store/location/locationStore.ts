import { KM_PER_MILE, placeSchema, roundPoint } from '@junkyard/contract';
import * as z from '@junkyard/contract/zod';
import { createStoredStore } from '@/store/persistence';

const userPlaceSchema = z.extend(placeSchema, {
  mode: z.enum(['device', 'manual']),
  /** The user let the app have only a rough position. */
  approximate: z.optional(z.boolean()),
});
export type UserPlace = z.infer<typeof userPlaceSchema>;

const locationStateSchema = z.object({
  place: z.nullable(userPlaceSchema),
  /** One distance whatever the unit, so changing the unit never changes the range. */
  radiusKm: z.number().check(z.positive()),
});

export const useLocationStore = createStoredStore<z.infer<typeof locationStateSchema>>({
  key: 'location',
  label: 'location',
  schema: locationStateSchema,
  initial: { place: null, radiusKm: 50 * KM_PER_MILE },
});

export function setPlace(place: UserPlace | null): void {
  const rounded = place && { ...place, ...roundPoint(place) };
  void useLocationStore.update(() => ({ place: rounded }));
}

export function setRadius(radiusKm: number): void {
  void useLocationStore.update(() => ({ radiusKm }));
}
