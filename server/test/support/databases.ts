import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import pg from 'pg';
import { afterAll, describe, inject, onTestFinished } from 'vitest';
import { openDatabase } from '../../src/db/open';
import type { Database } from '../../src/db/tables';

declare module 'vitest' {
  interface ProvidedContext {
    postgresUrl?: string;
  }
}

const clusterUrl = inject('postgresUrl');

/** `describe`, skipped when PostgreSQL is not installed. */
export const describeWithPostgres = describe.skipIf(!clusterUrl);

/** Makes an empty database in the run's cluster, and gives its address. */
export async function newPostgresUrl() {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  const admin = new pg.Client(`${clusterUrl}/postgres`);
  await admin.connect();
  await admin.query(`create database ${name}`);
  await admin.end();
  return `${clusterUrl}/${name}`;
}

async function emptyTables(db: Database) {
  await sql`truncate yards, vehicles, aliases, search_usage, inventory_state`.execute(db);
  await sql`insert into inventory_state default values`.execute(db);
}

/** Starting PGlite takes seconds, so the tests of a file share one, emptied for each. */
let embedded: Promise<Database> | undefined;
afterAll(async () => (await embedded)?.destroy());

export async function freshEmbedded() {
  const db = await (embedded ??= openDatabase({}));
  await emptyTables(db);
  return db;
}

/** Call it inside a test, which closes it when it ends. */
export async function freshPostgres(url?: string) {
  const db = await openDatabase({ url: url ?? (await newPostgresUrl()) });
  onTestFinished(() => db.destroy());
  return db;
}

/** Declares the same tests on both engines. Each test calls `freshDatabase` once, inside itself. */
export function onBothDatabases(
  title: string,
  declare: (freshDatabase: () => Promise<Database>) => void,
) {
  describe(`${title}, on PGlite`, () => declare(freshEmbedded));
  describeWithPostgres(`${title}, on PostgreSQL`, () => declare(() => freshPostgres()));
}
