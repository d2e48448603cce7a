import type { Vehicle, Yard } from '@junkyard/contract';
import { criteriaKey } from '@/utils/search/criteria';
import { alertTitle, type AlertCursor, type VehicleAlert } from './alert';
import { selectRunning } from './limit';
import { composeNotices, type Match } from './notices';
import {
  bestReason,
  indexMentions,
  newestReports,
  reasonMarks,
  type AlertReport,
  type Mention,
} from './reports';
import type { AlertState } from './state';

/** The rest wait for the next check. */
export const MOST_MATCHES_PER_CHECK = 2000;

/** What one alert read from the server. */
export interface AlertReading {
  /** As it was when the reading began. */
  alert: VehicleAlert;
  /** Oldest first. */
  vehicles: Vehicle[];
  /** The `seq` up to which `vehicles` is complete; -1 when nothing was read. */
  reach: number;
  /** Whether it got to the newest arrival. */
  finished: boolean;
}

interface CheckFindings {
  readings: AlertReading[];
  datasetId: string;
  yards: Record<string, Yard>;
  premium: boolean;
  now: number;
  /** The phone's own clock when the check began. */
  phoneTime: number;
}

/** One alert's vehicles that it had not met as they are now listed. */
interface Found {
  alert: VehicleAlert;
  /** To be told of. */
  fresh: Vehicle[];
  /** Told of already: by this alert before a correction, or by another alert. */
  told: Vehicle[];
}

/**
 * The `seq` up to which every alert has read. All cursors stop there, so that two alerts which
 * match one vehicle always meet it in the same check.
 */
function sharedReach(readings: readonly AlertReading[]): number {
  const seqs = new Set(readings.flatMap(({ vehicles }) => vehicles.map(({ seq }) => seq)));
  const lastThatFits = [...seqs].sort((a, b) => a - b)[MOST_MATCHES_PER_CHECK - 1] ?? Infinity;
  return Math.min(lastThatFits, ...readings.map(({ reach }) => reach));
}

function movedCursor(reading: AlertReading, reach: number, findings: CheckFindings): AlertCursor {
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

function sortOut(
  alert: VehicleAlert,
  vehicles: Vehicle[],
  mentions: Map<string, Mention[]>,
): Found {
  const found: Found = { alert, fresh: [], told: [] };
  for (const vehicle of vehicles) {
    const earlier = mentions.get(vehicle.id) ?? [];
    const isOwn = ({ alert_id }: Mention): boolean => (alert_id ?? alert.id) === alert.id;
    const sameArrival = earlier.filter(({ arrival_seq }) => arrival_seq === vehicle.arrival_seq);
    if (sameArrival.some(isOwn)) continue;
    found[sameArrival.length > 0 || earlier.some(isOwn) ? 'told' : 'fresh'].push(vehicle);
  }
  return found;
}

function reportOf(alert: VehicleAlert, vehicles: Vehicle[], group_id: string | null): AlertReport {
  return {
    alert_id: alert.id,
    choice: alert.criteria.vehicles[0],
    group_id,
    vehicles: vehicles.map(({ id, arrival_seq, match }) => ({ id, arrival_seq, match })),
  };
}

/** Each fresh vehicle once, oldest first, whichever alerts found it. */
function mergeMatches(found: readonly Found[]): Match[] {
  const mentions = indexMentions(found.map(({ alert, fresh }) => reportOf(alert, fresh, null)));
  const titles = new Map<unknown, string>(found.map(({ alert }) => [alert.id, alertTitle(alert)]));
  const vehicles = new Map(found.flatMap(({ fresh }) => fresh.map((each) => [each.id, each])));
  return [...vehicles.values()]
    .sort((a, b) => a.seq - b.seq)
    .map((vehicle) => {
      const own = mentions.get(vehicle.id) ?? [];
      const reason = bestReason(vehicle, own);
      const alertTitles = own.flatMap(({ alert_id }) => titles.get(alert_id) ?? []);
      return { vehicle, alertTitles, marks: reason ? reasonMarks(vehicle, reason) : [] };
    });
}

/**
 * Moves the cursors and fills the outbox in one step. An alert that was edited meanwhile keeps
 * its cursor, and still reports what it found; one that was stopped reports nothing.
 */
export function applyFindings(state: AlertState, findings: CheckFindings): AlertState {
  const { readings, now } = findings;
  const reach = sharedReach(readings);
  const running = selectRunning(state, findings.premium);
  const mentions = indexMentions(state.reports);
  const found: Found[] = [];

  const alerts = state.alerts.map((alert): VehicleAlert => {
    const reading = readings.find((one) => one.alert.id === alert.id);
    if (!reading || !running.includes(alert)) return alert;
    const asRead = reading.alert;
    const own = sortOut(
      asRead,
      reading.vehicles.filter(({ seq }) => seq <= reach),
      mentions,
    );
    found.push(own);
    const edited =
      alert.cursor !== asRead.cursor ||
      criteriaKey(alert.criteria) !== criteriaKey(asRead.criteria);
    return {
      ...alert,
      cursor: edited ? alert.cursor : movedCursor(reading, reach, findings),
      last_checked_at: reading.finished && reach >= 0 ? now : alert.last_checked_at,
      last_match_at: own.fresh.length + own.told.length > 0 ? now : alert.last_match_at,
    };
  });

  const notices = composeNotices(mergeMatches(found), findings.yards);
  const groupId = notices.find(({ vehicle_id }) => vehicle_id === null)?.id ?? null;
  const reports = [
    ...found.map(({ alert, fresh }) => reportOf(alert, fresh, groupId)),
    ...found.map(({ alert, told }) => reportOf(alert, told, null)),
  ].filter(({ vehicles }) => vehicles.length > 0);
  return {
    ...state,
    alerts,
    outbox: [...state.outbox, ...notices],
    reports: reports.length > 0 ? newestReports([...reports, ...state.reports]) : state.reports,
  };
}
