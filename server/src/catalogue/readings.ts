import { catalogueData, vocabulary } from './data';
import { unique, type Make } from './entries';
import { Doubt, fitter, type Fit } from './fit';
import { abbreviatesMake, leadingMake, makesStarting } from './makeFinder';
import { peeledForms } from './peel';
import { Origin, spellingsOf, type Spelling } from './spellings';
import { isNumber, joinTokens, trimOf, type Token } from './tokens';

/** Why a model's make is in question at all, best first. */
export const Ground = { listed: 0, vin: 1, kin: 2, none: 3 } as const;
type Ground = (typeof Ground)[keyof typeof Ground];

/** One model that a text could name, whatever the year. */
export interface Reading extends Spelling, Fit {
  ground: Ground;
  /** How much of the text it explains. */
  weight: number;
  /** A number, a letter or two, or a body: many cars could be meant. */
  isVague: boolean;
  /** Stands only if the model was on sale in the car's year. */
  isGuess: boolean;
  hasUnknownWord: boolean;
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
/** Enough for K1500 TAHOE to be a Tahoe, and too little to beat a name that has the code in it. */
const CODE_WEIGHT = 0.75;
const MAX_LEADING_MAKES = 4;
/** From this length, a model column that only resembles a make is that make: STUDEBAKE. */
const MIN_LONE_MAKE_LENGTH = 7;

function weigh({ used, code, doubt }: Fit): number {
  // A lone letter is too little to turn one model into a longer one: CIVIC D is no del Sol.
  const telling = used.filter(({ text }) => doubt === Doubt.exact || !/^\D$/.test(text));
  return telling.reduce((sum, token) => sum + WEIGHTS[token.kind], code.length * CODE_WEIGHT);
}

function describe(spelling: Spelling, fit: Fit, tokens: readonly Token[], ground: Ground): Reading {
  const { key, origin, model, edition } = spelling;
  const makes = [model.make, ...model.make.kin];
  const leftover = tokens.filter(
    (token) =>
      !fit.used.includes(token) && !(token.kind === 'name' && abbreviatesMake(token.text, makes)),
  );
  const isVague = isBodyOnly(fit) || isNumber(key) || key.length <= 2;
  const hasUnknownWord = leftover.some(({ kind }) => kind === 'name');
  const isUnnamed = fit.used.every(({ kind }) => kind !== 'name');
  const isLoose = origin !== Origin.name || ground >= Ground.kin;
  return {
    ...spelling,
    ...fit,
    ground,
    isVague,
    weight: weigh(fit),
    isGuess: fit.doubt !== Doubt.exact || hasUnknownWord || ((isVague || isUnnamed) && isLoose),
    hasUnknownWord,
    trim: [edition, trimOf(leftover)].filter(Boolean).join(' ') || null,
  };
}

function isBodyOnly({ used }: Fit): boolean {
  return used.every(({ kind }) => kind === 'body' || kind === 'filler');
}

/** The less a fit says, the more else must agree with it. */
function isSound(reading: Reading): boolean {
  const { doubt, ground, origin, isVague, hasUnknownWord, used, model } = reading;
  const isForeign = ground >= Ground.kin;
  if (doubt === Doubt.unfinished && (hasUnknownWord || isForeign)) return false;
  if (hasUnknownWord && (isBodyOnly(reading) || (isVague && isForeign))) return false;
  if (ground === Ground.kin && (origin === Origin.nickname || isBodyOnly(reading))) return false;
  const isOtherGoods = used.some(({ text }) => vocabulary().otherGoods.has(text));
  if (isOtherGoods && (doubt !== Doubt.exact || isForeign)) return false;
  if (ground === Ground.none && used.every(({ kind }) => kind !== 'name')) return false;
  // CHEV is the make once more, and no Chevelle.
  const isMakeAgain = ({ kind, text }: Token): boolean =>
    kind !== 'name' || abbreviatesMake(text, [model.make]);
  return doubt === Doubt.exact || !used.every(isMakeAgain);
}

function readModels(tokens: readonly Token[], grounds: ReadonlyMap<Make, Ground>): Reading[] {
  const fitsOf = fitter(tokens);
  const readings: Reading[] = [];
  for (const [make, ground] of grounds) {
    for (const spelling of spellingsOf(make)) {
      for (const fit of fitsOf(spelling)) readings.push(describe(spelling, fit, tokens, ground));
    }
  }
  return readings.filter(isSound);
}

function knownGrounds(listed: readonly Make[], vinMakes: readonly Make[]): Map<Make, Ground> {
  const grounds = new Map<Make, Ground>();
  for (const make of listed.flatMap(({ kin }) => kin)) grounds.set(make, Ground.kin);
  for (const make of vinMakes) grounds.set(make, Ground.vin);
  for (const make of listed) grounds.set(make, Ground.listed);
  return grounds;
}

function readWithoutMake(
  makeColumn: readonly Token[],
  modelColumn: readonly Token[],
  vinMakes: readonly Make[],
): Reading[] {
  const byVin = knownGrounds([], vinMakes);
  const anyMake = catalogueData().makes.map((make) => [make, Ground.none] as const);
  const likely = knownGrounds(vinMakes, []);
  // A name spelt out stands against the VIN, which may be the typo. A likeness does not.
  const readings = readModels(
    [...makeColumn, ...modelColumn],
    new Map([...anyMake, ...byVin]),
  ).filter(({ doubt, model }) => doubt === Doubt.exact || !likely.size || likely.has(model.make));
  if (!makeColumn.length) return readings;
  // An unknown make is some other maker (POLARIS RANGER), unless it is a model's first word.
  const start = joinTokens(makeColumn);
  const split = readings.filter(({ key }) => key.startsWith(start));
  return [...split, ...readModels(modelColumn, byVin)].map((each) => ({ ...each, isGuess: true }));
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
  const text: ReadText = { makes: [], rest: tokens, readings: [] };
  const seen: Make[] = [];
  for (let at = 0; seen.length < MAX_LEADING_MAKES;) {
    const found = leadingMake(tokens.slice(at), seen);
    if (!found) break;
    const isInColumn = at < makeColumn.length;
    // After DODGE, RAM may be a make, and MINI is not.
    if (at > 0 && !isInColumn && !knownGrounds(seen, vinMakes).has(found.make)) break;
    seen.push(found.make);
    at += found.length;
    const rest = tokens.slice(at);
    for (const reading of readModels(rest, knownGrounds(seen, vinMakes))) {
      text.readings.push({ ...reading, weight: reading.weight + at });
    }
    const isWholeText =
      at === found.length && !rest.length && joinTokens(tokens).length >= MIN_LONE_MAKE_LENGTH;
    if (found.exact || isInColumn || isWholeText)
      Object.assign(text, { makes: unique(seen), rest });
  }
  // Words that are all makes hide no shortened model.
  if (!text.rest.length) text.readings = text.readings.filter(({ doubt }) => doubt === Doubt.exact);
  if (!makeColumn.length || !text.makes.length) {
    text.readings.push(...readWithoutMake(makeColumn, modelColumn, vinMakes));
  }
  return text;
}

/** The last resort, for a text that names no model as it stands. */
export function readPeeled({ makes, rest }: ReadText, vinMakes: readonly Make[]): Reading[] {
  const grounds = knownGrounds(makes.length ? makes : makesStarting(joinTokens(rest)), vinMakes);
  return peeledForms(rest, [...grounds.keys()])
    .flatMap((tokens) => readModels(tokens, grounds))
    .filter(({ hasUnknownWord, doubt }) => !hasUnknownWord && doubt <= Doubt.shortened)
    .filter(({ isVague, ground }) => !(isVague && ground === Ground.kin))
    .map((reading) => ({ ...reading, isGuess: true }));
}
