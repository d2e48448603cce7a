import { create } from 'zustand';
import { setRadius, useLocationStore } from './locationStore';

const REST_MS = 350;

/**
 * The radius under the user's finger. It becomes the stored radius once it rests, so a drag
 * redraws only what follows it live, and neither writes to storage nor reloads a list.
 */
export const useLiveRadius = create(() => ({
  km: useLocationStore.getState().radiusKm,
  isSliding: false,
}));

let restTimer: ReturnType<typeof setTimeout> | undefined;

useLocationStore.subscribe(({ radiusKm }, before) => {
  if (radiusKm !== before.radiusKm) useLiveRadius.setState({ km: radiusKm });
});

export function slideRadius(km: number): void {
  useLiveRadius.setState({ km, isSliding: true });
  clearTimeout(restTimer);
  // Not left to the end of the drag: a screen reader moves the slider without one.
  restTimer = setTimeout(restRadius, REST_MS);
}

export function restRadius(): void {
  if (restTimer === undefined) return;
  clearTimeout(restTimer);
  restTimer = undefined;
  setRadius(useLiveRadius.getState().km);
  useLiveRadius.setState({ isSliding: false });
}
