import { sql } from 'kysely';
import { describe, expect, it, vi } from 'vitest';
import { saveAlias } from '../../src/inventory/aliases';
import { changeInventory } from '../../src/inventory/change';
import { importTime } from '../../src/inventory/importTime';
import {
  describeWithPostgres,
  freshEmbedded,
  freshPostgres,
  onBothDatabases,
} from '../support/databases';
import { car, newYard, numbered } from './yardUnderTest';

describe('the guard', () => {
  const swapped = numbered(100).map((one) => ({ ...one, make: 'RED', model: 'ROW 4' }));
  const unread = Array.from({ length: 60 }, (_, index) => ({ cells: [`S${index + 41}`] }));

  it.each([
    ['empty', [], {}, /is empty/],
    ['over 30% smaller', numbered(69), {}, /69 cars, over 30% fewer than the 100/],
    ['older', numbered(100), { as_of: '2025-05-31' }, /older than the last import/],
    ['dated in the future', numbered(100), { as_of: '2199-01-01' }, /in the future/],
    ["another yard's", numbered(100, 'X'), {}, /shares only 0/],
    ['renaming most cars', swapped, {}, /mapped wrongly/],
    ['mostly unreadable', numbered(40), { unread }, /60 of its 100 rows/],
  ])(
    'refuses a snapshot that is %s, and takes it by force',
    async (_, listings, options, reason) => {
      const yard = await newYard(await freshEmbedded());
      await yard.load(numbered(100));
      const before = [await yard.row(), await yard.all()];
      await expect(yard.load(listings, options)).rejects.toThrow(reason);
      expect([await yard.row(), await yard.all()]).toEqual(before);
      await yard.load(listings, { ...options, force: true });
      expect((await yard.row()).import_count).toBe(2);
    },
  );

  it.each([
    ['exactly 30% smaller', 100, numbered(70), {}, 30],
    ['much smaller than a stock of 20', 20, numbered(3), {}, 17],
    ['wholly turned over in eight days', 100, numbered(100, 'X'), { as_of: '2025-06-09' }, 100],
  ])('accepts a snapshot that is %s', async (_, stock, listings, options, removed) => {
    const yard = await newYard(await freshEmbedded());
    await yard.load(numbered(stock));
    expect(await yard.load(listings, options)).toMatchObject({ removed });
  });
});

describe('the time of an import', () => {
  const now = new Date('2026-03-10T02:00:00Z');
  const at = (asOf: string | undefined, timezone: string, last?: string) =>
    importTime(
      asOf,
      { timezone, inventory_updated_at: last ? new Date(last) : null },
      now,
    ).toISOString();

  it("places a past day on each yard's own calendar", () => {
    expect(at('2026-03-01', 'Pacific/Honolulu')).toBe('2026-03-01T22:00:00.000Z');
    expect(at('2026-03-08', 'America/New_York')).toBe('2026-03-08T16:00:00.000Z');
  });

  it.each([undefined, '2026-03-09', '2026-03-10'])(
    "takes %s, the yard's or the operator's today, as now",
    (asOf) => {
      expect(at(asOf, 'America/Los_Angeles')).toBe(now.toISOString());
    },
  );

  it('is never before an earlier load of the same day', () => {
    expect(at('2026-03-01', 'America/Chicago', '2026-03-02T04:00:00Z')).toBe(
      '2026-03-02T04:00:00.000Z',
    );
  });
});

onBothDatabases('a load', (freshDatabase) => {
  it("dates stock and arrivals in the yard's zone", async () => {
    const yard = await newYard(await freshDatabase(), { lat: 21.3, lng: -157.86 });
    const stock = [car({ stock_number: 'A' }), car({ stock_number: 'B', added_on: '2025-05-20' })];
    await yard.load(stock);
    const arrivals = [
      car({ stock_number: 'C' }),
      car({ stock_number: 'D', added_on: '2025-06-03' }),
    ];
    await yard.load([...stock, ...arrivals], { as_of: '2025-06-03T08:00:00Z' });
    expect(
      (await yard.listed()).map((one) => [
        one.added_at.toISOString(),
        one.added_source,
        one.is_arrival,
      ]),
    ).toEqual([
      ['2025-06-01T10:00:00.000Z', 'unknown', false],
      ['2025-05-20T10:00:00.000Z', 'yard', false],
      ['2025-06-02T10:00:00.000Z', 'first_seen', true],
      ['2025-06-02T10:00:00.000Z', 'first_seen', true],
    ]);
  });

  it('stores any printable text as it is', async () => {
    const yard = await newYard(await freshDatabase());
    const words = ['a,b', '"', '""', '\\', '\\"x', '(,)', '{}', ' ', 'NULL', "'; --", 'é\u2028🚗'];
    await yard.load(words.map((word) => car({ engine: word, body: word })));
    expect(await yard.all()).toMatchObject(
      words.map((word) => ({ engine: word, listed_attributes: { body: word }, trim: null })),
    );
  });

  it('corrects a date without a new arrival', async () => {
    const yard = await newYard(await freshDatabase());
    await yard.load([car({ added_on: '2025-05-20' })]);
    const [{ id, seq }] = await yard.all();
    expect(await yard.load([car({ added_on: '2025-06-02' })])).toMatchObject({
      added: 0,
      updated: 1,
    });
    expect(await yard.all()).toMatchObject([
      { id, seq, is_arrival: false, added_at: new Date('2025-06-02T06:00Z') },
    ]);
  });

  it('writes only what changed, and nothing on a dry run', async () => {
    const db = await freshDatabase();
    const state = () => db.selectFrom('inventory_state').selectAll().executeTakeFirstOrThrow();
    const yard = await newYard(db);
    await yard.load(numbered(10));
    const before = [await state(), await yard.row(), await yard.all()];
    const next = numbered(11).slice(1);
    const foreseen = await yard.load(next, { dry_run: true });
    expect([await state(), await yard.row(), await yard.all()]).toEqual(before);

    expect(await yard.load(next)).toEqual(foreseen);
    const { version } = await state();
    const written = (await yard.all()).filter((one) => one.version === version);
    expect(written.map(({ stock_number }) => stock_number)).toEqual(['S1', 'S11']);
    expect((await yard.row()).version).toBe(version);
  });

  it('gives seq in commit order, and adds each car once, when loads overlap', async () => {
    const db = await freshDatabase();
    const yards = [await newYard(db, { name: 'North' }), await newYard(db, { name: 'South' })];
    const loads = [...yards, ...yards].map((yard) =>
      yard.load(numbered(600), { as_of: undefined }),
    );
    expect((await Promise.all(loads)).map(({ added }) => added).sort()).toEqual([0, 0, 600, 600]);
    const cars = await db
      .selectFrom('vehicles')
      .select(['seq', 'version'])
      .orderBy('version')
      .orderBy('seq')
      .execute();
    const seqs = cars.map(({ seq }) => seq);
    expect(seqs).toHaveLength(1200);
    expect(seqs).toEqual(seqs.toSorted((first, second) => first - second));
  });

  it('gives no seq again after a restore from an older backup', async () => {
    const db = await freshDatabase();
    const yard = await newYard(db);
    await yard.load(numbered(3));
    const backup = await db.selectFrom('inventory_state').selectAll().executeTakeFirstOrThrow();
    await yard.load(numbered(50));
    const alertCursor = (await yard.all()).at(-1).seq;

    await db.deleteFrom('vehicles').where('version', '>', backup.version).execute();
    await db.updateTable('inventory_state').set(backup).execute();
    await yard.load([...numbered(3), car({ stock_number: 'NEW' })]);

    const arrivals = (await yard.all()).filter(({ seq }) => seq > alertCursor);
    expect(arrivals).toMatchObject([{ stock_number: 'NEW' }]);
  });
});

describeWithPostgres('a load that waits for its turn', () => {
  it('takes an alias that was saved meanwhile', async () => {
    const db = await freshPostgres();
    const yard = await newYard(db);
    const untilWaiting = (count: number) =>
      vi.waitFor(async () => {
        const { rows } = await sql`select from pg_stat_activity
          where datname = current_database() and wait_event_type = 'Lock'`.execute(db);
        expect(rows).toHaveLength(count);
      }, 60_000);
    const queued = await changeInventory(db, async () => {
      const alias = saveAlias(db, {
        listedMake: 'FORD',
        listedModel: 'BULL',
        make: 'Ford',
        model: 'Taurus',
      });
      await untilWaiting(1);
      const load = yard.load([car({ model: 'BULL' })]);
      await untilWaiting(2);
      return [alias, load];
    });
    await Promise.all(queued);
    expect(await yard.listed()).toMatchObject([{ model: 'Taurus' }]);
  });
});
