import type { Model } from '../catalogue/data/entries';
import type { CountOf } from './counts';
import type { Term } from './filters/terms';
import { GUESS_COST, isSpelledModel, type Mention } from './mentions/mention';
import { bitsOf, type Word } from './text/words';
import { ANY_YEAR, commonYears, type TypedYears } from './text/years';

/** A whole reading of the words as a search for one vehicle. */
export interface Candidate extends Mention {
  years: TypedYears;
  terms: Term[];
  /** The word that gave the years, if one did. */
  yearBits: number;
  /** False for a model that was not sold in these years. */
  isPlausible: boolean;
}

/** A little less than a word of a name, so that "BMW 2002" is first of all that model. */
const YEAR_WORTH = 0.9;
/** Puts a 1985 K20 truck before an engine of that name, and a 2003 Ram pickup before the make. */
const SOLD_THEN_WORTH = 0.03;
/** Puts "Camry" before "Honda" when the text is "Honda Camry". */
const NO_MODEL_COST = 0.02;
const MOST_YEAR_WORDS = 3;
const ANY_VEHICLE: Mention = { make: null, model: null, bits: 0, score: 0, basis: 'name' };

/** The words that name the vehicle. */
export function nameBits({ bits, yearBits, terms }: Candidate): number {
  return bits & ~yearBits & ~bitsOf(terms);
}

export function wasSold(model: Model, { year_from, year_to }: TypedYears): boolean {
  return model.years.some(({ from, to }) => from <= (year_to ?? from) && to >= (year_from ?? to));
}

/** The terms that the vehicle's words leave free. Of two for one word, the earlier stands. */
function termsBeside({ make, model }: Mention, taken: number, terms: readonly Term[]): Term[] {
  const used: Term[] = [];
  for (const term of terms) {
    const isFree = !(term.bits & (taken | bitsOf(used)));
    if (isFree && (term.suits?.(make, model) ?? true)) used.push(term);
  }
  return used;
}

function toCandidate(mention: Mention, dated: Word | null, allTerms: readonly Term[]): Candidate {
  const typed = dated?.years ?? ANY_YEAR;
  const common = commonYears(typed, mention.years ?? ANY_YEAR);
  const years = common ?? typed;
  // The vehicle under the make that sold it then: a Ram 1500 is a Dodge until 2010.
  const named = mention.model;
  const sold = named && [named, ...named.same].find((same) => wasSold(same, years));
  const isPlausible = common !== null && (!named || !!sold || mention.basis === 'vin');
  const model = sold ?? named;
  const yearBits = dated?.bit ?? 0;
  const terms = termsBeside(mention, mention.bits | yearBits, allTerms);
  let score = terms.reduce((sum, term) => sum + term.score, mention.score);
  // A year in which the model was not sold is worth less than one left out.
  if (dated)
    score += isPlausible
      ? YEAR_WORTH + (isSpelledModel(mention) ? SOLD_THEN_WORTH : 0)
      : -NO_MODEL_COST;
  else if (!isPlausible) score -= 1;
  return {
    ...mention,
    make: model?.make ?? mention.make,
    model,
    years,
    terms,
    yearBits,
    bits: mention.bits | yearBits | bitsOf(terms),
    score,
    isPlausible,
  };
}

/**
 * Every search that the words make, for each choice of which word gives the years: in "Olds 98",
 * none may. `telling` are the words that are neither parts nor trims.
 */
export function candidatesOf(
  mentions: readonly Mention[],
  terms: readonly Term[],
  words: readonly Word[],
  telling: number,
  countOf: CountOf,
): Candidate[] {
  const datings = [...words.filter(({ years }) => years).slice(0, MOST_YEAR_WORDS), null];
  return datings.flatMap((dated) =>
    [...mentions, ANY_VEHICLE].flatMap((mention): Candidate[] => {
      if (mention.bits & (dated?.bit ?? 0)) return [];
      const candidate = toCandidate(mention, dated, terms);
      if (mention.model || mention.basis === 'vin') return [candidate];
      const isAllSaid = (telling & ~candidate.bits) === 0;
      if (!mention.make) {
        const skipsModel = mentions.some(
          (other) => isSpelledModel(other) && !other.make?.rare && !(other.bits & candidate.bits),
        );
        return !skipsModel && (candidate.terms.length || (dated && isAllSaid)) ? [candidate] : [];
      }
      if (!isAllSaid) return [{ ...candidate, score: candidate.score - NO_MODEL_COST }];

      const listed = mention.make.models.filter((model) => !model.family && countOf(model) > 0);
      const guess = { ...mention, score: mention.score - GUESS_COST, basis: 'guess' } as const;
      return [candidate, ...listed.map((model) => toCandidate({ ...guess, model }, dated, terms))];
    }),
  );
}
