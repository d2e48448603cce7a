import { BODY_STYLES, DRIVES } from '@junkyard/contract';
import { z } from 'zod';
import { includesYear, yearSpanSchema, type YearSpan } from '../generations/yearSpan';
import { once } from '../once';
import type { Body, KnownAttributes } from './facts';
import { broaderNames, namesSchema, numberSchema, readByMake } from './ruleFiles';

/** Words such as `Coupe 3.8@1981-2005`, each with its years if it has any. */
const wordsSchema = z
  .string()
  .transform((text): unknown => text.split(' ').map((word) => word.split('@')))
  .pipe(
    z.array(
      z.tuple([z.enum([...BODY_STYLES, ...DRIVES]).or(numberSchema), yearSpanSchema.optional()]),
    ),
  );

/** What a model has ever been built as. An empty list sets no limit. */
interface ModelRange {
  bodies: Body[];
  sizes: number[];
  drive: KnownAttributes['drive'];
  /** For the bodies and sizes that it had only in some years. */
  years: Map<string | number, YearSpan>;
}

const rangeSchema = wordsSchema.transform((entries): ModelRange => {
  const words = entries.map(([word]) => word);
  return {
    bodies: BODY_STYLES.filter((body) => words.includes(body)),
    sizes: words.filter((word) => typeof word === 'number'),
    drive: DRIVES.find((drive) => words.includes(drive)),
    years: new Map(entries.flatMap(([word, years]) => (years ? [[word, years]] : []))),
  };
});

const ranges = once(() => {
  const entries = readByMake('models', z.record(z.string(), rangeSchema)).flatMap(([make, lines]) =>
    Object.entries(lines).flatMap(([models, range]) =>
      namesSchema.parse(models).map((model) => [`${make} ${model}`, range] as const),
    ),
  );
  return new Map(entries);
});

const ANY_RANGE: ModelRange = { bodies: [], sizes: [], drive: undefined, years: new Map() };

export function rangeOf(make: string | null, model: string | null): ModelRange {
  const known = broaderNames(model).map((name) => ranges().get(`${make} ${name}`));
  return known.find(Boolean) ?? ANY_RANGE;
}

const engines = once(() => new Map(readByMake('engines', z.record(z.string(), wordsSchema))));

/** What a maker's engine of this size was: its cylinders, and gasoline if it was no diesel. */
export function factsOfSize(
  make: string | null,
  liters: number | null,
  year: number,
): KnownAttributes {
  const kinds = engines().get(make ?? '');
  if (!kinds || !liters) return {};
  const names = Object.keys(kinds).filter((name) =>
    kinds[name]?.some(([size, years]) => size === liters && (!years || includesYear(years, year))),
  );
  return {
    cylinders: names.map(Number).find(Boolean),
    fuel: names.includes('Diesel') ? undefined : 'Gasoline',
  };
}
