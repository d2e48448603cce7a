import type { VehicleAction } from '@/hooks/results/useResultActions';
import type { Results } from '@/hooks/results/useResults';

export type ResultsSheet = 'filters' | 'date' | 'location' | 'name' | 'alert' | 'keep';

export interface SheetOpenerProps {
  results: Results;
  onOpen: (sheet: ResultsSheet) => void;
}

export interface ResultsSheetProps {
  results: Results;
  onClose: () => void;
}

/** Runs the action at once when the list has one vehicle and there is nothing to read first. */
export function runOrAsk(results: Results, actions: VehicleAction[], ask: () => void): void {
  const [action] = actions;
  if (results.shown.length === 1 && action?.caveats.length === 0) action.run();
  else ask();
}
