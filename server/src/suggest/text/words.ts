import { MAX_TYPED_LENGTH } from '@junkyard/contract';
import { vocabulary } from '../../catalogue/data/loaded';
import { joinTokens, tokenize } from '../../catalogue/text/tokens';
import { typedVocabulary } from './vocabulary';
import { joinYearPhrases, readYears, type TypedYears } from './years';

export interface Word {
  text: string;
  /** The text as the catalogue compares spellings. Empty for one that is in no name. */
  key: string;
  /** The word's own bit, so that a set of words is a number. */
  bit: number;
  /** `literal`: its neighbor shows that it is no name, year or attribute, as in "16 inch". */
  kind: 'other' | 'aside' | 'trim' | 'separator' | 'literal';
  /** What it would mean as years. */
  years: TypedYears | null;
  /** The last word, which may be half typed. */
  isLast: boolean;
}

/** Few enough for one bit each. The last takes whatever is left of a longer text. */
const MOST_WORDS = 30;
const SEPARATORS = new Set([',', '/', '&', '+', 'or', 'and']);
const NEGATIONS = new Set(['no', 'non', 'not', 'except', 'without']);
const WHEEL_DIAMETER = /^(1[3-9]|2[0-4])$/;
/** A truck's rating stands for its series: a 3/4 ton is a 2500. */
const SERIES_BY_RATING: Record<string, string> = {
  'half-ton': '1500',
  '1/2-ton': '1500',
  '3/4-ton': '2500',
  '1-ton': '3500',
  'one-ton': '3500',
};

const REWRITES: [RegExp, string][] = [
  [/\bw\/(?!o\b)/g, 'with '],
  [/\b(half|one|1\/2|3\/4|1)[ -]?ton\b/g, '$1-ton'],
  [/(\d{3})(hd|sd|ld)\b/g, '$1 $2'],
  [/\b(\d\.\d)(?![lti]\b|ltr|l?v)([a-z]{1,3})\b/g, '$1 $2'],
  // A slash parts two things, except in C/K, R/T and 3/4.
  [/(?<!\b[a-z])\/(?![a-z\d]\b(?!\.\d))/g, ' / '],
  [/(?<!\d),|,(?!\d{3}\b)|;/g, ' , '],
];

export function keyOf(text: string): string {
  return joinTokens(tokenize(text));
}

function splitText(typed: string): string[] {
  const plain = typed
    .slice(0, MAX_TYPED_LENGTH)
    .normalize('NFKD')
    .toLowerCase()
    // With its apostrophe, '16 is a year even before "wheels".
    .replace(/(?<!\d)['’‘](?=(?:1\d|2[0-4])\b)/g, '20')
    .replace(/\p{M}|\p{Cf}|['’‘`]/gu, '')
    .replace(/[\p{Pd}−]/gu, '-')
    .replace(/[”″]|′′/g, '"')
    .replace(/\s+/g, ' ');
  const texts = REWRITES.reduce(
    (text, [from, to]) => text.replace(from, to),
    joinYearPhrases(plain),
  )
    .split(/[^\p{L}\d&+<>=/.,"$×-]+/u)
    .map((text) => (text === '/' ? text : text.replace(/^[-./"]+|[./]+$|(?<!\d)"+$/g, '')))
    .filter((text) => text !== '');
  if (texts.length <= MOST_WORDS) return texts;
  return [...texts.slice(0, MOST_WORDS - 1), texts.slice(MOST_WORDS - 1).join(' ')];
}

function isLiteral(before: string, text: string, after: string, later: string): boolean {
  const { phrases, units, counts, labels, wheels, sizedParts } = typedVocabulary();
  const isMeasure = (number: string, unit: string): boolean =>
    (units.has(unit) && /^[1-9]\d{0,2}(\.\d+)?$/.test(number)) ||
    (counts.has(unit) && /^\d$/.test(number));
  if (NEGATIONS.has(before) || text.includes(' ')) return true;
  if (phrases.has(`${before}-${text}`) || phrases.has(`${text}-${after}`)) return true;
  if (isMeasure(text, after) || isMeasure(before, text)) return true;
  if (/^\d+$/.test(text) && labels.has(before)) return true;
  if (WHEEL_DIAMETER.test(text)) return wheels.has(after) || (after === 'in' && wheels.has(later));
  return /^\d\.\d+$/.test(text) && (sizedParts.has(after) || sizedParts.has(`${after}-${later}`));
}

function kindOf(text: string, key: string): Word['kind'] {
  if (SEPARATORS.has(text)) return 'separator';
  const { asides, trims } = typedVocabulary();
  if (asides.has(text) || NEGATIONS.has(text)) return 'aside';
  return trims.has(text) || vocabulary().trims.has(key) ? 'trim' : 'other';
}

export function splitWords(typed: string): Word[] {
  const lastYear = new Date().getUTCFullYear() + 1;
  const texts = splitText(typed);
  return texts.map((text, index): Word => {
    const [before = '', after = '', later = ''] = [-1, 1, 2].map((step) => texts[index + step]);
    const [bit, isLast] = [1 << index, index === texts.length - 1];
    if (isLiteral(before, text, after, later)) {
      return { text, bit, isLast, key: '', kind: 'literal', years: null };
    }
    const key = /^\$|"$/.test(text) ? '' : (SERIES_BY_RATING[text] ?? keyOf(text));
    return { text, bit, isLast, key, kind: kindOf(text, key), years: readYears(text, lastYear) };
  });
}

export function bitsOf(items: readonly ({ bit: number } | { bits: number })[]): number {
  return items.reduce((all, item) => all | ('bit' in item ? item.bit : item.bits), 0);
}

export function firstBit(bits: number): number {
  return bits & -bits;
}

export function wordsIn(words: readonly Word[], bits: number): Word[] {
  return words.filter(({ bit }) => bit & bits);
}

export function textOf(words: readonly Word[]): string {
  return words.map(({ text }) => text).join(' ');
}

/** Consecutive words that may be one name. */
export interface Run {
  words: Word[];
  key: string;
  bits: number;
}

/** "For a 90" holds no A90. */
export function startsWithArticle([first]: readonly Word[]): boolean {
  return first?.text === 'a';
}

const LONGEST_NAME_IN_WORDS = 4;

/** A run passes over a word with no key, and leaves it free: the 4x4 of "ram 4x4 1500". */
export function runsOf(words: readonly Word[]): Run[] {
  const runs: Run[] = [];
  for (const [start, first] of words.entries()) {
    if (!first.key) continue;
    let run: Run = { words: [], key: '', bits: 0 };
    for (const word of words.slice(start, start + LONGEST_NAME_IN_WORDS)) {
      if (word.kind === 'literal') break;
      if (!word.key) continue;
      // A year does not run into a number: "14 2 series" is no 142.
      const previous = run.words.at(-1);
      if ((previous?.years ?? word.years) && /\d$/.test(run.key) && /^\d/.test(word.key)) break;
      run = { words: [...run.words, word], key: run.key + word.key, bits: run.bits | word.bit };
      runs.push(run);
    }
  }
  return runs;
}
