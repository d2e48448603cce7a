import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { CORNER } from '@/constants/theme';
import { DRAWN_BEYOND } from '@/hooks/useOutlineCamera';
import { usePalette } from '@/hooks/usePalette';
import { useTownsAround } from '@/hooks/useTownsAround';
import { clusterYards } from '@/utils/map/clusters';
import { CONTINENT_CENTER } from '@/utils/map/geography';
import { placeLabels } from '@/utils/map/townLabels';
import { isOnScreen, toScreen, toWorld, type Viewport } from '@/utils/map/viewport';
import { OutlinePin, PIN_RISE } from './OutlinePin';
import { Ground, RangeCircle } from './OutlineShapes';

const PIN_SLACK = 20;
const LABEL_WIDTH = 180;
const DOT_SIZE = 16;

interface OutlineSceneProps extends Pick<
  CanvasProps,
  'stock' | 'origin' | 'selectedIds' | 'onPress'
> {
  view: Viewport;
}

/** One still picture of the map. */
export const OutlineScene = memo(function OutlineScene(props: OutlineSceneProps) {
  const { view, stock, origin, selectedIds, onPress } = props;
  const palette = usePalette();
  const selected = stock.find(({ yard }) => yard.id === selectedIds[0]);
  const farSelected =
    selected && (selected.km ?? Infinity) > NAMED_WITHIN_KM ? selected.yard : null;
  const towns = useTownsAround(farSelected ?? origin ?? CONTINENT_CENTER);

  const pins = useMemo(
    () => clusterYards(stock, view, DRAWN_BEYOND).filter((pin) => isOnScreen(view, pin, PIN_SLACK)),
    [stock, view],
  );
  const dot = origin && toScreen(view, toWorld(origin));
  const covered = pins.map(({ x, y }) => ({ x, y: y - PIN_RISE }));
  const labels = placeLabels(towns, view, dot ? [...covered, dot] : covered);

  return (
    <>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={() => onPress([])}
        style={styles.ground}
      >
        <Ground view={view} />
        {origin && <RangeCircle view={view} origin={origin} />}
        {labels.map(({ key, name, x, y }) => (
          <Text
            key={key}
            allowFontScaling={false}
            style={[styles.label, { left: x, top: y, color: palette.inkMuted }]}
          >
            {name}
          </Text>
        ))}
        {dot && (
          <View
            testID="origin-dot"
            style={[
              styles.dot,
              {
                left: dot.x,
                top: dot.y,
                backgroundColor: palette.highlight,
                borderColor: palette.ink,
              },
            ]}
          />
        )}
      </Pressable>
      {pins.map((pin) => (
        <OutlinePin
          key={pin.stock[0].yard.id}
          pin={pin}
          selected={pin.stock.some(({ yard }) => selectedIds.includes(yard.id))}
          onPress={onPress}
        />
      ))}
    </>
  );
});

/** Beyond this from the user, an open yard gets the names of its own surroundings. */
const NAMED_WITHIN_KM = 100;

const styles = StyleSheet.create({
  ground: { flex: 1, cursor: 'auto' },
  label: {
    position: 'absolute',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -7,
    fontSize: 11,
    lineHeight: 14,
    fontWeight: '600',
    textAlign: 'center',
  },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2.5,
    borderRadius: CORNER.pill,
  },
});
