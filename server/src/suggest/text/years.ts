import { FIRST_SEARCH_YEAR } from '@junkyard/contract';

export interface TypedYears {
  year_from: number | null;
  year_to: number | null;
}

export const ANY_YEAR: TypedYears = { year_from: null, year_to: null };

/** Earlier numbers, such as 1500 and 1800, are models. */
const FIRST_MODEL_YEAR = 1920;

const YEAR = String.raw`(?<![\w$.-])((?:19|20)?\d\d)`;
const LAST_YEAR = String.raw`((?:19|20)?\d\d)(?![\w-])`;
const phrase = (pattern: string): RegExp => new RegExp(pattern, 'g');

/** Rewrites of year phrases into one word each: `96-00`, `05+`, `>05`, `<=99`, `mid-90s`. */
const YEAR_PHRASES: [RegExp, string][] = [
  // A change in the middle of a model year, as in 1999.5.
  [phrase(String.raw`${YEAR}\.5(?![\w"])`), '$1'],
  [phrase(String.raw`${YEAR}\s*(?:-+|/|\.\.|to|thru|through|until|and)\s*${LAST_YEAR}`), '$1-$2'],
  [phrase(String.raw`(?<![\w-])(19\d\d|20\d\d) (19\d\d|20\d\d)(?![\w-])`), '$1-$2'],
  [phrase(String.raw`${YEAR}\s*(?:\+|-up\b|(?:or|and|&) (?:newer|later|up)\b)`), '$1+ '],
  [phrase(String.raw`${YEAR} (?:or|and|&) (?:older|earlier)\b`), '<=$1'],
  [phrase(String.raw`${YEAR} ([a-z][^,]*?) (?:or|and|&) (?:newer|later|up)\b`), '$1+ $2'],
  [phrase(String.raw`${YEAR} ([a-z][^,]*?) (?:or|and|&) (?:older|earlier)\b`), '<=$1 $2'],
  [phrase(String.raw`\b(early|mid|late)[ -]((?:19|20)?\d0s)\b`), '$1-$2'],
  [phrase(String.raw`\bsince ${LAST_YEAR}`), '$1+'],
  [phrase(String.raw`\b(?:after|newer than) ${LAST_YEAR}`), '>$1'],
  [phrase(String.raw`\b(?:up to|until) ${LAST_YEAR}`), '<=$1'],
  [phrase(String.raw`\b(?:before|older than|pre)[ -]${LAST_YEAR}`), '<$1'],
  // A year run into a name, as in 98civic. Short endings are left to names such as 2002tii.
  [phrase(String.raw`${YEAR}-?([a-z]{4,})\b`), '$1 $2'],
];

const YEAR_LIST = phrase(String.raw`${YEAR}(?:(?: ?[,/&] ?|,? or |,? and | )${LAST_YEAR})+`);

/** Years in a row are a range: "03 04 05". */
function joinList(list: string): string {
  const years = list.match(/\d+/g) ?? [];
  const isRun = years.every((year, at) => Number(year) % 100 === (Number(years[0]) + at) % 100);
  return isRun ? `${years[0]}-${years.at(-1)}` : list;
}

/** Lower-case text with each year phrase as a single word. */
export function joinYearPhrases(text: string): string {
  if (!/\d\d/.test(text)) return text;
  const listed = text.replace(YEAR_LIST, joinList);
  return YEAR_PHRASES.reduce((joined, [from, to]) => joined.replace(from, to), listed);
}

function fullYear(digits: string, lastYear: number): number | null {
  let year = Number(digits);
  if (digits.length === 2) year += 2000 + year <= lastYear ? 2000 : 1900;
  return year >= FIRST_MODEL_YEAR && year <= lastYear ? year : null;
}

/** The first and last year of each part of a decade. They overlap, since people mean them loosely. */
const DECADE_PARTS: Record<string, [number, number]> = { early: [0, 4], mid: [3, 7], late: [6, 9] };

function readDecade(word: string, lastYear: number): [from: number, to: number] | null {
  const [, part = '', digits] = /^(?:(early|mid|late)-)?((?:\d\d)?\d0)s$/.exec(word) ?? [];
  // "20s" are wheels.
  const start = digits && digits !== '20' ? fullYear(digits, lastYear) : null;
  if (start === null) return null;
  const [from, to] = DECADE_PARTS[part] ?? [0, 9];
  return [Math.min(start + from, lastYear), Math.min(start + to, lastYear)];
}

function readSpan(word: string, lastYear: number): [from: number, to: number] | null {
  const [, before, digits, after] =
    /^(<=|<|>)?(\d\d|\d{4})(\+|-\d{0,4})?$/.exec(word) ?? ([] as undefined[]);
  const year = digits === undefined ? null : fullYear(digits, lastYear);
  if (year === null) return null;
  if (before === '>') return year < lastYear ? [year + 1, Infinity] : null;
  if (before) return [-Infinity, before === '<' ? year - 1 : year];
  if (after === '+') return [year, Infinity];
  // The end of a range that is still being typed is no year yet.
  const end = fullYear(after?.slice(1) ?? '', lastYear) ?? year;
  return [Math.min(year, end), Math.max(year, end)];
}

/** Years as the search form holds them: it finds vehicles before its first year by setting none. */
export function searchYears(from: number, to: number): TypedYears {
  return {
    year_from: from < FIRST_SEARCH_YEAR ? null : from,
    year_to: to === Infinity ? null : Math.max(to, FIRST_SEARCH_YEAR),
  };
}

/** The years that a word could stand for, or null. `lastYear` is the newest model year. */
export function readYears(word: string, lastYear: number): TypedYears | null {
  const span = readSpan(word, lastYear) ?? readDecade(word, lastYear);
  return span && searchYears(...span);
}

/** The years that both allow, or null when there are none. */
export function commonYears(a: TypedYears, b: TypedYears): TypedYears | null {
  if (a === ANY_YEAR || b === ANY_YEAR) return a === ANY_YEAR ? b : a;
  const from = Math.max(a.year_from ?? 0, b.year_from ?? 0);
  const to = Math.min(a.year_to ?? Infinity, b.year_to ?? Infinity);
  return from <= to ? searchYears(from, to) : null;
}
