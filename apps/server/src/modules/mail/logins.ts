import { mailConnection, type MailServers } from '@atrium/domain/mail/connection';
import { attempt } from 'es-toolkit';
import type { Generated } from 'kysely';

import { readConnection } from '#platform/connections/store';
import { buildPublishStatement } from '#platform/db/channels';
import { queryBuilder } from '#platform/db/connection';
import type { WorkspaceConnection } from '#platform/db/database';
import { decryptSecret, encryptSecret } from '#platform/secrets';
import type { MailLogin } from '#ports/mailbox';

import type { OwnerContext } from './owner.ts';

/** Its message is the id of a workspace in which the mailboxes to watch may have changed. */
export const LOGINS_TOPIC = 'mail/logins';

declare module '#platform/db/tables' {
  interface Tables {
    mailLogins: WorkspaceColumn & {
      ownerId: string;
      username: string;
      encryptedPassword: string;
      watcherId: string | null;
      leaseExpiresAt: Generated<string>;
    };
  }
}

/** It names the hosts, so that changing them cannot send a stored password to another server. */
function getSecretContext(ownerId: string, { imapHost, smtpHost }: MailServers): string {
  return `mail/${ownerId}/${imapHost}/${smtpHost}`;
}

export async function writeLogin(
  { platform, ownerId }: OwnerContext,
  connection: WorkspaceConnection,
  { servers, username, password }: MailLogin,
): Promise<void> {
  const encryptedPassword = encryptSecret(platform.settings, password, getSecretContext(ownerId, servers));

  await connection.query(
    queryBuilder
      .insertInto('mailLogins')
      .values({ ownerId, username, encryptedPassword })
      .onConflict((conflict) => conflict.column('ownerId').doUpdateSet({ username, encryptedPassword })),
  );
  await connection.query(buildPublishStatement(LOGINS_TOPIC, connection.workspaceId));
}

export async function deleteLogin(connection: WorkspaceConnection, ownerId: string): Promise<void> {
  await connection.query(queryBuilder.deleteFrom('mailLogins').where('ownerId', '=', ownerId));
  await connection.query(buildPublishStatement(LOGINS_TOPIC, connection.workspaceId));
}

/** Resolves to `undefined` if no password is stored for the workspace's current servers. */
export async function findLogin({
  platform,
  workspaceId,
  ownerId,
}: OwnerContext): Promise<MailLogin | undefined> {
  const servers = await readConnection(platform, workspaceId, mailConnection);
  const [stored] = await platform.database.queryWorkspace(
    workspaceId,
    queryBuilder
      .selectFrom('mailLogins')
      .select(['username', 'encryptedPassword'])
      .where('ownerId', '=', ownerId),
  );
  if (!servers || !stored) return undefined;

  const [, password] = attempt(() =>
    decryptSecret(platform.settings, stored.encryptedPassword, getSecretContext(ownerId, servers)),
  );
  return password === null ? undefined : { servers, username: stored.username, password };
}
