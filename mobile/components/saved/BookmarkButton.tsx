import type { Vehicle } from '@junkyard/contract';
import type { ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useIsSaved } from '@/hooks/useIsSaved';
import { addBookmark, removeBookmarkWithUndo } from '@/store/savedStore';

interface BookmarkButtonProps {
  vehicle: Vehicle;
}

export function BookmarkButton({ vehicle }: BookmarkButtonProps): ReactElement {
  const saved = useIsSaved(vehicle.id);
  return (
    <GlyphButton
      icon={saved ? 'bookmark' : 'bookmark-outline'}
      label={saved ? 'Remove bookmark' : 'Bookmark this car'}
      onPress={() => (saved ? removeBookmarkWithUndo(vehicle.id) : addBookmark(vehicle))}
    />
  );
}
