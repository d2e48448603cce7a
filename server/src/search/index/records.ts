import { GROUP_NAMES, type Group, type VehicleRow } from '../../db/vehicleRows';
import { UUID_BYTES, viewOf, type ByteWriter } from '../replies/byteWriter';
import type { Dictionaries } from './dictionaries';
import { LENGTH_BYTES, offsetOf, OWN_FIELDS } from './ownFields';
import { inSlices } from './pacing';

// A record is the code of each group, and then the vehicle's own fields.
export const CODE_BYTES = 4;
export const OWN_FIELDS_AT = GROUP_NAMES.length * CODE_BYTES;
const ID_AT = OWN_FIELDS_AT + offsetOf('id');
const ARRIVAL_SEQ_AT = OWN_FIELDS_AT + offsetOf('arrival_seq');
const FIRST_SEEN_AT = OWN_FIELDS_AT + offsetOf('first_seen_at');
const VIN_JSON_AT = OWN_FIELDS_AT + offsetOf('vin') + LENGTH_BYTES;
const CODE_AT = Object.fromEntries(GROUP_NAMES.map((name, at) => [name, at * CODE_BYTES]));

export function packRecord(writer: ByteWriter, row: VehicleRow, { groups }: Dictionaries): void {
  for (const name of GROUP_NAMES) {
    const at = writer.reserve(CODE_BYTES);
    writer.view.setUint32(at, groups[name].codeOf(row[name]), true);
  }
  for (const { field, codec } of OWN_FIELDS) codec.pack(writer, row[field]);
}

export interface RecordAt {
  records: Records;
  slot: number;
}

/**
 * All that replies say of one yard's vehicles, by slot. It never changes. It is kept outside the
 * JavaScript heap, where a million vehicles would lengthen every garbage collection.
 */
export class Records {
  static readonly EMPTY = new Records(Buffer.alloc(0), new Uint32Array(1));

  readonly view: DataView;

  constructor(
    readonly bytes: Buffer,
    /** Where each slot's record starts, and then where the last ends. A free slot's is empty. */
    readonly starts: Uint32Array,
  ) {
    this.view = viewOf(bytes);
  }

  /** Takes each slot's record from a slot of some `Records`, or leaves it free. */
  static async gather(sources: readonly (RecordAt | undefined)[]): Promise<Records> {
    const starts = new Uint32Array(sources.length + 1);
    for (const [slot, source] of sources.entries()) {
      starts[slot + 1] = (starts[slot] as number) + (source?.records.sizeOf(source.slot) ?? 0);
    }
    const bytes = Buffer.allocUnsafeSlow(starts[sources.length] as number);
    await inSlices(sources.entries(), ([slot, source]) => {
      if (!source) return;
      const { records, slot: from } = source;
      records.bytes.copy(bytes, starts[slot], records.startOf(from), records.startOf(from + 1));
    });
    return new Records(bytes, starts);
  }

  startOf(slot: number): number {
    return this.starts[slot] as number;
  }

  codeOf(slot: number, group: Group): number {
    return this.view.getUint32(this.startOf(slot) + (CODE_AT[group] as number), true);
  }

  /** The id's bytes, as a text to compare. */
  idKey(slot: number): string {
    const start = this.startOf(slot) + ID_AT;
    return this.bytes.toString('hex', start, start + UUID_BYTES);
  }

  arrivalSeq(slot: number): number {
    return this.view.getFloat64(this.startOf(slot) + ARRIVAL_SEQ_AT, true);
  }

  firstSeenAt(slot: number): number {
    return this.view.getFloat64(this.startOf(slot) + FIRST_SEEN_AT, true);
  }

  /** The prefix must be capitals and digits. */
  vinStartsWith(slot: number, prefix: string): boolean {
    // Past the opening quote. Neither a closing quote nor the rest of `null` can match.
    const start = this.startOf(slot) + VIN_JSON_AT + 1;
    for (let at = 0; at < prefix.length; at++) {
      if (this.bytes[start + at] !== prefix.charCodeAt(at)) return false;
    }
    return true;
  }

  private sizeOf(slot: number): number {
    return this.startOf(slot + 1) - this.startOf(slot);
  }
}
