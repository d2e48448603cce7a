import { isYardStale, unchangedDays } from '@junkyard/contract';
import type { Database } from '../db/tables';

export interface YardEntry {
  id: string;
  code: string | null;
  name: string;
  chain: string | null;
  timezone: string;
  active: boolean;
  inventory_updated_at: string | null;
  inventory_changed_at: string | null;
  typical_stay_days: number | null;
  leaving_after_days: number | null;
  /** The feed or file of its last attempt. */
  feed: string | null;
  last_attempt_at: string | null;
  /** Null when the last attempt was accepted. */
  last_refusal: string | null;
}

export interface YardStatus extends YardEntry {
  cars: number;
  stale: boolean;
  /** Null unless its list is frozen. */
  unchanged_days: number | null;
}

export interface YardDirectory<Entry> {
  sample: boolean;
  items: Entry[];
}

export async function isSample(db: Database): Promise<boolean> {
  return (await db.selectFrom('inventory_state').select('sample').executeTakeFirstOrThrow()).sample;
}

export async function listYards(db: Database): Promise<YardDirectory<YardEntry>> {
  const yards = await db
    .selectFrom('yards')
    .select(['id', 'code', 'name', 'chain', 'timezone', 'active'])
    .select([
      'inventory_updated_at',
      'inventory_changed_at',
      'typical_stay_days',
      'leaving_after_days',
    ])
    .select(['feed', 'last_attempt_at', 'last_refusal'])
    .orderBy('name')
    .orderBy('code')
    .execute();
  const items = yards.map((yard) => ({
    ...yard,
    inventory_updated_at: yard.inventory_updated_at?.toISOString() ?? null,
    inventory_changed_at: yard.inventory_changed_at?.toISOString() ?? null,
    last_attempt_at: yard.last_attempt_at?.toISOString() ?? null,
  }));
  return { sample: await isSample(db), items };
}

export async function yardStatuses(db: Database, now: number): Promise<YardDirectory<YardStatus>> {
  const { sample, items } = await listYards(db);
  const counts = await db
    .selectFrom('vehicles')
    .select(({ fn }) => ['yard_id', fn.countAll<number>().as('count')])
    .where('removed_at', 'is', null)
    .groupBy('yard_id')
    .execute();
  const listed = new Map(counts.map(({ yard_id, count }) => [yard_id, count]));
  const statuses = items.map((yard) => ({
    ...yard,
    cars: listed.get(yard.id) ?? 0,
    stale: yard.active && isYardStale(yard, now),
    unchanged_days: yard.active ? unchangedDays(yard, now) : null,
  }));
  return { sample, items: statuses };
}
