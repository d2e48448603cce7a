import { distanceKm, EARTH_RADIUS_KM, type Point } from '@junkyard/contract';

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

const RADIANS = Math.PI / 180;
const RING_SIDES = 96;
const SAME_SPOT_KM = 0.5;

/** The points at exactly `km` from the centre on the globe, closed and anticlockwise. */
export function ringAround(center: Point, km: number): LngLat[] {
  const [sinLat, cosLat] = [Math.sin(center.lat * RADIANS), Math.cos(center.lat * RADIANS)];
  const [sinArc, cosArc] = [Math.sin(km / EARTH_RADIUS_KM), Math.cos(km / EARTH_RADIUS_KM)];
  return Array.from({ length: RING_SIDES + 1 }, (_, corner) => {
    const bearing = (-2 * Math.PI * (corner % RING_SIDES)) / RING_SIDES;
    const sinEnd = sinLat * cosArc + cosLat * sinArc * Math.cos(bearing);
    const east = Math.atan2(Math.sin(bearing) * sinArc * cosLat, cosArc - sinLat * sinEnd);
    // Not wrapped at the date line, so that the ring stays in one piece.
    return [center.lng + east / RADIANS, Math.asin(sinEnd) / RADIANS];
  });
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
