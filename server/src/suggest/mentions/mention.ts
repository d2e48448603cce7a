import type { Make, Model } from '../../catalogue/data/entries';
import type { Filters } from '../filters/terms';
import type { TypedYears } from '../text/years';

/** Some of the typed words, read as a vehicle. */
export interface Mention {
  make: Make | null;
  model: Model | null;
  bits: number;
  /** About the number of words that it explains, less a cost for each doubt. */
  score: number;
  /**
   * `name`: spelled out. `weak`: spelled out, but also a trim, a number or an everyday word.
   * `guess`: half typed or mistyped. `code`: by a generation's code alone.
   */
  basis: 'name' | 'weak' | 'guess' | 'code' | 'vin';
  /** For a weak one, its score straight after its make: "Olds 98", but not "98 Olds". */
  scoreAfterMake?: number;
  /** The years of a generation or a VIN. */
  years?: TypedYears;
  filters?: Filters;
  /** Why it needs a second look. */
  warning?: string;
}

/** What a half-typed or mistyped name loses to one that is typed in full. */
export const GUESS_COST = 0.3;
/** A number or two letters: a little less than a year. */
export const SHORT_NAME_WORTH = 0.8;

/** The score of a name that is none unless its make stands before it: the Car of Smart Car. */
export const NEEDS_MAKE = -Infinity;

export function isSpelledModel({ basis, model }: Mention): boolean {
  return basis === 'name' && model !== null;
}

/** Whether `model` is `family` or one of its variants, under any make. */
export function belongsTo(model: Model, family: Model): boolean {
  return family.same.has(model) || (model.family !== null && family.same.has(model.family));
}
