import { memo, type ReactElement } from 'react';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { SwipeRow } from '@/components/ui/SwipeRow';
import { VehicleCard } from '@/components/vehicle/VehicleCard';
import { removeBookmarkWithUndo, type SavedVehicle } from '@/store/saved/bookmarkStore';
import { vehicleTitle } from '@/utils/wording';

interface SavedRowProps {
  bookmark: SavedVehicle;
  now: number;
}

const REMOVE_ACTION = [{ name: 'remove', label: 'Remove bookmark' }];

export const SavedRow = memo(function SavedRow({ bookmark, now }: SavedRowProps): ReactElement {
  const { vehicle, yard } = bookmark.snapshot;
  const remove = (): void => removeBookmarkWithUndo(vehicle.id);
  return (
    <SwipeRow onRemove={remove} testID="saved-row">
      <VehicleCard
        vehicle={vehicle}
        yard={yard}
        now={now}
        listed={bookmark.listed}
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
