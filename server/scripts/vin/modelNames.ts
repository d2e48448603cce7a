import { loadCatalogue } from '../../src/catalogue';
import { entryOf } from '../../src/collections';
import type { Filing } from './vpic';

const catalogue = loadCatalogue();
const knownMakes = new Map(catalogue.makes().map((make) => [make.toUpperCase(), make]));
const modelsByMake = new Map(catalogue.makes().map((make) => [make, catalogue.models(make)]));
const resolved = new Map<string, string | null>();

/** vPIC's names that the catalogue reads differently, or not at all. */
const RENAMED: Record<string, string> = {
  'GMT-400': 'C/K',
  'Caravan/Grand Caravan': 'Caravan',
  'Corolla Matrix': 'Matrix',
  'Jimmy Utility': 'Jimmy',
};
const PAYLOADS: [RegExp, string][] = [
  [/\b1\/2 ton/i, '1500'],
  [/\b3\/4 ton/i, '2500'],
  [/(?<!\/)\b1 ton/i, '3500'],
];

export function catalogueMake({ make = '' }: Filing): string | undefined {
  return knownMakes.get(make.toUpperCase());
}

function entryFor(make: string, model: string) {
  return modelsByMake.get(make)?.find(({ name }) => name === model);
}

/** The catalogue's name for one of vPIC's models, or null if it has no single one. */
export function catalogueModel(make: string, model: string, year: number): string | null {
  return entryOf(resolved, `${make}\t${model}\t${year}`, () => {
    const found = catalogue.resolveListing({ make, model: RENAMED[model] ?? model, year });
    return found.make === make && entryFor(make, found.model) ? found.model : null;
  });
}

/** The variant of a model that a series or a trim names: a Silverado of "1/2 ton" is a 1500. */
export function variantOf(make: string, model: string, text: string, year: number): string | null {
  const payloads = PAYLOADS.filter(([ton]) => ton.test(text)).map(([, series]) => series);
  const named = (payloads.length > 0 ? payloads : text.split(/[/,]/)).map(
    (part) => catalogueModel(make, `${model} ${part}`, year) ?? model,
  );
  const [variant = model, another] = new Set(named);
  return !another && entryFor(make, variant)?.family === model ? variant : null;
}

export function hasVariants(make: string, model: string): boolean {
  return modelsByMake.get(make)?.some(({ family }) => family === model) ?? false;
}

export function wasBuilt(make: string, model: string, year: number): boolean {
  return entryFor(make, model)?.years.some(({ from, to }) => from <= year && year <= to) ?? false;
}
