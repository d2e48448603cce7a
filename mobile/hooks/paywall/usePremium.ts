import { useEntitlementStore, useStoreContact } from '@/store/paywall/entitlementStore';
import { grantsPremium } from '@/utils/paywall/entitlement';
import { useNow } from '@/hooks/shell/useNow';

export function usePremium(): boolean {
  const now = useNow();
  return useEntitlementStore((cached) => grantsPremium(cached, now));
}

/** When the store last confirmed a subscription that is now off for want of an answer, or null. */
export function useUnconfirmedSince(): number | null {
  const confirmedAt = useEntitlementStore((cached) => (cached.premium ? cached.checked_at : null));
  const unanswered = useStoreContact((contact) => contact.unanswered);
  return !usePremium() && unanswered && confirmedAt !== null ? Date.parse(confirmedAt) : null;
}
