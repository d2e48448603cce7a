import { DAY_MS } from '@junkyard/contract';
import { entryOf, quantile } from '../../collections';

/** Vehicles of one yard that came and went together. Instants are in milliseconds. */
export interface Cohort {
  count: number;
  addedAt: number;
  addedSource: 'yard' | 'first_seen' | 'unknown';
  firstSeenAt: number;
  removedAt: number | null;
  removedByForce: boolean;
}

/** The time after `from`, up to and including `to`. */
export interface Period {
  from: number;
  to: number;
}

/** A list that stood still or went unread for longer hides when its vehicles came and went. */
const LONGEST_SILENCE_MS = 7.5 * DAY_MS;
/** A mass change is a tenth of the inventory and several ordinary ones, or else a third of it. */
const MASS = { leastShare: 0.1, timesUsual: 3, anyShare: 1 / 3 };

interface ListChange {
  at: number;
  added: number;
  removed: number;
  forced: boolean;
}

function listChanges(cohorts: readonly Cohort[]): ListChange[] {
  const changes = new Map<number, ListChange>();
  const changeAt = (at: number): ListChange =>
    entryOf(changes, at, () => ({ at, added: 0, removed: 0, forced: false }));
  for (const { count, firstSeenAt, removedAt, removedByForce } of cohorts) {
    changeAt(firstSeenAt).added += count;
    if (removedAt === null) continue;
    const change = changeAt(removedAt);
    change.removed += count;
    change.forced ||= removedByForce;
  }
  return [...changes.values()].sort((first, second) => first.at - second.at);
}

function massTest(counts: number[]): (count: number, listed: number) => boolean {
  const usual = quantile(
    counts.filter((count) => count > 0),
    0.5,
  );
  return (count, listed) =>
    count > listed * MASS.anyShare ||
    (count > listed * MASS.leastShare && count > usual * MASS.timesUsual);
}

/**
 * What of a yard's history since an instant can be believed: the periods in which every departure
 * was an ordinary one and seen promptly, and the cohorts whose age is known.
 */
export function soundHistory(
  cohorts: readonly Cohort[],
  since: number,
): { periods: Period[]; dated: Cohort[] } {
  const changes = listChanges(cohorts);
  const isMassRemoval = massTest(changes.map(({ removed }) => removed));
  const isMassArrival = massTest(changes.map(({ added }) => added));
  const periods: Period[] = [];
  const misdated = new Set<number>();
  let listed = 0;
  let previous = -Infinity;
  for (const { at, added, removed, forced } of changes) {
    const isPrompt = at - previous <= LONGEST_SILENCE_MS;
    if (at >= since && (!isPrompt || isMassArrival(added, listed))) misdated.add(at);
    if (previous >= since && isPrompt && !forced && !isMassRemoval(removed, listed)) {
      const last = periods.at(-1);
      if (last?.to === previous) last.to = at;
      else periods.push({ from: previous, to: at });
    }
    listed += added - removed;
    previous = at;
  }
  const dated = cohorts.filter(
    ({ addedSource, firstSeenAt }) =>
      addedSource === 'yard' || (addedSource === 'first_seen' && !misdated.has(firstSeenAt)),
  );
  return { periods, dated };
}
