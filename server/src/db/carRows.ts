import type { ColorName } from '@junkyard/contract';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Tables, VehicleTable } from './tables';

export type EarlierDate = NonNullable<VehicleTable['earlier_dates']>[number];

interface Format<Value> {
  select: (column: string) => string;
  read: (text: string) => Value;
}

const plain = <Value>(read: (text: string) => Value): Format<Value> => ({
  select: (column) => `"${column}"`,
  read,
});
const orNull = <Value>({ select, read }: Format<Value>): Format<Value | null> => ({
  select,
  read: (text) => (text === '' ? null : read(text)),
});
const words = plain(String);
const detail = orNull(words);
const epochMs: Format<number> = {
  select: (column) => `date_part('epoch', ${column})`,
  read: (text) => Math.round(Number(text) * 1000),
};

const FORMATS = {
  seq: plain(Number),
  id: words,
  yard_id: words,
  listed_make: words,
  listed_model: words,
  make: words,
  model: words,
  year: plain(Number),
  trim: detail,
  color: orNull(plain((text) => text as ColorName)),
  vin: detail,
  row_label: detail,
  stock_number: detail,
  engine: detail,
  transmission: detail,
  image_url: detail,
  added_at: epochMs,
  added_source: plain((text) => text as VehicleTable['added_source']),
  first_seen_at: epochMs,
  is_arrival: plain((text) => text === 't'),
  removed_at: orNull(epochMs),
  earlier_dates: orNull(plain((text) => JSON.parse(text) as EarlierDate[])),
} satisfies Partial<Record<keyof VehicleTable, Format<unknown>>>;

/** A car as searches need it. Its instants are in milliseconds. */
export type CarRow = {
  [Column in keyof typeof FORMATS]: ReturnType<(typeof FORMATS)[Column]['read']>;
};

const COLUMNS = Object.entries<Format<unknown>>(FORMATS);
const BLANK_CAR: Record<string, unknown> = Object.fromEntries(
  COLUMNS.map(([column]) => [column, null]),
);

// Both databases write one delimited text three times as fast as rows or JSON. It is safe because
// no stored text holds a control character.
const SEPARATOR = '\x1f';
export const CARS_AS_TEXT = sql.raw(
  `string_agg(concat(${COLUMNS.map(([column, { select }]) => `${select(column)}, '${SEPARATOR}'`).join()}), '')`,
);

/** Each car is made as it is asked for, so it can be collected young. Go through them once. */
export function* carsIn(text: string): Generator<CarRow> {
  for (let start = 0; start < text.length;) {
    const car = { ...BLANK_CAR };
    for (const [column, { read }] of COLUMNS) {
      const end = text.indexOf(SEPARATOR, start);
      car[column] = read(text.slice(start, end));
      start = end + 1;
    }
    yield car as CarRow;
  }
}

async function readCars(
  db: Kysely<Tables>,
  condition: RawBuilder<unknown>,
): Promise<Iterable<CarRow>> {
  const { rows } = await sql<{ cars: string | null }>`
    select ${CARS_AS_TEXT} as cars from vehicles where ${condition}`.execute(db);
  return carsIn(rows[0]?.cars ?? '');
}

export function readListedCars(db: Kysely<Tables>, yardId: string): Promise<Iterable<CarRow>> {
  return readCars(db, sql`yard_id = ${yardId} and removed_at is null`);
}

export function readChangedCars(
  db: Kysely<Tables>,
  yardId: string,
  afterVersion: number,
): Promise<Iterable<CarRow>> {
  return readCars(db, sql`yard_id = ${yardId} and version > ${afterVersion}`);
}

export function readCarsById(
  db: Kysely<Tables>,
  ids: readonly string[],
): Promise<Iterable<CarRow>> {
  return readCars(db, sql`id = any(${ids}::uuid[])`);
}
