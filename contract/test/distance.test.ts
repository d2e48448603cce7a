import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { distanceKm, isInRange, KM_PER_MILE, roundPoint } from '../src/distance';

const NEW_YORK = { lat: 40.7128, lng: -74.006 };
const LONDON = { lat: 51.5074, lng: -0.1278 };
const LOS_ANGELES = { lat: 34.0522, lng: -118.2437 };

const anyPoint = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

describe('distanceKm', () => {
  it.each([
    ['New York to Los Angeles', NEW_YORK, LOS_ANGELES, 3936],
    ['New York to London', NEW_YORK, LONDON, 5570],
    ['London to Paris', LONDON, { lat: 48.8566, lng: 2.3522 }, 344],
    ['Los Angeles to San Francisco', LOS_ANGELES, { lat: 37.7749, lng: -122.4194 }, 559],
    ['Toronto to Montréal', { lat: 43.6532, lng: -79.3832 }, { lat: 45.5017, lng: -73.5673 }, 504],
  ])('gives the usual great-circle figure for %s', (_, from, to, km) => {
    expect(Math.round(distanceKm(from, to))).toBe(km);
  });

  it('matches the worked example from Nashville to Los Angeles airport', () => {
    // Rosetta Code's "Haversine formula" gives 2887.26 km on a sphere of 6372.8 km.
    const km = distanceKm({ lat: 36.12, lng: -86.67 }, { lat: 33.94, lng: -118.4 });
    expect((km * 6372.8) / 6371.0088).toBeCloseTo(2887.26, 2);
  });

  it('takes the short way across the date line', () => {
    const km = distanceKm({ lat: 0, lng: 179.5 }, { lat: 0, lng: -179.5 });
    expect(km / KM_PER_MILE).toBeCloseTo(69.09, 2);
  });

  it('is the same both ways, zero in place and at most half the globe', () => {
    fc.assert(
      fc.property(anyPoint, anyPoint, (a, b) => {
        expect(distanceKm(a, b)).toBe(distanceKm(b, a));
        expect(distanceKm(a, a)).toBe(0);
        expect(distanceKm(a, b)).toBeLessThan(20_015.2);
      }),
      { seed: 6 },
    );
  });
});

it('counts the edge of the radius as in range', () => {
  expect(isInRange(40, 40)).toBe(true);
  expect(isInRange(40.000001, 40)).toBe(false);
});

it('rounds a point to three decimals, once and for all', () => {
  expect(roundPoint(LOS_ANGELES)).toEqual({ lat: 34.052, lng: -118.244 });
  fc.assert(
    fc.property(anyPoint, (point) => {
      expect(roundPoint(roundPoint(point))).toEqual(roundPoint(point));
    }),
    { seed: 6 },
  );
});
