import { useEffect } from 'react';
import { onClockCorrected } from '@/services/clock';
import { watchConnection } from '@/services/connection';
import { onForeground, whenInForeground } from '@/services/foreground';
import { showToast } from '@/services/toast';
import { refreshEntitlement, useEntitlementStore } from '@/store/paywall/entitlementStore';
import { syncUsage } from '@/store/limits/usageCopies';
import { describeStart } from '@/utils/paywall/entitlement';

const RECHECK_EVERY_MS = 3_600_000;

function catchUp(): void {
  void refreshEntitlement();
  void syncUsage();
}

/** However Premium started, and whichever screen is in front, the user is told in words. */
async function announcePremium(): Promise<void> {
  await whenInForeground();
  const cached = useEntitlementStore.getState();
  if (!cached.unannounced) return;
  showToast(describeStart(cached));
  await useEntitlementStore.update(() => ({ unannounced: false }));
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

  const unannounced = useEntitlementStore((cached) => cached.unannounced);
  useEffect(() => {
    if (unannounced) void announcePremium();
  }, [unannounced]);
}
