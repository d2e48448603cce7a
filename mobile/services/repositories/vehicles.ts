import {
  MAX_VEHICLE_IDS,
  toQueryParams,
  vehiclePageSchema,
  vehicleSummarySchema,
  yardCountListSchema,
  type CountQuery,
  type SummaryQuery,
  type Vehicle,
  type VehiclePage,
  type VehicleQuery,
  type VehicleSummary,
  type YardCount,
} from '@junkyard/contract';
import { callApi } from '@/services/http';
import { announceFetched } from '@/services/bookmarks/fetchedVehicles';

/** A phone would load any address, a local file's included, so the server's word is not enough. */
function withSafePhoto(vehicle: Vehicle): Vehicle {
  return vehicle.image_url?.startsWith('https://') === false
    ? { ...vehicle, image_url: null }
    : vehicle;
}

export async function getVehiclePage(
  query: VehicleQuery,
  signal?: AbortSignal,
): Promise<VehiclePage> {
  const params = toQueryParams(query);
  const page = await callApi({ path: '/vehicles', params, schema: vehiclePageSchema, signal });
  const items = page.items.map(withSafePhoto);
  announceFetched(items);
  return { ...page, items };
}

/** Those of `ids` that the server knows, removed vehicles included. */
export async function getVehiclesById(
  ids: readonly string[],
  signal?: AbortSignal,
): Promise<Vehicle[]> {
  const vehicles: Vehicle[] = [];
  for (let start = 0; start < ids.length; start += MAX_VEHICLE_IDS) {
    const batch = ids.slice(start, start + MAX_VEHICLE_IDS);
    let page: string | undefined;
    do {
      const reply = await getVehiclePage({ ids: batch, page }, signal);
      vehicles.push(...reply.items);
      page = reply.next_page ?? undefined;
    } while (page !== undefined);
  }
  return vehicles;
}

export async function getYardCounts(query: CountQuery, signal?: AbortSignal): Promise<YardCount[]> {
  const params = toQueryParams(query);
  return (await callApi({ path: '/vehicles/counts', params, schema: yardCountListSchema, signal }))
    .items;
}

export function getVehicleSummary(
  query: SummaryQuery,
  signal?: AbortSignal,
): Promise<VehicleSummary> {
  const params = toQueryParams(query);
  return callApi({ path: '/vehicles/summary', params, schema: vehicleSummarySchema, signal });
}
