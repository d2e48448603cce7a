import { hash, randomUUID } from 'node:crypto';
import { distanceKm } from '@junkyard/contract';
import coarseZoneAt from '@photostructure/tz-lookup';
import { sql } from 'kysely';
import type { Database, YardTable } from '../db/tables';
import { groupBy } from '../collections';
import { timeZoneAt } from '../geocode';
import { changeInventory, type Change } from './change';
import { looseKey, Refusal, type YardRecord } from './records';

/** Further than this, with another name or address too, it is another yard and no correction. */
const FURTHEST_MOVE_KM = 50;

export type YardOutcome =
  | { name: string; outcome: 'added' | 'updated' | 'unchanged'; id: string }
  | { name: string; outcome: 'refused'; reason: string };

interface YardOptions {
  /** The yards are fictional. The first real yard replaces all of them. */
  sample?: boolean;
  force?: boolean;
  dry_run?: boolean;
}

/** The stored yard that a record is, by its code, else its name; undefined for a new one. */
function yardFinder(
  stored: YardTable[],
  records: readonly YardRecord[],
): (record: YardRecord) => YardTable | undefined {
  const byCode = groupBy(stored, ({ code }) => code && looseKey(code));
  const byName = groupBy(stored, ({ name }) => looseKey(name));
  const recordsByName = groupBy(records, ({ name }) => looseKey(name));
  return (record) => {
    const namesakes = byName.get(looseKey(record.name)) ?? [];
    if (!record.code) {
      if (namesakes.length > 1) throw new Refusal('several yards have this name; give its code');
      return namesakes[0];
    }
    // A yard that was added without a code takes the code of the record nearest to it.
    const takesCode = (yard: YardTable): boolean =>
      yard.code === null &&
      distanceKm(yard, record) <= FURTHEST_MOVE_KM &&
      (recordsByName.get(looseKey(record.name)) ?? []).every(
        (other) => distanceKm(yard, other) >= distanceKm(yard, record),
      );
    return byCode.get(looseKey(record.code))?.[0] ?? namesakes.find(takesCode);
  };
}

function refuseTakeover(record: YardRecord, stored: YardTable): void {
  const km = Math.round(distanceKm(record, stored));
  const sameName = looseKey(record.name) === looseKey(stored.name);
  const sameAddress = looseKey(record.address ?? '') === looseKey(stored.address);
  if (km <= FURTHEST_MOVE_KM || (sameName && sameAddress)) return;
  throw new Refusal(
    `it would replace "${stored.name}", ${km} km away. ` +
      'Give it a code of its own, or use --force if that yard has moved',
  );
}

/**
 * A new yard's id follows from its code or name. So one that is added again after a restore is the
 * same yard to phones, and to the alerts that are limited to it.
 */
function idFor(name: string, stored: readonly YardTable[]): string {
  const id = hash('sha256', name).replace(/(.{8})(.{4})(.{3})(.{3})(.{12}).*/, '$1-$2-8$3-8$4-$5');
  // A yard that has since been renamed may hold it.
  return stored.some((yard) => yard.id === id) ? idFor(id, stored) : id;
}

const NEVER_IMPORTED = {
  inventory_updated_at: null,
  inventory_changed_at: null,
  typical_stay_days: null,
  leaving_after_days: null,
  arrivals_last_week: null,
  rules_version: null,
  feed: null,
  last_attempt_at: null,
  last_refusal: null,
  import_count: 0,
  version: 0,
};

function mergeRecord(
  id: string,
  record: YardRecord,
  stored: YardTable | undefined,
  stamp: Date,
): YardTable {
  const { name, lat, lng } = record;
  // A zone that is just the world map's was guessed, and the place data may know better.
  const keepsZone =
    stored?.lat === lat && stored.lng === lng && stored.timezone !== coarseZoneAt(lat, lng);
  return {
    ...(stored ?? { ...NEVER_IMPORTED, updated_at: stamp }),
    id,
    name,
    lat,
    lng,
    code: record.code ?? stored?.code ?? null,
    chain: record.chain ?? stored?.chain ?? null,
    address: record.address ?? stored?.address ?? '',
    timezone: record.timezone ?? (keepsZone ? stored.timezone : timeZoneAt(record)),
    phone: record.phone ?? stored?.phone ?? null,
    hours: record.hours ?? stored?.hours ?? null,
    website: record.website ?? stored?.website ?? null,
    active: record.active ?? stored?.active ?? true,
  };
}

async function saveYard(
  { trx, state, stamp }: Change,
  yard: YardTable,
  stored: YardTable | undefined,
): Promise<'added' | 'updated' | 'unchanged'> {
  const row = { ...yard, version: state.version, updated_at: stamp };
  if (!stored) {
    await trx.insertInto('yards').values(row).execute();
    return 'added';
  }
  const columns = Object.keys(yard) as (keyof YardTable)[];
  if (columns.every((column) => yard[column] === stored[column])) return 'unchanged';
  await trx.updateTable('yards').set(row).where('id', '=', yard.id).execute();
  if (yard.timezone !== stored.timezone) {
    // Each vehicle keeps its calendar day, which now starts at another instant.
    await trx
      .updateTable('vehicles')
      .set({
        added_at: sql`added_at at time zone ${stored.timezone}::text at time zone ${yard.timezone}::text`,
        version: state.version,
      })
      .where('yard_id', '=', yard.id)
      .execute();
  }
  return 'updated';
}

/** Sample and real yards never share a database: real ones replace the sample, and bar it. */
async function switchDataset({ trx, state }: Change, sample: boolean): Promise<void> {
  if (state.sample === sample) return;
  if (sample && (await trx.selectFrom('yards').select('id').limit(1).executeTakeFirst())) {
    throw new Refusal('this database has real yards, so it takes no sample data');
  }
  await sql`delete from yards`.execute(trx);
  Object.assign(state, { sample, dataset_id: randomUUID() });
}

/** Adds or updates yards in one transaction, and gives each record's outcome in order. */
export function upsertYards(
  db: Database,
  records: readonly YardRecord[],
  { sample = false, force = false, dry_run }: YardOptions = {},
): Promise<YardOutcome[]> {
  const upsert = async (change: Change): Promise<YardOutcome[]> => {
    if (records.length > 0) await switchDataset(change, sample);
    const yards = await change.trx.selectFrom('yards').selectAll().execute();
    const find = yardFinder(yards, records);
    const taken = new Set<string>();
    const outcomes: YardOutcome[] = [];
    for (const record of records) {
      try {
        const stored = find(record);
        const key =
          stored?.id ?? (record.code ? `#${looseKey(record.code)}` : looseKey(record.name));
        if (taken.has(key)) throw new Refusal('an earlier record is the same yard');
        if (stored && !force) refuseTakeover(record, stored);
        taken.add(key);
        const id = stored?.id ?? idFor(change.state.dataset_id + key, yards);
        const yard = mergeRecord(id, record, stored, change.stamp);
        const outcome = await saveYard(change, yard, stored);
        outcomes.push({ name: record.name, outcome, id: yard.id });
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        outcomes.push({ name: record.name, outcome: 'refused', reason: error.message });
      }
    }
    return outcomes;
  };
  return changeInventory(db, upsert, dry_run);
}
