import { distanceKm, type Place, type Point } from '@junkyard/contract';
import { formatDistance, type DistanceUnit } from '@/utils/location/units';
import { isOnScreen, toGlobe, toScreen, toWorld, type Spot, type Viewport } from './viewport';

const MAX_LABELS = 12;
const LETTER_WIDTH = 6.5;
const LINE_HEIGHT = 14;
const LABEL_GAP = 14;
/** On the place, else just below a marker that stands on it. */
const OFFSETS = [0, 9, 16];
/** Farther off, for the first name, which matters most, and close in, where that is a short way. */
const WIDE_OFFSETS = [...OFFSETS, -16, 45];
export const CLOSE_SCALE = 150_000;
const COMPASS = ['east', 'north', 'west', 'south'];

export interface MapLabel extends Spot {
  name: string;
  place: Place;
}

interface Box extends Spot {
  halfWidth: number;
  halfHeight: number;
}

function overlaps(a: Box, b: Box): boolean {
  return (
    Math.abs(a.x - b.x) < a.halfWidth + b.halfWidth &&
    Math.abs(a.y - b.y) < a.halfHeight + b.halfHeight
  );
}

/** "Sacramento" for "Sacramento, CA 95814". */
const shortName = ({ label }: Place): string => label.replace(/, [A-Z]{2}( \w+)?$/, '');

/** As many of the places, first ones first, as fit on screen clear of the obstacles and each other. */
export function placeLabels(
  places: readonly Place[],
  view: Viewport,
  obstacles: readonly Box[],
): MapLabel[] {
  const taken = [...obstacles];
  const labels: MapLabel[] = [];
  for (const place of places) {
    if (labels.length === MAX_LABELS) break;
    const spot = toScreen(view, toWorld(place));
    const name = shortName(place);
    if (!isOnScreen(view, spot, -LINE_HEIGHT) || labels.some((each) => each.name === name))
      continue;
    const halfWidth = (name.length * LETTER_WIDTH) / 2;
    const x = Math.min(Math.max(spot.x, halfWidth), view.width - halfWidth);
    const box = (place === places[0] || view.scale >= CLOSE_SCALE ? WIDE_OFFSETS : OFFSETS)
      .map((offset) => ({
        x,
        y: spot.y + offset,
        halfWidth,
        halfHeight: LINE_HEIGHT / 2,
      }))
      .find((candidate) => !taken.some((other) => overlaps(candidate, other)));
    if (!box) continue;
    taken.push({
      ...box,
      halfWidth: halfWidth + LABEL_GAP,
      halfHeight: box.halfHeight + LABEL_GAP,
    });
    labels.push({ name, place, x, y: box.y });
  }
  return labels;
}

/** "3 mi north of Rosemount", for a view too close in to show any town. */
export function describeSurroundings(
  towns: readonly Place[],
  view: Viewport,
  unit: DistanceUnit,
): string | null {
  const center = toGlobe(view);
  const [nearest] = [...towns].sort((a, b) => distanceKm(center, a) - distanceKm(center, b));
  if (!nearest) return null;
  const town = toWorld(nearest);
  const quarters = Math.round(Math.atan2(town.y - view.y, view.x - town.x) / (Math.PI / 2));
  const distance = formatDistance(distanceKm(center, nearest), unit);
  return `${distance} ${COMPASS.at(quarters)} of ${shortName(nearest)}`;
}

/**
 * The point whose towns label a view. It stays the user's place while that is in view, so that the
 * slider asks for nothing, and otherwise moves in steps that grow with the view.
 */
export function labelCenter(view: Viewport, origin: Point | null): Point {
  if (origin && isOnScreen(view, toScreen(view, toWorld(origin)), 0)) return origin;
  const degreesAcross = (360 * view.width) / view.scale;
  const step = 2 ** Math.max(-4, Math.round(Math.log2(degreesAcross / 2)));
  const { lat, lng } = toGlobe(view);
  return { lat: Math.round(lat / step) * step, lng: Math.round(lng / step) * step };
}
