import type { Viewer } from '@atrium/domain/engine/access';
import { ProblemError } from '@atrium/domain/engine/problem';
import { sql } from 'kysely';

import type { WorkspaceConnection } from '../db/database.ts';
import type { Foundation } from '../foundation.ts';
import { limitReads } from '../user-concurrency.ts';
import type { Identity } from './tokens.ts';

export type CallerLookup = (identity: Identity) => Viewer | ProblemError;

interface SessionState {
  readonly id: string;
  readonly isExpired: boolean;
  readonly isRevoked: boolean;
}

export function createDisabledError(): ProblemError {
  return new ProblemError('account_disabled', 'This account is disabled. Ask your workspace administrator.');
}

export function createExpiredError(): ProblemError {
  return new ProblemError('session_expired', 'Your session has expired. Sign in again.');
}

/** Checks the sessions of `identities`, and loads their users' current access. */
export async function loadCallers(
  foundation: Foundation,
  connection: WorkspaceConnection,
  identities: readonly Identity[],
): Promise<CallerLookup> {
  const now = foundation.ports.getCurrentTime().toISOString();
  const [viewers, sessions] = await Promise.all([
    foundation.loadViewers(
      connection,
      identities.map((identity) => identity.userId),
    ),
    connection.query(sql<SessionState>`
      select id, expires_at <= ${now} as is_expired, revoked_at is not null as is_revoked
      from sessions where id = any(${identities.map((identity) => identity.sessionId)})`),
  ]);
  const sessionsById = new Map(sessions.map((session) => [session.id, session]));

  return ({ userId, sessionId }) => {
    const session = sessionsById.get(sessionId);
    const viewer = viewers.get(userId);

    if (!viewer) return createDisabledError();
    if (session?.isRevoked) return new ProblemError('session_revoked', 'You were signed out on this device.');
    return session && !session.isExpired ? viewer : createExpiredError();
  };
}

export async function loadCaller(
  foundation: Foundation,
  connection: WorkspaceConnection,
  identity: Identity,
): Promise<Viewer> {
  const caller = (await loadCallers(foundation, connection, [identity]))(identity);
  if (caller instanceof ProblemError) throw caller;
  return caller;
}

/** Runs `read` on a snapshot, with the caller's access as of that same snapshot. */
export function readAsCaller<TResult>(
  foundation: Foundation,
  identity: Identity,
  read: (connection: WorkspaceConnection, viewer: Viewer) => Promise<TResult>,
): Promise<TResult> {
  return limitReads(identity.userId, () =>
    foundation.database.readSnapshot(identity.workspaceId, async (connection) =>
      read(connection, await loadCaller(foundation, connection, identity)),
    ),
  );
}
