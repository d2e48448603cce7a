import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

export interface Cluster {
  /** Without a database's name. */
  url: string;
  start: () => Promise<void>;
  /** `immediate` is as abrupt as a crash. */
  stop: (mode?: 'fast' | 'immediate') => Promise<void>;
  remove: () => Promise<void>;
}

/** The folder of `initdb`: POSTGRES_BIN, else on PATH, else Debian's newest. */
export function findPostgres(): string | undefined {
  const debian = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...debian.sort((a, b) => Number(b) - Number(a)).map((v) => join(DEBIAN_FOLDER, v, 'bin')),
  ];
  const initdb = folders.map((bin) => join(bin, 'initdb')).find(existsSync);
  // A link on PATH may stand apart from PostgreSQL's other programs.
  return process.env.POSTGRES_BIN || (initdb && dirname(realpathSync(initdb)));
}

export async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** PostgreSQL refuses to run as root. */
function unprivilegedUser(): { uid: number; gid: number } | undefined {
  if (process.getuid?.() !== 0) return undefined;
  const id = (flag: string): number => Number(execFileSync('id', [flag, 'nobody']).toString());
  return { uid: id('-u'), gid: id('-g') };
}

/** Starts a PostgreSQL of its own, in a temporary folder and on a free loopback port. */
export async function startCluster(
  bin: string,
  { durable = false, launcher = [] as string[] } = {},
): Promise<Cluster> {
  const folder = mkdtempSync(join(tmpdir(), 'junkyard-postgres-'));
  const user = unprivilegedUser();
  if (user) chownSync(folder, user.uid, user.gid);
  const run = async (program: string, ...values: string[]): Promise<void> => {
    const [command = '', ...rest] = [...launcher, join(bin, program), '-D', 'data', ...values];
    await promisify(execFile)(command, rest, { cwd: folder, ...user });
  };
  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k '' -c fsync=${durable ? 'on' : 'off'}`;
  const start = (): Promise<void> => run('pg_ctl', 'start', '-w', '-l', 'log', '-o', settings);
  const stop = (mode = 'fast'): Promise<void> => run('pg_ctl', 'stop', '-w', '-m', mode);

  await run('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}`,
    start,
    stop,
    async remove(): Promise<void> {
      if (existsSync(join(folder, 'data', 'postmaster.pid'))) await stop('immediate');
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
