import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '@/components/ui/Notice';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useTrailingRadius } from '@/hooks/location/useTrailingRadius';
import { setRadius, useLocationStore } from '@/store/location/locationStore';
import { nearestMatchBeyond, type MapYard } from '@/utils/map/mapYards';
import { describeBeyond } from '@/utils/location/placeWording';
import { radiusReaching } from '@/utils/location/radiusSteps';
import { formatDistance } from '@/utils/location/units';

interface NearestMatchProps {
  entries: readonly MapYard[];
  onOpen: (entry: MapYard) => void;
}

/** With no match in range: how far the nearest one is, and one tap to reach it. */
export function NearestMatch({ entries, onOpen }: NearestMatchProps): ReactElement | null {
  const unit = useDistanceUnit();
  const nearest = useTrailingRadius((km) => nearestMatchBeyond(entries, km));
  const radiusKm = useLocationStore((state) => state.radiusKm);
  const isLimited = entries.some(({ matching }) => matching === null);

  if (entries.length > 0 && entries.every(({ matching }) => !matching)) {
    const text = isLimited
      ? 'No match at the yards that you chose. The others were not searched.'
      : 'No yard has a match right now, at any distance.';
    return (
      <View style={styles.notice}>
        <Notice tone="neutral" text={text} />
      </View>
    );
  }
  if (!nearest?.km) return null;

  const reachKm = radiusReaching(nearest.km, unit);
  const action = reachKm
    ? { label: `Widen to ${formatDistance(reachKm, unit)}`, onPress: () => setRadius(reachKm) }
    : { label: 'Show that yard', onPress: () => onOpen(nearest) };
  return (
    <View style={styles.notice}>
      <Notice
        icon="resize"
        text={`The nearest match${isLimited ? ' at your chosen yards' : ''} is ${describeBeyond(nearest.km, radiusKm, unit)} away.`}
        action={action}
      />
    </View>
  );
}

const styles = StyleSheet.create({ notice: { paddingHorizontal: GAP.lg, paddingBottom: GAP.md } });
