import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import {
  ATTRIBUTE_NAMES,
  attributeOptionsSchema,
  COLOR_NAMES,
  NEAR_HEADER,
  toQueryParams,
} from '@junkyard/contract';
import { expect, test } from 'vitest';
import { openApi } from '../support/api';
import { freshEmbedded } from '../support/databases';
import { naiveSearch } from './naiveSearch';
import { randomWorld } from './randomWorld';

async function openWorld() {
  const db = await freshEmbedded();
  const world = await randomWorld(db, 9);
  return { ...(await openApi(db)), db, world };
}

test('a bad value gets a 400 that names it', async () => {
  const { call } = await openApi(await freshEmbedded());
  const refusals: [object, RegExp][] = [
    [{ body: 'Coupe,Saloon' }, /^body: "Saloon" is not one of Sedan, Coupe/],
    [{ color: '' }, /^color: "" is not/],
    [{ engine_liters: '5.33' }, /^engine_liters: "5.33" is not liters/],
    [{ doors: '2.5' }, /^doors: "2.5"/],
    [{ cylinders: 'V8' }, /^cylinders: "V8"/],
    [{ engine_code: 'K24%' }, /^engine_code: "K24%"/],
    [{ fuel: Array(101).fill('Diesel') }, /^fuel: takes up to 100/],
    [{ vin_prefix: '1H' }, /^vin_prefix: "1H" is not 3 to 11/],
    [{ vin_prefix: '1HGEM21504L0' }, /^vin_prefix: /],
    [{ any_of: '{"make"' }, /^any_of: must be a JSON list/],
    [{ any_of: '[]' }, /^any_of: must be a JSON list/],
    [{ any_of: '['.repeat(3000) + ']'.repeat(3000) }, /^any_of/],
    [{ any_of: Array(6).fill({ make: 'Honda' }) }, /^any_of: must be a JSON list of 1 to 5/],
    [{ any_of: [{}, { drive: 'AWD' }] }, /^any_of\[1\]\.drive: "AWD" is not one of 2WD, 4WD/],
    [{ any_of: [{ year_from: 2001, year_to: 2000 }] }, /^any_of\[0\]\.year_from: /],
    [{ any_of: [{ yard_ids: [] }] }, /^any_of\[0\]: .*yard_ids/],
    [{ any_of: [{ make: 'Honda' }], year_from: 2001 }, /^any_of: takes the place of/],
    [{ any_of: [{}, {}], seen_seq: [1, 2, 3] }, /^seen_seq: /],
    [{ near: '91,0' }, /^near: /],
  ];
  for (const [query, message] of refusals) {
    for (const url of ['/vehicles', '/vehicles/summary']) {
      const reply = await call(url, query);
      expect([reply.statusCode, reply.json().error?.message]).toEqual([
        400,
        expect.stringMatching(message),
      ]);
    }
  }
});

test('values are read in any case, and in an entry as JSON too', async () => {
  const { page } = await openWorld();
  const { items } = await page({
    body: ['Coupe', 'Pickup'],
    doors: 2,
    engine_liters: 5.3,
    color: 'Red',
    or_unknown: true,
  });
  const entry = {
    body: ['coupe', 'PICKUP'],
    doors: [2],
    engine_liters: 5.3,
    color: 'red',
    or_unknown: true,
    make: null,
  };
  expect(items.length).toBeGreaterThan(0);
  expect((await page({ any_of: JSON.stringify([entry]) })).items).toMatchObject(items);
});

test('the position may come in a header or the address, and is in no cursor', async () => {
  const { app, headers, page } = await openWorld();
  const query = { sort: 'distance', within_km: 5000 };
  const first = await page({ ...query, near: { lat: 38.582, lng: -121.494 } });
  const inAddress = toQueryParams({ ...query, near: '38.582,-121.494' });
  expect((await app.inject({ url: '/vehicles', query: inAddress, headers })).json()).toEqual(first);
  expect(first.next_page).toBe(
    (await page({ ...query, near: { lat: 38.5, lng: -121.4 } })).next_page,
  );

  const origin = 'http://localhost:8081';
  const shared = await openApi(await freshEmbedded(), { allowedOrigins: [origin] });
  const asked = {
    origin,
    'access-control-request-method': 'GET',
    'access-control-request-headers': NEAR_HEADER,
  };
  const reply = await shared.app.inject({ method: 'OPTIONS', url: '/vehicles', headers: asked });
  expect(reply.headers['access-control-allow-headers']).toBe(NEAR_HEADER);
});

test('a page is compressed for a client that can read that', async () => {
  const { app, headers } = await openWorld();
  const ask = (encoding: string) =>
    app.inject({ url: '/vehicles', headers: { ...headers, 'accept-encoding': encoding } });
  const plain = (await ask('identity')).rawPayload;
  for (const [encoding, unpack] of Object.entries({ gzip: gunzipSync, br: brotliDecompressSync })) {
    const reply = await ask(encoding);
    expect(reply.headers['content-encoding']).toBe(encoding);
    expect(unpack(reply.rawPayload).equals(plain)).toBe(true);
    expect(reply.rawPayload.length).toBeLessThan(plain.length / 5);
  }
});

test('/attributes joins what a model was built with and what it is listed with', async () => {
  const { get } = await openWorld();
  const options = async (query: object) =>
    attributeOptionsSchema.parse(await get('/attributes', query));
  const unlisted = await options({ make: 'Ford', model: 'Ranger', year_from: 2002, year_to: 2004 });
  expect(unlisted).toMatchObject({ color: COLOR_NAMES, body: ['Pickup'], drive: ['2WD', '4WD'] });
  expect(unlisted.engine_liters).toEqual(expect.arrayContaining([2.3, 3, 4]));
  expect(unlisted.engine_liters).not.toContain(5.3);
  expect(await options({ make: 'Zorblat' })).toMatchObject({
    doors: [2, 4],
    engine_liters: [1.7, 2.4, 5.3],
  });
  expect((await options({})).fuel).toEqual(['Gasoline', 'Diesel', 'Hybrid', 'Electric']);
});

test("a name's count at some yards is what a search for it finds there", async () => {
  const { db, get, world } = await openWorld();
  await world.reimport(0);
  const naive = await naiveSearch(db);
  for (const yard_ids of [world.yardIds.slice(0, 1), world.yardIds.slice(1)]) {
    for (const make of [undefined, 'Chevrolet']) {
      const { items } = await get(make ? '/models' : '/makes', { make, yard_ids, all: true });
      const found = (name: string) =>
        naive.find({ yard_ids, ...(make ? { make, model: name } : { make: name }) });
      expect(items.map(({ count }) => count)).toEqual(items.map(({ name }) => found(name).length));
      const listed = (await get(make ? '/models' : '/makes', { make, yard_ids })).items;
      expect(listed.length).toBeGreaterThan(2);
      expect(items.filter(({ count }) => count > 0)).toEqual(expect.arrayContaining(listed));
    }
  }
});

test('the OpenAPI document describes every attribute', async () => {
  const { paths } = await (await openApi(await freshEmbedded())).get('/openapi.json');
  for (const url of ['/vehicles', '/vehicles/counts', '/vehicles/summary']) {
    const names = paths[url].get.parameters.map(({ name }) => name);
    expect(names).toEqual(
      expect.arrayContaining([...ATTRIBUTE_NAMES, 'vin_prefix', 'or_unknown', 'any_of']),
    );
  }
  const page = paths['/vehicles'].get.responses[200].content['application/json'].schema;
  expect(Object.keys(page.properties.items.items.properties)).toEqual(
    expect.arrayContaining(ATTRIBUTE_NAMES),
  );
});
