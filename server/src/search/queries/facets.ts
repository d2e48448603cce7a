import {
  mapAttributes,
  type AttributeCounts,
  type AttributeName,
  type AttributeValue,
  type VehicleFilter,
} from '@junkyard/contract';
import type { InventoryIndex } from '../index/inventoryIndex';
import { attributeTests } from './choices';
import { findMatches } from './matches';
import { zeros, type Plan } from './plan';

/** Vehicles that no attribute filter can tell apart. */
export interface Alike {
  combination: number;
  choices: number;
  count: number;
}

/** Counts by combination and set of choices. It is large, so it is kept, and left all zero. */
let scratch = new Int32Array(0);

/** A plan's matches, before any attribute filter. They are far fewer groups than vehicles. */
export function groupAlike(plan: Plan): Alike[] {
  const unfiltered = { ...plan, selection: { ...plan.selection, attributes: [] } };
  const sets = plan.selection.choices + 1;
  const size = plan.index.dictionaries.groups.attributes.size * sets;
  const counts = scratch.length < size ? (scratch = new Int32Array(2 * size)) : scratch;
  const keys: number[] = [];
  for (const source of plan.sources) {
    const { combination } = source.list;
    const { places, choices, count } = findMatches(unfiltered, source);
    for (let match = 0; match < count; match++) {
      const key =
        (combination[places[match] as number] as number) * sets + (choices[match] as number);
      if ((counts[key] as number)++ === 0) keys.push(key);
    }
  }
  return keys.map((key) => {
    const count = counts[key] as number;
    counts[key] = 0;
    return { combination: (key / sets) | 0, choices: key % sets, count };
  });
}

/** The groups that pass a query's attribute filters, each with the choices that it is left with. */
export function passing(index: InventoryIndex, groups: Alike[], query: VehicleFilter): Alike[] {
  const tests = attributeTests(index, query);
  if (tests.length === 0) return groups;
  const passed: Alike[] = [];
  for (const { combination, choices: before, count } of groups) {
    let choices = before;
    for (const { passes, valueCodes } of tests)
      choices &= passes[valueCodes[combination] as number] as number;
    if (choices !== 0) passed.push({ combination, choices, count });
  }
  return passed;
}

/** The values that some groups have of an attribute, in order, with their counts. */
export function countValues(
  { dictionaries }: InventoryIndex,
  groups: readonly Alike[],
  name: AttributeName,
): { value: AttributeValue | null; count: number }[] {
  const { values, valueCodes, inOrder } = dictionaries.attributes[name];
  const counts = zeros(values.length);
  for (const { combination, count } of groups)
    (counts[valueCodes[combination] as number] as number) += count;
  const found = [];
  for (const code of inOrder) {
    const count = counts[code] as number;
    if (count > 0) found.push({ value: values[code] ?? null, count });
  }
  return found;
}

/** Each attribute's values among the matches, leaving aside that attribute's own top-level filter. */
export function countAttributes(
  index: InventoryIndex,
  groups: Alike[],
  matching: Alike[],
  query: VehicleFilter,
): AttributeCounts {
  return mapAttributes((name) => {
    const counted =
      query[name] === undefined
        ? matching
        : passing(index, groups, { ...query, [name]: undefined });
    return countValues(index, counted, name);
  }) as AttributeCounts;
}
