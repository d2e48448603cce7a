import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Tables, VehicleTable } from './tables';

const COLUMNS = [
  'seq',
  'id',
  'yard_id',
  'listed_make',
  'listed_model',
  'make',
  'model',
  'year',
  'trim',
  'color',
  'vin',
  'row_label',
  'stock_number',
  'engine',
  'transmission',
  'image_url',
  'added_at',
  'added_source',
  'first_seen_at',
  'is_arrival',
  'removed_at',
  'earlier_dates',
] as const;

/** The date that a car had before inventory version `until`; null when it was unknown. */
export interface EarlierDate {
  until: number;
  added_ms: number | null;
}

/** A car as it comes through JSON, which both drivers read far faster than rows. */
export interface CarRow extends Pick<
  VehicleTable,
  Exclude<(typeof COLUMNS)[number], 'added_at' | 'first_seen_at' | 'removed_at' | 'earlier_dates'>
> {
  added_at: string;
  first_seen_at: string;
  removed_at: string | null;
  earlier_dates: EarlierDate[] | null;
}

const COLUMN_LIST = sql.raw(COLUMNS.map((column) => `"${column}"`).join(', '));

async function readCars(db: Kysely<Tables>, condition: RawBuilder<unknown>): Promise<CarRow[]> {
  const { rows } = await sql<{ cars: CarRow[] | null }>`
    select json_agg(car) as cars
    from (select ${COLUMN_LIST} from vehicles where ${condition}) car`.execute(db);
  return rows[0]?.cars ?? [];
}

export function readListedCars(db: Kysely<Tables>, yardId: string): Promise<CarRow[]> {
  return readCars(db, sql`yard_id = ${yardId} and removed_at is null`);
}

export function readChangedCars(
  db: Kysely<Tables>,
  yardId: string,
  afterVersion: number,
): Promise<CarRow[]> {
  return readCars(db, sql`yard_id = ${yardId} and version > ${afterVersion}`);
}

export function readCarsById(db: Kysely<Tables>, ids: readonly string[]): Promise<CarRow[]> {
  return readCars(db, sql`id = any(${ids}::uuid[])`);
}
