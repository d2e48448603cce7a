import { DAY_MS, type UsageReport } from '@junkyard/contract';
import { sql } from 'kysely';
import type { Database } from './tables';

/** Wide enough for any time zone, and for a report that is sent a day late. */
const KEPT_DAYS = 2;

const utcDay = (instant: number): string => new Date(instant).toISOString().slice(0, 10);

export function isRecentDay(day: string, now: number): boolean {
  return day >= utcDay(now - KEPT_DAYS * DAY_MS) && day <= utcDay(now + KEPT_DAYS * DAY_MS);
}

/** Keeps and returns the higher of the reported and the stored count. */
export async function raiseUsage(db: Database, report: UsageReport): Promise<number> {
  const { count } = await db
    .insertInto('search_usage')
    .values(report)
    .onConflict((conflict) =>
      conflict
        .columns(['device_key', 'day'])
        .doUpdateSet({ count: sql`greatest(search_usage.count, excluded.count)` }),
    )
    .returning('count')
    .executeTakeFirstOrThrow();
  return count;
}

export async function forgetOldUsage(db: Database, now: number): Promise<void> {
  await db
    .deleteFrom('search_usage')
    .where('day', '<', utcDay(now - KEPT_DAYS * DAY_MS))
    .execute();
}
