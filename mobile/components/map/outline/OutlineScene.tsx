import { memo, useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { CORNER } from '@/constants/theme';
import { DRAWN_BEYOND } from '@/hooks/map/useOutlineCamera';
import { usePalette } from '@/hooks/ui/usePalette';
import { clusterYards } from '@/utils/map/clusters';
import { isOnScreen, toScreen, toWorld, type Viewport } from '@/utils/map/viewport';
import type { MapYard } from '@/utils/map/mapYards';
import { Ground } from './Ground';
import { DOT_SIZE, OutlineLabels } from './OutlineLabels';
import { OutlinePins } from './OutlinePins';
import { RangeCircle } from './RangeCircle';

const PIN_SLACK = 20;

interface OutlineSceneProps extends Pick<
  CanvasProps,
  'entries' | 'origin' | 'margins' | 'selectedIds' | 'onPress'
> {
  view: Viewport;
}

/** One still picture of the map. */
export const OutlineScene = memo(function OutlineScene(props: OutlineSceneProps) {
  const { view, entries, origin, margins, selectedIds, onPress } = props;
  const palette = usePalette();

  const pins = useMemo(() => {
    // The open yards keep a pin to themselves.
    const isOpen = ({ yard }: MapYard): boolean => selectedIds.includes(yard.id);
    return [entries.filter((entry) => !isOpen(entry)), entries.filter(isOpen)]
      .flatMap((group) => clusterYards(group, view, DRAWN_BEYOND))
      .filter((pin) => isOnScreen(view, pin, PIN_SLACK));
  }, [entries, view, selectedIds]);
  const dot = origin && toScreen(view, toWorld(origin));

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
        <OutlineLabels view={view} pins={pins} origin={origin} margins={margins} />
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

const styles = StyleSheet.create({
  ground: { flex: 1, cursor: 'auto' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    margin: -DOT_SIZE / 2,
    borderWidth: 2.5,
    borderRadius: CORNER.pill,
  },
});
