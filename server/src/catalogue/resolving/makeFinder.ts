import { once } from '../../once';
import { catalogueData, vocabulary } from '../data/loaded';
import { lowest, unique, type Make } from '../data/entries';
import { misspells, shortens } from '../text/similarity';
import { joinTokens, nameKey, type Token } from '../text/tokens';

interface FoundMake {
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

/** The make that the tokens start with. One that is already named may be repeated very short. */
export function leadingMake(tokens: readonly Token[], named: readonly Make[]): FoundMake | null {
  const longest = Math.min(tokens.length, MAX_MAKE_TOKENS);
  for (let length = longest; length > 0; length--) {
    const make = makesByKey().get(joinTokens(tokens.slice(0, length)));
    if (make) return { make, length, exact: true };
  }
  const again = named.find((make) => abbreviatesMake(tokens[0]?.text ?? '', [make]));
  if (again) return { make: again, length: 1, exact: false };
  for (let length = longest; length > 0; length--) {
    const make = likelyMake(joinTokens(tokens.slice(0, length)));
    if (make) return { make, length, exact: false };
  }
  return null;
}

/** Whether the text is one of these makes' names, whole or cut short: GM, DOD, LINC. */
export function abbreviatesMake(text: string, makes: readonly Make[]): boolean {
  if (text.length < 2) return false;
  for (const [key, make] of makesByKey()) {
    if (key.startsWith(text) && makes.includes(make)) return true;
  }
  return false;
}

/** The makes whose whole name the text starts with: FORDF150. */
export function makesStarting(text: string): Make[] {
  const starting = [...makesByKey()].filter(([key]) => key.length > 2 && text.startsWith(key));
  return unique(starting.map(([, make]) => make));
}

/** The makes of a corporation that some yards give as the make: GENERAL MOTORS. */
export function makesOwnedBy(text: string): Make[] {
  const owner = vocabulary().corporations.find(({ names }) => names.has(text));
  return catalogueData().makes.filter(({ name }) => owner?.makes.includes(name));
}
