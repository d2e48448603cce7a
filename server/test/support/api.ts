import {
  toQueryParams,
  moveNearToHeader,
  vehiclePageSchema,
  type VehiclePage,
} from '@junkyard/contract';
import { expect, onTestFinished } from 'vitest';
import type { Database } from '../../src/db/tables';
import { buildApp, type AppOptions } from '../../src/http/app';
import { WEB_FOLDER } from '../../src/paths';

export const OPERATOR_TOKEN = 'an-operator-token-for-tests';

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` });

/** The real app on a database, with a signed-in user. It closes when the test ends. */
export async function openApi(db: Database, options: Partial<AppOptions> = {}) {
  const logLines: string[] = [];
  const app = await buildApp({
    db,
    operatorToken: OPERATOR_TOKEN,
    webFolder: WEB_FOLDER,
    rateLimit: 0,
    trustedProxies: [],
    allowedOrigins: [],
    log: { write: (line) => void logLines.push(line) },
    ...options,
  });
  onTestFinished(() => app.close());
  const { token } = (await app.inject({ method: 'POST', url: '/auth/anonymous' })).json();
  const headers = bearer(token);

  function call(url: string, query = {}) {
    const sent = url.startsWith('/vehicles')
      ? moveNearToHeader(toQueryParams(query))
      : { params: toQueryParams(query), headers: {} };
    return app.inject({ url, query: sent.params, headers: { ...headers, ...sent.headers } });
  }

  async function get(url: string, query = {}) {
    const reply = await call(url, query);
    if (reply.statusCode !== 200) expect.fail(`${url}: ${reply.statusCode} ${reply.body}`);
    return reply.json();
  }

  const page = async (query = {}) => vehiclePageSchema.parse(await get('/vehicles', query));

  /** Every page of a search. `between` runs after each but the last. */
  async function pages(query = {}, between?: () => Promise<unknown>) {
    const all: VehiclePage[] = [await page(query)];
    for (let next = all[0].next_page; next; next = all[all.length - 1].next_page) {
      await between?.();
      all.push(await page({ ...query, page: next }));
    }
    return all;
  }

  return { app, token, headers, logLines, call, get, page, pages };
}
