import { ageInDays, DAY_MS } from '@junkyard/contract';
import { quantile, sumOf } from '../../collections';
import { soundHistory, type Cohort, type Period } from './history';

export interface Stays {
  typical_stay_days: number | null;
  leaving_after_days: number | null;
}

export const STAY_WINDOW_MS = 180 * DAY_MS;
export const SOON_DAYS = 7;
/** Imports that removed a vehicle. With fewer, one odd day would decide. */
export const FEWEST_REMOVALS = 6;
const FEWEST_DEPARTURES = 40;

/** The share of departures that may come before the mark. */
const MOST_UNMARKED = 0.3;
/** How many times as often the old must leave as the young, at the least. */
const LEAST_LIFT = { forTypicalStay: 1.5, forMark: 4, forEarlyMark: 5 };
/** Nothing "may leave soon" if fewer of its age than this go in a week. */
const LEAST_WEEKLY_SHARE = 0.15;
/** How far the median of the departures may fall short of the median of all stays. */
const MOST_CENSORING = 0.15;
/** Vehicles this old are counted together, which bounds the work for a mistyped date. */
const OLDEST_AGE = 1000;

const UNKNOWN: Stays = { typical_stay_days: null, leaving_after_days: null };

interface Departure {
  at: number;
  age: number;
  count: number;
}

/** For each age in days, how many vehicles were watched at it, and how many of those left. */
type LifeTable = { watched: number; left: number }[];

function lifeTable(
  cohorts: readonly Cohort[],
  periods: readonly Period[],
): { table: LifeTable; departures: Departure[] } {
  const table = Array.from({ length: OLDEST_AGE + 1 }, () => ({ watched: 0, left: 0 }));
  const departures: Departure[] = [];
  for (const { count, addedAt, firstSeenAt, removedAt } of cohorts) {
    const ageAt = (instant: number): number => Math.min(ageInDays(addedAt, instant), OLDEST_AGE);
    for (const { from, to } of periods) {
      const [start, end] = [Math.max(from, firstSeenAt), Math.min(to, removedAt ?? to)];
      if (start >= end) continue;
      for (const row of table.slice(ageAt(start) + 1, ageAt(end) + 1)) row.watched += count;
      if (end === removedAt) departures.push({ at: end, age: ageAt(end), count });
    }
  }
  for (const { age, count } of departures) (table[age] as LifeTable[number]).left += count;
  return { table, departures };
}

/**
 * The age that half of all vehicles do not outlast (Kaplan-Meier). Unlike the median of the
 * departures, it allows for those still listed: in a short history only the quick have left.
 */
function medianSurvival(table: LifeTable): number {
  let staying = 1;
  for (const [age, { watched, left }] of table.entries()) {
    if (left > 0) staying *= 1 - left / Math.max(watched, left + 1);
    if (staying <= 0.5) return age;
  }
  return Infinity;
}

/** Daily chances of leaving, two standard errors to each side. A batch counts as one event. */
function leavingRate(rows: LifeTable, batch: number): { least: number; most: number } {
  const root = Math.sqrt(sumOf(rows, ({ left }) => left) / batch);
  const watched = sumOf(rows, (row) => row.watched) / batch;
  return { least: Math.max(root - 1, 0) ** 2 / watched, most: (root + 1) ** 2 / watched };
}

/** What a yard's departures up to `now` say of its stays: nothing, unless age predicts leaving. */
export function learnStays(cohorts: readonly Cohort[], now: number): Stays {
  const { periods, dated } = soundHistory(cohorts, now - STAY_WINDOW_MS);
  const { table, departures } = lifeTable(dated, periods);
  const ages = departures.flatMap(({ age, count }) => Array<number>(count).fill(age));
  const removals = new Set(departures.map(({ at }) => at)).size;
  if (ages.length < FEWEST_DEPARTURES || removals < FEWEST_REMOVALS) return UNKNOWN;

  const typical = quantile(ages, 0.5);
  if (medianSurvival(table) > typical * (1 + MOST_CENSORING) + 1) return UNKNOWN;

  // Yards crush by the row, so vehicles that came together leave together.
  const batch = sumOf(departures, ({ count }) => count ** 2) / ages.length;
  const oldRate = (age: number): number => leavingRate(table.slice(age + 1), batch).least;
  const liftAt = (age: number): number =>
    oldRate(age) / leavingRate(table.slice(0, age + 1), batch).most;

  // A week before the typical stay, or sooner where many would go unmarked and it costs little.
  const latest = Math.max(0, typical - SOON_DAYS);
  let leavingAfter = Math.min(latest, quantile(ages, MOST_UNMARKED));
  while (leavingAfter < latest && liftAt(leavingAfter) < LEAST_LIFT.forEarlyMark) leavingAfter++;

  const lift = liftAt(leavingAfter);
  const isTelling =
    lift >= LEAST_LIFT.forMark && oldRate(leavingAfter) * SOON_DAYS >= LEAST_WEEKLY_SHARE;
  return {
    typical_stay_days: lift >= LEAST_LIFT.forTypicalStay ? typical : null,
    leaving_after_days: isTelling ? leavingAfter : null,
  };
}
