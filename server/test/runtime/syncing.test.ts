import { cpSync, fstatSync, readdirSync, statSync } from 'node:fs';
import { open } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openDatabase } from '../../src/db/open';
import { newFolder } from '../support/serverProcess';

/** The inode of each file that was synced, which stays when the file is moved. */
const synced = vi.hoisted(() => new Set<number>());

vi.mock('node:fs', async (original) => {
  const fs = await original<typeof import('node:fs')>();
  return { ...fs, fsyncSync: (file: number) => void synced.add(fs.fstatSync(file).ino) };
});

const isSynced = (path: string) => synced.has(statSync(path).ino);
const within = (folder: string) => readdirSync(folder).map((name) => join(folder, name));

test('the embedded database syncs when it is created, commits and recovers', async () => {
  const [folder, crashed] = [newFolder(), newFolder()];
  const handle = await open(folder);
  const syncs = vi.spyOn(Object.getPrototypeOf(handle), 'sync');
  syncs.mockImplementation(async function (this: typeof handle) {
    synced.add(fstatSync(this.fd).ino);
  });
  onTestFinished(() => (syncs.mockRestore(), handle.close()));
  // No query touches the template database, so only the step under test can have synced it.
  const untouched = (root: string) => within(join(root, 'database', 'base', '1'));

  const db = await openDatabase({ folder });
  onTestFinished(() => db.destroy());
  expect(untouched(folder).length).toBeGreaterThan(100);
  expect([folder, ...untouched(folder)].filter((path) => !isSynced(path))).toEqual([]);

  synced.clear();
  await sql`insert into settings values ('kept', 'yes')`.execute(db);
  expect(within(join(folder, 'database', 'pg_wal')).filter(isSynced)).not.toEqual([]);

  // A copy of an open database is what a kill leaves.
  cpSync(folder, crashed, { recursive: true });
  synced.clear();
  const recovered = await openDatabase({ folder: crashed });
  onTestFinished(() => recovered.destroy());
  expect(untouched(crashed).filter((path) => !isSynced(path))).toEqual([]);
  expect(await recovered.selectFrom('settings').select('value').execute()).toEqual([
    { value: 'yes' },
  ]);
});
