import { randomUUID } from 'node:crypto';
import { sessionSchema } from '@junkyard/contract';
import { z } from 'zod';
import type { Routes } from '../routeContext';

/** The routes that need no token. */
export const openRoutes: Routes = (app, { inventory }, done) => {
  // Signing in reads no body, so whatever a client sends for "nothing" is fine.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, _body, parsed) => parsed(null));

  app.get(
    '/health',
    {
      config: { rateLimit: false },
      schema: {
        summary: 'Answers 200 when searches can be served',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await inventory();
      return { status: 'ok' as const };
    },
  );

  app.post(
    '/auth/anonymous',
    {
      schema: { summary: 'Sign in as a new user', security: [], response: { 200: sessionSchema } },
    },
    () => {
      const user_id = randomUUID();
      return { user_id, token: app.jwt.sign({ sub: user_id }) };
    },
  );

  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  done();
};
