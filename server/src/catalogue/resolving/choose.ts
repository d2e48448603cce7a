import { fitsYear, lowest, unique, yearsOff, type Make, type Model } from '../data/entries';
import { Fuzziness } from '../text/spellingMatch';
import { MakeSource, type Candidate } from './candidates';
import { Origin } from '../text/spellings';

export interface Choice {
  /** More than one when the text covers several models, and nothing tells which this car is. */
  models: Model[];
  trim: string | null;
}

export interface Clues {
  year: number | null;
  vinMakes: readonly Make[];
}

export const MAX_ALTERNATIVES = 4;

/** How far the year is from this car under any of its makes. */
function offUnderAnyMake(model: Model, year: number | null): number {
  return Math.min(...[...model.same].map((same) => yearsOff(same, year)));
}

/** A name spelt out stands even against the year, which may be the typo. A guess does not. */
function isPlausible({ isGuess, model }: Candidate, year: number | null): boolean {
  return !isGuess || offUnderAnyMake(model, year) <= 1;
}

function bestCandidates(candidates: readonly Candidate[], { year, vinMakes }: Clues): Candidate[] {
  const ranks: ((candidate: Candidate) => number)[] = [
    ({ weight }) => -weight,
    ({ fuzziness }) => fuzziness,
    ({ makeSource }) => makeSource,
    ({ model }) => Number(offUnderAnyMake(model, year) > 1),
    ({ used }) => -used.length,
    ({ isInOrder }) => Number(!isInOrder),
    ({ model }) => offUnderAnyMake(model, year),
    ({ model }) => Number(!vinMakes.includes(model.make)),
    ({ model }) => Number(model.make.rare),
    ({ origin }) => origin,
  ];
  const plausible = candidates.filter((candidate) => isPlausible(candidate, year));
  return ranks.reduce((best, rank) => (best.length > 1 ? lowest(best, rank) : best), plausible);
}

/** Null when the best candidates are different cars that only happen to look alike. */
function agreedModels(best: readonly Candidate[]): Model[] | null {
  const models = unique(best.map(({ model }) => model));
  const [first] = best;
  if (!first) return null;
  if (models.every((model) => first.model.same.has(model))) return models;
  const isOneName = best.every(({ key }) => key === first.key);
  if (first.fuzziness === Fuzziness.exact || isOneName) return models;
  const families = unique(models.map((model) => model.family ?? model));
  return families.length === 1 ? families : null;
}

/** Under the make that sold it that year, and as the only variant on sale then, if so. */
function settle(model: Model, year: number | null): Model {
  const renamed = [...model.same].filter(({ make }) => model.make.kin.includes(make));
  const [sold = model] = lowest([model, ...renamed], (same) => yearsOff(same, year));
  if (!sold.isGroup || year === null) return sold;
  const [variant, another] = sold.variants.filter((each) => fitsYear(each, year));
  return variant && !another ? variant : sold;
}

/** Leaves out a model that another in the list already covers. */
export function distinctModels(models: readonly Model[]): Model[] {
  return models.filter(
    (model, index) =>
      !(model.family && models.includes(model.family)) &&
      models.findIndex((other) => model.same.has(other)) === index,
  );
}

/** A 1995 "Silverado" is a C/K, and its owner still searches for a Silverado. */
function namedForTrim(candidates: readonly Candidate[], winner: Candidate): Model[] {
  if (winner.origin !== Origin.nickname) return [];
  return candidates
    .filter(
      ({ model, origin }) =>
        model.wasTrim && origin !== Origin.nickname && model.make === winner.model.make,
    )
    .filter(({ weight, fuzziness }) => weight === winner.weight && fuzziness === winner.fuzziness)
    .map(({ model }) => model);
}

/** With no make and no VIN, 1500 or LS could be anyone's. */
function isAnyonesName(
  winner: Candidate,
  candidates: readonly Candidate[],
  year: number | null,
): boolean {
  if (!winner.isVague || winner.makeSource !== MakeSource.none) return false;
  const off = offUnderAnyMake(winner.model, year);
  return candidates.some(
    ({ key, model }) =>
      key === winner.key &&
      model.make !== winner.model.make &&
      !winner.model.same.has(model) &&
      offUnderAnyMake(model, year) <= off,
  );
}

export function chooseModel(candidates: readonly Candidate[], clues: Clues): Choice | null {
  const best = bestCandidates(candidates, clues);
  const agreed = agreedModels(best);
  const [winner] = best;
  if (!agreed || !winner || isAnyonesName(winner, candidates, clues.year)) return null;
  const settled = agreed.map((model) => settle(model, clues.year));
  const models = distinctModels([...settled, ...namedForTrim(candidates, winner)]);
  return models.length > MAX_ALTERNATIVES ? null : { models, trim: winner.trim };
}
