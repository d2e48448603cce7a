import { catalogueData, vocabulary } from '../data/loaded';
import { unique, type Make } from '../data/entries';
import { Fuzziness, spellingMatcher, type SpellingMatch } from '../text/spellingMatch';
import { abbreviatesMake, leadingMake, makesOwnedBy, makesStarting } from './makeFinder';
import { splitCode } from './interchangeCodes';
import { Origin, spellingsOf, type Spelling } from '../text/spellings';
import { isNumber, joinTokens, trimOf, type Token } from '../text/tokens';

/** Why a model's make is in question at all, best first. */
export const MakeSource = { listed: 0, vin: 1, kin: 2, none: 3 } as const;
type MakeSource = (typeof MakeSource)[keyof typeof MakeSource];

/** One model that a text could name, whatever the year. */
export interface Candidate extends Spelling, SpellingMatch {
  makeSource: MakeSource;
  /** How much of the text it explains. */
  weight: number;
  /** A number, a letter or two, or a body: many cars could be meant. */
  isVague: boolean;
  /** Stands only if the model was on sale in the car's year. */
  isGuess: boolean;
  hasUnknownWord: boolean;
  trim: string | null;
}

export interface ParsedText {
  /** The makes that the text starts with. */
  makes: Make[];
  /** What follows them. */
  rest: Token[];
  candidates: Candidate[];
}

const WEIGHTS: Record<Token['kind'], number> = { name: 1, body: 0.5, trim: 0, filler: 0 };
/** Enough for K1500 TAHOE to be a Tahoe, and too little to beat a name that has the code in it. */
const CODE_WEIGHT = 0.75;
const MAX_LEADING_MAKES = 4;
/** From this length, a model column that only resembles a make is that make: STUDEBAKE. */
const MIN_LONE_MAKE_LENGTH = 7;

function weigh({ used, code, fuzziness }: SpellingMatch): number {
  // A lone letter is too little to turn one model into a longer one: CIVIC D is no del Sol.
  const telling = used.filter(({ text }) => fuzziness === Fuzziness.exact || !/^\D$/.test(text));
  // The S of S10 is no trim.
  const weights = telling.map(({ kind }, at) =>
    kind === 'trim' && isNumber(telling[at + 1]?.text ?? '') ? WEIGHTS.name : WEIGHTS[kind],
  );
  return weights.reduce((sum, weight) => sum + weight, code.length * CODE_WEIGHT);
}

function describe(
  spelling: Spelling,
  match: SpellingMatch,
  tokens: readonly Token[],
  makeSource: MakeSource,
): Candidate {
  const { key, origin, model, edition } = spelling;
  const makes = [model.make, ...model.make.kin];
  const leftover = tokens.filter(
    (token) =>
      !match.used.includes(token) && !(token.kind === 'name' && abbreviatesMake(token.text, makes)),
  );
  const isVague = isBodyOnly(match) || isNumber(key) || key.length <= 2;
  const hasUnknownWord = leftover.some(({ kind }) => kind === 'name');
  const isUnnamed = match.used.every(({ kind }) => kind !== 'name');
  const isLoose = origin !== Origin.name || makeSource >= MakeSource.kin;
  return {
    ...spelling,
    ...match,
    makeSource,
    isVague,
    weight: weigh(match),
    isGuess:
      match.fuzziness !== Fuzziness.exact || hasUnknownWord || ((isVague || isUnnamed) && isLoose),
    hasUnknownWord,
    trim: [edition, trimOf(leftover)].filter(Boolean).join(' ') || null,
  };
}

function isBodyOnly({ used }: SpellingMatch): boolean {
  return used.every(({ kind }) => kind === 'body' || kind === 'filler');
}

/** The less a match says, the more else must agree with it. */
function isSound(candidate: Candidate): boolean {
  const { fuzziness, makeSource, origin, isVague, hasUnknownWord, used, model } = candidate;
  const isForeign = makeSource >= MakeSource.kin;
  if (fuzziness === Fuzziness.unfinished && (hasUnknownWord || isForeign)) return false;
  if (hasUnknownWord && (isBodyOnly(candidate) || (isVague && isForeign))) return false;
  if (makeSource === MakeSource.kin && (origin === Origin.nickname || isBodyOnly(candidate)))
    return false;
  const isOtherGoods = used.some(({ text }) => vocabulary().otherGoods.has(text));
  if (isOtherGoods && (fuzziness !== Fuzziness.exact || isForeign)) return false;
  if (makeSource === MakeSource.none && used.every(({ kind }) => kind !== 'name')) return false;
  // CHEV is the make once more, and no Chevelle.
  const isMakeAgain = ({ kind, text }: Token): boolean =>
    kind !== 'name' || abbreviatesMake(text, [model.make]);
  return fuzziness === Fuzziness.exact || !used.every(isMakeAgain);
}

function findModels(tokens: readonly Token[], sources: ReadonlyMap<Make, MakeSource>): Candidate[] {
  const matchesOf = spellingMatcher(tokens);
  const candidates: Candidate[] = [];
  for (const [make, makeSource] of sources) {
    for (const spelling of spellingsOf(make)) {
      for (const match of matchesOf(spelling))
        candidates.push(describe(spelling, match, tokens, makeSource));
    }
  }
  return candidates.filter(isSound);
}

function makeSources(listed: readonly Make[], vinMakes: readonly Make[]): Map<Make, MakeSource> {
  const sources = new Map<Make, MakeSource>();
  for (const make of listed.flatMap(({ kin }) => kin)) sources.set(make, MakeSource.kin);
  for (const make of vinMakes) sources.set(make, MakeSource.vin);
  for (const make of listed) sources.set(make, MakeSource.listed);
  return sources;
}

function findWithoutMake(
  makeColumn: readonly Token[],
  modelColumn: readonly Token[],
  vinMakes: readonly Make[],
): Candidate[] {
  const byVin = makeSources([], vinMakes);
  const anyMake = catalogueData().makes.map((make) => [make, MakeSource.none] as const);
  const likely = makeSources(vinMakes, []);
  // A name spelt out stands against the VIN, which may be the typo. A resemblance does not.
  const candidates = findModels(
    [...makeColumn, ...modelColumn],
    new Map([...anyMake, ...byVin]),
  ).filter(
    ({ fuzziness, model }) =>
      fuzziness === Fuzziness.exact || !likely.size || likely.has(model.make),
  );
  if (!makeColumn.length) return candidates;
  // An unknown make is some other maker (POLARIS RANGER, VANTAGE PRIMO), unless it is a model's
  // first word or the corporation that owns the make.
  const start = joinTokens(makeColumn);
  const split = candidates.filter(
    ({ key, hasUnknownWord }) => key.startsWith(start) && !hasUnknownWord,
  );
  const owned = makeSources([], [...vinMakes, ...makesOwnedBy(start)]);
  return [...split, ...findModels(modelColumn, owned)].map((each) => ({ ...each, isGuess: true }));
}

/** EAGLE TRAILERS, MERCURY MARINE: more words follow a make in its column, and nothing bears it out. */
function isOtherMaker(
  makeColumn: readonly Token[],
  text: ParsedText,
  vinMakes: readonly Make[],
): boolean {
  const { makes, rest, candidates } = text;
  const isForeign = (token: Token): boolean =>
    token.kind === 'name' && makeColumn.includes(token) && !vocabulary().company.has(token.text);
  if (!makes.length || !rest.some(isForeign)) return false;
  if (makes.some((make) => vinMakes.includes(make))) return false;
  const isLikely = ({ fuzziness, hasUnknownWord }: Candidate): boolean =>
    fuzziness === Fuzziness.exact || !hasUnknownWord;
  return !candidates.some(isLikely) && !findInCode(text, vinMakes).length;
}

/**
 * Reads both columns as one text, since yards split and repeat the make freely. A word can be a
 * make or a model (RAM, GENESIS), so the model is looked for after each make that is found.
 */
export function parseText(
  makeColumn: readonly Token[],
  modelColumn: readonly Token[],
  vinMakes: readonly Make[],
): ParsedText {
  const tokens = [...makeColumn, ...modelColumn];
  const text: ParsedText = { makes: [], rest: tokens, candidates: [] };
  const seen: Make[] = [];
  for (let at = 0; seen.length < MAX_LEADING_MAKES;) {
    const found = leadingMake(tokens.slice(at), seen);
    if (!found) break;
    const isInColumn = at < makeColumn.length;
    // After DODGE, RAM may be a make, and MINI is not.
    if (at > 0 && !isInColumn && !makeSources(seen, vinMakes).has(found.make)) break;
    seen.push(found.make);
    at += found.length;
    const rest = tokens.slice(at);
    for (const candidate of findModels(rest, makeSources(seen, vinMakes))) {
      text.candidates.push({ ...candidate, weight: candidate.weight + at });
    }
    const isWholeText =
      at === found.length && !rest.length && joinTokens(tokens).length >= MIN_LONE_MAKE_LENGTH;
    // STAR TRAILERS only starts like a Studebaker.
    const fillsColumn = isInColumn && makeColumn.slice(at).every(({ kind }) => kind !== 'name');
    const hasModel = isInColumn && text.candidates.length > 0;
    if (found.exact || fillsColumn || hasModel || isWholeText)
      Object.assign(text, { makes: unique(seen), rest });
  }
  if (isOtherMaker(makeColumn, text, vinMakes)) return { makes: [], rest: tokens, candidates: [] };
  // Words that are all makes hide no shortened model.
  if (!text.rest.length)
    text.candidates = text.candidates.filter(({ fuzziness }) => fuzziness === Fuzziness.exact);
  if (!makeColumn.length || !text.makes.length) {
    text.candidates.push(...findWithoutMake(makeColumn, modelColumn, vinMakes));
  }
  return text;
}

/** The last resort, for a text that names no model as it stands. */
export function findInCode({ makes, rest }: ParsedText, vinMakes: readonly Make[]): Candidate[] {
  const sources = makeSources(makes.length ? makes : makesStarting(joinTokens(rest)), vinMakes);
  return splitCode(rest, [...sources.keys()])
    .flatMap((tokens) => findModels(tokens, sources))
    .filter(({ hasUnknownWord, fuzziness }) => !hasUnknownWord && fuzziness <= Fuzziness.shortened)
    .filter(({ isVague, makeSource }) => !(isVague && makeSource === MakeSource.kin))
    .map((candidate) => ({ ...candidate, isGuess: true }));
}
