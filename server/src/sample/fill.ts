import { DAY_MS } from '@junkyard/contract';
import type { Database } from '../db/tables';
import { importSnapshot, Refusal, upsertYards } from '../inventory';
import { isSample } from '../inventory/directory';
import { dayIn } from '../inventory/importTime';
import { writeHistory } from './history';
import { sampleSnapshot } from './inventory';
import { sampleYards } from './yards';

interface FillOptions {
  now?: Date;
  yards?: number;
  /** In all yards together. */
  vehicles?: number;
}

type FillOutcome = 'filled' | 'refreshed' | 'current' | 'has-real-yards';

async function bringUpToDate(
  db: Database,
  { now = new Date(), yards: yardCount = 60, vehicles = 50_000 }: FillOptions,
): Promise<FillOutcome> {
  const yards = sampleYards(yardCount);
  const records = yards.map(({ record }) => record);
  await upsertYards(db, records, { sample: true, force: true });

  const stored = await db.selectFrom('yards').selectAll().execute();
  let outcome: FillOutcome = 'current';
  for (const yard of yards) {
    const row = stored.find(({ code }) => code === yard.record.code);
    if (!row) return 'has-real-yards';
    const { id, timezone, inventory_updated_at: lastImport, inventory_changed_at } = row;
    const at = new Date(now.getTime() - yard.daysBehind * DAY_MS);
    if (!lastImport) {
      await writeHistory(db, { ...yard, id }, { vehicles: vehicles / yardCount, at });
      outcome = 'filled';
    } else if (dayIn(lastImport, timezone) < dayIn(at, timezone)) {
      const day = dayIn((yard.isFrozen && inventory_changed_at) || at, timezone);
      const listings = sampleSnapshot(yard, { vehicles: vehicles / yardCount, day });
      await importSnapshot(db, id, { listings, as_of: at.toISOString(), force: true });
      outcome = 'refreshed';
    }
  }
  return (await isSample(db)) ? outcome : 'has-real-yards';
}

/**
 * Gives a database the sample's inventory as of `now`: all of it the first time, and from then on
 * the vehicles that came and went since. A database with a real yard is left as it is.
 */
export async function fillWithSample(
  db: Database,
  options: FillOptions = {},
): Promise<FillOutcome> {
  try {
    return await bringUpToDate(db, options);
  } catch (error) {
    // Forced writes are refused only for real yards, which may also arrive between two imports.
    if (error instanceof Refusal) return 'has-real-yards';
    throw error;
  }
}
