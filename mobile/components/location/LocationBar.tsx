import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useLocationLifecycle } from '@/hooks/location/useLocationLifecycle';
import { usePalette } from '@/hooks/ui/usePalette';
import { useLocationStore } from '@/store/location/locationStore';
import { describePlace } from '@/utils/location/placeWording';
import { formatDistance } from '@/utils/location/units';
import { LocationSheet } from './LocationSheet';

/** Shows the location and the radius, and opens the sheet that changes them. */
export function LocationBar(): ReactElement {
  useLocationLifecycle();
  const palette = usePalette();
  const unit = useDistanceUnit();
  const { place, radiusKm } = useLocationStore();
  const [open, setOpen] = useState(false);
  const title = place ? describePlace(place) : 'Set your location';
  const detail = place ? `${formatDistance(radiusKm, unit)} radius` : 'To see how far each car is';
  return (
    <>
      <Tappable
        aria-label={place ? `Change location: ${title}, ${detail}` : `${title}, ${detail}`}
        onPress={() => setOpen(true)}
        style={[styles.bar, { backgroundColor: palette.card, borderColor: palette.hairline }]}
      >
        <Glyph name={place?.mode === 'device' ? 'navigate' : 'location'} color="brandText" />
        <View style={styles.words}>
          <AppText variant="strong">{title}</AppText>
          <AppText variant="note" color="inkMuted">
            {detail}
          </AppText>
        </View>
        <Glyph name="chevron-down" />
      </Tappable>
      {open && <LocationSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.sm,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.xs,
    borderWidth: 1,
    borderRadius: CORNER.control,
  },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: GAP.sm,
  },
});
