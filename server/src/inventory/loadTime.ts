import { DateTime } from 'luxon';

export const dayIn = (instant: Date, zone: string): string =>
  DateTime.fromJSDate(instant, { zone }).toFormat('yyyy-MM-dd');

/** Gives the start of each day in one zone, working it out once per day. */
export function dayStarts(zone: string): (day: string) => Date {
  const starts = new Map<string, Date>();
  return (day) => {
    const start = starts.get(day) ?? DateTime.fromISO(day, { zone }).toJSDate();
    starts.set(day, start);
    return start;
  };
}

interface LoadedYard {
  timezone: string;
  inventory_updated_at: Date | null;
}

/**
 * The instant that a load stands for. A bare date is a day of the yard's calendar: now if that is
 * today, else its noon, and never earlier than a load of the same day.
 */
export function loadTime(asOf: string | undefined, yard: LoadedYard, now: Date): Date {
  if (asOf === undefined) return now;
  const { timezone: zone, inventory_updated_at: last } = yard;
  if (asOf.includes('T')) return new Date(asOf);
  // An operator east of the yard is a day ahead of it for some hours.
  const isToday =
    asOf === dayIn(now, zone) || (asOf > dayIn(now, zone) && asOf <= dayIn(now, 'utc'));
  const at = isToday ? now : DateTime.fromISO(`${asOf}T12:00`, { zone }).toJSDate();
  return last && last > at && dayIn(last, zone) === asOf ? last : at;
}
