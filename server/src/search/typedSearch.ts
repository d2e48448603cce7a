import type { Suggestion } from '@junkyard/contract';
import type { StockCount } from '../catalogue';
import { makesOfVin } from '../catalogue/vin';
import { createSuggester, typedVinPattern } from '../suggest';
import { findVin } from '../suggest/vin';
import { vinPatternCode } from './columns';
import { perView, type InventoryView } from './inventoryView';
import { findModels } from './modelFinder';
import { countStock } from './pickers';

const suggesterOf = perView((view) => createSuggester(view.catalogue, countStock(view)));

/** The listed cars of a VIN's maker that share its pattern, counted by model. */
function vinPeers(view: InventoryView, text: string): StockCount[] {
  const pattern = typedVinPattern(text);
  if (!pattern) return [];
  const wanted = vinPatternCode(pattern);
  const codes = view.stock.cars.vinPattern;
  const found = makesOfVin(findVin(text)).flatMap(({ name }) => findModels(view, name));
  return [...new Set(found.map(({ stored }) => stored))].flatMap(({ make, model, years }) => {
    let count = 0;
    for (const { shelf } of years) {
      for (const slot of shelf.listed()) if (codes[slot] === wanted) count++;
    }
    return count > 0 ? { make, model, count } : [];
  });
}

export function suggestSearches(view: InventoryView, text: string): Suggestion[] {
  return suggesterOf(view)(text, vinPeers(view, text));
}
