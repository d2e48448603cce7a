import { LRUCache } from 'lru-cache';
import { MAX_NAME_LENGTH } from '@junkyard/contract';
import { chooseModel, chooseTwin, type Clues } from './choose';
import { once } from './data';
import type { Make, Model } from './entries';
import { readPeeled, readText, type Reading, type ReadText } from './readings';
import { isPlaceholder, joinTokens, tokenize } from './tokens';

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
  readings: Reading[];
  twinParts: Reading[][];
  peeled: () => Reading[];
}

/** A large chain's whole stock has a few thousand distinct names. */
const parsedNames = new LRUCache<string, Parsed>({ max: 30_000 });

/** A slash parts twins, except after a lone letter: C/K, R/T, P/U. */
const TWIN_SEPARATOR = /(?<!\b[a-z])\/|\bor\b/i;
const LEADING_YEAR = /^\s*(?:19|20)\d\d\s+(?=\p{L})/u;
const MAX_TWIN_PARTS = 6;

function tidy(text: string): string {
  return isPlaceholder(text) ? '' : text.trim().replace(/\s+/g, ' ');
}

/** The model column without the words that turned out to be the make. */
function withoutMake(modelText: string, { rest }: ReadText): string {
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
  const whole = readText(makeColumn, tokenize(listedModel), vinMakes);
  const { makes, readings } = whole;
  const [first = '', ...later] = listedModel.split(TWIN_SEPARATOR, MAX_TWIN_PARTS);
  // In FORD TAURUS/SABLE the make stands once, for every part.
  const sharedMake = makeColumn.length ? makeColumn : tokenize(makes.map((m) => m.name).join(' '));
  const twinParts = later.length
    ? [first, ...later].map((part) => readText(sharedMake, tokenize(part), vinMakes).readings)
    : [];
  const peeled = once(() => readPeeled(whole, vinMakes));
  const modelText = makes.length ? withoutMake(listedModel, whole) : listedModel;
  return { makes, makeText, modelText, readings, twinParts, peeled };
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
  const { makes, makeText, modelText, readings, twinParts, peeled } = parsed;
  const choice =
    chooseTwin(twinParts, makes, clues) ??
    chooseModel(readings, clues) ??
    chooseModel(peeled(), clues);
  return { makes, makeText, modelText, models: choice?.models ?? [], trim: choice?.trim ?? null };
}
