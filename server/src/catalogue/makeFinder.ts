import { catalogueData, once } from './data';
import { lowest, unique, type Make } from './entries';
import { misspells, shortens } from './likeness';
import { joinTokens, nameKey, type Token } from './tokens';

export interface FoundMake {
  make: Make;
  /** How many tokens it took. */
  length: number;
  exact: boolean;
}

const MAX_MAKE_TOKENS = 3;
const MIN_SHORTENED_LENGTH = 3;

const makesByKey = once(
  () =>
    new Map(
      catalogueData().makes.flatMap((make) =>
        [make.name, ...make.also].map((spelling) => [nameKey(spelling), make] as const),
      ),
    ),
);

function likelyMake(text: string): Make | undefined {
  if (text.length < MIN_SHORTENED_LENGTH) return undefined;
  const alike = [...makesByKey()].filter(([key]) => shortens(text, key) || misspells(text, key));
  const common = lowest(alike, ([, make]) => Number(make.rare));
  const likeliest = lowest(common, ([key]) => Number(!key.startsWith(text)));
  const [make, rival] = unique(likeliest.map(([, candidate]) => candidate));
  return rival ? undefined : make;
}

/** The make that the tokens start with, in any spelling. */
export function leadingMake(tokens: readonly Token[]): FoundMake | null {
  const longest = Math.min(tokens.length, MAX_MAKE_TOKENS);
  for (let length = longest; length > 0; length--) {
    const make = makesByKey().get(joinTokens(tokens.slice(0, length)));
    if (make) return { make, length, exact: true };
  }
  for (let length = longest; length > 0; length--) {
    const make = likelyMake(joinTokens(tokens.slice(0, length)));
    if (make) return { make, length, exact: false };
  }
  return null;
}

export function isMakeName(token: Token): boolean {
  return makesByKey().has(token.text);
}
