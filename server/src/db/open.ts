import { Kysely, Migrator, PostgresDialect, type PostgresPool } from 'kysely';
import { MIGRATIONS } from './migrations';
import { postgresPool } from './postgres';
import type { Database, Tables } from './tables';

/** PostgreSQL with `url`; else embedded, in the data folder `folder` or in memory. */
export interface DatabaseLocation {
  url?: string;
  folder?: string;
}

export const databaseOn = (pool: PostgresPool): Database =>
  new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });

/** Brings a database up to this release's format. `name` begins the message of a failure. */
export async function migrate(db: Database, name: string): Promise<Database> {
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) {
    await db.destroy();
    const reason = error.message || (error as NodeJS.ErrnoException).code;
    throw new Error(`${name} cannot be opened: ${reason}`, { cause: error });
  }
  return db;
}

/** Opens it on this thread. A server uses `openBackend`, which gives an embedded one its own. */
export async function openDatabase({ url, folder }: DatabaseLocation): Promise<Database> {
  if (url) return migrate(databaseOn(postgresPool(url)), 'The database of DATABASE_URL');
  const { embeddedPool } = await import('./embedded');
  return migrate(databaseOn(await embeddedPool(folder)), 'The embedded database');
}
