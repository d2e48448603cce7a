import { randomUUID } from 'expo-crypto';
import { currentTime } from '@/services/clock';
import { getVehiclePage } from '@/services/repositories/vehicles';
import { cacheFirstPage } from '@/services/vehiclePages';
import { startingFilters, toVehicleQuery } from '@/utils/resultFilters';
import { useLocationStore } from './locationStore';
import { recordSearch, type SearchRecord } from './searchStore';

export type SearchRequest = Pick<SearchRecord, 'kind' | 'criteria'>;

/** The one operation behind Search and Yard Inventory. Resolves to the search id. */
export async function runSearch(request: SearchRequest, signal?: AbortSignal): Promise<string> {
  const id = randomUUID();
  const { place, radiusKm } = useLocationStore.getState();
  const filters = startingFilters(request.criteria, place, radiusKm);
  const query = toVehicleQuery(request.criteria, filters, place, currentTime());
  const page = await getVehiclePage(query, signal);
  cacheFirstPage(id, query, page);
  void recordSearch({
    ...request,
    id,
    filters,
    started_at: currentTime(),
    head_seq: page.head_seq,
  });
  return id;
}
