import { once } from '../../once';
import { catalogueData } from '../../catalogue/data/loaded';
import type { Make, Model } from '../../catalogue/data/entries';
import { Origin, spellingsOf } from '../../catalogue/text/spellings';
import { tokenize } from '../../catalogue/text/tokens';

/** One way to type a make or, with `model`, one of its models. */
export interface TypedName {
  key: string;
  /** How much of the key is its first word. */
  firstWordLength: number;
  make: Make;
  model: Model | null;
  /** `ending`: only the last words of a name, as Cherokee is of Grand Cherokee. */
  kind: 'name' | 'nickname' | 'ending';
}

const SHORTEST_ENDING = 4;

/** C1500 is the C/K 1500's own badge, and only a nickname of the trucks that followed it. */
function isOwnBadge([letter = '', number]: readonly string[], { name }: Model): boolean {
  const [, letters, series] = /^(\w\/\w) (\d+)$/.exec(name) ?? [];
  return number !== undefined && number === series && !!letters?.includes(letter);
}

function namesOf(make: Make): TypedName[] {
  const named = (words: string[], model: Model | null, kind: TypedName['kind']): TypedName => ({
    key: words.join(''),
    firstWordLength: words[0]?.length ?? 0,
    make,
    model,
    kind,
  });
  const wordsOf = (text: string): string[] => tokenize(text).map((token) => token.text);
  const endings = make.models.map((model) =>
    named(wordsOf(model.name.split(' ').slice(1).join(' ')), model, 'ending'),
  );
  return [
    ...[make.name, ...make.also].map((text) => named(wordsOf(text), null, 'name')),
    ...spellingsOf(make).map(({ words, model, origin }) =>
      named(words, model, origin === Origin.name || isOwnBadge(words, model) ? 'name' : 'nickname'),
    ),
    ...endings.filter(({ key }) => key.length >= SHORTEST_ENDING),
  ];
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
