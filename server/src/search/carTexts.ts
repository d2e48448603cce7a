import type { Vehicle } from '@junkyard/contract';
import type { CarRow } from '../db/carRows';
import { ByteWriter, UUID_BYTES, WORD } from './byteWriter';
import { Pieces } from './pieces';
import { Records } from './records';

export interface PageCar {
  slot: number;
  match?: Vehicle['match'];
}

/** A group of fields whose values many cars have in common. */
interface SharedPart {
  /** Differs between any two cars whose fields differ. */
  key: (car: CarRow) => string;
  fields: (car: CarRow) => Partial<Vehicle>;
}

interface SharedPiece {
  code: number;
  key: string;
  /** How many cars have it. Each load brings new pieces, so those with none must go. */
  cars: number;
  among: Map<string, SharedPiece>;
}

const instant = (epochMs: number): string => new Date(epochMs).toISOString();
/** No stored text holds a tab. A joined key does not keep alive the text its parts were cut from. */
const keyOf = (...values: unknown[]): string => values.join('\t');

const SHARED_PARTS: SharedPart[] = [
  {
    key: (car) => keyOf(car.yard_id, car.first_seen_at, car.is_arrival),
    fields: ({ yard_id, first_seen_at, is_arrival }) => ({
      yard_id,
      first_seen_at: instant(first_seen_at),
      is_arrival,
    }),
  },
  {
    key: (car) => keyOf(car.make, car.model, car.trim, car.listed_make, car.listed_model),
    fields: ({ make, model, trim, listed_make, listed_model }) => ({
      make,
      model,
      trim,
      listed_as: `${listed_make} ${listed_model}`.trim(),
    }),
  },
  {
    key: (car) => keyOf(car.year, car.color),
    fields: ({ year, color }) => ({ year, color }),
  },
  {
    // A photo's address is the car's own, but its absence is shared.
    key: (car) => keyOf(car.row_label, car.image_url === null),
    fields: ({ row_label, image_url }) => ({
      row_label,
      image_url: image_url === null ? null : undefined,
    }),
  },
  {
    key: (car) => keyOf(car.engine, car.transmission),
    fields: ({ engine, transmission }) => ({ engine, transmission }),
  },
  {
    key: (car) => keyOf(car.added_at, car.added_source, car.removed_at),
    fields: ({ added_at, added_source, removed_at }) => ({
      added_at: instant(added_at),
      added_known: added_source !== 'unknown',
      added_source,
      removed_at: removed_at === null ? null : instant(removed_at),
    }),
  },
];

// Where each part of a car's record begins. The codes of its shared pieces come first.
const ID_AT = SHARED_PARTS.length * WORD;
/** Its billions, and then the rest. */
const SEQ_AT = ID_AT + UUID_BYTES;
const VIN_LENGTH_AT = SEQ_AT + 2 * WORD;
/** The VIN, and then the stock number and the photo, are kept as JSON. */
const VIN_AT = VIN_LENGTH_AT + WORD;

const BILLION_DIGITS = 9;
const BILLION = 10 ** BILLION_DIGITS;

function packOwnFields(writer: ByteWriter, car: CarRow): void {
  const { id, seq, stock_number, image_url } = car;
  const vin = JSON.stringify(car.vin);
  const photo = image_url === null ? '' : `,"image_url":${JSON.stringify(image_url)}`;
  writer.text(id.replaceAll('-', ''), 'hex');
  writer.word(Math.floor(seq / BILLION));
  writer.word(seq % BILLION);
  writer.word(Buffer.byteLength(vin));
  writer.text(vin + JSON.stringify(stock_number) + photo);
}

const draft = new ByteWriter();

/** Each car's JSON in a fraction of its length: the codes of its shared pieces, then its own fields. */
export class CarTexts {
  private readonly records = new Records();
  private readonly pieces = new Pieces();
  private readonly parts = SHARED_PARTS.map((part) => ({
    ...part,
    known: new Map<string, SharedPiece>(),
  }));
  /** Indexed by code. */
  private readonly shared: SharedPiece[] = [];
  private readonly openings = {
    first: this.pieces.add('{"id":"'),
    later: this.pieces.add(',{"id":"'),
  };
  private readonly names = {
    seq: this.pieces.add('","seq":'),
    vin: this.pieces.add(',"vin":'),
    stockNumber: this.pieces.add(',"stock_number":'),
  };
  private readonly endings = {
    plain: this.pieces.add('}'),
    family: this.pieces.add(',"match":"family"}'),
    related: this.pieces.add(',"match":"related"}'),
  };

  /** The slot must be new or deleted. */
  set(slot: number, car: CarRow): void {
    draft.clear();
    for (const { key, fields, known } of this.parts) {
      const values = key(car);
      let piece = known.get(values);
      if (!piece) {
        const code = this.pieces.add(`,${JSON.stringify(fields(car)).slice(1, -1)}`);
        piece = this.shared[code] = { code, key: values, cars: 0, among: known };
        known.set(values, piece);
      }
      piece.cars++;
      draft.word(piece.code);
    }
    packOwnFields(draft, car);
    this.records.set(slot, draft);
  }

  delete(slot: number): void {
    const block = this.records.blockOf(slot);
    const start = this.records.startOf(slot);
    for (let at = start; at < start + ID_AT; at += WORD) {
      const piece = this.shared[block.getUint32(at, true)] as SharedPiece;
      if (--piece.cars > 0) continue;
      piece.among.delete(piece.key);
      this.pieces.delete(piece.code);
    }
    this.records.delete(slot);
  }

  /** Writes the cars as the items of a list, without its brackets. */
  write(writer: ByteWriter, cars: readonly PageCar[]): void {
    const { records, pieces, openings, endings } = this;
    records.fetch(cars);
    let opening = openings.first;
    for (const { slot, match } of cars) {
      const block = records.blockOf(slot);
      const start = records.startOf(slot);
      pieces.write(writer, opening);
      this.writeOwnFields(writer, block, start, records.endOf(slot));
      for (let at = start; at < start + ID_AT; at += WORD) {
        pieces.write(writer, block.getUint32(at, true));
      }
      pieces.write(writer, match ? endings[match] : endings.plain);
      opening = openings.later;
    }
  }

  private writeOwnFields(writer: ByteWriter, block: DataView, start: number, end: number): void {
    const { pieces, names } = this;
    const billions = block.getUint32(start + SEQ_AT, true);
    const vinEnd = start + VIN_AT + block.getUint32(start + VIN_LENGTH_AT, true);
    writer.uuid(block, start + ID_AT);
    pieces.write(writer, names.seq);
    if (billions > 0) writer.digits(billions);
    writer.digits(block.getUint32(start + SEQ_AT + WORD, true), billions > 0 ? BILLION_DIGITS : 1);
    pieces.write(writer, names.vin);
    writer.copy(block, start + VIN_AT, vinEnd);
    pieces.write(writer, names.stockNumber);
    writer.copy(block, vinEnd, end);
  }
}
