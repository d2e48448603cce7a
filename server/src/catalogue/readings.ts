import { catalogueData } from './data';
import { unique, type Make, type Model } from './entries';
import { Doubt, fitter, type Fit } from './fit';
import { isMakeName, leadingMake } from './makeFinder';
import { Origin, spellingsOf, type Spelling } from './spellings';
import { isNumber, joinTokens, trimOf, type Token } from './tokens';

/** Why a model's make is in question at all, best first. */
export const Ground = { listed: 0, vin: 1, kin: 2, none: 3 } as const;
type Ground = (typeof Ground)[keyof typeof Ground];

/** One model that a text could name, whatever the year. */
export interface Reading {
  model: Model;
  /** How much of the text it explains. Trim words count for nothing. */
  weight: number;
  tokenCount: number;
  doubt: Doubt;
  ground: Ground;
  origin: Origin;
  isInOrder: boolean;
  /** A number, a letter or two, or a body: many cars could be meant. */
  isVague: boolean;
  key: string;
  trim: string | null;
}

export interface ReadText {
  /** The makes that the text starts with. */
  makes: Make[];
  /** What follows them. */
  rest: Token[];
  readings: Reading[];
}

const WEIGHTS: Record<Token['kind'], number> = { name: 1, body: 0.5, trim: 0, filler: 0 };
const MAX_LEADING_MAKES = 4;

function weigh({ used, doubt }: Fit): number {
  // A lone letter is too little to turn one model into a longer one: CIVIC D is no del Sol.
  const telling = used.filter(({ text }) => doubt === Doubt.exact || !/^\D$/.test(text));
  return telling.reduce((sum, token) => sum + WEIGHTS[token.kind], 0);
}

function readModels(
  tokens: readonly Token[],
  grounds: ReadonlyMap<Make, Ground>,
  tokensBefore: number,
): Reading[] {
  const fitsOf = fitter(tokens);
  const read = (spelling: Spelling, fit: Fit, ground: Ground): Reading[] => {
    const { model, key, origin } = spelling;
    const leftover = tokens.filter((token) => !fit.used.includes(token) && !isMakeName(token));
    const hasUnknownWord = leftover.some((token) => token.kind === 'name');
    const isBody = fit.used.every(({ kind }) => kind === 'body' || kind === 'filler');
    const isVague = isBody || isNumber(key) || key.length <= 2;
    if (hasUnknownWord && (isBody || (isVague && ground >= Ground.kin))) return [];
    if (ground === Ground.kin && isVague && (isBody || origin !== Origin.name)) return [];
    if (ground === Ground.none && fit.doubt === Doubt.unfinished) return [];
    const weight = tokensBefore + weigh(fit);
    const tokenCount = tokensBefore + fit.used.length;
    const { doubt, isInOrder } = fit;
    const trim = trimOf(leftover);
    return [{ model, key, origin, isVague, ground, doubt, weight, tokenCount, isInOrder, trim }];
  };
  return [...grounds].flatMap(([make, ground]) =>
    spellingsOf(make).flatMap((spelling) =>
      fitsOf(spelling).flatMap((fit) => read(spelling, fit, ground)),
    ),
  );
}

function groundsOf(listed: readonly Make[], vinMakes: readonly Make[]): Map<Make, Ground> {
  const grounds = new Map<Make, Ground>();
  if (!listed.length) for (const make of catalogueData().makes) grounds.set(make, Ground.none);
  for (const make of listed.flatMap(({ kin }) => kin)) grounds.set(make, Ground.kin);
  for (const make of vinMakes) grounds.set(make, Ground.vin);
  for (const make of listed) grounds.set(make, Ground.listed);
  return grounds;
}

/**
 * Reads both columns as one text, since yards split and repeat the make freely. A word can be a
 * make or a model (RAM, GENESIS), so the model is looked for after each make that is found.
 */
export function readText(
  makeColumn: readonly Token[],
  modelColumn: readonly Token[],
  vinMakes: readonly Make[],
): ReadText {
  const tokens = [...makeColumn, ...modelColumn];
  const readings: Reading[] = [];
  const seen: Make[] = [];
  const text: ReadText = { makes: [], rest: tokens, readings };
  let at = 0;
  while (seen.length < MAX_LEADING_MAKES) {
    const found = leadingMake(tokens.slice(at));
    const isSure = found?.exact || at < makeColumn.length;
    if (!found || (!isSure && at > 0 && !seen.includes(found.make))) break;
    seen.push(found.make);
    at += found.length;
    const rest = tokens.slice(at);
    readings.push(...readModels(rest, groundsOf(seen, vinMakes), at));
    if (isSure) Object.assign(text, { makes: unique(seen), rest });
  }
  if (!makeColumn.length || !text.makes.length) {
    // An unknown make is some other maker (POLARIS RANGER), unless it is a model's first word.
    const start = joinTokens(makeColumn);
    const makeless = readModels(tokens, groundsOf([], vinMakes), 0);
    readings.push(...makeless.filter(({ key }) => key.startsWith(start)));
  }
  if (!text.makes.length && makeColumn.length) {
    const byVin = readModels(modelColumn, new Map(vinMakes.map((make) => [make, Ground.vin])), 0);
    readings.push(...byVin);
  }
  return text;
}
