import type { VehicleSort, Yard } from '@junkyard/contract';
import type { ShownChoices } from './shownVehicles';

/** In the order that they are offered. */
export const SORT_LABELS: Record<VehicleSort, string> = {
  newest: 'Newest first',
  distance: 'Nearest first',
  leaving: 'Leaving soonest',
  oldest: 'Oldest',
  year: 'Model year',
  row: 'By row',
};

interface SortedList {
  shown: ShownChoices;
  /** Those that hold its vehicles. */
  yards: readonly Yard[];
  sort: VehicleSort;
}

/** The sorts that can change a list's order, and the one that it has. */
export function offeredSorts({ shown, yards, sort }: SortedList): VehicleSort[] {
  const years = new Set(shown.flatMap(({ choice }) => [choice.year_from, choice.year_to]));
  const canChange: Record<VehicleSort, boolean> = {
    newest: true,
    distance: yards.length > 1,
    leaving: yards.some(({ leaving_after_days }) => leaving_after_days !== null),
    oldest: true,
    year: years.size > 1 || years.has(null),
    // Across yards, the view by yard is this order.
    row: yards.length === 1,
  };
  return (Object.keys(SORT_LABELS) as VehicleSort[]).filter(
    (each) => canChange[each] || each === sort,
  );
}
