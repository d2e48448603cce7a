import {
  DAY_MS,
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

const byYard = (a, b) => a.yard_id.localeCompare(b.yard_id);

onBothDatabases('search against a naive model', (freshDatabase) => {
  test('gives the same cars, order, totals and counts as the inventory changes', async () => {
    const db = await freshDatabase();
    const world = await randomWorld(db, 7);
    const api = await openApi(db);
    const changes = [
      async () => undefined,
      () => Promise.all([0, 1, 2, 3, 4].map((yard) => world.reload(yard))),
      () => world.setActive(1, false).then(() => world.reload(1)),
      () => world.setActive(1, true).then(() => world.reload(0).then(() => world.reload(0))),
    ];
    const seen = { several: 0, related: 0, family: 0 };

    for (const [seed, change] of changes.entries()) {
      await change();
      const naive = await naiveSearch(db);
      const property = fc.asyncProperty(
        world.filter,
        world.order,
        fc.record({ now: world.instant, seen_seq: world.seq }),
        async (filter, order, { now, seen_seq }) => {
          const expected = naive.find({ ...filter, ...order });
          const pages = await api.pages({ ...filter, ...order });
          expect(pages.flatMap(({ items }) => items)).toEqual(expected);
          expect(pages).toHaveLength(Math.max(1, Math.ceil(expected.length / PAGE_SIZE)));
          for (const { total } of pages) expect(total).toBe(expected.length);

          const { items } = await api.get('/vehicles/counts', { ...filter, now });
          expect(items).toEqual(naive.counts({ ...filter, now }).sort(byYard));
          const summary = await api.get('/vehicles/summary', { ...filter, now, seen_seq });
          expect(vehicleSummarySchema.parse(summary)).toMatchObject(
            naive.summary({ ...filter, now, seen_seq }),
          );

          if (pages.length > 1) seen.several++;
          for (const { match } of expected) if (match) seen[match]++;
        },
      );
      await fc.assert(property, fuzzing(seed, 60));
    }
    expect(Math.min(...Object.values(seen))).toBeGreaterThan(10);
  });

  const near = { lat: 38.582, lng: -121.494 };
  test('remembered answers follow each load, and the clock', async () => {
    const db = await freshDatabase();
    const world = await randomWorld(db, 13);
    const api = await openApi(db);
    for (const yard of [0, 1, 2]) {
      await world.reload(yard);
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
          expect(items).toEqual(naive.counts(query).sort(byYard));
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
  ])('loads between pages repeat and skip nothing: %j', async (query) => {
    const db = await freshDatabase();
    const world = await randomWorld(db, 11);
    for (const yard of [0, 1, 2, 3, 4, 0]) await world.reload(yard);
    const api = await openApi(db);
    const idsListed = async (wanted: VehicleQuery) =>
      (await naiveSearch(db)).find(wanted).map(({ id }) => id);
    const atFirst = await idsListed(query);
    const steady = new Set(await idsListed({}));
    const listedAtFirst = new Set(steady);

    const pages = await api.pages(query, async () => {
      for (const yard of [0, 1, 2, 3, 4]) await world.reload(yard, { recolor: false });
      const listed = new Set(await idsListed({}));
      for (const id of steady) if (!listed.has(id)) steady.delete(id);
    });

    const sent = pages.flatMap(({ items }) => items);
    const ids = sent.map(({ id }) => id);
    expect(pages.length).toBeGreaterThan(1);
    expect(new Set(ids).size).toBe(ids.length);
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
      await world.reload(yard);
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

  test('a search that follows a load sees it, however many others are under way', async () => {
    const url = await newPostgresUrl();
    const [writer, reader] = [await freshPostgres(url), await freshPostgres(url)];
    const world = await randomWorld(writer, 5);
    const api = await openApi(reader, { databaseUrl: url });
    let loading = true;
    const crowd = Array.from({ length: 6 }, async () => {
      while (loading) await api.get('/vehicles', { make: 'Honda' });
    });
    for (let round = 1; round <= 12; round++) {
      await world.reload(round);
      expect((await api.page({ after_seq: 0 })).head_seq).toBeGreaterThanOrEqual(
        (await writer.selectFrom('inventory_state').selectAll().executeTakeFirst()).head_seq,
      );
    }
    loading = false;
    await Promise.all(crowd);
    const cars = (await api.pages()).flatMap(({ items }) => items);
    expect(cars).toEqual((await naiveSearch(writer)).find({}));
  });
});
