import { ProblemError } from '@atrium/domain/engine/problem';
import pg from 'pg';

const UNIQUE_VIOLATION = '23505';
const FOREIGN_KEY_VIOLATION = '23503';
const DEADLOCK_DETECTED = '40P01';
const DATA_EXCEPTION_CLASS = '22';
const READ_ONLY_TRANSACTION = '25006';
const INSUFFICIENT_RESOURCES_CLASS = '53';

/** The database is unreachable, full or read-only. The operation may have committed, and can be retried. */
export class DatabaseUnavailableError extends Error {
  constructor(cause: unknown) {
    super('PostgreSQL is unavailable', { cause });
  }
}

function getSqlState(error: unknown): string | undefined {
  return error instanceof pg.DatabaseError ? error.code : undefined;
}

export function isDeadlock(error: unknown): boolean {
  return getSqlState(error) === DEADLOCK_DETECTED;
}

/** PostgreSQL has run out of disk space or memory, or is a standby after a failover. */
export function isServerStateError(error: unknown): boolean {
  const state = getSqlState(error) ?? '';
  return state === READ_ONLY_TRANSACTION || state.startsWith(INSUFFICIENT_RESOURCES_CLASS);
}

export function isDataException(error: unknown): boolean {
  return getSqlState(error)?.startsWith(DATA_EXCEPTION_CLASS) ?? false;
}

/** Returns the refusal for an error that the caller's input caused, and `undefined` for a fault of ours. */
export function findRefusal(error: unknown): ProblemError | undefined {
  if (error instanceof ProblemError) return error;

  const state = getSqlState(error);
  if (state === UNIQUE_VIOLATION) {
    return new ProblemError('conflict', 'An item with this id or name already exists.');
  }
  if (state === FOREIGN_KEY_VIOLATION) {
    return new ProblemError('conflict', 'The item is still in use, or refers to one that was removed.');
  }
  if (isDataException(error)) {
    return new ProblemError('invalid_input', 'A value has the wrong format or is out of range.');
  }
  return undefined;
}
