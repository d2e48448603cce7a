import { LRUCache } from 'lru-cache';
import { perVersion, type InventoryIndex } from '../index/inventoryIndex';

const MOST_ANSWERS = 300;

/** Keeps the latest answers for as long as the inventory stays at one version, so none is stale. */
export function remembered<Query, Answer extends object>(
  answer: (index: InventoryIndex, query: Query) => Answer,
): (index: InventoryIndex, query: Query) => Answer {
  const answersOf = perVersion(() => new LRUCache<string, Answer>({ max: MOST_ANSWERS }));
  return (index, query) => {
    const key = JSON.stringify(query);
    const known = answersOf(index).get(key) ?? answer(index, query);
    answersOf(index).set(key, known);
    return known;
  };
}
