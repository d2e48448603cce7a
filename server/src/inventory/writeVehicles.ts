import { sql, type RawBuilder } from 'kysely';
import { chunksOf, entryOf } from '../collections';
import type { VehicleTable } from '../db/tables';
import type { Change } from './change';
import { DERIVED_COLUMNS, LISTED_COLUMNS } from './vehicle';

const CHANGEABLE_COLUMNS = [
  ...LISTED_COLUMNS,
  ...DERIVED_COLUMNS,
  'relisted_seq',
  'corrected_seq',
  'added_at',
  'added_source',
  'removed_at',
  'removed_in_import',
  'removed_by_force',
  'fingerprint',
  'version',
] as const satisfies (keyof VehicleTable)[];
const ASSIGNMENTS = sql.raw(CHANGEABLE_COLUMNS.map((c) => `"${c}" = excluded."${c}"`).join(', '));

const ROWS_PER_STATEMENT = 2000;

/** Rows share their few dates, which are slow to write. */
const dateTexts = new WeakMap<Date, string>();

/** A field of a row literal. Its quoting is JSON's, since no stored text holds a control character. */
function fieldOf(value: VehicleTable[keyof VehicleTable]): string {
  if (typeof value === 'string') return /["\\]/.test(value) ? JSON.stringify(value) : `"${value}"`;
  if (typeof value !== 'object') return `${value}`;
  if (value === null) return '';
  if (!(value instanceof Date)) return fieldOf(JSON.stringify(value));
  return entryOf(dateTexts, value, () => value.toISOString());
}

/**
 * Sends the rows as PostgreSQL's row literals, which it stores in 60% of the time of JSON. They are
 * made a batch at a time, so that a large yard's are never all in memory.
 */
async function write<Item>(
  { trx, state }: Change,
  items: readonly Item[],
  rowOf: (item: Item) => VehicleTable,
  onConflict: RawBuilder<unknown>,
): Promise<void> {
  if (items.length === 0) return;
  const { rows: columns } = await sql<{ name: keyof VehicleTable }>`
    select attname as name from pg_attribute
    where attrelid = 'vehicles'::regclass and attnum > 0 and not attisdropped
    order by attnum`.execute(trx);
  const literalOf = (row: VehicleTable): string =>
    `(${columns.map(({ name }) => fieldOf(name === 'version' ? state.version : row[name])).join()})`;
  for (const batch of chunksOf(items, ROWS_PER_STATEMENT)) {
    const literals = batch.map((item) => literalOf(rowOf(item))).join('\n');
    await sql`
      insert into vehicles
      select * from unnest(string_to_array(${literals}::text, chr(10))::vehicles[])
      ${onConflict}`.execute(trx);
  }
}

export function addVehicles<Item>(
  change: Change,
  items: readonly Item[],
  rowOf: (item: Item) => VehicleTable,
): Promise<void> {
  return write(change, items, rowOf, sql``);
}

export function updateVehicles(change: Change, rows: readonly VehicleTable[]): Promise<void> {
  return write(change, rows, (row) => row, sql`on conflict (seq) do update set ${ASSIGNMENTS}`);
}

export async function removeVehicles(
  { trx, state }: Change,
  vehicles: readonly Pick<VehicleTable, 'seq'>[],
  removal: Pick<VehicleTable, 'removed_at' | 'removed_in_import' | 'removed_by_force'>,
): Promise<void> {
  if (vehicles.length === 0) return;
  await trx
    .updateTable('vehicles')
    .set({ ...removal, version: state.version })
    .where(sql<boolean>`seq = any(${vehicles.map(({ seq }) => seq)}::bigint[])`)
    .execute();
}
