import { LRUCache } from 'lru-cache';
import type { Catalogue } from '../../catalogue';
import type { Dictionaries, StoredModel } from '../index/dictionaries';
import type { InventoryIndex } from '../index/inventoryIndex';

interface FoundModel {
  stored: StoredModel;
  match: 'exact' | 'family';
}

interface Finding {
  found: FoundModel[];
  /** How many of the stored models were tried. They are only ever added to. */
  tried: number;
}

const REMEMBERED_NAMES = 5000;

const memories = new WeakMap<
  Dictionaries,
  { catalogue: Catalogue; names: LRUCache<string, Finding> }
>();

function namesFor({ dictionaries, catalogue }: InventoryIndex): LRUCache<string, Finding> {
  const memory = memories.get(dictionaries);
  if (memory?.catalogue === catalogue) return memory.names;
  const names = new LRUCache<string, Finding>({ max: REMEMBERED_NAMES });
  memories.set(dictionaries, { catalogue, names });
  return names;
}

/** The stored models that a make and model name, in any spelling. With neither, all of them. */
export function findModels(index: InventoryIndex, make?: string, model?: string): FoundModel[] {
  const { models } = index.dictionaries;
  const names = namesFor(index);
  const key = JSON.stringify([make, model]);
  const { found, tried } = names.get(key) ?? { found: [], tried: 0 };
  if (tried === models.length) return found;
  const matches = make || model ? index.catalogue.matcher(make, model) : () => 'exact' as const;
  for (const stored of models.slice(tried)) {
    const match = matches(stored.make, stored.model);
    if (match) found.push({ stored, match });
  }
  names.set(key, { found, tried: models.length });
  return found;
}
