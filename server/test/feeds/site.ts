import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface Visit {
  method: string;
  path: string;
  query: URLSearchParams;
  /** Of `page` in the query, from 1. */
  page: number;
  headers: IncomingHttpHeaders;
  body: string;
  at: number;
}

export class Answer {
  constructor(
    readonly status: number,
    readonly headers: Record<string, string> = {},
    readonly body: unknown = '',
  ) {}
}

/** A yard's site on loopback. A plain value is answered with 200, as JSON unless it is text. */
export async function startSite(
  respond: (visit: Visit) => unknown,
  robots: unknown = new Answer(404),
) {
  const visits: Visit[] = [];
  const server = createServer(async (request, response) => {
    const { pathname: path, searchParams: query } = new URL(request.url ?? '', 'http://site');
    const { method = '', headers } = request;
    const visit = {
      method,
      path,
      query,
      page: Number(query.get('page') ?? 1),
      headers,
      at: Date.now(),
      body: await text(request),
    };
    const isRobots = path === '/robots.txt';
    if (!isRobots) visits.push(visit);
    const given = isRobots ? robots : await respond(visit);
    const answer = given instanceof Answer ? given : new Answer(200, {}, given);
    response.writeHead(answer.status, answer.headers);
    response.end(typeof answer.body === 'string' ? answer.body : JSON.stringify(answer.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, visits, server };
}

export const carsOf = (...numbers: number[]) =>
  numbers.map((number) => ({ stock: `S${number}`, year: 2002, make: 'FORD', model: 'TAURUS' }));
