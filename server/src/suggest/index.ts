import type { Suggestion } from '@junkyard/contract';
import type { Catalogue, ModelCount } from '../catalogue';
import { tallyCounts } from './counts';
import { closeUpVin } from './mentions/vin';
import { MOST_SUGGESTIONS } from './ranking';
import { createReader } from './reading';
import { readVehicles } from './several';
import { toSearches, toSuggestion } from './suggestion';
import { splitWords } from './text/words';

export type Suggester = (text: string) => Suggestion[];

/** Reads typed text as searches, best first. `inventory` orders the readings that are equally good. */
export function createSuggester(catalogue: Catalogue, inventory: readonly ModelCount[]): Suggester {
  const read = createReader(catalogue, tallyCounts(inventory));
  return (text) => {
    const words = splitWords(closeUpVin(text));
    const readings = readVehicles(words, read).filter(({ candidates }) => candidates.length);
    const options = readings.map(({ candidates }) => toSearches(candidates, words));
    const firsts = options.flatMap((searches) => searches.slice(0, 1));
    if (!firsts.length) return [];

    // Then the other readings of the last vehicle that is in doubt, or of the only one.
    const doubted = readings.findLastIndex(({ isConfident }) => !isConfident);
    const open = options.length === 1 ? 0 : doubted;
    const others = (options[open] ?? []).slice(1).map((search) => firsts.with(open, search));
    const suggestions = [firsts, ...others].map((searches, place) =>
      toSuggestion(searches, words, place === 0 && doubted < 0),
    );
    return suggestions
      .filter(({ label }, place) => suggestions.findIndex((each) => each.label === label) === place)
      .slice(0, MOST_SUGGESTIONS);
  };
}
