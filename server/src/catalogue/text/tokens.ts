import { MAX_NAME_LENGTH } from '@junkyard/contract';
import { vocabulary } from '../data/loaded';

/** A run of letters or of digits: `F250SD` is three. */
export interface Token {
  text: string;
  /** The space-separated word that it came from. */
  word: { written: string };
  kind: 'name' | 'body' | 'trim' | 'filler';
}

/** Real names have under ten. The cap bounds the work that one name can cause. */
const MAX_TOKENS = 16;

/** Doors, drive, engine and payload: digits that are no part of a model's name. */
const SPECIFICATION =
  /\b(?:[2-5][ -]?(?:DR|DOORS?)\b|[24]-?WD\b|[46]X[24]\b|\d[ -]?CYL\b|[13]\/[24][ -]?TON\b|[1-8]\.\d(?:[LTI]\b)?(?!\d))/g;

/** Notes in interchange lists: (1999 UP), (PRE-81), (SEE ALSO ...), (NOT SUPER DUTY). */
const REMARK =
  /\([^()]*\b(?:UP|DOWN|PRE|THRU|SEE|NOT|EXCEPT|EXCL?)\b[^()]*\)|\b(?:NOT|EXCEPT)\b.*/g;

function capitals(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toUpperCase();
}

/** A name without its case, accents, spacing and punctuation. */
export function nameKey(text: string): string {
  return /^[A-Z\d]*$/.test(text) ? text : capitals(text).replace(/[^\p{L}\p{N}]/gu, '');
}

export function isPlaceholder(text: string): boolean {
  const key = nameKey(text);
  return key === '' || vocabulary().placeholders.has(key);
}

export function isNumber(text: string): boolean {
  return /^\d+$/.test(text);
}

export function toToken(run: string, word: Token['word']): Token {
  const { synonyms, bodies, fillers, trims } = vocabulary();
  const text = synonyms.get(run) ?? run;
  if (bodies.has(text)) return { text, word, kind: 'body' };
  if (fillers.has(text)) return { text, word, kind: 'filler' };
  return { text, word, kind: trims.has(text) ? 'trim' : 'name' };
}

export function tokenize(text: string): Token[] {
  return capitals(text.slice(0, 2 * MAX_NAME_LENGTH))
    .replace(/&AMP;/g, '&')
    .replace(REMARK, ' ')
    .replace(SPECIFICATION, ' ')
    .replace(/\bPICK[ -]UP\b/g, 'PICKUP')
    .split(/[\s,()]+/)
    .flatMap((written) => {
      const word = { written };
      const runs = vocabulary().synonyms.has(written) ? [written] : written.match(/\p{L}+|\d+/gu);
      return (runs ?? []).filter((run) => run !== 'AND').map((run) => toToken(run, word));
    })
    .slice(0, MAX_TOKENS);
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map((token) => token.text).join('');
}

/** What a yard wrote beyond the model's name, or null. */
export function trimOf(leftover: readonly Token[]): string | null {
  const telling = leftover.filter(({ kind }) => kind === 'name' || kind === 'trim');
  const words = [...new Set(telling.map((token) => token.word))].map((word) => {
    const [only, ...others] = telling.filter((token) => token.word === word);
    // The `K` of `K1500` or the `CI` of `325CI` says little without the rest of its word.
    const standsAlone = only && !others.length && (only.kind === 'trim' || only.text.length > 2);
    if (standsAlone) return only.text;
    return /\d/.test(word.written) || others.length ? word.written : (only?.text ?? '');
  });
  const trim = words.join(' ').replace(/\b\p{L}{4,}\b/gu, (w) => w[0] + w.slice(1).toLowerCase());
  return trim || null;
}
