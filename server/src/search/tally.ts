import { COLOR_NAMES } from '@junkyard/contract';
import { planFor, type Facet } from './plan';
import { carTest, soleMask, type Selection } from './selection';
import type { Shelf } from './shelf';
import type { Stock } from './stock';

/** Where the cars added at or after `addedSince` begin. */
function startOf(shelf: Shelf, { cars }: Stock, addedSince?: number): number {
  if (addedSince === undefined) return 0;
  return shelf.countWhile((slot) => (cars.added[slot] as number) < addedSince);
}

/** A count within a radius reads many cars, and this loop has no call or branch to slow it. */
function countMasked(
  { slots, size }: Shelf,
  start: number,
  codes: Uint32Array,
  mask: Uint8Array,
): number {
  let count = 0;
  for (let at = start; at < size; at++)
    count += mask[codes[slots[at] as number] as number] as number;
  return count;
}

export function countCars(stock: Stock, selection: Selection): number {
  const { shelves, rest } = planFor(stock, selection);
  const sole = soleMask(stock, rest);
  const passes = sole ? undefined : carTest(stock, rest);
  let count = 0;
  for (const shelf of shelves) {
    const { slots, size } = shelf;
    const start = startOf(shelf, stock, rest.addedSince);
    if (sole) count += countMasked(shelf, start, sole.codes, sole.mask);
    else if (!passes) count += size - start;
    else for (let at = start; at < size; at++) if (passes(slots[at] as number)) count++;
  }
  return count;
}

/** The selected cars counted by the code of their yard, model and year, or colour. */
export function countBy(stock: Stock, selection: Selection, facet: Facet): Uint32Array {
  const plan = planFor(stock, selection, facet);
  const passes = carTest(stock, plan.rest);
  const codes = stock.cars[facet];
  const counts = new Uint32Array(
    { yard: stock.yards.length, modelYear: stock.modelYears.length, color: COLOR_NAMES.length + 1 }[
      facet
    ],
  );
  const add = (slot: number, count: number): void => {
    (counts[codes[slot] as number] as number) += count;
  };
  for (const shelf of plan.shelves) {
    const { slots, size } = shelf;
    const start = startOf(shelf, stock, selection.addedSince);
    if (start === size) continue;
    if (!passes && plan.facet === facet) add(slots[start] as number, size - start);
    else {
      for (let at = start; at < size; at++) {
        if (!passes || passes(slots[at] as number)) add(slots[at] as number, 1);
      }
    }
  }
  return counts;
}
