import { loadCatalogue } from '../../src/catalogue';
import { entryOf } from '../../src/collections';
import type { Filing } from './vpic';

const catalogue = loadCatalogue();
const knownMakes = new Map(catalogue.makes().map((make) => [make.toUpperCase(), make]));
const modelsByMake = new Map(catalogue.makes().map((make) => [make, catalogue.models(make)]));
const resolved = new Map<string, string | null>();

/** vPIC's names that the catalogue reads differently, or not at all. */
const RENAMED: Record<string, string> = {
  'Chevrolet GMT-400': 'C/K',
  'GMC GMT-400': 'Sierra',
  'GMC C/K Pickup': 'Sierra',
  'Dodge Caravan/Grand Caravan': 'Caravan',
  'Toyota Corolla Matrix': 'Matrix',
  'GMC Jimmy Utility': 'Jimmy',
  'GMC S15 Utility': 'S-15 Jimmy',
  'Chevrolet G-Series': 'G-Series Van',
  'Isuzu Rodeo/Amigo': 'Rodeo',
};

export function catalogueMake({ make = '', model = '' }: Filing): string | undefined {
  return knownMakes.get(model.startsWith('Scion') ? 'SCION' : make.toUpperCase());
}

function entryFor(make: string, model: string) {
  return modelsByMake.get(make)?.find(({ name }) => name === model);
}

/** The catalogue's name for one of vPIC's models, or null if it has no single one. */
export function catalogueModel(make: string, model: string, year: number): string | null {
  return entryOf(resolved, `${make}\t${model}\t${year}`, () => {
    // A schema lasts for years, so its first year must not narrow a name: an ES is not always a 300.
    if (entryFor(make, model)) return model;
    const found = catalogue.resolveListing({
      make,
      model: RENAMED[`${make} ${model}`] ?? model,
      year,
    });
    return found.make === make && entryFor(make, found.model) ? found.model : null;
  });
}

/** The variant of a model that a series or a trim names: an ES "330" is an ES 330. */
export function variantOf(make: string, model: string, text: string, year: number): string | null {
  const named = text
    .split(/[/,]/)
    .map((part) => catalogueModel(make, `${model} ${part}`, year) ?? model);
  const [variant = model, another] = new Set(named);
  return !another && entryFor(make, variant)?.family === model ? variant : null;
}

export function hasVariants(make: string, model: string): boolean {
  return modelsByMake.get(make)?.some(({ family }) => family === model) ?? false;
}

export function wasBuilt(make: string, model: string, year: number): boolean {
  return entryFor(make, model)?.years.some(({ from, to }) => from <= year && year <= to) ?? false;
}
