import { LRUCache } from 'lru-cache';
import type { Catalogue } from '../catalogue';
import type { InventoryView } from './inventoryView';
import type { Stock, StockedModel } from './stock';

export interface FoundModel {
  stored: StockedModel;
  match?: 'family';
}

interface Finding {
  found: FoundModel[];
  /** How many of the stock's models were tried. They are only ever added to. */
  tried: number;
}

const REMEMBERED_NAMES = 5000;

const memories = new WeakMap<Stock, { catalogue: Catalogue; names: LRUCache<string, Finding> }>();

function namesFor({ stock, catalogue }: InventoryView): LRUCache<string, Finding> {
  const memory = memories.get(stock);
  if (memory?.catalogue === catalogue) return memory.names;
  const names = new LRUCache<string, Finding>({ max: REMEMBERED_NAMES });
  memories.set(stock, { catalogue, names });
  return names;
}

/** The stored models that a make and model name, in any spelling. */
export function findModels(view: InventoryView, make?: string, model?: string): FoundModel[] {
  const { models } = view.stock;
  const names = namesFor(view);
  const key = JSON.stringify([make, model]);
  const { found, tried } = names.get(key) ?? { found: [], tried: 0 };
  if (tried === models.length) return found;
  const matches = view.catalogue.matcher(make, model);
  for (const stored of models.slice(tried)) {
    const match = matches(stored.make, stored.model);
    if (match) found.push(match === 'family' ? { stored, match } : { stored });
  }
  names.set(key, { found, tried: models.length });
  return found;
}
