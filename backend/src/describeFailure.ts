import { inspect } from 'node:util';

import { InvalidDataError } from '@salname/dataset/node/dataDirectory';

import { isConnectionError } from './database/connectionError';

/** Returns the text for a terminal: the cause of an expected failure, and the stack of any other. */
export function describeFailure(error: unknown): string {
  if (error instanceof InvalidDataError) return error.message;
  if (isConnectionError(error)) return `Cannot use PostgreSQL at DATABASE_URL: ${error.message || error.code}`;
  if (error instanceof Error && 'syscall' in error) return error.message;
  return inspect(error);
}
