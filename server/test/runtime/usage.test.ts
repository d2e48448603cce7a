import { DAY_MS } from '@junkyard/contract';
import { expect, test } from 'vitest';
import { COUNTS_PER_ADDRESS, COUNTS_PER_TOKEN } from '../../src/usage/allowance';
import { BufferedUsage } from '../../src/usage/buffered';
import { readUsage } from '../../src/usage/counts';
import { bearer, openApi } from '../support/api';
import { freshEmbedded } from '../support/databases';

const [YESTERDAY, TODAY] = ['2025-03-09', '2025-03-10'];
const NOON = Date.parse(`${TODAY}T12:00:00Z`);
const keyOf = (device: number) => device.toString(16).padStart(64, '0');

async function usageApi() {
  const db = await freshEmbedded();
  const clock = { now: NOON };
  const usage = new BufferedUsage(db);
  const { app } = await openApi(db, { usage, now: () => clock.now });
  async function signIn(remoteAddress = '192.0.2.1') {
    const { token } = (await app.inject({ method: 'POST', url: '/auth/anonymous' })).json();
    return (device: number, count = 1, day = TODAY) =>
      app.inject({
        method: 'PUT',
        url: '/usage',
        remoteAddress,
        headers: bearer(token),
        body: { device_key: keyOf(device), day, count },
      });
  }
  const stored = async () => (await usage.close(), readUsage(db));
  return { clock, usage, signIn, stored };
}

test('a token adds few counts a day, and can always read and raise one', async () => {
  const { clock, signIn, stored } = await usageApi();
  const report = await signIn();
  for (let device = 100; device < 130; device++) await report(device, 0);
  for (let device = 0; device < COUNTS_PER_TOKEN.most; device++) await report(device);
  expect(await report(50)).toMatchObject({ statusCode: 429, headers: { 'retry-after': '86400' } });
  expect((await report(0, 5)).json()).toEqual({ count: 5 });
  expect((await report(0, 0)).json()).toEqual({ count: 5 });
  clock.now += DAY_MS;
  expect((await report(51)).statusCode).toBe(200);
  expect(await stored()).toHaveLength(COUNTS_PER_TOKEN.most + 1);
});

test('a flood from an address is bounded, and crowds out no returning phone', async () => {
  const { clock, signIn, stored } = await usageApi();
  const returning = await signIn('2001:db8::ffff');
  await returning(9000, 2, YESTERDAY);
  for (let device = 0; device < COUNTS_PER_ADDRESS.most + 50;) {
    const flood = await signIn(`2001:db8::${device}`);
    for (let sent = 0; sent < COUNTS_PER_TOKEN.most; sent++) await flood(device++);
  }
  const [newcomer, elsewhere] = [await signIn('2001:db8::fffe'), await signIn()];
  expect((await newcomer(9001)).statusCode).toBe(429);
  expect((await returning(9000, 3)).json()).toEqual({ count: 3 });
  expect((await elsewhere(9002)).statusCode).toBe(200);
  clock.now += COUNTS_PER_ADDRESS.perMs;
  expect((await newcomer(9001)).statusCode).toBe(200);
  expect(await stored()).toHaveLength(COUNTS_PER_ADDRESS.most + 3);
});

test('old days are forgotten in memory and in the database', async () => {
  const { usage, signIn, stored } = await usageApi();
  const report = await signIn();
  await report(1, 2, YESTERDAY);
  await report(1, 3);
  await stored();
  await usage.forgetOld(NOON + 2 * DAY_MS);
  const kept = [{ device_key: keyOf(1), day: TODAY, count: 3 }];
  expect(await usage.ofDevice(keyOf(1))).toEqual(kept);
  expect(await stored()).toEqual(kept);
});
