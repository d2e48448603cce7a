import { FREE_ALERTS } from '@/constants/limits';
import type { VehicleAlert } from './alert';
import type { AlertState } from './state';

type AlertHolding = Pick<AlertState, 'alerts' | 'chosen_id'>;

/** `held`: it waits for Premium, or for the one free place. */
export type AlertStatus = 'on' | 'off' | 'held';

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

/** The one alert that may run without Premium: the chosen one, else the oldest that is on. */
export function freePlaceId({ alerts, chosen_id }: AlertHolding): string | null {
  return chosen_id ?? (alerts.find((alert) => alert.enabled) ?? alerts[0])?.id ?? null;
}

export function alertStatus(
  holding: AlertHolding,
  { id, enabled }: VehicleAlert,
  premium: boolean,
): AlertStatus {
  if (premium || id === freePlaceId(holding)) return enabled ? 'on' : 'off';
  return holding.alerts.length > FREE_ALERTS ? 'held' : 'off';
}

/** The alerts that are checked. */
export function selectRunning(holding: AlertHolding, premium: boolean): VehicleAlert[] {
  return holding.alerts.filter((alert) => alertStatus(holding, alert, premium) === 'on');
}

/** How a free user who holds `count` alerts can go on. */
export function describeAlertLimit(count: number): string {
  return count > FREE_ALERTS
    ? `You kept ${count} from Premium, and one can be on. Edit one of them, or go Premium to add more.`
    : 'Go Premium to add more, or edit or delete the one you have.';
}
