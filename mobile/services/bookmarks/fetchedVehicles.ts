import type { Vehicle } from '@junkyard/contract';

type Listener = (vehicles: readonly Vehicle[]) => void;

const listeners = new Set<Listener>();

/** Call it with the vehicles of every reply, so that stored copies of them stay current. */
export function announceFetched(vehicles: readonly Vehicle[]): void {
  listeners.forEach((listener) => listener(vehicles));
}

export function onVehiclesFetched(listener: Listener): void {
  listeners.add(listener);
}
