import type { Model } from '../catalogue/data/entries';
import type { CountOf } from './counts';
import type { Term } from './filters/terms';
import { GUESS_COST, isSpelledModel, type Mention } from './mentions/mention';
import { bitsOf, type Word } from './text/words';
import { ANY_YEAR, commonYears, type TypedYears } from './text/years';

/** A whole interpretation of the words as a search for one vehicle. */
export interface Interpretation extends Mention {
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
export function nameBits({ bits, yearBits, terms }: Interpretation): number {
  return bits & ~yearBits & ~bitsOf(terms);
}

export function wasSold(model: Model, { year_from, year_to }: TypedYears): boolean {
  return model.years.some(({ from, to }) => from <= (year_to ?? from) && to >= (year_from ?? to));
}

/** The model under the make that sold it then: a Ram 1500 is a Dodge until 2010. */
function soldAs(model: Model, years: TypedYears): Model | undefined {
  return wasSold(model, years) ? model : [...model.same].find((same) => wasSold(same, years));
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

function interpret(
  mention: Mention,
  dated: Word | null,
  allTerms: readonly Term[],
): Interpretation {
  const typed = dated?.years ?? ANY_YEAR;
  const common = commonYears(typed, mention.years ?? ANY_YEAR);
  const years = common ?? typed;

  const named = mention.model;
  const sold = named && soldAs(named, years);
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
  // Field by field, since a spread here took a quarter of each keystroke's time.
  return {
    basis: mention.basis,
    filters: mention.filters,
    warning: mention.warning,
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
export function interpretationsOf(
  mentions: readonly Mention[],
  terms: readonly Term[],
  words: readonly Word[],
  telling: number,
  countOf: CountOf,
): Interpretation[] {
  const spelled = mentions.filter((mention) => isSpelledModel(mention) && !mention.make?.rare);
  const interpretations: Interpretation[] = [];
  for (const dated of [...words.filter(({ years }) => years).slice(0, MOST_YEAR_WORDS), null]) {
    for (const mention of mentions) {
      if (mention.bits & (dated?.bit ?? 0)) continue;
      const interpretation = interpret(mention, dated, terms);
      const { make, model, bits, score, basis } = mention;
      interpretations.push(interpretation);
      if (model || basis === 'vin') continue;
      if (telling & ~interpretation.bits) interpretation.score -= NO_MODEL_COST;
      else if (make && basis === 'name') {
        // A make by itself is followed by its models that are listed.
        for (const listed of make.models.filter((each) => !each.family && countOf(each) > 0)) {
          const guess = {
            make,
            model: listed,
            bits,
            score: score - GUESS_COST,
            basis: 'guess',
          } as const;
          interpretations.push(interpret(guess, dated, terms));
        }
      }
    }
    const any = interpret(ANY_VEHICLE, dated, terms);
    const saysEnough = any.terms.length > 0 || (dated && !(telling & ~any.bits));
    if (saysEnough && spelled.every(({ bits }) => bits & any.bits)) interpretations.push(any);
  }
  return interpretations;
}
