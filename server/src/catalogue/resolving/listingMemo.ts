import { entryOf } from '../../collections';
import type { Clues } from './choose';

/** A large chain's whole inventory has some ten thousand. */
const MOST_ANSWERS = 100_000;

type Memo<Answer> = (make: string, model: string, clues: Clues) => Answer;

/**
 * Remembers what each listing resolved to. It is asked once for every row of an import, and maps
 * within maps spare it the joining and hashing of a key.
 */
export function listingMemo<Answer>(resolve: Memo<Answer>): Memo<Answer> {
  type ByClues = Map<Clues['vinMakes'], Map<Clues['year'], Answer>>;
  const byMake = new Map<string, Map<string, ByClues>>();
  const newMap = <Key, Value>(): Map<Key, Value> => new Map();
  let answers = 0;
  return (make, model, clues) => {
    const byClues = entryOf(entryOf(byMake, make, newMap), model, newMap);
    return entryOf(entryOf(byClues, clues.vinMakes, newMap), clues.year, () => {
      if (++answers % MOST_ANSWERS === 0) byMake.clear();
      return resolve(make, model, clues);
    });
  };
}
