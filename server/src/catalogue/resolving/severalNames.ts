import { vocabulary } from '../data/loaded';
import { fitsYear, lowest, yearsOff, type Make, type Model } from '../data/entries';
import { nameKey } from '../text/tokens';
import type { Candidate } from './candidates';
import { chooseModel, distinctModels, MAX_ALTERNATIVES, type Choice, type Clues } from './choose';

/** For one entry that lists several models, as S10/S15/SONOMA does. Null if it names fewer. */
export function chooseAlternatives(
  parts: readonly (readonly (readonly Candidate[])[])[],
  listedMakes: readonly Make[],
  clues: Clues,
): Choice | null {
  const choices = parts.flatMap((texts) => {
    const options = texts.flatMap((candidates) => chooseModel(candidates, clues) ?? []);
    return lowest(options, ({ trim }) => trim?.length ?? 0).slice(0, 1);
  });
  if (choices.length < 2) return null;
  const ranks: ((model: Model) => number)[] = [
    (model) => Number(!listedMakes.includes(model.make)),
    (model) => Number(!clues.vinMakes.includes(model.make)),
    (model) => Number(!fitsYear(model, clues.year)),
  ];
  const named = choices.flatMap(({ models }) => models);
  const models = distinctModels(ranks.reduce((best, rank) => lowest(best, rank), named));
  return models.length > MAX_ALTERNATIVES ? null : { models, trim: null };
}

/** A CHEVELLE MALIBU is looked for under either name. An F150 RANGER of 1978 is no Ranger. */
export function withSecondName(choice: Choice, year: number | null): Choice {
  const [model] = choice.models;
  if (!model || choice.trim === null || year === null) return choice;
  const words = choice.trim.split(' ');
  const starts = words.map((_, last) => nameKey(words.slice(0, last + 1).join('')));
  const names = starts.filter((key) => /^\D{4}/.test(key) && !vocabulary().trims.has(key));
  const second = model.make.models.find(
    (other) => yearsOff(other, year) === 0 && names.includes(nameKey(other.name)),
  );
  if (!second || second === model.family || model.name.includes(second.name)) return choice;
  return { ...choice, models: distinctModels([...choice.models, second]) };
}

/**
 * Some yards write the whole name under the make, and a short code for it as the model. Where the
 * two agree, the more exact one stands. Otherwise they are halves of one name: MINI COOPER, CLUBMAN.
 */
export function chooseAcrossColumns(
  inMake: Choice | null,
  inModel: Choice | null,
  asOneText: Choice | null,
): Choice | null {
  if (!inMake) return asOneText ?? inModel;
  const agreed = inMake.models.flatMap((named) =>
    (inModel?.models ?? []).flatMap((coded) => {
      if (named.same.has(coded) || coded.family === named) return [coded];
      return named.family === coded ? [named] : [];
    }),
  );
  if (agreed.length) return { models: distinctModels(agreed), trim: inModel?.trim ?? inMake.trim };
  const addsNothing = asOneText?.models.every((model) => inMake.models.includes(model));
  return addsNothing && asOneText
    ? { ...asOneText, models: inMake.models }
    : (asOneText ?? inModel);
}
