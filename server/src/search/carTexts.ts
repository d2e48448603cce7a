import type { Vehicle } from '@junkyard/contract';
import type { CarRow } from '../db/carRows';
import type { ByteWriter } from './byteWriter';
import { widened } from './columns';
import { Dictionary } from './dictionary';

export interface PageCar {
  slot: number;
  match?: Vehicle['match'];
}

const instant = (text: string): string => new Date(text).toISOString();

/** Groups of fields whose values many cars have in common. */
const SHARED_PARTS: ((car: CarRow) => Partial<Vehicle>)[] = [
  ({ yard_id, row_label }) => ({ yard_id, row_label }),
  ({ make, model, trim, listed_make, listed_model }) => ({
    make,
    model,
    trim,
    listed_as: `${listed_make} ${listed_model}`.trim(),
  }),
  ({ year, color }) => ({ year, color }),
  // A photo's address is the car's own, but its absence is shared.
  ({ engine, transmission, image_url }) => ({
    engine,
    transmission,
    image_url: image_url === null ? null : undefined,
  }),
  ({ added_at, added_source, removed_at }) => ({
    added_at: instant(added_at),
    added_known: added_source !== 'unknown',
    added_source,
    removed_at: removed_at && instant(removed_at),
  }),
  ({ first_seen_at, is_arrival }) => ({ first_seen_at: instant(first_seen_at), is_arrival }),
];
const WIDTH = SHARED_PARTS.length;

const VIN_KEY = ',"vin":';
const STOCK_KEY = ',"stock_number":';

/** Each car's JSON, kept as ready-made pieces in a fraction of its length. */
export class CarTexts {
  private readonly shared = new Dictionary();
  private codes = new Uint32Array(0);
  private readonly own: string[] = [];
  private readonly openings = {
    first: this.shared.code('{"id":'),
    later: this.shared.code(',{"id":'),
  };
  private readonly endings = {
    plain: this.shared.code('}'),
    family: this.shared.code(',"match":"family"}'),
    related: this.shared.code(',"match":"related"}'),
  };

  set(slot: number, car: CarRow): void {
    this.codes = widened(this.codes, (slot + 1) * WIDTH);
    SHARED_PARTS.forEach((part, index) => {
      this.codes[slot * WIDTH + index] = this.shared.code(
        `,${JSON.stringify(part(car)).slice(1, -1)}`,
      );
    });
    // Joining gives one flat string, which takes far less memory than a template's tree of parts.
    this.own[slot] = [
      `"${car.id}","seq":${car.seq}`,
      VIN_KEY + JSON.stringify(car.vin),
      STOCK_KEY + JSON.stringify(car.stock_number),
      car.image_url === null ? '' : `,"image_url":${JSON.stringify(car.image_url)}`,
    ].join('');
  }

  /** Writes the cars as the items of a list, without its brackets. */
  write(writer: ByteWriter, cars: readonly PageCar[]): void {
    const { shared, codes, openings, endings } = this;
    let opening = openings.first;
    for (const { slot, match } of cars) {
      shared.write(writer, opening);
      writer.text(this.own[slot] as string);
      for (let at = slot * WIDTH; at < (slot + 1) * WIDTH; at++) {
        shared.write(writer, codes[at] as number);
      }
      shared.write(writer, match ? endings[match] : endings.plain);
      opening = openings.later;
    }
  }

  /** The car's VIN. Most cars that lack `part` are ruled out unparsed, and give null. */
  vinWith(slot: number, part: string): string | null {
    const own = this.own[slot];
    if (!own?.includes(part)) return null;
    // Quotes within a value are escaped, so a key cannot be found inside one.
    const vin = own.slice(own.indexOf(VIN_KEY) + VIN_KEY.length, own.indexOf(STOCK_KEY));
    return JSON.parse(vin) as string | null;
  }
}
