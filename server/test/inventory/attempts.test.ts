import { expect, it } from 'vitest';
import { bearer, openApi, OPERATOR_TOKEN } from '../support/api';
import { freshEmbedded } from '../support/databases';
import { newYard, numbered } from './yardUnderTest';

it("shows each yard's last attempt, its reason and a frozen list in the status", async () => {
  const db = await freshEmbedded();
  const yard = await newYard(db);
  const { app } = await openApi(db);
  const send = (method, path, payload?) =>
    app.inject({ method, url: `/operator${path}`, payload, headers: bearer(OPERATOR_TOKEN) });
  const put = (snapshot) => send('PUT', `/yards/${yard.id}/snapshot`, snapshot);
  const status = async () => (await send('GET', '/status')).json().items[0];
  const as_of = new Date(Date.now() - 9.5 * 86_400_000).toISOString();

  await put({ listings: numbered(3), as_of });
  await put({ listings: [], dry_run: true });
  expect((await put({ listings: Array(50_001).fill({}) })).json().error.message).toBe(
    'listings: may have up to 50000 items',
  );
  expect(await status()).toMatchObject({ last_refusal: null, stale: true });

  expect((await put({ listings: [], feed: 'pine' })).statusCode).toBe(409);
  expect(await status()).toMatchObject({
    feed: 'pine',
    last_refusal: expect.stringContaining('empty'),
    inventory_updated_at: as_of,
  });

  await send('POST', '/attempts', { yard_ids: [yard.id], reason: 'page 2\nwas a sign-in form' });
  expect(await status()).toMatchObject({ feed: 'pine', last_refusal: 'page 2 was a sign-in form' });

  await put({ listings: numbered(3), feed: 'pine' });
  expect(await status()).toMatchObject({ last_refusal: null, stale: false, unchanged_days: 9 });
});
