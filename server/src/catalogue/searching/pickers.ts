import type { NameCount } from '@junkyard/contract';
import { catalogueData } from '../data/loaded';
import type { Make, Model } from '../data/entries';
import { makeFinds, readStored, type NameMatcher } from './matcher';

/** How many vehicles are stored under one make and model. */
export interface ModelCount {
  make: string;
  model: string;
  count: number;
}

type MatcherOf = (make: string, model?: string) => NameMatcher;

export const compareNames = new Intl.Collator('en', { numeric: true }).compare;

/** Counted by the search's own matcher, so that a picker never promises what it cannot find. */
function countNames(
  known: readonly (Make | Model)[],
  asListed: Iterable<string>,
  inventory: readonly ModelCount[],
  matcherOf: (name: string) => NameMatcher,
): NameCount[] {
  const aliases = new Map(known.map(({ name, also }) => [name, also]));
  const others = [...asListed].filter((name) => !aliases.has(name));
  return [...[...aliases.keys()].sort(compareNames), ...others.sort(compareNames)].map((name) => {
    const matches = matcherOf(name);
    let count = 0;
    for (const vehicles of inventory)
      if (matches(vehicles.make, vehicles.model)) count += vehicles.count;
    return {
      name,
      count,
      in_catalogue: aliases.has(name),
      aliases: [...(aliases.get(name) ?? [])],
    };
  });
}

export function countMakes(
  inventory: readonly ModelCount[],
  all: boolean,
  matcherOf: MatcherOf,
): NameCount[] {
  const known = all ? [...catalogueData().makes] : [];
  const asListed = new Map<string, string>();
  for (const { make, model } of inventory) {
    const { makes, makeKey } = readStored(make, model);
    known.push(...makes);
    if (!makes.length && !asListed.has(makeKey)) asListed.set(makeKey, make);
  }
  return countNames(known, asListed.values(), inventory, (name) => matcherOf(name));
}

export function countModels(
  make: { name: string; entries: readonly Make[] },
  inventory: readonly ModelCount[],
  all: boolean,
  matcherOf: MatcherOf,
): NameCount[] {
  const isOwn = matcherOf(make.name);
  const known = all ? make.entries.flatMap(({ models }) => models) : [];
  const asListed = new Map<string, string>();
  for (const vehicles of inventory.filter((each) => isOwn(each.make, each.model))) {
    const stored = readStored(vehicles.make, vehicles.model);
    for (const model of stored.models) {
      const own = [model, ...model.same].find((same) => make.entries.includes(same.make));
      const isIncluded = make.entries.some((each) => makeFinds(each, { ...stored, makes: [] }));
      const shown = own ?? (isIncluded ? model : null);
      if (shown) known.push(shown, shown.family ?? shown);
    }
    if (!stored.models.length && !asListed.has(stored.modelKey)) {
      asListed.set(stored.modelKey, vehicles.model);
    }
  }
  return countNames(known, asListed.values(), inventory, (name) => matcherOf(make.name, name));
}
