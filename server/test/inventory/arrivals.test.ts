import { expect, it } from 'vitest';
import { openApi } from '../support/api';
import { freshEmbedded, onBothDatabases } from '../support/databases';
import { car, newYard, numbered } from './yardUnderTest';

const FIRST = numbered(10);
const arrival = car({ stock_number: 'N1', make: 'HONDA', model: 'ACCORD' });

/** A yard with its first list, and an alert's check: the vehicles after a cursor that moves on. */
async function watchedYard(db) {
  const yard = await newYard(db);
  await yard.load(FIRST);
  const api = await openApi(db);
  let cursor = (await api.page()).head_seq;
  const check = async (query = {}) => {
    const pages = await api.pages({ ...query, after_seq: cursor });
    cursor = pages[0].head_seq;
    return pages.flatMap(({ items }) => items);
  };
  return { yard, check };
}

onBothDatabases('a check for arrivals', (freshDatabase) => {
  it('finds one that was off the list during the last check', async () => {
    const { yard, check } = await watchedYard(await freshDatabase());
    await yard.load([...FIRST, arrival]);
    const { id, seq } = (await yard.listed()).at(-1);
    await yard.load(FIRST);
    expect(await check()).toEqual([]);
    await yard.load([...FIRST, arrival]);
    expect(await check()).toMatchObject([{ id, arrival_seq: seq }]);
    expect(await check()).toEqual([]);
  });

  it('misses none when different lists of one yard are imported at once', async () => {
    const { yard, check } = await watchedYard(await freshDatabase());
    const now = { as_of: undefined, force: true };
    const found = new Set();
    for (let round = 0; round < 4; round++) {
      const lists = ['A', 'B'].map((prefix) => [...FIRST, ...numbered(4 + round, prefix)]);
      await Promise.all(lists.map((list) => yard.load(list, now)));
      for (const { id } of await check()) found.add(id);
      await yard.load([...new Set(lists.flat())], now);
      for (const { id } of await check()) found.add(id);
    }
    expect([...found].sort()).toEqual((await yard.ids()).slice(FIRST.length).sort());
  });
});

it.each([
  ['model', { model: 'CIVIC' }, { model: 'Civic' }],
  ['year', { year: 2003 }, { year_from: 2003 }],
])('finds an arrival again, under its id, when its %s is corrected', async (_, change, query) => {
  const { yard, check } = await watchedYard(await freshEmbedded());
  await yard.load([...FIRST, arrival], { as_of: '2025-06-02' });
  expect(await check(query)).toEqual([]);
  await yard.load([...FIRST, { ...arrival, ...change }], { as_of: '2025-06-09' });
  const [found] = await check(query);
  expect(found).toMatchObject({ id: (await yard.ids()).at(-1), arrival_seq: found.seq });
});

it.each([
  ['after a week', [...FIRST, { ...arrival, model: 'CIVIC' }], '2025-06-10'],
  ['of its details', [...FIRST, { ...arrival, color: 'RED', row_label: '4' }], '2025-06-03'],
  ['of its spelling', [...FIRST, { ...arrival, model: 'Accord' }], '2025-06-03'],
  ['to the first list', [...FIRST.with(0, { ...FIRST[0], year: 2003 }), arrival], '2025-06-03'],
])('finds nothing in a correction %s', async (_, listings, as_of) => {
  const { yard, check } = await watchedYard(await freshEmbedded());
  await yard.load([...FIRST, arrival], { as_of: '2025-06-02' });
  expect(await check()).toHaveLength(1);
  expect(await yard.load(listings, { as_of })).toMatchObject({ updated: 1 });
  expect(await check()).toEqual([]);
});
