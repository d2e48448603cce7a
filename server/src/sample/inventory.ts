import { DAY_MS } from '@junkyard/contract';
import type { Listing } from '../inventory';
import { seeded } from './chance';
import { sampleListing } from './listing';
import type { SampleYard } from './yards';

export interface InventoryOptions {
  /** The inventory of an average yard. This one holds `vehicles * yard.size`. */
  vehicles: number;
  /** A day of the yard's calendar, as YYYY-MM-DD. */
  day: string;
  /** The share that is replaced from one day to the next, in place of the yard's own. */
  dailyTurnover?: number;
}

/** A vehicle, and how many days before the day asked for it came and went. */
interface SampleStay {
  listing: Listing;
  arrived: number;
  /** Negative while it is still listed. */
  left: number;
}

const UNDATED_SHARE = 0.01;
/** Spaces turn over up to this much faster or slower than their yard. */
const PACE_SPREAD = 0.25;

/**
 * Every vehicle that a yard listed from `daysBack` days before a day up to that day. Each space on
 * its lot gets a new vehicle at a pace of its own, so any two days agree on those that stayed.
 */
export function sampleStays(
  yard: SampleYard,
  { vehicles, day, dailyTurnover = 1 / yard.stay }: InventoryOptions,
  daysBack: number,
): SampleStay[] {
  const today = Date.parse(day) / DAY_MS;
  const dates: string[] = [];
  const dateOf = (age: number): string =>
    (dates[age] ??= new Date((today - age) * DAY_MS).toISOString().slice(0, 10));

  const stays: SampleStay[] = [];
  for (let space = 0; space < Math.round(vehicles * yard.size); space++) {
    const rhythm = seeded(yard.index, space);
    const perDay = dailyTurnover * (1 + PACE_SPREAD * (2 * rhythm() - 1));
    const offset = rhythm();
    const occupantOn = (when: number): number => Math.floor(offset + when * perDay);
    const daysSince = (occupant: number): number => today - Math.ceil((occupant - offset) / perDay);
    for (let occupant = occupantOn(today - daysBack); occupant <= occupantOn(today); occupant++) {
      const chance = seeded(yard.index, space, occupant);
      const arrived = Math.max(0, daysSince(occupant));
      const listing = sampleListing(yard.index, chance);
      listing.stock_number = `S${occupant}-${String(space).padStart(4, '0')}`;
      listing.added_on = chance() < UNDATED_SHARE ? null : dateOf(arrived);
      stays.push({ listing, arrived, left: daysSince(occupant + 1) });
    }
  }
  return stays;
}

/** What a yard lists on a day. */
export function sampleSnapshot(yard: SampleYard, options: InventoryOptions): Listing[] {
  return sampleStays(yard, options, 0).map(({ listing }) => listing);
}
