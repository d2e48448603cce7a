import { sql } from 'kysely';
import type { VehicleTable, YardTable } from '../db/tables';
import { groupBy } from '../collections';
import { FINGERPRINT_LENGTH, type ListedCar } from './car';
import type { Change } from './change';
import type { Identified } from './identity';

const seqOf = (pair: string): number => Number(pair.slice(FINGERPRINT_LENGTH));
const latestFirst = (first: string, second: string): number => seqOf(second) - seqOf(first);

/** Sets aside the cars listed exactly as last time, having read only their fingerprints. */
export async function withoutUnchanged(
  { trx }: Change,
  yard: YardTable,
  cars: Identified<ListedCar>[],
): Promise<{ listed: Identified<ListedCar>[]; stock: number; missingSeqs: number[] }> {
  const { rows } = await sql<{ pairs: string | null }>`
    select string_agg(fingerprint || seq, ' ') as pairs
    from vehicles where yard_id = ${yard.id} and removed_at is null`.execute(trx);
  const stock = rows[0]?.pairs?.split(' ') ?? [];
  const stored = groupBy(stock, (pair) => pair.slice(0, FINGERPRINT_LENGTH));
  // Of identical cars, the earliest stay.
  for (const alike of stored.values()) if (alike.length > 1) alike.sort(latestFirst);
  const listed = cars.filter(({ car }) => stored.get(car.fingerprint)?.pop() === undefined);
  const missingSeqs: number[] = [];
  for (const alike of stored.values()) for (const pair of alike) missingSeqs.push(seqOf(pair));
  return { listed, stock: stock.length, missingSeqs };
}

/** The missing cars, then the removed ones that a new listing could be, latest first. */
export async function readCandidates(
  { trx }: Change,
  yard: YardTable,
  missingSeqs: number[],
  listed: Identified<ListedCar>[],
): Promise<VehicleTable[]> {
  if (yard.load_count === 0 || missingSeqs.length + listed.length === 0) return [];
  const stockNumbers = listed.flatMap(({ car }) => car.stock_number ?? []);
  const vins = listed.flatMap(({ vin }) => vin ?? []);
  // As one text, since the embedded database is slow to hand over many small values.
  const { rows } = await sql<{ cars: string | null }>`
    select json_agg(car order by removed_in_load desc nulls first, seq)::text as cars from (
      select * from vehicles where seq = any(${missingSeqs}::bigint[])
      union all
      select * from vehicles
      where removed_at is not null and ${listed.length > 0} and (
        (yard_id = ${yard.id} and removed_in_load = ${yard.load_count})
        or (yard_id = ${yard.id} and stock_number = any(${stockNumbers}::text[]))
        or (yard_id = ${yard.id} and vin = any(${vins}::text[])))) car`.execute(trx);
  const cars = JSON.parse(rows[0]?.cars ?? '[]') as VehicleTable[];
  for (const car of cars) {
    car.added_at = new Date(car.added_at);
    car.first_seen_at = new Date(car.first_seen_at);
    car.removed_at &&= new Date(car.removed_at);
  }
  return cars;
}
