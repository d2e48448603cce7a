import type { NameCount } from '@junkyard/contract';
import type { StockCount } from '../catalogue';
import type { InventoryView } from './inventoryView';
import { remembered } from './remembered';
import { select } from './selection';
import { countBy } from './tally';

interface PickerQuery {
  all?: boolean;
  yard_ids?: string[];
}

/** How many cars each stored model has, in a fixed order, leaving out those with none. */
export function countStock(view: InventoryView, yard_ids?: string[]): StockCount[] {
  const atYards = yard_ids && countBy(view.stock, select(view, { yard_ids }), 'modelYear');
  return view.stock.models
    .map(({ make, model, years }) => {
      let count = 0;
      for (const { code, shelf } of years) count += atYards?.[code] ?? shelf.size;
      return { make, model, count };
    })
    .filter(({ count }) => count > 0)
    .sort((a, b) => (`${a.make}\t${a.model}` < `${b.make}\t${b.model}` ? -1 : 1));
}

export const listMakes = remembered((view, { yard_ids, all }: PickerQuery): NameCount[] =>
  view.catalogue.countMakes(countStock(view, yard_ids), all),
);

export const listModels = remembered(
  (view, { make, yard_ids, all }: PickerQuery & { make: string }): NameCount[] =>
    view.catalogue.countModels(make, countStock(view, yard_ids), all),
);
