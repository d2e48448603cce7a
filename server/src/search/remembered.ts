import { LRUCache } from 'lru-cache';
import { perView, type InventoryView } from './inventoryView';

const MOST_ANSWERS = 500;

/** Keeps the latest answers for as long as the inventory stays at one version, so none is stale. */
export function remembered<Query, Answer extends object>(
  answer: (view: InventoryView, query: Query) => Answer,
): (view: InventoryView, query: Query) => Answer {
  const answersOf = perView(() => new LRUCache<string, Answer>({ max: MOST_ANSWERS }));
  return (view, query) => {
    const key = JSON.stringify(query);
    const known = answersOf(view).get(key) ?? answer(view, query);
    answersOf(view).set(key, known);
    return known;
  };
}
