import pg from 'pg';

/** SQLSTATE prefixes: connection, authorization, unknown database, resources and shutdown. */
const UNAVAILABLE_STATE_PATTERN = /^(08|28|3D|53|57P)/;
const SOCKET_CODE_PATTERN = /^(ECONN\w+|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
/** The driver's own errors have no code. */
const DRIVER_MESSAGE_PATTERN = /^Connection terminated|^timeout exceeded|^Query read timeout|is not queryable$/;

/** True when PostgreSQL could not be used at all, as opposed to rejecting one statement. */
export function isConnectionError(error: unknown): error is NodeJS.ErrnoException {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_STATE_PATTERN.test(error.code ?? '');
  if (!(error instanceof Error)) return false;
  const { code = '', message } = error as NodeJS.ErrnoException;
  return SOCKET_CODE_PATTERN.test(code) || DRIVER_MESSAGE_PATTERN.test(message);
}
