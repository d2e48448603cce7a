import {
  ATTRIBUTE_NAMES,
  DAY_MS,
  MAX_CHOICES,
  VEHICLE_SORTS,
  NEW_FOR_DAYS,
  PAGE_SIZE,
  vehicleSummarySchema,
  type VehicleQuery,
} from '@junkyard/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { openApi } from '../support/api';
import {
  describeWithPostgres,
  freshPostgres,
  newPostgresUrl,
  onBothDatabases,
} from '../support/databases';
import { naiveSearch } from './naiveSearch';
import { randomWorld } from './randomWorld';
import { fuzzing } from '../support/fuzzing';

onBothDatabases('search against a naive model', (freshDatabase) => {
  test('gives the same vehicles, order, totals and counts as the inventory changes', async () => {
    const db = await freshDatabase();
    const world = await randomWorld(db, 7);
    const api = await openApi(db);
    const changes = [
      async () => undefined,
      () => Promise.all([0, 1, 2, 3, 4].map((yard) => world.reimport(yard))),
      () => world.setActive(1, false).then(() => world.reimport(1)),
      () => world.setActive(1, true).then(() => world.reimport(0).then(() => world.reimport(0))),
    ];
    const seen = new Set<string>();

    for (const [seed, change] of changes.entries()) {
      await change();
      const naive = await naiveSearch(db);
      const property = fc.asyncProperty(
        world.filter,
        world.order,
        world.instant,
        fc.oneof(world.seq, fc.array(fc.option(world.seq), { minLength: MAX_CHOICES })),
        async (filter, order, now, seqs) => {
          if (order.sort === 'distance' && !filter.near) return;
          const seen_seq = Array.isArray(seqs) ? seqs.slice(0, filter.any_of?.length ?? 1) : seqs;
          const expected = naive.find({ ...filter, ...order });
          const pages = await api.pages({ ...filter, ...order, now, seen_seq, summary: true });
          expect(pages.flatMap(({ items }) => items)).toEqual(expected);
          expect(pages).toHaveLength(Math.max(1, Math.ceil(expected.length / PAGE_SIZE)));
          for (const { total } of pages) expect(total).toBe(expected.length);

          const { items } = await api.get('/vehicles/counts', { ...filter, now });
          expect(items).toEqual(naive.counts({ ...filter, now }));
          const summary = await api.get('/vehicles/summary', { ...filter, now, seen_seq });
          expect(summary).toEqual(naive.summary({ ...filter, now, seen_seq }));
          expect(vehicleSummarySchema.parse(summary)).toEqual(summary);
          expect(pages.flatMap((page) => page.summary ?? [])).toEqual([
            order.sort ? summary : naive.summary({ ...filter, ...order, now, seen_seq }),
          ]);

          if (pages.length > 1) seen.add(`pages by ${order.sort}`);
          for (const { match } of expected) seen.add(match);
          for (const name of expected.length > 0 ? Object.keys(filter) : [])
            if (filter[name]) seen.add(name);
          for (const name of Object.keys(summary)) if (summary[name]) seen.add(name);
        },
      );
      await fc.assert(property, { ...fuzzing(seed, 70), unbiased: true });
    }
    expect([...seen]).toEqual(
      expect.arrayContaining([
        ...VEHICLE_SORTS.map((sort) => `pages by ${sort}`),
        ...[...ATTRIBUTE_NAMES, 'vin_prefix', 'any_of', 'related', 'family'],
        ...['unknown_count', 'leaving_count', 'unseen_count', 'related_count'],
      ]),
    );
  });

  const near = { lat: 38.582, lng: -121.494 };
  test('remembered answers follow each import, and the clock', async () => {
    const db = await freshDatabase();
    const world = await randomWorld(db, 13);
    const api = await openApi(db);
    for (const yard of [0, 1, 2]) {
      await world.reimport(yard);
      const naive = await naiveSearch(db);
      const stopsBeingNew = Date.parse(naive.find({})[0].added_at) + (NEW_FOR_DAYS + 1) * DAY_MS;
      for (const filter of [{}, { make: 'honda' }, { make: 'honda', near, within_km: 500 }]) {
        const all = naive.find(filter);
        expect(await api.page(filter)).toMatchObject({
          items: all.slice(0, PAGE_SIZE),
          total: all.length,
        });
        for (const instant of [stopsBeingNew - 1, stopsBeingNew]) {
          const query = { ...filter, now: new Date(instant).toISOString() };
          const { items } = await api.get('/vehicles/counts', query);
          expect(items).toEqual(naive.counts(query));
        }
      }
    }
  });

  test.each<VehicleQuery>([
    {},
    { sort: 'distance', near },
    { make: 'Chevrolet', model: 'Silverado', related: true },
    { make: 'Chevrolet', sort: 'distance', near },
    { added_since: '2025-02-20T00:00:00.000Z', year_from: 1999 },
    { after_seq: 0 },
    { sort: 'row', near },
    { sort: 'row', make: 'Chevrolet' },
    { sort: 'year' },
    { sort: 'oldest', any_of: [{ make: 'Honda' }, { drive: '4WD' }] },
    { sort: 'leaving' },
    { sort: 'leaving', make: 'Chevrolet' },
  ])('imports between pages repeat and skip nothing: %j', async (query) => {
    const db = await freshDatabase();
    const world = await randomWorld(db, 11);
    for (const yard of [0, 1, 2, 3, 4, 0]) await world.reimport(yard);
    const api = await openApi(db);
    // A vehicle that returns, or arrives again, is a later arrival.
    const keyOf = ({ id, seq }) => `${id} ${seq}`;
    const idsListed = async (wanted: VehicleQuery) =>
      (await naiveSearch(db)).find(wanted).map(keyOf);
    const corrects = query.sort === 'year' ? ['year' as const] : [];
    const atFirst = await idsListed(query);
    const steady = new Set(await idsListed({}));
    const listedAtFirst = new Set(steady);

    const pages = await api.pages(query, async () => {
      for (const yard of [0, 1, 2, 3, 4]) await world.reimport(yard, corrects);
      const listed = new Set(await idsListed({}));
      for (const id of steady) if (!listed.has(id)) steady.delete(id);
    });

    const sent = pages.flatMap(({ items }) => items);
    const ids = sent.map(keyOf);
    expect(pages.length).toBeGreaterThan(1);
    expect(new Set(sent.map(({ id }) => id)).size).toBe(ids.length);
    expect(ids.filter((id) => steady.has(id))).toEqual(atFirst.filter((id) => steady.has(id)));
    expect(ids.filter((id) => listedAtFirst.has(id) && !atFirst.includes(id))).toEqual([]);
    expect(sent.filter(({ seq }) => seq > pages[0].head_seq)).toEqual([]);
    for (const { total, head_seq } of pages) {
      expect({ total, head_seq }).toEqual({ total: atFirst.length, head_seq: pages[0].head_seq });
    }
  });
});

describeWithPostgres('two servers on one PostgreSQL', () => {
  test('give the same answers and alert order, and take each other’s tokens and pages', async () => {
    const url = await newPostgresUrl();
    const [firstDb, secondDb] = await Promise.all([freshPostgres(url), freshPostgres(url)]);
    const [first, second] = await Promise.all(
      [firstDb, secondDb].map((db) => openApi(db, { databaseUrl: url })),
    );
    const world = await randomWorld(firstDb, 3);

    for (const yard of [0, 1, 2, 3, 4, 0]) {
      const { next_page } = await first.page();
      await world.reimport(yard);
      for (const query of [{}, { after_seq: '0' }, { page: next_page }]) {
        const fromSecond = await second.app.inject({
          url: '/vehicles',
          query,
          headers: first.headers,
        });
        expect(fromSecond.json()).toEqual(await first.get('/vehicles', query));
      }
      expect((await second.page()).total).toBe((await naiveSearch(secondDb)).find({}).length);
    }
  });

  test('a search that follows an import sees it, however many others are under way', async () => {
    const url = await newPostgresUrl();
    const [writer, reader] = [await freshPostgres(url), await freshPostgres(url)];
    const world = await randomWorld(writer, 5);
    const api = await openApi(reader, { databaseUrl: url });
    let loading = true;
    const crowd = Array.from({ length: 6 }, async () => {
      while (loading) await api.get('/vehicles', { make: 'Honda' });
    });
    for (let round = 1; round <= 12; round++) {
      await world.reimport(round);
      expect((await api.page({ after_seq: 0 })).head_seq).toBeGreaterThanOrEqual(
        (await writer.selectFrom('inventory_state').selectAll().executeTakeFirst()).head_seq,
      );
    }
    loading = false;
    await Promise.all(crowd);
    const vehicles = (await api.pages()).flatMap(({ items }) => items);
    expect(vehicles).toEqual((await naiveSearch(writer)).find({}));
  });
});
