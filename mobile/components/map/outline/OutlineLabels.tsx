import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';
import type { CanvasProps } from '@/components/map/canvas';
import { GAP } from '@/constants/theme';
import { useDistanceUnit } from '@/hooks/location/useDistanceUnit';
import { useTownsAround } from '@/hooks/map/useTownsAround';
import { usePalette } from '@/hooks/ui/usePalette';
import { yardName } from '@/utils/location/yardName';
import type { Cluster } from '@/utils/map/clusters';
import { CLOSE_SCALE, describeSurroundings, labelCenter, placeLabels } from '@/utils/map/labels';
import { toScreen, toWorld, type Viewport } from '@/utils/map/viewport';

export const DOT_SIZE = 16;
const LABEL_WIDTH = 320;

/** What names keep clear of. */
const PIN_HALF = { halfWidth: 22, halfHeight: 18 };
const BUTTON_CORNER = { halfWidth: 54, halfHeight: 175 };
const HEADER_WIDTH = 450;

interface OutlineLabelsProps extends Pick<CanvasProps, 'origin' | 'margins'> {
  view: Viewport;
  pins: readonly Cluster[];
}

/** Names the user's place, then the yards when close in, then the towns, largest first. */
export function OutlineLabels({ view, pins, origin, margins }: OutlineLabelsProps): ReactElement {
  const { ink, inkMuted } = usePalette();
  const unit = useDistanceUnit();
  const towns = useTownsAround(labelCenter(view, origin));
  const yards = pins
    .filter(({ entries }) => entries.length === 1 && view.scale >= CLOSE_SCALE)
    .map(({ entries: [{ yard }] }) => ({ lat: yard.lat, lng: yard.lng, label: yardName(yard) }));
  const leading = origin ? [origin, ...yards] : yards;
  const dot = origin && toScreen(view, toWorld(origin));
  const labels = placeLabels([...leading, ...towns], view, [
    ...pins.map(({ x, y }) => ({ x, y: y - PIN_HALF.halfHeight, ...PIN_HALF })),
    ...(dot ? [{ ...dot, halfWidth: DOT_SIZE / 2, halfHeight: DOT_SIZE / 2 }] : []),
    { x: view.width, y: view.height, ...BUTTON_CORNER },
    { x: 0, y: 0, halfWidth: HEADER_WIDTH, halfHeight: margins.top - PIN_HALF.halfHeight },
  ]);
  const showsATown = labels.some(({ place }) => !yards.includes(place));
  return (
    <>
      {labels.map(({ name, place, x, y }) => (
        <Text
          key={name}
          allowFontScaling={false}
          style={[
            styles.text,
            styles.label,
            { left: x, top: y, color: leading.includes(place) ? ink : inkMuted },
            place === origin && styles.origin,
          ]}
        >
          {name}
        </Text>
      ))}
      {!showsATown && (
        <Text
          allowFontScaling={false}
          style={[styles.text, { left: GAP.md, bottom: margins.bottom, color: inkMuted }]}
        >
          {describeSurroundings(towns, view, unit)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  text: { position: 'absolute', fontSize: 11, lineHeight: 14, fontWeight: '600' },
  label: { width: LABEL_WIDTH, marginLeft: -LABEL_WIDTH / 2, marginTop: -7, textAlign: 'center' },
  origin: { fontSize: 12, fontWeight: '800' },
});
