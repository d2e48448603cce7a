import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Catalogue } from '../catalogue';
import type { Database, VehicleTable, YardTable } from '../db/tables';
import { currentCatalogue } from './aliases';
import { FINGERPRINT_LENGTH, readListing, type ListedCar } from './car';
import { changeInventory, nextSeq, touchYards, writeVehicles, type Change } from './change';
import { doubtAbout } from './guard';
import { groupBy, identify, withoutRepeats, type Identified } from './identity';
import { dayIn, dayStarts, loadTime } from './loadTime';
import { isRelisted, isRenamed, isUpdated, planLoad, type LoadPlan } from './plan';
import { Refusal, type Listing, type Snapshot } from './records';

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

async function readListings(
  listings: readonly Listing[],
  catalogue: Catalogue,
  loadDay: string,
): Promise<ListedCar[]> {
  const cars: ListedCar[] = [];
  for (const listing of listings) {
    cars.push(readListing(listing, catalogue, loadDay));
    if (cars.length % LISTINGS_PER_TURN === 0) await nextTurn();
  }
  return cars;
}

/** Sets aside the cars listed exactly as last time, having read only their fingerprints. */
async function withoutUnchanged(
  { trx }: Change,
  yard: YardTable,
  cars: Identified<ListedCar>[],
): Promise<{ listed: Identified<ListedCar>[]; stock: number; missingSeqs: number[] }> {
  const { pairs } = await trx
    .selectFrom('vehicles')
    .select(sql<string | null>`string_agg(fingerprint || seq, ' ' order by seq desc)`.as('pairs'))
    .where('yard_id', '=', yard.id)
    .where('removed_at', 'is', null)
    .executeTakeFirstOrThrow();
  const stock = pairs?.split(' ') ?? [];
  const stored = groupBy(stock, (pair) => pair.slice(0, FINGERPRINT_LENGTH));
  const listed = cars.filter(({ car }) => stored.get(car.fingerprint)?.pop() === undefined);
  const missingSeqs = [...stored.values()]
    .flat()
    .map((pair) => Number(pair.slice(FINGERPRINT_LENGTH)));
  return { listed, stock: stock.length, missingSeqs };
}

/** The missing cars, then the removed ones that a new listing could be, latest first. */
async function readCandidates(
  { trx }: Change,
  yard: YardTable,
  missingSeqs: number[],
  listed: Identified<ListedCar>[],
): Promise<VehicleTable[]> {
  if (yard.load_count === 0 || missingSeqs.length + listed.length === 0) return [];
  const stockNumbers = listed.flatMap(({ car }) => car.stock_number ?? []);
  const vins = listed.flatMap(({ vin }) => vin ?? []);
  const { rows } = await sql<VehicleTable>`
    select * from vehicles where seq = any(${missingSeqs}::bigint[])
    union all
    select * from vehicles
    where removed_at is not null and ${listed.length > 0} and (
      (yard_id = ${yard.id} and removed_in_load = ${yard.load_count})
      or (yard_id = ${yard.id} and stock_number = any(${stockNumbers}::text[]))
      or (yard_id = ${yard.id} and vin = any(${vins}::text[])))
    order by removed_in_load desc nulls first, seq`.execute(trx);
  return rows;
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
    ...plan.leaving.map((car) => ({
      ...car,
      removed_at: at,
      removed_in_load: yard.load_count + 1,
    })),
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
      earlier_dates: null,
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
export function loadSnapshot(
  db: Database,
  yardId: string,
  snapshot: Snapshot,
): Promise<LoadResult> {
  const load = async (change: Change): Promise<LoadResult> => {
    const { trx } = change;
    const yard = await trx
      .selectFrom('yards')
      .selectAll()
      .where('id', '=', yardId)
      .executeTakeFirst();
    if (!yard) throw new Refusal('no such yard');
    const catalogue = await currentCatalogue(trx, change.state);
    const now = new Date();
    const at = loadTime(snapshot.as_of, yard, now);
    const unread = snapshot.unread ?? [];

    const all = await readListings(snapshot.listings, catalogue, dayIn(at, yard.timezone));
    const cars = withoutRepeats(identify(all));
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
      await trx
        .updateTable('yards')
        .set({ inventory_updated_at: at, load_count: yard.load_count + 1 })
        .where('id', '=', yard.id)
        .execute();
      await touchYards(change, [yard.id]);
    }
    const updated = plan.revised.filter(isUpdated).length;
    const relisted = plan.revised.filter(isRelisted).length;
    return {
      added: plan.arriving.length,
      updated,
      removed: plan.leaving.length,
      relisted,
      unchanged: shared - updated - relisted,
      repeated: all.length - cars.length,
      unrecognised: unrecognisedNames(cars),
    };
  };
  return changeInventory(db, load, snapshot.dry_run);
}
