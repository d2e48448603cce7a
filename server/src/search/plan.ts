import type { Selection } from './selection';
import type { Shelf } from './shelf';
import type { Stock } from './stock';

export type Facet = 'yard' | 'modelYear' | 'color';

/** Shelves that between them hold every car of a selection. */
export interface Plan {
  /** The fact that all the cars of any one shelf share. */
  facet: Facet;
  shelves: Shelf[];
  /** What is still to be asked of each car. */
  rest: Selection;
  cars: number;
}

function planOf(facet: Facet, shelves: Shelf[], rest: Selection): Plan {
  let cars = 0;
  for (const { size } of shelves) cars += size;
  return { facet, shelves, rest, cars };
}

export function yardPlan(stock: Stock, selection: Selection): Plan {
  const shelves = (selection.yards ?? stock.yards).map(({ shelf }) => shelf);
  return planOf('yard', shelves, { ...selection, yards: undefined });
}

function carPlan(stock: Stock, selection: Selection): Plan {
  const { modelYears, years, color } = selection;
  const shelves: Shelf[] = [];
  if (modelYears) {
    for (const { shelf } of modelYears.keys()) shelves.push(shelf);
    return planOf('modelYear', shelves, { ...selection, modelYears: undefined });
  }
  for (const [year, colors] of stock.years) {
    if (years && (year < years.from || year > years.to)) continue;
    for (const [code, shelf] of colors) if (!color || code === color) shelves.push(shelf);
  }
  return planOf('color', shelves, { ...selection, years: undefined, color: undefined });
}

/** The plan with the fewest cars to look at; of equals, the one whose shelves go by `facet`. */
export function planFor(stock: Stock, selection: Selection, facet?: Facet): Plan {
  const { modelYears, years, color, yards } = selection;
  const narrowsCars = Boolean(modelYears ?? years ?? color);
  if (!narrowsCars && (yards || facet !== 'color')) return yardPlan(stock, selection);
  const byCar = carPlan(stock, selection);
  if (!yards) return byCar;
  const byYard = yardPlan(stock, selection);
  return byYard.cars < byCar.cars ? byYard : byCar;
}
