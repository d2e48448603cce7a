import type { AlertCursor, AlertDraft, VehicleAlert } from './alert';
import { selectRunning } from './limit';
import type { AlertState } from './state';
import { criteriaKey } from '@/utils/search/criteria';

/** What an edit needs to know of the moment when it is made. */
export interface EditContext {
  premium: boolean;
  now: number;
  /** For each alert that starts to watch with this edit. */
  cursor: AlertCursor;
}

function changeAlert(state: AlertState, id: string, change: Partial<VehicleAlert>): AlertState {
  const alerts = state.alerts.map((alert) => (alert.id === id ? { ...alert, ...change } : alert));
  return { ...state, alerts };
}

/** An alert that the user sets running watches from now, not from when it last ran. */
function restartResumed(before: AlertState, after: AlertState, context: EditContext): AlertState {
  const ran = selectRunning(before, context.premium).map(({ id }) => id);
  return selectRunning(after, context.premium)
    .filter(({ id }) => !ran.includes(id))
    .reduce((state, { id }) => changeAlert(state, id, { cursor: context.cursor }), after);
}

export function withDraft(
  state: AlertState,
  id: string,
  draft: AlertDraft,
  { now, cursor }: EditContext,
): AlertState {
  const fields = { name: draft.name.trim(), criteria: draft.criteria };
  const stored = state.alerts.find((alert) => alert.id === id);
  if (stored) {
    const sameCars = criteriaKey(stored.criteria) === criteriaKey(draft.criteria);
    return changeAlert(state, id, sameCars ? fields : { ...fields, cursor, last_match_at: null });
  }
  const history = { created_at: now, last_checked_at: null, last_match_at: null };
  return {
    ...state,
    alerts: [...state.alerts, { id, ...fields, enabled: true, cursor, ...history }],
  };
}

/** Without Premium, the alert that is switched takes the one free place. */
export function withSwitch(
  state: AlertState,
  id: string,
  enabled: boolean,
  context: EditContext,
): AlertState {
  const chosen_id = context.premium ? null : id;
  return restartResumed(state, { ...changeAlert(state, id, { enabled }), chosen_id }, context);
}

export function withoutAlert(state: AlertState, id: string, context: EditContext): AlertState {
  const alerts = state.alerts.filter((alert) => alert.id !== id);
  return restartResumed(state, { ...state, alerts }, context);
}

export function withRestored(state: AlertState, alert: VehicleAlert, index: number): AlertState {
  const others = state.alerts.filter(({ id }) => id !== alert.id);
  return { ...state, alerts: [...others.slice(0, index), alert, ...others.slice(index)] };
}
