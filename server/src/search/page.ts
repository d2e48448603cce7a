import { distanceKm, PAGE_SIZE, type VehicleQuery } from '@junkyard/contract';
import { NO_DATE } from './columns';
import type { Cursor } from './cursor';
import type { InventoryView } from './inventoryView';
import { pageJson } from './pageJson';
import { planFor, yardPlan, type Plan } from './plan';
import { comparePlace, Ranking, type Ranked } from './ranking';
import { carTest, select, type Selection } from './selection';
import type { ModelYear, Stock, StockedYard } from './stock';
import { countCars } from './tally';

export interface PageQuery extends Omit<VehicleQuery, 'page' | 'ids'> {
  page?: Cursor;
}

/** With more matches than this, the nearest yards fill a page sooner than all can be ranked. */
const MOST_CARS_TO_RANK = 10_000;

interface Route {
  plan: Plan;
  leadOf: (slot: number) => number;
  /** Each shelf, read from its newest end, is already in the list's order. */
  inShelfOrder: boolean;
}

function routeFor(stock: Stock, selection: Selection, { sort, near }: PageQuery): Route {
  const { cars } = stock;
  const narrowest = planFor(stock, selection);
  if (selection.arrivals) {
    return { plan: narrowest, leadOf: (slot) => cars.seq[slot] as number, inShelfOrder: false };
  }
  if (sort !== 'distance' || !near) return { plan: narrowest, leadOf: () => 0, inShelfOrder: true };
  const km = new Float64Array(stock.yards.length);
  const yards = selection.yards ?? stock.yards;
  for (const { code, record } of yards) km[code] = distanceKm(near, record);
  const nearestFirst = (): StockedYard[] =>
    yards.toSorted((first, second) => (km[first.code] as number) - (km[second.code] as number));
  const plan =
    narrowest.cars > MOST_CARS_TO_RANK
      ? yardPlan(stock, { ...selection, yards: nearestFirst() })
      : narrowest;
  const leadOf = (slot: number): number => km[cars.yard[slot] as number] as number;
  return { plan, leadOf, inShelfOrder: plan.facet === 'yard' };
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

/** The next page's cars, and one more if there is a page after it. */
function rankCars(view: InventoryView, selection: Selection, query: PageQuery): Ranked[] {
  const { stock } = view;
  const { added, seq } = stock.cars;
  const { page: cursor } = query;
  const { plan, leadOf, inShelfOrder } = routeFor(stock, selection, query);
  const addedSince = selection.addedSince ?? -Infinity;
  const redated = datesAtFirstPage(view, cursor);
  const ranking = new Ranking(PAGE_SIZE + 1);

  const isUnsent = (slot: number, date = added[slot] as number): boolean =>
    !cursor || comparePlace(leadOf(slot), date, seq[slot] as number, cursor) > 0;
  const hasRoom = (slot: number, date: number): boolean =>
    date >= addedSince && ranking.hasRoomFor(leadOf(slot), date, seq[slot] as number);
  const offer = (slot: number, date: number): void => {
    if (cursor && ((seq[slot] as number) > cursor.headSeq || !isUnsent(slot, date))) return;
    ranking.add({ slot, lead: leadOf(slot), added: date, seq: seq[slot] as number });
  };

  const passes = carTest(stock, plan.rest);
  for (const shelf of plan.shelves) {
    const end = cursor && inShelfOrder ? shelf.countWhile(isUnsent) : shelf.size;
    for (let at = end - 1; at >= 0; at--) {
      const slot = shelf.slots[at] as number;
      // Most cars are ruled out by their lead alone, which saves reading their other facts.
      if (!inShelfOrder && leadOf(slot) > ranking.highestLead) continue;
      const isWanted = !passes || passes(slot);
      if (!isWanted && !inShelfOrder) continue;
      if (hasRoom(slot, added[slot] as number)) {
        if (isWanted && !redated.has(slot)) offer(slot, added[slot] as number);
      } else if (inShelfOrder) break;
    }
  }

  const isSelected = redated.size > 0 ? carTest(stock, selection) : undefined;
  for (const [slot, date] of redated) {
    if ((!isSelected || isSelected(slot)) && hasRoom(slot, date)) offer(slot, date);
  }
  return ranking.cars;
}

export function findPage(view: InventoryView, query: PageQuery): Buffer {
  const { stock, state } = view;
  const selection = select(view, { ...query, page: undefined });
  const { version, headSeq, total } = query.page ?? {
    version: state.version,
    headSeq: state.head_seq,
    total: countCars(stock, selection),
  };
  const ranked = total === 0 ? [] : rankCars(view, selection, query);
  const last = ranked.length > PAGE_SIZE ? ranked[PAGE_SIZE - 1] : undefined;
  const cars = ranked.slice(0, PAGE_SIZE).map(({ slot }) => {
    const modelYear = stock.modelYears[stock.cars.modelYear[slot] as number] as ModelYear;
    return { slot, match: selection.modelYears?.get(modelYear) };
  });
  const next = last && {
    lead: last.lead,
    added: last.added,
    seq: last.seq,
    version,
    headSeq,
    total,
  };
  return pageJson(stock.texts, { cars, total, headSeq, next });
}
