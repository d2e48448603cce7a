const MINUTE_MS = 60_000;

/** Dates are kept in minutes, which fit 32 bits. Rounded up, a bound keeps its meaning. */
export const minuteOf = (epochMs: number): number => Math.ceil(epochMs / MINUTE_MS);

/** Earlier than any real date, so it passes no date filter. */
export const NO_DATE = -(2 ** 30);

/** What searches filter and sort by. */
export interface Entry {
  seq: number;
  /** In minutes, or `NO_DATE`. */
  added: number;
  yard: number;
  /** The number of its record among its yard's. */
  slot: number;
  modelYear: number;
  /** The code of its combination of attributes. */
  combination: number;
  /** See `vinStartCode`. */
  vinStart: number;
}

const ENTRY_BYTES = 8 + 6 * 4;

/** As many as fit 32 bits. */
const VIN_START_LENGTH = 6;

/** A VIN's first characters as a number, so that those with one prefix lie in one range. */
export const vinStartCode = (vin: string | null, filler = '0'): number =>
  parseInt((vin ?? '').slice(0, VIN_START_LENGTH).padEnd(VIN_START_LENGTH, filler), 36) || 0;

/** Negative when the first is the older. Ties in date go by `seq`. */
const compareAge = (first: Entry, second: Entry): number =>
  first.added - second.added || first.seq - second.seq;

/**
 * The vehicles of one yard, or of one model and year, oldest first. It never changes. Each fact is
 * an array of its own, so that a filter reads memory in order.
 */
export class VehicleList implements Record<keyof Entry, ArrayLike<number>> {
  static readonly EMPTY = new VehicleList(new ArrayBuffer(0));

  readonly size: number;
  readonly seq: Float64Array;
  readonly added: Int32Array;
  readonly yard: Int32Array;
  readonly slot: Int32Array;
  readonly modelYear: Int32Array;
  readonly combination: Int32Array;
  readonly vinStart: Uint32Array;
  private distinctVinStarts?: number[];

  constructor(readonly buffer: ArrayBuffer) {
    const size = (this.size = buffer.byteLength / ENTRY_BYTES);
    this.seq = new Float64Array(buffer, 0, size);
    this.added = new Int32Array(buffer, 8 * size, size);
    this.yard = new Int32Array(buffer, 12 * size, size);
    this.slot = new Int32Array(buffer, 16 * size, size);
    this.modelYear = new Int32Array(buffer, 20 * size, size);
    this.combination = new Int32Array(buffer, 24 * size, size);
    this.vinStart = new Uint32Array(buffer, 28 * size, size);
  }

  entryAt(at: number): Entry {
    return {
      seq: this.seq[at] as number,
      added: this.added[at] as number,
      yard: this.yard[at] as number,
      slot: this.slot[at] as number,
      modelYear: this.modelYear[at] as number,
      combination: this.combination[at] as number,
      vinStart: this.vinStart[at] as number,
    };
  }

  /** Where the vehicles added in or after a minute begin. */
  startOfDate(minute: number): number {
    let low = 0;
    for (let high = minute > NO_DATE ? this.size : 0; low < high;) {
      const middle = (low + high) >>> 1;
      if ((this.added[middle] as number) < minute) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  hasVinStartBetween(lowest: number, highest: number): boolean {
    this.distinctVinStarts ??= [...new Set(this.vinStart)];
    return this.distinctVinStarts.some((start) => start >= lowest && start <= highest);
  }

  /** A new list of the vehicles that stay and those that join. */
  with(joining: Entry[], leaves: (yard: number, slot: number) => boolean): VehicleList {
    const staying: number[] = [];
    for (let at = 0; at < this.size; at++) {
      if (!leaves(this.yard[at] as number, this.slot[at] as number)) staying.push(at);
    }
    const list = new VehicleList(new ArrayBuffer((staying.length + joining.length) * ENTRY_BYTES));
    let [size, next] = [0, 0];
    joining.sort(compareAge);
    for (const at of staying) {
      const entry = this.entryAt(at);
      while (next < joining.length && compareAge(joining[next] as Entry, entry) < 0) {
        list.put(size++, joining[next++] as Entry);
      }
      list.put(size++, entry);
    }
    while (next < joining.length) list.put(size++, joining[next++] as Entry);
    return list;
  }

  private put(at: number, entry: Entry): void {
    this.seq[at] = entry.seq;
    this.added[at] = entry.added;
    this.yard[at] = entry.yard;
    this.slot[at] = entry.slot;
    this.modelYear[at] = entry.modelYear;
    this.combination[at] = entry.combination;
    this.vinStart[at] = entry.vinStart;
  }
}
