import fc from 'fast-check';
import { DateTime } from 'luxon';
import { describe, expect, it } from 'vitest';
import {
  ageBand,
  ageInDays,
  DAY_MS,
  earliestWithin,
  isAgeNew,
  isAgeWithin,
  isYardStale,
  lastAgeTick,
  vehicleAge,
} from '../src';

const at = Date.parse;
const carOf = (added_at) => ({ added_at, added_known: true });
const instants = fc.integer({ min: at('2020-01-01'), max: at('2035-01-01') });

describe('boundaries', () => {
  const added = '2025-06-01T05:00:00.000Z';

  it.each([
    [0, 'today', true, [1, 7, 30]],
    [1, 'new', true, [1, 7, 30]],
    [2, 'new', true, [7, 30]],
    [3, 'new', true, [7, 30]],
    [4, 'week', false, [7, 30]],
    [7, 'week', false, [7, 30]],
    [8, 'month', false, [30]],
    [30, 'month', false, [30]],
    [31, 'older', false, []],
  ])('day %i is in band %s from its first to its last millisecond', (days, band, isNew, within) => {
    for (const offset of [0, DAY_MS - 1]) {
      const now = at(added) + days * DAY_MS + offset;
      const age = vehicleAge(carOf(added), now);
      expect(age).toBe(days);
      expect(ageBand(age)).toBe(band);
      expect(isAgeNew(age)).toBe(isNew);
      expect([1, 7, 30].filter((limit) => isAgeWithin(age, limit))).toEqual(within);
      expect([1, 7, 30].filter((limit) => at(added) >= earliestWithin(limit, now))).toEqual(within);
    }
  });

  it('is never negative', () => {
    expect(vehicleAge(carOf(added), at(added) - 30 * 3_600_000)).toBe(0);
  });

  it('gives an unknown date no age, no badge and no place in any filter', () => {
    const age = vehicleAge({ added_at: added, added_known: false }, at(added));
    expect(age).toBeNull();
    expect(ageBand(age)).toBe('unknown');
    expect(isAgeNew(age)).toBe(false);
    expect(isAgeWithin(age, 30)).toBe(false);
  });
});

describe('clock changes count elapsed time', () => {
  it('turns one day old at 01:00 after the 23-hour day', () => {
    const car = carOf('2025-03-09T00:00:00-05:00');
    expect(vehicleAge(car, at('2025-03-10T00:59:59-04:00'))).toBe(0);
    expect(vehicleAge(car, at('2025-03-10T01:00:00-04:00'))).toBe(1);
  });

  it('turns one day old at 23:00 on the 25-hour day', () => {
    const car = carOf('2025-11-02T00:00:00-04:00');
    expect(vehicleAge(car, at('2025-11-02T22:59:59-05:00'))).toBe(0);
    expect(vehicleAge(car, at('2025-11-02T23:00:00-05:00'))).toBe(1);
  });
});

describe("a car ages by its yard's day", () => {
  it("is still today's in Honolulu when New York has moved on", () => {
    const car = carOf('2025-06-10T00:00:00-10:00');
    expect(vehicleAge(car, at('2025-06-11T05:59:00-04:00'))).toBe(0);
    expect(vehicleAge(car, at('2025-06-11T06:00:00-04:00'))).toBe(1);
  });

  it("is yesterday's in New York on the same evening in Honolulu", () => {
    const car = carOf('2025-06-10T00:00:00-04:00');
    expect(vehicleAge(car, at('2025-06-10T17:59:00-10:00'))).toBe(0);
    expect(vehicleAge(car, at('2025-06-10T18:00:00-10:00'))).toBe(1);
  });
});

it('flags a yard from the third day without a load, and never one that was not loaded', () => {
  const yard = { inventory_updated_at: '2025-06-01T12:00:00.000Z' };
  expect(isYardStale(yard, at('2025-06-04T11:59:59.999Z'))).toBe(false);
  expect(isYardStale(yard, at('2025-06-04T12:00:00.000Z'))).toBe(true);
  expect(isYardStale({ inventory_updated_at: null }, at('2025-06-04'))).toBe(false);
});

it('puts `earliestWithin` exactly on the edge of the age', () => {
  fc.assert(
    fc.property(instants, fc.nat(400), (now, days) => {
      expect(ageInDays(earliestWithin(days, now), now)).toBe(days);
      expect(ageInDays(earliestWithin(days, now) - 1, now)).toBe(days + 1);
    }),
    { seed: 5 },
  );
});

it('gives every car the same age at the last tick as now, in every zone', () => {
  const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
  const nearMidnight = fc.integer({ min: -3_600_000, max: 3_600_000 });
  fc.assert(
    fc.property(instants, zones, fc.nat(40), nearMidnight, (instant, zone, days, offset) => {
      const added = DateTime.fromMillis(instant, { zone }).startOf('day').toMillis();
      const now = added + days * DAY_MS + offset;
      expect(ageInDays(added, lastAgeTick(now))).toBe(ageInDays(added, now));
    }),
    { seed: 5, numRuns: 1000 },
  );
});
