import type { Vehicle, Yard } from '@junkyard/contract';
import { useBookmarkStore } from '@/store/bookmarks/bookmarkStore';

interface BookmarkView {
  vehicle: Vehicle;
  yard: Yard | null;
  listed: boolean;
}

/** The stored copy of a bookmarked vehicle and its yard. */
export function useBookmark(vehicleId: string): BookmarkView | undefined {
  const bookmark = useBookmarkStore(({ bookmarks }) =>
    bookmarks.find(({ id }) => id === vehicleId),
  );
  const yard = useBookmarkStore(({ yards }) => bookmark && yards[bookmark.vehicle.yard_id]) ?? null;
  if (!bookmark) return undefined;
  return { vehicle: bookmark.vehicle, yard, listed: bookmark.listed && yard?.active !== false };
}

/** Redraws its caller only when this one vehicle is bookmarked or let go. */
export function useIsBookmarked(vehicleId: string): boolean {
  return useBookmarkStore(({ bookmarks }) => bookmarks.some(({ id }) => id === vehicleId));
}
