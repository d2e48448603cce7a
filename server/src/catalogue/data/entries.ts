export const UNKNOWN_NAME = 'Unknown';

/** Model years, both ends included. A model still on sale ends next year. */
export interface YearSpan {
  from: number;
  to: number;
}

export interface Make {
  name: string;
  also: readonly string[];
  /** Makes whose models yards also file under this one. */
  kin: Make[];
  /** Other makes' models that a search for this whole make finds. */
  includes: Set<Model>;
  rare: boolean;
  models: Model[];
}

export interface Model {
  make: Make;
  name: string;
  also: readonly string[];
  /** Trim levels that yards write in place of the name: Trans Am. */
  editions: readonly string[];
  years: YearSpan[];
  family: Model | null;
  variants: Model[];
  /** A name for its variants, and no car by itself. */
  isGroup: boolean;
  /** Was a trim level of another model before its own years. */
  wasTrim: boolean;
  /** Other models that yards file under this one's name, and the VINs that give them away. */
  hides: { model: Model; vin: RegExp }[];
  /** The same car under each make that sold it, this one included. */
  same: Set<Model>;
}

/** How many years a model year lies outside a model's production. No year fits every model. */
export function yearsOff(model: Model, year: number | null): number {
  if (year === null) return 0;
  let off = Infinity;
  for (const { from, to } of model.years) off = Math.min(off, Math.max(from - year, year - to, 0));
  return off;
}

/** Yards mix up model years and build years, so a year either side still fits. */
export function fitsYear(model: Model, year: number | null): boolean {
  return yearsOff(model, year) <= 1;
}

export function unique<Item>(items: Iterable<Item>): Item[] {
  return [...new Set(items)];
}

/** The items that share the lowest rank. */
export function lowest<Item>(items: readonly Item[], rank: (item: Item) => number): Item[] {
  const best = Math.min(...items.map(rank));
  return items.filter((item) => rank(item) === best);
}
