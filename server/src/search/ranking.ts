import type { Place } from './cursor';

export interface Ranked extends Place {
  slot: number;
}

/** Negative when the first place comes before the second. */
export function comparePlaces(first: Place, second: Place): number {
  return first.lead - second.lead || second.added - first.added || second.seq - first.seq;
}

/** Keeps the first few of the cars that it is offered, in order. */
export class Ranking {
  readonly cars: Ranked[] = [];
  /** No car with a higher lead has room. */
  highestLead = Infinity;

  constructor(private readonly size: number) {}

  get isFull(): boolean {
    return this.cars.length === this.size;
  }

  offer(car: Ranked): void {
    const { cars, size } = this;
    let low = 0;
    let high = cars.length;
    // Cars mostly come in order, so the last place is tried first.
    for (let probe = high - 1; low < high; probe = (low + high) >>> 1) {
      if (comparePlaces(car, cars[probe] as Ranked) < 0) high = probe;
      else low = probe + 1;
    }
    if (low === size) return;
    for (let at = Math.min(cars.length, size - 1); at > low; at--)
      cars[at] = cars[at - 1] as Ranked;
    cars[low] = car;
    this.highestLead = cars[size - 1]?.lead ?? Infinity;
  }
}
