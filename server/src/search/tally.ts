import { COLOR_NAMES } from '@junkyard/contract';
import { isWanted, planFor, startOn, type Facet, type Plan } from './plan';
import type { Selection } from './selection';
import type { Shelf } from './shelf';
import type { Stock } from './stock';
import { codeOf, colorOf, sift } from './tags';

function countOn(stock: Stock, plan: Plan, shelf: Shelf): number {
  const { sieve, arrivals } = plan;
  const { slots, tags, size } = shelf;
  const start = startOn(shelf, plan);
  let count = 0;
  if (arrivals) {
    for (let at = start; at < size; at++) {
      if (isWanted(stock, plan, slots[at] as number, tags[at] as number)) count++;
    }
  } else if (sieve) {
    for (let at = start; at < size; at++) count += sift(sieve, tags[at] as number);
  } else count = size - start;
  return count;
}

export function countCars(stock: Stock, plan: Plan): number {
  let count = 0;
  for (const shelf of plan.shelves) count += countOn(stock, plan, shelf);
  return count;
}

function countTags(counts: number[], plan: Plan, shelf: Shelf, isByColor: boolean): void {
  const { sieve } = plan;
  const { tags, size } = shelf;
  for (let at = startOn(shelf, plan); at < size; at++) {
    const tag = tags[at] as number;
    (counts[isByColor ? colorOf(tag) : codeOf(tag)] as number) += sieve ? sift(sieve, tag) : 1;
  }
}

/** The selected cars counted by the code of their yard, model and year, or colour. */
export function countBy(
  stock: Stock,
  selection: Omit<Selection, 'arrivals'>,
  facet: Facet,
): number[] {
  const plan = planFor(stock, selection, facet);
  const counts = new Array<number>(
    { yard: stock.yards.length, modelYear: stock.modelYears.length, color: COLOR_NAMES.length + 1 }[
      facet
    ],
  ).fill(0);
  for (const shelf of plan.shelves) {
    if (plan.facet === facet) (counts[shelf.code] as number) += countOn(stock, plan, shelf);
    else countTags(counts, plan, shelf, facet === 'color');
  }
  return counts;
}
