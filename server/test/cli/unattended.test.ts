import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { Readable } from 'node:stream';
import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { expect, it, onTestFinished, vi } from 'vitest';
import { stringify } from 'yaml';
import { Answer, carsOf, startSite } from '../feeds/site';
import { fileOf } from '../files/scratch';
import { junkyardWith, operatorDesk } from './server';

const MAIN = fileURLToPath(new URL('../../src/cli/main.ts', import.meta.url));
const feedsFile = (...feeds: object[]) =>
  fileOf(stringify({ feeds: feeds.map((feed) => ({ pause: 0, ...feed })) }), 'feeds.yaml');
const at = (yard: string, ...numbers: number[]) =>
  carsOf(...numbers).map((car) => ({ yard, ...car }));
const daysAgo = (days: number) => new Date(Date.now() - days * 86_400_000).toISOString();

it('syncs the feeds that work, and shows the one that does not until it does', async () => {
  const { api, junkyard } = await operatorDesk();
  vi.stubEnv('RIVER_KEY', 'river-bend-secret');
  let isLocked = true;
  const site = await startSite(({ path, page, headers }) => {
    if (path === '/river') return isLocked ? { error: `Wrong key ${headers.key}` } : carsOf(9);
    return [carsOf(1, 2), carsOf(2, 3)][page - 1] ?? [];
  });
  const file = feedsFile(
    {
      name: 'river',
      url: `${site.url}/river`,
      yard: 'River Bend',
      headers: { key: '${RIVER_KEY}' },
    },
    { name: 'pine', url: `${site.url}/pine?page={page}`, yard: 'Pine Hollow' },
  );
  const dryRun = await junkyard('sync', file, '--dry-run');
  expect(dryRun).toMatchObject({ code: 1, err: expect.stringContaining('Wrong key ***') });
  expect((await api.page()).total).toBe(0);
  expect((await junkyard('status', '--check')).code).toBe(0);

  const { code, json, out } = await junkyard('sync', file, '--json');
  expect(json.feeds).toMatchObject([
    { name: 'river', ok: false, reason: expect.stringContaining('Wrong key ***'), yards: [] },
    { name: 'pine', ok: true, reason: null, yards: [{ name: 'Pine Hollow', added: 3 }] },
  ]);
  expect([code, out.includes('secret')]).toEqual([1, false]);
  expect(await junkyard('status', '--check')).toMatchObject({
    code: 1,
    out: expect.stringMatching(/River Bend, last attempt .*Wrong key \*\*\*/),
  });

  isLocked = false;
  expect((await junkyard('sync', file, '--only', 'river', '--json')).json.feeds).toMatchObject([
    { ok: true },
  ]);
  expect((await junkyard('status', '--check')).code).toBe(0);
  expect((await junkyard('sync', file, '--only', 'rivre')).err).toMatch(
    /The feeds are river, pine/,
  );
});

it("marks a yard that vanishes from a chain's feed, and all its yards when the feed breaks", async () => {
  const { api, junkyard } = await operatorDesk();
  let answer: unknown = [...at('Pine Hollow', 1), ...at('River Bend', 2)];
  const file = feedsFile({ name: 'chain', url: (await startSite(() => answer)).url });
  const refusals = async () =>
    (await junkyard('status', '--json')).json.yards.map(({ last_refusal }) => last_refusal);
  await junkyard('sync', file);
  answer = at('Pine Hollow', 1);
  expect((await junkyard('sync', file)).out).toMatch(/River Bend: it is no longer in chain/);
  expect(await refusals()).toEqual([null, 'it is no longer in chain']);
  answer = new Answer(403);
  await junkyard('sync', file);
  expect(await refusals()).toEqual(Array(2).fill('the site answered 403 Forbidden'));
  expect((await api.page()).total).toBe(2);
});

it('marks a yard that vanishes from a daily file, and its yards when the file is refused', async () => {
  const { junkyard } = await operatorDesk();
  const importDay = (day: number, cars: object[]) =>
    junkyard('import', fileOf(JSON.stringify(cars), `all-2026-01-0${day}.json`), '--json');
  await importDay(1, [...at('Pine Hollow', 1), ...at('River Bend', 2)]);
  expect((await importDay(2, at('Pine Hollow', 1))).json.warnings).toMatchObject([
    { reason: expect.stringMatching(/River Bend: it is no longer/) },
  ]);
  expect((await importDay(3, at('River Bend', 2))).json).not.toHaveProperty('warnings');
  expect((await junkyard('status', '--check')).code).toBe(0);
  await importDay(4, []);
  expect((await junkyard('status')).out).toMatch(/it is empty\n.*0 stale, 0 frozen, 2 refused/);
});

it('fails the check for a stale list, and for a frozen one', async () => {
  const { junkyard } = await operatorDesk();
  const file = fileOf(JSON.stringify(at('Pine Hollow', 1)));
  await junkyard('import', file, '--as-of', daysAgo(10));
  expect(await junkyard('status', '--check')).toMatchObject({
    code: 1,
    out: expect.stringMatching(/stale, 10 days/),
  });
  await junkyard('import', file);
  expect(await junkyard('status', '--check')).toMatchObject({
    code: 1,
    out: expect.stringMatching(/list unchanged for 10 days/),
  });
  expect((await junkyard('status')).code).toBe(0);
});

it('imports an address and standard input as one list, and shows progress on a terminal', async () => {
  const { url } = await operatorDesk();
  let shown = '';
  const site = await startSite(async () => {
    await vi.waitFor(() => expect(shown).toMatch(/Reading/), 60_000);
    return at('Pine Hollow', 1);
  });
  const streams = {
    input: () =>
      Readable.from(
        ['Yard,Year,Mo', 'del\nPine Hollow,2003,FOCUS\n'].map((text) => Buffer.from(text)),
      ),
    err: (text: string) => (shown += text),
    isInteractive: true,
  };
  const { json } = await junkyardWith(
    streams,
    url,
    'import',
    `${site.url}/cars?key=1`,
    '-',
    '--json',
  );
  expect(json.yards).toMatchObject([{ added: 2 }]);
  expect(shown.endsWith('\r\x1b[K')).toBe(true);
});

it('prints a fault of the server as one, and not as a refusal', async () => {
  const { db, junkyard } = await operatorDesk();
  await db.schema.alterTable('vehicles').renameTo('lost').execute();
  onTestFinished(() => db.schema.alterTable('lost').renameTo('vehicles').execute());
  const { code, err } = await junkyard('import', fileOf(JSON.stringify(at('Pine Hollow', 1))));
  expect([code, err]).toEqual([
    1,
    expect.stringMatching(/^junkyard: .* answered 500: .*safe to run it again.\n$/),
  ]);
});

it('keeps syncing with --every, never two at once, and ends cleanly at a signal', async () => {
  const { api, url } = await operatorDesk();
  let underWay = 0;
  let most = 0;
  const site = await startSite(async () => {
    most = Math.max(most, ++underWay);
    const round = site.visits.length;
    // The first run outlasts the interval, and the third never ends.
    await (round === 3 ? new Promise(() => undefined) : pause(round === 1 ? 1_200 : 0));
    underWay--;
    return carsOf(1, 2).slice(0, round);
  });
  const file = feedsFile({ name: 'pine', url: site.url, yard: 'Pine Hollow' });
  const child = spawn(
    process.execPath,
    ['--import', 'tsx', MAIN, 'sync', file, '--every', '1s', '--server', url],
    { stdio: 'ignore' },
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  await vi.waitFor(() => expect(site.visits).toHaveLength(3), 100_000);
  child.kill('SIGTERM');
  expect(await once(child, 'exit')).toEqual([0, null]);
  expect([most, (await api.page()).total]).toEqual([1, 2]);
});

it('teaches a file of aliases, all or none', async () => {
  const { api, junkyard } = await operatorDesk();
  await junkyard(
    'import',
    fileOf(
      'Yard,Year,Make,Model\nPine Hollow,2003,CHEVY,ZORBLAX\nPine Hollow,2003,QUUXMOBILE,TAURUS\n',
    ),
  );
  const rows = 'CHEVY,ZORBLAX,Chevrolet,Silverado\nQUUXMOBILE,,Ford,\n';
  const header = 'Listed Make,Listed Model,Make,Model\n';
  expect((await junkyard('alias', fileOf(`${header}${rows}\nA,B,Ford,Zorblax\n`))).err).toMatch(
    /line 5: .*no Ford model.*No alias was changed/,
  );
  expect((await junkyard('alias', fileOf(`${rows}chevy,zorblax,Ford,Taurus\n`))).err).toMatch(
    /line 3: line 1 gives/,
  );
  expect((await junkyard('alias', '--json')).json.items).toEqual([]);

  expect((await junkyard('alias', '--file', fileOf(rows))).out).toMatch(
    /2 taught, 2 listed cars renamed/,
  );
  expect((await api.page()).items.map(({ make }) => make).sort()).toEqual(['Chevrolet', 'Ford']);
  const saved = fileOf((await junkyard('alias', '--json')).out, 'aliases.json');
  expect((await junkyard('alias', saved, '--json')).json).toMatchObject({
    items: [{}, {}],
    renamed: 0,
  });
});
