import Slider from '@react-native-community/slider';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MIN_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { restRadius, useLiveRadius } from '@/store/location/liveRadius';
import { radiusScale } from '@/utils/location/radiusSteps';
import type { DistanceUnit } from '@/utils/location/units';
import { adjustRadius, RADIUS_LABEL, slideToStop, spokenRadius } from './radiusControl';

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** The phone's own slider. By itself it would announce a stop's number, so a view speaks for it. */
export function RadiusTrack({ unit }: { unit: DistanceUnit }): ReactElement {
  const palette = usePalette();
  const radiusKm = useLiveRadius(({ km }) => km);
  const scale = radiusScale(radiusKm, unit);
  return (
    <View
      accessible
      // Only the older name makes iOS treat a view as adjustable.
      accessibilityRole="adjustable"
      aria-label={RADIUS_LABEL}
      {...spokenRadius(radiusKm, scale, unit)}
      accessibilityActions={ADJUSTMENTS}
      onAccessibilityAction={({ nativeEvent }) => adjustRadius(nativeEvent.actionName, unit)}
      style={styles.track}
    >
      <View aria-hidden>
        <Slider
          testID="radius-track"
          // From 1, because the library takes a value of 0 for no value.
          minimumValue={1}
          maximumValue={scale.stopsKm.length}
          step={1}
          value={scale.index + 1}
          tapToSeek
          onValueChange={(position) => slideToStop(position - 1, scale)}
          onSlidingComplete={restRadius}
          minimumTrackTintColor={palette.brandText}
          maximumTrackTintColor={palette.controlEdge}
          thumbTintColor={palette.brandText}
          style={styles.slider}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ track: { flex: 1 }, slider: { height: MIN_TARGET } });
