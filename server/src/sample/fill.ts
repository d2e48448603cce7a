import { DAY_MS } from '@junkyard/contract';
import type { Database } from '../db/tables';
import { loadSnapshot, Refusal, upsertYards } from '../inventory';
import { dayIn } from '../inventory/loadTime';
import { sampleStock } from './stock';
import { sampleYards } from './yards';

interface FillOptions {
  now?: Date;
  yards?: number;
  /** In all yards together. */
  cars?: number;
}

type FillOutcome = 'filled' | 'refreshed' | 'current' | 'has-real-yards';

async function bringUpToDate(
  db: Database,
  { now = new Date(), yards: yardCount = 60, cars = 50_000 }: FillOptions,
): Promise<FillOutcome> {
  const yards = sampleYards(yardCount);
  const records = yards.map(({ record }) => record);
  await upsertYards(db, records, { sample: true, force: true });

  const stored = await db
    .selectFrom('yards')
    .select(['id', 'code', 'timezone', 'inventory_updated_at'])
    .execute();
  let outcome: FillOutcome = 'current';
  for (const yard of yards) {
    const row = stored.find(({ code }) => code === yard.record.code);
    if (!row) return 'has-real-yards';
    const { id, timezone, inventory_updated_at: lastLoad } = row;
    const at = new Date(now.getTime() - yard.daysBehind * DAY_MS);
    const day = dayIn(at, timezone);
    if (lastLoad && dayIn(lastLoad, timezone) >= day) continue;
    const listings = sampleStock(yard, { cars: cars / yardCount, day });
    await loadSnapshot(db, id, { listings, as_of: at.toISOString(), force: true });
    outcome = lastLoad ? 'refreshed' : 'filled';
  }
  return outcome;
}

/**
 * Gives a database the sample's stock as of `now`: all of it the first time, and from then on
 * the cars that came and went since. A database with a real yard is left as it is.
 */
export async function fillWithSample(
  db: Database,
  options: FillOptions = {},
): Promise<FillOutcome> {
  try {
    return await bringUpToDate(db, options);
  } catch (error) {
    // Forced writes are refused only for real yards, which may also arrive between two loads.
    if (error instanceof Refusal) return 'has-real-yards';
    throw error;
  }
}
