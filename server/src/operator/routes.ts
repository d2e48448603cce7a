import { setImmediate as nextTurn } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Database } from '../db/tables';
import { loadSnapshot, Refusal, upsertYards } from '../inventory';
import { readAliases, removeAlias, saveAlias } from '../inventory/aliases';
import { isSample, listYards, yardStatuses } from '../inventory/directory';
import {
  aliasSchema,
  listingSchema,
  MAX_CARS_PER_YARD,
  type Listing,
  MAX_YARDS_PER_FILE,
  snapshotSchema,
  yardRecordSchema,
} from '../inventory/records';

const bodyLimit = 64 * 1024 * 1024;
const dryRun = { dry_run: z.boolean().optional() };

const yardsBody = z.object({
  items: z.array(yardRecordSchema).max(MAX_YARDS_PER_FILE),
  force: z.boolean().optional(),
  ...dryRun,
});

const snapshotBody = snapshotSchema.extend({
  listings: z.array(z.unknown()).max(MAX_CARS_PER_YARD),
});
const compiledListing = z.compile(listingSchema);
const CHECKS_PER_TURN = 500;

/** Checks a few at a time, since a whole yard at once would hold up searches. */
async function checkListings(given: unknown[]): Promise<Listing[]> {
  const listings: Listing[] = [];
  for (const one of given) {
    const { data, error } = compiledListing.safeParse(one);
    if (error) {
      const [issue] = error.issues;
      const message = `listing ${listings.length + 1}, ${issue?.path.join()}: ${issue?.message}`;
      throw Object.assign(new Error(message), { statusCode: 400 });
    }
    if (listings.push(data) % CHECKS_PER_TURN === 0) await nextTurn();
  }
  return listings;
}

/** The routes behind the command line. Whoever mounts them checks the operator's token. */
export function operatorRoutes(
  server: FastifyInstance,
  { db }: { db: Database },
  done: () => void,
): void {
  const app = server.withTypeProvider<ZodTypeProvider>();

  app.get('/yards', () => listYards(db));

  app.get('/status', () => yardStatuses(db, Date.now()));

  app.post('/yards', { bodyLimit, schema: { body: yardsBody } }, async ({ body }) => ({
    items: await upsertYards(db, body.items, { force: body.force, dry_run: body.dry_run }),
  }));

  app.put(
    '/yards/:id/snapshot',
    { bodyLimit, schema: { params: z.object({ id: z.uuid() }), body: snapshotBody } },
    async ({ params, body }) => {
      if (await isSample(db)) throw new Refusal('it is a sample yard, and takes no real cars');
      return loadSnapshot(db, params.id, { ...body, listings: await checkListings(body.listings) });
    },
  );

  app.get('/aliases', async () => ({ items: await readAliases(db) }));

  app.put('/aliases', { schema: { body: aliasSchema.extend(dryRun) } }, ({ body }) => {
    const { dry_run, ...alias } = body;
    return saveAlias(db, alias, dry_run);
  });

  app.delete(
    '/aliases',
    { schema: { body: aliasSchema.omit({ make: true, model: true }).extend(dryRun) } },
    ({ body }) => removeAlias(db, body, body.dry_run),
  );
  done();
}
