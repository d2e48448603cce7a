import type { SummaryQuery, VehicleFilter, VehicleSummary } from '@junkyard/contract';
import { yardAt, type InventoryIndex } from '../index/inventoryIndex';
import { NO_DATE } from '../index/vehicleList';
import { ageLimits, ageTickOf } from './ages';
import { countAttributes, withFiltersOf } from './facets';
import { choicesAt, isArrival, planFor, zeros, type Plan } from './plan';
import { remembered } from './remembered';
import { select, selectYards } from './selection';
import { countMatches, countVehicles, isBroad, namesYards } from './tally';

interface Asked {
  filter: VehicleFilter;
  tick: number;
  /** For each choice, the last `seq` that was seen. */
  seen: (number | null)[];
}

/** The matches, and the unseen among them, counted by the set of choices that each is found by. */
interface Tally {
  matches: number[];
  unseen: number[];
  leaving: number;
}

function unseenChoices(
  plan: Plan,
  list: Plan['sources'][number]['list'],
  at: number,
  seen: Asked['seen'],
): number {
  if (!isArrival(plan.index, list, at)) return 0;
  const seq = yardAt(plan.index, list.yard[at] as number).records.arrivalSeq(
    list.slot[at] as number,
  );
  return seen.reduce<number>(
    (choices, last, entry) => (seq > (last ?? Infinity) ? choices | (1 << entry) : choices),
    0,
  );
}

function tally(plan: Plan, { tick, seen }: Asked): Tally {
  const { leavingBefore } = ageLimits(plan.index, tick);
  const leastSeen = Math.min(...seen.map((last) => last ?? Infinity));
  const [matches, unseen] = [zeros(plan.selection.choices + 1), zeros(plan.selection.choices + 1)];
  let leaving = 0;
  for (const source of plan.sources) {
    const { list } = source;
    for (let at = list.startOfDate(plan.selection.addedSince); at < list.size; at++) {
      const choices = choicesAt(plan, source, at);
      if (choices === 0) continue;
      (matches[choices] as number)++;
      const added = list.added[at] as number;
      if (added < (leavingBefore[list.yard[at] as number] as number) && added !== NO_DATE)
        leaving++;
      if ((list.seq[at] as number) > leastSeen)
        (unseen[choices & unseenChoices(plan, list, at, seen)] as number)++;
    }
  }
  return { matches, unseen, leaving };
}

/** How many of the counted vehicles are found by any of some choices. */
const sumFor = (counts: readonly number[], choices: number): number =>
  counts.reduce((sum, count, set) => (set & choices ? sum + count : sum), 0);

/** The query with a change made to its top level and to every entry of `any_of`. */
const throughout = (filter: VehicleFilter, change: VehicleFilter): VehicleFilter => ({
  ...filter,
  ...change,
  any_of: filter.any_of?.map((entry) => ({ ...entry, ...change })),
});

function countUnknown(plan: Plan, filter: VehicleFilter, total: number): number {
  if (plan.selection.attributes.length === 0) return 0;
  const countWith = (or_unknown: boolean): number =>
    !filter.any_of && or_unknown === (filter.or_unknown ?? false)
      ? total
      : countVehicles(withFiltersOf(plan, throughout(filter, { or_unknown })));
  return countWith(true) - countWith(false);
}

function countRelated({ index, selection }: Plan, filter: VehicleFilter, total: number): number {
  if (!(filter.any_of ?? [filter]).some(({ related }) => related)) return 0;
  const modelYears = new Map(
    [...(selection.modelYears ?? [])].map(([code, matches]) => [code, { ...matches, related: 0 }]),
  );
  return selection.modelYears
    ? total - countVehicles(planFor(index, { ...selection, modelYears }))
    : 0;
}

function countAnywhere({ index, selection }: Plan, filter: VehicleFilter, total: number): number {
  if (filter.within_km === undefined) return total;
  const anywhere = { ...filter, within_km: undefined };
  return countMatches(index, anywhere, () =>
    planFor(index, { ...selection, yards: selectYards(index, anywhere) }),
  );
}

function writeSummary(index: InventoryIndex, asked: Asked): VehicleSummary {
  const { filter, tick } = asked;
  const selection = select(index, filter);
  const plan = planFor(index, selection);
  const { matches, unseen, leaving } = tally(plan, asked);
  const total = sumFor(matches, selection.choices);
  const since = (addedSince: number): number =>
    addedSince === selection.addedSince
      ? total
      : countVehicles({ ...plan, selection: { ...selection, addedSince } });
  const { newSince, addedWithin } = ageLimits(index, tick);
  const [day = 0, week = 0, month = 0] = addedWithin.map(since);
  const attributes = countAttributes(plan, filter);
  return {
    total,
    total_anywhere: countAnywhere(plan, filter, total),
    new_count: since(Math.max(newSince, selection.addedSince)),
    related_count: countRelated(plan, filter, total),
    unseen_count: sumFor(unseen, selection.choices),
    added_within: { any: since(NO_DATE), 1: day, 7: week, 30: month },
    colors: attributes.color.flatMap(({ value, count }) => (value ? { name: value, count } : [])),
    attributes,
    unknown_count: countUnknown(plan, filter, total),
    leaving_count: leaving,
    vehicles: (filter.any_of ?? []).map((_, entry) => ({
      count: sumFor(matches, 1 << entry),
      unseen_count: sumFor(unseen, 1 << entry),
    })),
  };
}

const broadSummary = remembered(writeSummary);

export function summarize(index: InventoryIndex, query: SummaryQuery): VehicleSummary {
  const { now, seen_seq = null, ...filter } = query;
  const seen = (filter.any_of ?? [filter]).map((_, entry) =>
    typeof seen_seq === 'number' ? seen_seq : (seen_seq?.[entry] ?? null),
  );
  const tick = ageTickOf({ now });
  if (!isBroad(filter) || namesYards(filter)) return writeSummary(index, { filter, tick, seen });
  return broadSummary(index, { filter: { ...filter, near: undefined }, tick, seen });
}
