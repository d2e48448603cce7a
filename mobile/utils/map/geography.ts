import { distanceKm, EARTH_RADIUS_KM, type Point } from '@junkyard/contract';
import { geoCircle } from 'd3-geo';

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** Longitude, then latitude, as in GeoJSON. */
export type LngLat = [number, number];

export const CONTINENT: Bounds = { west: -126, south: 24, east: -66, north: 52 };
export const CONTINENT_CENTER: Point = { lat: 39.5, lng: -98.35 };

const DEGREES_PER_KM = 180 / Math.PI / EARTH_RADIUS_KM;
const RING_STEP_DEGREES = 4;
const SAME_SPOT_KM = 0.5;

/** The points at exactly `km` from the centre on the globe, closed and anticlockwise. */
export function ringAround(center: Point, km: number): LngLat[] {
  // Drawn on the prime meridian and then slid over, so that it never wraps at the date line.
  const circle = geoCircle()
    .center([0, center.lat])
    .radius(km * DEGREES_PER_KM)
    .precision(RING_STEP_DEGREES)();
  const ring = circle.coordinates[0] as LngLat[];
  return ring.map(([lng, lat]): LngLat => [lng + center.lng, lat]).reverse();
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
  if (radiusKm > framedKm) return radiusKm * 2;
  return radiusKm < framedKm / 2.5 ? radiusKm : framedKm;
}
