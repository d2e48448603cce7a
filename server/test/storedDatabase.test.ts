import { PGlite } from '@electric-sql/pglite';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase, type DatabaseLocation } from '../src/db/open';
import { importSnapshot, rederiveInventory } from '../src/inventory';
import { car } from './inventory/yardUnderTest';
import { openApi } from './support/api';
import { describeWithPostgres, newPostgresUrl } from './support/databases';
import { newFolder } from './support/serverProcess';

// Each dump holds what its format stored after a few daily imports, and is never regenerated.
const FIRST_ARRIVAL = { stock_number: 'BP104', seq: 7 };
const SECOND_ARRIVAL = { stock_number: 'IR209', seq: 179923463454500 };
const FORMATS = [
  { format: 1, arrivals: [FIRST_ARRIVAL] },
  { format: 2, arrivals: [FIRST_ARRIVAL, SECOND_ARRIVAL] },
  {
    format: 3,
    arrivals: [
      FIRST_ARRIVAL,
      SECOND_ARRIVAL,
      { stock_number: 'IR210', body: 'Coupe', drive: '2WD' },
    ],
  },
];

const dumpOf = (format: number) =>
  readFileSync(new URL(`fixtures/database-${format}.sql`, import.meta.url), 'utf8');

/** As a server starts. */
async function start(location: DatabaseLocation) {
  const db = await openDatabase(location);
  onTestFinished(() => db.destroy());
  await rederiveInventory(db);
  return { db, api: await openApi(db) };
}

/** The Iron Range yard, as release 1.1 could misread it. */
const MISREAD = `
  update vehicles set image_url = 'https://yard.example/soon.jpg' where stock_number like 'IR%';
  update vehicles set stock_number = 'L4, 1.6L', row_label = '-9' where stock_number = 'IR201';
  update vehicles set stock_number = null, row_label = '0' where stock_number = 'IR202';
  update vehicles set stock_number = null, model = 'F-250', year = 2004, vin = '1FTPW14594K201234'
    where stock_number = 'IR203';`;

function opensEachFormat(store: (dump: string) => Promise<DatabaseLocation>) {
  test.each(FORMATS)(
    'of format $format opens whole, and takes imports',
    async ({ format, arrivals }) => {
      const dump = dumpOf(format);
      const { db, api } = await start(await store(dump));

      const civics = await api.page({ make: 'Honda', model: 'Civic' });
      expect(civics.items.map((car) => car.stock_number)).toEqual([
        'BP104',
        'BP102',
        'BP103',
        'IR201',
      ]);
      expect(civics.items.every((car) => dump.includes(car.id))).toBe(true);
      expect((await api.page({ after_seq: 0 })).items).toMatchObject(arrivals);
      expect((await api.get('/yards')).items).toHaveLength(2);

      const listings = [car({ stock_number: 'BP110' })];
      await importSnapshot(db, civics.items[0].yard_id, { listings, force: true });
      expect((await api.page({ after_seq: civics.head_seq })).items).toMatchObject([
        { stock_number: 'BP110' },
      ]);
    },
  );

  test('of format 2 is mended and gains attributes, and nothing leaves or arrives', async () => {
    const { db, api } = await start(await store(dumpOf(2) + MISREAD));
    const yard = (await api.get('/yards')).items.find(({ name }) => name === 'Iron Range');
    expect(yard.inventory_changed_at).toBe('2027-01-06T11:23:54.549Z');
    const read = async () => (await api.page({ yard_ids: [yard.id], sort: 'year' })).items;
    const mended = await read();
    expect(mended.toSorted((first, second) => first.seq - second.seq)).toMatchObject([
      { seq: 4, stock_number: null, engine: 'L4, 1.6L', engine_liters: 1.6, row_label: '9' },
      { seq: 5, row_label: null, image_url: null },
      { seq: 6, model: 'F-150', body: 'Pickup', from_vin: expect.arrayContaining(['drive']) },
      SECOND_ARRIVAL,
    ]);

    const listings = [
      { year: 1998, model: 'HONDA CIVIC', engine: 'L4, 1.6L', row_label: '9' },
      { year: 1998, model: 'ACCORD' },
      { year: 2004, model: 'FORD F150 PICKUP', vin: '1FTPW14594K201234' },
      { year: 1999, make: 'MAZDA', model: 'MIATA', stock_number: 'IR209' },
    ];
    expect(await importSnapshot(db, yard.id, { listings })).toMatchObject({ unchanged: 4 });
    expect(await read()).toEqual(mended);
  });
}

describe('an embedded database', () =>
  opensEachFormat(async (dump) => {
    const folder = newFolder();
    const stored = await PGlite.create(join(folder, 'database'));
    await stored.exec(dump);
    await stored.close();
    return { folder };
  }));

describeWithPostgres('a PostgreSQL database', () =>
  opensEachFormat(async (dump) => {
    const url = await newPostgresUrl();
    const stored = new pg.Client(url);
    await stored.connect();
    await stored.query(dump);
    await stored.end();
    return { url };
  }),
);
