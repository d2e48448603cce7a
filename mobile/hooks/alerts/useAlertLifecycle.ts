import { onlineManager } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useEffect } from 'react';
import { scheduleBackgroundTask } from '@/services/backgroundTask';
import { onForeground } from '@/services/foreground';
import { notifier } from '@/services/notifier';
import { checkAlertsAndBookmarks, markSent } from '@/store/alerts/alertCheck';
import { useBookmarkStore } from '@/store/bookmarks/bookmarkStore';
import { loadAlerts, useAlertStore } from '@/store/alerts/alertStore';
import { vehicleHref } from '@/utils/vehicle/link';

const CHECK_EVERY_MS = 15 * 60_000;

/** Checks alerts and bookmarks while the app is in front, and opens what a notification is about. */
export function useAlertLifecycle(): void {
  useEffect(() => {
    const check = (): void => void checkAlertsAndBookmarks();
    check();
    const timer = setInterval(check, CHECK_EVERY_MS);
    const stopOnReconnect = onlineManager.subscribe((online) => online && check());
    const stops = [onForeground(check), stopOnReconnect, () => clearInterval(timer)];
    return () => stops.forEach((stop) => stop());
  }, []);

  const hasAlerts = useAlertStore(({ alerts }) => alerts.some((alert) => alert.enabled));
  const hasBookmarks = useBookmarkStore(({ bookmarks }) => bookmarks.length > 0);
  const watching = hasAlerts || hasBookmarks;
  useEffect(() => {
    // Data that could not be read is no reason to stop the task. If scheduling fails,
    // Settings shows no run, and the next launch tries again.
    Promise.all([loadAlerts(), useBookmarkStore.whenLoaded()])
      .then((read) =>
        watching || read.every(Boolean) ? scheduleBackgroundTask(watching) : undefined,
      )
      .catch(() => undefined);
  }, [watching]);

  const router = useRouter();
  useEffect(
    () =>
      notifier.onTap(({ id, vehicleId }) => {
        // A kill may have come between sending it and recording that.
        void markSent(id);
        router.push(
          vehicleId === null
            ? { pathname: '/matches/[id]', params: { id } }
            : vehicleHref(vehicleId),
        );
      }),
    [router],
  );
}
