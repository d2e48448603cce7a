import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useDistanceUnit } from '@/hooks/useDistanceUnit';
import { useLiveRadius } from '@/store/liveRadius';
import { formatDistance } from '@/utils/units';

/** The slider's figure. It goes above the track, where a thumb does not hide it. */
export function RadiusValue(): ReactElement {
  const radiusKm = useLiveRadius(({ km }) => km);
  return (
    <AppText variant="title" color="brandText" aria-hidden style={styles.value}>
      {formatDistance(radiusKm, useDistanceUnit())}
    </AppText>
  );
}

const styles = StyleSheet.create({ value: { fontVariant: ['tabular-nums'] } });
