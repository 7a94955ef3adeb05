import { ProblemError } from '@atrium/domain/engine/problem';
import { withTimeout } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { Connection, Statement } from '../db/connection.ts';
import type { Foundation } from '../foundation.ts';

const PROBE_TIMEOUT_MS = 5000;

/** A probe needs its answer before the pool's own timeout. */
export function queryWithTimeout<TResult>(
  connection: Connection,
  statement: Statement<TResult>,
): Promise<TResult[]> {
  return withTimeout(() => connection.query(statement), PROBE_TIMEOUT_MS);
}

export function registerReadinessRoute(app: FastifyInstance, { database, logger }: Foundation): void {
  app.get('/healthz', { schema: { hide: true } }, async () => {
    await queryWithTimeout(database, sql`select`).catch((error: unknown) => {
      logger.warn({ err: error }, 'Readiness check failed');
      throw new ProblemError('unavailable', 'The database does not answer.');
    });
    return { status: 'ok' };
  });
}
