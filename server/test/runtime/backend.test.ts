import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { openBackend } from '../../src/backend';
import { announceChange } from '../../src/db/changes';
import { WorkerThread } from '../../src/worker/thread';
import { newYard, numbered } from '../inventory/yardUnderTest';
import { bearer, openApi, OPERATOR_TOKEN } from '../support/api';
import { describeWithPostgres, freshEmbedded, newPostgresUrl } from '../support/databases';
import { newFolder } from '../support/serverProcess';

async function serverOn(folder: string, databaseUrl?: string) {
  const backend = await openBackend(folder, databaseUrl);
  let closing: Promise<void>;
  const close = () => (closing ??= backend.close());
  onTestFinished(close);
  const { db, runJob, usage } = backend;
  const api = await openApi(db, { databaseUrl, runJob, usage });
  const operate = (url: string, body: object) =>
    api.app.inject({
      method: 'PUT',
      url: `/operator${url}`,
      headers: bearer(OPERATOR_TOKEN),
      body,
    });
  async function report(count: number) {
    const body = { device_key: 'a'.repeat(64), day: DAY, count };
    return (
      await api.app.inject({ method: 'PUT', url: '/usage', headers: api.headers, body })
    ).json();
  }
  return { db, api, operate, report, close };
}

const DAY = new Date().toJSON().slice(0, 10);

function testTheThread(newUrl: () => Promise<string | undefined>) {
  test('passes on results and refusals, and is replaced when it dies', async () => {
    const { db, api, operate } = await serverOn(newFolder(), await newUrl());
    const { id } = await newYard(db);
    const send = (listings: unknown[]) => operate(`/yards/${id}/snapshot`, { listings });

    expect((await send(numbered(30))).json()).toMatchObject({ added: 30 });
    expect((await api.page()).total).toBe(30);
    expect((await send([])).json().error).toMatchObject({
      code: 'conflict',
      message: expect.stringContaining('--force'),
    });
    expect((await send([{ year: 'old' }])).json().error).toMatchObject({
      code: 'bad_request',
      message: expect.stringContaining('listing 1, year'),
    });
    expect((await send(Array(50_001).fill({}))).json().error.message).toContain('up to 50000');
    const alias = { listedMake: 'FORD', listedModel: 'TAURUS', make: 'Honda', model: 'Fit' };
    expect((await operate('/aliases', alias)).json()).toMatchObject({ renamed: 30 });
    expect((await api.page({ make: 'Honda' })).total).toBe(30);

    const dying = vi.spyOn(WorkerThread.prototype, 'call').mockImplementationOnce(function (
      this: WorkerThread,
      ...values
    ) {
      dying.mockRestore();
      void this.stop();
      return this.call(...values);
    });
    expect((await send(numbered(3000))).statusCode).toBe(503);
    expect((await api.page()).total).toBe(30);
    expect((await send(numbered(31))).json()).toMatchObject({ added: 1, unchanged: 30 });
    expect((await api.page()).total).toBe(31);
  });
}

describe('the worker thread, on PGlite', () => testTheThread(async () => undefined));
describeWithPostgres('the worker thread, on PostgreSQL', () => testTheThread(newPostgresUrl));

test('searches go on when the embedded database fails while the index reads it', async () => {
  const db = await freshEmbedded();
  const yard = await newYard(db);
  await yard.load(numbered(30));
  const api = await openApi(db);
  await sql`alter table aliases rename to away`.execute(db);
  await sql`update inventory_state set version = version + 1, alias_version = version + 1`.execute(
    db,
  );
  await announceChange(db);
  expect((await api.page()).total).toBe(30);
  await sql`alter table away rename to aliases`.execute(db);
});

test('a failed import of hundreds of yards can be recorded', async () => {
  const db = await freshEmbedded();
  const yard = await newYard(db);
  const { app } = await openApi(db);
  const yard_ids = [yard.id, ...Array.from({ length: 600 }, () => randomUUID())];
  const body = { yard_ids, reason: 'cut short' };
  await app.inject({
    method: 'POST',
    url: '/operator/attempts',
    headers: bearer(OPERATOR_TOKEN),
    body,
  });
  expect(await yard.row()).toMatchObject({ last_refusal: 'cut short' });
});

test('counts are answered while the embedded database is held, and outlast a stop', async () => {
  const folder = newFolder();
  const first = await serverOn(folder);
  await first.db.transaction().execute(async (trx) => {
    await sql`select 1`.execute(trx);
    expect(await first.report(3)).toEqual({ count: 3 });
    expect(await first.report(1)).toEqual({ count: 3 });
  });
  const saved = () => first.db.selectFrom('search_usage').select('count').execute();
  await expect.poll(saved, { timeout: 60_000 }).toEqual([{ count: 3 }]);
  await first.report(4);
  await first.api.app.close();
  await first.close();
  expect(await (await serverOn(folder)).report(0)).toEqual({ count: 4 });
});
