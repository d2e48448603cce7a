import type { Point } from '@junkyard/contract';
import { useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path } from 'react-native-svg';
import { useRadiusEffect } from '@/hooks/location/useRadiusEffect';
import { DRAWN_BEYOND } from '@/hooks/map/useOutlineCamera';
import { usePalette } from '@/hooks/ui/usePalette';
import { place } from '@/services/map/restyle';
import { useLiveRadius } from '@/store/location/liveRadius';
import { useLocationStore } from '@/store/location/locationStore';
import { ringAround } from '@/utils/map/geography';
import { pathData, toTrace } from '@/utils/map/tracing';
import { circleBox, type Viewport } from '@/utils/map/viewport';
import { SvgLayer } from './SvgLayer';

const EDGE_WIDTH = 2;

interface RangeCircleProps {
  view: Viewport;
  origin: Point;
}

/** A round view, which the graphics chip draws. Android would repaint an SVG in software. */
function SlidingCircle({ view, origin }: RangeCircleProps): ReactElement {
  const { brandText, mapRange } = usePalette();
  const circle = useRef<View>(null);
  useRadiusEffect((km) => place(circle.current, circleBox(view, origin, km)));
  const paint = { borderColor: brandText, backgroundColor: mapRange };
  const box = circleBox(view, origin, useLiveRadius.getState().km);
  return <View ref={circle} testID="radius-circle" style={[styles.circle, paint, box]} />;
}

/** At rest the radius is drawn by its true outline, which holds at any zoom. */
export function RangeCircle({ view, origin }: RangeCircleProps): ReactElement {
  const { brandText, mapRange } = usePalette();
  const restingKm = useLocationStore((state) => state.radiusKm);
  const isSliding = useLiveRadius((state) => state.isSliding);
  if (isSliding) return <SlidingCircle view={view} origin={origin} />;
  return (
    <SvgLayer view={view}>
      <Path
        testID="radius-circle"
        d={pathData([toTrace(ringAround(origin, restingKm))], view, DRAWN_BEYOND)}
        fill={mapRange}
        stroke={brandText}
        strokeWidth={EDGE_WIDTH}
      />
    </SvgLayer>
  );
}

const styles = StyleSheet.create({
  circle: { position: 'absolute', borderWidth: EDGE_WIDTH, borderRadius: '50%' },
});
