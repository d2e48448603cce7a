import type { VehicleFilter } from '@junkyard/contract';
import type { InventoryView } from './inventoryView';
import type { Plan } from './plan';
import { remembered } from './remembered';
import { select, type Selection } from './selection';
import { countBy, countCars } from './tally';

/** Without a model, only the first of these narrows anything. */
const BROAD_FIELDS = ['make', 'related', 'removed'];

/**
 * Whether a query is for a whole make or for all cars, apart from the fields named. These are the
 * longest to answer, and so few that their answers can be remembered.
 */
export function isBroad<Query extends VehicleFilter>(
  query: Query,
  ...apartFrom: (keyof Query)[]
): boolean {
  for (const field in query) {
    const narrows = !BROAD_FIELDS.includes(field) && !apartFrom.includes(field);
    if (narrows && query[field] !== undefined) return false;
  }
  return true;
}

const makeAtYards = remembered((view, filter: Pick<VehicleFilter, 'make'>) =>
  countBy(view.stock, select(view, filter), 'yard'),
);

export function countMatches(
  view: InventoryView,
  query: VehicleFilter & { sort?: string; now?: string; seen_seq?: unknown },
  { yards }: Selection,
  plan: Plan,
): number {
  const isMakeAtYards =
    yards && isBroad(query, 'yard_ids', 'near', 'within_km', 'sort', 'now', 'seen_seq');
  if (!isMakeAtYards) return countCars(view.stock, plan);
  const counts = makeAtYards(view, { make: query.make });
  return yards.reduce((sum, { code }) => sum + (counts[code] as number), 0);
}
