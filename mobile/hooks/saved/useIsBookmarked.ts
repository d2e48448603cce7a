import { useBookmarkStore } from '@/store/saved/bookmarkStore';

/** Redraws its caller only when this one car is bookmarked or let go. */
export function useIsBookmarked(vehicleId: string): boolean {
  return useBookmarkStore(({ saved }) =>
    saved.some((bookmark) => bookmark.vehicle_id === vehicleId),
  );
}
