import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';
import { entryOf } from '../collections';

export const dayIn = (instant: Date, zone: string): string =>
  DateTime.fromJSDate(instant, { zone }).toFormat('yyyy-MM-dd');

/** Working one out takes as long as storing a vehicle, and yards share most of their dates. */
const dayStarts = new LRUCache<string, Date>({ max: 20_000 });

export function dayStart(day: string, zone: string): Date {
  return entryOf(dayStarts, day + zone, () => DateTime.fromISO(day, { zone }).toJSDate());
}

interface ImportedYard {
  timezone: string;
  inventory_updated_at: Date | null;
}

/**
 * The instant that an import stands for. A bare date is a day of the yard's calendar: now if that is
 * today, else its noon, and never earlier than an import of the same day.
 */
export function importTime(asOf: string | undefined, yard: ImportedYard, now: Date): Date {
  if (asOf === undefined) return now;
  const { timezone: zone, inventory_updated_at: last } = yard;
  if (asOf.includes('T')) return new Date(asOf);
  // An operator east of the yard is a day ahead of it for some hours.
  const isToday =
    asOf === dayIn(now, zone) || (asOf > dayIn(now, zone) && asOf <= dayIn(now, 'utc'));
  const at = isToday ? now : DateTime.fromISO(`${asOf}T12:00`, { zone }).toJSDate();
  return last && last > at && dayIn(last, zone) === asOf ? last : at;
}
