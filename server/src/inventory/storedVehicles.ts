import { sql, type RawBuilder } from 'kysely';
import { groupBy } from '../collections';
import type { VehicleTable, YardTable } from '../db/tables';
import type { Change } from './change';
import type { Identified } from './identity';
import { dayStart } from './importTime';
import { FINGERPRINT_LENGTH, type ListedVehicle } from './vehicle';

/** Listed vehicles first, then the removed ones, latest first. */
export async function readVehicles(
  { trx }: Change,
  condition: RawBuilder<unknown>,
): Promise<VehicleTable[]> {
  // As one text, since the embedded database is slow to hand over many small values.
  const { rows } = await sql<{ vehicles: string | null }>`
    select json_agg(vehicles order by removed_in_import desc nulls first, seq)::text as vehicles
    from vehicles where ${condition}`.execute(trx);
  const vehicles = JSON.parse(rows[0]?.vehicles ?? '[]') as VehicleTable[];
  for (const vehicle of vehicles) {
    vehicle.added_at = new Date(vehicle.added_at);
    vehicle.first_seen_at = new Date(vehicle.first_seen_at);
    vehicle.removed_at &&= new Date(vehicle.removed_at);
  }
  return vehicles;
}

const seqOf = (pair: string): number => Number(pair.slice(FINGERPRINT_LENGTH));
const latestFirst = (first: string, second: string): number => seqOf(second) - seqOf(first);

interface Comparison {
  /** Listings that no listed vehicle matches word for word. */
  listed: Identified<ListedVehicle>[];
  /** The listed vehicles that no listing matches so, and the removed ones that a listing could be. */
  stored: VehicleTable[];
  /** How many vehicles were listed. */
  inventory: number;
}

/** Sets aside the vehicles listed exactly as last time, having read only their fingerprints. */
export async function compareWithStored(
  change: Change,
  yard: YardTable,
  vehicles: Identified<ListedVehicle>[],
): Promise<Comparison> {
  if (yard.import_count === 0) return { listed: vehicles, stored: [], inventory: 0 };
  const { rows } = await sql<{ pairs: string | null }>`
    select string_agg(fingerprint || seq, ' ') as pairs
    from vehicles where yard_id = ${yard.id} and removed_at is null`.execute(change.trx);
  const pairs = rows[0]?.pairs?.split(' ') ?? [];
  const known = groupBy(pairs, (pair) => pair.slice(0, FINGERPRINT_LENGTH));
  // Of identical vehicles, the earliest stay.
  for (const alike of known.values()) if (alike.length > 1) alike.sort(latestFirst);
  const listed = vehicles.filter(({ vehicle }) => !known.get(vehicle.fingerprint)?.pop());
  const missingSeqs: number[] = [];
  for (const alike of known.values()) for (const pair of alike) missingSeqs.push(seqOf(pair));
  const stored =
    missingSeqs.length + listed.length === 0
      ? []
      : await readVehicles(change, candidates(yard, missingSeqs, listed));
  return { listed, stored, inventory: pairs.length };
}

function candidates(
  yard: YardTable,
  missingSeqs: number[],
  listed: Identified<ListedVehicle>[],
): RawBuilder<unknown> {
  const stockNumbers = listed.flatMap(({ vehicle }) => vehicle.stock_number ?? []);
  const vins = listed.flatMap(({ vin }) => vin ?? []);
  const days = listed.flatMap(({ stockNumber, vin, vehicle }) =>
    stockNumber || vin ? [] : (vehicle.added_on ?? []),
  );
  const dates = [...new Set(days)].map((day) => dayStart(day, yard.timezone).toISOString());
  // Each part is served by an index of its own.
  const removedWith = (condition: RawBuilder<unknown>): RawBuilder<unknown> =>
    sql`select seq from vehicles
      where yard_id = ${yard.id} and removed_at is not null and ${condition}`;
  return sql`seq = any(${missingSeqs}::bigint[] || array(
    ${removedWith(sql`removed_at = ${yard.inventory_updated_at}`)}
    union all ${removedWith(sql`stock_number = any(${stockNumbers}::text[])`)}
    union all ${removedWith(sql`${dates.length > 0} and added_at = any(${dates}::timestamptz[])
      and removed_at > ${yard.inventory_updated_at}::timestamptz - interval '7 days'`)}
    union all ${removedWith(sql`vin = any(${vins}::text[])`)}))`;
}
