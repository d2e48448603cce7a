import { PAGE_SIZE, VEHICLE_SORTS } from '@junkyard/contract';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { openApi } from '../support/api';
import { freshEmbedded } from '../support/databases';
import { naiveSearch } from './naiveSearch';
import { randomWorld } from './randomWorld';

test('every sort holds when a search has too many matches to look at each', async () => {
  const db = await freshEmbedded();
  await randomWorld(db, 17);
  // Each of the 300 vehicles 170 times more, with ids of their own.
  await sql`create temporary table copies as select vehicles.*, copy from vehicles, generate_series(1, 170) copy`.execute(
    db,
  );
  await sql`update copies set seq = seq % 10000000000 * 1000 + copy, id = gen_random_uuid(),
    added_at = added_at - copy % 40 * interval '24 hours', row_label = row_label || copy % 3`.execute(
    db,
  );
  await sql`alter table copies drop copy`.execute(db);
  await sql`insert into vehicles table copies`.execute(db);
  const [api, naive] = [await openApi(db), await naiveSearch(db)];

  const near = { lat: 41, lng: -75 };
  const queries = [
    ...VEHICLE_SORTS.map((sort) => ({ sort, near, year_from: 1999, drive: '4WD' as const })),
    { sort: 'year' as const },
  ];
  expect((await api.page({ year_from: 1999 })).total).toBeGreaterThan(40_000);
  for (const query of queries) {
    const expected = naive.find(query);
    const first = await api.page(query);
    const second = await api.page({ ...query, page: first.next_page });
    expect(first.total).toBe(expected.length);
    expect([...first.items, ...second.items]).toEqual(expected.slice(0, 2 * PAGE_SIZE));
  }
});
