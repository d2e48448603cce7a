import type { SummaryQuery, VehicleFilter, VehicleSummary } from '@junkyard/contract';
import { yardAt, type InventoryIndex } from '../index/inventoryIndex';
import { NO_DATE, type VehicleList } from '../index/vehicleList';
import { ageLimits, ageTickOf } from './ages';
import { countAttributes, groupAlike, passing, type Alike } from './facets';
import { findMatches, isArrival } from './matches';
import { planFor, type Plan } from './plan';
import { remembered } from './remembered';
import { select, selectYards } from './selection';
import { countMatches, countSince, countVehicles, isBroad, namesYards } from './tally';

interface Asked {
  filter: VehicleFilter;
  tick: number;
  /** For each choice, the last `seq` that was seen. */
  seen: (number | null)[];
}

/** The choices for which a vehicle is an arrival that has not been seen. */
function unseenChoices(plan: Plan, list: VehicleList, at: number, seen: Asked['seen']): number {
  if (!isArrival(plan.index, list, at)) return 0;
  const { records } = yardAt(plan.index, list.yard[at] as number);
  const seq = records.arrivalSeq(list.slot[at] as number);
  return seen.reduce<number>(
    (choices, last, entry) => (seq > (last ?? Infinity) ? choices | (1 << entry) : choices),
    0,
  );
}

/** For each match that some choice has not seen, those choices. */
function findUnseen(plan: Plan, seen: Asked['seen']): number[] {
  const leastSeen = Math.min(...seen.map((last) => last ?? Infinity));
  const unseen: number[] = [];
  for (const source of leastSeen < Infinity ? plan.sources : []) {
    const { list } = source;
    const { places, choices, count } = findMatches(plan, source);
    for (let match = 0; match < count; match++) {
      const at = places[match] as number;
      if ((list.seq[at] as number) <= leastSeen) continue;
      const left = (choices[match] as number) & unseenChoices(plan, list, at, seen);
      if (left !== 0) unseen.push(left);
    }
  }
  return unseen;
}

function countLeaving(plan: Plan, tick: number): number {
  const { leavingBefore, anyLeavingBefore } = ageLimits(plan.index, tick);
  const earliest = Math.max(plan.selection.addedSince, NO_DATE + 1);
  let leaving = 0;
  for (const source of earliest < anyLeavingBefore ? plan.sources : []) {
    const { list } = source;
    const { places, count } = findMatches(
      plan,
      source,
      list.startOfDate(earliest),
      list.startOfDate(anyLeavingBefore),
    );
    for (let match = 0; match < count; match++) {
      const at = places[match] as number;
      if ((list.added[at] as number) < (leavingBefore[list.yard[at] as number] as number))
        leaving++;
    }
  }
  return leaving;
}

/** How many vehicles the groups hold, or how many of them are found by some choices. */
const sumOf = (groups: readonly Alike[], wanted = -1): number =>
  groups.reduce((sum, { choices, count }) => (choices & wanted ? sum + count : sum), 0);

/** The query with a change made to its top level and to every entry of `any_of`. */
const throughout = (filter: VehicleFilter, change: VehicleFilter): VehicleFilter => ({
  ...filter,
  ...change,
  any_of: filter.any_of?.map((entry) => ({ ...entry, ...change })),
});

function countUnknown({ index, selection }: Plan, groups: Alike[], filter: VehicleFilter): number {
  const countWith = (or_unknown: boolean): number =>
    sumOf(passing(index, groups, throughout(filter, { or_unknown })));
  return selection.attributes.length === 0 ? 0 : countWith(true) - countWith(false);
}

function countRelated({ index, selection }: Plan, total: number): number {
  const named = [...(selection.modelYears ?? [])];
  if (!named.some(([, { related }]) => related !== 0)) return 0;
  const modelYears = new Map(named.map(([code, matches]) => [code, { ...matches, related: 0 }]));
  return total - countVehicles(planFor(index, { ...selection, modelYears }));
}

function countAnywhere({ index, selection }: Plan, filter: VehicleFilter, total: number): number {
  if (filter.within_km === undefined) return total;
  const anywhere = { ...filter, within_km: undefined };
  return countMatches(index, anywhere, () =>
    planFor(index, { ...selection, yards: selectYards(index, anywhere) }),
  );
}

function writeSummary(index: InventoryIndex, { filter, tick, seen }: Asked): VehicleSummary {
  const selection = select(index, filter);
  const plan = planFor(index, selection);
  const groups = groupAlike(plan);
  const matching = passing(index, groups, filter);
  const total = sumOf(matching);
  const unseen = findUnseen(plan, seen);
  const limits = ageLimits(index, tick);
  const newSince = Math.max(limits.newSince, selection.addedSince);
  const anyDate = selection.addedSince === NO_DATE ? [] : [NO_DATE];
  const since = countSince(plan, [newSince, ...limits.addedWithin, ...anyDate]);
  const [day = 0, week = 0, month = 0] = limits.addedWithin.map((minute) => since.get(minute));
  const attributes = countAttributes(index, groups, matching, filter);
  return {
    total,
    total_anywhere: countAnywhere(plan, filter, total),
    new_count: since.get(newSince) ?? 0,
    related_count: countRelated(plan, total),
    unseen_count: unseen.length,
    added_within: { any: since.get(NO_DATE) ?? total, 1: day, 7: week, 30: month },
    colors: attributes.color.flatMap(({ value, count }) => (value ? { name: value, count } : [])),
    attributes,
    unknown_count: countUnknown(plan, groups, filter),
    leaving_count: countLeaving(plan, tick),
    vehicles: (filter.any_of ?? []).map((_, entry) => ({
      count: sumOf(matching, 1 << entry),
      unseen_count: unseen.filter((choices) => choices & (1 << entry)).length,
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
