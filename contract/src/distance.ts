export interface Point {
  lat: number;
  lng: number;
}

export const EARTH_RADIUS_KM = 6371.0088;
export const KM_PER_MILE = 1.609344;

const RADIANS_PER_DEGREE = Math.PI / 180;

/**
 * Haversine distance, rounded to the millimetre: JavaScript engines differ in the last bits of
 * their sines, and phone and server must agree on a yard at the very edge of the radius.
 */
export function distanceKm(from: Point, to: Point): number {
  const sinLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const sinLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const cosines = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const halfChord = Math.sqrt(sinLat * sinLat + cosines * sinLng * sinLng);
  return Math.round(2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, halfChord)) * 1e6) / 1e6;
}

export function isInRange(km: number, radiusKm: number): boolean {
  return km <= radiusKm;
}

/** Three decimals, about 100 m: enough for a drive, and too little to name a house. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 1000) / 1000, lng: Math.round(lng * 1000) / 1000 };
}
