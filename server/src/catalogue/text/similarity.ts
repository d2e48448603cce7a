import { distance } from 'fastest-levenshtein';
import { isNumber } from './tokens';

const VOWELS = 'AEIOUY';
const INITIALS = /^[^AEIOUY\d]{2,3}$/;
const BADGE = /^\D{1,3}\d+/;

/** The word cut short, or without some of its vowels and doubled letters, or both. */
function keepsConsonants(piece: string, word: string): boolean {
  let kept = 0;
  for (let at = 0; at < word.length && kept < piece.length; at++) {
    const letter = word.charAt(at);
    if (letter === piece[kept]) kept++;
    else if (!VOWELS.includes(letter) && letter !== word[at - 1]) return false;
  }
  return kept === piece.length;
}

function isSubsequence(piece: string, word: string): boolean {
  let kept = 0;
  for (const letter of word) if (letter === piece[kept]) kept++;
  return kept === piece.length;
}

/** Whether yard software could write `word` as `piece`: SILVRDO, GRD, CHER, or 15 for 1500. */
export function shortens(piece: string, word: string): boolean {
  if (piece[0] !== word[0]) return false;
  if (isNumber(word)) return word.startsWith(piece) && /^0*$/.test(word.slice(piece.length));
  if (keepsConsonants(piece, word)) return true;
  return piece.at(-1) === word.at(-1) && piece.length * 2.5 >= word.length
    ? isSubsequence(piece, word)
    : false;
}

/** Whether `text` is each of the words in turn, whole or shortened: GRANDCHER, SILVRDO15. */
export function abbreviates(text: string, [word, ...later]: readonly string[]): boolean {
  if (word === undefined) return text === '';
  if (text[0] !== word[0]) return false;
  // Initials before a number are a name of their own when cut: a CL55 is no CLK55.
  const shortest = INITIALS.test(word) && isNumber(later[0] ?? '') ? word.length : 1;
  for (let length = Math.min(text.length, word.length); length >= shortest; length--) {
    if (shortens(text.slice(0, length), word) && abbreviates(text.slice(length), later)) {
      return true;
    }
  }
  return false;
}

function isTransposition(text: string, name: string): boolean {
  const at = [...name].findIndex((letter, index) => letter !== text[index]);
  return text === name.slice(0, at) + name.charAt(at + 1) + name.charAt(at) + name.slice(at + 2);
}

/** One slip of the finger, or two in a long name. A wrong digit or badge letter is another car. */
export function misspells(text: string, name: string): boolean {
  if (text[0] !== name[0] || Math.abs(text.length - name.length) > 2) return false;
  if (text.replace(/\D/g, '') !== name.replace(/\D/g, '')) return false;
  if (BADGE.exec(text)?.[0] !== BADGE.exec(name)?.[0]) return false;
  const letters = name.replace(/\d/g, '').length;
  if (letters < 4) return false;
  if (isTransposition(text, name)) return true;
  return letters > 4 && distance(text, name) <= (letters >= 9 ? 2 : 1);
}
