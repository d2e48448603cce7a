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
  mayLeaveSoon,
  unchangedDays,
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
    [31, 'twoMonths', false, []],
    [60, 'twoMonths', false, []],
    [61, 'threeMonths', false, []],
    [91, 'older', false, []],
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

describe('across a change of the clocks', () => {
  const NEW_YORK = 'America/New_York';

  it.each([
    ['2025-03-09T00:00:00-05:00', '2025-03-10T00:00:00-04:00', 1],
    ['2025-11-02T00:00:00-04:00', '2025-11-03T00:00:00-05:00', 1],
    ['2025-01-15T00:00:00-05:00', '2025-07-01T00:00:00-04:00', 167],
  ])('a vehicle of %s has its birthday at %s', (added, midnight, age) => {
    expect(vehicleAge(carOf(added), at(midnight) - 1, NEW_YORK)).toBe(age - 1);
    expect(vehicleAge(carOf(added), at(midnight), NEW_YORK)).toBe(age);
  });

  it('counts hours in a zone that the device does not know', () => {
    const now = at('2025-06-03T12:00:00Z');
    expect(vehicleAge(carOf('2025-06-01T05:00:00Z'), now, 'America/New_Town')).toBe(2);
    expect(earliestWithin(7, now, ['America/New_Town'])).toBe(earliestWithin(7, now));
  });

  it('finds by one instant what the labels say, in zones that change together', () => {
    const zones = [NEW_YORK, 'America/Denver', 'America/Los_Angeles', 'America/St_Johns'];
    const changes = fc.constantFrom(at('2025-03-09'), at('2025-11-02'));
    const cases = fc.tuple(changes, fc.constantFrom(...zones), fc.nat(9), fc.nat(9), fc.nat(9));
    const nearMidnight = fc.integer({ min: -3 * 3_600_000, max: 3 * 3_600_000 });
    fc.assert(
      fc.property(cases, nearMidnight, ([change, zone, since, age, limit], offset) => {
        const midnight = DateTime.fromMillis(change, { zone }).plus({ days: since }).startOf('day');
        const now = midnight.toMillis() + offset;
        const added = DateTime.fromMillis(now, { zone }).minus({ days: age }).startOf('day');
        expect(vehicleAge(carOf(added.toISO()), now, zone)).toBe(age);
        expect(added.toMillis() >= earliestWithin(limit, now, zones)).toBe(age <= limit);
      }),
      { seed: 5, numRuns: 3000 },
    );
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

it('calls a list frozen from its seventh day without a change', () => {
  const yard = { inventory_changed_at: '2025-06-01T12:00:00.000Z' };
  expect(unchangedDays(yard, at('2025-06-08T11:59:59.999Z'))).toBeNull();
  expect(unchangedDays(yard, at('2025-06-08T12:00:00.000Z'))).toBe(7);
  expect(unchangedDays({ inventory_changed_at: null }, at('2025-06-08'))).toBeNull();
});

it.each([
  [53, 54, false],
  [54, 54, true],
  [null, 54, false],
  [400, null, false],
])('at age %s, where vehicles leave after %s days, may leave soon: %s', (age, days, marked) => {
  expect(mayLeaveSoon(age, { leaving_after_days: days })).toBe(marked);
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
