import type { YardCount } from '@junkyard/contract';
import { perVersion, type InventoryIndex } from '../index/inventoryIndex';

/** Each by yard code. */
interface Counts {
  all: readonly number[];
  fresh: readonly number[];
  byChoice: readonly (readonly number[])[];
}

// A yard's code depends on when this server first met it, so answers go by id.
const yardsInOrder = perVersion(({ yards }) =>
  yards.toSorted((first, second) => (first.row.id < second.row.id ? -1 : 1)),
);

/** A list of `YardCount` as JSON. Yards with no match are left out. */
export function yardCountsJson(index: InventoryIndex, { all, fresh, byChoice }: Counts): Buffer {
  const items = yardsInOrder(index)
    .filter(({ code }) => all[code] !== 0)
    .map(({ code, row }): YardCount => ({
      yard_id: row.id,
      count: all[code] as number,
      new_count: fresh[code] as number,
      by_vehicle: byChoice.map((counts) => counts[code] as number),
    }));
  return Buffer.from(JSON.stringify({ items }));
}
