import type { Vehicle } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useIsBookmarked } from '@/hooks/saved/useIsBookmarked';
import { addBookmark, removeBookmarkWithUndo } from '@/store/saved/bookmarkStore';
import { vehicleTitle } from '@/utils/wording';

interface BookmarkButtonProps {
  vehicle: Vehicle;
  /** Among other cars, its name has to say which one it is for. */
  inList?: boolean;
}

export function BookmarkButton({ vehicle, inList }: BookmarkButtonProps): ReactElement {
  const saved = useIsBookmarked(vehicle.id);
  const title = vehicleTitle(vehicle);
  const labels = inList
    ? { add: `Bookmark ${title}`, remove: `Remove the bookmark of ${title}` }
    : { add: 'Bookmark this car', remove: 'Remove bookmark' };
  return (
    <GlyphButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? labels.remove : labels.add}
      onPress={() => (saved ? removeBookmarkWithUndo(vehicle.id) : addBookmark(vehicle))}
    />
  );
}
