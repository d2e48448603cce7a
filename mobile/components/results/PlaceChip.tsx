import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import type { Results } from '@/hooks/results/useResults';
import { usePalette } from '@/hooks/ui/usePalette';
import { describePlace } from '@/utils/location/placeWording';
import { formatDistance } from '@/utils/location/units';

interface PlaceChipProps {
  results: Results;
  onPress: () => void;
}

/** Opens the location and its radius. Under a distance limit, its other half drops the limit. */
export function PlaceChip({ results, onPress }: PlaceChipProps): ReactElement {
  const { brand, onBrand } = usePalette();
  const unit = useDistanceUnit();
  const { place, filters } = results.list;
  if (!place) return <Chip icon="location-outline" label="Set your location" onPress={onPress} />;
  const name = describePlace(place);
  const label = `Change location: ${name}`;
  if (filters.max_distance === null) {
    return <Chip icon="location-outline" label={name} aria-label={label} onPress={onPress} />;
  }
  const distance = formatDistance(filters.max_distance, unit);
  return (
    <View style={styles.halves}>
      <View style={[styles.fill, { backgroundColor: brand }]} />
      <Tappable aria-label={`${label}, ${distance}`} onPress={onPress} style={styles.half}>
        <Glyph name="location" size={15} color="onBrand" />
        <AppText variant="label" color="onBrand">
          {distance}
        </AppText>
      </Tappable>
      <View style={[styles.divider, { backgroundColor: onBrand }]} />
      <Tappable
        aria-label={`Remove filter: Within ${distance}`}
        onPress={() => results.change({ max_distance: null })}
        style={styles.half}
      >
        <Glyph name="close" size={15} color="onBrand" />
      </Tappable>
    </View>
  );
}

const styles = StyleSheet.create({
  halves: { flexDirection: 'row', alignItems: 'center' },
  // As high as a chip, which is less than its target.
  fill: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0, borderRadius: CORNER.sheet },
  half: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: GAP.xs,
    paddingHorizontal: GAP.md,
    paddingVertical: GAP.sm,
  },
  divider: { width: 1, height: 18, opacity: 0.4 },
});
