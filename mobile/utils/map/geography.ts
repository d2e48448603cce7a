import { distanceKm, EARTH_RADIUS_KM, type Point } from '@junkyard/contract';
import { geoCircle, geoGraticule } from 'd3-geo';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Longitude, then latitude, as in GeoJSON. */
export type LngLat = [number, number];

export const CONTINENT: Bounds = { west: -126, south: 24, east: -66, north: 52 };

export const DEGREES_PER_KM = 180 / Math.PI / EARTH_RADIUS_KM;
const RING_SIDES = 96;
const SAME_SPOT_KM = 0.5;
/** About a mile each way, in the middle latitudes. */
const GRID_DEGREES: LngLat = [0.02, 0.015];

/** The closed ring of points at exactly `km` from the center, on the globe. */
export function ringAround({ lat, lng }: Point, km: number): LngLat[] {
  const circle = geoCircle()
    .center([0, lat])
    .radius(km * DEGREES_PER_KM)
    .precision(360 / RING_SIDES);
  // Moved east afterwards, so that the date line never splits it.
  const corners = (circle().coordinates[0] as LngLat[])
    .slice(0, RING_SIDES)
    .map(([east, north]): LngLat => [lng + east, north]);
  return [...corners, ...corners.slice(0, 1)];
}

export function gridOver({ west, south, east, north }: Bounds): LngLat[][] {
  const grid = geoGraticule()
    .extent([
      [west, south],
      [east, north],
    ])
    .stepMinor(GRID_DEGREES);
  return grid().coordinates as LngLat[][];
}

export function boundsOf(points: readonly LngLat[]): Bounds {
  const lngs = points.map(([lng]) => lng);
  const lats = points.map(([, lat]) => lat);
  return {
    west: Math.min(...lngs),
    south: Math.min(...lats),
    east: Math.max(...lngs),
    north: Math.max(...lats),
  };
}

export function boundsAround(center: Point, km: number): Bounds {
  return boundsOf(ringAround(center, km));
}

/** Whether the points are too close together for zooming in to be worth it. */
export function isOneSpot([first, ...others]: readonly Point[]): boolean {
  return !first || others.every((point) => distanceKm(first, point) <= SAME_SPOT_KM);
}

/**
 * The radius that the view frames while the slider moves. It always holds the circle, and moves
 * in a few strides with room to spare, so that the circle is seen to grow and shrink.
 */
export function framedRadius(framedKm: number, radiusKm: number): number {
  if (radiusKm > framedKm) return radiusKm * 2.2;
  return radiusKm < framedKm / 3 ? radiusKm : framedKm;
}
