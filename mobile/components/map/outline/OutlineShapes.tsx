import type { Point } from '@junkyard/contract';
import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { DRAWN_BEYOND } from '@/hooks/map/useOutlineCamera';
import { usePalette } from '@/hooks/ui/usePalette';
import { traceOutlines } from '@/services/map/outlines';
import { ringAround } from '@/utils/map/geography';
import { pathData, toTrace, type Trace } from '@/utils/map/tracing';
import type { Viewport } from '@/utils/map/viewport';
import { RadiusPath } from './RadiusPath';

const OUTLINES = traceOutlines();

/** Farther out, counties and rivers are only noise. */
const RIVERS_FROM_SCALE = 5000;
const COUNTIES_FROM_SCALE = 14_000;

function Layer({ view, children }: { view: Viewport; children: ReactNode }): ReactElement {
  const width = view.width + 2 * DRAWN_BEYOND;
  const height = view.height + 2 * DRAWN_BEYOND;
  return (
    <Svg
      width={width}
      height={height}
      viewBox={`${-DRAWN_BEYOND} ${-DRAWN_BEYOND} ${width} ${height}`}
      style={styles.layer}
    >
      {children}
    </Svg>
  );
}

export const Ground = memo(function Ground({ view }: { view: Viewport }) {
  const { mapLand, mapWater, mapBorder } = usePalette();
  const draw = (traces: Trace[], fromScale = 0): string =>
    view.scale < fromScale ? '' : pathData(traces, view, DRAWN_BEYOND);
  const land = { fill: mapLand, stroke: mapBorder, strokeWidth: 0.75 };
  const line = { fill: 'none', stroke: mapBorder };
  return (
    <Layer view={view}>
      <Path d={draw(OUTLINES.otherLand)} {...land} />
      <Path d={draw(OUTLINES.usLand)} {...land} />
      <Path d={draw(OUTLINES.counties, COUNTIES_FROM_SCALE)} {...line} strokeOpacity={0.35} />
      <Path
        d={draw(OUTLINES.rivers, RIVERS_FROM_SCALE)}
        {...line}
        stroke={mapWater}
        strokeWidth={2}
      />
      <Path d={draw(OUTLINES.borders)} {...line} />
      <Path d={draw(OUTLINES.lakes)} fill={mapWater} />
    </Layer>
  );
});

interface RangeCircleProps {
  view: Viewport;
  origin: Point;
}

/** On a layer of its own, so that the slider never redraws the ground. */
export function RangeCircle({ view, origin }: RangeCircleProps): ReactElement {
  const { brandText } = usePalette();
  return (
    <Layer view={view}>
      <RadiusPath
        trace={(km) => pathData([toTrace(ringAround(origin, km))], view, DRAWN_BEYOND)}
        fill={brandText}
        fillOpacity={0.06}
        stroke={brandText}
        strokeWidth={2}
      />
    </Layer>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: -DRAWN_BEYOND, top: -DRAWN_BEYOND },
});
