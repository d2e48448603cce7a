import type { AlertCursor, AlertDraft, VehicleAlert } from './alert';
import { freePlaceId, selectRunning } from './limit';
import type { AlertState } from './state';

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

/** A changed alert keeps its cursor, so what arrived since its last check is still reported. */
export function withDraft(
  state: AlertState,
  id: string,
  draft: AlertDraft,
  { premium, now, cursor }: EditContext,
): AlertState {
  const fields = { name: draft.name.trim(), criteria: draft.criteria };
  if (state.alerts.some((alert) => alert.id === id)) return changeAlert(state, id, fields);
  const history = { created_at: now, last_checked_at: null, last_match_at: null };
  const alert = { id, ...fields, enabled: true, start: cursor, cursor, ...history };
  return { ...state, alerts: [...state.alerts, alert], chosen_id: premium ? null : id };
}

/**
 * Without Premium, the alert that is switched takes the one free place. One that this sets running
 * watches from now, not from when it last ran.
 */
export function withSwitch(
  state: AlertState,
  id: string,
  enabled: boolean,
  { premium, cursor }: EditContext,
): AlertState {
  const ran = selectRunning(state, premium).some((alert) => alert.id === id);
  const change = enabled && !ran ? { enabled, start: cursor, cursor } : { enabled };
  return { ...changeAlert(state, id, change), chosen_id: premium ? null : id };
}

/** The free place stays with the alert that has it, deleted or not, so no other starts by itself. */
export function withoutAlert(state: AlertState, id: string, { premium }: EditContext): AlertState {
  const alerts = state.alerts.filter((alert) => alert.id !== id);
  return { ...state, alerts, chosen_id: premium ? null : freePlaceId(state) };
}

export function withRestored(state: AlertState, alert: VehicleAlert, index: number): AlertState {
  const others = state.alerts.filter(({ id }) => id !== alert.id);
  return { ...state, alerts: [...others.slice(0, index), alert, ...others.slice(index)] };
}
