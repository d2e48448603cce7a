import { yardAt, type InventoryIndex } from '../index/inventoryIndex';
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
  /** Whether some test needs more than a vehicle's codes. */
  readsRecords: boolean;
}

export function vehiclesIn(lists: readonly { list: VehicleList }[]): number {
  let vehicles = 0;
  for (const { list } of lists) vehicles += list.size;
  return vehicles;
}

// A typed array takes far longer to make and to collect.
export const zeros = (length: number): number[] => new Array<number>(length).fill(0);

const readsRecords = ({ vins, arrivals }: Selection): boolean => vins.length > 0 || !!arrivals;

function yardPlan(index: InventoryIndex, selection: Selection): Plan {
  const { yards = index.yards, modelYears, choices } = selection;
  const sources = yards.map(({ list }) => ({ list, choices, codes: list.modelYear }));
  const passes = modelYears && zeros(index.modelYearLists.length);
  if (passes) for (const [code, matches] of modelYears) passes[code] = choicesOf(matches);
  return { index, selection, by: 'yard', sources, passes, readsRecords: readsRecords(selection) };
}

function modelYearPlan(index: InventoryIndex, selection: Selection): Plan {
  const { yards, modelYears } = selection;
  const sources: Source[] = [];
  const add = (list: VehicleList, choices: number): void => {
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
    readsRecords: readsRecords(selection),
  };
}

/** The plan over one kind of list, or by default the one with the fewest vehicles to look at. */
export function planFor(index: InventoryIndex, selection: Selection, by?: Listed): Plan {
  if (by === 'yard' || (!by && !selection.modelYears)) return yardPlan(index, selection);
  const plan = modelYearPlan(index, selection);
  const { yards } = selection;
  return !by && yards && vehiclesIn(yards) < vehiclesIn(plan.sources)
    ? yardPlan(index, selection)
    : plan;
}

/** Whether every vehicle of the plan's lists matches, its date aside. */
export const takesWholeLists = (plan: Plan): boolean =>
  !plan.passes && !plan.readsRecords && plan.selection.attributes.length === 0;

/** Whether a vehicle came after its yard's first import. */
export function isArrival(index: InventoryIndex, list: VehicleList, at: number): boolean {
  const { records } = yardAt(index, list.yard[at] as number);
  return index.dictionaries.isArrival[records.codeOf(list.slot[at] as number, 'origin')] as boolean;
}

function testRecord(
  { index, selection }: Plan,
  list: VehicleList,
  at: number,
  passed: number,
): number {
  const { arrivals, vins } = selection;
  if (arrivals && (list.seq[at] as number) <= arrivals.afterSeq) return 0;
  const { records } = yardAt(index, list.yard[at] as number);
  const slot = list.slot[at] as number;
  if (
    arrivals &&
    !(isArrival(index, list, at) && records.firstSeenAt(slot) >= arrivals.firstSeenSince)
  )
    return 0;
  let left = passed;
  for (const { prefix, maker, choices } of vins) {
    if (list.vinMaker[at] !== maker || !records.vinStartsWith(slot, prefix)) left &= ~choices;
  }
  return left;
}

/** The choices that a vehicle matches, its date aside. With none it is no match. */
export function choicesAt(plan: Plan, source: Source, at: number): number {
  const { passes } = plan;
  let { choices } = source;
  if (passes && (choices &= passes[source.codes[at] as number] as number) === 0) return 0;
  const combination = source.list.combination[at] as number;
  for (const test of plan.selection.attributes) {
    choices &= test.passes[test.valueCodes[combination] as number] as number;
  }
  return plan.readsRecords && choices !== 0 ? testRecord(plan, source.list, at, choices) : choices;
}
