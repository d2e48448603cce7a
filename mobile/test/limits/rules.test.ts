import fc from 'fast-check';
import { describePremium, grantsPremium, NOT_ENTITLED } from '@/utils/paywall/entitlement';
import {
  chargedDay,
  describeReturn,
  mergeCounts,
  searchesLeft,
  withOneMore,
} from '@/utils/limits/quota';

const HOUR = 3_600_000;
const at = (day: number, hour: number, minute = 0, second = 0) =>
  new Date(2026, 5, day, hour, minute, second).getTime();

describe('daily counts', () => {
  const day = fc.integer({ min: 10, max: 28 }).map((date) => `2026-06-${date}`);
  const counts = fc.dictionary(day, fc.nat(9));

  test('copies merge to the same counts in any order, any number of times', () => {
    const property = fc.property(counts, counts, counts, (a, b, c) => {
      const merged = mergeCounts(mergeCounts(a, b), c);
      expect(mergeCounts(a, mergeCounts(c, b))).toEqual(merged);
      expect(mergeCounts(merged, a)).toEqual(merged);
    });
    fc.assert(property, { seed: 1 });
  });

  test('a year of use keeps only the last seven days', () => {
    const days = Array.from({ length: 365 }, (_, n) =>
      new Date(Date.UTC(2026, 0, 1 + n)).toISOString().slice(0, 10),
    );
    expect(Object.keys(days.reduce(withOneMore, {}))).toEqual(days.slice(-7));
  });

  test('searches left never go below zero', () => {
    expect(searchesLeft({ '2026-06-10': 9 }, '2026-06-10')).toBe(0);
  });

  test('the day of the submit is charged, unless the clock moved under it', () => {
    expect(chargedDay(at(10, 23, 59, 58), at(11, 0, 0, 3))).toBe('2026-06-10');
    expect(chargedDay(at(20, 12), at(10, 12))).toBe('2026-06-10');
  });
});

test.each([
  [at(10, 20, 40), '3 h 20 min'],
  [at(10, 21), '3 h'],
  [at(10, 23, 59, 59), '1 min'],
  [at(10, 0), '24 h'],
])('at %d searches return in %s', (now, wait) => {
  expect(describeReturn(now)).toBe(`Your free searches return at midnight, in ${wait}.`);
});

describe('the cached entitlement', () => {
  const checked = at(10, 12);
  const cached = {
    premium: true,
    plan: 'monthly',
    expires_at: new Date(at(11, 12)).toISOString(),
    checked_at: new Date(checked).toISOString(),
  } as const;

  test.each([
    ['past an expiry that may have renewed', 48 * HOUR, true],
    ['just under 72 hours', 72 * HOUR - 1, true],
    ['at 72 hours', 72 * HOUR, false],
    ['with the date set back an hour', -HOUR, true],
    ['with the date set back a week', -168 * HOUR, false],
  ])('%s', (_, age, premium) => {
    expect(grantsPremium(cached, checked + age)).toBe(premium);
  });

  test('a fresh check that found nothing grants nothing', () => {
    expect(grantsPremium({ ...cached, ...NOT_ENTITLED }, checked)).toBe(false);
  });

  test('names its last day', () => {
    expect(describePremium(cached)).toBe('Premium active until June 11, 2026');
  });
});
