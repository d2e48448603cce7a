import { DAY_MS, distanceKm, type Point, type VehicleSort } from '@junkyard/contract';
import { perVersion, type IndexedYard, type InventoryIndex } from '../index/inventoryIndex';
import { minuteOf, NO_DATE } from '../index/vehicleList';
import type { Listed, Plan } from './plan';

/** All that any order reads of a vehicle. */
export interface SortFacts {
  yard: number;
  year: number;
  added: number;
  seq: number;
  /** As `rowKey` gives it. Read only for the order by row. */
  row: string | null;
}

export interface Position extends SortFacts {
  /** What its order sorts by first, lowest first. */
  lead: number;
}

export interface Order {
  /** What a vehicle's lead is: its model year, its yard's number, or that number plus its date. */
  lead: 'none' | 'year' | 'yard' | 'yardAndDate';
  /** By a yard's code. */
  yardLeads: readonly number[];
  /** Negative when the first comes first. Only a vehicle ties with itself. */
  compareTied: (first: Position, second: Position) => number;
  /** The end of a list that comes first. Either way, unknown dates come last. */
  from: 'newest' | 'oldest';
  /** The lists that are in this order when read from that end. */
  sorted: readonly Listed[];
  readsRow: boolean;
}

export function leadOf(
  { lead, yardLeads }: Order,
  yard: number,
  year: number,
  added: number,
): number {
  if (lead === 'none') return 0;
  if (lead === 'year') return year;
  if (lead === 'yard') return yardLeads[yard] as number;
  return added === NO_DATE ? Infinity : (yardLeads[yard] as number) + added;
}

export const compareIn = (order: Order, first: Position, second: Position): number =>
  first.lead === second.lead ? order.compareTied(first, second) : first.lead - second.lead;

const undatedLast = (added: number): number => (added === NO_DATE ? -NO_DATE : added);
const newestFirst = (first: Position, second: Position): number =>
  second.added - first.added || second.seq - first.seq;
const oldestFirst = (first: Position, second: Position): number =>
  undatedLast(first.added) - undatedLast(second.added) || first.seq - second.seq;

const NEWEST: Order = {
  lead: 'none',
  yardLeads: [],
  compareTied: newestFirst,
  from: 'newest',
  sorted: ['yard', 'modelYear'],
  readsRow: false,
};
const OLDEST: Order = { ...NEWEST, compareTied: oldestFirst, from: 'oldest' };
const BY_YEAR: Order = { ...NEWEST, lead: 'year', sorted: ['modelYear'] };
const BY_ARRIVAL: Order = {
  ...OLDEST,
  compareTied: (first, second) => first.seq - second.seq,
  sorted: [],
};

export const compareYardNames = (
  { row: first }: IndexedYard,
  { row: second }: IndexedYard,
): number => first.name.localeCompare(second.name, 'en') || first.id.localeCompare(second.id);

/** By a yard's code, its place in the order of names. */
const nameRanks = perVersion(({ yards }) => {
  const ranks = yards.map(() => 0);
  yards.toSorted(compareYardNames).forEach(({ code }, rank) => (ranks[code] = rank));
  return ranks;
});

function distances({ index, selection }: Plan, near: Point): number[] {
  const km = index.yards.map(() => Infinity);
  for (const { code, row } of selection.yards ?? index.yards) km[code] = distanceKm(near, row);
  return km;
}

function compareRows(first: string | null, second: string | null): number {
  if (first === second) return 0;
  return first === null || (second !== null && first > second) ? 1 : -1;
}

function byRow(plan: Plan, near?: Point): Order {
  const ranks = nameRanks(plan.index);
  return {
    ...NEWEST,
    lead: 'yard',
    yardLeads: near ? distances(plan, near) : ranks,
    compareTied: (first, second) =>
      (ranks[first.yard] as number) - (ranks[second.yard] as number) ||
      compareRows(first.row, second.row) ||
      newestFirst(first, second),
    sorted: [],
    readsRow: true,
  };
}

/** The vehicle furthest past its yard's `leaving_after_days` is the one that reached it first. */
function byLeavingAt({ yards }: InventoryIndex, version: number): Order {
  const yardLeads = yards.map(({ row, earlierLeaving }) => {
    const then = earlierLeaving.find(({ until }) => until > version);
    const days = then ? then.days : row.leaving_after_days;
    return days === null ? Infinity : minuteOf(days * DAY_MS);
  });
  if (!yardLeads.some(Number.isFinite)) return OLDEST;
  return { ...OLDEST, lead: 'yardAndDate', yardLeads, sorted: ['yard'] };
}

const byLeaving = perVersion((index) => byLeavingAt(index, index.state.version));

/** An order as it was at the version of the first page. */
export function orderFor(
  plan: Plan,
  sort: VehicleSort,
  near: Point | undefined,
  version: number,
): Order {
  const { index, selection } = plan;
  if (selection.arrivals) return BY_ARRIVAL;
  switch (sort) {
    case 'newest':
      return NEWEST;
    case 'oldest':
      return OLDEST;
    case 'year':
      return BY_YEAR;
    case 'distance':
      return near
        ? { ...NEWEST, lead: 'yard', yardLeads: distances(plan, near), sorted: ['yard'] }
        : NEWEST;
    case 'row':
      return byRow(plan, near);
    case 'leaving':
      return version === index.state.version ? byLeaving(index) : byLeavingAt(index, version);
  }
}
