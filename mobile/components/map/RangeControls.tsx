import { useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { LocationSheet } from '@/components/location/LocationSheet';
import { RadiusSlider } from '@/components/location/RadiusSlider';
import { RadiusValue } from '@/components/location/RadiusValue';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Tappable } from '@/components/ui/Tappable';
import { GAP, MIN_TARGET, textWidth } from '@/constants/theme';
import { useLocateDevice } from '@/hooks/location/useLocateDevice';
import { usePalette } from '@/hooks/ui/usePalette';
import type { UserPlace } from '@/store/location/locationStore';
import { describePlace } from '@/utils/location/placeWording';

/** The place and the slider, or the two ways to set a place. */
export function RangeControls({ place }: { place: UserPlace | null }): ReactElement {
  const palette = usePalette();
  const { locate, locating, failure, clearFailure } = useLocateDevice();
  const [typing, setTyping] = useState(false);
  const closeSheet = (): void => {
    setTyping(false);
    clearFailure();
  };

  return (
    <View style={styles.controls}>
      {place ? (
        <>
          <View style={styles.row}>
            {locating ? (
              <ActivityIndicator
                aria-label="Finding you"
                color={palette.brandText}
                style={styles.spinner}
              />
            ) : (
              <GlyphButton
                icon={place.mode === 'device' ? 'navigate' : 'navigate-outline'}
                label="Use my location"
                onPress={() => void locate()}
              />
            )}
            <Tappable
              aria-label={`Change location: ${describePlace(place)}`}
              onPress={() => setTyping(true)}
              style={styles.place}
            >
              <AppText variant="cardTitle" style={styles.name}>
                {describePlace(place)}
              </AppText>
              <Glyph name="chevron-down" size={16} />
            </Tappable>
            <RadiusValue />
          </View>
          <RadiusSlider />
        </>
      ) : (
        <>
          <AppText color="inkSoft">Set your location to choose a radius.</AppText>
          <View style={[styles.row, styles.choices]}>
            <ActionButton
              icon="navigate"
              label="Use my location"
              busy={locating}
              onPress={() => void locate()}
              style={styles.choice}
            />
            <ActionButton
              variant="outlined"
              icon="search"
              label="Enter a place"
              onPress={() => setTyping(true)}
              style={styles.choice}
            />
          </View>
        </>
      )}
      {(typing || failure) && (
        <LocationSheet closeWhenSet failure={failure ?? undefined} onClose={closeSheet} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: GAP.lg, paddingBottom: GAP.md },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: GAP.sm },
  spinner: { width: MIN_TARGET, height: MIN_TARGET },
  place: {
    flexGrow: 1,
    flexBasis: textWidth(100),
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP.xs,
  },
  name: { flexShrink: 1 },
  choices: { rowGap: GAP.xs, marginTop: GAP.sm },
  choice: { flexGrow: 1, paddingHorizontal: GAP.xs },
});
