import type { ModelCount } from '../catalogue';
import type { Make, Model } from '../catalogue/data/entries';
import { storedEntries } from '../catalogue/searching/storedNames';

/** How many listed vehicles there are of a make, a family or a model. */
export type CountOf = (entry: Make | Model) => number;

/** Of a Dodge Neon and a Chrysler Neon, which find the same vehicles, the commoner badge leads. */
const OWN_BADGE_EDGE = 1e-9;

function withFamilies(models: readonly Model[]): Set<Model> {
  return new Set(models.flatMap((model) => [model, model.family ?? model]));
}

export function tallyCounts(inventory: readonly ModelCount[]): CountOf {
  const counts = new Map<Make | Model, number>();
  const add = (entry: Make | Model, count: number): void =>
    void counts.set(entry, (counts.get(entry) ?? 0) + count);
  for (const { make, model, count } of inventory) {
    const { makes, models } = storedEntries(make, model);
    const underAnyMake = models.flatMap(({ same }) => [...same]);
    for (const entry of [...makes, ...withFamilies(underAnyMake)]) add(entry, count);
    for (const entry of withFamilies(models)) add(entry, count * OWN_BADGE_EDGE);
  }
  return (entry) => counts.get(entry) ?? 0;
}
