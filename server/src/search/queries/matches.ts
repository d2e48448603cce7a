import { yardAt, type InventoryIndex } from '../index/inventoryIndex';
import type { VehicleList } from '../index/vehicleList';
import type { AttributeTest } from './choices';
import type { Plan, Source } from './plan';
import type { Selection, VinTest } from './selection';

// Each test runs over all the vehicles that are left before the next begins. Such short loops, with
// no branch in them, are several times as fast as asking everything of one vehicle at a time.

/** The matches in a part of one list. There is only this one, so the next search overwrites it. */
const matches = {
  count: 0,
  /** Where each is in the list. */
  places: new Int32Array(0),
  /** The choices that each is found by. */
  choices: new Uint8Array(0),
};
export type Matches = Readonly<typeof matches>;

/** 1 for a set of choices that is not empty, and otherwise 0. */
const isAny = (choices: number): number => -choices >>> 31;

function takePart(source: Source, passes: Plan['passes'], start: number, end: number): void {
  if (matches.places.length < end - start) {
    matches.places = new Int32Array(2 * (end - start));
    matches.choices = new Uint8Array(2 * (end - start));
  }
  const { places, choices } = matches;
  const { codes, choices: ofList } = source;
  let count = 0;
  for (let at = start; at < end; at++) {
    const left = passes ? ofList & (passes[codes[at] as number] as number) : ofList;
    places[count] = at;
    choices[count] = left;
    count += isAny(left);
  }
  matches.count = count;
}

function testAttribute({ combination }: VehicleList, { valueCodes, passes }: AttributeTest): void {
  const { places, choices, count: before } = matches;
  let count = 0;
  for (let match = 0; match < before; match++) {
    const at = places[match] as number;
    const value = valueCodes[combination[at] as number] as number;
    const left = (choices[match] as number) & (passes[value] as number);
    places[count] = at;
    choices[count] = left;
    count += isAny(left);
  }
  matches.count = count;
}

function testVin(index: InventoryIndex, list: VehicleList, test: VinTest): void {
  const { places, choices, count: before } = matches;
  const { prefix, lowest, highest } = test;
  let count = 0;
  for (let match = 0; match < before; match++) {
    const at = places[match] as number;
    const start = list.vinStart[at] as number;
    const passes =
      start >= lowest &&
      start <= highest &&
      yardAt(index, list.yard[at] as number).records.vinStartsWith(list.slot[at] as number, prefix);
    const left = (choices[match] as number) & (passes ? -1 : ~test.choices);
    places[count] = at;
    choices[count] = left;
    count += isAny(left);
  }
  matches.count = count;
}

/** Whether a vehicle came after its yard's first import. */
export function isArrival(index: InventoryIndex, list: VehicleList, at: number): boolean {
  const { records } = yardAt(index, list.yard[at] as number);
  const origin = records.codeOf(list.slot[at] as number, 'origin');
  return index.dictionaries.isArrival[origin] as boolean;
}

function testArrival(
  index: InventoryIndex,
  list: VehicleList,
  test: NonNullable<Selection['arrivals']>,
): void {
  const { places, choices, count: before } = matches;
  const { afterSeq, firstSeenSince } = test;
  let count = 0;
  for (let match = 0; match < before; match++) {
    const at = places[match] as number;
    if ((list.seq[at] as number) <= afterSeq || !isArrival(index, list, at)) continue;
    const { records } = yardAt(index, list.yard[at] as number);
    if (records.firstSeenAt(list.slot[at] as number) < firstSeenSince) continue;
    places[count] = at;
    choices[count++] = choices[match] as number;
  }
  matches.count = count;
}

/** The matches in a part of a list. By default, that is all that the date filter leaves. */
export function findMatches(
  { index, selection, passes }: Plan,
  source: Source,
  start = source.list.startOfDate(selection.addedSince),
  end = source.list.size,
): Matches {
  const { list } = source;
  takePart(source, passes, start, end);
  for (const test of selection.attributes) testAttribute(list, test);
  for (const test of selection.vins) testVin(index, list, test);
  if (selection.arrivals) testArrival(index, list, selection.arrivals);
  return matches;
}
