import { useEntitlementStore } from '@/store/entitlementStore';
import { grantsPremium } from '@/utils/entitlement';
import { useNow } from './useNow';

export function usePremium(): boolean {
  const now = useNow();
  return useEntitlementStore((cached) => grantsPremium(cached, now));
}
