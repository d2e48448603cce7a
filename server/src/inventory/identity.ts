import { groupBy } from '../collections';
import type { Description } from './vehicle';
import { ROW_PART_SEPARATOR, type UnreadRow } from './records';

export const FULL_VIN_LENGTH = 17;
/** A stock number can be given to two vehicles by mistake. On more, it is a filler. */
const MOST_VEHICLES_PER_VALUE = 2;

/** A vehicle with the values that tell it from the yard's others: null where it has none. */
export interface Identified<Vehicle extends Description> {
  vehicle: Vehicle;
  stockNumber: string | null;
  vin: string | null;
}
type AnyVehicle = Identified<Description>;

/** Spreadsheets drop leading zeros, and people change case, spaces and dashes. */
export function idKey(value: string): string {
  return value
    .toUpperCase()
    .replace(/[\s#-]/g, '')
    .replace(/^0+/, '');
}

export const modelKey = (vehicle: Description): string =>
  `${vehicle.year}\t${vehicle.make}\t${vehicle.model}`.toUpperCase();
type Placed = Pick<UnreadRow, 'row_label'>;
export const rowOf = ({ row_label }: Placed): string =>
  row_label?.split(ROW_PART_SEPARATOR)[0] ?? '';
export const rowKey = (placed: Placed): string => idKey(rowOf(placed));
export const placeKey = (vehicle: Description): string =>
  `${modelKey(vehicle)}\t${rowKey(vehicle)}`;

/** The values of a column that do not tell vehicles apart. */
function fillers(vehicles: readonly Description[], column: 'stock_number' | 'vin'): Set<string> {
  const groups = groupBy(vehicles, (vehicle) => vehicle[column]);
  const found = new Set<string>();
  for (const [value, group] of groups) {
    if (group.length === 1) continue;
    const different = new Set(group.map(placeKey)).size;
    const isOneVehicle = value.length === FULL_VIN_LENGTH && different === 1;
    if (different > MOST_VEHICLES_PER_VALUE || (groups.size === 1 && !isOneVehicle))
      found.add(value);
  }
  return found;
}

export function identify<Vehicle extends Description>(
  vehicles: readonly Vehicle[],
): Identified<Vehicle>[] {
  const numberFillers = fillers(vehicles, 'stock_number');
  const vinFillers = fillers(vehicles, 'vin');
  return vehicles.map((vehicle) => ({
    vehicle,
    stockNumber:
      (vehicle.stock_number &&
        !numberFillers.has(vehicle.stock_number) &&
        idKey(vehicle.stock_number)) ||
      null,
    vin: vehicle.vin && !vinFillers.has(vehicle.vin) ? vehicle.vin : null,
  }));
}

/** Keeps one of each vehicle that the file lists twice. Rows with no identity all count. */
export function withoutRepeats<Vehicle extends Description>(
  vehicles: Identified<Vehicle>[],
): Identified<Vehicle>[] {
  const repeats = new Set<Identified<Vehicle>>();
  const fullVin = ({ vin }: AnyVehicle): string | null =>
    vin?.length === FULL_VIN_LENGTH ? vin : null;
  for (const group of groupBy(vehicles, (one) => one.stockNumber ?? fullVin(one)).values()) {
    if (group.length === 1) continue;
    const sameVehicle = groupBy(
      group,
      (one) => `${one.vin}\t${(fullVin(one) ? modelKey : placeKey)(one.vehicle)}`,
    );
    for (const [, ...others] of sameVehicle.values())
      for (const other of others) repeats.add(other);
  }
  return vehicles.filter((one) => !repeats.has(one));
}

export const differ = (a: string | null, b: string | null): boolean =>
  a !== null && b !== null && a !== b;

export const idsAgree = (a: Omit<AnyVehicle, 'vehicle'>, b: Omit<AnyVehicle, 'vehicle'>): boolean =>
  !differ(a.stockNumber, b.stockNumber) && !differ(a.vin, b.vin);

/** Of the vehicles that a snapshot leaves out, those that its unread rows may stand for. */
export function vehiclesBehind<Stored extends Description>(
  unread: readonly UnreadRow[],
  missing: readonly Identified<Stored>[],
): Set<Stored> {
  const byStockNumber = groupBy(missing, ({ stockNumber }) => stockNumber);
  const byVin = groupBy(missing, ({ vin }) => vin && idKey(vin));
  const byModel = groupBy(missing, ({ vehicle }) => idKey(vehicle.listed_model));
  const held = new Set<Stored>();
  for (const row of unread) {
    const cells = row.cells.map(idKey);
    const stockNumber = idKey(row.stock_number ?? '') || null;
    const vin = idKey(row.vin ?? '') || null;
    const byId = (stockNumber || vin ? [stockNumber ?? '', vin ?? ''] : cells).flatMap((cell) => [
      ...(byStockNumber.get(cell) ?? []),
      ...(byVin.get(cell) ?? []),
    ]);
    const models = row.model === undefined ? cells : [idKey(row.model ?? '')];
    // With neither a model nor a row, it is a heading, and stands for no vehicle.
    const alike = (
      row.model === null && row.row_label
        ? missing
        : models.flatMap((model) => byModel.get(model) ?? [])
    )
      .filter((one) => idsAgree({ stockNumber, vin }, one))
      .filter(({ vehicle }) => !differ(rowKey(row) || null, rowKey(vehicle) || null));
    for (const { vehicle } of byId.length > 0 ? byId : alike) held.add(vehicle);
  }
  return held;
}
