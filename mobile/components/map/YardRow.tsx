import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, GAP } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTrailingRadius } from '@/hooks/location/useTrailingRadius';
import { isWithin, matchesOf, shortCount, type MapYard } from '@/utils/map/mapYards';
import { formatDistance, type DistanceUnit } from '@/utils/location/units';
import { yardName } from '@/utils/location/yardName';
import { formatCount } from '@/utils/wording';

interface YardRowProps {
  entry: MapYard;
  unit: DistanceUnit;
  onOpen: (entry: MapYard) => void;
}

/** A yard in the list. Its count wears the same look as its pin. */
export const YardRow = memo(function YardRow({ entry, unit, onOpen }: YardRowProps) {
  const palette = usePalette();
  const inRange = useTrailingRadius((km) => isWithin(entry, km));
  const { yard, km, matching, newCount } = entry;
  const where = km === null ? yard.address : formatDistance(km, unit);
  const detail = [where, !inRange && 'out of range', matching === null && 'not searched']
    .filter(Boolean)
    .join(' · ');
  const news = newCount > 0 ? `${formatCount(newCount)} new` : null;
  const name = `${yardName(yard)}, ${[detail, news].filter(Boolean).join(' · ')}, ${matchesOf(matching)}`;
  return (
    <Tappable
      // A browser names it by its content, which matches however much of the row is in view.
      aria-label={Platform.OS === 'web' ? undefined : name}
      onPress={() => onOpen(entry)}
      style={[styles.row, { borderTopColor: palette.hairline }]}
    >
      <Glyph name="chevron-forward" size={16} />
      <View style={styles.words}>
        <AppText variant="strong" color={inRange ? 'ink' : 'inkSoft'}>
          {yardName(yard)}
        </AppText>
        <AppText variant="note" color="inkMuted">
          {detail}
          {news && detail ? ' · ' : ''}
          {news && (
            <AppText variant="label" color="goodText">
              {news}
            </AppText>
          )}
        </AppText>
      </View>
      <View
        role="img"
        aria-label={matchesOf(matching)}
        style={[
          styles.count,
          inRange
            ? { backgroundColor: palette.brand, borderColor: palette.brand }
            : { borderColor: palette.controlEdge, borderStyle: 'dashed' },
        ]}
      >
        <AppText variant="label" color={inRange ? 'onBrand' : 'inkSoft'}>
          {shortCount(matching)}
        </AppText>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    // The count is seen first and read last.
    flexDirection: 'row-reverse',
    alignItems: 'center',
    columnGap: GAP.md,
    paddingHorizontal: GAP.lg,
    paddingVertical: GAP.sm,
    borderTopWidth: 1,
  },
  count: {
    alignItems: 'center',
    minWidth: 44,
    padding: GAP.xs,
    borderWidth: 1,
    borderRadius: CORNER.pill,
  },
  words: { flex: 1 },
});
