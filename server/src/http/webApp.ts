import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { HttpError } from './errors';

const PAGE = 'index.html';
/** Expo puts a hash of a file's content in its name, so what has one never changes. */
const HASHED_NAME = /[.-][0-9a-f]{32}[.@][^/\\]*$/;

function isNavigation({ method, headers }: FastifyRequest): boolean {
  return (method === 'GET' || method === 'HEAD') && /text\/html/.test(headers.accept ?? '');
}

/** Serves the web build. The app routes by itself, so any other address opens its one page. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(staticFiles, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    dotfiles: 'ignore',
    setHeaders(response, path) {
      const lifetime = HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache';
      response.setHeader('cache-control', lifetime);
      response.setHeader('vary', 'accept-encoding');
    },
  });
  app.setNotFoundHandler((request, reply) => {
    if (!isNavigation(request)) throw new HttpError(404, 'There is no such route or file.');
    if (!existsSync(join(folder, PAGE))) {
      throw new HttpError(404, 'The web app is not built. Run "npm run build".');
    }
    return reply.sendFile(PAGE);
  });
}
