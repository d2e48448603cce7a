import { currentTime } from '@/services/clock';
import { localDay, searchesLeft } from '@/utils/limits/quota';
import { waitAtMost } from '@/utils/waitAtMost';
import {
  isPremiumNow,
  refreshEntitlement,
  useEntitlementStore,
} from '@/store/paywall/entitlementStore';
import { useSearchStore } from '@/store/search/searchStore';
import { syncSecureCopy } from './usageCopies';

const SECURE_READ_WAIT_MS = 300;

/** The day's free searches are spent, and the store knows of no subscription. */
export class SearchLimitReached extends Error {}

/** One for each search under way. Each resolves when its search has ended, either way. */
const reservations = new Set<Promise<unknown>>();

export function allowanceOn(day: string): number {
  return isPremiumNow() ? Infinity : searchesLeft(useSearchStore.getState().spent, day);
}

/** The cache may be behind a renewal or a purchase made elsewhere, so the store has the last word. */
export async function refuseUnlessPremium(): Promise<void> {
  await refreshEntitlement();
  if (!isPremiumNow()) throw new SearchLimitReached();
}

async function loadLimits(): Promise<void> {
  await Promise.all([useSearchStore.whenLoaded(), useEntitlementStore.whenLoaded()]);
  if (isPremiumNow()) return;
  // Both are read again each time: a browser's other tabs spend and buy too.
  void refreshEntitlement();
  await waitAtMost(SECURE_READ_WAIT_MS, syncSecureCopy());
}

/**
 * Runs `search` with one of today's searches set aside. When the last one is held by a search
 * under way, it waits to see whether that one spends it.
 */
export async function withReservation<Result>(search: () => Promise<Result>): Promise<Result> {
  await loadLimits();
  while (allowanceOn(localDay(currentTime())) <= reservations.size) {
    await (reservations.size > 0 ? Promise.race(reservations) : refuseUnlessPremium());
  }
  const running = search();
  const release = (): boolean => reservations.delete(reservation);
  const reservation: Promise<unknown> = running.then(release, release);
  reservations.add(reservation);
  return running;
}
