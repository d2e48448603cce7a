import { memo, type ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { VehicleCard } from '@/components/vehicle/VehicleCard';
import { useBookmark } from '@/hooks/bookmarks/useBookmark';
import { removeBookmarkWithUndo } from '@/store/bookmarks/bookmarkStore';
import { vehicleTitle } from '@/utils/wording';

interface BookmarkRowProps {
  id: string;
  now: number;
}

const REMOVE_ACTION = [{ name: 'remove', label: 'Remove bookmark' }];

export const BookmarkRow = memo(function BookmarkRow({
  id,
  now,
}: BookmarkRowProps): ReactElement | null {
  const bookmark = useBookmark(id);
  if (!bookmark) return null;
  const { vehicle } = bookmark;
  const remove = (): void => removeBookmarkWithUndo(id);
  return (
    <SwipeRow onRemove={remove} testID="saved-row">
      <VehicleCard
        {...bookmark}
        now={now}
        accessibilityActions={REMOVE_ACTION}
        onAccessibilityAction={remove}
        action={
          <GlyphButton
            icon="trash-outline"
            color="inkMuted"
            label={`Remove ${vehicleTitle(vehicle)}`}
            onPress={remove}
          />
        }
      />
    </SwipeRow>
  );
});
