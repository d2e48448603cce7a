import { expect, test } from 'vitest';
import { readServerSettings } from '../../src/settings';
import { bearer, openApi } from '../support/api';
import { freshEmbedded } from '../support/databases';

test("a passphrase serves as the operator's token", async () => {
  const operatorToken = 'rusty fenders on row nine';
  const { app } = await openApi(await freshEmbedded(), { operatorToken });
  const reply = await app.inject({ url: '/operator/status', headers: bearer(operatorToken) });
  expect(reply.statusCode).toBe(200);
});

test('a token that no header can carry is refused at start', () => {
  const settings = { JUNKYARD_OPERATOR_TOKEN: 'rusty fenders — row nine' };
  expect(() => readServerSettings(settings)).toThrow(/JUNKYARD_OPERATOR_TOKEN must be plain ASCII/);
});
