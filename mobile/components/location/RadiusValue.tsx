import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { formatDistance } from '@/utils/location/units';
import { RadiusText } from './RadiusText';

/** The slider's figure. It goes above the track, where a thumb does not hide it. */
export function RadiusValue(): ReactElement {
  const unit = useDistanceUnit();
  return (
    <AppText variant="title" color="brandText" aria-hidden style={styles.value}>
      <RadiusText describe={(km) => formatDistance(km, unit)} />
    </AppText>
  );
}

const styles = StyleSheet.create({ value: { fontVariant: ['tabular-nums'] } });
