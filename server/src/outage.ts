import { ApiError } from '@lintel/core/contract/errors';
import { DatabaseError } from 'pg';

/**
 * SQLSTATE prefixes: connection failure, exhausted resources, shutdown, I/O error, read-only
 * server, and a transaction that was idle for too long.
 */
const OUTAGE_SQL_STATE = /^(08|53|57|58|25006|25P03)/;

/** A running server refuses a connection: the login, a missing or closed database, a privilege. */
const REFUSAL_SQL_STATE = /^(28|3D000|55000|42501)/;

/** pg's own connection errors have no code. */
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|Client has encountered a connection error|timeout exceeded when trying to connect)/;

/** A failure of the database or the file system that its original error does not identify. */
export class OutageError extends Error {}

/** Whether the database or the file system failed, so that the same call can succeed later. */
export function isOutageError(error: unknown): boolean {
  if (error instanceof DatabaseError) {
    const { code = '' } = error;
    return OUTAGE_SQL_STATE.test(code) || REFUSAL_SQL_STATE.test(code);
  }
  if (error instanceof AggregateError) return error.errors.some(isOutageError);
  if (!(error instanceof Error)) return false;
  return (
    error instanceof OutageError ||
    'syscall' in error ||
    CONNECTION_ERROR_MESSAGE.test(error.message) ||
    isOutageError(error.cause)
  );
}

/** What a client is told about an `error` that its call did not cause. */
export function createServerError(error: unknown): ApiError {
  return isOutageError(error)
    ? new ApiError('unavailable', 'The database or the file storage is unavailable')
    : new ApiError('internal_error', 'The server failed to handle the call');
}
