import { randomUUID } from 'node:crypto';
import { ageInDays } from '@junkyard/contract';
import type { VehicleTable, YardTable } from '../db/tables';
import { nextSeq, touchYards, type Change } from './change';
import { dayIn, dayStart } from './importTime';
import { isCorrected, isRelisted, type ImportPlan, type Revision } from './plan';
import { rulesVersion } from './rederive';
import { readTurnover } from './turnover';
import { withAttributes, type ListedVehicle } from './vehicle';
import { addVehicles, removeVehicles, updateVehicles } from './writeVehicles';

/** A correction this soon after the arrival is news to the alerts that the first words missed. */
const CORRECTION_DAYS = 7;

/** Version 7 UUIDs start with the time, so they join their index at its end, a quarter faster. */
function idsAt(stamp: Date): () => string {
  const time = stamp.getTime().toString(16).padStart(12, '0');
  const start = `${time.slice(0, 8)}-${time.slice(8)}-7`;
  return () => start + randomUUID().slice(start.length);
}

/** Gives the function that makes the rows of the vehicles that an import adds to a yard. */
export function newVehicles(
  change: Change,
  yard: YardTable,
  at: Date,
): (vehicle: ListedVehicle) => VehicleTable {
  const importDay = dayIn(at, yard.timezone);
  const newId = idsAt(change.stamp);
  const isArrival = yard.import_count > 0;
  return (vehicle) => ({
    seq: nextSeq(change),
    relisted_seq: null,
    corrected_seq: null,
    id: newId(),
    yard_id: yard.id,
    added_at: dayStart(vehicle.added_on ?? importDay, yard.timezone),
    added_source: vehicle.added_on ? 'yard' : isArrival ? 'first_seen' : 'unknown',
    first_seen_at: at,
    is_arrival: isArrival,
    removed_at: null,
    removed_in_import: null,
    removed_by_force: null,
    earlier_dates: null,
    version: change.state.version,
    // Last, since V8 is ten times slower at adding fields after a spread.
    ...vehicle,
    ...withAttributes(vehicle, vehicle),
  });
}

/** Numbers anew a vehicle that an alert may have passed over while it was unlisted or misnamed. */
function renumbered(change: Change, revision: Revision, at: Date): VehicleTable {
  const { after } = revision;
  const isFresh = ageInDays(after.first_seen_at.getTime(), at.getTime()) <= CORRECTION_DAYS;
  if (after.is_arrival && isFresh && isCorrected(revision)) {
    return { ...after, corrected_seq: nextSeq(change) };
  }
  return isRelisted(revision) ? { ...after, relisted_seq: nextSeq(change) } : after;
}

export interface Acceptance {
  at: Date;
  feed?: string;
  /** The guard doubted it, and the operator overruled the guard. */
  forced?: boolean;
}

/** Writes an import: its vehicles, and what the yard's record says of them. */
export async function applyPlan(
  change: Change,
  yard: YardTable,
  { arriving, revised, leaving }: ImportPlan,
  { at, feed, forced = false }: Acceptance,
): Promise<void> {
  await updateVehicles(
    change,
    revised.map((revision) => renumbered(change, revision, at)),
  );
  await addVehicles(change, arriving, newVehicles(change, yard, at));
  const import_count = yard.import_count + 1;
  await removeVehicles(change, leaving, {
    removed_at: at,
    removed_in_import: import_count,
    removed_by_force: forced,
  });
  const hasChanged = arriving.length + leaving.length > 0 || revised.some(isRelisted);
  await touchYards(change, [yard.id], {
    ...(await readTurnover(change, { id: yard.id, import_count }, at)),
    import_count,
    inventory_updated_at: at,
    inventory_changed_at: hasChanged ? at : yard.inventory_changed_at,
    rules_version: rulesVersion(),
    feed: feed ?? null,
    last_attempt_at: change.stamp,
    last_refusal: null,
  });
}
