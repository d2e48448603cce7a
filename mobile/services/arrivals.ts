import type { VehicleQuery } from '@junkyard/contract';
import type { VehicleAlert } from '@/utils/alert';
import { MOST_MATCHES_PER_CHECK, type Reading } from '@/utils/alertMatches';
import { toVehicleFilter } from '@/utils/criteria';
import { ApiFailure } from '@/utils/failure';
import { toServerTime } from './clock';
import { getVehiclePage } from './repositories/vehicles';

interface Attempt {
  /** Null when the server refuses the alert itself, which must not hold up the others. */
  reading: Reading | null;
  failure: Error | null;
}

/** The pages read before a failure are kept. */
async function readFrom(
  start: VehicleQuery,
  alert: VehicleAlert,
  signal: AbortSignal,
): Promise<Attempt> {
  const reading: Reading = { alert, vehicles: [], reach: -1, finished: false };
  const query = { ...toVehicleFilter(alert.criteria), ...start };
  let page: string | undefined;
  try {
    while (!reading.finished && reading.vehicles.length < MOST_MATCHES_PER_CHECK) {
      const { items, next_page, head_seq } = await getVehiclePage({ ...query, page }, signal);
      reading.vehicles.push(...items);
      reading.finished = next_page === null;
      reading.reach = reading.finished ? head_seq : (items.at(-1)?.seq ?? reading.reach);
      page = next_page ?? undefined;
    }
    return { reading, failure: null };
  } catch (error) {
    if (!(error instanceof ApiFailure)) throw error;
    const refused = error.status === 400 && page === undefined;
    return { reading: refused ? null : reading, failure: error };
  }
}

/** Reads an alert's arrivals past its cursor: by its position where that holds, else by its time. */
export async function readArrivals(
  alert: VehicleAlert,
  datasetId: string,
  signal: AbortSignal,
): Promise<Attempt> {
  const { position, phone_time } = alert.cursor;
  if (position?.dataset_id === datasetId) {
    const attempt = await readFrom({ after_seq: position.seq }, alert, signal);
    // A server that was restored from a backup gives out the same positions again.
    const woundBack = attempt.reading?.finished && attempt.reading.reach < position.seq;
    if (!woundBack) return attempt;
  }
  const first_seen_since = new Date(toServerTime(phone_time)).toISOString();
  return readFrom({ first_seen_since }, alert, signal);
}
