export const DAY_MS = 86_400_000;

/** A car is "New" up to and including this age. */
export const NEW_FOR_DAYS = 3;

/** The choices of the added-within filter, besides "any". */
export const ADDED_WITHIN_DAYS = [1, 7, 30] as const;
export type AddedWithinDays = (typeof ADDED_WITHIN_DAYS)[number];

/** A yard's list is stale from this age on: its cars may be gone. */
const STALE_AFTER_DAYS = 3;

/** Whole days from `since` to `now` (both in epoch ms), never negative. */
export function ageInDays(since: number, now: number): number {
  return Math.max(0, Math.floor((now - since) / DAY_MS));
}

/** The earliest instant whose `ageInDays` is at most `days`: the `added_since` of that filter. */
export function earliestWithin(days: number, now: number): number {
  return now - (days + 1) * DAY_MS + 1;
}

/** A car's age, or null when nobody knows the day it came in. */
export function vehicleAge(
  vehicle: { added_at: string; added_known: boolean },
  now: number,
): number | null {
  return vehicle.added_known ? ageInDays(Date.parse(vehicle.added_at), now) : null;
}

export function isAgeWithin(age: number | null, days: number): boolean {
  return age !== null && age <= days;
}

/** A yard that was never loaded has no cars to doubt, so it is not stale. */
export function isYardStale(yard: { inventory_updated_at: string | null }, now: number): boolean {
  const updatedAt = yard.inventory_updated_at;
  return updatedAt !== null && ageInDays(Date.parse(updatedAt), now) >= STALE_AFTER_DAYS;
}
