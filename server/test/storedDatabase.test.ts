import { PGlite } from '@electric-sql/pglite';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase } from '../src/db/open';
import { openApi } from './support/api';

// A dump of what release 1.0 stored after two daily loads. It is never regenerated.
const DUMP = readFileSync(new URL('fixtures/database-1.sql', import.meta.url), 'utf8');

test('a database of format 1 opens whole', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'junkyard-stored-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const stored = await PGlite.create(join(folder, 'database'));
  await stored.exec(DUMP);
  await stored.close();

  const db = await openDatabase({ folder });
  onTestFinished(() => db.destroy());
  const api = await openApi(db);

  const civics = await api.page({ make: 'Honda', model: 'Civic' });
  expect(civics.items.map((car) => car.stock_number)).toEqual(['BP104', 'BP102', 'BP103', 'IR201']);
  expect(civics.items.every((car) => DUMP.includes(car.id))).toBe(true);
  expect((await api.page({ after_seq: 0 })).items).toMatchObject([
    { stock_number: 'BP104', seq: 7 },
  ]);
  expect((await api.get('/yards')).items).toHaveLength(2);
});
