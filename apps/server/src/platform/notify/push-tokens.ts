import type { PushToken } from '@atrium/domain/notifications/push';
import { sql } from 'kysely';

import type { Identity } from '../auth/tokens.ts';
import type { Connection } from '../db/connection.ts';

export interface PushTarget {
  readonly userId: string;
  readonly sessionId: string;
  readonly token: PushToken;
}

/** A device has one address, so registering it takes it away from the session that the device had before. */
export async function storePushToken(
  connection: Connection,
  { userId, sessionId }: Identity,
  token: PushToken,
): Promise<void> {
  await Promise.all([
    connection.query(
      sql`delete from push_tokens where session_id = ${sessionId} or address = ${token.address}`,
    ),
    connection.query(sql`insert into push_tokens (session_id, user_id, address, token)
      values (${sessionId}, ${userId}, ${token.address}, ${JSON.stringify(token)})`),
  ]);
}

/** Leaves out the tokens of sessions that have ended. */
export function selectPushTargets(
  connection: Connection,
  userIds: readonly string[],
  now: string,
): Promise<PushTarget[]> {
  return connection.query(sql<PushTarget>`
    select push_tokens.user_id, session_id, token from push_tokens join sessions on sessions.id = session_id
    where push_tokens.user_id = any(${userIds}) and revoked_at is null and expires_at > ${now}`);
}

export async function deletePushTokens(
  connection: Connection,
  column: 'address' | 'session_id',
  values: readonly string[],
): Promise<void> {
  await connection.query(sql`delete from push_tokens where ${sql.id(column)} = any(${values})`);
}
