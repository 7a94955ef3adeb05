import { sessionEnded } from '@atrium/domain/auth/events';
import { getUserKey } from '@atrium/domain/engine/access';
import { raiseEvent } from '@atrium/domain/engine/writes';
import type { UpdateQueryBuilder } from 'kysely';

import { queryBuilder } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import type { Transaction } from '../rows/transaction.ts';
import type { Identity } from './tokens.ts';

interface EndedSession {
  readonly id: string;
  readonly userId: string;
}

export async function publishEndedSessions(
  transaction: Transaction,
  sessions: readonly EndedSession[],
): Promise<void> {
  await transaction.write(
    sessions.map(({ id, userId }) => raiseEvent(sessionEnded, { sessionId: id, userId })),
  );
  for (const userId of new Set(sessions.map((session) => session.userId))) {
    transaction.markAccessChanged(getUserKey(userId));
  }
}

function buildRevocation(
  userId: string,
  now: string,
): UpdateQueryBuilder<Tables, 'sessions', 'sessions', EndedSession> {
  return queryBuilder
    .updateTable('sessions')
    .set({ revokedAt: now })
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .returning(['id', 'userId']);
}

/** Revokes one session of the user, or all of them. Their sockets close and their devices are cleared. */
export async function revokeSessions(
  transaction: Transaction,
  userId: string,
  sessionId?: string,
): Promise<void> {
  const revokeAll = buildRevocation(userId, transaction.now);
  const sessions = await transaction.query(
    sessionId === undefined ? revokeAll : revokeAll.where('id', '=', sessionId),
  );
  await publishEndedSessions(transaction, sessions);
}

export async function revokeOtherSessions(
  transaction: Transaction,
  { userId, sessionId }: Identity,
): Promise<void> {
  const sessions = await transaction.query(
    buildRevocation(userId, transaction.now).where('id', '!=', sessionId),
  );
  await publishEndedSessions(transaction, sessions);
}

/** The device of an expired session keeps drafts and unsent changes for the next sign-in. */
function buildExpiry(now: string): UpdateQueryBuilder<Tables, 'sessions', 'sessions', EndedSession> {
  return queryBuilder
    .updateTable('sessions')
    .set({ expiresAt: now })
    .where('revokedAt', 'is', null)
    .where('expiresAt', '>', now)
    .returning(['id', 'userId']);
}

export async function expireAllSessions(transaction: Transaction): Promise<void> {
  await publishEndedSessions(transaction, await transaction.query(buildExpiry(transaction.now)));
}

export async function expireSessionsWithoutTwoStep(transaction: Transaction): Promise<void> {
  const sessions = await transaction.query(
    buildExpiry(transaction.now).where(
      'userId',
      'not in',
      queryBuilder.selectFrom('twoStepKeys').select('userId').where('state', '=', 'active'),
    ),
  );
  await publishEndedSessions(transaction, sessions);
}
