import { setImmediate as nextTurn } from 'node:timers/promises';
import { isYardStale } from '@junkyard/contract';
import type { Database } from '../db/tables';

export interface YardEntry {
  id: string;
  code: string | null;
  name: string;
  chain: string | null;
  timezone: string;
  active: boolean;
  inventory_updated_at: string | null;
}

export interface YardStatus extends YardEntry {
  cars: number;
  stale: boolean;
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
    .select(['id', 'code', 'name', 'chain', 'timezone', 'active', 'inventory_updated_at'])
    .orderBy('name')
    .orderBy('code')
    .execute();
  const items = yards.map((yard) => ({
    ...yard,
    inventory_updated_at: yard.inventory_updated_at?.toISOString() ?? null,
  }));
  return { sample: await isSample(db), items };
}

export async function yardStatuses(db: Database, now: number): Promise<YardDirectory<YardStatus>> {
  const { sample, items } = await listYards(db);
  const statuses: YardStatus[] = [];
  // Yard by yard, so that the embedded database never holds up searches for long.
  for (const yard of items) {
    await nextTurn();
    const { cars } = await db
      .selectFrom('vehicles')
      .select(({ fn }) => fn.countAll().as('cars'))
      .where('yard_id', '=', yard.id)
      .where('removed_at', 'is', null)
      .executeTakeFirstOrThrow();
    statuses.push({ ...yard, cars: Number(cars), stale: yard.active && isYardStale(yard, now) });
  }
  return { sample, items: statuses };
}
