import { DAY_MS } from '@junkyard/contract';
import type { Listing } from '../inventory';
import { sampleCar } from './car';
import { seeded } from './chance';
import type { SampleYard } from './yards';

interface StockOptions {
  /** The stock of an average yard. This one holds `cars * yard.size`. */
  cars: number;
  /** A day of the yard's calendar, as YYYY-MM-DD. */
  day: string;
  /** The share of cars that are replaced from one day to the next. */
  dailyTurnover?: number;
}

/** Real yards keep a car for about two months. */
const USUAL_TURNOVER = 0.018;
const UNDATED_SHARE = 0.01;

/**
 * What a yard lists on a day. Each space on its lot gets a new car at a pace of its own, so the
 * lists of any two days agree on the cars that stayed, and no history has to be kept.
 */
export function sampleStock(
  yard: SampleYard,
  { cars, day, dailyTurnover = USUAL_TURNOVER }: StockOptions,
): Listing[] {
  const today = Date.parse(day) / DAY_MS;
  const dates: string[] = [];
  const dateOf = (age: number): string =>
    (dates[age] ??= new Date((today - age) * DAY_MS).toISOString().slice(0, 10));

  return Array.from({ length: Math.round(cars * yard.size) }, (_, space) => {
    const rhythm = seeded(yard.index, space);
    const carsPerDay = dailyTurnover * (0.25 + 1.5 * rhythm());
    const offset = rhythm();
    const occupant = Math.floor(offset + today * carsPerDay);
    const age = Math.max(0, today - Math.ceil((occupant - offset) / carsPerDay));

    const chance = seeded(yard.index, space, occupant);
    const car = sampleCar(yard.index, chance);
    car.stock_number = `S${occupant}-${String(space).padStart(4, '0')}`;
    car.added_on = chance() < UNDATED_SHARE ? null : dateOf(age);
    return car;
  });
}
