import { isOnScreen, toScreen, toWorld, type Spot, type Viewport } from './viewport';
import type { MapYard } from './mapYards';

/** Pins are at least this far apart, so each keeps a whole touch target. */
export const PIN_SPACING = 44;

export interface Cluster extends Spot {
  /** The first is the yard that the pin stands on. */
  entries: [MapYard, ...MapYard[]];
}

/**
 * The pins on screen or within `slack` of it. Each yard joins the first pin that it would touch.
 * Yards come nearest first, so a pin stands on its nearest yard, and is in range if any of them is.
 */
export function clusterYards(
  entries: readonly MapYard[],
  view: Viewport,
  slack: number,
): Cluster[] {
  const clusters: Cluster[] = [];
  for (const entry of entries) {
    const { x, y } = toScreen(view, toWorld(entry.yard));
    if (!isOnScreen(view, { x, y }, slack)) continue;
    const touched = clusters.find(
      (pin) => Math.abs(pin.x - x) < PIN_SPACING && Math.abs(pin.y - y) < PIN_SPACING,
    );
    if (touched) touched.entries.push(entry);
    else clusters.push({ x, y, entries: [entry] });
  }
  return clusters;
}
