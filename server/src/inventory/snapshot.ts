import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Catalogue } from '../catalogue';
import type { Database, VehicleTable, YardTable } from '../db/tables';
import { groupBy } from '../collections';
import { currentCatalogue } from './aliases';
import { readListing, type ListedCar } from './car';
import {
  changeInventory,
  nextSeq,
  removeVehicles,
  touchYards,
  writeVehicles,
  type Change,
} from './change';
import { doubtAbout } from './guard';
import { identify, withoutRepeats, type Identified } from './identity';
import { dayIn, dayStarts, loadTime } from './loadTime';
import { isRelisted, isRenamed, isUpdated, planLoad, type LoadPlan } from './plan';
import { Refusal, type Listing, type Snapshot } from './records';
import { readCandidates, withoutUnchanged } from './storedStock';

export interface UnrecognisedName {
  make: string;
  model: string;
  count: number;
}

export interface LoadResult {
  added: number;
  updated: number;
  removed: number;
  relisted: number;
  unchanged: number;
  /** Rows that list a car a second time. */
  repeated: number;
  unrecognised: UnrecognisedName[];
}

/** About a millisecond of work: searches get their turn in between. */
const LISTINGS_PER_TURN = 200;

const noSuchYard = (): Refusal => new Refusal('no such yard');

async function readListings(
  listings: readonly Listing[],
  catalogue: Catalogue,
  loadDay: string,
): Promise<Identified<ListedCar>[]> {
  const cars: ListedCar[] = [];
  for (const listing of listings) {
    cars.push(readListing(listing, catalogue, loadDay));
    if (cars.length % LISTINGS_PER_TURN === 0) await nextTurn();
  }
  return withoutRepeats(identify(cars));
}

/**
 * Reads the listings while another yard holds the lock. Gives a function for under the lock, which
 * reads them again if the aliases or the day have changed since.
 */
async function readAhead(
  db: Database,
  yardId: string,
  { listings, as_of }: Snapshot,
): Promise<(catalogue: Catalogue, loadDay: string) => Promise<Identified<ListedCar>[]>> {
  const found = await db
    .selectFrom(['yards', 'inventory_state'])
    .select(['timezone', 'inventory_updated_at', 'dataset_id', 'alias_version'])
    .where('id', '=', yardId)
    .executeTakeFirstOrThrow(noSuchYard);
  const earlyCatalogue = await currentCatalogue(db, found);
  const earlyDay = dayIn(loadTime(as_of, found, new Date()), found.timezone);
  const cars = await readListings(listings, earlyCatalogue, earlyDay);
  return async (catalogue, loadDay) =>
    catalogue === earlyCatalogue && loadDay === earlyDay
      ? cars
      : readListings(listings, catalogue, loadDay);
}

export function rowsToWrite(
  change: Change,
  yard: YardTable,
  plan: LoadPlan,
  at: Date,
): VehicleTable[] {
  const startOf = dayStarts(yard.timezone);
  const loadDay = dayIn(at, yard.timezone);
  const isFirstLoad = yard.load_count === 0;
  const undated = isFirstLoad ? 'unknown' : 'first_seen';
  return [
    ...plan.revised.map(({ after }) => after),
    ...plan.arriving.map((car): VehicleTable => ({
      seq: nextSeq(change),
      id: randomUUID(),
      yard_id: yard.id,
      added_at: startOf(car.added_on ?? loadDay),
      added_source: car.added_on ? 'yard' : undated,
      first_seen_at: at,
      is_arrival: !isFirstLoad,
      removed_at: null,
      removed_in_load: null,
      removed_by_force: null,
      relisted_seq: null,
      corrected_seq: null,
      earlier_dates: null,
      listed_attributes: null,
      body: null,
      doors: null,
      cylinders: null,
      engine_liters: null,
      engine_code: null,
      fuel: null,
      drive: null,
      from_vin: null,
      version: change.state.version,
      // Last, since V8 is ten times slower at adding fields after a spread.
      ...car,
    })),
  ];
}

function unrecognisedNames(cars: Identified<ListedCar>[]): UnrecognisedName[] {
  const groups = groupBy(cars, ({ car }) =>
    car.recognised ? null : `${car.listed_make}\t${car.listed_model}`,
  );
  return [...groups].map(([key, group]) => {
    const [make = '', model = ''] = key.split('\t');
    return { make, model, count: group.length };
  });
}

/**
 * Makes a yard's stock what the snapshot lists, in one transaction. Throws a `Refusal` for a
 * snapshot that looks like an accident, unless it is forced.
 */
export async function loadSnapshot(
  db: Database,
  yardId: string,
  snapshot: Snapshot,
): Promise<LoadResult> {
  const carsFor = await readAhead(db, yardId, snapshot);
  const load = async (change: Change): Promise<LoadResult> => {
    const { trx } = change;
    const yard = await trx
      .selectFrom('yards')
      .selectAll()
      .where('id', '=', yardId)
      .executeTakeFirstOrThrow(noSuchYard);
    const catalogue = await currentCatalogue(trx, change.state);
    const now = new Date();
    const at = loadTime(snapshot.as_of, yard, now);
    const unread = snapshot.unread ?? [];

    const cars = await carsFor(catalogue, dayIn(at, yard.timezone));
    const { listed, stock, missingSeqs } = await withoutUnchanged(change, yard, cars);
    const stored = await readCandidates(change, yard, missingSeqs, listed);
    const leftovers = {
      listed,
      stored,
      unread: unread.concat(snapshot.strays ?? []),
      lastLoad: yard.load_count,
    };
    const plan = planLoad(leftovers, catalogue, dayStarts(yard.timezone));

    const size = cars.length + plan.held;
    const shared = size - plan.arriving.length;
    const doubt = doubtAbout({
      stock,
      size,
      shared,
      listed: cars.length,
      unread: unread.length,
      renamed: plan.revised.filter(isRenamed).length,
      at,
      now,
      lastLoad: yard.inventory_updated_at,
    });
    if (doubt && !snapshot.force) throw new Refusal(`${doubt}. Use --force if it is right`);

    if (!snapshot.dry_run) {
      await writeVehicles(change, rowsToWrite(change, yard, plan, at));
      const load_count = yard.load_count + 1;
      await removeVehicles(change, plan.leaving, { removed_at: at, removed_in_load: load_count });
      await touchYards(change, [yard.id], { inventory_updated_at: at, load_count });
    }
    const updated = plan.revised.filter(isUpdated).length;
    const relisted = plan.revised.filter(isRelisted).length;
    return {
      added: plan.arriving.length,
      updated,
      removed: plan.leaving.length,
      relisted,
      unchanged: shared - updated - relisted,
      repeated: snapshot.listings.length - cars.length,
      unrecognised: unrecognisedNames(cars),
    };
  };
  return changeInventory(db, load, snapshot.dry_run);
}
