import { addDays } from 'date-fns/addDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { lightFormat } from 'date-fns/lightFormat';
import { startOfDay } from 'date-fns/startOfDay';
import * as z from '@junkyard/contract/zod';
import { FREE_SEARCHES_PER_DAY } from '@/constants/limits';

const KEPT_DAYS = 7;
const LONGEST_REQUEST_MS = 60_000;

/**
 * Searches spent, by local day. Each day has its own count, so travel or a changed date leads
 * back to that day's count and never to a fresh one.
 */
export const dailyCountsSchema = z.record(z.iso.date(), z.int().check(z.nonnegative()));
export type DailyCounts = z.infer<typeof dailyCountsSchema>;

export function localDay(time: number): string {
  return lightFormat(time, 'yyyy-MM-dd');
}

export function searchesLeft(counts: DailyCounts, day: string): number {
  return Math.max(0, FREE_SEARCHES_PER_DAY - (counts[day] ?? 0));
}

/** The higher count of each day wins, so copies can be merged in any order and any number of times. */
export function mergeCounts(first: DailyCounts, second: DailyCounts): DailyCounts {
  const days = [...new Set([...Object.keys(first), ...Object.keys(second)])].sort();
  const merged = days.map((day) => [day, Math.max(first[day] ?? 0, second[day] ?? 0)] as const);
  return Object.fromEntries(merged.filter(([, count]) => count > 0).slice(-KEPT_DAYS));
}

export function sameCounts(first: DailyCounts, second: DailyCounts): boolean {
  return Object.keys({ ...first, ...second }).every((day) => first[day] === second[day]);
}

export function withOneMore(counts: DailyCounts, day: string): DailyCounts {
  return mergeCounts(counts, { [day]: (counts[day] ?? 0) + 1 });
}

/**
 * A search across midnight belongs to the day whose badge the user saw. A longer gap means that
 * the reply corrected the clock, and then the time of the submit was wrong.
 */
export function chargedDay(submittedAt: number, answeredAt: number): string {
  const sameClock = Math.abs(answeredAt - submittedAt) <= LONGEST_REQUEST_MS;
  return localDay(sameClock ? submittedAt : answeredAt);
}

export function describeSearchesLeft(left: number): string {
  return `Searches left today: ${left}/${FREE_SEARCHES_PER_DAY}`;
}

/** "Your free searches return at midnight, in 3 h 20 min." */
export function describeReturn(now: number): string {
  const wait = differenceInMinutes(startOfDay(addDays(now, 1)), now, { roundingMethod: 'ceil' });
  const [hours, minutes] = [Math.floor(wait / 60), wait % 60];
  const parts = [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean);
  return `Your free searches return at midnight, in ${parts.join(' ')}.`;
}
