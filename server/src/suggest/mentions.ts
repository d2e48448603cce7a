import { distance } from 'fastest-levenshtein';
import type { Catalogue } from '../catalogue';
import { lowest, type Make, type Model } from '../catalogue/data/entries';
import { storedEntries } from '../catalogue/searching/storedNames';
import { isNumber } from '../catalogue/text/tokens';
import { keyOf, namesStartingWith, type TypedName } from './names';
import type { StockOf } from './stock';
import { bitsOf, splitWords, textOf, type Word } from './words';

/** Some of the typed words, read as a make or a model. */
export interface Mention {
  make: Make;
  model: Model | null;
  bits: number;
  /** About the number of words that it explains, less a cost for each doubt. */
  score: number;
  /** Only a number, which names a car mostly after its make: "Olds 98", but not "98 Olds". */
  isNumeric: boolean;
}

/** What a half-typed or mistyped name loses to one that is typed in full. */
export const GUESS_COST = 0.3;
const KIND_COST = { name: 0, nickname: 0.01, ending: 0.03 };
const ASIDE_WORTH = 0.1;
const LONGEST_NAME_IN_WORDS = 4;
/** Up to this length, a whole name is as likely to be the start of another: EXP, Explorer. */
const SHORT_KEY = 3;
const TWO_SLIPS_FROM = 6;

function worth(words: readonly Word[]): number {
  return words.reduce((sum, { isAside }) => sum + (isAside ? ASIDE_WORTH : 1), 0);
}

function mentionsOfRun(run: readonly Word[], key: string, stockOf: StockOf): Mention[] {
  const isLast = run.some((word) => word.isLast);
  const isNumeric = isNumber(key);
  const mayBeCutShort =
    isLast || (key.length >= SHORT_KEY && !isNumeric && run.some((word) => !word.isAside));
  const isOneTellingWord = run.length === 1 && !run[0]?.isAside;
  const isShort = isLast && isOneTellingWord && key.length <= SHORT_KEY && !isNumeric;
  const isDoubtful = ({ make, model }: TypedName): boolean =>
    isShort && (key.length === 1 || stockOf(model ?? make) === 0);
  const [bits, fullScore] = [bitsOf(run), worth(run)];

  const names = namesStartingWith(key);
  const isWholeName = names[0]?.key === key && key.length > SHORT_KEY;
  const isPlainWord = run.length === 1 && !/\d/.test(key);
  // "Civic" is not the start of the nickname "Civic CRX", nor "Ranger" of "Range Rover".
  const isFarFetched = ({ kind, firstWordLength }: TypedName): boolean =>
    isWholeName && (kind === 'nickname' || (isPlainWord && key.length > firstWordLength));

  return names
    .filter((name) => name.key === key || (mayBeCutShort && !isFarFetched(name)))
    .map((name) => {
      const isGuess = name.key !== key || name.kind === 'ending' || isDoubtful(name);
      const kindCost = isNumeric && name.kind === 'nickname' ? 0 : KIND_COST[name.kind];
      const score = fullScore - (isGuess ? GUESS_COST : 0) - kindCost;
      return { make: name.make, model: name.model, bits, score, isNumeric };
    });
}

/** Every make and model that a run of the words spells, or starts to spell. */
export function spelledMentions(words: readonly Word[], stockOf: StockOf): Mention[] {
  const keys = words.map(({ text }) => keyOf(text));
  const mentions: Mention[] = [];
  for (let start = 0; start < words.length; start++) {
    if (!keys[start]) continue;
    const furthest = Math.min(words.length, start + LONGEST_NAME_IN_WORDS);
    for (let end = start + 1; end <= furthest; end++) {
      const key = keys.slice(start, end).join('');
      mentions.push(...mentionsOfRun(words.slice(start, end), key, stockOf));
    }
  }
  return mentions;
}

/**
 * The names that one word comes close to. The resolver allows less, since it decides what a car
 * is stored as, and here a person still chooses.
 */
export function nearMentions({ text, bit }: Word): Mention[] {
  const key = keyOf(text);
  const mention = { bits: bit, score: 1 - GUESS_COST, isNumeric: false };
  // A number with its badge letters, as in 325xi.
  const number = /^(\d{3})[A-Z]{1,3}$/.exec(key)?.[1];
  if (!number && !/^[A-Z]{4,}$/.test(key)) return [];
  const slips = key.length >= TWO_SLIPS_FROM ? 2 : 1;
  const near = namesStartingWith(key.charAt(0))
    .filter(({ kind }) => kind !== 'ending')
    .map((name) => ({ name, off: distance(number ?? key, name.key) }))
    .filter(({ off }) => off <= (number ? 0 : slips));
  return lowest(near, ({ off }) => off).map(({ name: { make, model } }) => ({
    ...mention,
    make,
    model,
  }));
}

/** The models that the catalogue's resolver takes all the words for: typos, yards' shorthand. */
export function resolvedModels(
  words: readonly Word[],
  year: number | null,
  catalogue: Catalogue,
): Mention[] {
  const { make, model, trim } = catalogue.resolveTyped(textOf(words), year);
  const trimWords = new Set(splitWords(trim ?? '').map(({ text }) => text));
  const named = words.filter(({ text }) => !trimWords.has(text));
  const mention = { bits: bitsOf(named), score: worth(named) - GUESS_COST, isNumeric: false };
  return storedEntries(make, model).models.map((entry) => ({
    ...mention,
    make: entry.make,
    model: entry,
  }));
}
