import { sql, type Kysely } from 'kysely';
import { deadline } from './postgres';
import type { Database, InventoryStateTable, Tables } from './tables';

// Searches wait for these reads, so they soon give up on a connection that has gone silent.
const VERSION_DEADLINE_MS = 3000;
const INDEX_DEADLINE_MS = 20_000;

/** The first read of a transaction that brings the search index up to date. */
export function readState(db: Kysely<Tables>): Promise<InventoryStateTable> {
  return db
    .selectFrom('inventory_state')
    .select(['dataset_id', 'sample', 'version', 'head_seq', 'alias_version'])
    .modifyEnd(deadline(INDEX_DEADLINE_MS))
    .executeTakeFirstOrThrow();
}

export type InventoryVersion = Pick<InventoryStateTable, 'dataset_id' | 'version'>;

/** The inventory's version, or with `apartFrom`, the last that changed the aliases or another yard. */
export function readVersion(db: Database, apartFrom: string[]): Promise<InventoryVersion> {
  const ofOthers = sql<number>`greatest(alias_version,
    (select max(version) from yards where id <> all(${apartFrom}::uuid[])))`;
  return db
    .selectFrom('inventory_state')
    .select(['dataset_id', apartFrom.length > 0 ? ofOthers.as('version') : 'version'])
    .modifyEnd(deadline(VERSION_DEADLINE_MS))
    .executeTakeFirstOrThrow();
}

type Listener = () => Promise<unknown>;
const listeners = new WeakMap<Database, Set<Listener>>();

/** Calls `listener` for each change that is announced, until the returned function is called. */
export function onChange(db: Database, listener: Listener): () => void {
  listeners.set(db, (listeners.get(db) ?? new Set<Listener>()).add(listener));
  return () => void listeners.get(db)?.delete(listener);
}

/** Call it after a commit. It resolves once this process's searches see the change. */
export async function announceChange(db: Database): Promise<void> {
  await Promise.allSettled([...(listeners.get(db) ?? [])].map((listener) => listener()));
}
