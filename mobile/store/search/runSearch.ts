import { randomUUID } from 'expo-crypto';
import { currentTime } from '@/services/clock';
import { isDeviceOffline } from '@/services/connection';
import { whenInForeground } from '@/services/foreground';
import { cacheNewSearch } from '@/store/results/listCache';
import { fetchFirstPage } from '@/store/results/resultList';
import { ApiFailure } from '@/utils/failure';
import { chargedDay } from '@/utils/limits/quota';
import { startingFilters } from '@/utils/results/filters';
import { isPremiumNow } from '@/store/paywall/entitlementStore';
import { useLocationStore } from '@/store/location/locationStore';
import { allowanceOn, refuseUnlessPremium, withReservation } from '@/store/limits/searchGate';
import { recordSearch, seenSeqs, type SearchRecord } from './searchStore';
import { syncUsage } from '@/store/limits/usageCopies';

export interface SearchRequest extends Pick<SearchRecord, 'kind' | 'criteria'> {
  /** What the user has already set, in place of the starting filters. */
  filters?: Partial<SearchRecord['filters']>;
}

async function fetchAndCommit(request: SearchRequest, signal?: AbortSignal): Promise<string> {
  const submittedAt = currentTime();
  const { place, radiusKm } = useLocationStore.getState();
  const { kind, criteria } = request;
  const filters = { ...startingFilters(criteria, place, radiusKm), ...request.filters };
  const id = randomUUID();
  const list = { id, criteria, filters, place, seen_seqs: seenSeqs(criteria) };
  const page = await fetchFirstPage(list, signal);

  const day = chargedDay(submittedAt, currentTime());
  // An app in the background may be killed before anyone has seen the results.
  await whenInForeground();
  // The reply may have corrected the date, or the server's copy of the count may have come in.
  if (allowanceOn(day) === 0) await refuseUnlessPremium();
  if (signal?.aborted) throw new ApiFailure('cancelled');

  // A yard that turns out to be empty or closed has no inventory to pay for.
  const counted = !isPremiumNow() && (kind === 'search' || page.total > 0);
  cacheNewSearch(list, page);
  const record = {
    id,
    kind,
    criteria,
    filters,
    started_at: currentTime(),
    head_seq: page.head_seq,
  };
  const saved = recordSearch(record, counted ? day : null);
  if (counted) void saved.then(() => syncUsage(day));
  return id;
}

/**
 * The one operation behind Search and Yard Inventory. It resolves to the search id, or throws an
 * `ApiFailure` or `SearchLimitReached`, and then it has cost nothing.
 */
export async function runSearch(request: SearchRequest, signal?: AbortSignal): Promise<string> {
  if (await isDeviceOffline()) throw new ApiFailure('offline');
  return withReservation(() => fetchAndCommit(request, signal));
}
