import type { Vehicle } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useIsBookmarked } from '@/hooks/bookmarks/useBookmark';
import { addBookmark, removeBookmarkWithUndo } from '@/store/bookmarks/bookmarkStore';
import { vehicleTitle } from '@/utils/wording';

interface BookmarkButtonProps {
  vehicle: Vehicle;
  /** Among other vehicles, its name has to say which one it is for. */
  inList?: boolean;
}

export function BookmarkButton({ vehicle, inList }: BookmarkButtonProps): ReactElement {
  const bookmarked = useIsBookmarked(vehicle.id);
  const title = vehicleTitle(vehicle);
  const labels = inList
    ? { add: `Bookmark ${title}`, remove: `Remove the bookmark of ${title}` }
    : { add: 'Bookmark this car', remove: 'Remove bookmark' };
  return (
    <GlyphButton
      icon={bookmarked ? 'bookmark' : 'bookmark-outline'}
      label={bookmarked ? labels.remove : labels.add}
      onPress={() => (bookmarked ? removeBookmarkWithUndo(vehicle.id) : addBookmark(vehicle))}
    />
  );
}
