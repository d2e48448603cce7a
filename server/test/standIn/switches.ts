import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { errorBody } from '../../src/http/errors';
import type { SeenRequest, Switches } from '../support/standInProcess';

export interface SwitchBoard {
  switches: Switches;
  seen: SeenRequest[];
}

const NOT_THE_APPS_API = /^\/(\*|stand-in\/|operator\/)/;
const pathOf = (request: FastifyRequest) => request.routeOptions.url ?? '/*';
const HALF_A_REPLY = '{"items":[{"id":';

/** Records each call of the API, and delays, refuses or breaks it as the switches say. */
export function obeySwitches(app: FastifyInstance, board: SwitchBoard) {
  const entries = new WeakMap<FastifyRequest, SeenRequest>();

  app.addHook('onRequest', async (request, reply) => {
    const path = pathOf(request);
    const { switches } = board;
    const { delayMs, failure, clockOffsetMs = 0 } = switches;
    reply.header('date', new Date(Date.now() + clockOffsetMs).toUTCString());
    if (NOT_THE_APPS_API.test(path)) return;
    const entry = { method: request.method, path, query: { ...(request.query as object) } };
    entries.set(request, entry);
    board.seen.push(entry);
    if (switches.path && switches.path !== path) return;

    if (delayMs) await sleep(delayMs);
    if (switches.unauthorized && request.headers.authorization && path !== '/auth/anonymous') {
      switches.unauthorized--;
      return reply.code(401).send(errorBody(401, 'The stand-in was told to refuse the token.'));
    }
    if (failure === '500' || failure === '400') {
      const status = Number(failure);
      return reply.code(status).send(errorBody(status, 'The stand-in was told to fail.'));
    }
    if (failure === 'malformed') return reply.type('application/json').send(HALF_A_REPLY);
    if (failure) reply.hijack();
    if (failure === 'cut') {
      reply.raw.writeHead(200, { 'content-type': 'application/json', 'content-length': 1000 });
      reply.raw.write(HALF_A_REPLY, () => reply.raw.destroy());
    }
  });

  app.addHook('onSend', (request, reply, _payload, done) => {
    const entry = entries.get(request);
    if (entry) Object.assign(entry, { status: reply.statusCode, body: request.body });
    done();
  });
}
