import { COLOR_NAMES } from '@junkyard/contract';

type Column = Uint8Array | Uint16Array | Uint32Array | Float64Array;

/** The column itself if it has room for `length` values, else a longer copy. */
export function widened<Kind extends Column>(column: Kind, length: number): Kind {
  if (length <= column.length) return column;
  const Same = column.constructor as new (length: number) => Kind;
  const wider = new Same(Math.ceil(length * 1.25) + 8);
  wider.set(column);
  return wider;
}

/** Earlier than any real instant, so it sorts last and passes no date filter. */
export const NO_DATE = Number.MIN_SAFE_INTEGER;

/** A colour's place in `COLOR_NAMES`, from 1. No colour is 0. */
export function colorCode(color: string | null): number {
  return (COLOR_NAMES as readonly (string | null)[]).indexOf(color) + 1;
}

/** A VIN's pattern as a number. No pattern is NaN, which equals nothing. */
export function vinPatternCode(pattern: string | null): number {
  return parseInt(pattern ?? '', 36);
}

/** What searches filter and sort by: one array per fact, indexed by the car's slot. */
export class CarColumns {
  seq = new Float64Array(0);
  added = new Float64Array(0);
  /** When an arrival was first seen; `NO_DATE` for the stock of a first load. */
  arrived = new Float64Array(0);
  yard = new Uint32Array(0);
  modelYear = new Uint32Array(0);
  color = new Uint8Array(0);
  vinPattern = new Float64Array(0);

  private slots = 0;
  private readonly freeSlots: number[] = [];

  takeSlot(): number {
    const slot = this.freeSlots.pop() ?? this.slots++;
    if (slot < this.seq.length) return slot;
    // Room that is not yet used takes no memory in arrays this long, but each copy does.
    const room = 2 * this.slots;
    this.seq = widened(this.seq, room);
    this.added = widened(this.added, room);
    this.arrived = widened(this.arrived, room);
    this.yard = widened(this.yard, room);
    this.modelYear = widened(this.modelYear, room);
    this.color = widened(this.color, room);
    this.vinPattern = widened(this.vinPattern, room);
    return slot;
  }

  freeSlot(slot: number): void {
    this.freeSlots.push(slot);
  }

  /** Negative when the car is older than one with this date. Ties in date go by `seq`. */
  compareAgeWith(slot: number, date: number, seq: number): number {
    return (this.added[slot] as number) - date || (this.seq[slot] as number) - seq;
  }

  readonly compareAge = (first: number, second: number): number =>
    this.compareAgeWith(first, this.added[second] as number, this.seq[second] as number);
}
