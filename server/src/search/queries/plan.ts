import { type InventoryIndex } from '../index/inventoryIndex';
import type { VehicleList } from '../index/vehicleList';
import { choicesOf } from './choices';
import type { Selection } from './selection';

/** The two ways in which the index lists vehicles. */
export type Listed = 'yard' | 'modelYear';

export interface Source {
  list: VehicleList;
  /** The choices that the list's own yard, or model and year, passes. */
  choices: number;
  /** The codes that `Plan.passes` tests: its vehicles' models and years, or their yards. */
  codes: Int32Array;
}

/** Lists that between them hold every vehicle of a selection, and what is left to ask of each. */
export interface Plan {
  index: InventoryIndex;
  selection: Selection;
  by: Listed;
  sources: Source[];
  /** By code, the choices that it passes. Undefined when all pass. */
  passes: number[] | undefined;
}

export function vehiclesIn(lists: readonly { list: VehicleList }[]): number {
  let vehicles = 0;
  for (const { list } of lists) vehicles += list.size;
  return vehicles;
}

// A typed array takes far longer to make and to collect.
export const zeros = (length: number): number[] => new Array<number>(length).fill(0);

function yardPlan(index: InventoryIndex, selection: Selection): Plan {
  const { yards = index.yards, modelYears, choices } = selection;
  const sources = yards.map(({ list }) => ({ list, choices, codes: list.modelYear }));
  const passes = modelYears && zeros(index.modelYearLists.length);
  if (passes) for (const [code, matches] of modelYears) passes[code] = choicesOf(matches);
  return { index, selection, by: 'yard', sources, passes };
}

function modelYearPlan(index: InventoryIndex, selection: Selection): Plan {
  const { yards, modelYears } = selection;
  const sources: Source[] = [];
  const add = (list: VehicleList, named: number): void => {
    let choices = named;
    // A model has few beginnings of VINs, so most lists are ruled out whole.
    for (const vin of selection.vins) {
      if (!list.hasVinStartBetween(vin.lowest, vin.highest)) choices &= ~vin.choices;
    }
    if (list.size > 0 && choices !== 0) sources.push({ list, choices, codes: list.yard });
  };
  if (!modelYears) for (const list of index.modelYearLists) add(list, selection.choices);
  else
    for (const [code, matches] of modelYears)
      add(index.modelYearLists[code] as VehicleList, choicesOf(matches));
  const passes = yards && zeros(index.yards.length);
  if (passes) for (const { code } of yards) passes[code] = selection.choices;
  return {
    index,
    selection,
    by: 'modelYear',
    sources,
    passes,
  };
}

/** The plan over one kind of list, or by default the one with the fewest vehicles to look at. */
export function planFor(index: InventoryIndex, selection: Selection, by?: Listed): Plan {
  const narrowsModels = selection.modelYears !== undefined || selection.vins.length > 0;
  if (by === 'yard' || (!by && !narrowsModels)) return yardPlan(index, selection);
  const plan = modelYearPlan(index, selection);
  const { yards } = selection;
  return !by && yards && vehiclesIn(yards) < vehiclesIn(plan.sources)
    ? yardPlan(index, selection)
    : plan;
}

/** Whether every vehicle of the plan's lists matches, its date aside. */
export const takesWholeLists = ({ passes, selection }: Plan): boolean =>
  !passes && !selection.arrivals && selection.attributes.length + selection.vins.length === 0;

/** The same plan, with another date filter. */
export const addedSince = (plan: Plan, minute: number): Plan => ({
  ...plan,
  selection: { ...plan.selection, addedSince: minute },
});
