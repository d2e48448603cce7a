import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Database } from '../db/tables';
import type { InventoryIndex } from '../search/index/inventoryIndex';
import type { UsageCounts } from '../usage/counts';

export interface RouteContext {
  db: Database;
  usage: UsageCounts;
  inventory: () => InventoryIndex | Promise<InventoryIndex>;
  now: () => number;
}

export type Routes = FastifyPluginCallbackZod<RouteContext>;
