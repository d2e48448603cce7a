import { isNumber } from '../../catalogue/text/tokens';
import type { CountOf } from '../counts';
import { startsWithArticle, type Run, type Word } from '../text/words';
import { GUESS_COST, NEEDS_MAKE, SHORT_NAME_WORTH, type Mention } from './mention';
import { namesStartingWith, type TypedName } from './names';

const KIND_COST = { name: 0, nickname: 0.01, ending: 0.03 };
const PLAIN_NAME_WORTH = 0.5;
/** What a guess loses to the interpretation that leaves its last word out. It is offered second. */
const AFTERTHOUGHT_COST = 0.1;

const SHORT_KEY = 3;
/** Bounds the work, since each half-typed word may start dozens of names. */
const MOST_HALF_TYPED = 6;
/** One vehicle's words say a name twice at most, as in "Ram Ram 1500". More would only add work. */
const MOST_REPEATS = 2;

interface Context {
  /** Whether a word has a meaning of its own: a part, a trim or an attribute. */
  isPlain: (word: Word) => boolean;
  countOf: CountOf;
}

/** What a run is worth as a name with no make before it. Null if it needs none. */
function weakWorth(
  { words, key }: Run,
  { kind, firstWordLength }: TypedName,
  { isPlain }: Context,
): number | null {
  const [only, second] = words;
  if (only && !second) {
    if (isPlain(only))
      return kind === 'name' || only.kind === 'trim' ? PLAIN_NAME_WORTH : NEEDS_MAKE;
    return isNumber(key) || /^\D{1,2}$/.test(key) ? SHORT_NAME_WORTH : null;
  }
  // "LS 400" and "Town Car" are names; "1500 van" is less of one, and "a 4" or "hard top" none.
  const isLoose = (word: Word): boolean => isPlain(word) && word.kind !== 'trim';
  const isWeak = words.some(isLoose) && words.every((word) => isPlain(word) || isNumber(word.key));
  if (!isWeak) return null;
  const isEveryday = startsWithArticle(words) || firstWordLength === key.length;
  return isEveryday ? NEEDS_MAKE : SHORT_NAME_WORTH + AFTERTHOUGHT_COST / 2;
}

/** A short name that no yard lists may be the start of one that they do: EXP, Explorer. */
function mayGoOn(
  { words: [word], key }: Run,
  { model }: TypedName,
  { countOf, isPlain }: Context,
): boolean {
  if (!model || !word?.isLast || key.length > SHORT_KEY || isNumber(key) || isPlain(word))
    return false;
  const isListed = (name: TypedName): boolean =>
    name.key !== key && countOf(name.model ?? name.make) > 0;
  return countOf(model) === 0 && namesStartingWith(key).some(isListed);
}

function wholeMention(run: Run, name: TypedName, context: Context): Mention {
  const { make, model, kind } = name;
  const weak = model && weakWorth(run, name, context);
  const full = run.words.length - KIND_COST[kind];
  const score = weak ? weak - KIND_COST[kind] : full;
  const { bits } = run;
  if (kind === 'ending' || mayGoOn(run, name, context)) {
    return { make, model, bits, score: score - GUESS_COST, basis: 'guess' };
  }
  if (!weak) return { make, model, bits, score, basis: 'name' };
  return { make, model, bits, score, basis: 'weak', scoreAfterMake: full };
}

function completions(run: Run, names: readonly TypedName[], context: Context): Mention[] {
  const { words, key, bits } = run;
  const last = words.at(-1);
  const isPlain = last && context.isPlain(last);
  if (!last || !(last.isLast || (!isPlain && /\D{3}/.test(last.key)))) return [];

  const isWholeName = names[0]?.key === key && key.length > SHORT_KEY;
  const isOneWord = words.length === 1 && !/\d/.test(key);
  // "Civic" is not the start of the nickname "Civic CRX", nor "Ranger" of "Range Rover".
  const isFarFetched = ({ kind, firstWordLength }: TypedName): boolean =>
    isWholeName && (kind === 'nickname' || (isOneWord && key.length > firstWordLength));
  // The S of "Corolla S" is a trim before it is the start of anything.
  const head = key.slice(0, -last.key.length);
  const followsModel =
    head !== '' &&
    namesStartingWith(head).some(
      (name) => name.key === head && name.model && name.kind !== 'ending',
    );
  const isAfterthought = isPlain || (followsModel && /^\D{1,2}$/.test(last.key));
  const isAttribute = isPlain && last.kind === 'other' && words.length === 1;
  const cost = isAfterthought ? 1 + AFTERTHOUGHT_COST : GUESS_COST;
  // "Silver" is a color, and then the start of Silverado.
  const score = isAttribute ? PLAIN_NAME_WORTH - AFTERTHOUGHT_COST / 2 : words.length - cost;

  return names
    .filter((name) => name.key !== key && !isFarFetched(name))
    .map(({ make, model, kind }) => ({
      make,
      model,
      bits,
      score: score - KIND_COST[kind],
      basis: 'guess',
    }));
}

/** Every make and model that a run of the words spells, or starts to spell. */
export function spelledMentions(runs: readonly Run[], context: Context): Mention[] {
  const mentions: Mention[] = [];
  let halfTyped = 0;
  const repeats = new Map<string, number>();
  for (const run of runs) {
    const times = (repeats.get(run.key) ?? 0) + 1;
    repeats.set(run.key, times);
    if (times > MOST_REPEATS) continue;
    const names = namesStartingWith(run.key);
    for (const name of names) {
      if (name.key === run.key) mentions.push(wholeMention(run, name, context));
    }
    if (!names.length || (halfTyped >= MOST_HALF_TYPED && !run.words.at(-1)?.isLast)) continue;
    const longer = completions(run, names, context);
    if (longer.length) halfTyped++;
    mentions.push(...longer);
  }
  return mentions;
}
