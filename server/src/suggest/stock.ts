import type { StockCount } from '../catalogue';
import type { Make, Model } from '../catalogue/entries';
import { storedEntries } from '../catalogue/storedNames';

/** How many listed cars there are of a make, a family or a model. */
export type StockOf = (entry: Make | Model) => number;

export function tallyStock(stock: readonly StockCount[]): StockOf {
  const counts = new Map<Make | Model, number>();
  for (const { make, model, count } of stock) {
    const { makes, models } = storedEntries(make, model);
    const underAnyMake = models.flatMap(({ same }) => [...same]);
    const families = underAnyMake.flatMap(({ family }) => family ?? []);
    for (const entry of new Set([...makes, ...underAnyMake, ...families])) {
      counts.set(entry, (counts.get(entry) ?? 0) + count);
    }
  }
  return (entry) => counts.get(entry) ?? 0;
}
