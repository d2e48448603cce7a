import { Kysely, Migrator, PostgresDialect } from 'kysely';
import pg from 'pg';
import { embeddedDialect } from './embedded';
import * as initial from './migrations/001-initial';
import type { Database, Tables } from './tables';

const MIGRATIONS = { '001-initial': initial };

/** PostgreSQL with `url`; else embedded, in `folder` or in memory. */
export interface DatabaseLocation {
  url?: string;
  folder?: string;
}

export async function openDatabase({ url, folder }: DatabaseLocation): Promise<Database> {
  const dialect = url
    ? new PostgresDialect({ pool: new pg.Pool({ connectionString: url }) })
    : await embeddedDialect(folder);
  const db = new Kysely<Tables>({ dialect });
  const provider = { getMigrations: () => Promise.resolve(MIGRATIONS) };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error instanceof Error) {
    await db.destroy();
    throw error;
  }
  return db;
}
