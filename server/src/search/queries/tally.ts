import type { VehicleFilter } from '@junkyard/contract';
import type { InventoryIndex } from '../index/inventoryIndex';
import { findMatches } from './matches';
import { planFor, takesWholeLists, zeros, type Plan, type Source } from './plan';
import { remembered } from './remembered';
import { select, selectYards, type SelectingQuery } from './selection';

function countIn(
  plan: Plan,
  source: Source,
  start = source.list.startOfDate(plan.selection.addedSince),
  end = source.list.size,
): number {
  return takesWholeLists(plan) ? end - start : findMatches(plan, source, start, end).count;
}

export const countVehicles = (plan: Plan): number =>
  plan.sources.reduce((sum, source) => sum + countIn(plan, source), 0);

/** For each of some minutes, the matches added in or after it, whatever the plan's own date filter. */
export function countSince(plan: Plan, minutes: readonly number[]): Map<number, number> {
  const counts = new Map<number, number>();
  let [count, later] = [0, Infinity];
  // From the latest back, so that no vehicle is tested twice.
  for (const minute of minutes.toSorted((first, second) => second - first)) {
    for (const source of plan.sources) {
      count += countIn(
        plan,
        source,
        source.list.startOfDate(minute),
        source.list.startOfDate(later),
      );
    }
    counts.set((later = minute), count);
  }
  return counts;
}

/** The matches at each yard, by its code. */
export function countAtYards(plan: Plan): number[] {
  const counts = zeros(plan.index.yards.length);
  for (const source of plan.sources) {
    const { size, yard } = source.list;
    if (plan.by === 'modelYear') {
      const { places, count } = findMatches(plan, source);
      for (let match = 0; match < count; match++)
        (counts[yard[places[match] as number] as number] as number)++;
    } else if (size > 0) counts[yard[0] as number] = countIn(plan, source);
  }
  return counts;
}

/** Whether a query names no model. These take the longest and vary little, so answers are remembered. */
export const isBroad = (query: SelectingQuery): boolean =>
  !query.model && !query.any_of && query.after_seq === undefined && !query.first_seen_since;

export const namesYards = ({ yard_ids, within_km }: VehicleFilter): boolean =>
  yard_ids !== undefined || within_km !== undefined;

const atAnyYard = <Query extends VehicleFilter>(query: Query): Query => ({
  ...query,
  yard_ids: undefined,
  near: undefined,
  within_km: undefined,
});

const broadCounts = remembered((index, query: VehicleFilter) =>
  countAtYards(planFor(index, select(index, query))),
);

/** How many vehicles a query finds. `plan` gives its plan, should that be needed. */
export function countMatches(
  index: InventoryIndex,
  query: SelectingQuery,
  plan: () => Plan,
): number {
  // With a make, counting at every yard takes little longer than at a few, and serves them all.
  if (!isBroad(query) || (namesYards(query) && !query.make)) return countVehicles(plan());
  const counts = broadCounts(index, atAnyYard(query));
  const yards = selectYards(index, query) ?? index.yards;
  return yards.reduce((sum, { code }) => sum + (counts[code] as number), 0);
}
