import { FREE_ALERTS } from '@/constants/limits';
import type { VehicleAlert } from './alert';

interface AlertHolding {
  /** Oldest first. */
  alerts: VehicleAlert[];
  /** The alert that a user without Premium last switched. */
  chosen_id: string | null;
}

/**
 * Whether the alert `id`, or with null a new one, may be in the list. `heldBefore` lets an undo
 * go back to what a former subscriber had, and never beyond it.
 */
export function hasRoomFor(
  id: string | null,
  alerts: readonly VehicleAlert[],
  premium: boolean,
  heldBefore: number = 0,
): boolean {
  if (premium || alerts.some((alert) => alert.id === id)) return true;
  return alerts.length < Math.max(FREE_ALERTS, heldBefore);
}

/** Without Premium all but one are locked: the chosen one, else the oldest that is on. */
export function isAlertLocked(holding: AlertHolding, id: string, premium: boolean): boolean {
  if (premium) return false;
  const { alerts, chosen_id } = holding;
  const free =
    alerts.find((alert) => alert.id === chosen_id) ??
    alerts.find((alert) => alert.enabled) ??
    alerts[0];
  return id !== free?.id;
}

/** The alerts that are checked: on, and not locked. */
export function selectRunning(holding: AlertHolding, premium: boolean): VehicleAlert[] {
  return holding.alerts.filter(
    (alert) => alert.enabled && !isAlertLocked(holding, alert.id, premium),
  );
}
