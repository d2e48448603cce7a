import type { VehicleFilter } from '@junkyard/contract';
import type { InventoryIndex } from '../index/inventoryIndex';
import { choicesAt, planFor, takesWholeLists, zeros, type Plan } from './plan';
import { remembered } from './remembered';
import { select, selectYards, type SelectingQuery } from './selection';

export function countVehicles(plan: Plan): number {
  const isWhole = takesWholeLists(plan);
  let count = 0;
  for (const source of plan.sources) {
    const { size } = source.list;
    const start = source.list.startOfDate(plan.selection.addedSince);
    if (isWhole) count += size - start;
    else for (let at = start; at < size; at++) if (choicesAt(plan, source, at) !== 0) count++;
  }
  return count;
}

/** The matches at each yard, by its code. */
export function countAtYards(plan: Plan): number[] {
  const counts = zeros(plan.index.yards.length);
  const isByWholeLists = plan.by === 'yard' && takesWholeLists(plan);
  for (const source of plan.sources) {
    const { size, yard } = source.list;
    const start = source.list.startOfDate(plan.selection.addedSince);
    if (isByWholeLists && size > 0) counts[yard[0] as number] = size - start;
    else {
      for (let at = start; at < size; at++) {
        if (choicesAt(plan, source, at) !== 0) (counts[yard[at] as number] as number)++;
      }
    }
  }
  return counts;
}

/** Whether a query names no model. These take the longest and vary little, so answers are remembered. */
export const isBroad = (query: SelectingQuery): boolean =>
  !query.model && !query.any_of && query.after_seq === undefined && !query.first_seen_since;

export const namesYards = ({ yard_ids, within_km }: VehicleFilter): boolean =>
  yard_ids !== undefined || within_km !== undefined;

export const atAnyYard = <Query extends VehicleFilter>(query: Query): Query => ({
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
