import fc from 'fast-check';
import { describeMoment } from '@/utils/alerts/alert';
import { withDraft, withSwitch } from '@/utils/alerts/edits';
import { criteriaFromLink, newAlertHref } from '@/utils/alerts/link';
import { applyFindings } from '@/utils/alerts/readings';
import { indexMentions } from '@/utils/alerts/reports';
import { NO_ALERTS } from '@/utils/alerts/state';
import { BLANK_CRITERIA, criteriaFor } from '@/utils/search/criteria';

const NOW = Date.parse('2026-06-15T12:00:00Z');
const YARD_ID = '0b0e8d0c-6f0f-4a57-9d5e-2f6d1c1f7a11';

function stateWith(starts: number[]) {
  return starts.reduce((state, seq, index) => {
    const cursor = { position: { dataset_id: 'one', seq }, phone_time: NOW };
    const draft = { name: `Alert ${index}`, criteria: BLANK_CRITERIA };
    return withDraft(state, String(index), draft, { premium: true, now: NOW, cursor });
  }, NO_ALERTS);
}

function car(seq: number) {
  return {
    id: String(seq).padStart(36, '0'),
    seq,
    arrival_seq: seq,
    year: 1998,
    make: 'Honda',
    model: 'Civic',
  };
}

function afterCheck(state, readings) {
  const moment = { premium: true, now: NOW, phoneTime: NOW };
  return applyFindings(state, { readings, datasetId: 'one', yards: {}, ...moment });
}

describe('a link to the editor', () => {
  it('carries the criteria', () => {
    const choice = {
      make: 'Chrysler',
      model: 'Town & Country',
      year_from: 1996,
      year_to: 2000,
      related: true,
      attributes: {
        color: ['Grey', 'Silver'],
        doors: [4],
        engine_liters: [3.3, 3.8],
        engine_code: ['EGA'],
      },
      vin_prefix: '2C4GP44',
    };
    const criteria = criteriaFor(choice, [YARD_ID]);
    expect(criteriaFromLink(newAlertHref(criteria).params, NOW)).toEqual(criteria);
    expect(criteriaFromLink(newAlertHref(BLANK_CRITERIA).params, NOW)).toEqual(BLANK_CRITERIA);
  });

  it.each([
    { make: ['Honda', 'Ford'], model: 'Civic' },
    { make: 'x'.repeat(101) },
    { year_from: 'soon', year_to: '' },
    { year_from: '1949', year_to: '2028' },
    { yard_ids: 'north,south', related: 'maybe' },
    { color: 'Plaid,', doors: '', vin_prefix: '1H' },
  ])('leaves the fields empty for %j', (params) => {
    expect(criteriaFromLink(params, NOW)).toEqual(BLANK_CRITERIA);
  });
});

describe('checks that stop anywhere', () => {
  it('tell of each car past the start of a matching alert exactly once, by their cursors alone', () => {
    const alerts = fc.array(
      fc.record({ start: fc.nat(30), every: fc.integer({ min: 1, max: 4 }) }),
      {
        minLength: 3,
        maxLength: 3,
      },
    );
    const checks = fc.array(
      fc.record({ arrive: fc.nat(9), read: fc.tuple(fc.nat(9), fc.nat(9), fc.nat(9)) }),
    );
    fc.assert(
      fc.property(alerts, checks, (specs, runs) => {
        let state = stateWith(specs.map(({ start }) => start));
        let head = 30;
        const told = [];
        const matching = (index, after) =>
          Array.from({ length: head }, (_, seq) => car(seq + 1)).filter(
            ({ seq }) => seq > after && seq % specs[index].every === 0,
          );
        for (const { arrive, read } of [...runs, { arrive: 0, read: [999, 999, 999] }]) {
          head += arrive;
          const readings = state.alerts.map((alert, index) => {
            const all = matching(index, alert.cursor.position.seq);
            const vehicles = all.slice(0, read[index]);
            const finished = read[index] > all.length;
            const reach = finished ? head : (vehicles.at(-1)?.seq ?? -1);
            return { alert, vehicles, finished, reach };
          });
          state = afterCheck(state, readings);
          told.push(
            ...state.outbox.flatMap(
              (notice) => notice.vehicle_id ?? [...indexMentions(state.reports).keys()],
            ),
          );
          state = { ...state, outbox: [], reports: [] };
        }
        const due = specs.flatMap(({ start }, index) => matching(index, start).map(({ id }) => id));
        expect(told.sort()).toEqual([...new Set(due)].sort());
      }),
      { seed: 8, numRuns: 300 },
    );
  });

  it("keep the stored record far below Android's 2 MB, whatever the backlog", () => {
    let state = stateWith([0]);
    for (let check = 0; check < 10; check += 1) {
      const [alert] = state.alerts;
      const vehicles = Array.from({ length: 3000 }, (_, n) =>
        car(alert.cursor.position.seq + n + 1),
      );
      state = afterCheck(state, [{ alert, vehicles, reach: 1e6, finished: true }]);
    }
    expect(state.alerts[0].cursor.position.seq).toBe(20_000);
    expect(state.outbox[9].title).toBe('2,000 new matches');
    expect(JSON.stringify(state).length).toBeLessThan(850_000);
  });
});

describe('a vehicle that is met again', () => {
  const returned = { ...car(1), seq: 5 };
  const corrected = { ...car(1), seq: 6, arrival_seq: 6 };

  /** How many notices each step gives. In a step, one alert meets one vehicle. */
  function noticesAfter(...steps: [alert: number, vehicle: object][]) {
    let state = stateWith([0, 0]);
    return steps.map(([index, vehicle]) => {
      const reading = { alert: state.alerts[index], vehicles: [vehicle], finished: true };
      state = afterCheck({ ...state, outbox: [] }, [{ ...reading, reach: vehicle.seq }]);
      return state.outbox.length;
    });
  }

  it('is told of once by one alert, whether it returns or is corrected', () => {
    expect(noticesAfter([0, car(1)], [0, returned], [0, corrected])).toEqual([1, 0, 0]);
  });

  it('is not told of by a second alert that meets the same arrival later', () => {
    expect(noticesAfter([0, car(1)], [1, returned], [1, corrected])).toEqual([1, 0, 0]);
  });

  it('is told of by a second alert that only its correction matches', () => {
    expect(noticesAfter([0, car(1)], [1, corrected])).toEqual([1, 1]);
  });
});

describe('a match that is not certain', () => {
  function cautions(...found: object[][]) {
    const state = stateWith(found.map(() => 0));
    const readings = found.map((vehicles, index) => ({
      alert: state.alerts[index],
      vehicles,
      reach: 9,
      finished: true,
    }));
    return afterCheck(state, readings).outbox.map(({ caution }) => caution);
  }
  const related = (seq: number) => ({ ...car(seq), match: 'related' });

  it('says so in its notice, and a group counts them', () => {
    const family = { ...car(2), match: 'family' };
    expect(cautions([related(1), family, car(3)])).toEqual([
      'Related: check fit',
      'Listed only as Civic',
      undefined,
    ]);
    expect(cautions([related(1), family, car(3), related(4)])).toEqual([
      'Related: check fit (2) · Listed only as Civic (1)',
    ]);
  });

  it('is not marked when another alert matches it exactly', () => {
    expect(cautions([related(1)], [car(1)])).toEqual([undefined]);
  });
});

it('restarts only the alert that a switch sets running', () => {
  const cursor = { position: null, phone_time: NOW + 1 };
  const state = withSwitch(stateWith([5, 5]), '1', true, { premium: false, now: NOW, cursor });
  expect(state.alerts.map((alert) => alert.cursor.position?.seq)).toEqual([5, undefined]);
  expect(state.alerts.map((alert) => alert.enabled)).toEqual([true, true]);
});

it.each([
  [NOW + 3_600_000, 'just now'],
  [NOW - 59_000, 'just now'],
  [NOW - 2.9 * 3_600_000, '2 hours ago'],
  [null, null],
])('describes the moment %d as %s', (time, text) => {
  expect(describeMoment(time, NOW)).toBe(text);
});
