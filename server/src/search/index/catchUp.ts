import type { Kysely } from 'kysely';
import { readState, type InventoryVersion } from '../../db/changes';
import type { Database, InventoryStateTable, Tables, YardTable } from '../../db/tables';
import { readChangedVehicles, readListedVehicles } from '../../db/vehicleRows';
import { currentCatalogue } from '../../inventory';
import { IndexDraft, type YardChange } from './draft';
import { yardsById, type IndexedVehicles, type InventoryIndex } from './inventoryIndex';

/** Up to this many yards are indexed after the transaction, since the next import may be waiting for it. */
const MOST_YARDS_HELD = 8;

/** What the next index starts from, the yards that it needs, and how to read each. */
interface Steps {
  base: IndexedVehicles | undefined;
  rows: YardTable[];
  read: (row: YardTable) => YardChange | Promise<YardChange>;
}

/** Makes an index from one snapshot of the database. */
async function buildIndex(
  db: Database,
  stepsFor: (trx: Kysely<Tables>, state: InventoryStateTable) => Promise<Steps>,
): Promise<InventoryIndex> {
  const held: YardChange[] = [];
  const indexHeld = async (draft: IndexDraft): Promise<void> => {
    for (const change of held.splice(0)) await draft.updateYard(change);
  };
  const { draft, state, catalogue } = await db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (trx) => {
      const state = await readState(trx);
      const { base, rows, read } = await stepsFor(trx, state);
      const draft = new IndexDraft(base);
      for (const row of rows)
        if (held.push(await read(row)) > MOST_YARDS_HELD) await indexHeld(draft);
      return { draft, state, catalogue: await currentCatalogue(trx, state) };
    });
  await indexHeld(draft);
  return { ...(await draft.finish()), state, catalogue };
}

async function readWholeYard(trx: Kysely<Tables>, row: YardTable): Promise<YardChange> {
  return { row, vehicles: row.active ? await readListedVehicles(trx, row.id) : [], given: 'all' };
}

const continues = (earlier: InventoryVersion, later: InventoryVersion): boolean =>
  earlier.dataset_id === later.dataset_id && earlier.version <= later.version;

/** The inventory as it is now, made from `last` and what has changed since. */
export async function catchUp(db: Database, last: InventoryIndex): Promise<InventoryIndex> {
  const next = await buildIndex(db, async (trx, state) => {
    const base = continues(last.state, state) ? last : undefined;
    const since = base?.state.version ?? -1;
    const rows = await trx.selectFrom('yards').selectAll().where('version', '>', since).execute();
    // An inactive yard's vehicles are not held, so it needs all of them when it comes back.
    const read = async (row: YardTable): Promise<YardChange> =>
      row.active && base && yardsById(base).get(row.id)?.row.active
        ? { row, vehicles: await readChangedVehicles(trx, row.id, since), given: 'changed' }
        : readWholeYard(trx, row);
    return { base, rows, read };
  });
  // The same index keeps what was worked out for it.
  return continues(last.state, next.state) && continues(next.state, last.state) ? last : next;
}

/** A restored backup gives its version numbers a second time, but not with the same stamp. */
export const stampOf = ({ id, version, updated_at }: YardTable): string =>
  [id, version, updated_at.getTime()].join();

/** Reads the inventory. Of `saved`, which may be of any age, it keeps the yards that are unchanged. */
export function readIndex(db: Database, saved?: IndexedVehicles): Promise<InventoryIndex> {
  return buildIndex(db, async (trx) => {
    const rows = await trx.selectFrom('yards').selectAll().execute();
    const ids = new Set(rows.map(({ id }) => id));
    const savedRows = saved?.yards.map(({ row }) => row) ?? [];
    const stamps = new Set(savedRows.map(stampOf));
    const unchanged = new Set(rows.filter((row) => stamps.has(stampOf(row))));
    // Replacing a yard costs more than reading it, so an index that is mostly out of date is no help.
    const isUseful =
      savedRows.every(({ id }) => ids.has(id)) && unchanged.size * 2 >= savedRows.length;
    const read: Steps['read'] = (row) =>
      isUseful && unchanged.has(row)
        ? { row, vehicles: [], given: 'changed' }
        : readWholeYard(trx, row);
    return { base: isUseful ? saved : undefined, rows, read };
  });
}
