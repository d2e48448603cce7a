import { ATTRIBUTE_NAMES } from '@junkyard/contract';
import { sql, type RawBuilder } from 'kysely';
import { catalogueVersion, type Catalogue } from '../catalogue';
import { chunksOf } from '../collections';
import type { Database, YardTable } from '../db/tables';
import { vinTableVersion } from '../vin';
import { changeInventory, touchYards, type Change } from './change';
import { currentCatalogue } from './currentCatalogue';
import type { Revision } from './plan';
import { readVehicles } from './storedVehicles';
import { readTurnover } from './turnover';
import { derive, DERIVED_COLUMNS } from './vehicle';
import { updateVehicles } from './writeVehicles';

/** Raise it when this folder derives something differently, stays included. */
const OWN_RULES = 1;
const VEHICLES_PER_READ = 2000;

/** Changes with anything that turns the yards' stored words into what searches see. */
export const rulesVersion = (): string =>
  [OWN_RULES, ATTRIBUTE_NAMES.length, catalogueVersion(), vinTableVersion()].join('/');

/**
 * Derives the names and attributes of stored vehicles afresh, and writes those that change. Ids and
 * numbers stay, so nothing arrives. The caller touches the yards.
 */
export async function rederiveVehicles(
  change: Change,
  condition: RawBuilder<unknown>,
  catalogue: Catalogue,
  onRevised?: (revision: Revision) => void,
): Promise<void> {
  const { rows } = await sql<{ seqs: string | null }>`
    select json_agg(seq)::text as seqs from vehicles where ${condition}`.execute(change.trx);
  for (const seqs of chunksOf(JSON.parse(rows[0]?.seqs ?? '[]') as number[], VEHICLES_PER_READ)) {
    const stored = await readVehicles(change, sql`seq = any(${seqs}::bigint[])`);
    const revised = stored
      .map((before) => ({ before, after: { ...before, ...derive(before, catalogue) } }))
      .filter(({ before, after }) => DERIVED_COLUMNS.some((name) => before[name] !== after[name]));
    await updateVehicles(
      change,
      revised.map(({ after }) => after),
    );
    if (onRevised) revised.forEach(onRevised);
  }
}

/** Brings a yard that was imported under other rules up to this server's. */
export async function rederiveYard(change: Change, yard: YardTable): Promise<void> {
  if (yard.inventory_updated_at === null || yard.rules_version === rulesVersion()) return;
  const catalogue = await currentCatalogue(change.trx, change.state);
  // Most rows are long gone. One that returns is derived afresh then.
  const isCurrent = sql`yard_id = ${yard.id} and (removed_at is null
    or removed_at > ${yard.inventory_updated_at}::timestamptz - interval '30 days')`;
  await rederiveVehicles(change, isCurrent, catalogue);
  const turnover = await readTurnover(change, yard, yard.inventory_updated_at);
  await touchYards(change, [yard.id], { ...turnover, rules_version: rulesVersion() });
}

/**
 * For a server's start. Each yard is one transaction that also records the rules, so a killed
 * server goes on where it stopped, and servers that start together share the work.
 */
export async function rederiveInventory(
  db: Database,
  announce?: (yards: number) => void,
): Promise<void> {
  const outdated = await db
    .selectFrom('yards')
    .select('id')
    .where('inventory_updated_at', 'is not', null)
    .where('rules_version', 'is distinct from', rulesVersion())
    .execute();
  if (outdated.length > 0) announce?.(outdated.length);
  for (const { id } of outdated) {
    await changeInventory(db, async (change) => {
      const yards = await change.trx.selectFrom('yards').selectAll().where('id', '=', id).execute();
      for (const yard of yards) await rederiveYard(change, yard);
    });
  }
}
