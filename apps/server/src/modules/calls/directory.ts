import type { PbxSettings } from '@atrium/domain/calls/connection';
import { listEmergencyNumbers } from '@atrium/domain/calls/emergency-numbers';
import { canCallOutside, listUserNumbers } from '@atrium/domain/calls/numbers';
import { CALLS, forwardRuleKind } from '@atrium/domain/calls/rows';
import { contactKind, favouriteKind } from '@atrium/domain/contacts/rows';
import { hasLevel } from '@atrium/domain/engine/access';
import { parseDialNumber } from '@atrium/domain/engine/normalize-address';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { groupBy, mapValues } from 'es-toolkit';

import { queryBuilder } from '#platform/db/connection';
import type { WorkspaceConnection } from '#platform/db/database';
import type { Platform } from '#platform/platform';
import { selectDoNotDisturbUserIds } from '#platform/presence/queries';
import { RecordCache } from '#platform/rows/record-cache';
import type { PbxAccount, PbxDirectory } from '#ports/pbx';

import { getAccountPassword } from './sip-accounts.ts';

/** The most recently opened ones. */
const MAX_ACCOUNTS_PER_USER = 20;

async function selectAccountsByUser(
  platform: Platform,
  connection: WorkspaceConnection,
): Promise<Record<string, PbxAccount[]>> {
  const accounts = await connection.query(
    queryBuilder
      .selectFrom('sipAccounts')
      .innerJoin('sessions', 'sessions.id', 'sipAccounts.sessionId')
      .select(['name', 'userId', 'voipToken'])
      .where('revokedAt', 'is', null)
      .where('expiresAt', '>', platform.ports.getCurrentTime().toISOString())
      .orderBy('openedAt', 'desc'),
  );

  return mapValues(
    groupBy(accounts, (account) => account.userId),
    (userAccounts) =>
      userAccounts.slice(0, MAX_ACCOUNTS_PER_USER).map(({ name, voipToken }) => ({
        name,
        password: getAccountPassword(platform, name),
        isWokenByPush: voipToken !== null && voipToken.service in platform.ports.voipPush,
      })),
  );
}

function listFavouriteNumbers(rows: RowReader, userId: string, country: string): string[] {
  return rows.list(favouriteKind, { userId }).flatMap(({ colleagueId, contactId }) => {
    const colleague = colleagueId === null ? undefined : rows.find(userKind, colleagueId);
    const contact = contactId === null ? undefined : rows.find(contactKind, contactId);

    if (colleague) return listUserNumbers(colleague);
    return contact?.phones.flatMap((phone) => parseDialNumber(phone.value, country) ?? []) ?? [];
  });
}

export async function selectDirectory(
  platform: Platform,
  connection: WorkspaceConnection,
  settings: PbxSettings,
): Promise<PbxDirectory> {
  const cache = new RecordCache(connection, platform.registry);
  const { country, users, forwardRules } = await cache.read((rows) => ({
    country: rows.get(workspaceKind, connection.workspaceId).country,
    users: rows.list(userKind).filter((user) => listUserNumbers(user).length > 0),
    forwardRules: new Map(rows.list(forwardRuleKind, { enabled: true }).map((rule) => [rule.id, rule])),
  }));
  const userIds = users.map((user) => user.id);
  const [viewers, accountsByUser, doNotDisturbIds] = await Promise.all([
    platform.loadViewers(connection, userIds),
    selectAccountsByUser(platform, connection),
    selectDoNotDisturbUserIds(connection, userIds),
  ]);
  const allowedCallers = await cache.read(
    (rows) => new Map([...doNotDisturbIds].map((id) => [id, listFavouriteNumbers(rows, id, country)])),
  );

  return {
    emergencyNumbers: listEmergencyNumbers(country, settings.emergencyNumbers),
    users: users.flatMap(({ id, phoneExtension, businessNumber }) => {
      const viewer = viewers.get(id);
      if (!viewer || !hasLevel(viewer, CALLS, 'read')) return [];

      return {
        id,
        phoneExtension,
        businessNumber,
        canCallOutside: canCallOutside(viewer),
        forwardRule: forwardRules.get(id),
        allowedCallers: allowedCallers.get(id),
        accounts: accountsByUser[id] ?? [],
      };
    }),
  };
}
