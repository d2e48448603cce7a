import { currentCatalogue } from '../../src/inventory';
import type { Listing } from '../../src/inventory';
import { readListing } from '../../src/inventory/car';
import { changeInventory, touchYards, writeVehicles } from '../../src/inventory/change';
import { dayIn } from '../../src/inventory/loadTime';
import { rowsToWrite } from '../../src/inventory/snapshot';
import type { Database } from '../../src/db/tables';

/** Adds arrivals to a yard and leaves its other cars alone. Gives their ids, in order. */
export function addArrivals(db: Database, yardId: string, listings: Listing[], at = new Date()) {
  return changeInventory(db, async (change) => {
    const yard = await change.trx
      .updateTable('yards')
      .set((eb) => ({ inventory_updated_at: at, load_count: eb('load_count', '+', 1) }))
      .where('id', '=', yardId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const catalogue = await currentCatalogue(change.trx, change.state);
    const arriving = listings.map((one) => readListing(one, catalogue, dayIn(at, yard.timezone)));
    const rows = rowsToWrite(change, yard, { arriving, revised: [], leaving: [], held: 0 }, at);
    await writeVehicles(change, rows);
    await touchYards(change, [yardId]);
    return rows.map(({ id }) => id);
  });
}

export function removeCar(db: Database, id: string, at = new Date()) {
  return changeInventory(db, async (change) => {
    const { yard_id } = await change.trx
      .updateTable('vehicles')
      .set({ removed_at: at, removed_in_load: 0, version: change.state.version })
      .where('id', '=', id)
      .returning('yard_id')
      .executeTakeFirstOrThrow();
    await touchYards(change, [yard_id]);
  });
}
