import { createHash } from 'node:crypto';

import { ProblemError } from '@atrium/domain/engine/problem';

import { type Connection, queryBuilder } from '../db/connection.ts';
import type { Transaction } from '../rows/transaction.ts';

declare module '../db/tables.ts' {
  interface Tables {
    idempotencyKeys: WorkspaceColumn & {
      userId: string;
      key: string;
      requestHash: string;
      createdAt: string;
    };
  }
}

/** Returns `false` if the user already ran this request with this key. */
export async function claimIdempotencyKey(
  transaction: Transaction,
  userId: string,
  key: string,
  request: unknown,
): Promise<boolean> {
  const requestHash = createHash('sha256').update(JSON.stringify(request)).digest('base64');

  const [inserted, [stored]] = await Promise.all([
    transaction.query(
      queryBuilder
        .insertInto('idempotencyKeys')
        .values({ userId, key, requestHash, createdAt: transaction.now })
        .onConflict((conflict) => conflict.doNothing())
        .returning('key'),
    ),
    transaction.query(
      queryBuilder
        .selectFrom('idempotencyKeys')
        .select('requestHash')
        .where('userId', '=', userId)
        .where('key', '=', key),
    ),
  ]);

  if (stored?.requestHash !== requestHash) {
    throw new ProblemError('conflict', 'This Idempotency-Key was already used for a different request.');
  }
  return inserted.length > 0;
}

export async function pruneIdempotencyKeys(connection: Connection, createdBefore: string): Promise<void> {
  await connection.query(queryBuilder.deleteFrom('idempotencyKeys').where('createdAt', '<', createdBefore));
}
