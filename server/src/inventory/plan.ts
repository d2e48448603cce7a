import type { Catalogue } from '../catalogue';
import type { VehicleTable } from '../db/tables';
import { describe, mergeListing, nameCar, type ListedCar } from './car';
import { carsBehind, identify, pairCars, type Identified } from './identity';
import type { UnreadRow } from './records';

export interface Revision {
  before: VehicleTable;
  after: VehicleTable;
}

export interface LoadPlan {
  arriving: ListedCar[];
  /** Stored cars that a listing describes anew, or lists again. */
  revised: Revision[];
  leaving: VehicleTable[];
  /** Cars that stay only because a row that may be theirs could not be read. */
  held: number;
}

interface Leftovers {
  /** Listings that no stored car matches word for word. */
  listed: Identified<ListedCar>[];
  /** Stored cars that no listing matches word for word, listed ones first. */
  stored: VehicleTable[];
  unread: readonly UnreadRow[];
  /** The number of the yard's last load. */
  lastLoad: number;
}

export function planLoad(
  { listed, stored, unread, lastLoad }: Leftovers,
  catalogue: Catalogue,
  startOf: (day: string) => Date,
): LoadPlan {
  // Named afresh, so that a newer catalogue does not make old cars look like other ones.
  const candidates = identify(stored.map((row) => ({ ...row, ...nameCar(row, catalogue), row })));
  const isListed = (car: VehicleTable): boolean => car.removed_at === null;
  const pairs = pairCars(
    listed,
    candidates,
    (car) => isListed(car) || car.removed_in_load === lastLoad,
  );
  const paired = new Set(pairs.values());
  const missing = candidates.filter(({ car }) => isListed(car) && !paired.has(car));
  const held = carsBehind(unread, missing);

  const revised = [...pairs].map(([car, { row }]): Revision => {
    const after = { ...mergeListing(row, car, catalogue), removed_at: null, removed_in_load: null };
    if (car.added_on)
      Object.assign(after, { added_at: startOf(car.added_on), added_source: 'yard' });
    return { before: row, after };
  });
  return {
    arriving: listed.map(({ car }) => car).filter((car) => !pairs.has(car)),
    revised,
    leaving: missing.filter(({ car }) => !held.has(car)).map(({ car }) => car.row),
    held: held.size,
  };
}

export function isRelisted({ before }: Revision): boolean {
  return before.removed_at !== null;
}

export function isUpdated(revision: Revision): boolean {
  const { before, after } = revision;
  const facts = (car: VehicleTable): string =>
    `${describe(car)}\t${car.added_at.getTime()}\t${car.added_source}`;
  return !isRelisted(revision) && facts(before) !== facts(after);
}

/** The yard's own words changed, and with them what the car is. */
export function isRenamed({ before, after }: Revision): boolean {
  const reworded =
    before.listed_make !== after.listed_make || before.listed_model !== after.listed_model;
  const otherName = before.make !== after.make || before.model !== after.model;
  return before.year !== after.year || (reworded && otherName && before.listed_model !== '');
}
