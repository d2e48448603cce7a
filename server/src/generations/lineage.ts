import type { Catalogue } from '../catalogue';
import type { Era, ModelHistory } from './histories';
import { overlap, type YearSpan } from './yearSpan';

/** A model of the catalogue with the generations that apply to it. */
export interface Lineage {
  make: string;
  model: string;
  family: string | null;
  /** The years in which the name was sold. */
  sold: YearSpan[];
  eras: Era[];
  /** False when its generations are its family's. */
  hasOwnEntry: boolean;
}

export function wasSoldIn({ sold }: Pick<Lineage, 'sold'>, years: YearSpan): boolean {
  return sold.some((span) => overlap(span, years));
}

/** Every model of the catalogue. A variant with no entry takes its family's, for its years. */
export function traceLineages(catalogue: Catalogue, histories: readonly ModelHistory[]): Lineage[] {
  return catalogue.makes().flatMap((make) => {
    const entries = new Map(
      histories.filter((entry) => entry.make === make).map(({ model, eras }) => [model, eras]),
    );
    return catalogue.models(make).map(({ name, family, years }): Lineage => {
      const sold = years.map(({ from, to }) => ({ year_from: from, year_to: to }));
      const own = entries.get(name);
      const ofFamily = entries.get(family ?? name) ?? [];
      const eras = own ?? ofFamily.filter((era) => wasSoldIn({ sold }, era.years));
      return { make, model: name, family, sold, eras, hasOwnEntry: own !== undefined };
    });
  });
}

export function groupName({ make, model, family }: Lineage): string {
  return `${make} ${family ?? model}`;
}
