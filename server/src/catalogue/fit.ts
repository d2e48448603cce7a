import { vocabulary } from './data';
import { abbreviates, misspells, shortens } from './likeness';
import type { Spelling } from './spellings';
import { isNumber, joinTokens, type Token } from './tokens';

/** How far a text is from a spelling, best first. */
export const Doubt = { exact: 0, shortened: 1, misspelt: 2, unfinished: 3 } as const;
export type Doubt = (typeof Doubt)[keyof typeof Doubt];

/** The tokens that one spelling explains. */
export interface Fit {
  used: readonly Token[];
  /** A truck series before the name, as in K1500 TAHOE. */
  code: readonly Token[];
  doubt: Doubt;
  isInOrder: boolean;
}

interface Run {
  used: readonly Token[];
  text: string;
}

const YEAR = /^(19[2-9]|20[0-4])\d$/;
const SERIES_CODE = /^[CGKRV]?\d{2,4}$/;
const NO_FITS: readonly Fit[] = [];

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

function doubtOfRun({ text, used }: Run, { key, words }: Spelling): Doubt | null {
  if (text === key) return Doubt.exact;
  if (text[0] !== key[0] || used.every((token) => token.kind !== 'name')) return null;
  // A trim stands for itself: the SPORT of EXPLR SPORT is not the start of SPORT TRAC.
  const last = used.at(-1);
  if (!last || (last.kind === 'trim' && last.text !== words.at(-1))) return null;
  if (!isEnoughToGuess(text)) {
    return countLetters(text) === 3 && key.startsWith(text) ? Doubt.unfinished : null;
  }
  if (abbreviates(text, words)) return Doubt.shortened;
  if (used.length === 1 && hasKnownSuffix(text, key)) return Doubt.shortened;
  // A short word after a name is a trim or another model, and no slip: TRAVERSE Z, PRIUS X.
  if ((last.text.length > 2 || isNumber(last.text)) && misspells(text, key)) return Doubt.misspelt;
  for (let count = 1; count < words.length; count++) {
    if (abbreviates(text, words.slice(0, count))) return Doubt.unfinished;
  }
  return null;
}

/** The spelling's words in any order, with other words between: CHEROKEE GRAND, RAM 1500 VAN. */
function fitScattered(
  tokens: readonly Token[],
  { words, key }: Spelling,
): Omit<Fit, 'code'> | null {
  const used: Token[] = [];
  let doubt: Doubt = Doubt.exact;
  for (const word of words) {
    const free = tokens.filter((token) => !used.includes(token));
    const token =
      free.find(({ text }) => text === word) ??
      free.find(({ text, kind }) => kind === 'name' && text.length > 1 && shortens(text, word));
    if (!token) return null;
    if (token.text !== word) doubt = Doubt.shortened;
    used.push(token);
  }
  // The 400E and the E400 are twenty years apart.
  const isEnough =
    doubt === Doubt.exact ? countLetters(key) > 1 : isEnoughToGuess(joinTokens(used));
  return isEnough ? { used, doubt, isInOrder: false } : null;
}

/** Two words swapped and run together: CHERGRAND. */
function isSwapped({ text, used }: Run, { words }: Spelling): boolean {
  const isLongWord = used.length === 1 && text.length >= 7;
  return isLongWord && words.length === 2 && abbreviates(text, words.toReversed());
}

function leadingCode(tokens: readonly Token[]): readonly Token[] {
  const codes = [tokens.slice(0, 2), tokens.slice(0, 1)];
  const text = (code: readonly Token[]): string => joinTokens(code);
  return codes.find((code) => SERIES_CODE.test(text(code)) && !YEAR.test(text(code))) ?? [];
}

/** Prepares the tokens once, and gives every way in which a spelling fits them. */
export function fitter(tokens: readonly Token[]): (spelling: Spelling) => readonly Fit[] {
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

  /** Null if what stands before the fit rules it out: GL 450 is no 450. */
  const place = (fit: Omit<Fit, 'code'>, { key }: Spelling): Fit | null => {
    const start = tokens.findIndex((token) => fit.used.includes(token));
    if (start >= starts.length) return null;
    const before = tokens.slice(0, start);
    const skipped = code.filter((token) => before.includes(token));
    if (skipped.length && countLetters(key) < 4) return null;
    if (isNumber(key) && before.some(({ kind }) => kind === 'trim')) return null;
    return { ...fit, code: skipped };
  };

  return (spelling) => {
    if (!letters.has(spelling.key.charAt(0))) return NO_FITS;
    const fits: Omit<Fit, 'code'>[] = [];
    for (const run of runs) {
      const doubt = doubtOfRun(run, spelling);
      if (doubt !== null) fits.push({ used: run.used, doubt, isInOrder: true });
      else if (isSwapped(run, spelling)) {
        fits.push({ used: run.used, doubt: Doubt.misspelt, isInOrder: false });
      }
    }
    const scattered = spelling.words.length > 1 ? fitScattered(tokens, spelling) : null;
    if (scattered) fits.push(scattered);
    return fits.flatMap((fit) => place(fit, spelling) ?? []);
  };
}
