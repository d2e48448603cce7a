import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { z } from 'zod';
import { CATALOGUE_FOLDER, readDataFile, spacedListSchema } from './dataFile';
import type { Make, Model, YearSpan } from './entries';

interface CatalogueData {
  makes: Make[];
  /** The makes that use each start of a VIN. */
  makerCodes: Map<string, Make[]>;
}

const yearSpanSchema = z
  .string()
  .regex(/^\d{4}(-(\d{4})?)?$/, 'write years as 1997, 1997-2003 or 1997-')
  .transform((text): YearSpan => {
    const [from = '', to = from] = text.split('-');
    return { from: Number(from), to: to ? Number(to) : new Date().getUTCFullYear() + 1 };
  })
  .refine(({ from, to }) => from <= to, 'the first year is after the last');
const yearsSchema = spacedListSchema.pipe(z.array(yearSpanSchema));
const namesSchema = z.array(z.string().min(1)).default([]);
const flagSchema = z.stringbool().default(false);
const vinStartsSchema = spacedListSchema
  .pipe(z.array(z.string().regex(/^[A-Z\d*]+$/)))
  .transform((starts) => new RegExp(`^(?:${starts.join('|').replaceAll('*', '.')})`));
const expandYears = (entry: unknown): unknown =>
  typeof entry === 'string' ? { years: entry } : entry;

const variantSchema = z.strictObject({
  years: yearsSchema,
  also: namesSchema,
  editions: namesSchema,
  sameAs: z.string().optional(),
  hides: z.record(z.string(), vinStartsSchema).default({}),
});
type ModelEntry = z.infer<typeof variantSchema>;
const familySchema = variantSchema
  .extend({
    years: yearsSchema.optional(),
    wasTrim: flagSchema,
    variants: z.record(z.string(), z.preprocess(expandYears, variantSchema)).default({}),
  })
  .refine(({ years, variants }) => years ?? Object.keys(variants).length, 'give years or variants');
const makeSchema = z.strictObject({
  also: namesSchema,
  kin: namesSchema,
  includes: namesSchema,
  rare: flagSchema,
  vin: spacedListSchema.pipe(z.array(z.string().regex(/^[A-HJ-NPR-Z\d]{3,6}$/))).default([]),
  models: z.record(z.string(), z.preprocess(expandYears, familySchema)),
});
const makeFileSchema = z.record(z.string(), makeSchema);

function mergeSpans(spans: readonly YearSpan[]): YearSpan[] {
  const merged: YearSpan[] = [];
  for (const span of spans.toSorted((a, b) => a.from - b.from)) {
    const last = merged.at(-1);
    if (last && span.from <= last.to + 1) last.to = Math.max(last.to, span.to);
    else merged.push({ ...span });
  }
  return merged;
}

function addFamily(
  make: Make,
  name: string,
  entry: z.infer<typeof familySchema>,
  entries: Map<Model, ModelEntry>,
): void {
  const add = (name: string, own: ModelEntry, family: Model | null): Model => {
    const model: Model = {
      make,
      name,
      also: own.also,
      editions: own.editions,
      years: mergeSpans(own.years),
      family,
      variants: [],
      isGroup: !family && !entry.years,
      wasTrim: entry.wasTrim,
      hides: [],
      same: new Set(),
    };
    model.same.add(model);
    entries.set(model, own);
    make.models.push(model);
    return model;
  };
  const variants = Object.entries(entry.variants);
  const years = [...(entry.years ?? []), ...variants.flatMap(([, variant]) => variant.years)];
  const family = add(name, { ...entry, years }, null);
  family.variants = variants.map(([variantName, variant]) => add(variantName, variant, family));
}

export function readMakeFiles(folder = join(CATALOGUE_FOLDER, 'makes')): CatalogueData {
  const entries = new Map<Model, ModelEntry>();
  const loaded = readdirSync(folder)
    .filter((file) => file.endsWith('.yaml'))
    .sort()
    .flatMap((file) => Object.entries(readDataFile(join(folder, file), makeFileSchema)))
    .map(([name, entry]) => {
      const { also, rare } = entry;
      const make: Make = { name, also, rare, kin: [], includes: new Set(), models: [] };
      for (const [model, family] of Object.entries(entry.models)) {
        addFamily(make, model, family, entries);
      }
      return { make, entry };
    });

  const makes = loaded.map(({ make }) => make);
  const makesByName = indexBy(makes, (make) => make.name);
  const modelsByName = indexBy(
    makes.flatMap((make) => make.models),
    (model) => `${model.make.name} ${model.name}`,
  );
  const makerCodes = new Map<string, Make[]>();
  for (const { make, entry } of loaded) {
    make.kin = entry.kin.map((name) => named(makesByName, name));
    make.includes = new Set(
      entry.includes.flatMap((name) => {
        const whole = makesByName.get(name);
        if (whole) return whole.models;
        const model = named(modelsByName, name);
        return [model, ...model.variants];
      }),
    );
    for (const code of entry.vin) makerCodes.set(code, [...(makerCodes.get(code) ?? []), make]);
  }
  for (const [model, { hides, sameAs }] of entries) {
    model.hides = Object.entries(hides).map(([name, vin]) => ({
      model: named(modelsByName, `${model.make.name} ${name}`),
      vin,
    }));
    if (!sameAs) continue;
    const same = new Set([...model.same, ...named(modelsByName, sameAs).same]);
    for (const member of same) member.same = same;
  }
  return { makes, makerCodes };
}

function indexBy<Item>(items: readonly Item[], nameOf: (item: Item) => string): Map<string, Item> {
  const index = new Map<string, Item>();
  for (const item of items) {
    if (index.has(nameOf(item))) throw new Error(`The catalogue lists ${nameOf(item)} twice`);
    index.set(nameOf(item), item);
  }
  return index;
}

function named<Item>(index: ReadonlyMap<string, Item>, name: string): Item {
  const item = index.get(name);
  if (!item) throw new Error(`The catalogue refers to ${name}, which it does not list`);
  return item;
}
