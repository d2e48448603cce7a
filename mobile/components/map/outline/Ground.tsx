import { memo } from 'react';
import { Path } from 'react-native-svg';
import { DRAWN_BEYOND } from '@/hooks/map/useOutlineCamera';
import { usePalette } from '@/hooks/ui/usePalette';
import { traceOutlines } from '@/services/map/outlines';
import { gridOver } from '@/utils/map/geography';
import { CLOSE_SCALE } from '@/utils/map/labels';
import { pathData, toTrace, type Trace } from '@/utils/map/tracing';
import { boundsOfView, type Viewport } from '@/utils/map/viewport';
import { SvgLayer } from './SvgLayer';

const OUTLINES = traceOutlines();

/** Farther out, counties and rivers are only noise. */
const RIVERS_FROM_SCALE = 5000;
const COUNTIES_FROM_SCALE = 14_000;

export const Ground = memo(function Ground({ view }: { view: Viewport }) {
  const { mapLand, mapWater, mapBorder } = usePalette();
  const draw = (traces: Trace[], fromScale = 0): string =>
    view.scale < fromScale ? '' : pathData(traces, view, DRAWN_BEYOND);
  // Close in, the view can fit inside one county, and a grid keeps the ground from being blank.
  const grid = view.scale < CLOSE_SCALE ? [] : gridOver(boundsOfView(view, DRAWN_BEYOND));
  const land = { fill: mapLand, stroke: mapBorder, strokeWidth: 0.75 };
  const line = { fill: 'none', stroke: mapBorder };
  return (
    <SvgLayer view={view}>
      <Path d={draw(OUTLINES.otherLand)} {...land} />
      <Path d={draw(OUTLINES.usLand)} {...land} />
      <Path d={draw(grid.map(toTrace))} {...line} strokeOpacity={0.25} />
      <Path d={draw(OUTLINES.counties, COUNTIES_FROM_SCALE)} {...line} strokeOpacity={0.45} />
      <Path
        d={draw(OUTLINES.rivers, RIVERS_FROM_SCALE)}
        {...line}
        stroke={mapWater}
        strokeWidth={2}
      />
      <Path d={draw(OUTLINES.borders)} {...line} />
      <Path d={draw(OUTLINES.lakes)} fill={mapWater} />
    </SvgLayer>
  );
});
