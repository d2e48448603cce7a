import type { FastifyInstance } from 'fastify';
import type { InventoryView } from '../search/inventoryView';
import { findPage } from '../search/page';
import { countStock } from '../search/pickers';
import type { RouteContext } from './routeContext';

const FOLLOW_INTERVAL_MS = 1000;
const REHEARSED_MODELS = 500;

/** A first search reads the catalogue, works out a name and runs uncompiled. No user should wait for that. */
function rehearse(view: InventoryView): void {
  const commonest = countStock(view).sort((first, second) => second.count - first.count);
  for (const { make, model } of commonest.slice(0, REHEARSED_MODELS)) {
    for (const related of [false, true]) findPage(view, { make, model, related });
  }
}

/** Reads the inventory before the first search, and follows loads while nobody is searching. */
export function keepWarm(api: FastifyInstance, { inventory }: RouteContext): void {
  let timer: NodeJS.Timeout | undefined;
  // A failure is left for the next request to meet and report.
  const follow = (): Promise<unknown> => inventory().catch(() => undefined);
  api.addHook('onReady', async () => {
    rehearse(await inventory());
    timer = setInterval(() => void follow(), FOLLOW_INTERVAL_MS).unref();
  });
  api.addHook('onClose', async () => {
    clearInterval(timer);
    await follow();
  });
}
