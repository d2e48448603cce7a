import { DAY_MS, type UsageReport } from '@junkyard/contract';
import { sql } from 'kysely';
import type { Database } from '../db/tables';

/** Wide enough for any time zone, and for a report that is sent a day late. */
const KEPT_DAYS = 2;

const utcDay = (instant: number): string => new Date(instant).toISOString().slice(0, 10);

export const firstKeptDay = (now: number): string => utcDay(now - KEPT_DAYS * DAY_MS);

export function isRecentDay(day: string, now: number): boolean {
  return day >= firstKeptDay(now) && day <= utcDay(now + KEPT_DAYS * DAY_MS);
}

/** The server's copy of each device's searches for each day. */
export interface UsageCounts {
  ofDevice(deviceKey: string): Promise<readonly UsageReport[]>;
  /** Keeps the higher of the reported and the stored count. */
  raise(report: UsageReport): Promise<void>;
  forgetOld(now: number): Promise<void>;
}

/** Of one device, or of all. */
export function readUsage(db: Database, deviceKey?: string): Promise<UsageReport[]> {
  const all = db
    .selectFrom('search_usage')
    .select(['device_key', sql<string>`to_char(day, 'YYYY-MM-DD')`.as('day'), 'count']);
  return (deviceKey ? all.where('device_key', '=', deviceKey) : all).execute();
}

export async function raiseUsage(db: Database, reports: UsageReport[]): Promise<void> {
  await db
    .insertInto('search_usage')
    .values(reports)
    .onConflict((conflict) =>
      conflict
        .columns(['device_key', 'day'])
        .doUpdateSet({ count: sql`greatest(search_usage.count, excluded.count)` }),
    )
    .execute();
}

export async function forgetOldUsage(db: Database, now: number): Promise<void> {
  await db.deleteFrom('search_usage').where('day', '<', firstKeptDay(now)).execute();
}

/** Reads and writes the database each time, so that any number of servers can share it. */
export const storedUsage = (db: Database): UsageCounts => ({
  ofDevice: (deviceKey) => readUsage(db, deviceKey),
  raise: (report) => raiseUsage(db, [report]),
  forgetOld: (now) => forgetOldUsage(db, now),
});
