import type { Kysely } from 'kysely';
import { readState, type InventoryVersion } from '../../db/changes';
import type { Database, Tables, YardTable } from '../../db/tables';
import { readChangedVehicles, readListedVehicles } from '../../db/vehicleRows';
import { currentCatalogue } from '../../inventory';
import { IndexDraft } from './draft';
import type { IndexedVehicles, InventoryIndex } from './inventoryIndex';

const continues = (earlier: InventoryVersion, later: InventoryVersion): boolean =>
  earlier.dataset_id === later.dataset_id && earlier.version <= later.version;

function inOneSnapshot(
  db: Database,
  read: (trx: Kysely<Tables>) => Promise<InventoryIndex>,
): Promise<InventoryIndex> {
  return db.transaction().setIsolationLevel('repeatable read').execute(read);
}

async function readWholeYard(
  trx: Kysely<Tables>,
  draft: IndexDraft,
  row: YardTable,
): Promise<void> {
  await draft.updateYard(row, row.active ? await readListedVehicles(trx, row.id) : [], 'all');
}

/** The inventory as it is now, made from `last` and what has changed since. */
export function catchUp(db: Database, last: InventoryIndex): Promise<InventoryIndex> {
  return inOneSnapshot(db, async (trx) => {
    const state = await readState(trx);
    const base = continues(last.state, state) ? last : undefined;
    if (base?.state.version === state.version) return base;
    const since = base?.state.version ?? -1;
    const draft = new IndexDraft(base);
    for (const row of await trx
      .selectFrom('yards')
      .selectAll()
      .where('version', '>', since)
      .execute()) {
      // An inactive yard's vehicles are not held, so it needs all of them when it comes back.
      if (!row.active || !draft.rowBefore(row.id)?.active) await readWholeYard(trx, draft, row);
      else await draft.updateYard(row, await readChangedVehicles(trx, row.id, since), 'changed');
    }
    return { ...(await draft.finish()), state, catalogue: await currentCatalogue(trx, state) };
  });
}

/** A restored backup gives its version numbers a second time, but not with the same stamp. */
export const stampOf = ({ id, version, updated_at }: YardTable): string =>
  [id, version, updated_at.getTime()].join();

/** Reads the inventory. Of `saved`, which may be of any age, it keeps the yards that are unchanged. */
export function readIndex(db: Database, saved?: IndexedVehicles): Promise<InventoryIndex> {
  return inOneSnapshot(db, async (trx) => {
    const state = await readState(trx);
    const rows = await trx.selectFrom('yards').selectAll().execute();
    const ids = new Set(rows.map(({ id }) => id));
    const savedRows = saved?.yards.map(({ row }) => row) ?? [];
    const stamps = new Set(savedRows.map(stampOf));
    const unchanged = new Set(rows.filter((row) => stamps.has(stampOf(row))));
    // Replacing a yard costs more than reading it, so an index that is mostly out of date is no help.
    const isUseful =
      savedRows.every(({ id }) => ids.has(id)) && unchanged.size * 2 >= savedRows.length;
    const draft = new IndexDraft(isUseful ? saved : undefined);
    for (const row of rows) {
      if (isUseful && unchanged.has(row)) await draft.updateYard(row, [], 'changed');
      else await readWholeYard(trx, draft, row);
    }
    return { ...(await draft.finish()), state, catalogue: await currentCatalogue(trx, state) };
  });
}
