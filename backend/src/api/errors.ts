import { STATUS_CODES } from 'node:http';

import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import { isConnectionError } from '../database/connectionError';

const RETRY_AFTER_SECONDS = 5;

export function sendError(reply: FastifyReply, statusCode: number, message: string): FastifyReply {
  if (statusCode === 503) reply.header('retry-after', RETRY_AFTER_SECONDS);
  return reply
    .code(statusCode)
    .header('cache-control', 'no-store')
    .send({ statusCode, error: STATUS_CODES[statusCode], message });
}

/** A ZodError that a route throws is a 400, and a database outage is a 503. */
export function handleError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  if (error instanceof ZodError) {
    const problems = error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
    return sendError(reply, 400, problems.join('; '));
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return sendError(reply, error.statusCode, error.message);
  }
  // Errors are logged field by field: a driver error's `detail` can quote a row, and so a push token.
  const route = request.routeOptions.url;
  if (isConnectionError(error as unknown)) {
    request.log.warn({ route, code: error.code }, 'Database unavailable');
    return sendError(reply, 503, 'The database is unavailable');
  }
  request.log.error({ route, code: error.code, stack: error.stack }, 'Request failed');
  return sendError(reply, 500, 'Unexpected server error');
}
