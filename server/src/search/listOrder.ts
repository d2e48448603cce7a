import { distanceKm, PAGE_SIZE, type VehicleQuery } from '@junkyard/contract';
import TinyQueue from 'tinyqueue';
import { NO_DATE } from './columns';
import type { Cursor } from './cursor';
import type { InventoryView } from './inventoryView';
import { carsOn, isWanted, startOn, yardPlan, type Plan } from './plan';
import { comparePlaces, Ranking, type Ranked } from './ranking';
import type { Selection } from './selection';
import type { Shelf } from './shelf';
import type { Stock } from './stock';
import { codeOf, tagOf } from './tags';

export interface PageQuery extends Omit<VehicleQuery, 'page' | 'ids'> {
  page?: Cursor;
}

/** With more matches than this, the nearest yards fill a page sooner than all can be ranked. */
const MOST_CARS_TO_RANK = 40_000;

/** One page in the making. */
interface Draft {
  stock: Stock;
  plan: Plan;
  ranking: Ranking;
  /** By yard code, when the nearest come first. */
  km?: Float64Array;
  placeOf: (slot: number, added?: number) => Ranked;
  offer: (car: Ranked) => void;
}

/** A shelf, read from its newest end as far as `car`. */
interface Reading {
  shelf: Shelf;
  start: number;
  at: number;
  car: Ranked;
}

/** How many cars of a shelf in the list's order come after the cursor. They all have one lead. */
function countUnsent(shelf: Shelf, lead: number, cursor?: Cursor): number {
  if (!cursor || lead > cursor.lead) return shelf.size;
  return lead < cursor.lead ? 0 : shelf.countOlder(cursor.added, cursor.seq);
}

/** For shelves that are each in the list's order: takes the best of their next cars, in turn. */
function mergeShelves({ stock, plan, ranking, km, placeOf, offer }: Draft, cursor?: Cursor): void {
  const read = (shelf: Shelf, start: number, end: number): Reading | undefined => {
    const { slots, tags } = shelf;
    for (let at = end - 1; at >= start; at--) {
      const slot = slots[at] as number;
      if (isWanted(stock, plan, slot, tags[at] as number))
        return { shelf, start, at, car: placeOf(slot) };
    }
  };
  const readings: Reading[] = [];
  for (const shelf of plan.shelves) {
    const end = countUnsent(shelf, km?.[shelf.code] ?? 0, cursor);
    const reading = read(shelf, startOn(shelf, plan), end);
    if (reading) readings.push(reading);
  }
  const queue = new TinyQueue(readings, (first, second) => comparePlaces(first.car, second.car));
  for (let best = queue.pop(); best && !ranking.isFull; best = queue.pop()) {
    offer(best.car);
    const next = read(best.shelf, best.start, best.at);
    if (next) queue.push(next);
  }
}

function rankEveryCar({ stock, plan, ranking, km, placeOf, offer }: Draft): void {
  for (const shelf of plan.shelves) {
    const { slots, tags, size } = shelf;
    const start = startOn(shelf, plan);
    for (let at = start; at < size; at++) {
      const tag = tags[at] as number;
      // Most cars are ruled out by their yard's distance, which saves looking them up.
      if (km && (km[codeOf(tag)] as number) > ranking.highestLead) continue;
      const slot = slots[at] as number;
      if (isWanted(stock, plan, slot, tag)) offer(placeOf(slot));
    }
  }
}

/** The cars whose date was corrected after the first page, each with the date that it had then. */
function datesAtFirstPage({ stock, state }: InventoryView, cursor?: Cursor): Map<number, number> {
  const dates = new Map<number, number>();
  if (!cursor || cursor.version === state.version) return dates;
  for (const [slot, earlier] of stock.earlierDates) {
    const then = earlier.find(({ until }) => until > cursor.version);
    if (then) dates.set(slot, then.added_ms ?? NO_DATE);
  }
  return dates;
}

/** Those of them that the selection held at the first page, in the places that they had then. */
function formerPlaces(
  { stock, placeOf }: Draft,
  selection: Selection,
  dates: Map<number, number>,
): Ranked[] {
  if (dates.size === 0) return [];
  const { yard, modelYear, color } = stock.cars;
  const plan = yardPlan(stock, selection);
  const yards = new Set((selection.yards ?? stock.yards).map(({ code }) => code));
  return [...dates]
    .filter(
      ([slot, date]) =>
        date >= (plan.addedSince ?? -Infinity) &&
        yards.has(yard[slot] as number) &&
        isWanted(stock, plan, slot, tagOf(modelYear[slot] as number, color[slot] as number)),
    )
    .map(([slot, date]) => placeOf(slot, date));
}

function distancesFor(
  stock: Stock,
  selection: Selection,
  { sort, near }: PageQuery,
): Float64Array | undefined {
  if (sort !== 'distance' || !near || selection.arrivals) return undefined;
  const km = new Float64Array(stock.yards.length);
  for (const { code, record } of selection.yards ?? stock.yards)
    km[code] = distanceKm(near, record);
  return km;
}

/** The next page's cars, and one more if there is a page after it. */
export function rankCars(
  view: InventoryView,
  selection: Selection,
  narrowest: Plan,
  query: PageQuery,
): Ranked[] {
  const { stock } = view;
  const { added, seq, yard } = stock.cars;
  const { page: cursor } = query;
  const km = distancesFor(stock, selection, query);
  const plan =
    km && carsOn(narrowest.shelves) > MOST_CARS_TO_RANK ? yardPlan(stock, selection) : narrowest;
  const { arrivals } = plan;
  const redated = datesAtFirstPage(view, cursor);
  const ranking = new Ranking(PAGE_SIZE + 1);

  const offerAtPlace = (car: Ranked): void => {
    if (!cursor || (car.seq <= cursor.headSeq && comparePlaces(car, cursor) > 0))
      ranking.offer(car);
  };
  const draft: Draft = {
    stock,
    plan,
    ranking,
    km,
    placeOf: (slot, date) => ({
      slot,
      lead: km ? (km[yard[slot] as number] as number) : arrivals ? (seq[slot] as number) : 0,
      added: date ?? (added[slot] as number),
      seq: seq[slot] as number,
    }),
    offer: (car) => {
      if (!redated.has(car.slot)) offerAtPlace(car);
    },
  };

  if (arrivals || (km && plan.facet !== 'yard')) rankEveryCar(draft);
  else mergeShelves(draft, cursor);
  formerPlaces(draft, selection, redated).forEach(offerAtPlace);
  return ranking.cars;
}
