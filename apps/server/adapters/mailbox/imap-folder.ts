import type { FetchMessageObject, ImapFlow, ImapFlowError } from 'imapflow';

import { MailboxError, MAX_SOURCE_BYTES, type OpenFolder, type RemoteFlags } from '#ports/mailbox';

const BY_UID = { uid: true };
const IMAP_FLAGS = { isRead: '\\Seen', isStarred: '\\Flagged', isDraft: '\\Draft' } as const;

function createCommandError(client: ImapFlow, detail: string): MailboxError {
  return new MailboxError(client.usable ? 'refused' : 'unreachable', detail);
}

/** imapflow reports some failures by throwing, and others by resolving to `false` or `undefined`. */
export async function requireSuccess<TResult>(
  client: ImapFlow,
  command: Promise<TResult | false | undefined>,
): Promise<TResult> {
  const result = await command.catch((error: ImapFlowError) => {
    throw createCommandError(client, error.responseText ?? error.message);
  });
  if (!result) throw createCommandError(client, 'The IMAP command failed');
  return result;
}

function readFlags({ uid, flags = new Set() }: FetchMessageObject): RemoteFlags {
  return { uid, isRead: flags.has(IMAP_FLAGS.isRead), isStarred: flags.has(IMAP_FLAGS.isStarred) };
}

export async function openImapFolder(client: ImapFlow, path: string): Promise<OpenFolder> {
  const mailbox = await requireSuccess(client, client.mailboxOpen(path));

  return {
    uidValidity: String(mailbox.uidValidity),
    modseq:
      mailbox.highestModseq && !mailbox.noModseq && client.enabled.has('CONDSTORE')
        ? String(mailbox.highestModseq)
        : null,

    listUids(internetId) {
      const query = { deleted: false, ...(internetId && { header: { 'message-id': internetId } }) };
      return requireSuccess(client, client.search(query, BY_UID));
    },

    async listFlags(changedSinceModseq) {
      if (mailbox.exists === 0) return [];

      const changedSince = changedSinceModseq === null ? undefined : BigInt(changedSinceModseq);
      const messages = await requireSuccess(
        client,
        client.fetchAll('1:*', { flags: true }, { ...BY_UID, changedSince }),
      );
      return messages.map(readFlags);
    },

    async *fetchMessages(uids) {
      const query = { flags: true, internalDate: true, source: { start: 0, maxLength: MAX_SOURCE_BYTES } };

      try {
        for await (const message of client.fetch(uids.join(), query, BY_UID)) {
          // A flag change by another client arrives as a FETCH response without a source.
          if (!message.source) continue;

          yield {
            ...readFlags(message),
            source: message.source,
            isDraft: message.flags?.has(IMAP_FLAGS.isDraft) ?? false,
            receivedAt: (message.internalDate instanceof Date
              ? message.internalDate
              : new Date(0)
            ).toISOString(),
          };
        }
      } catch (error) {
        throw createCommandError(client, String(error));
      }
    },

    async setFlag(uids, flag, isSet) {
      const method = isSet ? 'messageFlagsAdd' : 'messageFlagsRemove';
      await requireSuccess(client, client[method](uids.join(), [IMAP_FLAGS[flag]], BY_UID));
    },

    async moveMessages(uids, targetPath) {
      const { uidMap } = await requireSuccess(client, client.messageMove(uids.join(), targetPath, BY_UID));
      return uidMap ?? new Map<number, number>();
    },

    async deleteMessages(uids) {
      await requireSuccess(client, client.messageDelete(uids.join(), BY_UID));
    },

    async appendMessage(message) {
      const flags = (['isRead', 'isStarred', 'isDraft'] as const)
        .filter((flag) => message[flag])
        .map((flag) => IMAP_FLAGS[flag]);
      const { uid } = await requireSuccess(
        client,
        client.append(path, message.source, flags, new Date(message.receivedAt)),
      );
      return uid;
    },
  };
}
