import type { ReactElement } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Sheet } from '@/components/ui/Sheet';
import { useLocateDevice } from '@/hooks/location/useLocateDevice';
import { usePlaceFinding } from '@/hooks/location/usePlaceFinding';
import type { PositionFailure } from '@/services/location/devicePosition';
import { setPlace, useLocationStore } from '@/store/location/locationStore';
import { CurrentPlace } from './CurrentPlace';
import { PlaceFinder } from './PlaceFinder';
import { PositionNotice } from './PositionNotice';

interface LocationSheetProps {
  onClose: () => void;
  /** For a screen that needs only a place: starts in the text field, and closes once one is set. */
  closeWhenSet?: boolean;
  /** Why "Use my location" has just failed on the screen below. */
  failure?: PositionFailure;
}

/** Changes the location and the radius. It is open for as long as it is mounted. */
export function LocationSheet({
  onClose,
  closeWhenSet,
  failure,
}: LocationSheetProps): ReactElement {
  const place = useLocationStore((state) => state.place);
  const locator = useLocateDevice(failure);
  const finish = (): void => {
    locator.clearFailure();
    if (closeWhenSet) onClose();
  };
  const finder = usePlaceFinding((picked) => {
    setPlace({ ...picked, mode: 'manual' });
    finish();
  });
  // Text left in the field is the place that the user means.
  const done = (): void => (finder.text.trim() === '' ? onClose() : finder.submit(onClose));
  return (
    <Sheet title="Location" onClose={onClose} onDone={done}>
      <PlaceFinder autoFocus={closeWhenSet === true || locator.failure !== null} finder={finder}>
        {locator.failure && <PositionNotice failure={locator.failure} />}
        <ActionButton
          variant={place ? 'outlined' : 'filled'}
          icon="navigate"
          label="Use my location"
          busy={locator.locating}
          onPress={() => void locator.locate().then((failed) => failed ?? finish())}
        />
        {place && <CurrentPlace place={place} />}
      </PlaceFinder>
      <AppText variant="small" color="inkMuted">
        Your location is stored only on this device. Place names are from GeoNames (CC BY 4.0).
      </AppText>
    </Sheet>
  );
}
