import { currentTime } from '@/services/clock';
import { getVehiclePage } from '@/services/repositories/vehicles';
import type { AlertCursor, AlertDraft, VehicleAlert } from '@/utils/alerts/alert';
import {
  withDraft,
  withoutAlert,
  withRestored,
  withSwitch,
  type EditContext,
} from '@/utils/alerts/edits';
import { hasRoomFor, selectRunning } from '@/utils/alerts/limit';
import { alertStateSchema, NO_ALERTS, type AlertState } from '@/utils/alerts/state';
import { waitAtMost } from '@/utils/waitAtMost';
import {
  isPremiumNow,
  refreshEntitlement,
  useEntitlementStore,
} from '@/store/paywall/entitlementStore';
import { createStoredStore } from '@/store/persistence';
import { refreshYards, useYardStore } from '@/store/location/yardStore';

/** A later answer would skip the cars that came in meanwhile; the time of the edit does not. */
const POSITION_WAIT_MS = 3000;

export const useAlertStore = createStoredStore<AlertState>({
  key: 'alerts',
  label: 'alerts',
  schema: alertStateSchema,
  initial: NO_ALERTS,
});

/** `unreadable`: the stored alerts could not be read, so they could not be counted. */
export type SaveOutcome = 'saved' | 'limit' | 'unreadable';

type Edit = (state: AlertState, context: EditContext) => AlertState;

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
  await useAlertStore.update(({ alerts }) => ({
    alerts: alerts.map((alert) =>
      alert.cursor === cursor ? { ...alert, cursor: { ...cursor, position } } : alert,
    ),
  }));
}

/** The edit shows at once. Alerts that it starts then get the server's newest position. */
async function apply(edit: Edit): Promise<void> {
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

function fits(id: string | null, heldBefore: number): boolean {
  return hasRoomFor(id, useAlertStore.getState().alerts, isPremiumNow(), heldBefore);
}

/** The only way into the list. Nothing is awaited between the last count and the edit. */
async function admit(id: string, heldBefore: number, edit: Edit): Promise<SaveOutcome> {
  if (!(await loadAlerts())) return 'unreadable';
  // The cached entitlement may be older than a renewal.
  if (!fits(id, heldBefore)) await refreshEntitlement();
  if (!fits(id, heldBefore)) return 'limit';
  await apply(edit);
  return 'saved';
}

/** Whether a new alert could be saved now. It only spares the user a form: saving counts again. */
export async function canAddAlert(): Promise<boolean> {
  if (!fits(null, 0)) await refreshEntitlement();
  return fits(null, 0);
}

/** Creates the alert `id`, or changes it. Saving one id twice gives one alert. */
export function saveAlert(id: string, draft: AlertDraft): Promise<SaveOutcome> {
  return admit(id, 0, (state, context) => withDraft(state, id, draft, context));
}

export function switchAlert(id: string, enabled: boolean): Promise<void> {
  return apply((state, context) => withSwitch(state, id, enabled, context));
}

/** Gives the way to undo it, which the limit applies to like any other way in. */
export function deleteAlert(id: string): () => Promise<SaveOutcome> {
  const { alerts } = useAlertStore.getState();
  const index = alerts.findIndex((alert) => alert.id === id);
  const deleted = alerts[index];
  void apply((state, context) => withoutAlert(state, id, context));
  return () =>
    admit(id, alerts.length, (state) => (deleted ? withRestored(state, deleted, index) : state));
}
