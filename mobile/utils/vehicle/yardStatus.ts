import { ageInDays, isYardStale, unchangedDays, type Yard } from '@junkyard/contract';
import { countOf, formatCount } from '@/utils/wording';
import { daysAgo } from './addedDate';

/** "2 days ago"; null for a yard with no list yet. */
export function listUpdatedAgo(yard: Yard, now: number): string | null {
  if (yard.inventory_updated_at === null) return null;
  const age = ageInDays(Date.parse(yard.inventory_updated_at), now);
  // An import has a time of day, so last night's is under a day old and yet not "today".
  return age === 0 ? 'less than a day ago' : daysAgo(age);
}

/** Why a yard's list may be wrong: no new one has come, or the same one keeps coming. */
export function listWarning(yard: Yard, now: number): string | null {
  if (isYardStale(yard, now)) return `Yard list last updated ${listUpdatedAgo(yard, now)}`;
  const days = unchangedDays(yard, now);
  return days === null ? null : `List unchanged for ${countOf(days, 'day')}`;
}

/** Null until the yard's history supports a figure. */
export function usualStay({ typical_stay_days: days }: Yard): string | null {
  return days === null ? null : `Cars here usually stay about ${countOf(days, 'day')}`;
}

/** The count is as of the last import, so a stale yard's would be of another week. */
export function recentArrivals(yard: Yard, now: number): string | null {
  const count = yard.arrivals_last_week;
  if (count === null || isYardStale(yard, now)) return null;
  return `${count === 0 ? 'None' : formatCount(count)} arrived in the last week`;
}
