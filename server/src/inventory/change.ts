import { sql, type Transaction } from 'kysely';
import { announceChange } from '../db/changes';
import type { Database, InventoryStateTable, Tables, YardTable } from '../db/tables';

/** One transaction on the inventory, holding the lock that orders all of them. */
export interface Change {
  trx: Transaction<Tables>;
  /** The state as it will be committed: `version` is already this change's. */
  state: InventoryStateTable;
  /** Later than every yard's `updated_at`, whatever the clocks of other servers say. */
  stamp: Date;
}

/** Runs `work` under the inventory's lock. A dry run does the same work and rolls it back. */
export async function changeInventory<Result>(
  db: Database,
  work: (change: Change) => Promise<Result>,
  dryRun = false,
): Promise<Result> {
  const outcome = await db.transaction().execute(async (trx) => {
    if (dryRun) await sql`savepoint dry_run`.execute(trx);
    const state = await trx
      .updateTable('inventory_state')
      .set({ version: sql`version + 1` })
      .returning(['dataset_id', 'sample', 'version', 'head_seq', 'alias_version'])
      .executeTakeFirstOrThrow();
    const { latest } = await trx
      .selectFrom('yards')
      .select(sql<Date | null>`max(updated_at)`.as('latest'))
      .executeTakeFirstOrThrow();
    const stamp = new Date(Math.max(Date.now(), (latest?.getTime() ?? 0) + 1));
    const result = await work({ trx, state, stamp });
    if (dryRun) await sql`rollback to savepoint dry_run`.execute(trx);
    else await trx.updateTable('inventory_state').set(state).execute();
    return result;
  });
  if (!dryRun) await announceChange(db);
  return outcome;
}

/** More than any import can use, so the numbers never run ahead of the clock. */
const SEQS_PER_MS = 100;

/**
 * Numbers an arrival. The numbers keep up with the clock, so a database restored from an old backup
 * gives none that an alert has already passed.
 */
export function nextSeq({ state, stamp }: Change): number {
  return (state.head_seq = Math.max(state.head_seq + 1, stamp.getTime() * SEQS_PER_MS));
}

export async function touchYards(
  { trx, state, stamp }: Change,
  ids: string[],
  changes?: Partial<YardTable>,
): Promise<void> {
  if (ids.length === 0) return;
  await trx
    .updateTable('yards')
    .set({ ...changes, version: state.version, updated_at: stamp })
    .where('id', 'in', ids)
    .execute();
}
