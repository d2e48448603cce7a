import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished } from 'vitest';
import { fileOf, scratchFolder } from '../files/scratch';
import { bearer, OPERATOR_TOKEN } from '../support/api';
import { describeWithPostgres, newPostgresUrl } from '../support/databases';
import { junkyardAt, useOperatorToken } from './server';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const NAMES = Array.from({ length: 10 }, (_, index) => `Yard ${index}`);
const [OLD, NEW] = [20, 2_000];

async function startServer(databaseUrl: string) {
  const args = [
    '--import',
    'tsx',
    MAIN,
    'serve',
    '--port',
    '0',
    '--data',
    join(scratchFolder, 'data'),
  ];
  const child = spawn(process.execPath, args, {
    env: { ...process.env, DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const kill = () => (child.kill('SIGKILL'), exited);
  onTestFinished(async () => void (await kill()));
  const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
  const [url] =
    /http:\S+/.exec(String(greeting)) ?? expect.fail(`The server did not start: ${greeting}`);
  // One quick question. A status counts yard by yard, and the loads would go on between.
  const loadTimes = async () => {
    const reply = await fetch(`${url}/operator/yards`, { headers: bearer(OPERATOR_TOKEN) });
    return (await reply.json()).items.map((yard) => yard.inventory_updated_at).join();
  };
  return {
    kill,
    loadTimes,
    junkyard: (...command: string[]) => junkyardAt(url, ...command, '--json'),
  };
}

function stockOf(cars: number) {
  const rows = NAMES.flatMap((name) =>
    Array.from({ length: cars }, (_, index) => `${name},S${index},2002,FORD,TAURUS\n`),
  );
  return fileOf(`Yard,Stock,Year,Make,Model\n${rows.join('')}`);
}

async function survivesKill(databaseUrl: string) {
  useOperatorToken();
  let server = await startServer(databaseUrl);
  const sizes = async () =>
    (await server.junkyard('status')).json.yards.map(({ cars }: { cars: number }) => cars);
  await server.junkyard(
    'yards',
    fileOf(`name,lat,lng\n${NAMES.map((name) => `${name},43,-116\n`).join('')}`),
  );
  await server.junkyard('import', stockOf(OLD));

  const before = await server.loadTimes();
  const load = server.junkyard('import', stockOf(NEW));
  while ((await server.loadTimes()) === before) await pause(5);
  await pause(40);
  await server.kill();
  const { code, json } = await load;
  expect(code).toBe(1);

  server = await startServer(databaseUrl);
  const after = await sizes();
  expect(new Set(after)).toEqual(new Set([OLD, NEW]));
  expect(after.slice(0, json.yards.length)).toEqual(json.yards.map(() => NEW));
  await server.junkyard('import', stockOf(NEW));
  expect(await sizes()).toEqual(NAMES.map(() => NEW));
}

const TITLE = 'leaves each yard wholly old or wholly new when the server is killed during a load';
it(`${TITLE}, embedded`, () => survivesKill(''));
describeWithPostgres('on PostgreSQL', () =>
  it(TITLE, async () => survivesKill(await newPostgresUrl())),
);
