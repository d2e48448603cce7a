import { Readable } from 'node:stream';
import { onTestFinished, vi } from 'vitest';
import { runCommandLine } from '../../src/cli/program';
import type { Streams } from '../../src/cli/terminal';
import { OPERATOR_TOKEN, openApi } from '../support/api';
import { freshEmbedded } from '../support/databases';
import { fileOf } from '../files/scratch';

export const YARDS = 'name,lat,lng\nPine Hollow,43.6,-116.2\nRiver Bend,41.27,-95.94\n';

export const junkyardAt = (url: string, ...args: string[]) => junkyardWith({}, url, ...args);

export async function junkyardWith(streams: Partial<Streams>, url: string, ...args: string[]) {
  const printed = { out: '', err: '' };
  const code = await runCommandLine([...args, '--server', url], {
    input: () => Readable.from([]),
    out: (text) => (printed.out += text),
    err: (text) => (printed.err += text),
    isInteractive: false,
    ...streams,
  });
  return {
    code,
    ...printed,
    json: args.includes('--json') && printed.out ? JSON.parse(printed.out) : undefined,
  };
}

export function useOperatorToken(token = OPERATOR_TOKEN) {
  vi.stubEnv('JUNKYARD_OPERATOR_TOKEN', token);
  onTestFinished(() => void vi.unstubAllEnvs());
}

/** A real server with two yards, and the command line aimed at it. */
export async function operatorDesk({ withYards = true } = {}) {
  const db = await freshEmbedded();
  const api = await openApi(db);
  const url = await api.app.listen({ port: 0, host: '127.0.0.1' });
  useOperatorToken();
  const junkyard = (...args: string[]) => junkyardAt(url, ...args);
  if (withYards) await junkyard('yards', fileOf(YARDS));
  return { db, api, url, junkyard };
}
