import type { Suggestion } from '@junkyard/contract';
import type { StockCount } from '../catalogue';
import { makesOfVin } from '../catalogue/vin';
import { createSuggester, typedVinPattern, vinPattern } from '../suggest';
import { findVin } from '../suggest/vin';
import { perView, type InventoryView } from './inventoryView';
import { findModels } from './modelFinder';
import { countStock } from './pickers';

const suggesterOf = perView((view) => createSuggester(view.catalogue, countStock(view)));

/** The listed cars of a VIN's maker that share its pattern, counted by model. */
function vinPeers(view: InventoryView, text: string): StockCount[] {
  const pattern = typedVinPattern(text);
  if (!pattern) return [];
  const sharesPattern = (slot: number): boolean =>
    vinPattern(view.stock.texts.vinWith(slot, pattern)) === pattern;
  const found = makesOfVin(findVin(text)).flatMap(({ name }) => findModels(view, name));
  return [...new Set(found.map(({ stored }) => stored))].flatMap(({ make, model, years }) => {
    let count = 0;
    for (const { shelf } of years.values()) count += shelf.listed().filter(sharesPattern).length;
    return count > 0 ? { make, model, count } : [];
  });
}

export function suggestSearches(view: InventoryView, text: string): Suggestion[] {
  return suggesterOf(view)(text, vinPeers(view, text));
}
