import type { Make, Model } from '../../catalogue/data/entries';
import { codeMentions, withGenerations, type GenerationWords } from './generations';
import { belongsTo, isSpelledModel, NEEDS_MAKE, type Mention } from './mention';
import { textOf, wordsIn, type Word } from '../text/words';

/** A truck's series, whatever its letter: 2500, K2500, 250. */
const SERIES = /^[CKDW]?([1-5])(?:500|50)$/;

/** A name in two pieces loses to the same name in one. */
const APART_COST = 0.02;
/** Enough to choose among the models that share a number. */
const IMPLIED_WORTH = 0.1;
/** Each kind multiplies the pairs to try, and one vehicle has no more than these. */
const MOST_OF_A_KIND = 3;
/** Fewer letters start hundreds of names, and each one's generations would be worked out. */
const LEAST_NARROWED = 3;

/** A model that is spelled out beats any that other words only hint at. */
function withoutHints(mentions: Mention[]): Mention[] {
  const makes = mentions.flatMap(({ basis, make, model }) =>
    basis === 'name' && !model ? [make] : [],
  );
  // Not one that the make beside it rules out: the Willys Aero of "Saab 9-3 Aero".
  const spelled = mentions
    .filter(isSpelledModel)
    .filter(({ model }) =>
      [...(model?.same ?? [])].some(({ make }) =>
        makes.length ? makes.includes(make) : !make.rare,
      ),
    );
  if (!spelled.length) return mentions;
  return mentions.filter(
    ({ basis, model, bits }) =>
      !model ||
      (basis !== 'weak' && basis !== 'guess') ||
      spelled.some((named) => named.bits & bits || (named.model && belongsTo(model, named.model))),
  );
}

function variantOfSeries(family: Model, { key }: Word): Model[] {
  const series = SERIES.exec(key)?.[1];
  if (!series) return [];
  return family.variants.filter(({ name }) =>
    new RegExp(`(?<!\\d)${series}(500|50|0)$`).test(name),
  );
}

/** A family and its variant, named apart or in any order: "2500 suburban", "golf mk4 gti". */
function withVariants(named: Mention, all: readonly Mention[], words: readonly Word[]): Mention[] {
  const { model: family, bits, score, basis } = named;
  if (!family || named.years) return [];
  const joined = (model: Model, more: number, worth: number): Mention => ({
    make: model.make,
    model,
    bits: bits | more,
    score: score + worth,
    basis: basis === 'guess' ? basis : 'name',
  });
  const free = words.filter(({ bit }) => !(bit & bits));
  return [
    ...free.flatMap((word) =>
      variantOfSeries(family, word).map((model) => joined(model, word.bit, 1 - APART_COST)),
    ),
    ...all.flatMap((other) =>
      other.model?.family === family && !(other.bits & bits)
        ? joined(other.model, other.bits, other.score - APART_COST)
        : [],
    ),
  ];
}

/** The model under that make's badge, if it had one. */
function soldBy(model: Model | null, make: Make | null): Model | undefined {
  if (model?.make === make) return model;
  for (const same of model?.same ?? []) if (same.make === make) return same;
  return undefined;
}

function withMake(named: Mention, makes: readonly Mention[]): Mention {
  const make = makes.find((each) => !(each.bits & named.bits) && soldBy(named.model, each.make));
  if (!make) return named;
  const followsMake = make.bits < named.bits && named.scoreAfterMake !== undefined;
  const score = (followsMake ? (named.scoreAfterMake ?? 0) : named.score) + make.score;
  const { basis, years } = named;
  const model = soldBy(named.model, make.make) ?? null;
  return { make: make.make, model, basis, years, bits: named.bits | make.bits, score };
}

/**
 * Every vehicle that the mentions make, alone or together: a make with its model, a family with its
 * variant, a model with its generation. `implied` are models that count only as part of such a pair.
 */
export function combineMentions(
  names: readonly Mention[],
  generations: readonly GenerationWords[],
  implied: readonly Model[],
  words: readonly Word[],
): Mention[] {
  const codes = generations.flatMap(codeMentions);
  // TJ is the Wrangler's nickname too, but says more as a code.
  const isCode = ({ model, bits }: Mention): boolean =>
    codes.some((code) => code.bits === bits && model && code.model && belongsTo(code.model, model));
  const all = [...names.filter((name) => !isCode(name)), ...codes];
  const kept = withoutHints(all);
  const makes = kept.filter(({ model }) => !model).sort((a, b) => b.score - a.score);
  const models = kept.filter(({ model }) => model);
  const unsaid = implied.map((model): Mention => ({
    make: model.make,
    model,
    bits: 0,
    score: IMPLIED_WORTH,
    basis: 'name',
  }));

  const spelledVariants = models
    .filter((named) => isSpelledModel(named) && named.model?.family)
    .slice(0, MOST_OF_A_KIND);
  const series = words.filter(({ key }) => SERIES.test(key)).slice(0, MOST_OF_A_KIND);
  const families = spelledVariants.length || series.length ? [...models, ...unsaid] : [];
  const variants = families.flatMap((named) => withVariants(named, spelledVariants, series));
  const isTelling = ({ basis, bits }: Mention): boolean =>
    basis !== 'guess' || textOf(wordsIn(words, bits)).length >= LEAST_NARROWED;
  const dated = generations.length ? [...models, ...variants, ...unsaid].filter(isTelling) : [];
  const narrowed = dated.flatMap((named) =>
    withGenerations(named, generations.slice(0, MOST_OF_A_KIND)),
  );
  const whole = [...models, ...variants, ...narrowed].map((named) => withMake(named, makes));
  return [...makes, ...whole.filter(({ score }) => score > NEEDS_MAKE)];
}
