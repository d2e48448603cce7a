import { execFileSync } from 'node:child_process';
import { cpSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { describe, expect, it, onTestFinished } from 'vitest';
import { fileOf } from '../files/scratch';
import { bearer, OPERATOR_TOKEN } from '../support/api';
import { describeWithPostgres, newPostgresUrl } from '../support/databases';
import { findPostgres, startCluster } from '../support/postgresCluster';
import { newFolder, startServer } from '../support/serverProcess';
import { junkyardAt, useOperatorToken } from './server';

const NAMES = Array.from({ length: 10 }, (_, index) => `Yard ${index}`);
const [OLD, NEW] = [20, 2_000];

interface Storage {
  folder: string;
  url?: string;
}

async function serverOn({ folder, url: DATABASE_URL }: Storage) {
  useOperatorToken();
  const { ready, stop } = startServer(folder, {
    DATABASE_URL,
    JUNKYARD_OPERATOR_TOKEN: OPERATOR_TOKEN,
  });
  const url = await ready();
  const ask = async (path: string, token = OPERATOR_TOKEN, method = 'GET') =>
    (await fetch(url + path, { method, headers: bearer(token) })).json();
  const junkyard = (...command: string[]) => junkyardAt(url, ...command, '--json');
  return { stop, ask, junkyard };
}
type Server = Awaited<ReturnType<typeof serverOn>>;

function stockOf(cars: number) {
  const rows = NAMES.flatMap((name) =>
    Array.from({ length: cars }, (_, index) => `${name},S${index},2002,FORD,TAURUS\n`),
  );
  return fileOf(`Yard,Stock,Year,Make,Model\n${rows.join('')}`);
}

async function stockedServer(storage: Storage) {
  const server = await serverOn(storage);
  const yards = NAMES.map((name) => `${name},43,-116\n`).join('');
  await server.junkyard('yards', fileOf(`name,lat,lng\n${yards}`));
  await server.junkyard('import', stockOf(OLD));
  return server;
}

/** Starts a load, brings on the fault once its first yard is in, and gives the command's report. */
async function interruptLoad(server: Server, fault: () => Promise<unknown>) {
  // One quick question. A status counts yard by yard, and the loads would go on between.
  const loadTimes = async () => JSON.stringify(await server.ask('/operator/yards'));
  const before = await loadTimes();
  const load = server.junkyard('import', stockOf(NEW));
  while ((await loadTimes()) === before) await pause(5);
  await pause(40);
  await fault();
  const { code, json } = await load;
  expect(code).toBe(1);
  expect(json).toMatchObject({ refused: [], error: expect.stringMatching(/safe to run it again/) });
  return json;
}

async function expectNothingLost(server: Server, report: { yards: { name: string }[] }) {
  const sizes = async () =>
    new Map((await server.junkyard('status')).json.yards.map(({ name, cars }) => [name, cars]));
  const after = await sizes();
  expect(new Set(after.values())).toEqual(new Set([OLD, NEW]));
  for (const { name } of report.yards) expect(after.get(name)).toBe(NEW);

  expect((await server.junkyard('import', stockOf(NEW))).code).toBe(0);
  expect(new Set((await sizes()).values())).toEqual(new Set([NEW]));
  const { token } = await server.ask('/auth/anonymous', '', 'POST');
  expect((await server.ask('/vehicles?after_seq=0', token)).total).toBe(NAMES.length * (NEW - OLD));
}

function declareFaults(
  newStorage: () => Promise<Storage>,
  backUpAndRestore: (from: Storage, to: Storage) => void,
) {
  it.each([
    { signal: 'SIGKILL', code: null },
    { signal: 'SIGTERM', code: 0 },
  ] as const)(
    'leaves each yard wholly old or wholly new at a $signal during a load',
    async ({ signal, code }) => {
      const storage = await newStorage();
      const server = await stockedServer(storage);
      const report = await interruptLoad(server, async () =>
        expect(await server.stop(signal)).toEqual({ code, errors: '' }),
      );
      await expectNothingLost(await serverOn(storage), report);
    },
  );

  it('comes back from a backup with the same cars and tokens, and alerts miss none', async () => {
    const [storage, backup] = [await newStorage(), await newStorage()];
    let server = await stockedServer(storage);
    const { token } = await server.ask('/auth/anonymous', '', 'POST');
    const backedUp = await server.ask('/vehicles', token);
    await server.stop('SIGTERM');
    backUpAndRestore(storage, backup);

    server = await serverOn(storage);
    await server.junkyard('import', stockOf(OLD + 5));
    const { head_seq: alertCursor } = await server.ask('/vehicles', token);
    const idsWithLateYard = async () => {
      await server.junkyard('yards', fileOf('name,lat,lng\nLate Yard,44,-117\n'));
      return (await server.ask('/yards', token)).items.map(({ id }) => id);
    };
    const idsOnPhones = await idsWithLateYard();
    await server.stop('SIGKILL');

    server = await serverOn(backup);
    expect(await server.ask('/vehicles', token)).toEqual(backedUp);
    await server.junkyard('import', stockOf(OLD + 1));
    const arrivals = await server.ask(`/vehicles?after_seq=${alertCursor}`, token);
    expect(arrivals.total).toBe(NAMES.length);
    expect(idsOnPhones).toHaveLength(NAMES.length + 1);
    expect(await idsWithLateYard()).toEqual(idsOnPhones);
  });
}

describe('an embedded server', () =>
  declareFaults(
    async () => ({ folder: newFolder() }),
    (from, to) => cpSync(from.folder, to.folder, { recursive: true }),
  ));

describeWithPostgres('a server on PostgreSQL', () => {
  declareFaults(
    async () => ({ folder: newFolder(), url: await newPostgresUrl() }),
    (from, to) => {
      const input = execFileSync(join(findPostgres(), 'pg_dump'), ['-Fc', from.url]);
      execFileSync(join(findPostgres(), 'pg_restore'), ['--no-owner', '-d', to.url], { input });
    },
  );

  it('loses nothing, and needs no restart, when PostgreSQL crashes during a load', async () => {
    const cluster = await startCluster(findPostgres());
    onTestFinished(cluster.remove);
    const server = await stockedServer({ folder: newFolder(), url: `${cluster.url}/postgres` });
    const report = await interruptLoad(server, () => cluster.stop('immediate'));
    expect(report.error).toMatch(/503: The database cannot be reached/);
    await cluster.start();
    await expectNothingLost(server, report);
  });
});
