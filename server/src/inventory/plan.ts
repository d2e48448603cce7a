import type { Catalogue } from '../catalogue';
import { entryOf } from '../collections';
import type { VehicleTable, YardTable } from '../db/tables';
import { identify, vehiclesBehind, type Identified } from './identity';
import { dayIn, dayStart } from './importTime';
import { pairVehicles } from './pairing';
import type { UnreadRow } from './records';
import { describe, mergeListing, type ListedVehicle } from './vehicle';

export interface Revision {
  before: VehicleTable;
  after: VehicleTable;
}

export interface ImportPlan {
  arriving: ListedVehicle[];
  /** Stored vehicles that a listing describes anew, or lists again. */
  revised: Revision[];
  leaving: VehicleTable[];
  /** Vehicles that stay only because a row that may be theirs could not be read. */
  held: number;
}

interface Leftovers {
  /** Listings that no stored vehicle matches word for word. */
  listed: Identified<ListedVehicle>[];
  /** Stored vehicles that no listing matches word for word, listed ones first. */
  stored: VehicleTable[];
  unread: readonly UnreadRow[];
}

const NOT_REMOVED = { removed_at: null, removed_in_import: null, removed_by_force: null };

export function planImport(
  { listed, stored, unread }: Leftovers,
  { timezone, import_count }: YardTable,
  catalogue: Catalogue,
): ImportPlan {
  const days = new Map<number, string>();
  const yardDateOf = ({ added_at, added_source }: VehicleTable): string | null =>
    added_source === 'yard'
      ? entryOf(days, added_at.getTime(), () => dayIn(added_at, timezone))
      : null;
  const candidates = identify(stored.map((row) => ({ added_on: yardDateOf(row), row, ...row })));
  const isListed = (vehicle: VehicleTable): boolean => vehicle.removed_at === null;
  const isRecent = (vehicle: VehicleTable): boolean =>
    isListed(vehicle) || vehicle.removed_in_import === import_count;
  const pairs = pairVehicles(listed, candidates, isRecent, catalogue);
  const paired = new Set(pairs.values());
  const missing = candidates.filter(({ vehicle }) => isListed(vehicle) && !paired.has(vehicle));
  const held = vehiclesBehind(unread, missing);

  const revised = [...pairs].map(([vehicle, { row }]): Revision => {
    const after = Object.assign(mergeListing(row, vehicle, catalogue), NOT_REMOVED);
    if (vehicle.added_on) {
      Object.assign(after, {
        added_at: dayStart(vehicle.added_on, timezone),
        added_source: 'yard',
      });
    }
    return { before: row, after };
  });
  return {
    arriving: listed.map(({ vehicle }) => vehicle).filter((vehicle) => !pairs.has(vehicle)),
    revised,
    leaving: missing.filter(({ vehicle }) => !held.has(vehicle)).map(({ vehicle }) => vehicle.row),
    held: held.size,
  };
}

export function isRelisted({ before }: Revision): boolean {
  return before.removed_at !== null;
}

export function isUpdated(revision: Revision): boolean {
  const { before, after } = revision;
  const facts = (vehicle: VehicleTable): string =>
    `${describe(vehicle)}\t${vehicle.added_at.getTime()}\t${vehicle.added_source}`;
  return !isRelisted(revision) && facts(before) !== facts(after);
}

/** It has another year, make or model, so other searches find it now. */
export function isCorrected({ before, after }: Revision): boolean {
  return before.year !== after.year || before.make !== after.make || before.model !== after.model;
}

/** The yard's own words contradict its earlier ones. */
export function isRenamed(revision: Revision): boolean {
  const { before, after } = revision;
  const reworded =
    before.listed_make !== after.listed_make || before.listed_model !== after.listed_model;
  return (
    before.year !== after.year || (reworded && isCorrected(revision) && before.listed_model !== '')
  );
}
