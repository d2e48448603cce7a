import { DAY_MS, startOfDayAgo } from './calendar';

/** A vehicle is "New" up to and including this age. */
export const NEW_FOR_DAYS = 3;

/** The choices of the added-within filter, besides "any". */
export const ADDED_WITHIN_DAYS = [1, 7, 30] as const;
export type AddedWithinDays = (typeof ADDED_WITHIN_DAYS)[number];

/** A yard's list is stale from this age on: its vehicles may be gone. */
const STALE_AFTER_DAYS = 3;

/** Whole days from `since` to `now` (both in epoch ms), never negative. */
export function ageInDays(since: number, now: number): number {
  return Math.max(0, Math.floor((now - since) / DAY_MS));
}

/**
 * The `added_since` that finds the vehicles of at most `days`, at yards in these zones. One instant
 * serves them all, since `added_at` is a midnight. With no zone, a day is 24 hours.
 */
export function earliestWithin(
  days: number,
  now: number,
  timezones: readonly string[] = [],
): number {
  const elapsed = now - (days + 1) * DAY_MS + 1;
  if (timezones.length === 0) return elapsed;
  return Math.min(...timezones.map((zone) => startOfDayAgo(days, now, zone) ?? elapsed));
}

/**
 * A vehicle's age in days of its yard's calendar, which summer time makes 23 or 25 hours long.
 * Null when nobody knows the day it came in.
 */
export function vehicleAge(
  vehicle: { added_at: string; added_known: boolean },
  now: number,
  timezone?: string,
): number | null {
  if (!vehicle.added_known) return null;
  const added = Date.parse(vehicle.added_at);
  const today = timezone === undefined ? null : startOfDayAgo(0, now, timezone);
  return today === null ? ageInDays(added, now) : Math.max(0, Math.round((today - added) / DAY_MS));
}

export function isAgeWithin(age: number | null, days: number): boolean {
  return age !== null && age <= days;
}

export function isAgeNew(age: number | null): boolean {
  return isAgeWithin(age, NEW_FOR_DAYS);
}

/** Up to a month, each band ends where the "New" badge or an added-within choice does. */
const AGE_BANDS = [
  ['today', 0],
  ['new', NEW_FOR_DAYS],
  ['week', ADDED_WITHIN_DAYS[1]],
  ['month', ADDED_WITHIN_DAYS[2]],
  ['twoMonths', 60],
  ['threeMonths', 90],
  ['older', Infinity],
] as const;
export type AgeBand = (typeof AGE_BANDS)[number][0] | 'unknown';

export function ageBand(age: number | null): AgeBand {
  return AGE_BANDS.find(([, days]) => isAgeWithin(age, days))?.[0] ?? 'unknown';
}

/** A yard with no import yet has no vehicles to doubt, so it is not stale. */
export function isYardStale(yard: { inventory_updated_at: string | null }, now: number): boolean {
  const updatedAt = yard.inventory_updated_at;
  return updatedAt !== null && ageInDays(Date.parse(updatedAt), now) >= STALE_AFTER_DAYS;
}

/** A list that has neither gained nor lost a vehicle for this long is frozen. */
const FROZEN_AFTER_DAYS = 7;

/** The days for which a frozen list has stood still. Null for a list that moves. */
export function unchangedDays(
  yard: { inventory_changed_at: string | null },
  now: number,
): number | null {
  if (yard.inventory_changed_at === null) return null;
  const days = ageInDays(Date.parse(yard.inventory_changed_at), now);
  return days >= FROZEN_AFTER_DAYS ? days : null;
}

/** Whether a vehicle has reached the age at which its yard's vehicles usually go. */
export function mayLeaveSoon(
  age: number | null,
  { leaving_after_days }: { leaving_after_days: number | null },
): boolean {
  return age !== null && leaving_after_days !== null && age >= leaving_after_days;
}
