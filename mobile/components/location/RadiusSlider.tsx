import Slider from '@react-native-community/slider';
import { memo, useEffect, type KeyboardEvent, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { CORNER, GAP, MIN_TARGET } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import { usePalette } from '@/hooks/usePalette';
import { restRadius, slideRadius, useLiveRadius } from '@/store/liveRadius';
import { radiusScale, type RadiusScale } from '@/utils/radiusSteps';
import { fromKm, speakDistance, type DistanceUnit } from '@/utils/units';

const STOPS_A_PAGE = 5;
// Only the older name makes iOS treat a view as adjustable.
const SLIDER_ROLE =
  Platform.OS === 'web'
    ? ({ role: 'slider' } as const)
    : ({ accessibilityRole: 'adjustable' } as const);

const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** Where a key, a screen reader's action or a button takes the radius. */
function radiusAfter(command: string, scale: RadiusScale): number | undefined {
  const { stopsKm, index, shorterKm, longerKm } = scale;
  return {
    increment: longerKm,
    ArrowRight: longerKm,
    ArrowUp: longerKm,
    decrement: shorterKm,
    ArrowLeft: shorterKm,
    ArrowDown: shorterKm,
    PageUp: stopsKm[Math.min(index + STOPS_A_PAGE, stopsKm.length - 1)],
    PageDown: stopsKm[Math.max(index - STOPS_A_PAGE, 0)],
    Home: stopsKm[0],
    End: stopsKm[stopsKm.length - 1],
  }[command];
}

function adjust(command: string, unit: DistanceUnit): boolean {
  const km = radiusAfter(command, radiusScale(useLiveRadius.getState().km, unit));
  if (km !== undefined) slideRadius(km);
  return km !== undefined;
}

interface StepButtonProps {
  command: 'increment' | 'decrement';
  unit: DistanceUnit;
  atEnd: boolean;
}

const StepButton = memo(function StepButton({ command, unit, atEnd }: StepButtonProps) {
  const widens = command === 'increment';
  return (
    <GlyphButton
      icon={widens ? 'add' : 'remove'}
      label={widens ? 'Increase radius' : 'Decrease radius'}
      disabled={atEnd}
      onPress={() => adjust(command, unit)}
      style={{ backgroundColor: usePalette().brandTint }}
    />
  );
});

export function RadiusSlider(): ReactElement {
  const palette = usePalette();
  const unit = useDistanceUnit();
  const radiusKm = useLiveRadius(({ km }) => km);
  const { stopsKm, index, shorterKm, longerKm } = radiusScale(radiusKm, unit);
  const inUnit = (km = 0): number => Math.round(fromKm(km, unit));
  useEffect(() => restRadius, []);

  const onKeyDown = (event: KeyboardEvent): void => {
    if (adjust(event.key, unit)) event.preventDefault();
  };
  const slideTo = (position: number): void => {
    const km = stopsKm[Math.round(position) - 1];
    if (km !== undefined && km !== stopsKm[index]) slideRadius(km);
  };

  return (
    <View style={styles.row}>
      <StepButton command="decrement" unit={unit} atEnd={shorterKm === undefined} />
      {/* The library's slider would announce a stop's number, and has no keys on the web. */}
      <View
        accessible
        {...SLIDER_ROLE}
        aria-label="Search radius"
        aria-valuemin={inUnit(stopsKm[0])}
        aria-valuemax={inUnit(stopsKm[stopsKm.length - 1])}
        aria-valuenow={inUnit(radiusKm)}
        aria-valuetext={speakDistance(radiusKm, unit)}
        accessibilityActions={ADJUSTMENTS}
        onAccessibilityAction={({ nativeEvent }) => adjust(nativeEvent.actionName, unit)}
        {...(Platform.OS === 'web' && { tabIndex: 0, onKeyDown })}
        style={styles.track}
      >
        <View aria-hidden>
          <Slider
            testID="radius-track"
            // From 1, because the library takes a value of 0 for no value.
            minimumValue={1}
            maximumValue={stopsKm.length}
            step={1}
            value={index + 1}
            tapToSeek
            onValueChange={slideTo}
            onSlidingComplete={restRadius}
            minimumTrackTintColor={palette.brandText}
            maximumTrackTintColor={palette.controlEdge}
            thumbTintColor={palette.brandText}
            style={styles.slider}
          />
        </View>
      </View>
      <StepButton command="increment" unit={unit} atEnd={longerKm === undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
  track: { flex: 1, borderRadius: CORNER.control },
  slider: { height: MIN_TARGET },
});
