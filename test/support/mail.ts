import { saveConnection } from '@atrium/domain/connections/requests';
import { mailConnection } from '@atrium/domain/mail/connection';
import { connectMailbox } from '@atrium/domain/mail/requests';
import { getRoleFolderId, mailAccountKind, mailMessageKind } from '@atrium/domain/mail/rows';
import { noop } from 'es-toolkit';

import { STAND_IN_MAIL_SERVERS } from '../../dev/mail-servers.ts';
import { waitUntil } from './wait.ts';

export const MAILBOX_PASSWORD = 'a-mailbox-password';

export function saveMailServers({ administrator }, servers = STAND_IN_MAIL_SERVERS) {
  return administrator.api.sendRequest(saveConnection, { name: mailConnection.name, settings: servers });
}

export function waitForMailStatus(person, status) {
  return waitUntil(async () => (await person.api.fetchAllRows(mailAccountKind))[0]?.status === status);
}

export async function connectTestMailbox(person) {
  await person.api.sendRequest(connectMailbox, { username: person.email, password: MAILBOX_PASSWORD });
  await waitForMailStatus(person, 'ready');
}

export function listMail(person, role) {
  return person.api.fetchAllRows(mailMessageKind, { folder: getRoleFolderId(person.id, role) });
}

/** Resolves to the folder's messages once there are `count` of them. */
export function waitForMail(person, role, count = 1) {
  return waitUntil(async () => {
    const messages = await listMail(person, role);
    return messages.length === count && messages;
  });
}

/** Acts on a person's mailbox as another mail program does. Each call has a connection of its own. */
export function createMailClient(mailbox, person, servers = STAND_IN_MAIL_SERVERS) {
  async function runInSession(work) {
    const session = await mailbox.openSession(
      { servers, username: person.email, password: MAILBOX_PASSWORD },
      noop,
    );
    return work(session).finally(() => session.close());
  }

  const createFolder = (path) => runInSession((session) => session.createFolder(path));
  const runInFolder = (path, work) =>
    runInSession(async (session) => {
      const folder = await session.openFolder(path);
      return work(folder, await folder.listUids());
    });

  return {
    createFolder,
    runInFolder,
    async appendMessages(path, sources, fields) {
      if (path !== 'INBOX') await createFolder(path);
      await runInFolder(path, async (folder) => {
        const defaults = {
          isRead: false,
          isStarred: false,
          isDraft: false,
          receivedAt: new Date().toISOString(),
        };
        for (const source of sources) {
          await folder.appendMessage({ ...defaults, ...fields, source: Buffer.from(await source) });
        }
      });
    },
    listMessages: (path) =>
      runInFolder(path, async (folder, uids) => {
        const messages = [];
        if (uids.length === 0) return messages;

        for await (const message of folder.fetchMessages(uids)) {
          messages.push({ ...message, source: String(message.source) });
        }
        return messages;
      }),
  };
}
