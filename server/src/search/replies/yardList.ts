import type { Yard, YardList } from '@junkyard/contract';
import type { YardTable } from '../../db/tables';
import type { InventoryIndex } from '../index/inventoryIndex';
import { compareYardNames } from '../queries/orders';

function publicYard(yard: YardTable): Yard {
  const { id, name, chain, address, lat, lng, timezone, phone, hours, website, active } = yard;
  return {
    ...{ id, name, chain, address, lat, lng, timezone, phone, hours, website, active },
    updated_at: yard.updated_at.toISOString(),
    inventory_updated_at: yard.inventory_updated_at?.toISOString() ?? null,
    inventory_changed_at: yard.inventory_changed_at?.toISOString() ?? null,
    typical_stay_days: yard.typical_stay_days,
    leaving_after_days: yard.leaving_after_days,
    arrivals_last_week: yard.arrivals_last_week,
  };
}

/** `updated_at` rises in commit order, so its highest value marks exactly what has been seen. */
export function listYards({ yards, state }: InventoryIndex, updatedSince?: string): YardList {
  const since = updatedSince === undefined ? -Infinity : Date.parse(updatedSince);
  const latest = yards.reduce((most, { row }) => Math.max(most, row.updated_at.getTime()), 0);
  return {
    items: yards
      .filter(({ row }) => row.updated_at.getTime() > since)
      .sort(compareYardNames)
      .map(({ row }) => publicYard(row)),
    dataset_id: state.dataset_id,
    sample: state.sample,
    synced_at: new Date(latest).toISOString(),
  };
}
