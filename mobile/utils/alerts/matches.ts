import type { Vehicle, Yard } from '@junkyard/contract';
import { alertTitle, type AlertCursor, type VehicleAlert } from './alert';
import { selectRunning } from './limit';
import { composeNotices, type Match, type MatchList } from './notices';
import type { AlertState } from './state';

/** The rest wait for the next check. These bounds keep the record under Android's 2 MB. */
export const MOST_MATCHES_PER_CHECK = 2000;
const MOST_NOTIFIED_IDS = 2000;
const MOST_LISTED_IDS = 10_000;

/** What one alert read from the server. */
export interface Reading {
  /** As it was when the reading began. */
  alert: VehicleAlert;
  /** Oldest first. */
  vehicles: Vehicle[];
  /** The `seq` up to which `vehicles` is complete; -1 when nothing was read. */
  reach: number;
  /** Whether it got to the newest arrival. */
  finished: boolean;
}

export interface CheckFindings {
  readings: Reading[];
  datasetId: string;
  yards: Record<string, Yard>;
  premium: boolean;
  now: number;
  /** The phone's own clock when the check began. */
  phoneTime: number;
}

/**
 * The `seq` up to which every alert has read. All cursors stop there, so that two alerts which
 * match one car always meet it in the same check.
 */
function sharedReach(readings: readonly Reading[]): number {
  const seqs = new Set(readings.flatMap(({ vehicles }) => vehicles.map(({ seq }) => seq)));
  const lastThatFits = [...seqs].sort((a, b) => a - b)[MOST_MATCHES_PER_CHECK - 1] ?? Infinity;
  return Math.min(lastThatFits, ...readings.map(({ reach }) => reach));
}

function mergeByCar(found: Map<VehicleAlert, Vehicle[]>, notified: Set<string>): Match[] {
  const matches = new Map<string, Match>();
  for (const [alert, vehicles] of found) {
    for (const vehicle of vehicles.filter(({ id }) => !notified.has(id))) {
      const earlier = matches.get(vehicle.id)?.alertTitles ?? [];
      matches.set(vehicle.id, { vehicle, alertTitles: [...earlier, alertTitle(alert)] });
    }
  }
  return [...matches.values()].sort((a, b) => a.vehicle.seq - b.vehicle.seq);
}

function movedCursor(reading: Reading, reach: number, findings: CheckFindings): AlertCursor {
  const { cursor } = reading.alert;
  const caughtUp = reading.finished && reading.reach === reach;
  const known = cursor.position?.dataset_id === findings.datasetId ? cursor.position.seq : null;
  // Another alert's backlog can end before this one's start, and must not pull it back there.
  const start = known ?? (reading.vehicles[0]?.seq ?? reading.reach + 1) - 1;
  if (reading.reach < 0 || (!caughtUp && reach < start)) return cursor;
  return {
    position: { dataset_id: findings.datasetId, seq: reach },
    phone_time: caughtUp ? findings.phoneTime : cursor.phone_time,
  };
}

function newestLists(lists: MatchList[]): MatchList[] {
  let total = 0;
  return lists.filter((list) => (total += list.vehicle_ids.length) <= MOST_LISTED_IDS);
}

/**
 * Moves the cursors and fills the outbox in one step. An alert that was edited meanwhile keeps
 * its new cursor, and still reports what it found; one that was stopped reports nothing.
 */
export function applyFindings(state: AlertState, findings: CheckFindings): AlertState {
  const { readings, now } = findings;
  const reach = sharedReach(readings);
  const running = selectRunning(state, findings.premium);
  const found = new Map<VehicleAlert, Vehicle[]>();

  const alerts = state.alerts.map((alert): VehicleAlert => {
    const reading = readings.find((one) => one.alert.id === alert.id);
    if (!reading || !running.includes(alert)) return alert;
    const vehicles = reading.vehicles.filter(({ seq }) => seq <= reach);
    found.set(alert, vehicles);
    const restarted = alert.cursor !== reading.alert.cursor;
    return {
      ...alert,
      cursor: restarted ? alert.cursor : movedCursor(reading, reach, findings),
      last_checked_at: reading.finished && reach >= 0 ? now : alert.last_checked_at,
      last_match_at: vehicles.length > 0 ? now : alert.last_match_at,
    };
  });

  const matches = mergeByCar(found, new Set(state.notified_vehicle_ids));
  const { notices, lists } = composeNotices(matches, findings.yards);
  const notified = [...state.notified_vehicle_ids, ...matches.map(({ vehicle }) => vehicle.id)];
  return {
    ...state,
    alerts,
    outbox: [...state.outbox, ...notices],
    match_lists: newestLists([...lists, ...state.match_lists]),
    notified_vehicle_ids: notified.slice(-MOST_NOTIFIED_IDS),
  };
}
