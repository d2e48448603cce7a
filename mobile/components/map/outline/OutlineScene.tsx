import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { CORNER } from '@/constants/theme';
import { DRAWN_BEYOND } from '@/hooks/map/useOutlineCamera';
import { usePalette } from '@/hooks/ui/usePalette';
import { useTownsAround } from '@/hooks/map/useTownsAround';
import { clusterYards } from '@/utils/map/clusters';
import { CONTINENT_CENTER } from '@/utils/map/geography';
import { placeLabels } from '@/utils/map/townLabels';
import { isOnScreen, toScreen, toWorld, type Viewport } from '@/utils/map/viewport';
import type { MapYard } from '@/utils/map/mapYards';
import { OutlinePins } from './OutlinePins';
import { Ground, RangeCircle } from './OutlineShapes';

const PIN_SLACK = 20;
const LABEL_WIDTH = 180;
const DOT_SIZE = 16;

/** What town names keep clear of. */
const PIN_HALF = { halfWidth: 22, halfHeight: 18 };
const BUTTON_CORNER = { halfWidth: 54, halfHeight: 175 };
const HEADER_WIDTH = 450;

interface OutlineSceneProps extends Pick<
  CanvasProps,
  'stock' | 'origin' | 'margins' | 'selectedIds' | 'onPress'
> {
  view: Viewport;
}

/** One still picture of the map. */
export const OutlineScene = memo(function OutlineScene(props: OutlineSceneProps) {
  const { view, stock, origin, margins, selectedIds, onPress } = props;
  const palette = usePalette();
  const selected = stock.find(({ yard }) => yard.id === selectedIds[0]);
  const farSelected =
    selected && (selected.km ?? Infinity) > NAMED_WITHIN_KM ? selected.yard : null;
  const towns = useTownsAround(farSelected ?? origin ?? CONTINENT_CENTER);

  const pins = useMemo(() => {
    // The open yards keep a pin to themselves.
    const isOpen = ({ yard }: MapYard): boolean => selectedIds.includes(yard.id);
    return [stock.filter((entry) => !isOpen(entry)), stock.filter(isOpen)]
      .flatMap((group) => clusterYards(group, view, DRAWN_BEYOND))
      .filter((pin) => isOnScreen(view, pin, PIN_SLACK));
  }, [stock, view, selectedIds]);
  const dot = origin && toScreen(view, toWorld(origin));
  const labels = placeLabels(towns, view, [
    ...pins.map(({ x, y }) => ({ x, y: y - PIN_HALF.halfHeight, ...PIN_HALF })),
    ...(dot ? [{ ...dot, halfWidth: DOT_SIZE / 2, halfHeight: DOT_SIZE / 2 }] : []),
    { x: view.width, y: view.height, ...BUTTON_CORNER },
    { x: 0, y: 0, halfWidth: HEADER_WIDTH, halfHeight: margins.top - PIN_HALF.halfHeight * 2 },
  ]);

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
      <OutlinePins pins={pins} selectedIds={selectedIds} onPress={onPress} />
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
