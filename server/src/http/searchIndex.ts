import type { FastifyInstance } from 'fastify';
import { onChange } from '../db/changes';
import type { Database } from '../db/tables';
import { readIndex } from '../search/index/catchUp';
import { InventoryFollower } from '../search/index/follower';
import { SavedIndex } from '../search/index/savedIndex';

const FOLLOW_INTERVAL_MS = 1000;

/** Reads the inventory, and follows it until the server closes. */
export async function openIndex(
  api: FastifyInstance,
  { db, databaseUrl, dataFolder }: { db: Database; databaseUrl?: string; dataFolder?: string },
): Promise<InventoryFollower> {
  const onFailure = ({ message }: Error): void =>
    api.log.error(`The search index was not saved, so the next start will be slower: ${message}`);
  const copy = dataFolder === undefined ? undefined : new SavedIndex(dataFolder, onFailure);
  const follower = new InventoryFollower(
    db,
    await readIndex(db, copy?.read()),
    databaseUrl !== undefined,
  );
  // This reads the catalogue's files, which the first search would otherwise wait for.
  follower.index.catalogue.makes();
  const stopListening = onChange(db, follower.catchUp);
  // Another server's import is then mostly read before a search has to wait for it. A failure is
  // left for the next request to meet and report.
  const follow = (): Promise<unknown> => Promise.allSettled([follower.current()]);
  const timer = setInterval(() => {
    void follow();
    copy?.saveOnceSettled(follower.index);
  }, FOLLOW_INTERVAL_MS).unref();
  api.addHook('onClose', async () => {
    clearInterval(timer);
    stopListening();
    await Promise.all([follow(), copy?.save(follower.index)]);
  });
  return follower;
}

/** Makes each route of a scope that changes the inventory answer only once searches see the change. */
export function followChangesOf(scope: FastifyInstance, follower: InventoryFollower): void {
  scope.addHook('onRoute', (route) => {
    if (route.method === 'GET' || route.method === 'HEAD') return;
    const { handler } = route;
    route.handler = function (request, reply) {
      const { id: yardId } = request.params as { id?: string };
      return follower.follow(async () => await handler.call(this, request, reply), yardId);
    };
  });
}
