import { vocabulary } from './data';
import { abbreviates, misspells, shortens } from './likeness';
import type { Spelling } from './spellings';
import { isNumber, type Token } from './tokens';

/** How far a text is from a spelling, best first. */
export const Doubt = { exact: 0, shortened: 1, misspelt: 2, unfinished: 3 } as const;
export type Doubt = (typeof Doubt)[keyof typeof Doubt];

/** The tokens that one spelling explains. */
export interface Fit {
  used: readonly Token[];
  doubt: Doubt;
  isInOrder: boolean;
}

interface Run {
  used: readonly Token[];
  text: string;
}

/** Three letters shorten too many names, unless a number follows: SIL15. */
function isEnoughToGuess(text: string): boolean {
  return text.length >= 4 && text.replace(/\d/g, '').length >= 3;
}

/** A name may follow a year, a body or a trim, but no unknown word: that could be GRAND. */
function mayPrecedeName({ kind, text }: Token): boolean {
  return kind === 'name' ? /^(19[2-9]|20[0-4])\d$/.test(text) : text.length > 1;
}

function hasTrimSuffix(text: string, key: string): boolean {
  const { trims, bodies } = vocabulary();
  const suffix = text.slice(key.length);
  const isKnown = trims.has(suffix) || Object.values(bodies).some((body) => body.has(suffix));
  return key.length > 2 && text.startsWith(key) && isKnown;
}

function doubtOfRun({ text, used }: Run, { key, words }: Spelling): Doubt | null {
  if (text === key) return Doubt.exact;
  if (text[0] !== key[0] || !isEnoughToGuess(text)) return null;
  if (used.every((token) => token.kind !== 'name')) return null;
  if (abbreviates(text, words)) return Doubt.shortened;
  if (used.length === 1 && hasTrimSuffix(text, key)) return Doubt.shortened;
  // A short word after a name is a trim or another model, and no slip: TRAVERSE Z, PRIUS X.
  const last = used.at(-1)?.text ?? '';
  if ((last.length > 2 || isNumber(last)) && misspells(text, key)) return Doubt.misspelt;
  for (let count = 1; count < words.length; count++) {
    if (abbreviates(text, words.slice(0, count))) return Doubt.unfinished;
  }
  return null;
}

/** The spelling's words in any order, with other words between: CHEROKEE GRAND, RAM 1500 VAN. */
function fitScattered(tokens: readonly Token[], { words }: Spelling): Fit | null {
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
  if (doubt !== Doubt.exact && !isEnoughToGuess(used.map(({ text }) => text).join(''))) return null;
  return { used, doubt, isInOrder: false };
}

/** Prepares the tokens once, and gives every way in which a spelling fits them. */
export function fitter(tokens: readonly Token[]): (spelling: Spelling) => Fit[] {
  const firstName = tokens.findIndex((token) => !mayPrecedeName(token));
  const starts = firstName < 0 ? tokens : tokens.slice(0, firstName + 1);
  const initials = new Set(tokens.map(({ text }) => text[0]));
  const runs = starts.flatMap((_, start) =>
    tokens.slice(start).map((__, extra): Run => {
      const used = tokens.slice(start, start + extra + 1);
      return { used, text: used.map(({ text }) => text).join('') };
    }),
  );
  return (spelling) => {
    if (!initials.has(spelling.key[0])) return [];
    const fits: Fit[] = [];
    for (const run of runs) {
      const doubt = doubtOfRun(run, spelling);
      if (doubt !== null) fits.push({ used: run.used, doubt, isInOrder: true });
    }
    const scattered = spelling.words.length > 1 ? fitScattered(tokens, spelling) : null;
    if (scattered?.used.some((token) => starts.includes(token))) fits.push(scattered);
    return fits;
  };
}
