import type { VehiclePage } from '@junkyard/contract';
import { toVehicle, type VehicleRow } from '../../db/vehicleRows';
import { yardsById, type InventoryIndex } from '../index/inventoryIndex';

/** A page of vehicles that were read by id, in the order asked. An inactive yard's count as removed. */
export function lookupPage(
  index: InventoryIndex,
  ids: readonly string[],
  found: Iterable<VehicleRow>,
): VehiclePage {
  const byId = new Map(Array.from(found, (row) => [row.id, toVehicle(row)]));
  const items = [...new Set(ids)]
    .flatMap((id) => byId.get(id) ?? [])
    .map((vehicle) => {
      const yard = yardsById(index).get(vehicle.yard_id)?.row;
      const closedAt = yard?.active === false ? yard.updated_at.toISOString() : null;
      return { ...vehicle, removed_at: vehicle.removed_at ?? closedAt };
    });
  return { items, total: items.length, next_page: null, head_seq: index.state.head_seq };
}
