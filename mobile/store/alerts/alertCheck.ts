import { create } from 'zustand';
import { readArrivals } from '@/services/alerts/arrivals';
import { currentTime } from '@/services/clock';
import { notifier } from '@/services/notifier';
import type { VehicleAlert } from '@/utils/alerts/alert';
import { applyFindings } from '@/utils/alerts/readings';
import { loadAlerts, runningAlerts, useAlertStore, whenPositioned } from './alertStore';
import { isPremiumNow, refreshEntitlement } from '@/store/paywall/entitlementStore';
import { refreshBookmarks } from '@/store/bookmarks/bookmarkStore';
import { refreshYards, useYardStore } from '@/store/location/yardStore';

/** Leaves a background run the time to save and send what it has read. */
const READING_MS = 20_000;

/** Reads what has arrived for `alerts`, and puts the notices in the outbox. */
export async function collectFor(
  alerts: readonly VehicleAlert[],
  signal?: AbortSignal,
): Promise<void> {
  const phoneTime = Date.now();
  const { yards, dataset_id: datasetId } = useYardStore.getState();
  if (datasetId === null) return;
  const attempts = await Promise.all(alerts.map((alert) => readArrivals(alert, datasetId, signal)));
  const readings = attempts.flatMap(({ reading }) => reading ?? []);
  const moment = { premium: isPremiumNow(), now: currentTime(), phoneTime };
  await useAlertStore.update((state) =>
    applyFindings(state, { readings, datasetId, yards, ...moment }),
  );
  const failure = attempts.find((attempt) => attempt.failure)?.failure;
  if (failure) throw failure;
}

async function collectMatches(signal: AbortSignal): Promise<void> {
  await refreshYards();
  // After a reply, which may correct the clock that the entitlement is dated by.
  await refreshEntitlement();
  await whenPositioned();
  await collectFor(runningAlerts(), signal);
}

export function markSent(noticeId: string): Promise<boolean> {
  return useAlertStore.update(({ outbox }) => ({
    outbox: outbox.filter(({ id }) => id !== noticeId),
  }));
}

/**
 * A notice is saved before it is sent, and leaves the outbox only after. With storage full it is
 * sent all the same: it may then come twice, which costs less than a missed vehicle.
 */
async function drainOutbox(): Promise<void> {
  const { outbox } = useAlertStore.getState();
  if (outbox.length === 0) return;
  const saved = await useAlertStore.update(() => ({}));
  // Held back until notifications are allowed, they would all come at once, and stale.
  const allowed = (await notifier.getPermission()) === 'granted';
  for (const { id, title, body, vehicle_id, caution } of outbox) {
    if (allowed) await notifier.notify(title, body, vehicle_id, id, caution);
    await markSent(id);
  }
  if (!saved) throw new Error('The alerts could not be saved');
}

async function runCheck(): Promise<void> {
  if (!(await loadAlerts())) throw new Error('The alerts could not be read');
  const reading = new AbortController();
  const timer = setTimeout(() => reading.abort(), READING_MS);
  try {
    const { alerts } = useAlertStore.getState();
    if (alerts.some((alert) => alert.enabled)) await collectMatches(reading.signal);
  } finally {
    clearTimeout(timer);
    await drainOutbox();
  }
}

/** How the last check ended, whoever started it. A new check clears it. */
export const useLastCheck = create(() => ({ failed: false }));

let latest = Promise.resolve(true);
let waiting: Promise<boolean> | null = null;

/**
 * Checks the running alerts and notifies; resolves to whether all of it succeeded. Calls made
 * during a check share the next one, since this one may have read before their vehicle came in.
 */
export function checkAlerts(): Promise<boolean> {
  waiting ??= latest = latest.then(async () => {
    waiting = null;
    useLastCheck.setState({ failed: false });
    await runCheck().catch(() => useLastCheck.setState({ failed: true }));
    return !useLastCheck.getState().failed;
  });
  return waiting;
}

/** What runs at launch, on foreground and in the background. Resolves to whether all succeeded. */
export async function checkAlertsAndBookmarks(): Promise<boolean> {
  const [alerts, bookmarks] = await Promise.allSettled([checkAlerts(), refreshBookmarks()]);
  return alerts.status === 'fulfilled' && alerts.value && bookmarks.status === 'fulfilled';
}
