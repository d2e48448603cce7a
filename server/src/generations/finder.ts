import type { Generation } from '@junkyard/contract';
import type { Catalogue } from '../catalogue';
import type { ModelHistory } from './histories';
import { groupName, traceLineages, type Lineage } from './lineage';
import { relativesOf } from './relatives';
import { overlap } from './yearSpan';

export type GenerationFinder = (make?: string | null, model?: string | null) => Generation[];

function generationsIn(lineage: Lineage, all: readonly Lineage[]): Generation[] {
  return lineage.eras.map((era) => ({
    label: era.label,
    codes: era.codes,
    ...era.years,
    related: relativesOf(lineage, era, all),
  }));
}

/** A family of unlike cars, such as the Blazers, offers the generations of each under its name. */
function variantGenerations(variants: Lineage[], all: readonly Lineage[]): Generation[] {
  const byYears = new Map<string, Generation>();
  for (const variant of variants) {
    for (const generation of generationsIn(variant, all)) {
      const years = `${generation.year_from}-${generation.year_to}`;
      const label = `${variant.model}, ${generation.label.replace(/^Only/, 'only')}`;
      if (!byYears.has(years)) byYears.set(years, { ...generation, label });
    }
  }
  return [...byYears.values()];
}

function describe(subject: Lineage, all: readonly Lineage[], catalogue: Catalogue): Generation[] {
  const matches = catalogue.matcher(subject.make, subject.model);
  const isFound = ({ make, model }: { make: string; model: string }): boolean =>
    matches(make, model) === 'exact';
  const found = all.filter((other) => other.eras.length > 0 && isFound(other));
  const variants = found.filter((other) => groupName(other) === groupName(subject));
  const generations =
    subject.eras.length > 0 ? generationsIn(subject, all) : variantGenerations(variants, all);

  // The same car under another make, as Geo's Prizm is Chevrolet's, adds the years it lacks.
  const rebadged = found.filter(
    (other) => other.make !== subject.make && (other.family === null) === (subject.family === null),
  );
  for (const other of rebadged) {
    const missing = generationsIn(other, all).filter(
      (candidate) => !generations.some((known) => overlap(known, candidate)),
    );
    generations.push(...missing);
  }

  return generations
    .sort((a, b) => a.year_from - b.year_from || a.year_to - b.year_to)
    .map((one) => ({ ...one, related: one.related.filter((relative) => !isFound(relative)) }));
}

/** Looks up any spelling of a model. Each model is worked out once, when first asked for. */
export function createGenerationFinder(
  catalogue: Catalogue,
  histories: readonly ModelHistory[],
): GenerationFinder {
  const all = traceLineages(catalogue, histories);
  const byName = new Map(all.map((lineage) => [`${lineage.make}\t${lineage.model}`, lineage]));
  const described = new Map<Lineage, Generation[]>();
  return (make, model) => {
    if (!model) return [];
    const name = catalogue.resolveSearch(make ?? undefined, model);
    const lineage = byName.get(`${name.make}\t${name.model}`);
    if (!lineage) return [];
    const generations = described.get(lineage) ?? describe(lineage, all, catalogue);
    described.set(lineage, generations);
    return generations;
  };
}
