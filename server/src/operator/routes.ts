import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { upsertYards } from '../inventory';
import { recordFailure } from '../inventory/attempts';
import { readAliases } from '../inventory/currentCatalogue';
import { listYards, yardStatuses } from '../inventory/directory';
import {
  aliasSchema,
  failedAttemptSchema,
  listOf,
  MAX_ALIASES_PER_FILE,
  MAX_YARDS_PER_FILE,
  yardRecordSchema,
} from '../inventory/records';
import type { RunJob } from '../worker/jobs';

const bodyLimit = 64 * 1024 * 1024;
const dryRun = { dry_run: z.boolean().optional() };

const yardsBody = z.object({
  items: listOf(yardRecordSchema, MAX_YARDS_PER_FILE),
  force: z.boolean().optional(),
  ...dryRun,
});

const aliasesBody = z.object({ items: listOf(aliasSchema, MAX_ALIASES_PER_FILE), ...dryRun });

interface OperatorContext {
  db: Database;
  runJob: RunJob;
}

function snapshotRoute(
  server: FastifyInstance,
  { runJob }: OperatorContext,
  done: () => void,
): void {
  // The job parses the body, which is a good part of the work.
  server.removeAllContentTypeParsers();
  server.addContentTypeParser('application/json', { parseAs: 'buffer' }, (_request, body, parsed) =>
    parsed(null, body),
  );
  server
    .withTypeProvider<ZodTypeProvider>()
    .put(
      '/yards/:id/snapshot',
      { bodyLimit, schema: { params: z.object({ id: z.uuid() }), body: z.instanceof(Buffer) } },
      ({ params, body }) => runJob('receiveSnapshot', params.id, body),
    );
  done();
}

/** The routes behind the command line. Whoever mounts them checks the operator's token. */
export function operatorRoutes(
  server: FastifyInstance,
  { db, runJob }: OperatorContext,
  done: () => void,
): void {
  const app = server.withTypeProvider<ZodTypeProvider>();

  app.get('/yards', () => listYards(db));

  app.get('/status', () => yardStatuses(db, Date.now()));

  app.post('/yards', { bodyLimit, schema: { body: yardsBody } }, async ({ body }) => ({
    items: await upsertYards(db, body.items, { force: body.force, dry_run: body.dry_run }),
  }));

  app.register(snapshotRoute, { db, runJob });

  app.post('/attempts', { bodyLimit, schema: { body: failedAttemptSchema } }, async ({ body }) => {
    await recordFailure(db, body);
    const { items } = await listYards(db);
    return { items: items.filter(({ id }) => body.yard_ids.includes(id)) };
  });

  app.post('/aliases', { bodyLimit, schema: { body: aliasesBody } }, ({ body }) =>
    runJob('saveAliases', body.items, body.dry_run),
  );

  app.get('/aliases', async () => ({ items: await readAliases(db) }));

  app.put('/aliases', { schema: { body: aliasSchema.extend(dryRun) } }, ({ body }) => {
    const { dry_run, ...alias } = body;
    return runJob('saveAlias', alias, dry_run);
  });

  app.delete(
    '/aliases',
    { schema: { body: aliasSchema.omit({ make: true, model: true }).extend(dryRun) } },
    ({ body }) => runJob('removeAlias', body, body.dry_run),
  );
  done();
}
