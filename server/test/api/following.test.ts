import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import type { Database } from '../../src/db/tables';
import { upsertYards } from '../../src/inventory';
import { changeInventory } from '../../src/inventory/change';
import { readIndex } from '../../src/search/index/catchUp';
import { InventoryFollower } from '../../src/search/index/follower';
import { INDEX_FILE } from '../../src/search/index/savedIndex';
import { bearer, openApi, OPERATOR_TOKEN } from '../support/api';
import {
  describeWithPostgres,
  freshEmbedded,
  freshPostgres,
  newPostgresUrl,
} from '../support/databases';
import { naiveSearch } from './naiveSearch';
import { randomWorld } from './randomWorld';

/** A promise, and the function that resolves it. */
function gate() {
  let open: () => void;
  return { opened: new Promise<void>((resolve) => (open = resolve)), open: () => open() };
}

test('a search does not wait while a change holds the embedded database', async () => {
  const db = await freshEmbedded();
  await randomWorld(db, 1);
  const api = await openApi(db);
  const [holding, release] = [gate(), gate()];
  const change = changeInventory(db, () => (holding.open(), release.opened));
  await holding.opened;
  onTestFinished(() => (release.open(), change));
  expect(await api.page({ summary: true })).toMatchObject({ total: 300, summary: { total: 300 } });
});

describeWithPostgres('on PostgreSQL', () => {
  test("a search waits for other servers' imports, and not for one that has yet to return", async () => {
    const url = await newPostgresUrl();
    const [writer, db] = [await freshPostgres(url), await freshPostgres(url)];
    const world = await randomWorld(writer, 2);
    const before = await readIndex(db);
    const follower = new InventoryFollower(db, before, true);
    const isCurrent = async () =>
      (await follower.current()).state.version === (await readIndex(db)).state.version;

    const reply = gate();
    const ownImport = follower.follow(() => reply.opened, world.yardIds[0]);
    await world.reimport(0);
    expect(await follower.current()).toBe(before);
    await world.reimport(1);
    expect(await isCurrent()).toBe(true);
    await world.reimport(0);
    expect(await isCurrent()).toBe(false);
    reply.open();
    await ownImport;
    expect(follower.index.state).toEqual((await readIndex(db)).state);
  });

  test("an operator's change is seen by the next search", async () => {
    const databaseUrl = await newPostgresUrl();
    const db = await freshPostgres(databaseUrl);
    await randomWorld(db, 2);
    const api = await openApi(db, { databaseUrl });
    const body = { listedMake: 'Zorblat', listedModel: 'Q "9" \\ é', make: 'Honda', model: 'Fit' };
    const reply = await api.app.inject({
      method: 'PUT',
      url: '/operator/aliases',
      headers: bearer(OPERATOR_TOKEN),
      body,
    });
    expect(reply.json().renamed).toBeGreaterThan(0);
    expect((await api.page({ make: 'Honda', model: 'Fit' })).total).toBe(reply.json().renamed);
  });
});

/** A world whose index was saved when its server closed. */
async function savedWorld() {
  const db = await freshEmbedded();
  const world = await randomWorld(db, 4);
  await world.reimport(0);
  const dataFolder = mkdtempSync(join(tmpdir(), 'junkyard-index-'));
  onTestFinished(() => rmSync(dataFolder, { recursive: true }));
  async function restart() {
    const api = await openApi(db, { dataFolder });
    const vehicles = (await api.pages({ year_from: 1990 })).flatMap(({ items }) => items);
    await api.app.close();
    expect(api.logLines).toEqual([]);
    return vehicles;
  }
  await restart();
  return { db, world, restart, file: join(dataFolder, INDEX_FILE) };
}

const listedIn = async (db: Database) => (await naiveSearch(db)).find({});
/** With no new version, so that it shows which yards were read from the database. */
const markEveryRow = (db: Database) =>
  sql`update vehicles set transmission = 'Read again'`.execute(db);

test('a start reads only the yards that changed since the index was saved', async () => {
  const { db, world, restart } = await savedWorld();
  await world.reimport(1);
  await world.setActive(2, false);
  expect(await restart()).toEqual(await listedIn(db));

  await markEveryRow(db);
  await upsertYards(db, [{ name: 'New', lat: 40, lng: -100 }]);
  // As when a backup is restored, and the yard then reaches the same version by another import.
  await sql`update yards set updated_at = updated_at + interval '1 second' where id = ${world.yardIds[3]}`.execute(
    db,
  );
  const readAgain = (await restart()).filter(({ transmission }) => transmission !== null);
  expect(readAgain).toEqual(
    (await listedIn(db)).filter(({ yard_id }) => yard_id === world.yardIds[3]),
  );
});

test("a saved index that is damaged, or another inventory's, is set aside", async () => {
  const { db, restart, file } = await savedWorld();
  const saved = readFileSync(file);
  await markEveryRow(db);
  const flipped = (at: number) => saved.map((byte, place) => (place === at ? byte ^ 1 : byte));
  for (const bytes of [
    '',
    saved.subarray(0, -1),
    flipped(7),
    flipped(2000),
    flipped(saved.length - 9),
  ]) {
    writeFileSync(file, bytes);
    expect(await restart()).toEqual(await listedIn(db));
  }
  await randomWorld(await freshEmbedded(), 5);
  expect(await restart()).toEqual(await listedIn(db));
});
