import type { Make, Model } from '../catalogue/data/entries';
import { GUESS_COST, type Mention } from './mentions';
import type { StockOf } from './stock';
import type { Word } from './words';
import { ANY_YEAR, readYears, type TypedYears } from './years';

/** One choice of which word, if any, gives the years: in "Olds 98", none may. */
interface Dating {
  years: TypedYears;
  bits: number;
  score: number;
}

/** A whole reading of the text as a search. */
export interface Candidate extends Dating {
  make: Make | null;
  model: Model | null;
  /** False for a model that was not sold in these years. */
  isPlausible: boolean;
}

/** A little less than a word of a name, so that "BMW 2002" is first of all that model. */
const YEAR_WORTH = 0.9;
const BARE_NUMBER_COST = 0.2;
const WRONG_YEARS_COST = 0.35;
/** Puts "Camry" before "Honda" when the text is "Honda Camry". */
const UNEXPLAINED_COST = 0.02;
const MOST_YEAR_WORDS = 3;

export function datingsOf(words: readonly Word[], lastYear: number): Dating[] {
  const dated = words.flatMap(({ text, bit }) => {
    const years = readYears(text, lastYear);
    return years ? [{ years, bits: bit, score: YEAR_WORTH }] : [];
  });
  return [...dated.slice(0, MOST_YEAR_WORDS), { years: ANY_YEAR, bits: 0, score: 0 }];
}

function wasSold(model: Model, { year_from, year_to }: TypedYears): boolean {
  return model.years.some(({ from, to }) => from <= (year_to ?? from) && to >= (year_from ?? to));
}

/** The car under the make that sold it then: a Ram 1500 is a Dodge until 2010. */
function withModel(dating: Dating, model: Model, bits: number, score: number): Candidate {
  const sold = [model, ...model.same].find((same) => wasSold(same, dating.years));
  return {
    years: dating.years,
    make: (sold ?? model).make,
    model: sold ?? model,
    bits: dating.bits | bits,
    score: dating.score + score - (sold ? 0 : WRONG_YEARS_COST),
    isPlausible: sold !== undefined,
  };
}

function modelCandidate(dating: Dating, named: Mention, model: Model, makes: Mention[]): Candidate {
  const make = makes.find(
    (one) => !(one.bits & named.bits) && [...model.same].some((same) => same.make === one.make),
  );
  const followsMake = make !== undefined && make.bits < named.bits;
  const cost = named.isNumeric && !followsMake ? BARE_NUMBER_COST : 0;
  const score = named.score + (make?.score ?? 0) - cost;
  return withModel(dating, model, named.bits | (make?.bits ?? 0), score);
}

/** The make by itself, and when nothing else was typed, its models that are in stock. */
function makeCandidates(
  dating: Dating,
  { make, bits, score }: Mention,
  isAllSaid: boolean,
  stockOf: StockOf,
): Candidate[] {
  const whole: Candidate = {
    years: dating.years,
    make,
    model: null,
    bits: dating.bits | bits,
    score: dating.score + score - (isAllSaid ? 0 : UNEXPLAINED_COST),
    isPlausible: true,
  };
  const stocked = isAllSaid ? make.models.filter((one) => !one.family && stockOf(one) > 0) : [];
  return [whole, ...stocked.map((model) => withModel(dating, model, bits, score - GUESS_COST))];
}

/** Every search that the mentions make with one dating. `telling` is the words but the asides. */
export function candidatesOf(
  dating: Dating,
  mentions: readonly Mention[],
  telling: number,
  stockOf: StockOf,
): Candidate[] {
  const free = mentions.filter(({ bits }) => !(bits & dating.bits));
  const makes = free.filter(({ model }) => model === null).sort((a, b) => b.score - a.score);
  const explainsAll = (bits: number): boolean => (telling & ~(dating.bits | bits)) === 0;
  const candidates = free.flatMap((mention) =>
    mention.model
      ? modelCandidate(dating, mention, mention.model, makes)
      : makeCandidates(dating, mention, explainsAll(mention.bits), stockOf),
  );
  if (dating.bits && explainsAll(0)) {
    candidates.push({ ...dating, make: null, model: null, isPlausible: true });
  }
  return candidates;
}
