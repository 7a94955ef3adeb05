import { createHmac } from 'node:crypto';

import type { PbxSettings } from '@atrium/domain/calls/connection';
import type { SipAccount, VoipToken } from '@atrium/domain/calls/requests';

import type { Identity } from '#platform/auth/tokens';
import { type Connection, queryBuilder } from '#platform/db/connection';
import type { Platform } from '#platform/platform';
import { deriveKey } from '#platform/secrets';
import { addDays } from '#platform/time';
import { createTurnCredentials } from '#platform/turn-credentials';

declare module '#platform/db/tables' {
  interface Tables {
    sipAccounts: WorkspaceColumn & {
      name: string;
      sessionId: string;
      openedAt: string;
      voipToken: VoipToken | null;
      lastWakeKey: string | null;
    };
  }
}

/** As long as an idle session. A device gets new credentials each time it connects. */
const TURN_CREDENTIAL_LIFETIME_DAYS = 30;

export function getAccountName(sessionId: string): string {
  return `atrium${sessionId.replaceAll('-', '')}`;
}

/** Derived from `SECRET_KEY`, so that PostgreSQL stores no SIP password. */
export function getAccountPassword({ settings }: Platform, accountName: string): string {
  return createHmac('sha256', deriveKey(settings, 'SIP accounts')).update(accountName).digest('hex');
}

export async function storeAccount(
  connection: Connection,
  sessionId: string,
  openedAt: string,
): Promise<void> {
  await connection.query(
    queryBuilder
      .insertInto('sipAccounts')
      .values({ name: getAccountName(sessionId), sessionId, openedAt })
      .onConflict((conflict) => conflict.column('name').doUpdateSet({ openedAt })),
  );
}

function listIceServers(
  { stunUrl, turnUrl, turnSecret }: PbxSettings,
  userId: string,
  now: Date,
): SipAccount['iceServers'] {
  const credentials = createTurnCredentials(
    turnSecret,
    userId,
    addDays(now.toISOString(), TURN_CREDENTIAL_LIFETIME_DAYS),
  );
  return [{ urls: stunUrl }, { urls: turnUrl, ...credentials }].filter((server) => server.urls);
}

export function describeAccount(platform: Platform, settings: PbxSettings, identity: Identity): SipAccount {
  const name = getAccountName(identity.sessionId);

  return {
    webSocketUrl: settings.webSocketUrl,
    uri: `sip:${name}@${new URL(settings.webSocketUrl).hostname}`,
    password: getAccountPassword(platform, name),
    iceServers: listIceServers(settings, identity.userId, platform.ports.getCurrentTime()),
    isVideoEnabled: settings.isVideoEnabled,
  };
}
