import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';
import { nameListSchema, yardListSchema } from '@junkyard/contract';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import type { Database } from '../../src/db/tables';
import { forgetOldUsage } from '../../src/usage/counts';
import { embeddedUpkeep } from '../../src/db/upkeep';
import type { AppOptions } from '../../src/http/app';
import { upsertYards } from '../../src/inventory';
import { readServerSettings } from '../../src/settings';
import { removeVehicle } from '../inventory/edits';
import { loadSeed } from '../standIn/seed';
import { bearer, openApi, OPERATOR_TOKEN } from '../support/api';
import { freshEmbedded, onBothDatabases } from '../support/databases';
import { fuzzing } from '../support/fuzzing';

async function seededApi(db: Database, options?: Partial<AppOptions>) {
  await loadSeed(db, false);
  return openApi(db, options);
}

const emptyApi = async (options?: Partial<AppOptions>) => openApi(await freshEmbedded(), options);

onBothDatabases('the routes', (freshDatabase) => {
  test('pickers, typed search and look-ups follow a removal and a closed yard', async () => {
    const db = await freshDatabase();
    const api = await seededApi(db);
    const civics = async () =>
      nameListSchema
        .parse(await api.get('/models', { make: 'honda' }))
        .items.find(({ name }) => name === 'Civic').count;
    const [red, black] = (await api.page({ make: 'honda', model: 'civic' })).items;
    const { synced_at, items: yards } = yardListSchema.parse(await api.get('/yards'));
    expect(await civics()).toBe(10);
    expect((await api.get('/makes', { yard_ids: [] })).items).toEqual([]);
    const { items: typed } = await api.get('/suggest', { q: '1HGEJ8145WL099999' });
    expect(typed[0]).toMatchObject({ make: 'Honda', model: 'Civic', year_from: 1998 });

    const closed = { ...yards.find(({ id }) => id === black.yard_id), active: false };
    await upsertYards(db, [closed]);
    const changed = await api.get('/yards', { updated_since: synced_at });
    expect(changed.items).toMatchObject([{ id: closed.id, active: false }]);
    await removeVehicle(db, red.id);
    expect(await civics()).toBe(7);
    expect((await api.page({ ids: [black.id, red.id] })).items).toEqual([
      { ...black, removed_at: expect.any(String) },
      { ...red, removed_at: expect.any(String) },
    ]);
  });

  test('usage keeps the higher count, for days within two of today', async () => {
    const db = await freshDatabase();
    const now = Date.parse('2025-03-10T12:00:00Z');
    const { app, headers } = await openApi(db, { now: () => now });
    const put = async (day: string, count: number) => {
      const body = { device_key: 'a'.repeat(64), day, count };
      return (await app.inject({ method: 'PUT', url: '/usage', headers, body })).json();
    };
    expect(await put('2025-03-08', 4)).toEqual({ count: 4 });
    await forgetOldUsage(db, now);
    expect(await put('2025-03-08', 1)).toEqual({ count: 4 });
    await forgetOldUsage(db, Date.parse('2025-03-11T00:00:00Z'));
    expect(await put('2025-03-08', 1)).toEqual({ count: 1 });
    for (const day of ['2025-03-07', '2025-03-13']) {
      expect((await put(day, 1)).error.message).toMatch(/^day: /);
    }
  });
});

test('no parameter of any documented route causes a 5xx', async () => {
  const { app, headers, get, page } = await seededApi(await freshEmbedded());
  const { items, next_page } = await page();
  const value = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 130 }),
    fc.double().map(String),
    fc.constantFrom('', '\0', '__proto__', 'true', 'honda', 'civic', '1998', '0000', 'distance'),
    fc.constantFrom('38.5,-121.4', '90,180', '0000-01-01T00:00:00Z', items[0].id, next_page),
    fc.array(fc.nat(), { minLength: 6, maxLength: 6 }).map((numbers) => btoa(numbers.join())),
  );
  const usage = { device_key: 'a'.repeat(64), day: new Date().toJSON().slice(0, 10), count: 1 };
  const statuses = new Set<number>();
  const { paths } = await get('/openapi.json');
  for (const url of Object.keys(paths)) {
    const names: string[] =
      paths[url].get?.parameters?.map(({ name }) => name) ?? Object.keys(usage);
    const method = Object.keys(paths[url])[0] as 'get' | 'put' | 'post';
    const queries = fc.dictionary(fc.constantFrom(...names), value, { maxKeys: 3 });
    const survives = fc.asyncProperty(queries, async (query) => {
      const sent = method === 'get' ? { query } : { body: { ...usage, ...query } };
      const { statusCode } = await app.inject({ method, url, headers, ...sent });
      statuses.add(statusCode);
      expect(statusCode).toBeLessThan(500);
    });
    await fc.assert(survives, fuzzing(1, 30 * names.length));
  }
  expect([...statuses].sort()).toEqual([200, 400]);
});

test('a bad parameter is named', async () => {
  const { call } = await emptyApi();
  const queries = [
    { year_from: 2001, year_to: 2000 },
    { within_km: 5 },
    { sort: 'distance' },
    { near: '91,0' },
    { page: '2' },
    { colour: 'Red' },
    { yard_ids: Array(201).fill(crypto.randomUUID()) },
  ];
  for (const query of queries) {
    const { error } = (await call('/vehicles', query)).json();
    expect(error.code).toBe('bad_request');
    expect(error.message).toContain(Object.keys(query)[0]);
  }
});

test('each token opens only its own routes', async () => {
  const { app, token } = await emptyApi();
  const status = async (url: string, sent: string) =>
    (await app.inject({ url, headers: bearer(sent) })).statusCode;
  const [, claims] = token.split('.');
  const unsigned = `${btoa('{"alg":"none"}').replaceAll('=', '')}.${claims}.`;
  expect(await status('/makes', token)).toBe(200);
  for (const sent of ['', token.slice(0, -4), unsigned, OPERATOR_TOKEN]) {
    expect(await status('/makes', sent)).toBe(401);
  }
  expect(await status('/operator/status', OPERATOR_TOKEN)).toBe(200);
  for (const sent of ['', token]) expect(await status('/operator/status', sent)).toBe(401);
});

test("no operator's route answers a user, and every answer has the security headers", async () => {
  const routes = [];
  const { app, headers } = await emptyApi({
    prepare: (server) => void server.addHook('onRoute', (route) => void routes.push(route)),
  });
  const operators = routes.filter(({ url }) => url.startsWith('/operator'));
  expect(operators.length).toBeGreaterThan(6);
  for (const { method, url } of operators) {
    expect((await app.inject({ method, url, headers })).statusCode).toBe(401);
  }
  for (const url of ['/makes', '/makes?bad=1', '/operator/status', '/missing']) {
    expect((await app.inject({ url, headers })).headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'content-security-policy': expect.stringContaining("frame-ancestors 'none'"),
    });
  }
});

test('rates and bodies are limited, and only a trusted proxy names the caller', async () => {
  const { app, headers, call } = await emptyApi({ rateLimit: 3, trustedProxies: ['10.0.0.1'] });
  const body = { device_key: 'a'.repeat(5000) };
  expect((await app.inject({ method: 'PUT', url: '/usage', headers, body })).statusCode).toBe(413);
  const replies = [await call('/makes'), await call('/yards'), await call('/vehicles')];
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([200, 200, 429]);

  async function lastOfFourSignIns(remoteAddress: string) {
    let status = 0;
    for (const last of [1, 2, 3, 4]) {
      const headers = { 'x-forwarded-for': `192.0.2.${last}` };
      const reply = await app.inject({
        method: 'POST',
        url: '/auth/anonymous',
        remoteAddress,
        headers,
      });
      status = reply.statusCode;
    }
    return status;
  }
  expect(await lastOfFourSignIns('10.0.0.1')).toBe(200);
  expect(await lastOfFourSignIns('10.0.0.2')).toBe(429);
});

test('other origins are shut out unless they are listed', async () => {
  const origin = 'http://localhost:8081';
  const allowed = async (allowedOrigins: string[]) => {
    const { app } = await emptyApi({ allowedOrigins });
    const headers = { origin, 'access-control-request-method': 'GET' };
    const reply = await app.inject({ method: 'OPTIONS', url: '/makes', headers });
    return reply.headers['access-control-allow-origin'];
  };
  expect(await allowed([])).toBeUndefined();
  expect(await allowed(['http://localhost:9'])).toBeUndefined();
  expect(await allowed([origin])).toBe(origin);
});

test('the web app opens at any address, with compressed and long-lived assets', async () => {
  const webFolder = mkdtempSync(join(tmpdir(), 'junkyard-web-'));
  onTestFinished(() => rmSync(webFolder, { recursive: true }));
  const script = `entry-${'0'.repeat(32)}.js`;
  writeFileSync(join(webFolder, 'index.html'), 'the page');
  writeFileSync(join(webFolder, script), 'code');
  writeFileSync(join(webFolder, `${script}.gz`), gzipSync('code'));
  const { app } = await emptyApi({ webFolder });

  for (const url of ['/', '/vehicle/abc']) {
    const headers = { accept: 'text/html', 'accept-encoding': 'br, gzip' };
    const page = await app.inject({ url, headers });
    expect([page.statusCode, page.body]).toEqual([200, 'the page']);
    expect(page.headers['cache-control']).toBe('no-cache');
    expect(page.headers['content-security-policy']).toContain("default-src 'self'");
  }
  const asset = await app.inject({ url: `/${script}`, headers: { 'accept-encoding': 'gzip' } });
  expect(asset.headers['content-encoding']).toBe('gzip');
  expect(asset.headers['cache-control']).toContain('immutable');
  expect((await app.inject('/missing.js')).statusCode).toBe(404);
});

test('upkeep of the embedded database vacuums once the imports are over', async () => {
  const db = await freshEmbedded();
  await loadSeed(db, false);
  const vacuumedRows = async () =>
    (await db.selectFrom('pg_class').selectAll().where('relname', '=', 'vehicles').execute())[0]
      .reltuples;
  const upkeep = embeddedUpkeep(db);
  await upkeep();
  expect(await vacuumedRows()).toBeLessThan(1);
  await upkeep();
  expect(await vacuumedRows()).toBe(143);
});

test.each([
  ['JUNKYARD_RATE_LIMIT', 'lots'],
  ['JUNKYARD_OPERATOR_TOKEN', 'short'],
  ['JUNKYARD_ALLOWED_ORIGINS', '*'],
  ['JUNKYARD_TRUSTED_PROXIES', 'true'],
  ['DATABASE_URL', 'mysql://db'],
])('a bad %s is refused by name', (name, value) => {
  expect(() => readServerSettings({ [name]: value })).toThrow(name);
});
