import type { Suggestion } from '@junkyard/contract';
import { loadCatalogue, type Catalogue, type ModelCount } from '../catalogue';
import { tallyCounts } from './counts';
import { closeUpVin } from './mentions/vin';
import { MOST_SUGGESTIONS } from './ranking';
import { createPhraseParser } from './phrase';
import { parseVehicles } from './lists/split';
import { toSearches, toSuggestion } from './suggestion';
import { splitWords } from './text/words';

export type Suggester = (text: string) => Suggestion[];

/** Between them, these make typed search read and arrange all of its tables. */
const FIRST_TEXTS = ['3rd gen camaro k24', 'hnda acord', '1HGEM21292L'];

/** Takes about half a second, once in a process. The first user to type would otherwise wait. */
export function prepareSuggestions(): void {
  FIRST_TEXTS.forEach(createSuggester(loadCatalogue(), []));
}

/** Reads typed text as searches, best first. `inventory` orders the interpretations that are equally good. */
export function createSuggester(catalogue: Catalogue, inventory: readonly ModelCount[]): Suggester {
  const parse = createPhraseParser(catalogue, tallyCounts(inventory));
  return (text) => {
    const words = splitWords(closeUpVin(text));
    const phrases = parseVehicles(words, parse).filter(
      ({ interpretations }) => interpretations.length,
    );
    const options = phrases.map(({ interpretations }) => toSearches(interpretations, words));
    const firsts = options.flatMap((searches) => searches.slice(0, 1));
    if (!firsts.length) return [];

    // Then the other interpretations of the last vehicle that is in doubt, or of the only one.
    const doubted = phrases.findLastIndex(({ isConfident }) => !isConfident);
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
