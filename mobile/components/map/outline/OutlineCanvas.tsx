import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { MapButton } from '@/components/map/MapButton';
import { GestureArea } from '@/components/ui/gestures';
import { useMapGestures, ZOOM_STEP } from '@/hooks/map/useMapGestures';
import { useMotionReduced } from '@/hooks/ui/useMotionReduced';
import { useOutlineCamera } from '@/hooks/map/useOutlineCamera';
import type { Size } from '@/utils/map/viewport';
import type { MapYard } from '@/utils/map/mapYards';
import { OutlineScene } from './OutlineScene';

/** The map that stands in for Mapbox: the same pins and circle, on outlines held in the app. */
export function OutlineCanvas(props: CanvasProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      testID="outline-map"
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent: { layout } }) => {
        const { width, height } = layout;
        // A hidden tab has no size, and must come back as it was left.
        const isNew = width !== size?.width || height !== size.height;
        if (width > 0 && height > 0 && isNew) setSize({ width, height });
      }}
    >
      {size && <MovingMap {...props} size={size} />}
    </View>
  );
}

function MovingMap(props: CanvasProps & { size: Size }): ReactElement {
  const { entries, origin, frame, margins, selectedIds, onPress, size } = props;
  const animated = !useMotionReduced();
  const { camera, drawn, picture } = useOutlineCamera(frame, size, margins, animated);
  const { recipe, wasJustDragged, web } = useMapGestures(camera, animated);

  const press = useCallback(
    (pressed: readonly MapYard[]) => wasJustDragged() || onPress(pressed),
    [onPress, wasJustDragged],
  );

  const zoomButtons = useMemo(
    () => (
      <>
        <MapButton
          icon="add"
          label="Zoom in"
          slot={2}
          margins={margins}
          onPress={() => camera.zoom(ZOOM_STEP, animated)}
        />
        <MapButton
          icon="remove"
          label="Zoom out"
          slot={1}
          margins={margins}
          onPress={() => camera.zoom(1 / ZOOM_STEP, animated)}
        />
      </>
    ),
    [camera, animated, margins],
  );

  const surface = useMemo(
    () => Platform.OS === 'web' && { ...web, tabIndex: 0 as const, 'aria-label': KEYS_HINT },
    [web],
  );

  return (
    <>
      <GestureArea recipe={recipe}>
        <View role="group" collapsable={false} {...surface} style={styles.window}>
          <View ref={picture} collapsable={false} style={[styles.picture, OWN_LAYER]}>
            <OutlineScene
              view={drawn}
              entries={entries}
              origin={origin}
              margins={margins}
              selectedIds={selectedIds}
              onPress={press}
            />
          </View>
        </View>
      </GestureArea>
      {zoomButtons}
    </>
  );
}

/** Lets a browser move the picture without painting it again. */
const OWN_LAYER = Platform.select<object>({
  web: { willChange: 'transform', contain: 'layout size' },
});

const KEYS_HINT = 'Map of yards. The arrow keys move it, and plus and minus zoom.';

const styles = StyleSheet.create({
  window: { flex: 1, overflow: 'hidden', outlineOffset: -2, userSelect: 'none' },
  picture: { flex: 1 },
});
