import { existsSync, mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize, serialize } from 'node:v8';

import { mailConnection } from '@atrium/domain/mail/connection';
import { MAIL } from '@atrium/domain/mail/rows';
import { userKind } from '@atrium/domain/organisation/rows';
import { writeAccount } from '@atrium/server/modules/mail/accounts';
import { writeLogin } from '@atrium/server/modules/mail/logins';
import { writeConnection } from '@atrium/server/platform/connections/store';
import type { Platform } from '@atrium/server/platform/platform';
import type { Mailbox } from '@atrium/server/ports/mailbox';

import { STAND_IN_MAIL_SERVERS } from './mail-servers.ts';
import { createMemoryMailbox, type MailStore } from './mailbox.ts';

/** Keeps the stand-in's messages in a file, since the sync would follow an emptied server after a restart. */
export function createPersistentMailbox(dataDirectory: string): Mailbox {
  const path = join(dataDirectory, 'mailboxes.bin');
  const store = (existsSync(path) ? deserialize(readFileSync(path)) : new Map()) as MailStore;
  mkdirSync(dataDirectory, { recursive: true });

  return createMemoryMailbox(store, () => {
    writeFileSync(`${path}.new`, serialize(store));
    renameSync(`${path}.new`, path);
  });
}

/** Connects everyone in the workspace to the stand-in, which ignores the hosts and the password. */
export async function connectMailboxes(platform: Platform, workspaceId: string): Promise<void> {
  await platform.runTransaction({ workspaceId, module: MAIL }, async (transaction) => {
    await writeConnection(platform, transaction, mailConnection, STAND_IN_MAIL_SERVERS);

    for (const { id: ownerId, email } of await transaction.read((rows) => rows.list(userKind))) {
      await writeAccount(transaction, ownerId, email);
      await writeLogin({ platform, workspaceId, ownerId }, transaction, {
        servers: STAND_IN_MAIL_SERVERS,
        username: email,
        password: crypto.randomUUID(),
      });
    }
  });
}
