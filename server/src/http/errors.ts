import { STATUS_CODES } from 'node:http';
import type { ErrorReply } from '@junkyard/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionFailure, whyDiskIsFull } from '../db/failures';

export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}

/** The code is the status's name, as in `bad_request`. */
export function errorBody(status: number, message: string): ErrorReply {
  const code = (STATUS_CODES[status] ?? 'error').toLowerCase().replaceAll(' ', '_');
  return { error: { code, message } };
}

function describeInvalid({ validation = [], validationContext }: FastifyError): string {
  const [{ instancePath = '', message = 'is not valid' } = {}] = validation;
  const [, name, entry, field] = instancePath.split('/');
  const within = name === 'any_of' && entry ? `[${entry}]${field ? `.${field}` : ''}` : '';
  return `${name || validationContext}${within}: ${message}`;
}

export function answerError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const answer = (status: number, message: string): void => {
    void reply
      .code(status)
      .type('application/json')
      .send(JSON.stringify(errorBody(status, message)));
  };
  if (error.validation) return answer(400, describeInvalid(error));
  if (error.statusCode && error.statusCode < 500) return answer(error.statusCode, error.message);
  // The address holds the user's position, and a database error's other fields hold row values.
  const route = request.routeOptions.url;
  const full = whyDiskIsFull(error);
  if (full) {
    request.log.error({ route }, `The database's disk is full: ${error.message}`);
    return answer(507, `The database's disk is full (${full}). Free some space, and try again`);
  }
  if (isConnectionFailure(error)) {
    request.log.error({ route }, `The database cannot be reached: ${error.message}`);
    return answer(503, 'The database cannot be reached. Try again shortly.');
  }
  request.log.error({ route }, error.stack);
  answer(500, 'The server failed. Its log says why.');
}
