import type { Vehicle, VehicleQuery } from '@junkyard/contract';
import type { AlertCursor, VehicleAlert } from '@/utils/alerts/alert';
import { MOST_MATCHES_PER_CHECK, type AlertReading } from '@/utils/alerts/readings';
import { toVehicleFilter } from '@/utils/search/criteria';
import { ApiFailure } from '@/utils/failure';
import { toServerTime } from '@/services/clock';
import { getVehiclePage } from '@/services/repositories/vehicles';

interface Attempt {
  /** Null when not even one page was read, which must not hold up the other alerts. */
  reading: AlertReading | null;
  failure: Error | null;
}

function arrivalsAfter({ position, phone_time }: AlertCursor, datasetId: string): VehicleQuery {
  if (position?.dataset_id === datasetId) return { after_seq: position.seq };
  return { first_seen_since: new Date(toServerTime(phone_time)).toISOString() };
}

function arrivedAfter(
  vehicle: Vehicle,
  { after_seq, first_seen_since = '' }: VehicleQuery,
): boolean {
  if (after_seq !== undefined) return vehicle.arrival_seq > after_seq;
  return Date.parse(vehicle.first_seen_at) >= Date.parse(first_seen_since);
}

/** Reads an alert's arrivals past its cursor. The pages read before a failure are kept. */
export async function readArrivals(
  alert: VehicleAlert,
  datasetId: string,
  signal?: AbortSignal,
): Promise<Attempt> {
  const reading: AlertReading = { alert, vehicles: [], reach: -1, finished: false };
  const since = arrivalsAfter(alert.cursor, datasetId);
  // A search can say how many it left out as unknown. An alert cannot, so it leaves out none.
  const query = { ...toVehicleFilter(alert.criteria), or_unknown: true, ...since };
  const start = arrivalsAfter(alert.start, datasetId);
  // The reply also holds vehicles that only returned to a list, which are news if they came after the start.
  const isNews = (vehicle: Vehicle): boolean =>
    arrivedAfter(vehicle, since) || arrivedAfter(vehicle, start);
  let page: string | undefined;
  try {
    while (!reading.finished && reading.vehicles.length < MOST_MATCHES_PER_CHECK) {
      const { items, next_page, head_seq } = await getVehiclePage({ ...query, page }, signal);
      reading.vehicles.push(...items.filter(isNews));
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
