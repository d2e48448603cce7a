import { useEffect } from 'react';
import { onClockCorrected } from '@/services/clock';
import { watchConnection } from '@/services/connection';
import { onForeground } from '@/services/foreground';
import { refreshEntitlement } from '@/store/paywall/entitlementStore';
import { syncUsage } from '@/store/limits/usageCopies';

const RECHECK_EVERY_MS = 3_600_000;

function catchUp(): void {
  void refreshEntitlement();
  void syncUsage();
}

/** Keeps the entitlement and the search count current while the app runs. Call it once. */
export function useLimitsLifecycle(): void {
  useEffect(() => {
    catchUp();
    let wasOffline = false;
    const timer = setInterval(catchUp, RECHECK_EVERY_MS);
    const stops = [
      () => clearInterval(timer),
      onForeground(catchUp),
      onClockCorrected(catchUp),
      watchConnection((offline) => {
        if (wasOffline && !offline) catchUp();
        wasOffline = offline;
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, []);
}
