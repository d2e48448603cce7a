import { constants } from 'node:zlib';
import compress from '@fastify/compress';
import cors from '@fastify/cors';
import jwt from '@fastify/jwt';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { jsonSchemaTransform, validatorCompiler } from 'fastify-type-provider-zod';
import { signingSecret } from '../db/secret';
import type { Database } from '../db/tables';
import { operatorRoutes } from '../operator/routes';
import type { ServerSettings } from '../settings';
import { storedUsage, type UsageCounts } from '../usage/counts';
import { jobsOn, type RunJob } from '../worker/jobs';
import { bearerToken, requireOperator, requireUser } from './access';
import { answerError, HttpError } from './errors';
import { followChangesOf, openIndex } from './searchIndex';
import type { RouteContext } from './routeContext';
import { nameRoutes } from './routes/names';
import { openRoutes } from './routes/open';
import { placeRoutes } from './routes/places';
import { usageRoutes } from './routes/usage';
import { vehicleRoutes } from './routes/vehicles';
import { SECURITY_HEADERS } from './securityHeaders';
import { serveWebApp } from './webApp';

const MAX_BODY_BYTES = 4096;
/** For a request to arrive in full, an operator's largest included. */
const REQUEST_TIMEOUT_MS = 120_000;
const REMEMBERED_TOKENS = 20_000;
/** The quickest settings take most of the bytes off a page, and one that small needs no stream. */
const COMPRESSION = {
  globalDecompression: false,
  syncThreshold: 64 * 1024,
  brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
  zlibOptions: { level: 1 },
};

export interface AppOptions extends ServerSettings {
  db: Database;
  operatorToken: string;
  webFolder: string;
  /** Where a copy of the search index is kept, for a quick start. */
  dataFolder?: string;
  /** By default, imports and aliases run on this thread. */
  runJob?: RunJob;
  /** By default, each report goes straight to the database. */
  usage?: UsageCounts;
  now?: () => number;
  log?: { write(line: string): void };
  /** Runs before any route is added, so the hooks that it adds see every request first. */
  prepare?: (app: FastifyInstance) => void;
}

function fastifyOptions({
  trustedProxies,
  log = process.stderr,
}: AppOptions): FastifyServerOptions {
  return {
    // Below this level Fastify logs each request's address, which holds the user's position.
    logger: { level: 'error', stream: log },
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: trustedProxies.length > 0 && trustedProxies,
    frameworkErrors: answerError,
    return503OnClosing: false,
  };
}

/** Limits each caller in this scope: by address, unless another key is given. */
async function limitRate(
  scope: FastifyInstance,
  max: number,
  key?: { keyGenerator: typeof bearerToken },
): Promise<void> {
  if (max === 0) return;
  await scope.register(rateLimit, {
    max,
    cache: REMEMBERED_TOKENS,
    errorResponseBuilder: (_request, { after }) =>
      new HttpError(429, `Too many requests. Try again in ${after}.`),
    ...key,
  });
}

async function addApi(api: FastifyInstance, options: AppOptions): Promise<void> {
  const { db, databaseUrl, operatorToken, now = Date.now } = options;
  const { runJob = jobsOn(db), usage = storedUsage(db) } = options;
  const follower = await openIndex(api, options);
  const context: RouteContext = { db, usage, inventory: () => follower.current(), now };
  api.addHook('onRequest', (_request, reply, done) => {
    reply.header('cache-control', 'no-store');
    done();
  });
  await api.register(compress, COMPRESSION);
  await api.register(async (open) => {
    await limitRate(open, options.rateLimit);
    await open.register(openRoutes, context);
  });
  await api.register(async (signedIn) => {
    signedIn.addHook('onRequest', requireUser);
    await limitRate(signedIn, options.rateLimit, { keyGenerator: bearerToken });
    for (const routes of [vehicleRoutes, nameRoutes, placeRoutes, usageRoutes]) {
      await signedIn.register(routes, context);
    }
  });
  await api.register(async (operator) => {
    operator.addHook('onRequest', requireOperator(operatorToken));
    if (databaseUrl) followChangesOf(operator, follower);
    await operator.register(operatorRoutes, { prefix: '/operator', db, runJob });
  });
}

/** The API and the web app. Once it is ready, the whole inventory has been read into memory. */
export async function buildApp(options: AppOptions): Promise<FastifyInstance> {
  // Reading a large inventory takes longer than Fastify allows a plugin by default.
  const app = Fastify({ ...fastifyOptions(options), pluginTimeout: 0 });
  app.setValidatorCompiler(validatorCompiler);
  // The compiler checks replies against their schemas, so they are not parsed again on the way out.
  app.setSerializerCompiler(() => (data) => JSON.stringify(data));
  app.setErrorHandler(answerError);
  app.addHook('onRequest', (_request, reply, done) => {
    reply.headers(SECURITY_HEADERS);
    done();
  });
  if (options.allowedOrigins.length > 0) {
    await app.register(cors, {
      origin: options.allowedOrigins,
      methods: ['GET', 'POST', 'PUT'],
      exposedHeaders: ['date', 'retry-after'],
    });
  }
  options.prepare?.(app);
  await app.register(jwt, {
    secret: await signingSecret(options.db),
    verify: { algorithms: ['HS256'], cache: REMEMBERED_TOKENS },
  });
  await app.register(swagger, {
    openapi: {
      info: { title: 'Junkyard Parts Search', version: '1' },
      components: { securitySchemes: { user: { type: 'http', scheme: 'bearer' } } },
      security: [{ user: [] }],
    },
    transform: (route) =>
      route.url.startsWith('/operator/')
        ? { url: route.url, schema: { hide: true } }
        : jsonSchemaTransform(route),
  });
  await app.register((api) => addApi(api, options));
  await serveWebApp(app, options.webFolder);
  return app;
}
