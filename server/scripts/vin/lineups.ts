import { entryOf } from '../../src/collections';
import { mergeOffers, type ExampleTable, type Lineup } from '../../src/vin/lineup';
import type { PatternTable } from '../../src/vin/patterns';
import { FIRST_VIN_YEAR } from '../../src/vin/standard';
import { buildOf, examplesOf, hasOneDrive, type Example } from './examples';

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
    if (![...examples.values()].every(hasOneDrive)) offered.drive = ['2WD', '4WD'];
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
        const build = buildOf(decoded);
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
