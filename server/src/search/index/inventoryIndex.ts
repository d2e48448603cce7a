import type { Catalogue } from '../../catalogue';
import type { InventoryStateTable, YardTable } from '../../db/tables';
import type { EarlierValues } from '../../db/vehicleRows';
import type { Dictionaries } from './dictionaries';
import type { Records } from './records';
import type { VehicleList } from './vehicleList';

export interface YardVehicles {
  list: VehicleList;
  records: Records;
  /** By slot, for the few vehicles whose date, row or year was ever corrected. */
  corrections: ReadonlyMap<number, EarlierValues[]>;
}

export interface IndexedYard extends YardVehicles {
  code: number;
  row: YardTable;
  /** Its last few values of `leaving_after_days`, each with the version that replaced it. */
  earlierLeaving: readonly { until: number; days: number | null }[];
}

/** The listed vehicles of active yards. Each is in two lists: its yard's, and its model and year's. */
export interface IndexedVehicles {
  dictionaries: Dictionaries;
  /** By code, inactive yards included. */
  yards: readonly IndexedYard[];
  /** By code. The dictionaries can know model years that came after this version. */
  modelYearLists: readonly VehicleList[];
}

/** The inventory as of one version. It never changes: the next version is another index. */
export interface InventoryIndex extends IndexedVehicles {
  state: InventoryStateTable;
  catalogue: Catalogue;
}

/** Works something out once for each version of the inventory. */
export function perVersion<Value>(
  make: (index: InventoryIndex) => Value,
): (index: InventoryIndex) => Value {
  const values = new WeakMap<InventoryIndex, Value>();
  return (index) => {
    if (!values.has(index)) values.set(index, make(index));
    return values.get(index) as Value;
  };
}

export const yardsById = perVersion(
  ({ yards }) => new Map(yards.map((yard) => [yard.row.id, yard])),
);

export const yardAt = ({ yards }: IndexedVehicles, code: number): IndexedYard =>
  yards[code] as IndexedYard;
