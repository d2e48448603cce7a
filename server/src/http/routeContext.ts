import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Database } from '../db/tables';
import type { InventoryView } from '../search/inventoryView';

export interface RouteContext {
  db: Database;
  inventory: () => Promise<InventoryView>;
  now: () => number;
}

export type Routes = FastifyPluginCallbackZod<RouteContext>;
