import { currentTime } from '@/services/clock';
import { getVehiclePage } from '@/services/repositories/vehicles';
import type { AlertCursor, VehicleAlert } from '@/utils/alerts/alert';
import type { EditContext } from '@/utils/alerts/edits';
import { selectRunning } from '@/utils/alerts/limit';
import { alertStateSchema, NO_ALERTS, upgradeAlerts, type AlertState } from '@/utils/alerts/state';
import { waitAtMost } from '@/utils/waitAtMost';
import { isPremiumNow, useEntitlementStore } from '@/store/paywall/entitlementStore';
import { createStoredStore } from '@/store/persistence';
import { refreshYards, useYardStore } from '@/store/location/yardStore';

/** A later answer would skip the vehicles that came in meanwhile; the time of the edit does not. */
const POSITION_WAIT_MS = 3000;

export const useAlertStore = createStoredStore<AlertState>({
  key: 'alerts',
  label: 'alerts',
  schema: alertStateSchema,
  initial: NO_ALERTS,
  upgrades: [upgradeAlerts],
});

export type Edit = (state: AlertState, context: EditContext) => AlertState;

const positioning = new Set<Promise<unknown>>();

/** Whether the alerts have been read. It waits for the entitlement too, which locks depend on. */
export async function loadAlerts(): Promise<boolean> {
  const [read] = await Promise.all([useAlertStore.whenLoaded(), useEntitlementStore.whenLoaded()]);
  return read;
}

export function runningAlerts(): VehicleAlert[] {
  return selectRunning(useAlertStore.getState(), isPremiumNow());
}

/** Resolves when each alert that was just started knows where it starts. */
export async function whenPositioned(): Promise<void> {
  while (positioning.size > 0) await Promise.all(positioning);
}

async function headPosition(): Promise<AlertCursor['position']> {
  await refreshYards();
  const { dataset_id } = useYardStore.getState();
  const { head_seq } = await getVehiclePage({ yard_ids: [] });
  return dataset_id === null ? null : { dataset_id, seq: head_seq };
}

async function moveToHead(cursor: AlertCursor): Promise<void> {
  const position = await waitAtMost(POSITION_WAIT_MS, headPosition());
  if (position === null) return;
  const start = { ...cursor, position };
  await useAlertStore.update(({ alerts }) => ({
    alerts: alerts.map((alert) =>
      alert.cursor === cursor ? { ...alert, start, cursor: start } : alert,
    ),
  }));
}

/** The edit shows at once. Alerts that it starts then get the server's newest position. */
export async function applyEdit(edit: Edit): Promise<void> {
  const cursor = { position: null, phone_time: Date.now() };
  const context = { premium: isPremiumNow(), now: currentTime(), cursor };
  const written = useAlertStore.update((state) => edit(state, context));
  if (useAlertStore.getState().alerts.some((alert) => alert.cursor === cursor)) {
    const moving = moveToHead(cursor);
    positioning.add(moving);
    await moving.finally(() => positioning.delete(moving));
  }
  await written;
}
