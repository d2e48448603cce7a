import {
  COLOR_NAMES,
  earliestWithin,
  NEW_FOR_DAYS,
  type CountQuery,
  type SummaryQuery,
  type VehicleSummary,
  type YardCount,
} from '@junkyard/contract';
import { colorCode } from './columns';
import { perView, type InventoryView } from './inventoryView';
import { select, type Selection } from './selection';
import { countBy, countCars } from './tally';

const nowOf = ({ now }: CountQuery): number => (now === undefined ? Date.now() : Date.parse(now));

function onlyNew(selection: Selection, now: number): Selection {
  const addedSince = Math.max(earliestWithin(NEW_FOR_DAYS, now), selection.addedSince ?? -Infinity);
  return { ...selection, addedSince };
}

/** A yard's code depends on when this server first met it, so answers go by id. */
const yardsInOrder = perView(({ stock }) =>
  stock.yards.toSorted((first, second) => (first.record.id < second.record.id ? -1 : 1)),
);

/** The yards that have a match. */
export function countByYard(view: InventoryView, query: CountQuery): YardCount[] {
  const { stock } = view;
  const selection = select(view, query);
  const counts = countBy(stock, selection, 'yard');
  const newCounts = countBy(stock, onlyNew(selection, nowOf(query)), 'yard');
  return yardsInOrder(view)
    .filter(({ code }) => counts[code] !== 0)
    .map(({ code, record }) => ({
      yard_id: record.id,
      count: counts[code] as number,
      new_count: newCounts[code] as number,
    }));
}

export function summarise(view: InventoryView, query: SummaryQuery): VehicleSummary {
  const { stock } = view;
  const now = nowOf(query);
  const selection = select(view, query);
  const total = countCars(stock, selection);
  const totalWith = (changes: SummaryQuery & { after_seq?: number }): number =>
    countCars(stock, select(view, { ...query, ...changes }));
  const addedWithin = (days?: number): number =>
    countCars(stock, { ...selection, addedSince: days && earliestWithin(days, now) });
  const byColor = countBy(stock, { ...selection, color: undefined }, 'color');
  return {
    total,
    total_anywhere: query.within_km === undefined ? total : totalWith({ within_km: undefined }),
    new_count: countCars(stock, onlyNew(selection, now)),
    related_count: query.related ? total - totalWith({ related: false }) : 0,
    unseen_count: query.seen_seq === undefined ? 0 : totalWith({ after_seq: query.seen_seq }),
    added_within: { any: addedWithin(), 1: addedWithin(1), 7: addedWithin(7), 30: addedWithin(30) },
    colors: COLOR_NAMES.map((name) => ({ name, count: byColor[colorCode(name)] as number })).filter(
      ({ count }) => count > 0,
    ),
  };
}
