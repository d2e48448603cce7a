import { useEntitlementStore } from '@/store/paywall/entitlementStore';
import { grantsPremium } from '@/utils/paywall/entitlement';
import { useNow } from '@/hooks/shell/useNow';

export function usePremium(): boolean {
  const now = useNow();
  return useEntitlementStore((cached) => grantsPremium(cached, now));
}
