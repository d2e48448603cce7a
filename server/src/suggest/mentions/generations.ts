import type { Model } from '../../catalogue/data/entries';
import { storedEntries } from '../../catalogue/searching/storedNames';
import { entryOf } from '../../collections';
import { codedGenerations, generationsOf } from '../../generations';
import { once } from '../../once';
import { keyOf, startsWithArticle, type Run } from '../text/words';
import { searchYears, type TypedYears } from '../text/years';
import { NEEDS_MAKE, SHORT_NAME_WORTH, type Mention } from './mention';

interface Generation {
  model: Model;
  years: TypedYears;
  leads: boolean;
}

/** Typed words that name a generation: "E46", "3rd gen". */
export interface GenerationWords {
  run: Run;
  /** The generations that they name by themselves. */
  alone: readonly Generation[];
  /** The ones that they name beside a model. */
  of: (model: Model) => readonly Generation[];
}

/** What a model loses to the one that its code usually means: a Wagoneer to the Cherokee, for XJ. */
const FOLLOWER_COST = 0.15;
const ORDINALS = 'FIRST SECOND THIRD FOURTH FIFTH SIXTH SEVENTH EIGHTH NINTH TENTH'.split(' ');
const NUMBERED = new RegExp(
  `^(?:(\\d\\d?)(?:ST|ND|RD|TH)?|(${ORDINALS.join('|')}))GEN(?:ERATION)?$|^GEN(?:ERATION)?(\\d\\d?)$`,
);

const ROMAN = 'I II III IV V VI VII'.split(' ');

/** Mk4 is also written MkIV and Mark 4. */
function formsOf(code: string): string[] {
  const mark = Number(/^Mk(\d)$/.exec(code)?.[1]);
  return mark ? [code, `Mk${ROMAN[mark - 1]}`, `Mark ${mark}`] : [code];
}

const generationsByCode = once(() => {
  const byCode = new Map<string, Generation[]>();
  for (const { code, make, model: name, years, leads } of codedGenerations()) {
    for (const model of storedEntries(make, name).models) {
      const generation = { model, years: searchYears(years.year_from, years.year_to), leads };
      for (const form of formsOf(code)) entryOf(byCode, keyOf(form), () => []).push(generation);
    }
  }
  return byCode;
});

function coded(run: Run, all: readonly Generation[]): GenerationWords {
  const isEveryday = run.words.length === 1 && run.words[0]?.kind !== 'other';
  const isInFamily = ({ model }: Generation): boolean =>
    all.some((each) => each.model === model.family);
  return {
    run,
    alone: isEveryday ? [] : all.filter((each) => each.leads || !isInFamily(each)),
    of(model) {
      const own = all.filter((each) => model.same.has(each.model));
      if (own.length) return own;
      const inherited = all.filter((each) => model.family?.same.has(each.model));
      if (inherited.length) return inherited.map((each) => ({ ...each, model }));
      return all.filter((each) => each.model.family === model);
    },
  };
}

/** By the number in its label. Where labels are codes, by its place, if the first is described. */
function nthGenerations(model: Model, number: number): Generation[] {
  const all = generationsOf(model.make.name, model.name);
  const numbers = all.map(({ label }) => /(\d+)\w\w generation/.exec(label)?.[1]);
  const isCounted = !numbers.some(Boolean) && all[0]?.year_from === model.years[0]?.from;
  return all
    .filter((_, place) => number === (isCounted ? place + 1 : Number(numbers[place])))
    .map(({ year_from, year_to }) => ({
      model,
      years: searchYears(year_from, year_to),
      leads: true,
    }));
}

export function findGenerationWords(runs: readonly Run[]): GenerationWords[] {
  return runs.flatMap((run) => {
    const all = generationsByCode().get(run.key);
    if (all && !startsWithArticle(run.words)) return coded(run, all);
    const [, before, ordinal, after] = NUMBERED.exec(run.key) ?? [];
    const number = ordinal ? ORDINALS.indexOf(ordinal) + 1 : Number(before ?? after);
    return number ? { run, alone: [], of: (model: Model) => nthGenerations(model, number) } : [];
  });
}

/** The vehicles that a code names with no model beside it. */
export function codeMentions({ run, alone }: GenerationWords): Mention[] {
  const isShort = /^\D{1,2}$/.test(run.key);
  const hasLeader = alone.some(({ leads }) => leads);
  return alone.map(({ model, years, leads }) => ({
    make: model.make,
    model,
    years,
    bits: run.bits,
    score:
      (isShort ? SHORT_NAME_WORTH : run.words.length) -
      (leads || (!hasLeader && !isShort) ? 0 : FOLLOWER_COST),
    basis: isShort ? 'weak' : 'code',
    scoreAfterMake: isShort ? 1 - (leads ? 0 : FOLLOWER_COST) : undefined,
  }));
}

/** A model's mention, narrowed to each generation that other words name. */
export function withGenerations(mention: Mention, named: readonly GenerationWords[]): Mention[] {
  const { model, bits, score } = mention;
  if (!model || score === NEEDS_MAKE) return [];
  return named
    .filter(({ run }) => !(run.bits & bits))
    .flatMap(({ run, of }) =>
      of(model).map(({ model: narrowed, years }): Mention => ({
        make: narrowed.make,
        model: narrowed,
        years,
        bits: bits | run.bits,
        score: (mention.scoreAfterMake ?? score) + run.words.length,
        basis: mention.basis === 'guess' ? 'guess' : 'name',
      })),
    )
    .filter(({ years }) => !mention.years || isWithin(years, mention.years));
}

/** "4th gen F-body" is one generation of those that the code covers. */
function isWithin(inner: TypedYears | undefined, outer: TypedYears): boolean {
  return (
    (inner?.year_from ?? 0) >= (outer.year_from ?? 0) &&
    (inner?.year_to ?? 0) <= (outer.year_to ?? Infinity)
  );
}
