import { DAY_MS } from '@junkyard/contract';
import { describe, expect, it } from 'vitest';
import { learnStays } from '../../src/inventory/stays/learn';
import { cohortsOn, replayHistory, scoreOf } from '../../src/inventory/stays/replay';
import { seeded } from '../../src/sample/chance';

const UNKNOWN = { typical_stay_days: null, leaving_after_days: null };
const aboutSixty = (chance) => 50 + Math.floor(chance() * 21);
const atRandom = (chance) => 1 + Math.floor(-60 * Math.log(1 - chance()));

/** A yard in a steady state, watched from day 0. Vehicles come, and go, `batch` at a time. */
function madeUpYard(stayOf, { days = 120, perDay = 12, batch = 1, seed = 1 } = {}) {
  const chance = seeded(seed);
  const history = [];
  for (let added = -400; added <= days; added++) {
    for (let count = 0; count < perDay; count += batch) {
      const lastListed = Math.min(added + stayOf(chance) - 1, days);
      if (lastListed < 0) continue;
      const firstListed = Math.max(added, 0);
      history.push(...Array.from({ length: batch }, () => ({ added, firstListed, lastListed })));
    }
  }
  return history;
}

const learnOn = (day, history) => learnStays(cohortsOn(day, history), day * DAY_MS);
const typicalOn = (day, history) => learnOn(day, history).typical_stay_days;
const isListedOn = (day, { firstListed, lastListed }) => firstListed <= day && day <= lastListed;

describe('replaying a yard', () => {
  it('that crushes its oldest meets the targets', () => {
    const replay = replayHistory(madeUpYard(aboutSixty));
    const { lift, recall } = scoreOf(replay);
    expect(replay.stays).toEqual({ typical_stay_days: 60, leaving_after_days: 53 });
    expect(lift).toBeGreaterThan(5);
    expect(recall).toBeGreaterThan(0.6);
  });

  it('that crushes many early foresees most departures all the same', () => {
    const twoPaces = (chance) => (chance() < 0.45 ? 45 : 62) + Math.floor(chance() * 15);
    const { lift, recall } = scoreOf(replayHistory(madeUpYard(twoPaces)));
    expect(lift).toBeGreaterThan(5);
    expect(recall).toBeGreaterThan(0.6);
  });

  it.each([
    ['one by one', { perDay: 6 }],
    ['from a small lot', { perDay: 1 }],
    ['a row at a time', { perDay: 15, batch: 15 }],
  ])('whose vehicles leave at random, %s, marks none', (_, options) => {
    for (let seed = 1; seed <= 8; seed++) {
      const { marked, stays } = replayHistory(madeUpYard(atRandom, { ...options, days: 70, seed }));
      expect(marked.days).toBe(0);
      expect(stays).toEqual(UNKNOWN);
    }
  });
});

describe('stays', () => {
  const history = madeUpYard(aboutSixty);

  it('are unknown in the first days, and half a year after the last departure', () => {
    expect(learnOn(0, history)).toEqual(UNKNOWN);
    expect(learnOn(4, history)).toEqual(UNKNOWN);
    expect(learnStays(cohortsOn(120, history), 301 * DAY_MS)).toEqual(UNKNOWN);
  });

  it('wait, in a yard that gives no dates, until the slow have left too', () => {
    const spread = (chance) => (chance() < 0.3 ? 20 : 50) + Math.floor(chance() * 25);
    const undated = madeUpYard(spread, { days: 200 }).map((one) => ({ ...one, added: null }));
    expect([30, 45, 55].map((day) => typicalOn(day, undated))).toEqual([null, null, null]);
    expect(Math.abs(typicalOn(200, undated) - 57)).toBeLessThanOrEqual(2);
  });

  it('leave out what came and went during a gap in the imports', () => {
    const inGap = (day) => day > 10 && day < 60;
    const withGap = history
      .map(({ added, firstListed, lastListed }) => ({
        added,
        firstListed: inGap(firstListed) ? 60 : firstListed,
        lastListed: inGap(lastListed + 1) ? 59 : lastListed,
      }))
      .filter(({ firstListed, lastListed }) => firstListed <= lastListed);
    expect(Math.abs(typicalOn(62, withGap) - 60)).toBeLessThanOrEqual(2);
    // With no dates, the gap's arrivals would all seem to be from day 60.
    const undated = withGap.map((one) => ({ ...one, added: null }));
    expect(Math.abs(typicalOn(100, undated) - 60)).toBeLessThanOrEqual(2);
  });

  it('leave out a mass removal', () => {
    const cleared = history.map((one) =>
      isListedOn(14, one) && one.added > 0 ? { ...one, lastListed: 14 } : one,
    );
    expect(learnOn(15, cleared)).toEqual(learnOn(14, history));
  });

  it('leave out forced removals', () => {
    const forced = cohortsOn(60, history).map((cohort) => ({ ...cohort, removedByForce: true }));
    expect(learnStays(forced, 60 * DAY_MS)).toEqual(UNKNOWN);
  });
});
