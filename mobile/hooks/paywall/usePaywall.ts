import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, useRef } from 'react';
import { isPremiumNow, refreshEntitlement } from '@/store/paywall/entitlementStore';
import { usePremium } from './usePremium';

/** The limit that the user ran into. */
export type PaywallReason = 'searches' | 'alerts';

type PaywallOpener = (reason: PaywallReason | null, carryOn?: () => void) => void;

/** `carryOn` runs when the calling screen is in front again, if the user is Premium by then. */
export function usePaywall(): PaywallOpener {
  const interrupted = useRef<(() => void) | undefined>(undefined);

  useFocusEffect(
    useCallback(() => {
      const carryOn = interrupted.current;
      interrupted.current = undefined;
      if (isPremiumNow()) carryOn?.();
    }, []),
  );

  return useCallback((reason, carryOn) => {
    interrupted.current = carryOn;
    // Unlike `push`, this opens one Paywall on a double tap.
    router.navigate({ pathname: '/paywall', params: reason ? { reason } : {} });
  }, []);
}

/** For the Paywall itself: why it is open. It goes back to what it interrupted once that is allowed. */
export function usePaywallVisit(): PaywallReason | undefined {
  const { reason } = useLocalSearchParams<{ reason?: PaywallReason }>();
  const premium = usePremium();
  useEffect(() => void refreshEntitlement(), []);
  useFocusEffect(
    useCallback(() => {
      if (premium && reason && router.canGoBack()) router.back();
    }, [premium, reason]),
  );
  return reason;
}
