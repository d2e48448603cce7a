import { BODY_STYLES, DRIVES, FUELS } from '@junkyard/contract';
import { z } from 'zod';
import { entryOf } from '../collections';
import { includesYear, yearSpanSchema } from '../generations/yearSpan';
import { once } from '../once';
import type { KnownAttributes } from './facts';
import { broaderNames, namesSchema, numberSchema, readByMake } from './ruleFiles';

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
    { models, years, vin: startsWith(vin), facts },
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
type Rule = Omit<z.infer<typeof correctionSchema>[number], 'facts'> & { facts: RuleFacts };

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
