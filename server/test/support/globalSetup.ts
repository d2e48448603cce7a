import type { TestProject } from 'vitest/node';
import { findPostgres, startCluster } from './postgresCluster';

const MISSING =
  'PostgreSQL was not found. Install it, or set POSTGRES_BIN to the folder of initdb.';

/** One cluster serves the whole run, and each test makes a database of its own in it. */
export default async function startPostgres(project: TestProject) {
  const bin = findPostgres();
  if (!bin) {
    if (process.env.CI) throw new Error(MISSING);
    console.warn(`\n*** SKIPPING every test on PostgreSQL. ${MISSING} ***\n`);
    return;
  }
  const cluster = await startCluster(bin);
  project.provide('postgresUrl', cluster.url);
  return cluster.remove;
}
