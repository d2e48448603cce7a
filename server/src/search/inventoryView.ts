import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Kysely } from 'kysely';
import type { Catalogue } from '../catalogue';
import { readChangedCars, readListedCars } from '../db/carRows';
import { readChanges, readState } from '../db/changes';
import type { Database, InventoryStateTable, Tables, YardTable } from '../db/tables';
import { currentCatalogue } from '../inventory';
import { Stock } from './stock';

/**
 * The inventory as of one version. The next version reuses its stock, so a reader must finish
 * with it before awaiting anything.
 */
export interface InventoryView {
  state: InventoryStateTable;
  stock: Stock;
  catalogue: Catalogue;
}

/** Works something out once for each view, which is to say once for each inventory version. */
export function perView<Value>(
  make: (view: InventoryView) => Value,
): (view: InventoryView) => Value {
  const values = new WeakMap<InventoryView, Value>();
  return (view) => {
    if (!values.has(view)) values.set(view, make(view));
    return values.get(view) as Value;
  };
}

const continues = ({ state: earlier }: InventoryView, state: InventoryStateTable): boolean =>
  earlier.dataset_id === state.dataset_id && earlier.version <= state.version;

/** An inactive yard's cars are not held, so it needs all of them when it comes back. */
const lacksCars = ({ yardsById }: Stock, { id }: YardTable): boolean =>
  yardsById.get(id)?.record.active === false;

/** The usual case, a yard or two loaded, in one trip to the database. Undefined for any other. */
async function catchUpAtOnce(
  db: Database,
  last: InventoryView,
): Promise<InventoryView | undefined> {
  const { stock, catalogue } = last;
  const { state, yards } = await readChanges(db, last.state.version);
  const isUsual =
    continues(last, state) &&
    state.alias_version === last.state.alias_version &&
    yards.every(({ record, changedCars }) => changedCars && !lacksCars(stock, record));
  if (!isUsual) return undefined;
  for (const { record, changedCars = [] } of yards) stock.update(record, changedCars);
  stock.settle();
  return { state, stock, catalogue };
}

/** Applies what changed since `last`. If it fails part way, doing it again is harmless. */
async function catchUpByYard(trx: Kysely<Tables>, last?: InventoryView): Promise<InventoryView> {
  const state = await readState(trx);
  const base = last && continues(last, state) ? last : undefined;
  const stock = base?.stock ?? new Stock();
  const since = base?.state.version ?? -1;
  const yards = await trx.selectFrom('yards').selectAll().where('version', '>', since).execute();
  for (const yard of yards) {
    if (!yard.active) stock.update(yard, []);
    else if (!base || lacksCars(stock, yard))
      stock.update(yard, await readListedCars(trx, yard.id));
    else stock.update(yard, await readChangedCars(trx, yard.id, since));
  }
  stock.settle();
  return { state, stock, catalogue: await currentCatalogue(trx, state) };
}

/**
 * Gives a function that returns the inventory as it is now. Each call is answered by a look at the
 * database that began after the call, so no answer is stale, whichever server made the change.
 * Calls that arrive together share one look.
 */
export function followInventory(db: Database): () => Promise<InventoryView> {
  let view: InventoryView | undefined;
  let running: Promise<unknown> = Promise.resolve();
  let waiting: Promise<InventoryView> | undefined;

  async function look(after: Promise<unknown>): Promise<InventoryView> {
    await after;
    // The readers of the last look finish, and every request already received joins this one.
    await nextTurn();
    waiting = undefined;
    const { dataset_id, version } = await readState(db);
    if (view?.state.dataset_id === dataset_id && view.state.version === version) return view;
    view =
      (view && (await catchUpAtOnce(db, view))) ??
      (await db
        .transaction()
        .setIsolationLevel('repeatable read')
        .execute((trx) => catchUpByYard(trx, view)));
    return view;
  }

  return () => {
    if (!waiting) {
      waiting = look(running);
      running = waiting.catch(() => undefined);
    }
    return waiting;
  };
}
