import type { CarRow } from '../db/carRows';
import { CarTexts } from './carTexts';
import type { InventoryView } from './inventoryView';
import { pageJson } from './pageJson';

/** A page of cars that were read by id, in the order asked. An inactive yard's count as removed. */
export function lookupPage(
  view: InventoryView,
  ids: readonly string[],
  found: Iterable<CarRow>,
): Buffer {
  const byId = new Map(Array.from(found, (car) => [car.id, car]));
  const texts = new CarTexts();
  const cars = [...new Set(ids)]
    .flatMap((id) => byId.get(id) ?? [])
    .map((car, slot) => {
      const yard = view.stock.yardsById.get(car.yard_id)?.record;
      const closedAt = yard?.active === false ? yard.updated_at.getTime() : null;
      texts.set(slot, { ...car, removed_at: car.removed_at ?? closedAt });
      return { slot };
    });
  return pageJson(texts, { cars, total: cars.length, headSeq: view.state.head_seq });
}
