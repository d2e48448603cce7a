import {
  COLOR_NAMES,
  earliestWithin,
  NEW_FOR_DAYS,
  QUARTER_HOUR_MS,
  type CountQuery,
  type SummaryQuery,
  type VehicleSummary,
} from '@junkyard/contract';
import { countMatches, isBroad } from './broadQueries';
import { colorCode } from './columns';
import { countsJson } from './countsJson';
import type { InventoryView } from './inventoryView';
import { planFor } from './plan';
import { remembered } from './remembered';
import { select } from './selection';
import { countBy, countCars } from './tally';

const nowOf = ({ now }: CountQuery): number => (now === undefined ? Date.now() : Date.parse(now));

/** Days begin on a quarter hour in every zone, so rounding up to one changes no count. */
function newSince(query: CountQuery): number {
  const earliest = earliestWithin(NEW_FOR_DAYS, nowOf(query));
  const asked = query.added_since === undefined ? -Infinity : Date.parse(query.added_since);
  return Math.max(asked, Math.ceil(earliest / QUARTER_HOUR_MS) * QUARTER_HOUR_MS);
}

function writeCounts(view: InventoryView, query: CountQuery & { newSince: number }): Buffer {
  const selection = select(view, query);
  const counts = countBy(view.stock, selection, 'yard');
  const newCounts = countBy(view.stock, { ...selection, addedSince: query.newSince }, 'yard');
  return countsJson(view, counts, newCounts);
}

const broadCounts = remembered(writeCounts);

/** The yards that have a match, as a list of `YardCount` in JSON. */
export function countByYard(view: InventoryView, query: CountQuery): Buffer {
  return isBroad(query, 'now')
    ? broadCounts(view, { make: query.make, newSince: newSince(query) })
    : writeCounts(view, { newSince: newSince(query), ...query });
}

export function summarise(
  view: InventoryView,
  query: SummaryQuery & { seen_seq?: number },
): Partial<VehicleSummary> {
  const { stock } = view;
  const now = nowOf(query);
  const selection = select(view, query);
  const plan = planFor(stock, selection);
  const total = countMatches(view, query, selection, plan);
  const since = (addedSince?: number): number =>
    addedSince === plan.addedSince ? total : countCars(stock, { ...plan, addedSince });
  const totalWith = (changes: SummaryQuery & { after_seq?: number }): number =>
    countCars(stock, planFor(stock, select(view, { ...query, ...changes })));
  const addedWithin = (days?: number): number => since(days && earliestWithin(days, now));
  const byColor = countBy(stock, { ...selection, color: undefined }, 'color');
  return {
    total,
    total_anywhere: query.within_km === undefined ? total : totalWith({ within_km: undefined }),
    new_count: since(newSince(query)),
    related_count: query.related ? total - totalWith({ related: false }) : 0,
    unseen_count: query.seen_seq === undefined ? 0 : totalWith({ after_seq: query.seen_seq }),
    added_within: { any: addedWithin(), 1: addedWithin(1), 7: addedWithin(7), 30: addedWithin(30) },
    colors: COLOR_NAMES.map((name) => ({ name, count: byColor[colorCode(name)] as number })).filter(
      ({ count }) => count > 0,
    ),
  };
}
