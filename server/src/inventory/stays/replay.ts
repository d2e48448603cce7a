import { DAY_MS, mayLeaveSoon } from '@junkyard/contract';
import { groupBy } from '../../collections';
import type { Cohort } from './history';
import { learnStays, SOON_DAYS, type Stays } from './learn';

/** One vehicle of a yard's history. Days are counted from 1970. */
export interface PastVehicle {
  /** The yard's own date, if it gave one. */
  added: number | null;
  firstListed: number;
  lastListed: number;
}

/** Days on which a vehicle was listed, and those of them after which it left within a week. */
interface Outcomes {
  days: number;
  leftSoon: number;
}

export interface Replay {
  marked: Outcomes;
  unmarked: Outcomes;
  departures: number;
  /** Departures that were marked on one of their last seven days. */
  foreseen: number;
  /** As learned by the last day. */
  stays: Stays;
}

/** What daily imports would have stored by a day. */
export function cohortsOn(day: number, history: readonly PastVehicle[]): Cohort[] {
  const firstDay = history.reduce((first, one) => Math.min(first, one.firstListed), day);
  const groups = groupBy(history, ({ added, firstListed, lastListed }) =>
    firstListed > day ? null : `${added} ${firstListed} ${Math.min(lastListed, day)}`,
  );
  return Array.from(groups.values(), (group) => {
    const { added, firstListed, lastListed } = group[0] as PastVehicle;
    const undated = firstListed === firstDay ? 'unknown' : 'first_seen';
    return {
      count: group.length,
      addedAt: (added ?? firstListed) * DAY_MS,
      addedSource: added === null ? undated : 'yard',
      firstSeenAt: firstListed * DAY_MS,
      removedAt: lastListed < day ? (lastListed + 1) * DAY_MS : null,
      removedByForce: false,
    };
  });
}

/** Lives through one yard's history, marking vehicles each day by what was known on that day. */
export function replayHistory(history: readonly PastVehicle[]): Replay {
  const firstDay = history.reduce((first, one) => Math.min(first, one.firstListed), Infinity);
  const lastDay = history.reduce((last, one) => Math.max(last, one.lastListed), -Infinity);
  const marked = { days: 0, leftSoon: 0 };
  const unmarked = { days: 0, leftSoon: 0 };
  const foreseen = new Set<PastVehicle>();
  let stays = learnStays([], 0);
  for (let day = firstDay; day <= lastDay; day++) {
    stays = learnStays(cohortsOn(day, history), day * DAY_MS);
    for (const vehicle of history) {
      const { firstListed, lastListed } = vehicle;
      if (day < firstListed || day > lastListed) continue;
      const added = vehicle.added ?? (firstListed > firstDay ? firstListed : null);
      const isMarked = mayLeaveSoon(added === null ? null : day - added, stays);
      const leavesSoon = lastListed < Math.min(day + SOON_DAYS, lastDay);
      if (isMarked && leavesSoon) foreseen.add(vehicle);
      // The history does not show how its last week turned out.
      if (day + SOON_DAYS > lastDay) continue;
      const outcomes = isMarked ? marked : unmarked;
      outcomes.days++;
      if (leavesSoon) outcomes.leftSoon++;
    }
  }
  const departures = history.filter(({ lastListed }) => lastListed < lastDay).length;
  return { marked, unmarked, departures, foreseen: foreseen.size, stays };
}

/** How many times as often marked vehicles left within a week, and the departures foreseen. */
export function scoreOf({ marked, unmarked, foreseen, departures }: Replay): {
  lift: number;
  recall: number;
} {
  return {
    lift: marked.leftSoon / marked.days / (unmarked.leftSoon / unmarked.days),
    recall: foreseen / departures,
  };
}
