import type { VehicleQuery } from '@junkyard/contract';
import axios from 'axios';
import type { AlertCursor, VehicleAlert } from '@/utils/alert';
import { MOST_MATCHES_PER_CHECK, type Reading } from '@/utils/alertMatches';
import { toVehicleFilter } from '@/utils/criteria';
import { ApiFailure } from '@/utils/failure';
import { apiAddress } from './config';
import { getVehiclePage } from './repositories/vehicles';

/** The drift is measured in whole seconds and over a network, so less than this is noise. */
const DRIFT_NOISE_MS = 60_000;

interface Attempt {
  /** Null when the server refuses the alert itself, which must not hold up the others. */
  reading: Reading | null;
  failure: Error | null;
}

/** How far the server's clock is ahead of the phone's. The app's own clock lets hours pass. */
async function serverDrift(signal: AbortSignal): Promise<number> {
  const { headers } = await axios.get('/health', { baseURL: apiAddress(), signal }).catch(() => {
    throw new ApiFailure('offline');
  });
  const drift = Date.parse(String(headers.date)) - Date.now();
  return Math.abs(drift) > DRIFT_NOISE_MS ? drift : 0;
}

async function arrivalsAfter(
  { position, phone_time }: AlertCursor,
  datasetId: string,
  signal: AbortSignal,
): Promise<VehicleQuery> {
  if (position?.dataset_id === datasetId) return { after_seq: position.seq };
  return { first_seen_since: new Date(phone_time + (await serverDrift(signal))).toISOString() };
}

/** Reads an alert's arrivals past its cursor. The pages read before a failure are kept. */
export async function readArrivals(
  alert: VehicleAlert,
  datasetId: string,
  signal: AbortSignal,
): Promise<Attempt> {
  const reading: Reading = { alert, vehicles: [], reach: -1, finished: false };
  let page: string | undefined;
  try {
    const start = await arrivalsAfter(alert.cursor, datasetId, signal);
    const query = { ...toVehicleFilter(alert.criteria), ...start };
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
