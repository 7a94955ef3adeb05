import type { SessionTokens } from '@atrium/domain/auth/protocol';
import { createId } from '@atrium/domain/engine/ids';
import { type User, userKind } from '@atrium/domain/organisation/rows';

import { type Connection, queryBuilder } from '../db/connection.ts';
import type { Platform } from '../platform.ts';
import type { Transaction } from '../rows/transaction.ts';
import { addDays, addSeconds } from '../time.ts';
import { createDisabledError, createExpiredError, loadCaller } from './callers.ts';
import { publishEndedSessions, revokeSessions } from './end-sessions.ts';
import type { SessionOrigin } from './session-origin.ts';
import { ACCESS_TOKEN_LIFETIME_SECONDS, type Identity, type RefreshClaims } from './tokens.ts';

declare module '../db/tables.ts' {
  interface Tables {
    sessions: WorkspaceColumn & {
      id: string;
      userId: string;
      generation: number;
      deviceName: string | null;
      clientAddress: string | null;
      createdAt: string;
      rotatedAt: string;
      expiresAt: string;
      revokedAt: string | null;
    };
  }
}

const SESSION_IDLE_DAYS = 30;

/** How long a superseded refresh token still works, for a request that was already on its way. */
const ROTATION_GRACE_SECONDS = 60;

/** A revoked session's row tells its device to clear itself, however late the device comes back. */
const SESSION_RETENTION_DAYS = 365;

export function runSessionTransaction<TResult>(
  platform: Platform,
  { workspaceId, userId }: Pick<Identity, 'workspaceId' | 'userId'>,
  work: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return platform.runTransaction({ workspaceId, module: 'sessions', batchKey: userId }, work);
}

async function issueTokens(
  { tokens }: Platform,
  { generation, ...identity }: RefreshClaims,
  user: User,
): Promise<SessionTokens> {
  return {
    accessToken: await tokens.access.sign(identity, ACCESS_TOKEN_LIFETIME_SECONDS),
    expiresInSeconds: ACCESS_TOKEN_LIFETIME_SECONDS,
    refreshToken: await tokens.refresh.sign({ ...identity, generation }),
    user: { ...user, workspaceId: identity.workspaceId },
  };
}

interface SessionOptions {
  readonly origin?: SessionOrigin;
  /** Runs first, in the session's transaction. Throwing refuses the session. */
  readonly admitUser?: (transaction: Transaction) => Promise<void>;
}

/** The caller has already proved who the user is, or does so in `admitUser`. */
export async function startSession(
  platform: Platform,
  workspaceId: string,
  userId: string,
  { origin, admitUser }: SessionOptions = {},
): Promise<SessionTokens> {
  const identity = { workspaceId, userId, sessionId: createId() };

  const user = await runSessionTransaction(platform, identity, async (transaction) => {
    await admitUser?.(transaction);
    const currentUser = await transaction.read((rows) => rows.get(userKind, userId));
    if (currentUser.isDisabled) throw createDisabledError();

    const { now } = transaction;
    await transaction.query(
      queryBuilder.insertInto('sessions').values({
        ...origin,
        id: identity.sessionId,
        userId,
        generation: 0,
        createdAt: now,
        rotatedAt: now,
        expiresAt: addDays(now, SESSION_IDLE_DAYS),
      }),
    );
    return currentUser;
  });

  return issueTokens(platform, { ...identity, generation: 1 }, user);
}

/**
 * A refresh token stays valid until its successor is presented, and always yields the same successor.
 * So a lost reply and two tabs refreshing at once are harmless. An older token was copied: it ends the session.
 */
export async function refreshSession(platform: Platform, refreshToken: string): Promise<SessionTokens> {
  const claims = await platform.tokens.refresh.verify(refreshToken);
  if (!claims) throw createExpiredError();

  const result = await runSessionTransaction(platform, claims, async (transaction) => {
    await loadCaller(platform, transaction, claims);

    const { now } = transaction;
    const updateSession = queryBuilder.updateTable('sessions').where('id', '=', claims.sessionId);
    const [session] = await transaction.query(
      queryBuilder
        .selectFrom('sessions')
        .select(['generation', 'rotatedAt'])
        .where('id', '=', claims.sessionId),
    );
    if (!session) return undefined;

    const isWithinGrace = now < addSeconds(session.rotatedAt, ROTATION_GRACE_SECONDS);
    if (claims.generation < session.generation - (isWithinGrace ? 1 : 0)) {
      await transaction.query(updateSession.set({ expiresAt: now }));
      await publishEndedSessions(transaction, [{ id: claims.sessionId, userId: claims.userId }]);
      return undefined;
    }

    if (claims.generation > session.generation) {
      await transaction.query(
        updateSession.set({
          generation: claims.generation,
          rotatedAt: now,
          expiresAt: addDays(now, SESSION_IDLE_DAYS),
        }),
      );
    }
    return {
      generation: Math.max(claims.generation, session.generation) + 1,
      user: await transaction.read((rows) => rows.get(userKind, claims.userId)),
    };
  });

  if (!result) throw createExpiredError();
  return issueTokens(platform, { ...claims, generation: result.generation }, result.user);
}

export async function endSession(platform: Platform, refreshToken: string): Promise<void> {
  const claims = await platform.tokens.refresh.verify(refreshToken);
  if (!claims) return;

  await runSessionTransaction(platform, claims, (transaction) =>
    revokeSessions(transaction, claims.userId, claims.sessionId),
  );
}

export async function pruneSessions(connection: Connection, now: string): Promise<void> {
  await connection.query(
    queryBuilder.deleteFrom('sessions').where('expiresAt', '<', addDays(now, -SESSION_RETENTION_DAYS)),
  );
}
