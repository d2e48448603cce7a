import { DAY_MS } from '@junkyard/contract';
import { dayIn } from '../inventory/importTime';

export const DATE_ORDERS = ['mdy', 'dmy', 'ymd'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const SPREADSHEET_DAY_OF_1970 = 25_569;

const LEADING_WORDS =
  /^(?:(?:added|arrived|available|set|since)(?: on)?:? )?(?:(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*\.?,? )?/i;
const TIME =
  /(?:T|,? (?:at )?)(\d\d?):(\d\d)(?::(\d\d)(?:[.,]\d+)?)? ?([ap]\.?m\.?)? ?(?:(Z|UTC|GMT)?(?:([+-])(\d\d?):?(\d\d)?)?|[A-Z]{2,4})(?: ?[[(].*[\])])?$/i;
const NUMERIC = /^(\d{1,4}) ?[-/. ] ?(\d\d?) ?[-/. ] ?(\d{1,4})\.?$/;
const MONTH_FIRST = /^([a-z]{3,9})\.?[-/ ](\d\d?)(?:st|nd|rd|th)?,?[-/ ]'?(\d{4}|\d\d)$/i;
const DAY_FIRST = /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,9})[.,]?[-/ ]?'?(\d{4}|\d\d)$/i;
const YEAR_FIRST = /^(\d{4})[-/ ]([a-z]{3,9})[-/ ](\d\d?)$/i;

type Parts = [year: string | undefined, month: string | undefined, day: string | undefined];

function isoDay([year = '', month = '', day = '']: Parts): string | undefined {
  const fullYear =
    year.length <= 2 ? Number(year) + (Number(year) < 69 ? 2000 : 1900) : Number(year);
  const monthNumber = Number(month) || MONTHS.indexOf(month.slice(0, 3).toLowerCase()) + 1;
  const text = `${String(fullYear).padStart(4, '0')}-${String(monthNumber).padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date.parse rolls 30 February over into March.
  return new Date(text).toJSON()?.startsWith(text) ? text : undefined;
}

function calendarDay(text: string, order: DateOrder | undefined): string | undefined {
  const [, a, b, c] = NUMERIC.exec(text) ?? /^(\d{4})(\d\d)(\d\d)(?:T?\d{6}Z?)?$/.exec(text) ?? [];
  if (a) {
    if (a.length > 2 || order === 'ymd') return isoDay([a, b, c]);
    return isoDay(order === 'dmy' ? [c, b, a] : [c, a, b]);
  }
  let match = MONTH_FIRST.exec(text);
  if (match) return isoDay([match[3], match[1], match[2]]);
  match = DAY_FIRST.exec(text);
  if (match) return isoDay([match[3], match[2], match[1]]);
  match = YEAR_FIRST.exec(text);
  return match ? isoDay([match[1], match[2], match[3]]) : undefined;
}

/** An instant at UTC midnight is a date dressed as a time. */
function dayOfInstant(epochMs: number, zone: string): string {
  return dayIn(new Date(epochMs), epochMs % DAY_MS === 0 ? 'utc' : zone);
}

function dayOfNumber(text: string, zone: string): string | undefined {
  const digits =
    /^(?:\/Date\()?(\d{5}|\d{9,10}|\d{12,13})(?:[.,]\d+)?(?:[+-]\d{4})?(?:\)\/)?$/.exec(text)?.[1];
  if (!digits) return undefined;
  const value = Number(digits);
  if (digits.length === 5) return dayOfInstant((value - SPREADSHEET_DAY_OF_1970) * DAY_MS, zone);
  return dayOfInstant(digits.length <= 10 ? value * 1000 : value, zone);
}

const LONGEST_DATE = 80;

function splitTime(cell: string): { date: string; time: RegExpExecArray | null } {
  const text = cell
    .slice(0, LONGEST_DATE)
    .replace(LEADING_WORDS, '')
    .replace(/[‐-―−]/g, '-');
  const time = TIME.exec(text);
  return { date: time ? text.slice(0, time.index) : text, time };
}

/** The day that a cell names, on the calendar of `zone`. A time with no offset is the zone's own. */
export function parseDay(cell: string, zone: string, order?: DateOrder): string | undefined {
  const { date, time } = splitTime(cell);
  const day = calendarDay(date, order);
  if (!day || !time) return day ?? dayOfNumber(cell, zone);
  const [, hour, minute, second, half, utc, sign, offsetHours = '0', offsetMinutes = '0'] = time;
  const hours = half ? (Number(hour) % 12) + (/^p/i.test(half) ? 12 : 0) : Number(hour);
  const seconds = (hours * 60 + Number(minute)) * 60 + Number(second ?? 0);
  if ((!utc && !sign) || seconds === 0) return day;
  const offset = (Number(offsetHours) * 60 + Number(offsetMinutes)) * (sign === '-' ? -60 : 60);
  return dayOfInstant(Date.parse(day) + (seconds - offset) * 1000, zone);
}

/** What a date's own numbers say about their order. Undefined where the order does not matter. */
export function orderShownBy(cell: string): 'mdy' | 'dmy' | 'either' | undefined {
  if (!/^(?:[a-z]+[.:]?,? ){0,3}\d\d?\D/i.test(cell)) return undefined;
  const [, first, second] = NUMERIC.exec(splitTime(cell).date)?.map(Number) ?? [];
  if (!first || !second || first === second) return undefined;
  if (first <= 12) return second > 12 ? 'mdy' : 'either';
  return second <= 12 ? 'dmy' : undefined;
}

const US_ZONE =
  /^(?:US\/|Pacific\/(?:Honolulu|Guam)|America\/(?:New_York|Chicago|Denver|Los_Angeles|Phoenix|Boise|Detroit|Menominee|Indiana|Kentucky|Louisville|North_Dakota|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Puerto_Rico))/;

export const writesMonthFirst = (zone: string): boolean => US_ZONE.test(zone);
