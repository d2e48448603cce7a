import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { BODY_STYLES, DRIVES, FUELS } from '@junkyard/contract';
import { parse } from 'yaml';
import { z } from 'zod';
import { entryOf } from '../collections';
import { once } from '../once';
import { includesYear, yearSpanSchema, type YearSpan } from '../generations/yearSpan';
import type { Body, KnownAttributes } from './facts';
import { VIN_FOLDER } from './files';

const namesSchema = z.string().transform((text) => text.split(/,\s+/));
const numberSchema = z.coerce.number<string>().positive();

/** What a model has ever been built as. An empty list sets no limit. */
export interface ModelRange {
  bodies: Body[];
  sizes: number[];
  drive: KnownAttributes['drive'];
  /** For the bodies and sizes that it had only in some years. */
  years: Map<string | number, YearSpan>;
}

const rangeWordSchema = z.tuple([
  z.enum([...BODY_STYLES, ...DRIVES]).or(numberSchema),
  yearSpanSchema.optional(),
]);

const rangeSchema = z
  .string()
  .transform((text) => text.split(' ').map((word) => word.split('@')))
  .pipe(z.array(z.any().pipe(rangeWordSchema)))
  .transform((entries): ModelRange => {
    const words = entries.map(([word]) => word);
    return {
      bodies: BODY_STYLES.filter((body) => words.includes(body)),
      sizes: words.filter((word) => typeof word === 'number'),
      drive: DRIVES.find((drive) => words.includes(drive)),
      years: new Map(entries.flatMap(([word, years]) => (years ? [[word, years]] : []))),
    };
  });

const scopeShape = {
  models: namesSchema.optional(),
  years: yearSpanSchema.optional(),
  vin: z.string().default(''),
};
const startsWith = (pattern: string): RegExp => new RegExp(`^(?:${pattern})`);

const correctionSchema = z
  .strictObject({
    ...scopeShape,
    model: z.string().optional(),
    series: z.string().optional(),
    body: z.enum(BODY_STYLES).optional(),
    engine_liters: numberSchema.optional(),
    cylinders: numberSchema.optional(),
    engine_code: z.string().optional(),
    fuel: z.enum(FUELS).optional(),
  })
  .transform(({ models, years, vin, ...facts }) => [
    { models, years, vin: startsWith(vin), facts: facts as RuleFacts },
  ]);

const driveSchema = z
  .strictObject({
    ...scopeShape,
    at: numberSchema.default(1),
    '2WD': z.string().optional(),
    '4WD': z.string().optional(),
  })
  .transform(({ models, years, vin, at, ...codes }) =>
    DRIVES.filter((drive) => codes[drive]).map((drive) => ({
      models,
      years,
      vin: startsWith(`(?=${vin}).{${at - 1}}(?:${codes[drive]})`),
      facts: { drive },
    })),
  );

type RuleFacts = KnownAttributes & { model?: string; series?: string };
type Rule = z.infer<typeof correctionSchema>[number];

/** Each file is keyed by lists of makes. Gives every make with each value that it is under. */
function readByMake<Value>(name: string, schema: z.ZodType<Value>): [string, Value][] {
  const text = readFileSync(join(VIN_FOLDER, `${name}.yaml`), 'utf8');
  const file = z.record(z.string(), schema).parse(parse(text, { schema: 'failsafe' }));
  return Object.entries(file).flatMap(([makes, value]) =>
    namesSchema.parse(makes).map((make): [string, Value] => [make, value]),
  );
}

const ranges = once(() => {
  const entries = readByMake('models', z.record(z.string(), rangeSchema)).flatMap(([make, lines]) =>
    Object.entries(lines).flatMap(([models, range]) =>
      namesSchema.parse(models).map((model) => [`${make} ${model}`, range] as const),
    ),
  );
  return new Map(entries);
});

const rulesByMake = once(() => {
  const rules = new Map<string | null, Rule[]>();
  for (const [make, list] of [
    ...readByMake('corrections', z.array(correctionSchema)),
    ...readByMake('drive', z.array(driveSchema)),
  ]) {
    entryOf(rules, make, () => []).push(...list.flat());
  }
  return rules;
});

/** "Silverado 1500", then "Silverado": what is said of a name holds for the names that extend it. */
function broaderNames(model: string | null): string[] {
  const words = model?.split(' ') ?? [];
  return words.map((_, dropped) => words.slice(0, words.length - dropped).join(' '));
}

const ANY_RANGE: ModelRange = { bodies: [], sizes: [], drive: undefined, years: new Map() };

export function rangeOf(make: string | null, model: string | null): ModelRange {
  const known = broaderNames(model).map((name) => ranges().get(`${make} ${name}`));
  return known.find(Boolean) ?? ANY_RANGE;
}

/** The facts that the rules give. Where two give the same fact, the earlier wins. */
export function ruledFacts(
  vin: string,
  { make, model, year }: { make: string | null; model: string | null; year: number },
): RuleFacts {
  const names = broaderNames(model);
  const applying = (rulesByMake().get(make) ?? []).filter(
    (rule) =>
      (!rule.years || includesYear(rule.years, year)) &&
      (!rule.models || rule.models.some((name) => names.includes(name))) &&
      rule.vin.test(vin),
  );
  return applying.reduce<RuleFacts>((facts, rule) => ({ ...rule.facts, ...facts }), {});
}
