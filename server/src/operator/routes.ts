import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { loadSnapshot, Refusal, upsertYards } from '../inventory';
import { snapshotSchema } from '../inventory/records';
import { MAX_REQUEST_BYTES, yardsRequestSchema } from './protocol';

const BULK = { bodyLimit: MAX_REQUEST_BYTES };
const yardParams = z.object({ id: z.uuid() });

/** The routes behind the command line. Whoever mounts them checks the operator's token. */
export function operatorRoutes(
  app: FastifyInstance,
  { db }: { db: Database },
  done: () => void,
): void {
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof Refusal) {
      return reply.code(409).send({ error: { code: 'refused', message: error.message } });
    }
    if (!(error instanceof z.ZodError)) throw error;
    const [issue] = error.issues;
    const message = `${issue?.path.join('.')}: ${issue?.message}`;
    return reply.code(400).send({ error: { code: 'bad_request', message } });
  });

  app.post('/yards', BULK, async (request) => {
    const { items, ...options } = yardsRequestSchema.parse(request.body);
    return { items: await upsertYards(db, items, options) };
  });

  app.put('/yards/:id/snapshot', BULK, async (request) => {
    const { id } = yardParams.parse(request.params);
    return loadSnapshot(db, id, snapshotSchema.parse(request.body));
  });
  done();
}
