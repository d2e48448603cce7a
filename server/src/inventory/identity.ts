import { distance } from 'fastest-levenshtein';
import { groupBy } from '../collections';
import type { Description } from './car';
import { ROW_PART_SEPARATOR, type UnreadRow } from './records';

const FULL_VIN_LENGTH = 17;
/** Two VINs this close are one VIN and its mistyping. */
const VIN_TYPOS = 3;
/** A stock number can be given to two cars by mistake. On more, it is a filler. */
const MOST_CARS_PER_VALUE = 2;

/** A car with the values that tell it from the yard's others: null where it has none. */
export interface Identified<Car extends Description> {
  car: Car;
  stock: string | null;
  vin: string | null;
}
type AnyCar = Identified<Description>;

/** Spreadsheets drop leading zeros, and people change case, spaces and dashes. */
function idKey(value: string): string {
  return value
    .toUpperCase()
    .replace(/[\s#-]/g, '')
    .replace(/^0+/, '');
}

const modelKey = (car: Description): string =>
  `${car.year}\t${car.make}\t${car.model}`.toUpperCase();
const rowKey = ({ row_label }: Pick<UnreadRow, 'row_label'>): string =>
  idKey(row_label?.split(ROW_PART_SEPARATOR)[0] ?? '');
const placeKey = (car: Description): string => `${modelKey(car)}\t${rowKey(car)}`;

/** The values of a column that do not tell cars apart. */
function fillers(cars: readonly Description[], column: 'stock_number' | 'vin'): Set<string> {
  const groups = groupBy(cars, (car) => car[column]);
  const found = new Set<string>();
  for (const [value, group] of groups) {
    if (group.length === 1) continue;
    const different = new Set(group.map(placeKey)).size;
    const isOneCar = value.length === FULL_VIN_LENGTH && different === 1;
    if (different > MOST_CARS_PER_VALUE || (groups.size === 1 && !isOneCar)) found.add(value);
  }
  return found;
}

export function identify<Car extends Description>(cars: readonly Car[]): Identified<Car>[] {
  const stockFillers = fillers(cars, 'stock_number');
  const vinFillers = fillers(cars, 'vin');
  return cars.map((car) => ({
    car,
    stock:
      (car.stock_number && !stockFillers.has(car.stock_number) && idKey(car.stock_number)) || null,
    vin: car.vin && !vinFillers.has(car.vin) ? car.vin : null,
  }));
}

/** Keeps one of each car that the file lists twice. Rows with no identity all count. */
export function withoutRepeats<Car extends Description>(
  cars: Identified<Car>[],
): Identified<Car>[] {
  const repeats = new Set<Identified<Car>>();
  const fullVin = ({ vin }: AnyCar): string | null =>
    vin?.length === FULL_VIN_LENGTH ? vin : null;
  for (const group of groupBy(cars, (one) => one.stock ?? fullVin(one)).values()) {
    if (group.length === 1) continue;
    const sameCar = groupBy(
      group,
      (one) => `${one.vin}\t${(fullVin(one) ? modelKey : placeKey)(one.car)}`,
    );
    for (const [, ...others] of sameCar.values()) for (const other of others) repeats.add(other);
  }
  return cars.filter((one) => !repeats.has(one));
}

const differ = (a: string | null, b: string | null): boolean => a !== null && b !== null && a !== b;

/** One differing fact is a correction. Two mean that the number went to another car. */
function isAnotherCar(a: AnyCar, b: AnyCar): boolean {
  const otherVin = a.vin !== null && b.vin !== null && distance(a.vin, b.vin) > VIN_TYPOS;
  const otherModel = differ(
    (a.car.listed_model && a.car.model) || null,
    (b.car.listed_model && b.car.model) || null,
  );
  return [otherVin, otherModel, a.car.year !== b.car.year].filter(Boolean).length >= 2;
}

const idsAgree = (a: Omit<AnyCar, 'car'>, b: Omit<AnyCar, 'car'>): boolean =>
  !differ(a.stock, b.stock) && !differ(a.vin, b.vin);

interface Pass {
  key: (one: AnyCar) => string | null;
  accepts: (listed: AnyCar, stored: AnyCar) => boolean;
  /** Without an id in common, a likeness counts only for a car seen lately. */
  recentOnly?: true;
}

/** From the surest evidence to the weakest, so that id columns may come and go between days. */
const PASSES: Pass[] = [
  { key: ({ stock, vin }) => stock && vin && `${stock}\t${vin}`, accepts: () => true },
  {
    key: ({ car }) => car.stock_number && `${idKey(car.stock_number)}\t${modelKey(car)}`,
    accepts: (a, b) => a.stock !== null && idsAgree(a, b),
  },
  {
    key: ({ vin }) => vin,
    accepts: (a, b) => a.vin?.length === FULL_VIN_LENGTH || (idsAgree(a, b) && !isAnotherCar(a, b)),
  },
  { key: ({ stock }) => stock, accepts: (a, b) => !isAnotherCar(a, b) },
  { key: ({ car }) => placeKey(car), accepts: idsAgree, recentOnly: true },
  {
    key: ({ car }) => modelKey(car),
    accepts: (a, b) => idsAgree(a, b) && (a.car.row_label === null || b.car.row_label === null),
    recentOnly: true,
  },
];

/** Finds the stored car that each listed one is. Earlier stored cars are chosen first. */
export function pairCars<Listed extends Description, Stored extends Description>(
  listed: readonly Identified<Listed>[],
  stored: readonly Identified<Stored>[],
  isRecent: (car: Stored) => boolean,
): Map<Listed, Stored> {
  const pairs = new Map<Listed, Stored>();
  const free = new Set(stored);
  for (const { key, accepts, recentOnly } of PASSES) {
    const groups = groupBy(free, (one) => (recentOnly && !isRecent(one.car) ? null : key(one)));
    if (groups.size === 0) continue;
    for (const one of listed) {
      if (pairs.has(one.car)) continue;
      const group = groups.get(key(one) ?? '') ?? [];
      const index = group.findIndex((candidate) => accepts(one, candidate));
      const [match] = index < 0 ? [] : group.splice(index, 1);
      if (!match) continue;
      pairs.set(one.car, match.car);
      free.delete(match);
    }
  }
  return pairs;
}

/** Of the cars that a snapshot leaves out, those that its unread rows may stand for. */
export function carsBehind<Stored extends Description>(
  unread: readonly UnreadRow[],
  missing: readonly Identified<Stored>[],
): Set<Stored> {
  const byStock = groupBy(missing, ({ stock }) => stock);
  const byVin = groupBy(missing, ({ vin }) => vin && idKey(vin));
  const byModel = groupBy(missing, ({ car }) => idKey(car.listed_model));
  const held = new Set<Stored>();
  for (const row of unread) {
    const cells = row.cells.map(idKey);
    const stock = idKey(row.stock_number ?? '') || null;
    const vin = idKey(row.vin ?? '') || null;
    const byId = (stock || vin ? [stock ?? '', vin ?? ''] : cells).flatMap((cell) => [
      ...(byStock.get(cell) ?? []),
      ...(byVin.get(cell) ?? []),
    ]);
    const models = row.model === undefined ? cells : [idKey(row.model ?? '')];
    // With neither a model nor a row, it is a heading, and stands for no car.
    const alike = (
      row.model === null && row.row_label
        ? missing
        : models.flatMap((model) => byModel.get(model) ?? [])
    )
      .filter((one) => idsAgree({ stock, vin }, one))
      .filter(({ car }) => !differ(rowKey(row) || null, rowKey(car) || null));
    for (const { car } of byId.length > 0 ? byId : alike) held.add(car);
  }
  return held;
}
