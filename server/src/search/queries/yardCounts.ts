import type { CountQuery, VehicleFilter } from '@junkyard/contract';
import type { InventoryIndex } from '../index/inventoryIndex';
import { yardCountsJson } from '../replies/yardCountsJson';
import { ageLimits, ageTickOf } from './ages';
import { findMatches } from './matches';
import { addedSince, planFor, zeros, type Plan } from './plan';
import { remembered } from './remembered';
import { select } from './selection';
import { countAtYards, isBroad, namesYards } from './tally';

/** For each entry of `any_of`, its matches by yard code. */
function countEachChoice(plan: Plan, entries: number): number[][] {
  const counts = Array.from({ length: entries }, () => zeros(plan.index.yards.length));
  for (const source of entries > 0 ? plan.sources : []) {
    const { yard } = source.list;
    const { places, choices, count } = findMatches(plan, source);
    counts.forEach((atYards, entry) => {
      for (let match = 0; source.choices & (1 << entry) && match < count; match++) {
        (atYards[yard[places[match] as number] as number] as number) +=
          ((choices[match] as number) >> entry) & 1;
      }
    });
  }
  return counts;
}

function writeCounts(
  index: InventoryIndex,
  { filter, tick }: { filter: VehicleFilter; tick: number },
): Buffer {
  const selection = select(index, filter);
  const plan = planFor(index, selection);
  const newSince = Math.max(selection.addedSince, ageLimits(index, tick).newSince);
  return yardCountsJson(index, {
    all: countAtYards(plan),
    fresh: countAtYards(addedSince(plan, newSince)),
    byChoice: countEachChoice(plan, filter.any_of?.length ?? 0),
  });
}

const broadCounts = remembered(writeCounts);

/** The yards that have a match, as a list of `YardCount` in JSON. */
export function countByYard(index: InventoryIndex, query: CountQuery): Buffer {
  const tick = ageTickOf(query);
  if (!isBroad(query) || namesYards(query)) return writeCounts(index, { filter: query, tick });
  const filter: CountQuery = { ...query, near: undefined, now: undefined };
  return broadCounts(index, { filter, tick });
}
