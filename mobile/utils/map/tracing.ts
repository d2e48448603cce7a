import type { LngLat } from './geography';
import { toWorld, type Viewport } from './viewport';

/** A line or ring in world coordinates, projected once, with its box for a quick miss. */
export interface Trace {
  xs: Float64Array;
  ys: Float64Array;
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Points closer than this to the last one drawn add nothing that the eye can see. */
const MIN_STEP = 2.5;

export function toTrace(line: readonly LngLat[]): Trace {
  const xs = new Float64Array(line.length);
  const ys = new Float64Array(line.length);
  const trace = { xs, ys, left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  line.forEach(([lng, lat], at) => {
    const { x, y } = toWorld({ lat, lng });
    xs[at] = x;
    ys[at] = y;
    trace.left = Math.min(trace.left, x);
    trace.right = Math.max(trace.right, x);
    trace.top = Math.min(trace.top, y);
    trace.bottom = Math.max(trace.bottom, y);
  });
  return trace;
}

/**
 * SVG path data for what shows in the view, or within `slack` of it. A run of points that stays
 * beyond one edge is cut to its two ends, which changes neither a fill nor a stroke on screen.
 * d3's `geoPath` takes four times as long, which drops frames under the slider.
 */
export function pathData(traces: readonly Trace[], view: Viewport, slack: number): string {
  const { scale } = view;
  const originX = view.x - view.width / 2 / scale;
  const originY = view.y - view.height / 2 / scale;
  const left = originX - slack / scale;
  const top = originY - slack / scale;
  const right = originX + (view.width + slack) / scale;
  const bottom = originY + (view.height + slack) / scale;
  const step = MIN_STEP / scale;
  const edgesBeyond = (x: number, y: number): number =>
    (x < left ? 1 : x > right ? 2 : 0) | (y < top ? 4 : y > bottom ? 8 : 0);

  let data = '';
  for (const trace of traces) {
    if (trace.right < left || trace.left > right || trace.bottom < top || trace.top > bottom)
      continue;
    if (trace.right - trace.left < step && trace.bottom - trace.top < step) continue;
    const { xs, ys } = trace;
    let drawnX = 0;
    let drawnY = 0;
    for (let at = 0; at < xs.length; at++) {
      const x = xs[at] as number;
      const y = ys[at] as number;
      if (at > 0 && at < xs.length - 1) {
        const next = edgesBeyond(xs[at + 1] as number, ys[at + 1] as number);
        if (edgesBeyond(drawnX, drawnY) & edgesBeyond(x, y) & next) continue;
        if (Math.abs(x - drawnX) < step && Math.abs(y - drawnY) < step) continue;
      }
      const screenX = Math.round((x - originX) * scale * 10) / 10;
      const screenY = Math.round((y - originY) * scale * 10) / 10;
      data += `${at === 0 ? 'M' : 'L'}${screenX} ${screenY}`;
      drawnX = x;
      drawnY = y;
    }
  }
  return data;
}
