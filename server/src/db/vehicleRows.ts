import {
  mapAttributes,
  readAttribute,
  vehicleSchema,
  type Attributes,
  type Vehicle,
} from '@junkyard/contract';
import { sql, type Kysely, type RawBuilder } from 'kysely';
import type { Tables, VehicleTable } from './tables';

/** What a vehicle was sorted by until the version that changed it. */
export type EarlierValues = NonNullable<VehicleTable['earlier_dates']>[number];

interface Format<Value> {
  /** By default, the column of the field's name. */
  select?: string;
  read: (text: string) => Value;
}
type Formats<Fields> = { [Field in keyof Fields]: Format<Fields[Field]> };

const orNull =
  <Value>(read: (text: string) => Value) =>
  (text: string): Value | null =>
    text === '' ? null : read(text);
const epochMs = (text: string): number => Math.round(Number(text) * 1000);
const instant = (text: string): string => new Date(epochMs(text)).toISOString();
const epochOf = (column: string): string => `date_part('epoch', ${column})`;

const words = { read: String };
const detail = { read: orNull(String) };
const flag = { read: (text: string) => text === 't' };

/** Fields whose values many vehicles share. A group is read as one text, and parsed only once. */
const GROUPS = {
  modelYear: { make: words, model: words, year: { read: Number } },
  wording: {
    trim: detail,
    listed_as: { ...words, select: `btrim(listed_make || ' ' || listed_model)` },
  },
  attributes: mapAttributes((name) => ({
    read: orNull((text) => readAttribute(name, text) ?? null),
  })) as Formats<Attributes>,
  details: {
    engine: detail,
    transmission: detail,
    from_vin: { read: (text) => (text === '' ? [] : text.split(',')) },
  },
  row: { row_label: detail },
  dates: {
    added_at: { read: instant, select: epochOf('added_at') },
    added_known: { ...flag, select: `added_source <> 'unknown'` },
    added_source: { read: (text) => text as Vehicle['added_source'] },
    removed_at: { read: orNull(instant), select: epochOf('removed_at') },
  },
  origin: { yard_id: words, is_arrival: flag },
} satisfies Record<string, Partial<Formats<Vehicle>>>;

export type Group = keyof typeof GROUPS;
export const GROUP_NAMES = Object.keys(GROUPS) as Group[];
type FieldOf<Name extends Group> = Name extends Group ? keyof (typeof GROUPS)[Name] : never;
export type GroupFields<Name extends Group> = Pick<Vehicle, FieldOf<Name> & keyof Vehicle>;

/** The fields of no group. One that is added to `Vehicle` lands here, and must then be read. */
export type OwnFields = Omit<Vehicle, FieldOf<Group> | 'match' | 'choices' | 'first_seen_at'> & {
  /** In milliseconds. */
  first_seen_at: number;
};

/** A vehicle as the index takes it: its own fields, and the text of each group. */
export interface VehicleRow extends OwnFields, Record<Group, string> {
  is_listed: boolean;
  earlier_dates: EarlierValues[] | null;
}

// Both databases write one delimited text three times as fast as rows or JSON. It is safe because
// no stored text holds a control character.
const AFTER_FIELD = '\x1e';
const WITHIN_GROUP = '\x1f';

const selectAll = (formats: Record<string, Format<unknown>>, separator: string): string =>
  Object.entries(formats)
    .map(([field, { select = `"${field}"` }]) => select)
    .join(`, '${separator}', `);

const ROW_FORMATS: Formats<VehicleRow> = {
  id: words,
  seq: { read: Number, select: 'greatest(seq, relisted_seq, corrected_seq)' },
  arrival_seq: { read: Number, select: 'coalesce(corrected_seq, seq)' },
  first_seen_at: { read: epochMs, select: epochOf('first_seen_at') },
  vin: detail,
  stock_number: detail,
  image_url: detail,
  is_listed: { ...flag, select: 'removed_at is null' },
  earlier_dates: { read: orNull((text) => JSON.parse(text) as EarlierValues[]) },
  ...(Object.fromEntries<Format<string>>(
    GROUP_NAMES.map((name) => [name, { ...words, select: selectAll(GROUPS[name], WITHIN_GROUP) }]),
  ) as Record<Group, Format<string>>),
};

/** The SQL for one row's text. What was stored from another layout cannot be read. */
export const ROW_LAYOUT = `concat(${selectAll(ROW_FORMATS, AFTER_FIELD)}, '${AFTER_FIELD}')`;

const ROW_FIELDS = Object.entries<Format<unknown>>(ROW_FORMATS);
const BLANK_ROW = Object.fromEntries<unknown>(ROW_FIELDS.map(([field]) => [field, null]));

export function readGroup<Name extends Group>(name: Name, text: string): GroupFields<Name> {
  const texts = text.split(WITHIN_GROUP);
  const fields = Object.entries<Format<unknown>>(GROUPS[name]);
  const values = fields.map(([field, { read }], at) => [field, read(texts[at] ?? '')]);
  return Object.fromEntries(values) as GroupFields<Name>;
}

/** Each row is made as it is asked for, so it can be collected young. Go through them once. */
function* rowsIn(text: string): Generator<VehicleRow> {
  for (let start = 0; start < text.length;) {
    const row = { ...BLANK_ROW };
    for (const [field, { read }] of ROW_FIELDS) {
      const end = text.indexOf(AFTER_FIELD, start);
      row[field] = read(text.slice(start, end));
      start = end + 1;
    }
    yield row as unknown as VehicleRow;
  }
}

type Rows = Promise<Iterable<VehicleRow>>;

/** Oldest first, which leaves the index little to sort. */
async function readRows(db: Kysely<Tables>, condition: RawBuilder<unknown>): Rows {
  const { rows } = await sql<{ text: string | null }>`
    select string_agg(${sql.raw(ROW_LAYOUT)}, '' order by added_at, seq) as text
    from vehicles where ${condition}`.execute(db);
  return rowsIn(rows[0]?.text ?? '');
}

export function readListedVehicles(db: Kysely<Tables>, yardId: string): Rows {
  return readRows(db, sql`yard_id = ${yardId} and removed_at is null`);
}

export function readChangedVehicles(db: Kysely<Tables>, yardId: string, after: number): Rows {
  return readRows(db, sql`yard_id = ${yardId} and version > ${after}`);
}

export function readVehiclesById(db: Kysely<Tables>, ids: readonly string[]): Rows {
  return readRows(db, sql`id = any(${ids}::uuid[])`);
}

export function toVehicle(row: VehicleRow): Vehicle {
  const fields = ROW_FIELDS.map(([field]) => field as keyof VehicleRow).map((field) => {
    if (field in GROUPS) return readGroup(field as Group, row[field as Group]);
    return field in vehicleSchema.shape ? { [field]: row[field] } : {};
  });
  const first_seen_at = new Date(row.first_seen_at).toISOString();
  return Object.assign({}, ...fields, { first_seen_at }) as Vehicle;
}
