import { mkdir } from 'node:fs/promises';
import { resolve } from 'node:path';
import { setImmediate as nextTurn } from 'node:timers/promises';
import type { PostgresPool, PostgresPoolClient } from 'kysely';
import { announceChange } from './db/changes';
import { lockFolder } from './db/folderLock';
import { databaseOn, migrate, openDatabase } from './db/open';
import type { Database } from './db/tables';
import { prepareSuggestions } from './suggest';
import { BufferedUsage } from './usage/buffered';
import { storedUsage, type UsageCounts } from './usage/counts';
import type { RunJob } from './worker/jobs';
import { Supervisor } from './worker/supervisor';

/** A server's database, with the thread that does the long work on it. */
export interface Backend {
  db: Database;
  runJob: RunJob;
  usage: UsageCounts;
  /** Ends the thread's work at once, so that `close` has nothing to wait for. */
  abort(): void;
  close(): Promise<void>;
}

/** Reads the files that a first search would wait for. A thread that is starting starts first. */
async function readDataFiles(): Promise<void> {
  await nextTurn();
  prepareSuggestions();
}

async function openPostgres(url: string): Promise<Backend> {
  const db = await openDatabase({ url });
  await readDataFiles();
  const supervisor = new Supervisor({ url });
  return {
    db,
    runJob: supervisor.runJob,
    usage: storedUsage(db),
    abort: () => void supervisor.stop(),
    close: async () => void (await Promise.all([supervisor.end(), db.destroy()])),
  };
}

/** The embedded database's session, reached from the server's thread. */
function poolThrough(supervisor: Supervisor): PostgresPool {
  return {
    async connect() {
      // A transaction stays with its thread, and fails if that ends.
      const { thread } = supervisor;
      await thread.call('connect');
      return {
        query: (text: string, values: unknown[]) => thread.call('query', text, values),
        release: () => void Promise.allSettled([thread.call('release')]),
      } as unknown as PostgresPoolClient;
    },
    end: () => supervisor.end(),
  };
}

async function openEmbedded(folder: string): Promise<Backend> {
  await mkdir(folder, { recursive: true, mode: 0o700 });
  const unlock = await lockFolder(folder);
  // A crash may have come between a commit and its reply, so the index looks again after one.
  const supervisor = new Supervisor({ folder }, (thread) => {
    void Promise.allSettled([thread.call('open').then(() => announceChange(db))]);
  });
  const db = databaseOn(poolThrough(supervisor));
  const usage = new BufferedUsage(db);
  try {
    await Promise.all([migrate(db, `The database in ${folder}`), readDataFiles()]);
    await usage.read();
  } catch (error) {
    await supervisor.end();
    await unlock();
    throw error;
  }
  return {
    db,
    usage,
    async runJob(name, ...values) {
      const result = await supervisor.runJob(name, ...values);
      await announceChange(db);
      return result;
    },
    abort: () => void supervisor.stop(),
    async close() {
      await usage.close();
      await db.destroy();
      await unlock();
    },
  };
}

/** PostgreSQL if it has an address. Else the embedded database, whose folder it locks. */
export function openBackend(dataFolder: string, databaseUrl?: string): Promise<Backend> {
  return databaseUrl ? openPostgres(databaseUrl) : openEmbedded(resolve(dataFolder));
}
