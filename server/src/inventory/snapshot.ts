import type { Catalogue } from '../catalogue';
import { groupBy } from '../collections';
import type { Database } from '../db/tables';
import { applyPlan } from './applyPlan';
import { changeInventory, type Change } from './change';
import { currentCatalogue } from './currentCatalogue';
import { doubtAbout } from './guard';
import { identify, withoutRepeats, type Identified } from './identity';
import { dayIn, importTime } from './importTime';
import { isRelisted, isRenamed, isUpdated, planImport } from './plan';
import { Refusal, type Listing, type Snapshot } from './records';
import { rederiveYard } from './rederive';
import { compareWithStored } from './storedVehicles';
import { readListing, type ListedVehicle } from './vehicle';

export interface UnrecognisedName {
  make: string;
  model: string;
  count: number;
}

export interface ImportResult {
  added: number;
  updated: number;
  removed: number;
  relisted: number;
  unchanged: number;
  /** Rows that list a vehicle a second time. */
  repeated: number;
  unrecognised: UnrecognisedName[];
}

const noSuchYard = (): Refusal => new Refusal('no such yard');

function readListings(
  listings: readonly Listing[],
  catalogue: Catalogue,
  importDay: string,
): Identified<ListedVehicle>[] {
  return withoutRepeats(identify(listings.map((one) => readListing(one, catalogue, importDay))));
}

/**
 * Reads the listings while another yard holds the lock. Gives a function for under the lock, which
 * reads them again if the aliases or the day have changed since.
 */
async function readAhead(
  db: Database,
  yardId: string,
  { listings, as_of }: Snapshot,
): Promise<(catalogue: Catalogue, importDay: string) => Identified<ListedVehicle>[]> {
  const found = await db
    .selectFrom(['yards', 'inventory_state'])
    .select(['timezone', 'inventory_updated_at', 'dataset_id', 'alias_version'])
    .where('id', '=', yardId)
    .executeTakeFirstOrThrow(noSuchYard);
  const earlyCatalogue = await currentCatalogue(db, found);
  const earlyDay = dayIn(importTime(as_of, found, new Date()), found.timezone);
  const vehicles = readListings(listings, earlyCatalogue, earlyDay);
  return (catalogue, importDay) =>
    catalogue === earlyCatalogue && importDay === earlyDay
      ? vehicles
      : readListings(listings, catalogue, importDay);
}

function unrecognizedNames(vehicles: Identified<ListedVehicle>[]): UnrecognisedName[] {
  const groups = groupBy(vehicles, ({ vehicle }) =>
    vehicle.recognized ? null : `${vehicle.listed_make}\t${vehicle.listed_model}`,
  );
  return [...groups].map(([key, group]) => {
    const [make = '', model = ''] = key.split('\t');
    return { make, model, count: group.length };
  });
}

/**
 * Makes a yard's inventory what the snapshot lists, in one transaction. Throws a `Refusal` for a
 * snapshot that looks like an accident, unless it is forced.
 */
export async function importSnapshot(
  db: Database,
  yardId: string,
  snapshot: Snapshot,
): Promise<ImportResult> {
  const vehiclesFor = await readAhead(db, yardId, snapshot);
  const { unread = [], strays = [], feed, force, dry_run } = snapshot;
  const work = async (change: Change): Promise<ImportResult> => {
    const yard = await change.trx
      .selectFrom('yards')
      .selectAll()
      .where('id', '=', yardId)
      .executeTakeFirstOrThrow(noSuchYard);
    // A server of another release may have imported it since this one started.
    await rederiveYard(change, yard);
    const catalogue = await currentCatalogue(change.trx, change.state);
    const now = new Date();
    const at = importTime(snapshot.as_of, yard, now);

    const vehicles = vehiclesFor(catalogue, dayIn(at, yard.timezone));
    const { listed, stored, inventory } = await compareWithStored(change, yard, vehicles);
    const plan = planImport({ listed, stored, unread: unread.concat(strays) }, yard, catalogue);

    const size = vehicles.length + plan.held;
    const shared = size - plan.arriving.length;
    const doubt = doubtAbout({
      inventory,
      size,
      shared,
      listed: vehicles.length,
      unread: unread.length,
      renamed: plan.revised.filter(isRenamed).length,
      at,
      now,
      lastImport: yard.inventory_updated_at,
    });
    if (doubt && !force) throw new Refusal(`${doubt}. Use --force if it is right`);

    if (!dry_run) await applyPlan(change, yard, plan, { at, feed, forced: doubt !== null });
    const updated = plan.revised.filter(isUpdated).length;
    const relisted = plan.revised.filter(isRelisted).length;
    return {
      added: plan.arriving.length,
      updated,
      removed: plan.leaving.length,
      relisted,
      unchanged: shared - updated - relisted,
      repeated: snapshot.listings.length - vehicles.length,
      unrecognised: unrecognizedNames(vehicles),
    };
  };
  return changeInventory(db, work, dry_run);
}
