import { useSavedStore } from '@/store/savedStore';

/** Redraws its caller only when this one car is bookmarked or let go. */
export function useIsSaved(vehicleId: string): boolean {
  return useSavedStore(({ saved }) => saved.some((bookmark) => bookmark.vehicle_id === vehicleId));
}
