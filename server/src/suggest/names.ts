import { catalogueData, once } from '../catalogue/data';
import type { Make, Model } from '../catalogue/entries';
import { Origin, spellingsOf } from '../catalogue/spellings';
import { joinTokens, tokenize } from '../catalogue/tokens';

/** One way to type a make or, with `model`, one of its models. */
export interface TypedName {
  key: string;
  make: Make;
  model: Model | null;
  /** `ending`: only the last words of a name, as Cherokee is of Grand Cherokee. */
  kind: 'name' | 'nickname' | 'ending';
}

/** Text in the form in which the catalogue compares spellings. */
export function keyOf(text: string): string {
  return joinTokens(tokenize(text));
}

const SHORTEST_ENDING = 4;

function namesOf(make: Make): TypedName[] {
  const names = [make.name, ...make.also].map((text): TypedName => ({
    key: keyOf(text),
    make,
    model: null,
    kind: 'name',
  }));
  for (const { model, key, origin } of spellingsOf(make)) {
    names.push({ key, make, model, kind: origin === Origin.name ? 'name' : 'nickname' });
  }
  for (const model of make.models) {
    const key = keyOf(model.name.split(' ').slice(1).join(' '));
    if (key.length >= SHORTEST_ENDING) names.push({ key, make, model, kind: 'ending' });
  }
  return names;
}

const sortedNames = once(() =>
  catalogueData()
    .makes.flatMap(namesOf)
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key)),
);

/** The index of the first name whose key is not before `key`. */
function firstFrom(names: readonly TypedName[], key: string): number {
  let [low, high] = [0, names.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((names[middle]?.key ?? key) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** The catalogue's spellings that start with `key`, whole matches first. */
export function namesStartingWith(key: string): TypedName[] {
  const names = sortedNames();
  return names.slice(firstFrom(names, key), firstFrom(names, `${key}\uffff`));
}
