import { DAY_MS, distanceKm, type Point, type VehicleSort } from '@junkyard/contract';
import { perVersion, yardAt, type IndexedYard, type InventoryIndex } from '../index/inventoryIndex';
import { minuteOf, NO_DATE } from '../index/vehicleList';
import type { Listed } from './plan';

/** All that any order reads of a vehicle. */
export interface SortFacts {
  yard: number;
  year: number;
  added: number;
  seq: number;
  /** Read only for the order by row. */
  row: string | null;
}

export interface Position extends SortFacts {
  /** What its order sorts by first, lowest first. */
  lead: number;
}

export interface Order {
  leadOf(yard: number, year: number, added: number): number;
  /** Negative when the first comes first. Only a vehicle ties with itself. */
  compareTied(first: Position, second: Position): number;
  /** The end of a list that comes first. Either way, unknown dates come last. */
  from: 'newest' | 'oldest';
  /** The lists that are in this order when read from that end. */
  sorted: readonly Listed[];
  /** Set when a yard's vehicles all have one lead. */
  keepsYardsTogether?: true;
  readsRow?: true;
}

export const compareIn = (order: Order, first: Position, second: Position): number =>
  first.lead === second.lead ? order.compareTied(first, second) : first.lead - second.lead;

const noLead = (): number => 0;
const undatedLast = (added: number): number => (added === NO_DATE ? -NO_DATE : added);
const newestFirst = (first: Position, second: Position): number =>
  second.added - first.added || second.seq - first.seq;
const oldestFirst = (first: Position, second: Position): number =>
  undatedLast(first.added) - undatedLast(second.added) || first.seq - second.seq;

const NEWEST: Order = {
  leadOf: noLead,
  compareTied: newestFirst,
  from: 'newest',
  sorted: ['yard', 'modelYear'],
};
const OLDEST: Order = { ...NEWEST, compareTied: oldestFirst, from: 'oldest' };
const BY_YEAR: Order = { ...NEWEST, leadOf: (_, year) => year, sorted: ['modelYear'] };
export const BY_ARRIVAL: Order = {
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
  const ranks = new Int32Array(yards.length);
  yards.toSorted(compareYardNames).forEach(({ code }, rank) => (ranks[code] = rank));
  return ranks;
});

function byDistance(index: InventoryIndex, near: Point): Order {
  const km = new Array<number>(index.yards.length).fill(NaN);
  const leadOf = (yard: number): number => {
    if (Number.isNaN(km[yard])) km[yard] = distanceKm(near, yardAt(index, yard).row);
    return km[yard] as number;
  };
  return { ...NEWEST, leadOf, sorted: ['yard'], keepsYardsTogether: true };
}

const naturalOrder = new Intl.Collator('en', { numeric: true }).compare;

function compareRows(first: string | null, second: string | null): number {
  if (first === second) return 0;
  if (first === null || second === null) return first === null ? 1 : -1;
  return naturalOrder(first, second);
}

function byRow(index: InventoryIndex, near?: Point): Order {
  const ranks = nameRanks(index);
  const rankOf = (yard: number): number => ranks[yard] as number;
  return {
    ...(near ? byDistance(index, near) : { ...NEWEST, leadOf: rankOf, keepsYardsTogether: true }),
    compareTied: (first, second) =>
      rankOf(first.yard) - rankOf(second.yard) ||
      compareRows(first.row, second.row) ||
      newestFirst(first, second),
    sorted: [],
    readsRow: true,
  };
}

/** By a yard's code, how many minutes its vehicles usually stayed as of a version. */
function staysAt({ yards }: InventoryIndex, version: number): number[] {
  return yards.map(({ row, earlierLeaving }) => {
    const { days } = earlierLeaving.find(({ until }) => until > version) ?? {
      days: row.leaving_after_days,
    };
    return days === null ? Infinity : minuteOf(days * DAY_MS);
  });
}

const currentStays = perVersion((index) => staysAt(index, index.state.version));

/** The vehicle furthest past its yard's `leaving_after_days` is the one that reached it first. */
function byLeaving(index: InventoryIndex, version: number): Order {
  const stays = version === index.state.version ? currentStays(index) : staysAt(index, version);
  return {
    ...OLDEST,
    leadOf: (yard, _, added) => (added === NO_DATE ? Infinity : added + (stays[yard] as number)),
    sorted: ['yard'],
  };
}

/** An order as it was at the version of the first page. */
export function orderFor(
  index: InventoryIndex,
  sort: VehicleSort,
  near: Point | undefined,
  version: number,
): Order {
  switch (sort) {
    case 'newest':
      return NEWEST;
    case 'oldest':
      return OLDEST;
    case 'year':
      return BY_YEAR;
    case 'distance':
      return near ? byDistance(index, near) : NEWEST;
    case 'row':
      return byRow(index, near);
    case 'leaving':
      return byLeaving(index, version);
  }
}
