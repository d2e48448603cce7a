import { LRUCache } from 'lru-cache';
import { UNKNOWN_NAME, type Make, type Model } from '../data/entries';
import type { Resolution } from '../resolving/resolver';
import { storedEntries } from './storedNames';
import { nameKey } from '../text/tokens';

/** `family`: the yard's words cover the car that was asked for, and others too. */
type NameMatch = 'exact' | 'family' | null;
export type NameMatcher = (storedMake: string, storedModel: string) => NameMatch;

interface Stored {
  makes: Make[];
  models: Model[];
  makeKey: string;
  modelKey: string;
}

const storedNames = new LRUCache<string, Stored>({ max: 50_000 });

export function readStored(make: string, model: string): Stored {
  const key = `${make}\n${model}`;
  let stored = storedNames.get(key);
  if (!stored) {
    stored = { ...storedEntries(make, model), makeKey: nameKey(make), modelKey: nameKey(model) };
    storedNames.set(key, stored);
  }
  return stored;
}

function underEveryMake(models: readonly Model[]): Model[] {
  return models.flatMap((model) => [...model.same]);
}

export function makeFinds(make: Make, { makes, models }: Stored): boolean {
  return makes.includes(make) || models.some((model) => make.includes.has(model));
}

/** A name left out of the query is any; one given as "Unknown" is the cars kept under that. */
export function createMatcher(query: Resolution, make: string, model: string): NameMatcher {
  const hasMake = make.trim() !== '';
  const hasModel = model.trim() !== '';
  const makeKey = nameKey(query.makeText || UNKNOWN_NAME);
  const modelKeys = [nameKey(query.modelText || UNKNOWN_NAME), nameKey(model)];
  const asked = underEveryMake(query.models);
  const exact = new Set([...asked, ...underEveryMake(asked.flatMap(({ variants }) => variants))]);
  const families = new Set(underEveryMake(asked.flatMap(({ family }) => family ?? [])));

  const fitsMake = (stored: Stored): boolean => {
    if (query.makes.length) return query.makes.some((each) => makeFinds(each, stored));
    return !hasMake || stored.makeKey === makeKey;
  };

  return (storedMake, storedModel) => {
    const stored = readStored(storedMake, storedModel);
    const { models } = stored;
    // A make alone can also name a model: RANGE ROVER.
    if (!hasModel && !(exact.size && models.length)) return fitsMake(stored) ? 'exact' : null;
    if (!models.length)
      return modelKeys.includes(stored.modelKey) && fitsMake(stored) ? 'exact' : null;
    if (models.every((each) => exact.has(each))) return 'exact';
    return models.some((each) => exact.has(each) || families.has(each)) ? 'family' : null;
  };
}
