import { PGlite } from '@electric-sql/pglite';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { describe, expect, onTestFinished, test } from 'vitest';
import { openDatabase, type DatabaseLocation } from '../src/db/open';
import { importSnapshot } from '../src/inventory';
import { car } from './inventory/yardUnderTest';
import { openApi } from './support/api';
import { describeWithPostgres, newPostgresUrl } from './support/databases';
import { newFolder } from './support/serverProcess';

// Each dump holds what its format stored after a few daily loads, and is never regenerated.
const FIRST_ARRIVAL = { stock_number: 'BP104', seq: 7 };
const FORMATS = [
  { format: 1, arrivals: [FIRST_ARRIVAL] },
  { format: 2, arrivals: [FIRST_ARRIVAL, { stock_number: 'IR209', seq: 179923463454500 }] },
];

function opensEachFormat(store: (dump: string) => Promise<DatabaseLocation>) {
  test.each(FORMATS)(
    'of format $format opens whole, and takes loads',
    async ({ format, arrivals }) => {
      const dump = readFileSync(
        new URL(`fixtures/database-${format}.sql`, import.meta.url),
        'utf8',
      );
      const db = await openDatabase(await store(dump));
      onTestFinished(() => db.destroy());
      const api = await openApi(db);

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
