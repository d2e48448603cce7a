import { vocabulary } from '../data/loaded';
import { abbreviates, misspells, shortens } from './similarity';
import type { Spelling } from './spellings';
import { isNumber, joinTokens, type Token } from './tokens';

/** How far a text is from a spelling, best first. */
export const Fuzziness = { exact: 0, shortened: 1, misspelt: 2, unfinished: 3 } as const;
export type Fuzziness = (typeof Fuzziness)[keyof typeof Fuzziness];

/** The tokens that one spelling explains. */
export interface SpellingMatch {
  used: readonly Token[];
  /** A truck series before the name, as in K1500 TAHOE. */
  code: readonly Token[];
  fuzziness: Fuzziness;
  isInOrder: boolean;
}

interface Run {
  used: readonly Token[];
  text: string;
}

const YEAR = /^(19[2-9]|20[0-4])\d$/;
const SERIES_CODE = /^(?:CK|RV|[CGKRV])?(?:[1-3][05]|[1-3]50|[1-5]500)$/;
const NO_MATCHES: readonly SpellingMatch[] = [];

function countLetters(text: string): number {
  return text.replace(/\d/g, '').length;
}

/** Three letters shorten too many names, unless a number follows: SIL15. */
function isEnoughToGuess(text: string): boolean {
  return text.length >= 4 && countLetters(text) >= 3;
}

/** A name may follow a year, a body or a trim, but no unknown word: that could be GRAND. */
function mayPrecedeName({ kind, text }: Token): boolean {
  return kind === 'name' ? YEAR.test(text) : text.length > 1;
}

function hasKnownSuffix(text: string, key: string): boolean {
  if (key.length < 3 || !text.startsWith(key)) return false;
  const { synonyms, bodies, fillers, trims } = vocabulary();
  const suffix = text.slice(key.length);
  return [synonyms, bodies, fillers, trims].some((words) => words.has(suffix));
}

function fuzzinessOfRun({ text, used }: Run, { key, words }: Spelling): Fuzziness | null {
  if (text === key) return Fuzziness.exact;
  if (text[0] !== key[0] || used.every((token) => token.kind !== 'name')) return null;
  // A trim stands for itself: the SPORT of EXPLR SPORT is not the start of SPORT TRAC.
  const last = used.at(-1);
  if (!last || (last.kind === 'trim' && last.text !== words.at(-1))) return null;
  if (!isEnoughToGuess(text)) {
    return countLetters(text) === 3 && key.startsWith(text) ? Fuzziness.unfinished : null;
  }
  if (abbreviates(text, words)) return Fuzziness.shortened;
  if (used.length === 1 && hasKnownSuffix(text, key)) return Fuzziness.shortened;
  // A short word after a name is a trim or another model, and no slip: TRAVERSE Z, PRIUS X.
  if ((last.text.length > 2 || isNumber(last.text)) && misspells(text, key))
    return Fuzziness.misspelt;
  for (let count = 1; count < words.length; count++) {
    if (abbreviates(text, words.slice(0, count))) return Fuzziness.unfinished;
  }
  return null;
}

/** The spelling's words in any order, with other words between: CHEROKEE GRAND, RAM 1500 VAN. */
function matchScattered(
  tokens: readonly Token[],
  { words, key }: Spelling,
): Omit<SpellingMatch, 'code'> | null {
  const used: Token[] = [];
  let fuzziness: Fuzziness = Fuzziness.exact;
  for (const word of words) {
    const free = tokens.filter((token) => !used.includes(token));
    const token =
      free.find(({ text }) => text === word) ??
      free.find(({ text, kind }) => kind === 'name' && text.length > 1 && shortens(text, word));
    if (!token) return null;
    if (token.text !== word) fuzziness = Fuzziness.shortened;
    used.push(token);
  }
  if (fuzziness !== Fuzziness.exact && !abbreviates(joinTokens(used), words)) return null;
  // The 400E and the E400 are twenty years apart.
  const isEnough =
    fuzziness === Fuzziness.exact ? countLetters(key) > 1 : isEnoughToGuess(joinTokens(used));
  return isEnough ? { used, fuzziness, isInOrder: false } : null;
}

/** Two words swapped and run together: CHERGRAND. */
function isSwapped({ text, used }: Run, { words }: Spelling): boolean {
  const isLongWord = used.length === 1 && text.length >= 7;
  return isLongWord && words.length === 2 && abbreviates(text, words.toReversed());
}

function leadingCode(tokens: readonly Token[]): readonly Token[] {
  const codes = [3, 2, 1].map((length) => tokens.slice(0, length));
  return codes.find((code) => SERIES_CODE.test(joinTokens(code))) ?? [];
}

/** Prepares the tokens once, and gives every way in which a spelling fits them. */
export function spellingMatcher(
  tokens: readonly Token[],
): (spelling: Spelling) => readonly SpellingMatch[] {
  const firstName = tokens.findIndex((token) => !mayPrecedeName(token));
  const lead = firstName < 0 ? tokens : tokens.slice(0, firstName);
  const code = leadingCode(tokens.slice(lead.length));
  const starts = tokens.slice(0, lead.length + code.length + 1);
  const letters = new Set(joinTokens(tokens));
  const runs = starts.flatMap((_, start) =>
    tokens.slice(start).map((__, extra): Run => {
      const used = tokens.slice(start, start + extra + 1);
      return { used, text: joinTokens(used) };
    }),
  );

  /** Null if what stands before the match rules it out: GL 450 is no 450. */
  const place = (match: Omit<SpellingMatch, 'code'>, { key }: Spelling): SpellingMatch | null => {
    const start = tokens.findIndex((token) => match.used.includes(token));
    if (start >= starts.length) return null;
    const before = tokens.slice(0, start);
    const skipped = code.filter((token) => before.includes(token));
    if (skipped.length && countLetters(key) < 4) return null;
    if (isNumber(key) && before.some(({ kind }) => kind === 'trim')) return null;
    return { ...match, code: skipped };
  };

  return (spelling) => {
    if (!letters.has(spelling.key.charAt(0))) return NO_MATCHES;
    const matches: Omit<SpellingMatch, 'code'>[] = [];
    for (const run of runs) {
      const fuzziness = fuzzinessOfRun(run, spelling);
      if (fuzziness !== null) matches.push({ used: run.used, fuzziness, isInOrder: true });
      else if (isSwapped(run, spelling)) {
        matches.push({ used: run.used, fuzziness: Fuzziness.misspelt, isInOrder: false });
      }
    }
    const scattered = spelling.words.length > 1 ? matchScattered(tokens, spelling) : null;
    if (scattered) matches.push(scattered);
    return matches.flatMap((match) => place(match, spelling) ?? []);
  };
}
