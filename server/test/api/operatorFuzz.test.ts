import fc from 'fast-check';
import { expect, test } from 'vitest';
import { yardListSchema } from '@junkyard/contract';
import { newYard } from '../inventory/yardUnderTest';
import { bearer, openApi, OPERATOR_TOKEN } from '../support/api';
import { onBothDatabases } from '../support/databases';
import { fuzzing } from '../support/fuzzing';

const LISTING = {
  ...{ year: 1998, make: 'HONDA', model: 'CIVIC', trim: 'LX', color: 'RED', row_label: '4' },
  ...{ vin: '1HGEJ6670WL048866', stock_number: 'A1', engine: '1.6', transmission: 'AT' },
  ...{ image_url: 'https://example.com/1', added_on: '2025-06-01' },
};
const UNREAD = { cells: ['A2'], stock_number: 'A2', vin: null, model: 'CIVIC', row_label: '4' };
const YARD = {
  ...{ name: 'Pine Hollow', code: '7', lat: 43.6, lng: -116.2, timezone: 'America/Boise' },
  ...{ chain: 'A', address: 'B', phone: 'C', hours: 'D', website: 'https://example.com/' },
  active: true,
};
const SPELLING = { listedMake: 'HONDA', listedModel: 'ZORBLAX', dry_run: false };

const REQUESTS = [
  ['POST', '/yards', { items: [YARD, { name: 'River Bend', lat: 41, lng: -96 }], force: true }],
  [
    'PUT',
    '/yards/:id/snapshot',
    {
      listings: [LISTING, { year: 2002, model: 'ZORBLAX' }],
      unread: [UNREAD],
      strays: [{ cells: ['A3'] }],
      as_of: '2025-06-02',
      force: true,
      dry_run: false,
    },
  ],
  ['PUT', '/aliases', { ...SPELLING, make: 'Honda', model: 'Civic' }],
  ['DELETE', '/aliases', SPELLING],
] as const;

const AWKWARD = [
  ...[undefined, null, true, false, [], {}, [[]], 0, -90, 180, 1e-320, 1902, 2200, 2 ** 53],
  ...[
    '',
    ' ',
    '\0',
    '\x1f',
    '\ud800',
    '__proto__',
    '{"a"}',
    '\\',
    'ﷺ'.repeat(100),
    '😀'.repeat(50),
  ],
  ...['0000-01-01', '0000-01-01T00:00:00Z', '9999-12-31T23:59:59-23:59'],
  ...['1883-11-18', '9999-12-31', 'https://[', 'https://a:b@example.com', 'javascript:alert(1)'],
  ...['america/boise', 'US/Pacific-New', 'SystemV/EST5', 'Etc/GMT+12', 'Canada/Yukon'],
];

/** The keys that lead to each value in a body, however deep. */
const placesIn = (value: unknown): string[][] =>
  Object.entries(value && typeof value === 'object' ? value : {}).flatMap(([key, inner]) => [
    [key],
    ...placesIn(inner).map((keys) => [key, ...keys]),
  ]);

function withValue(body: unknown, [key, ...keys]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  const copy = Array.isArray(body) ? [...body] : { ...(body as object) };
  return Object.assign(copy, { [key]: withValue(copy[key], keys, value) });
}

onBothDatabases("the operator's routes", (freshDatabase) => {
  test.each(REQUESTS)(
    'no body for %s %s causes a 5xx, or an answer that the app cannot read',
    async (method, route, sound) => {
      const db = await freshDatabase();
      const yard = await newYard(db);
      await yard.load([LISTING]);
      const api = await openApi(db);
      const statuses = new Set<number>();
      async function survives(changes: [string[], unknown][]) {
        const payload = JSON.stringify(
          changes.reduce((body, change) => withValue(body, ...change), sound),
        );
        const { statusCode } = await api.app.inject({
          method,
          url: `/operator${route.replace(':id', yard.id)}`,
          headers: { ...bearer(OPERATOR_TOKEN), 'content-type': 'application/json' },
          payload,
        });
        statuses.add(statusCode);
        expect(statusCode, payload).toBeLessThan(500);
        if (statusCode !== 200) return;
        await api.page();
        yardListSchema.parse(await api.get('/yards'));
      }

      const places = placesIn(sound);
      for (const place of places) for (const value of AWKWARD) await survives([[place, value]]);
      const value = fc.oneof(
        fc.constantFrom(...AWKWARD),
        fc.string({ unit: 'binary' }),
        fc.jsonValue(),
      );
      const changes = fc.array(fc.tuple(fc.constantFrom(...places), value), { maxLength: 3 });
      await fc.assert(fc.asyncProperty(changes, survives), fuzzing(2, 100));
      expect(statuses).toContain(400);
      expect(statuses.size).toBeGreaterThan(1);
    },
  );
});
