/** Gives numbers from 0 up to 1. */
export type Chance = () => number;

function scramble(value: number): number {
  const once = Math.imul(value ^ (value >>> 16), 0x21f0aaad);
  const twice = Math.imul(once ^ (once >>> 15), 0x735a2d97);
  return (twice ^ (twice >>> 15)) >>> 0;
}

const GOLDEN_STEP = 0x9e3779b9;

/** The same seeds always give the same numbers, so any vehicle can be made without the others. */
export function seeded(...seeds: number[]): Chance {
  let state = 0;
  for (const seed of seeds) state = scramble(state + seed + GOLDEN_STEP);
  return () => {
    state = (state + GOLDEN_STEP) | 0;
    return scramble(state) / 2 ** 32;
  };
}

export function below(chance: Chance, limit: number): number {
  return Math.floor(chance() * limit);
}

/** The item at `index`, going round the list as often as it takes. */
export function cycle<Item>(items: ArrayLike<Item>, index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('There is nothing to choose from');
  return item;
}

export function oneOf<Item>(chance: Chance, items: ArrayLike<Item>): Item {
  return cycle(items, below(chance, items.length));
}

/** Draws items in proportion to their weights, which count to a tenth. */
export function weighted<Item>(
  entries: readonly (readonly [item: Item, weight: number])[],
): (chance: Chance) => Item {
  const tickets = entries.flatMap(([item, weight]) =>
    Array<Item>(Math.round(weight * 10)).fill(item),
  );
  return (chance) => oneOf(chance, tickets);
}
