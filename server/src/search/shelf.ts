import { widened, type CarColumns } from './columns';

/** The slots of one group of cars, oldest first, so that arrivals go on at the cheap end. */
export class Shelf {
  slots = new Uint32Array(0);
  size = 0;
  /** Slots from here on are not yet in order. */
  private settled = 0;

  constructor(private readonly cars: CarColumns) {}

  /** The shelf must be settled before it is read again. */
  add(slot: number): void {
    this.slots = widened(this.slots, this.size + 1);
    this.slots[this.size++] = slot;
  }

  /** Merges the added cars into place, from the newest end. */
  settle(): void {
    if (this.settled === this.size) return;
    const { compareAge } = this.cars;
    const added = Array.from(this.slots.subarray(this.settled, this.size)).sort(compareAge);
    let end = this.settled;
    for (let slot = added.pop(); slot !== undefined; slot = added.pop()) {
      const place = this.countWhile((other) => compareAge(other, slot) < 0, end);
      this.slots.copyWithin(place + added.length + 1, place, end);
      this.slots[place + added.length] = slot;
      end = place;
    }
    this.settled = this.size;
  }

  remove(slot: number): void {
    this.settle();
    const place = this.countWhile((other) => this.cars.compareAge(other, slot) < 0);
    this.slots.copyWithin(place, place + 1, this.size);
    this.settled = --this.size;
  }

  /** How many of the oldest cars pass a test that no car passes once an older one has failed. */
  countWhile(passes: (slot: number) => boolean, end = this.size): number {
    let low = 0;
    let high = end;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (passes(this.slots[middle] as number)) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  listed(): Uint32Array {
    return this.slots.subarray(0, this.size);
  }
}
