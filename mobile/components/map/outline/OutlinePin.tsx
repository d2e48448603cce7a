import { memo } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { Tappable } from '@/components/ui/Tappable';
import { CORNER, MIN_TARGET } from '@/constants/theme';
import { usePalette } from '@/hooks/ui/usePalette';
import { matchesOf, shortCount } from '@/utils/map/mapYards';

export interface OutlinePinProps {
  id: string;
  name: string;
  count: number | null;
  inRange: boolean;
  isCluster: boolean;
  selected: boolean;
  onPress: (id: string) => void;
}

/** Solid in range; smaller, hollow and dashed out of range; doubled for several yards. */
export const OutlinePin = memo(function OutlinePin(props: OutlinePinProps) {
  const { id, name, count, inRange, isCluster, selected, onPress } = props;
  const palette = usePalette();
  const solid = selected ? palette.highlight : palette.brand;
  const isSolid = inRange || selected;
  const ink = selected ? palette.onHighlight : inRange ? palette.onBrand : palette.inkSoft;
  const edge = selected ? palette.ink : inRange ? palette.card : palette.controlEdge;
  const head = [
    styles.head,
    inRange ? styles.inside : styles.outside,
    { backgroundColor: isSolid ? solid : palette.card, borderColor: edge },
  ];

  return (
    <Tappable
      aria-label={`Pin: ${name}, ${matchesOf(count)}${inRange ? '' : ', out of range'}`}
      // The list reaches every yard by keyboard, in a better order.
      tabIndex={-1}
      onPress={() => onPress(id)}
      style={[styles.target, selected && styles.selected]}
    >
      <View>
        {isCluster && <View style={[head, styles.behind]} />}
        <View style={head}>
          <Text allowFontScaling={false} style={[styles.count, { color: ink }]}>
            {shortCount(count)}
          </Text>
        </View>
      </View>
      <View style={[styles.tail, { borderTopColor: inRange && !selected ? solid : edge }]} />
    </Tappable>
  );
});

const styles = StyleSheet.create({
  target: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    width: MIN_TARGET,
  },
  selected: { transform: [{ scale: 1.2 }], transformOrigin: 'bottom' },
  head: { alignItems: 'center', justifyContent: 'center', borderRadius: CORNER.pill },
  inside: { minWidth: 32, height: 28, paddingHorizontal: 5, borderWidth: 1.5 },
  outside: {
    minWidth: 26,
    height: 22,
    paddingHorizontal: 4,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  behind: { position: 'absolute', top: -4, left: 4, right: -4 },
  count: { fontSize: 12, lineHeight: 16, fontWeight: '700' },
  tail: {
    marginTop: -2,
    borderTopWidth: 7,
    borderLeftWidth: 5,
    borderRightWidth: 5,
    borderColor: 'transparent',
  },
});
