import type { Vehicle } from '@junkyard/contract';
import type { CarRow } from '../db/carRows';
import { widened } from './columns';
import { Dictionary } from './dictionary';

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
  ({ engine, transmission }) => ({ engine, transmission }),
  ({ added_at, added_source, removed_at }) => ({
    added_at: instant(added_at),
    added_known: added_source !== 'unknown',
    added_source,
    removed_at: removed_at && instant(removed_at),
  }),
  ({ first_seen_at, is_arrival }) => ({ first_seen_at: instant(first_seen_at), is_arrival }),
];
const WIDTH = SHARED_PARTS.length;

/** JSON text never holds a raw tab. */
const SEPARATOR = '\t';

/** Each car's JSON, kept as ready-made pieces in about a fifth of its length. */
export class CarTexts {
  private readonly shared = new Dictionary();
  private codes = new Uint32Array(0);
  private readonly own: string[] = [];

  set(slot: number, car: CarRow): void {
    this.codes = widened(this.codes, (slot + 1) * WIDTH);
    SHARED_PARTS.forEach((part, index) => {
      this.codes[slot * WIDTH + index] = this.shared.code(
        `,${JSON.stringify(part(car)).slice(1, -1)}`,
      );
    });
    this.own[slot] = [car.id, car.seq, car.vin, car.stock_number, car.image_url]
      .map((value) => JSON.stringify(value))
      .join(SEPARATOR);
  }

  json(slot: number, match?: Vehicle['match']): string {
    const [id, seq, vin, stock, image] = this.ownValues(slot);
    let text = `{"id":${id},"seq":${seq},"vin":${vin},"stock_number":${stock},"image_url":${image}`;
    for (let at = slot * WIDTH; at < (slot + 1) * WIDTH; at++) {
      text += this.shared.text(this.codes[at] as number);
    }
    return match ? `${text},"match":"${match}"}` : `${text}}`;
  }

  /** The car's VIN. Most cars that lack `part` are ruled out unparsed, and give null. */
  vinWith(slot: number, part: string): string | null {
    if (!this.own[slot]?.includes(part)) return null;
    return JSON.parse(this.ownValues(slot)[2] as string) as string | null;
  }

  private ownValues(slot: number): string[] {
    return (this.own[slot] as string).split(SEPARATOR);
  }
}
