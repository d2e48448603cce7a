import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTrailingRadius } from '@/hooks/location/useTrailingRadius';
import { restRadius } from '@/store/location/liveRadius';
import { radiusScale } from '@/utils/location/radiusSteps';
import type { DistanceUnit } from '@/utils/location/units';
import { adjustRadius } from './radiusControl';
import { RadiusTrack } from './RadiusTrack';

interface StepButtonProps {
  command: 'increment' | 'decrement';
  unit: DistanceUnit;
}

function StepButton({ command, unit }: StepButtonProps): ReactElement {
  const widens = command === 'increment';
  const atEnd = useTrailingRadius(
    (km) => radiusScale(km, unit)[widens ? 'longerKm' : 'shorterKm'] === undefined,
  );
  return (
    <GlyphButton
      icon={widens ? 'add' : 'remove'}
      label={widens ? 'Increase radius' : 'Decrease radius'}
      repeatable
      disabled={atEnd}
      onPress={() => adjustRadius(command, unit)}
      style={{ backgroundColor: usePalette().brandTint }}
    />
  );
}

export function RadiusSlider(): ReactElement {
  const unit = useDistanceUnit();
  useEffect(() => restRadius, []);
  return (
    <View style={styles.row}>
      <StepButton command="decrement" unit={unit} />
      <RadiusTrack unit={unit} />
      <StepButton command="increment" unit={unit} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: GAP.sm },
});
