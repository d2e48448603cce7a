import {
  COLOR_NAMES,
  earliestWithin,
  NEW_FOR_DAYS,
  type CountQuery,
  type SummaryQuery,
  type VehicleSummary,
} from '@junkyard/contract';
import { colorCode } from './columns';
import { countsJson } from './countsJson';
import type { InventoryView } from './inventoryView';
import { planFor } from './plan';
import { remembered } from './remembered';
import { select, type Selection } from './selection';
import { countBy, countCars } from './tally';

const nowOf = ({ now }: CountQuery): number => (now === undefined ? Date.now() : Date.parse(now));

function onlyNew(selection: Selection, now: number): Selection {
  const addedSince = Math.max(earliestWithin(NEW_FOR_DAYS, now), selection.addedSince ?? -Infinity);
  return { ...selection, addedSince };
}

/** A whole make or many years is a long count, and many users ask for the same few. */
const countsAtYards = remembered((view, filter: CountQuery) =>
  countBy(view.stock, select(view, filter), 'yard'),
);

/** The yards that have a match, as a list of `YardCount` in JSON. */
export function countByYard(view: InventoryView, query: CountQuery): Buffer {
  const { stock } = view;
  const selection = select(view, query);
  // Only counts of every yard are remembered, so no user's position is.
  const counts = selection.yards
    ? countBy(stock, selection, 'yard')
    : countsAtYards(view, { ...query, now: undefined, near: undefined });
  const newCounts = countBy(stock, onlyNew(selection, nowOf(query)), 'yard');
  return countsJson(view, counts, newCounts);
}

export function summarise(view: InventoryView, query: SummaryQuery): VehicleSummary {
  const { stock } = view;
  const now = nowOf(query);
  const selection = select(view, query);
  const count = (selected: Selection): number => countCars(stock, planFor(stock, selected));
  const total = count(selection);
  const totalWith = (changes: SummaryQuery & { after_seq?: number }): number =>
    count(select(view, { ...query, ...changes }));
  const addedWithin = (days?: number): number =>
    count({ ...selection, addedSince: days && earliestWithin(days, now) });
  const byColor = countBy(stock, { ...selection, color: undefined }, 'color');
  return {
    total,
    total_anywhere: query.within_km === undefined ? total : totalWith({ within_km: undefined }),
    new_count: count(onlyNew(selection, now)),
    related_count: query.related ? total - totalWith({ related: false }) : 0,
    unseen_count: query.seen_seq === undefined ? 0 : totalWith({ after_seq: query.seen_seq }),
    added_within: { any: addedWithin(), 1: addedWithin(1), 7: addedWithin(7), 30: addedWithin(30) },
    colors: COLOR_NAMES.map((name) => ({ name, count: byColor[colorCode(name)] as number })).filter(
      ({ count }) => count > 0,
    ),
  };
}
