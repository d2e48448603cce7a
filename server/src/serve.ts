import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import type { FastifyInstance } from 'fastify';
import { localUrl, networkUrls } from './addresses';
import { openBackend } from './backend';
import { embeddedUpkeep } from './db/upkeep';
import { buildApp } from './http/app';
import { rederiveInventory } from './inventory';
import { ensureOperatorToken } from './operatorToken';
import { WEB_FOLDER } from './paths';
import { STOP_SIGNALS } from './processes';
import { readServerSettings } from './settings';
import type { RunJob } from './worker/jobs';

const UPKEEP_INTERVAL_MS = 60_000;
/** After a stop is asked for, requests have this long to finish. */
const STOP_GRACE_MS = 10_000;

export interface ServeOptions {
  port: number;
  host: string;
  dataFolder: string;
  sample?: boolean;
}

export interface RunningServer {
  url: string;
  close(): Promise<void>;
}

/** Finds out before the database is opened and read, which can take a while. */
async function checkAddress(port: number, host: string): Promise<void> {
  const probe = createServer((socket) => socket.destroy());
  try {
    await once(probe.listen(port, host), 'listening');
    await once(probe.close(), 'close');
  } catch (cause) {
    const { code, message } = cause as NodeJS.ErrnoException;
    throw new Error(
      code === 'EADDRINUSE'
        ? `Port ${port} on ${host} is taken. Stop what is using it, or choose another with --port.`
        : `Cannot listen on ${host}, port ${port}: ${message}`,
      { cause },
    );
  }
}

/** Runs the chores every minute, one round at a time. Gives the function that ends it. */
function repeatChores(
  app: FastifyInstance,
  chores: (() => Promise<unknown>)[],
): () => Promise<void> {
  let round = Promise.resolve();
  const timer = setInterval(() => {
    round = round.then(async () => {
      for (const chore of chores) {
        await chore().catch((error: Error) => app.log.error(`Upkeep failed: ${error.message}`));
      }
    });
  }, UPKEEP_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    return round;
  };
}

async function addSample(runJob: RunJob): Promise<void> {
  if ((await runJob('fillWithSample')) === 'has-real-yards') {
    console.log('This database has real yards, so they are served in place of sample data.');
  }
}

/** Serves until `close` is called or the process is told to stop. */
export async function serve(options: ServeOptions): Promise<RunningServer> {
  const { port, host, dataFolder, sample } = options;
  const settings = readServerSettings(process.env);
  await checkAddress(port, host);
  const backend = await openBackend(dataFolder, settings.databaseUrl);
  const { db, runJob, usage } = backend;
  let app: FastifyInstance;
  try {
    await rederiveInventory(db, (yards) =>
      console.log(
        `Bringing the stored cars up to this release's names and details: ${yards} yards.`,
      ),
    );
    if (sample) await addSample(runJob);
    const operatorToken = await ensureOperatorToken(dataFolder);
    app = await buildApp({
      ...settings,
      db,
      runJob,
      usage,
      dataFolder,
      operatorToken,
      webFolder: WEB_FOLDER,
    });
    await app.listen({ port, host });
  } catch (error) {
    await backend.close();
    throw error;
  }

  const endChores = repeatChores(app, [
    () => usage.forgetOld(Date.now()),
    ...(sample ? [() => runJob('fillWithSample')] : []),
    ...(settings.databaseUrl ? [] : [embeddedUpkeep(db)]),
  ]);
  let closing: Promise<void> | undefined;
  const onSignal = (): void => void close();
  const close = (): Promise<void> =>
    (closing ??= (async () => {
      const cutOff = setTimeout(() => {
        app.server.closeAllConnections();
        backend.abort();
      }, STOP_GRACE_MS);
      await Promise.all([app.close(), endChores()]);
      await backend.close();
      clearTimeout(cutOff);
      for (const signal of STOP_SIGNALS) process.off(signal, onSignal);
    })());
  for (const signal of STOP_SIGNALS) process.on(signal, onSignal);

  const address = app.server.address() as AddressInfo;
  const url = localUrl(address);
  console.log(`Junkyard Parts Search is running at ${url}`);
  for (const each of networkUrls(address, networkInterfaces())) {
    console.log(`On a phone on the same network, open ${each}`);
  }
  return { url, close };
}
