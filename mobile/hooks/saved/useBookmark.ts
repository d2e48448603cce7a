import type { Vehicle, Yard } from '@junkyard/contract';
import { useBookmarkStore } from '@/store/saved/bookmarkStore';

/** The stored copy of a bookmarked vehicle and its yard. */
export function useBookmark(
  vehicleId: string,
): { vehicle: Vehicle; yard: Yard | null; listed: boolean } | undefined {
  const bookmark = useBookmarkStore(({ saved }) =>
    saved.find((each) => each.vehicle_id === vehicleId),
  );
  return bookmark && { ...bookmark.snapshot, listed: bookmark.listed };
}
