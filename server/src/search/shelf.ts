import { widened, type CarColumns } from './columns';
import { tagOf } from './tags';

const CARS_PER_PEAK = 32;

/** The slots of one group of cars, oldest first, so that arrivals go on at the cheap end. */
export class Shelf {
  slots = new Uint32Array(0);
  tags = new Uint32Array(0);
  size = 0;
  /** Slots from here on are not yet in order. */
  private settled = 0;

  // Worked out when asked for, and forgotten when the shelf changes.
  private dateGap?: { before: number; after: number; place: number };
  private seqPeaks?: number[];

  constructor(
    private readonly cars: CarColumns,
    /** The yard, model and year, or colour that its cars share. */
    readonly code: number,
    /** The code that its tags hold. */
    private readonly tagged: 'yard' | 'modelYear',
  ) {}

  /** The shelf must be settled before it is read again. */
  add(slot: number): void {
    this.slots = widened(this.slots, this.size + 1);
    this.slots[this.size++] = slot;
  }

  /** Merges the added cars into place, from the newest end. */
  settle(): void {
    if (this.settled === this.size) return;
    const { compareAge, added, seq, color, [this.tagged]: codes } = this.cars;
    const fresh = Array.from(this.slots.subarray(this.settled, this.size)).sort(compareAge);
    this.tags = widened(this.tags, this.size);
    let end = this.settled;
    for (let slot = fresh.pop(); slot !== undefined; slot = fresh.pop()) {
      const place = this.countOlder(added[slot] as number, seq[slot] as number, end);
      if (place < end) this.move(place, end, fresh.length + 1);
      this.slots[place + fresh.length] = slot;
      this.tags[place + fresh.length] = tagOf(codes[slot] as number, color[slot] as number);
      end = place;
    }
    this.markSettled();
  }

  remove(slot: number): void {
    this.settle();
    this.move(this.slots.indexOf(slot) + 1, this.size--, -1);
    this.markSettled();
  }

  /**
   * How many cars are older than one with this date and `seq`. The answer is mostly near the newest
   * end, so the search strides back from there.
   */
  countOlder(date: number, seq: number, end = this.size): number {
    const { slots, cars } = this;
    let low = 0;
    let high = end;
    for (let stride = 1; low < high; stride *= 2) {
      const probe = Math.max(high - stride, (low + high) >>> 1);
      if (cars.compareAgeWith(slots[probe] as number, date, seq) < 0) low = probe + 1;
      else high = probe;
    }
    return low;
  }

  /** Where the cars added at or after `instant` begin. */
  startOfDate(instant: number): number {
    const known = this.dateGap;
    if (known && known.before < instant && instant <= known.after) return known.place;
    const { added } = this.cars;
    const place = this.countOlder(instant, -Infinity);
    this.dateGap = {
      before: place > 0 ? (added[this.slots[place - 1] as number] as number) : -Infinity,
      after: place < this.size ? (added[this.slots[place] as number] as number) : Infinity,
      place,
    };
    return place;
  }

  /** No car before this place has a `seq` above the one given. */
  startOfSeq(afterSeq: number): number {
    const run = (this.seqPeaks ??= this.findSeqPeaks()).findIndex((peak) => peak > afterSeq);
    return run < 0 ? this.size : run * CARS_PER_PEAK;
  }

  listed(): Uint32Array {
    return this.slots.subarray(0, this.size);
  }

  /** The highest `seq` in each run of cars. */
  private findSeqPeaks(): number[] {
    const peaks: number[] = [];
    this.listed().forEach((slot, place) => {
      const run = Math.floor(place / CARS_PER_PEAK);
      peaks[run] = Math.max(peaks[run] ?? 0, this.cars.seq[slot] as number);
    });
    return peaks;
  }

  private move(start: number, end: number, by: number): void {
    this.slots.copyWithin(start + by, start, end);
    this.tags.copyWithin(start + by, start, end);
  }

  private markSettled(): void {
    this.settled = this.size;
    this.dateGap = this.seqPeaks = undefined;
  }
}
