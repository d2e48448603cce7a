import type { VehicleQuery } from '@junkyard/contract';
import type { AlertCursor, VehicleAlert } from '@/utils/alerts/alert';
import { MOST_MATCHES_PER_CHECK, type Reading } from '@/utils/alerts/matches';
import { toVehicleFilter } from '@/utils/search/criteria';
import { ApiFailure } from '@/utils/failure';
import { toServerTime } from '@/services/clock';
import { getVehiclePage } from '@/services/repositories/vehicles';

interface Attempt {
  /** Null when not even one page was read, which must not hold up the other alerts. */
  reading: Reading | null;
  failure: Error | null;
}

function arrivalsAfter({ position, phone_time }: AlertCursor, datasetId: string): VehicleQuery {
  if (position?.dataset_id === datasetId) return { after_seq: position.seq };
  return { first_seen_since: new Date(toServerTime(phone_time)).toISOString() };
}

/** Reads an alert's arrivals past its cursor. The pages read before a failure are kept. */
export async function readArrivals(
  alert: VehicleAlert,
  datasetId: string,
  signal: AbortSignal,
): Promise<Attempt> {
  const reading: Reading = { alert, vehicles: [], reach: -1, finished: false };
  const query = { ...toVehicleFilter(alert.criteria), ...arrivalsAfter(alert.cursor, datasetId) };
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
    return { reading: page === undefined ? null : reading, failure: error };
  }
}
