import type { NameCount } from '@junkyard/contract';
import { LRUCache } from 'lru-cache';
import type { StockCount } from '../catalogue';
import { perView, type InventoryView } from './inventoryView';
import { select } from './selection';
import { countBy } from './tally';

interface PickerQuery {
  all?: boolean;
  yard_ids?: string[];
}

const REMEMBERED_LISTS = 500;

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

const listsOf = perView(() => new LRUCache<string, NameCount[]>({ max: REMEMBERED_LISTS }));

function remembered(view: InventoryView, query: object, list: () => NameCount[]): NameCount[] {
  const key = JSON.stringify(query);
  const names = listsOf(view).get(key) ?? list();
  listsOf(view).set(key, names);
  return names;
}

export function listMakes(view: InventoryView, query: PickerQuery): NameCount[] {
  return remembered(view, query, () =>
    view.catalogue.countMakes(countStock(view, query.yard_ids), query.all),
  );
}

export function listModels(
  view: InventoryView,
  query: PickerQuery & { make: string },
): NameCount[] {
  const { make, yard_ids, all } = query;
  return remembered(view, query, () =>
    view.catalogue.countModels(make, countStock(view, yard_ids), all),
  );
}
