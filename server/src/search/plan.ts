import type { Selection } from './selection';
import type { Shelf } from './shelf';
import type { ModelYear, Stock, StockedYear } from './stock';
import { sieveOf, sift, type Sieve } from './tags';

export type Facet = 'yard' | 'modelYear' | 'color';

/** Shelves that between them hold every car of a selection, and what is left to ask of each car. */
export interface Plan extends Pick<Selection, 'addedSince' | 'arrivals'> {
  /** The fact that all the cars of any one shelf share. */
  facet: Facet;
  shelves: Shelf[];
  /** Absent when every tag is wanted. */
  sieve?: Sieve;
}

export function carsOn(shelves: readonly Shelf[]): number {
  let cars = 0;
  for (const { size } of shelves) cars += size;
  return cars;
}

function wantedYears(stock: Stock, { years }: Selection): StockedYear[] {
  const wanted: StockedYear[] = [];
  for (const [year, stocked] of stock.years) {
    if (!years || (year >= years.from && year <= years.to)) wanted.push(stocked);
  }
  return wanted;
}

function wantedModelYears(stock: Stock, selection: Selection): ModelYear[] | undefined {
  if (!selection.years) return selection.modelYears;
  return ([] as ModelYear[]).concat(
    ...wantedYears(stock, selection).map(({ modelYears }) => modelYears),
  );
}

const yardShelves = (stock: Stock, { yards = stock.yards }: Selection): Shelf[] =>
  yards.map(({ shelf }) => shelf);

export function yardPlan(stock: Stock, selection: Selection): Plan {
  const { color, addedSince, arrivals } = selection;
  const wanted = wantedModelYears(stock, selection);
  const sieve = wanted || color ? sieveOf(stock.modelYears.length, wanted, color) : undefined;
  return { facet: 'yard', shelves: yardShelves(stock, selection), sieve, addedSince, arrivals };
}

function carShelves(stock: Stock, selection: Selection): Shelf[] {
  const { modelYears, color } = selection;
  if (modelYears) return modelYears.map(({ shelf }) => shelf);
  const shelves: Shelf[] = [];
  for (const year of wantedYears(stock, selection)) {
    for (const [code, shelf] of year.shelves) if (!color || code === color) shelves.push(shelf);
  }
  return shelves;
}

/** The plan with the fewest cars to look at; of equals, the one whose shelves go by `facet`. */
export function planFor(stock: Stock, selection: Selection, facet?: Facet): Plan {
  const { modelYears, years, color, yards, addedSince, arrivals } = selection;
  const narrowsCars = Boolean(modelYears ?? years ?? color);
  if (!narrowsCars && (yards || facet !== 'color')) return yardPlan(stock, selection);
  const shelves = carShelves(stock, selection);
  if (yards && carsOn(yardShelves(stock, selection)) < carsOn(shelves)) {
    return yardPlan(stock, selection);
  }
  const sieve =
    yards || (modelYears && color) ? sieveOf(stock.yards.length, yards, color) : undefined;
  return { facet: modelYears ? 'modelYear' : 'color', shelves, sieve, addedSince, arrivals };
}

/** Where a shelf's wanted cars begin. */
export function startOn(shelf: Shelf, { addedSince, arrivals }: Plan): number {
  return Math.max(
    addedSince === undefined ? 0 : shelf.startOfDate(addedSince),
    arrivals ? shelf.startOfSeq(arrivals.afterSeq) : 0,
  );
}

/** Tests a car against all of a plan but its date. */
export function isWanted(
  { cars }: Stock,
  { sieve, arrivals }: Plan,
  slot: number,
  tag: number,
): boolean {
  if (sieve && sift(sieve, tag) === 0) return false;
  return (
    !arrivals ||
    ((cars.seq[slot] as number) > arrivals.afterSeq &&
      (cars.arrived[slot] as number) >= arrivals.since)
  );
}
