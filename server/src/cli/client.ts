import type { ErrorReply } from '@junkyard/contract';
import { findOperatorToken } from '../operatorToken';

export interface ServerOptions {
  server: string;
  data: string;
  json?: boolean;
}

/** The server turned down this one request, and will take others. */
export class Declined extends Error {}

export type OperatorCall = <Reply>(method: string, path: string, body?: unknown) => Promise<Reply>;

const LOOPBACK = /^(?:localhost|127(?:\.\d+){3}|\[::1\])$/;
const DECLINING_STATUSES = [400, 409, 413];

async function tokenFor(server: URL, dataFolder: string): Promise<string | undefined> {
  // The data folder's token is this machine's secret, and is sent nowhere else.
  return LOOPBACK.test(server.hostname)
    ? findOperatorToken(dataFolder)
    : process.env.JUNKYARD_OPERATOR_TOKEN;
}

/** Calls the operator's routes of a running server. */
export async function connect({ server, data }: ServerOptions): Promise<OperatorCall> {
  const base = new URL(server.replace(/\/*$/, '/'));
  const token = await tokenFor(base, data);

  return async <Reply>(method: string, path: string, body?: unknown): Promise<Reply> => {
    const unreachable = (error: Error): never => {
      const cause = error.cause instanceof Error ? error.cause.message : error.message;
      throw new Error(
        `No answer from ${base.origin} (${cause}). Start it with "junkyard serve", or name another with --server URL`,
      );
    };
    const response = await fetch(new URL(`operator${path}`, base), {
      method,
      redirect: 'error',
      headers: {
        // A long read may follow, and the server may close an idle connection unnoticed.
        ...(method === 'GET' && { connection: 'close' }),
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(body),
    }).catch(unreachable);
    const text = await response.text().catch(unreachable);
    if (response.status === 401 || response.status === 403) {
      throw new Error(
        `${base.origin} ${token ? 'refused the' : 'needs an'} operator token. Set JUNKYARD_OPERATOR_TOKEN, or give the server's folder with --data DIR`,
      );
    }
    if (!response.headers.get('content-type')?.includes('json')) {
      throw new Error(
        `${base.origin} answered ${response.status}, and not as a junkyard server does`,
      );
    }
    if (response.ok) return JSON.parse(text) as Reply;
    const message = (JSON.parse(text) as Partial<ErrorReply>).error?.message ?? response.statusText;
    if (DECLINING_STATUSES.includes(response.status)) throw new Declined(message);
    throw new Error(`${base.origin} answered ${response.status}: ${message}`);
  };
}
