import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Database } from '../db/tables';
import type { InventoryIndex } from '../search/index/inventoryIndex';

export interface RouteContext {
  db: Database;
  inventory: () => InventoryIndex | Promise<InventoryIndex>;
  now: () => number;
}

export type Routes = FastifyPluginCallbackZod<RouteContext>;
