import { DAY_MS } from '@junkyard/contract';
import { entryOf } from '../../collections';
import type { OwnFields } from '../../db/vehicleRows';
import { UUID_BYTES, type ByteWriter } from '../replies/byteWriter';
import { Fragments } from '../replies/fragments';

/** How one of a vehicle's own fields is kept in its record. */
interface Codec<Value> {
  /** In bytes, unless it varies. */
  size?: number;
  pack(writer: ByteWriter, value: Value): void;
  /** Writes the JSON of the value that was packed at `at`, and gives where the next one is. */
  writeJson(writer: ByteWriter, record: DataView, at: number): number;
}

const NUMBER_BYTES = 8;
export const LENGTH_BYTES = 2;

const uuid: Codec<string> = {
  size: UUID_BYTES,
  pack: (writer, id) => writer.text(id.replaceAll('-', ''), 'hex'),
  writeJson(writer, record, at) {
    writer.uuid(record, at);
    return at + UUID_BYTES;
  },
};

const wholeNumber: Codec<number> = {
  size: NUMBER_BYTES,
  pack(writer, value) {
    const at = writer.reserve(NUMBER_BYTES);
    writer.view.setFloat64(at, value, true);
  },
  writeJson(writer, record, at) {
    writer.digits(record.getFloat64(at, true));
    return at + NUMBER_BYTES;
  },
};

const days = new Fragments();
const dayCodes = new Map<number, number>();

/** As `toISOString` writes it, in a tenth of the time. */
const instant: Codec<number> = {
  ...wholeNumber,
  writeJson(writer, record, at) {
    const epochMs = record.getFloat64(at, true);
    const day = Math.floor(epochMs / DAY_MS);
    const dayJson = (): number => days.add(`"${new Date(epochMs).toISOString().slice(0, 11)}`);
    days.write(writer, entryOf(dayCodes, day, dayJson));
    writer.timeOfDay(epochMs - day * DAY_MS);
    return at + NUMBER_BYTES;
  },
};

/** Its length, and then its JSON. */
const text: Codec<string | null> = {
  pack(writer, value) {
    const at = writer.reserve(LENGTH_BYTES);
    writer.text(JSON.stringify(value));
    writer.view.setUint16(at, writer.length - at - LENGTH_BYTES, true);
  },
  writeJson(writer, record, at) {
    const end = at + LENGTH_BYTES + record.getUint16(at, true);
    writer.copy(record, at + LENGTH_BYTES, end);
    return end;
  },
};

/** In the order in which they are packed. Filters read those up to the VIN, so their places are fixed. */
const CODECS: { [Field in keyof OwnFields]: Codec<OwnFields[Field]> } = {
  id: uuid,
  seq: wholeNumber,
  arrival_seq: wholeNumber,
  first_seen_at: instant,
  vin: text,
  stock_number: text,
  image_url: text,
};

export const OWN_FIELDS = Object.entries<Codec<unknown>>(CODECS).map(([field, codec]) => ({
  field: field as keyof OwnFields,
  codec,
}));

/** How many bytes the fields before one take. */
export function offsetOf(wanted: keyof OwnFields): number {
  const before = OWN_FIELDS.slice(
    0,
    OWN_FIELDS.findIndex(({ field }) => field === wanted),
  );
  return before.reduce((bytes, { codec }) => bytes + (codec.size ?? NaN), 0);
}
