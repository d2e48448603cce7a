import { entryOf, groupBy } from '../../src/collections';
import type { Maker, PatternFacts, PatternTable } from '../../src/vin/patterns';

import { filedFacts, SERIES_BY_PAYLOAD } from './filedFacts';
import { intersect, toKeys, toMask, type Mask } from './keys';
import { catalogueMake, catalogueModel, hasVariants, variantOf } from './modelNames';
import type { Filing, SchemaUse, Vpic } from './vpic';

interface Filed {
  mask: Mask;
  filing: Filing;
}
interface Draft {
  mask: Mask;
  facts: PatternFacts;
}

interface DraftSchema {
  make: string;
  patterns: Draft[];
}

/** A model's pattern, after one for each variant that the schema's series and trims name. */
function modelPatterns({ mask, filing }: Filed, schema: Filed[], year: number): Draft[] {
  const make = catalogueMake(filing);
  const model = make && catalogueModel(make, filing.model ?? '', year);
  if (!make || !model) return [{ mask, facts: { make } }];
  const variants = (hasVariants(make, model) ? schema : []).flatMap((other) => {
    const both = intersect(mask, other.mask);
    const variant = [other.filing.series, other.filing.trim]
      .map((text) => both && text && variantOf(make, model, text, year))
      .find(Boolean);
    return both && variant ? [{ mask: both, facts: { make, model: variant } }] : [];
  });
  const bySeries = Object.keys(SERIES_BY_PAYLOAD).flatMap((series) => {
    const variant = variantOf(make, model, series, year);
    return variant ? [[series, variant] as const] : [];
  });
  const facts = {
    make,
    model,
    variants: bySeries.length > 0 ? Object.fromEntries(bySeries) : undefined,
  };
  return [...variants, { mask, facts }];
}

/** Null for a schema of other vehicles than the catalogue's, such as heavy trucks. */
function draftSchema(vpic: Vpic, use: SchemaUse, makerMake?: string): DraftSchema | null {
  const year = use.yearFrom;
  const schema = [...(vpic.filings.get(use.schema) ?? [])].flatMap(([keys, filing]) => {
    const mask = toMask(keys);
    return mask ? [{ mask, filing }] : [];
  });
  const models = schema
    .filter(({ filing }) => filing.model)
    .flatMap((filed) => modelPatterns(filed, schema, year));
  const make = models.length > 0 ? models.find(({ facts }) => facts.model)?.facts.make : makerMake;
  if (!make) return null;
  const others = schema.map(({ mask, filing }) => ({
    mask,
    facts: filedFacts(filing, make, vpic.engines),
  }));
  return { make, patterns: [...models, ...others] };
}

/** A schema with no model is read as its maker's, so those with models go first. */
function draftSchemas(vpic: Vpic): Map<number, DraftSchema> {
  const drafts = new Map<number, DraftSchema>();
  const makes = new Map<string, string>();
  for (const use of [...vpic.uses, ...vpic.uses]) {
    const draft = drafts.get(use.schema) ?? draftSchema(vpic, use, makes.get(use.makerCode));
    if (!draft) continue;
    drafts.set(use.schema, draft);
    if (draft.patterns.some(({ facts }) => facts.model)) makes.set(use.makerCode, draft.make);
  }
  return drafts;
}

export function buildPatternTable(vpic: Vpic): PatternTable {
  const drafts = draftSchemas(vpic);

  const factIndexes = new Map<string, number>();
  const schemaIndexes = new Map<string, number>();
  const encode = ({ mask, facts }: Draft): string[] => {
    const text = JSON.stringify(facts);
    return text === '{}'
      ? []
      : [`${toKeys(mask)}:${entryOf(factIndexes, text, () => factIndexes.size)}`];
  };

  const lastYear = Math.max(...vpic.uses.map(({ yearFrom }) => yearFrom));
  const makers: Record<string, Maker> = {};
  for (const [makerCode, uses] of groupBy(vpic.uses, (use) => use.makerCode)) {
    const patternsOf = ({ schema }: SchemaUse): Draft[] => drafts.get(schema)?.patterns ?? [];
    const makes = [...new Set(uses.flatMap(patternsOf).flatMap(({ facts }) => facts.make ?? []))];
    if (makes.length === 0) continue;
    const schemas = uses.flatMap((use): Maker['schemas'] => {
      const text = [...new Set(patternsOf(use).flatMap(encode))].join(' ');
      if (!text) return [];
      const index = entryOf(schemaIndexes, text, () => schemaIndexes.size);
      return [[index, use.yearFrom, Math.min(use.yearTo ?? lastYear, lastYear)]];
    });
    makers[makerCode] = { makes, schemas };
  }
  const facts = [...factIndexes.keys()].map((text) => JSON.parse(text) as PatternFacts);
  return { makers, facts, schemas: [...schemaIndexes.keys()] };
}
