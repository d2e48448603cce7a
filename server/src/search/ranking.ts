import type { Place } from './cursor';

export interface Ranked extends Place {
  slot: number;
}

/** Negative when the place given by its three parts comes before `other`. */
export function comparePlace(lead: number, added: number, seq: number, other: Place): number {
  return lead - other.lead || other.added - added || other.seq - seq;
}

/** Keeps the first few of the cars that it is shown, in order. */
export class Ranking {
  readonly cars: Ranked[] = [];
  /** No car with a higher lead has room. */
  highestLead = Infinity;

  constructor(private readonly size: number) {}

  hasRoomFor(lead: number, added: number, seq: number): boolean {
    const last = this.cars[this.size - 1];
    return last === undefined || comparePlace(lead, added, seq, last) < 0;
  }

  /** The car must have passed `hasRoomFor`. */
  add(car: Ranked): void {
    const { cars } = this;
    let at = Math.min(cars.length, this.size - 1);
    for (; at > 0 && comparePlace(car.lead, car.added, car.seq, cars[at - 1] as Ranked) < 0; at--) {
      cars[at] = cars[at - 1] as Ranked;
    }
    cars[at] = car;
    this.highestLead = cars[this.size - 1]?.lead ?? Infinity;
  }
}
