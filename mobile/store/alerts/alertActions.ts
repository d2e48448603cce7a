import { isPremiumNow, refreshEntitlement } from '@/store/paywall/entitlementStore';
import type { AlertDraft } from '@/utils/alerts/alert';
import { withDraft, withoutAlert, withRestored, withSwitch } from '@/utils/alerts/edits';
import { hasRoomFor } from '@/utils/alerts/limit';
import { criteriaKey } from '@/utils/search/criteria';
import { waitAtMost } from '@/utils/waitAtMost';
import { collectFor } from './alertCheck';
import { applyEdit, loadAlerts, runningAlerts, useAlertStore, type Edit } from './alertStore';

const LAST_LOOK_WAIT_MS = 3000;

/** `unreadable`: the stored alerts could not be read, so they could not be counted. */
type SaveOutcome = 'saved' | 'limit' | 'unreadable';

function fits(id: string | null, heldBefore: number): boolean {
  return hasRoomFor(id, useAlertStore.getState().alerts, isPremiumNow(), heldBefore);
}

/** The only way into the list. Nothing is awaited between the last count and the edit. */
async function admit(id: string, heldBefore: number, edit: Edit): Promise<SaveOutcome> {
  if (!(await loadAlerts())) return 'unreadable';
  // The cached entitlement may be older than a renewal.
  if (!fits(id, heldBefore)) await refreshEntitlement();
  if (!fits(id, heldBefore)) return 'limit';
  await applyEdit(edit);
  return 'saved';
}

/** Whether a new alert could be saved now. It only spares the user a form: saving counts again. */
export async function canAddAlert(): Promise<boolean> {
  if (!fits(null, 0)) await refreshEntitlement();
  return fits(null, 0);
}

/** Creates the alert `id`, or changes it. Saving one id twice gives one alert. */
export async function saveAlert(id: string, draft: AlertDraft): Promise<SaveOutcome> {
  const former = runningAlerts().find((alert) => alert.id === id);
  const outcome = await admit(id, 0, (state, context) => withDraft(state, id, draft, context));
  // What arrived for the former criteria since the last check may not match the new ones.
  if (former && criteriaKey(former.criteria) !== criteriaKey(draft.criteria)) {
    await waitAtMost(LAST_LOOK_WAIT_MS, collectFor([former]));
  }
  return outcome;
}

export function switchAlert(id: string, enabled: boolean): Promise<void> {
  return applyEdit((state, context) => withSwitch(state, id, enabled, context));
}

/** Gives the way to undo it, which the limit applies to like any other way in. */
export function deleteAlert(id: string): () => Promise<SaveOutcome> {
  const { alerts } = useAlertStore.getState();
  const index = alerts.findIndex((alert) => alert.id === id);
  const deleted = alerts[index];
  void applyEdit((state, context) => withoutAlert(state, id, context));
  return () =>
    admit(id, alerts.length, (state) => (deleted ? withRestored(state, deleted, index) : state));
}
