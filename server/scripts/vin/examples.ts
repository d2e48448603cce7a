import { entryOf } from '../../src/collections';
import { decodeDesign } from '../../src/vin/design';
import { VIN_ATTRIBUTE_NAMES, type DecodedVin, type VinAttributes } from '../../src/vin/facts';
import { mergeOffers, type ExampleTable, type Lineup } from '../../src/vin/lineup';
import {
  schemasOf,
  type PatternFacts,
  type PatternTable,
  type Schema,
} from '../../src/vin/patterns';
import { rangeOf } from '../../src/vin/ranges';
import { FIRST_VIN_YEAR, yearCode } from '../../src/vin/standard';
import { oneOf, seeded, type Chance } from '../../src/sample/chance';
import { includesYear } from '../../src/generations/yearSpan';
import { intersect, toMask, type Mask } from './keys';
import { wasBuilt } from './modelNames';

const VARIED = ['engine_liters', 'body', 'doors', 'series', 'engine_code', 'trim'] as const;
const DRAWS_PER_MODEL_PATTERN = 6;
const DRAWS_PER_CHOICE = 2;

interface Example {
  start: string;
  decoded: DecodedVin;
}
interface Choice {
  mask: Mask;
  facts: PatternFacts;
}

/** Makers file one list of engines and bodies for all their models. Tests for this model's. */
function rangeTest(make: string, model: string, year: number) {
  const { sizes, bodies, years } = rangeOf(make, model);
  const isAmong = (
    value: string | number | null | undefined,
    all: (string | number)[],
  ): boolean => {
    const span = value && years.get(value);
    return (
      !value || all.length === 0 || (all.includes(value) && (!span || includesYear(span, year)))
    );
  };
  return ({ engine_liters, body }: Partial<VinAttributes>): boolean =>
    isAmong(engine_liters, sizes) && isAmong(body, bodies);
}

/** Masks within a model's that go through each of its engines, bodies and trims. */
function variations(model: Choice, schema: Choice[], chance: Chance): Mask[] {
  const fitting = schema.filter(({ mask }) => intersect(model.mask, mask));
  const choices = VARIED.map((name) => fitting.filter(({ facts }) => facts[name]));
  const most = Math.max(...choices.slice(0, 2).map((list) => list.length));
  return Array.from({ length: DRAWS_PER_MODEL_PATTERN + DRAWS_PER_CHOICE * most }, (_, draw) =>
    choices.reduce((mask, list, index) => {
      const narrowed = list.flatMap((choice) => [intersect(mask, choice.mask) ?? []]);
      const possible = narrowed.filter((each) => each.length > 0);
      if (possible.length === 0) return mask;
      return index === 0 ? (possible[draw % possible.length] ?? mask) : oneOf(chance, possible);
    }, model.mask),
  );
}

function vinStart(makerCode: string, mask: Mask, year: number, chance: Chance): string {
  // From 2010 the seventh character is a letter, which tells the year from the one 30 before.
  const seventh = mask[3]?.replace(year < 2010 ? /\D/g : /\d/g, '');
  const places = mask.with(3, seventh || (mask[3] ?? '')).map((each) => oneOf(chance, each));
  return `${makerCode}${places.slice(0, 5).join('')}0${yearCode(year)}${places[7]}`;
}

function* examplesOf(makerCode: string, year: number): Generator<Example> {
  const chance = seeded(year, parseInt(makerCode, 36));
  const schemas = schemasOf(makerCode, year);
  const choicesOf = ({ patterns }: Schema): Choice[] =>
    patterns.map(({ keys, facts }) => ({ mask: toMask(keys) ?? [], facts }));
  const shared = schemas.filter(({ isShared }) => isShared).flatMap(choicesOf);
  for (const own of schemas.map(choicesOf)) {
    for (const model of own) {
      const { make, model: name } = model.facts;
      if (!make || !name || !wasBuilt(make, name, year)) continue;
      const suits = rangeTest(make, name, year);
      const choices = [...own, ...shared].filter(({ facts }) =>
        suits({ engine_liters: facts.engine_liters }),
      );
      const drawn = variations(model, choices, chance).flatMap((mask) => {
        const start = vinStart(makerCode, mask, year, chance);
        const decoded = decodeDesign(start, year);
        if (decoded?.make !== make || !decoded.model) return [];
        const isReal =
          wasBuilt(make, decoded.model, year) && rangeTest(make, decoded.model, year)(decoded);
        return isReal ? [{ start, decoded }] : [];
      });
      // Every Silverado is of some series.
      const ofSeries = drawn.filter(
        ({ decoded }) => model.facts.variants && decoded.model !== name,
      );
      yield* ofSeries.length > 0 ? ofSeries : drawn;
    }
  }
}

/** A drawn VIN may fall between the patterns. Those that say less than the others are dropped. */
function fullest(examples: Example[]): Example[] {
  return (['engine_liters', 'body'] as const).reduce((kept, name) => {
    const telling = kept.filter(({ decoded }) => decoded[name] !== null);
    return telling.length > 0 ? telling : kept;
  }, examples);
}

function lineupsOf(years: Map<number, Map<string, Example>>): Lineup[] {
  const runs: Lineup[] = [];
  for (const [year, examples] of [...years].sort(([a], [b]) => a - b)) {
    const designs = fullest([...examples.values()]).map(({ decoded }) => decoded);
    const offered = mergeOffers(designs);
    if (designs.some(({ drive }) => !drive)) offered.drive = ['2WD', '4WD'];
    const last = runs.at(-1);
    const isSame = JSON.stringify(last?.offered) === JSON.stringify(offered);
    const make = designs[0]?.make ?? '';
    const model = designs[0]?.model ?? '';
    if (isSame && last?.year_to === year - 1) last.year_to = year;
    else runs.push({ make, model, year_from: year, year_to: year, offered });
  }
  return runs;
}

/** Decodes VINs made from the patterns, to learn what each model came in each year. */
export function buildExamples({ makers }: PatternTable): {
  examples: ExampleTable;
  lineups: Lineup[];
} {
  const models = new Map<string, Map<number, Map<string, Example>>>();
  // The first example of a build is kept, so the maker codes in most use go first.
  const byUse = Object.entries(makers).sort(([, a], [, b]) => b.schemas.length - a.schemas.length);
  for (const [makerCode, { schemas }] of byUse) {
    const lastYear = Math.max(...schemas.map(([, , to]) => to));
    for (let year = FIRST_VIN_YEAR; year <= lastYear; year++) {
      for (const example of examplesOf(makerCode, year)) {
        const { decoded } = example;
        const years = entryOf(models, `${decoded.make} ${decoded.model}`, () => new Map());
        const build = VIN_ATTRIBUTE_NAMES.map((name) => decoded[name]).join();
        entryOf(
          entryOf(years, year, () => new Map()),
          build,
          () => example,
        );
      }
    }
  }
  const examples: ExampleTable = {};
  for (const [name, years] of models) {
    for (const [year, builds] of years) {
      (examples[name] ??= {})[year] = fullest([...builds.values()])
        .map(({ start }) => start)
        .join(' ');
    }
  }
  return { examples, lineups: [...models.values()].flatMap(lineupsOf) };
}
