import { join } from 'node:path';
import { z } from 'zod';
import { FUELS } from '@junkyard/contract';
import { readDataFile, spacedListSchema } from '../../catalogue/data/dataFile';
import type { Make, Model } from '../../catalogue/data/entries';
import { catalogueData } from '../../catalogue/data/loaded';
import { isNumber, nameKey } from '../../catalogue/text/tokens';
import { entryOf } from '../../collections';
import { once } from '../../once';
import { offeredAttributes } from '../../vin';
import { SUGGEST_FOLDER, typedVocabulary } from '../text/vocabulary';
import { keyOf, type Run, type Word } from '../text/words';
import { TERM_WORTH, type Filters, type Term } from './terms';

interface Engine {
  filters: Filters;
  makes: Make[];
  anyMake: boolean;
  model?: Model;
}

/** Just above a name, so that "k20" is first of all Honda's engine, and then a truck. */
const CODE_WORTH = 1.01;
/** The same as a trim that is also a model's name, which LS is too. */
const BARE_TRIM_WORTH = 0.5;

const makeSchema = z.string().transform((name, context) => {
  const make = catalogueData().makes.find((each) => each.name === name);
  if (!make) context.addIssue(`the catalogue has no make ${name}`);
  return make ?? z.NEVER;
});

const entrySchema = z.strictObject({
  names: z.array(z.string()),
  makes: z.array(makeSchema),
  anyMake: z.stringbool().default(false),
  model: z.string().optional(),
  liters: spacedListSchema.pipe(z.array(z.coerce.number<string>())).optional(),
  cylinders: spacedListSchema.pipe(z.array(z.coerce.number<string>())).optional(),
  fuel: spacedListSchema.pipe(z.array(z.enum(FUELS))).optional(),
  codes: spacedListSchema.optional(),
});

function namedEngines(): Map<string, Engine[]> {
  const engines = new Map<string, Engine[]>();
  for (const entry of readDataFile(join(SUGGEST_FOLDER, 'engines.yaml'), z.array(entrySchema))) {
    const { names, makes, anyMake, liters, cylinders, fuel, codes } = entry;
    const given = Object.entries({ engine_liters: liters, cylinders, fuel, engine_code: codes });
    const filters = Object.fromEntries(given.filter(([, values]) => values));
    const model = makes[0]?.models.find(({ name }) => name === entry.model);
    for (const name of names) {
      entryOf(engines, keyOf(name), () => []).push({ filters, makes, anyMake, model });
    }
  }
  return engines;
}

/** The VIN table's codes, whole or up to the end of any run of letters or digits: K24, K24A, K24A4. */
function codedEngines(): Map<string, Engine[]> {
  const engines = new Map<string, Engine[]>();
  for (const make of catalogueData().makes) {
    for (const code of offeredAttributes((name) => name === make.name, {}).engine_code) {
      for (const { index, 0: run } of code.matchAll(/[A-Z]+|\d+/g)) {
        const start = code.slice(0, index + run.length);
        if (!/^(?=.*\d)(?=.*[A-Z]).{3}/.test(start)) continue;
        const engine = { filters: { engine_code: [start] }, makes: [], anyMake: true };
        entryOf(engines, nameKey(start), () => [engine])[0]?.makes.push(make);
      }
    }
  }
  return engines;
}

const enginesByKey = once(() => new Map([...codedEngines(), ...namedEngines()]));

function engineTerm(run: Run, words: readonly Word[], sizes: readonly number[]): Term | null {
  const engines = enginesByKey().get(run.key);
  if (!engines) return null;
  const sized = engines.find(({ filters }) =>
    filters.engine_liters?.some((l) => sizes.includes(l)),
  );
  const engine = sized ?? engines.at(-1);
  const [first, last = first] = [run.words[0], run.words.at(-1)];
  if (!engine || !first || !last) return null;

  // LS is also a trim, so it needs more said.
  const isTrim =
    run.words.every(({ kind }) => kind === 'trim') && !engine.filters.fuel?.includes('Diesel');
  if (isTrim && sizes.length && !sized) return null;
  const following = words.slice(words.indexOf(last) + 1, words.indexOf(last) + 3);
  const isCalledEngine = following.some(({ text }) => typedVocabulary().engineWords.has(text));
  const isOwn = (make: Make): boolean =>
    engine.makes.some((each) => each === make || each.kin.includes(make));
  const suits = (make: Make | null, model: Model | null): boolean => {
    if (make && !isOwn(make)) return false;
    return !(isTrim && model) || following[0]?.text === 'swap';
  };
  const isCode = /\d/.test(run.key) && !isNumber(run.key);
  const worth = isTrim && !sized ? BARE_TRIM_WORTH : TERM_WORTH;
  return {
    bits: run.bits,
    filters: {},
    defaults: engine.filters,
    score: (isCode || isCalledEngine ? CODE_WORTH : worth) + run.words.length - 1,
    makes: engine.anyMake ? undefined : engine.makes,
    model: engine.model,
    suits,
    isDoubtful: isCode,
  };
}

/** The terms for engine codes and families, the longest first. `sizes` are the liters typed. */
export function engineTerms(
  runs: readonly Run[],
  words: readonly Word[],
  sizes: readonly number[],
): Term[] {
  return runs
    .flatMap((run) => engineTerm(run, words, sizes) ?? [])
    .sort((a, b) => b.score - a.score);
}
