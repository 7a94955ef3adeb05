import type { VoipToken } from '@atrium/domain/calls/requests';
import { phoneWakingSignal } from '@atrium/domain/calls/signals';
import { getUserKey } from '@atrium/domain/engine/access';
import { createId } from '@atrium/domain/engine/ids';
import { sql } from 'kysely';

import type { Connection } from '#platform/db/connection';
import type { WorkspaceContext } from '#platform/platform';
import type { WakeRequest } from '#ports/pbx';
import type { IncomingCallPush } from '#ports/voip-push';

import { getCallerName } from './caller-name.ts';

export async function deleteVoipToken(connection: Connection, { address }: VoipToken): Promise<void> {
  await connection.query(
    sql`update sip_accounts set voip_token = null where voip_token ->> 'address' = ${address}`,
  );
}

/** It has no `phoneNumber`, with which iOS would ignore `displayName` and look in the phone's own contacts. */
export function buildIncomingCallPush(wakeKey: string, from: string, displayName: string): IncomingCallPush {
  return {
    eventId: createId(),
    serverCallId: wakeKey,
    hasVideo: false,
    caller: { id: from || 'withheld', displayName },
  };
}

/** Resolves to `skipped` if another process sends the push, or the session has ended. */
export async function wakePhone(
  context: WorkspaceContext,
  { wakeKey, accountName, from }: WakeRequest,
): Promise<'sent' | 'skipped' | 'failed'> {
  const { database, feed, ports, logger } = context.platform;
  const [account] = await database.queryWorkspace(
    context.workspaceId,
    sql<{ userId: string; voipToken: VoipToken | null }>`
      update sip_accounts set last_wake_key = ${wakeKey} from sessions
      where name = ${accountName} and last_wake_key is distinct from ${wakeKey}
        and sessions.id = session_id and revoked_at is null
      returning user_id, voip_token`,
  );
  if (!account) return 'skipped';

  const { userId, voipToken } = account;
  const sendPush = voipToken && ports.voipPush[voipToken.service];
  if (!sendPush) return 'failed';

  const displayName = await getCallerName(context, userId, from);
  const result = await sendPush(voipToken.address, buildIncomingCallPush(wakeKey, from, displayName));
  if (result.status === 'accepted') {
    const address = { workspaceId: context.workspaceId, key: getUserKey(userId) };
    await feed.sendSignal(address, phoneWakingSignal, { wakeKey });
    return 'sent';
  }

  if (result.status === 'unregistered') {
    await database.writeTables(context.workspaceId, (connection) => deleteVoipToken(connection, voipToken));
  } else {
    logger.warn({ service: voipToken.service, reason: result.reason }, 'VoIP push failed');
  }
  return 'failed';
}
