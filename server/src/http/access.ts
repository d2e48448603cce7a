import { createHash, timingSafeEqual } from 'node:crypto';
import type { FastifyRequest, onRequestHookHandler } from 'fastify';
import { HttpError } from './errors';

export function bearerToken(request: FastifyRequest): string {
  return /^Bearer +(\S.*)$/i.exec(request.headers.authorization ?? '')?.[1] ?? '';
}

function requireToken(
  accepts: (request: FastifyRequest) => boolean,
  message: string,
): onRequestHookHandler {
  return (request, reply, done) => {
    if (accepts(request)) return done();
    reply.header('www-authenticate', 'Bearer');
    done(new HttpError(401, message));
  };
}

export const requireUser = requireToken((request) => {
  try {
    request.server.jwt.verify(bearerToken(request));
    return true;
  } catch {
    return false;
  }
}, 'Send the token from POST /auth/anonymous as a bearer token.');

// Digests have one length, so the comparison takes the same time whatever was sent.
const digest = (text: string): Buffer => createHash('sha256').update(text).digest();

export function requireOperator(token: string): onRequestHookHandler {
  const expected = digest(token);
  return requireToken(
    (request) => timingSafeEqual(digest(bearerToken(request)), expected),
    "Send the operator's token as a bearer token.",
  );
}
