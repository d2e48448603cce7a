import { DAY_MS, type AgeBand, type Vehicle, type Yard } from '@junkyard/contract';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { dateInWords } from '@/utils/wording';

/** In days, as the cards are: a vehicle from "this month" would often be from the last one. */
export const AGE_HEADINGS: Record<AgeBand, string> = {
  today: 'Today',
  new: '1 to 3 days ago',
  week: '4 to 7 days ago',
  month: '8 to 30 days ago',
  twoMonths: '31 to 60 days ago',
  threeMonths: '61 to 90 days ago',
  older: 'Over 90 days ago',
  unknown: 'Date unknown',
};

/** Where a date comes from. The yard's own needs no explaining. */
export const DATE_SOURCES: Record<Vehicle['added_source'], string | null> = {
  yard: null,
  first_seen: 'The day it first appeared on the list; the yard gives no date',
  unknown: 'The yard gives no date, and the car was already on its first list',
};

/** "today", "1 day ago", "12 days ago". */
export function daysAgo(age: number): string {
  if (age === 0) return 'today';
  return formatDistanceStrict(0, age * DAY_MS, { unit: 'day', addSuffix: true });
}

export function addedLabel(age: number | null): string {
  return age === null ? AGE_HEADINGS.unknown : `Added ${daysAgo(age)}`;
}

/** "January 31, 2024" for the start of that day, on the yard's calendar wherever the phone is. */
export function dateAtYard(dayStart: string, yard: Pick<Yard, 'timezone'>): string {
  try {
    return dateInWords(Date.parse(dayStart), yard.timezone);
  } catch {
    // A phone throws on a zone newer than itself. The yard's noon has the same date in UTC.
    return dateInWords(Date.parse(dayStart) + DAY_MS / 2, 'UTC');
  }
}
