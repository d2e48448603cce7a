import { fitsYear, lowest, unique, yearsOff, type Make, type Model } from './entries';
import { Doubt } from './fit';
import { Ground, type Reading } from './readings';
import { Origin } from './spellings';

interface Choice {
  /** More than one when the text covers twins, and nothing tells which this car is. */
  models: Model[];
  trim: string | null;
}

export interface Clues {
  year: number | null;
  vinMakes: readonly Make[];
}

const MAX_TWINS = 4;

/** How far the year is from this car under any of its makes. */
function offUnderAnyMake(model: Model, year: number | null): number {
  return Math.min(...[...model.same].map((same) => yearsOff(same, year)));
}

/** A name spelt out stands even against the year, which may be the typo. A guess does not. */
function isPlausible({ isGuess, model }: Reading, year: number | null): boolean {
  return !isGuess || offUnderAnyMake(model, year) <= 1;
}

function bestReadings(readings: readonly Reading[], { year, vinMakes }: Clues): Reading[] {
  const ranks: ((reading: Reading) => number)[] = [
    ({ weight }) => -weight,
    ({ doubt }) => doubt,
    ({ ground }) => ground,
    ({ model }) => Number(offUnderAnyMake(model, year) > 1),
    ({ used }) => -used.length,
    ({ isInOrder }) => Number(!isInOrder),
    ({ model }) => offUnderAnyMake(model, year),
    ({ model }) => Number(!vinMakes.includes(model.make)),
    ({ model }) => Number(model.make.rare),
    ({ origin }) => origin,
  ];
  const plausible = readings.filter((reading) => isPlausible(reading, year));
  return ranks.reduce((best, rank) => (best.length > 1 ? lowest(best, rank) : best), plausible);
}

/** Null when the best readings are different cars that only happen to look alike. */
function agreedModels(best: readonly Reading[]): Model[] | null {
  const models = unique(best.map(({ model }) => model));
  const [first] = best;
  if (!first) return null;
  if (models.every((model) => first.model.same.has(model))) return models;
  const isOneName = best.every(({ key }) => key === first.key);
  if (first.doubt === Doubt.exact || isOneName) return models;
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
function distinctCars(models: readonly Model[]): Model[] {
  return models.filter(
    (model, index) =>
      !(model.family && models.includes(model.family)) &&
      models.findIndex((other) => model.same.has(other)) === index,
  );
}

/** A 1995 "Silverado" is a C/K, and its owner still searches for a Silverado. */
function namedForTrim(readings: readonly Reading[], winner: Reading): Model[] {
  if (winner.origin !== Origin.nickname) return [];
  return readings
    .filter(
      ({ model, origin }) =>
        model.wasTrim && origin !== Origin.nickname && model.make === winner.model.make,
    )
    .filter(({ weight, doubt }) => weight === winner.weight && doubt === winner.doubt)
    .map(({ model }) => model);
}

/** With no make and no VIN, 1500 or LS could be anyone's. */
function isAnyonesName(
  winner: Reading,
  readings: readonly Reading[],
  year: number | null,
): boolean {
  if (!winner.isVague || winner.ground !== Ground.none) return false;
  const off = offUnderAnyMake(winner.model, year);
  return readings.some(
    ({ key, model }) =>
      key === winner.key &&
      model.make !== winner.model.make &&
      !winner.model.same.has(model) &&
      offUnderAnyMake(model, year) <= off,
  );
}

export function chooseModel(readings: readonly Reading[], clues: Clues): Choice | null {
  const best = bestReadings(readings, clues);
  const agreed = agreedModels(best);
  const [winner] = best;
  if (!agreed || !winner || isAnyonesName(winner, readings, clues.year)) return null;
  const settled = agreed.map((model) => settle(model, clues.year));
  const models = distinctCars([...settled, ...namedForTrim(readings, winner)]);
  return models.length > MAX_TWINS ? null : { models, trim: winner.trim };
}

/** For one entry that names several cars, as S10/S15/SONOMA does. Null if it names fewer. */
export function chooseTwin(
  parts: readonly (readonly Reading[])[],
  listedMakes: readonly Make[],
  clues: Clues,
): Choice | null {
  const choices = parts.flatMap((readings) => chooseModel(readings, clues) ?? []);
  if (choices.length < 2) return null;
  const ranks: ((model: Model) => number)[] = [
    (model) => Number(!listedMakes.includes(model.make)),
    (model) => Number(!clues.vinMakes.includes(model.make)),
    (model) => Number(!fitsYear(model, clues.year)),
  ];
  const named = choices.flatMap(({ models }) => models);
  const models = distinctCars(ranks.reduce((best, rank) => lowest(best, rank), named));
  return models.length > MAX_TWINS ? null : { models, trim: null };
}
