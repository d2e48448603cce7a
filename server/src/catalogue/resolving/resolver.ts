import { LRUCache } from 'lru-cache';
import { MAX_NAME_LENGTH } from '@junkyard/contract';
import { chooseModel, chooseAlternatives, type Clues } from './choose';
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
  alternatives: Candidate[][];
  inCode: () => Candidate[];
}

/** A large chain's whole inventory has a few thousand distinct names. */
const parsedNames = new LRUCache<string, Parsed>({ max: 30_000 });

/** A slash parts alternatives, except after a lone letter: C/K, R/T, P/U. */
const ALTERNATIVE_SEPARATOR = /(?<!\b[a-z])\/|\bor\b/i;
const LEADING_YEAR = /^\s*(?:19|20)\d\d\s+(?=\p{L})/u;
const MAX_LISTED_ALTERNATIVES = 6;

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
  const whole = parseText(makeColumn, tokenize(listedModel), vinMakes);
  const { makes, candidates } = whole;
  const [first = '', ...later] = listedModel.split(ALTERNATIVE_SEPARATOR, MAX_LISTED_ALTERNATIVES);
  // In FORD TAURUS/SABLE the make stands once, for every part.
  const sharedMake = makeColumn.length ? makeColumn : tokenize(makes.map((m) => m.name).join(' '));
  const alternatives = later.length
    ? [first, ...later].map((part) => parseText(sharedMake, tokenize(part), vinMakes).candidates)
    : [];
  const inCode = once(() => findInCode(whole, vinMakes));
  const modelText = makes.length ? withoutMake(listedModel, whole) : listedModel;
  return { makes, makeText, modelText, candidates, alternatives, inCode };
}

/** No longer than a query may be, so that a name kept as listed can always be searched for. */
function clip(text: string): string {
  return text.length > MAX_NAME_LENGTH ? text.trim().slice(0, MAX_NAME_LENGTH) : text;
}

export function resolveNames(listedMake: string, listedModel: string, clues: Clues): Resolution {
  const make = clip(listedMake);
  const model = clip(listedModel);
  const key = JSON.stringify([make, model, ...clues.vinMakes.map(({ name }) => name)]);
  let parsed = parsedNames.get(key);
  if (!parsed) {
    parsed = parse(make, model, clues.vinMakes);
    parsedNames.set(key, parsed);
  }
  const { makes, makeText, modelText, candidates, alternatives, inCode } = parsed;
  const choice =
    chooseAlternatives(alternatives, makes, clues) ??
    chooseModel(candidates, clues) ??
    chooseModel(inCode(), clues);
  return { makes, makeText, modelText, models: choice?.models ?? [], trim: choice?.trim ?? null };
}
