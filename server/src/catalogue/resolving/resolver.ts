import { LRUCache } from 'lru-cache';
import { MAX_NAME_LENGTH } from '@junkyard/contract';
import { splitAlternatives } from './alternatives';
import { chooseModel, type Choice, type Clues } from './choose';
import { chooseAcrossColumns, chooseAlternatives, withSecondName } from './severalNames';
import { once } from '../../once';
import type { Make, Model } from '../data/entries';
import { findInCode, parseText, type Candidate, type ParsedText } from './candidates';
import { isPlaceholder, joinTokens, tokenize } from '../text/tokens';

/** What a make and a model, as someone wrote them, turn out to be. */
export interface Resolution {
  /** Empty when the catalogue knows no such make, or none was given. */
  makes: readonly Make[];
  /** Empty when the catalogue knows no such model, or none was given. */
  models: readonly Model[];
  trim: string | null;
  /** The make as written, or empty. */
  makeText: string;
  /** The model as written, less any make before it, or empty. */
  modelText: string;
}

interface Parsed extends Pick<Resolution, 'makes' | 'makeText' | 'modelText'> {
  candidates: Candidate[];
  /** For an entry that lists several names: each one's candidates, for each text it may stand for. */
  alternatives: Candidate[][][];
  /** The make column says more than the make: SUBARU LEGACY. */
  hasLongMake: boolean;
  inCode: () => Candidate[];
}

/** A large chain's whole inventory has a few thousand distinct names. */
const parsedNames = new LRUCache<string, Parsed>({ max: 30_000 });

const LEADING_YEAR = /^\s*(?:19|20)\d\d\s+(?=\p{L})/u;

function tidy(text: string): string {
  return isPlaceholder(text) ? '' : text.trim().replace(/\s+/g, ' ');
}

/** The model column without the words that turned out to be the make. */
function withoutMake(modelText: string, { rest }: ParsedText): string {
  const words = modelText.split(' ');
  const wanted = joinTokens(rest);
  if (!wanted) return '';
  const start = words.findIndex(
    (_, at) => joinTokens(tokenize(words.slice(at).join(' '))) === wanted,
  );
  return tidy(words.slice(Math.max(start, 0)).join(' '));
}

function parse(make: string, model: string, vinMakes: readonly Make[]): Parsed {
  const makeText = tidy(make);
  const listedModel = tidy(model.replace(LEADING_YEAR, makeText ? '$&' : ''));
  const makeColumn = tokenize(makeText);
  const modelColumn = tokenize(listedModel);
  const whole = parseText(makeColumn, modelColumn, vinMakes);
  const { makes, candidates } = whole;
  // In FORD TAURUS/SABLE the make stands once, for every part.
  const sharedMake = makes.length ? tokenize(makes.map(({ name }) => name).join(' ')) : makeColumn;
  const alternatives = splitAlternatives(withoutMake(listedModel, whole)).map((texts) =>
    texts.map((text) => parseText(sharedMake, tokenize(text), vinMakes).candidates),
  );
  const hasLongMake = makes.length > 0 && whole.rest.length > modelColumn.length;
  const inCode = once(() => findInCode(whole, vinMakes));
  const modelText = makes.length ? withoutMake(listedModel, whole) : listedModel;
  return { makes, makeText, modelText, candidates, alternatives, hasLongMake, inCode };
}

/** No longer than a query may be, so that a name kept as listed can always be searched for. */
function clip(text: string): string {
  return text.length > MAX_NAME_LENGTH ? text.trim().slice(0, MAX_NAME_LENGTH) : text;
}

function resolveAsOneText(make: string, model: string, clues: Clues): [Parsed, Choice | null] {
  const key = JSON.stringify([make, model, ...clues.vinMakes.map(({ name }) => name)]);
  const parsed = parsedNames.get(key) ?? parse(make, model, clues.vinMakes);
  parsedNames.set(key, parsed);
  const choice =
    chooseAlternatives(parsed.alternatives, parsed.makes, clues) ??
    chooseModel(parsed.candidates, clues) ??
    chooseModel(parsed.inCode(), clues);
  return [parsed, choice && withSecondName(choice, clues.year)];
}

export function resolveNames(listedMake: string, listedModel: string, clues: Clues): Resolution {
  const make = clip(listedMake);
  const model = clip(listedModel);
  const [{ makes, makeText, modelText, hasLongMake }, whole] = resolveAsOneText(make, model, clues);
  let choice = whole;
  if (hasLongMake) {
    const [, inMake] = resolveAsOneText('', make, clues);
    const [, inModel] = resolveAsOneText(makes.at(-1)?.name ?? '', model, clues);
    choice = chooseAcrossColumns(inMake, inModel, whole);
  }
  return { makes, makeText, modelText, models: choice?.models ?? [], trim: choice?.trim ?? null };
}
