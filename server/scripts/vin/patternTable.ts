import { entryOf, groupBy } from '../../src/collections';
import type { Maker, PatternFacts, PatternTable } from '../../src/vin/patterns';
import { filedFacts } from './filedFacts';
import { intersect, toKeys, toMask, type Mask } from './keys';
import { catalogueMake, catalogueModel, hasVariants, variantOf } from './modelNames';
import type { Filing, Vpic } from './vpic';

interface Filed {
  mask: Mask;
  filing: Filing;
}
interface Draft {
  mask: Mask;
  facts: PatternFacts;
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
  return [...variants, { mask, facts: { make, model } }];
}

/** Nothing for a schema with no model of the catalogue, such as a heavy truck's. */
function schemaPatterns(filings: Map<string, Filing>, year: number, vpic: Vpic): Draft[] {
  const schema = [...filings].flatMap(([keys, filing]) => {
    const mask = toMask(keys);
    return mask ? [{ mask, filing }] : [];
  });
  const models = schema
    .filter(({ filing }) => filing.model)
    .flatMap((filed) => modelPatterns(filed, schema, year));
  const make = models.find(({ facts }) => facts.model)?.facts.make;
  if (!make) return [];
  const others = schema.map(({ mask, filing }) => ({
    mask,
    facts: filedFacts(filing, make, vpic.engines),
  }));
  return [...models, ...others];
}

export function buildPatternTable(vpic: Vpic): PatternTable {
  const lastYear = Math.max(...vpic.uses.map(({ yearFrom }) => yearFrom));
  const factIndexes = new Map<string, number>();
  const schemas: string[] = [];
  const kept = new Map<number, { index: number; makes: string[] }>();

  for (const [, uses] of groupBy(vpic.uses, ({ schema }) => String(schema))) {
    const [{ schema = 0, yearFrom = 0 } = {}] = uses;
    const drafts = schemaPatterns(vpic.filings.get(schema) ?? new Map(), yearFrom, vpic);
    const entries = drafts.flatMap(({ mask, facts }) => {
      const text = JSON.stringify(facts);
      if (text === '{}') return [];
      return `${toKeys(mask)}:${entryOf(factIndexes, text, () => factIndexes.size)}`;
    });
    if (entries.length === 0) continue;
    const makes = drafts.flatMap(({ facts }) => facts.make ?? []);
    kept.set(schema, { index: schemas.push([...new Set(entries)].join(' ')) - 1, makes });
  }

  const makers: Record<string, Maker> = {};
  for (const { makerCode, schema, yearFrom, yearTo } of vpic.uses) {
    const found = kept.get(schema);
    if (!found) continue;
    const maker = (makers[makerCode] ??= { makes: [], schemas: [] });
    maker.makes = [...new Set([...maker.makes, ...found.makes])];
    maker.schemas.push([found.index, yearFrom, Math.min(yearTo ?? lastYear, lastYear)]);
  }
  const facts = [...factIndexes.keys()].map((text) => JSON.parse(text) as PatternFacts);
  return { makers, facts, schemas };
}
