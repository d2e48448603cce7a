import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openApi } from '../support/api';
import { describeWithPostgres, freshPostgres, newPostgresUrl } from '../support/databases';

/** Passes connections on to a database. After `silence`, those that were open carry nothing. */
async function proxyTo(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets: Socket[] = [];
  const proxy = createServer((near) => {
    const far = connect(target);
    for (const socket of [near, far]) sockets.push(socket.on('error', () => undefined));
    near.pipe(far).pipe(near);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    for (const socket of sockets) socket.destroy();
    proxy.close();
  });
  url.port = String((proxy.address() as AddressInfo).port);
  return { url: url.href, silence: () => sockets.forEach((socket) => socket.unpipe()) };
}

describeWithPostgres('after a silent failover', () => {
  test('one short deadline discards every dead connection', async () => {
    const proxy = await proxyTo(await newPostgresUrl());
    const db = await freshPostgres(proxy.url);
    const api = await openApi(db, { databaseUrl: proxy.url });
    const useEveryConnection = () =>
      Promise.all(Array.from({ length: 10 }, () => sql`select pg_sleep(0.05)`.execute(db)));
    await useEveryConnection();

    proxy.silence();
    // This would wait longer than the test may, if only its own deadline could end it.
    const stuck = sql`select 1`.execute(db).catch((error: Error) => error.message);
    // The server checks the version by itself too, and may be the first to meet the silence.
    expect([200, 503]).toContain((await api.call('/vehicles')).statusCode);
    expect(await stuck).toContain('stopped answering');
    expect((await api.call('/vehicles')).statusCode).toBe(200);
    await useEveryConnection();
  });
});
