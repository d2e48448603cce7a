import { nameBits, type Interpretation } from './interpretations';
import type { CountOf } from './counts';
import { belongsTo } from './mentions/mention';
import { CLOSE_CALL, TIE } from './ranking';
import { wordsIn, type Word } from './text/words';

/** Of two models with one name, the one with this many times the vehicles is meant. */
const DOMINANCE = 5;
/** Fewer letters than this could be the start of anything. */
const LEAST_GUESSED = 4;

interface Leftovers {
  /** Words that the catalogue and the word lists do not know. */
  unknown: number;
  /** Words that would change the search if they were used: names, years and engines. */
  meaningful: number;
}

function isRival(best: Interpretation, other: Interpretation, countOf: CountOf): boolean {
  // "Olds 98".
  if (other.yearBits & best.bits & ~best.yearBits) return true;
  const lead = best.score - other.score;
  const isSameKind = !best.model === !other.model && best.years.year_from === other.years.year_from;
  // A name beats a nickname, unless it is a bare number: 2500.
  const isBare = best.basis === 'weak' && best.make !== other.make;
  if (lead > (isSameKind && !isBare ? TIE : CLOSE_CALL)) return false;
  if (best.model && other.model && belongsTo(other.model, best.model)) return false;
  const [first, second] = [best.model ?? best.make, other.model ?? other.make];
  if (!first || !second) return true;
  // Ram is a make and a model, and both find the same trucks.
  if (first.name === second.name && !best.model !== !other.model) return false;
  if (!isSameKind) return true;
  if (other.make?.rare && !best.make?.rare) return false;
  return countOf(first) <= countOf(second) * DOMINANCE;
}

/** Whether the best interpretation may be searched without asking. */
export function isConfident(
  [best, ...others]: readonly Interpretation[],
  words: readonly Word[],
  { unknown, meaningful }: Leftovers,
  countOf: CountOf,
): boolean {
  if (!best || best.warning || meaningful & ~best.bits) return false;
  if (best.basis === 'vin') return best.model !== null || others.length === 0;
  // "98 Z71" is a truck that is not named, and no search for all of 1998.
  if (!best.make && words.some(({ kind, bit }) => kind === 'trim' && bit & ~best.bits))
    return false;
  const [word, another] = wordsIn(words, nameBits(best));
  if (word && !another) {
    if (best.basis === 'guess' && word.key.length < LEAST_GUESSED) return false;
    if (best.basis === 'weak' && word.kind === 'trim') return false;
  }
  // Beside a make alone, or one doubtful word, an unknown word may be the model.
  const isFirm = best.model && (another ?? (best.basis === 'name' || best.basis === 'code'));
  if (!isFirm && unknown & ~best.bits) return false;
  return !others.some((other) => isRival(best, other, countOf));
}
