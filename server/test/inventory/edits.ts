import type { Database } from '../../src/db/tables';
import { currentCatalogue, type Listing } from '../../src/inventory';
import { newVehicles } from '../../src/inventory/applyPlan';
import { changeInventory, touchYards } from '../../src/inventory/change';
import { dayIn } from '../../src/inventory/importTime';
import { readListing } from '../../src/inventory/vehicle';
import { addVehicles } from '../../src/inventory/writeVehicles';

/** Adds arrivals to a yard and leaves its other vehicles alone. Gives their ids, in order. */
export function addArrivals(db: Database, yardId: string, listings: Listing[], at = new Date()) {
  return changeInventory(db, async (change) => {
    const yard = await change.trx
      .updateTable('yards')
      .set((eb) => ({
        inventory_updated_at: at,
        inventory_changed_at: at,
        import_count: eb('import_count', '+', 1),
      }))
      .where('id', '=', yardId)
      .returningAll()
      .executeTakeFirstOrThrow();
    const catalogue = await currentCatalogue(change.trx, change.state);
    const newVehicle = newVehicles(change, yard, at);
    const rows = listings.map((listing) =>
      newVehicle(readListing(listing, catalogue, dayIn(at, yard.timezone))),
    );
    await addVehicles(change, rows, (row) => row);
    await touchYards(change, [yardId]);
    return rows.map(({ id }) => id);
  });
}

export function removeVehicle(db: Database, id: string, at = new Date()) {
  return changeInventory(db, async (change) => {
    const { yard_id } = await change.trx
      .updateTable('vehicles')
      .set({ removed_at: at, removed_in_import: 0, version: change.state.version })
      .where('id', '=', id)
      .returning('yard_id')
      .executeTakeFirstOrThrow();
    await touchYards(change, [yard_id]);
  });
}
