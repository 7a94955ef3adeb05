import { raiseEvent } from '@atrium/domain/engine/writes';
import { getAddressKey } from '@atrium/domain/mail/addresses';
import { calendarPartReceived } from '@atrium/domain/mail/events';
import { mailAccountKind, type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { sql } from 'kysely';

import type { Transaction } from '#platform/rows/transaction';
import { addSeconds } from '#platform/time';

import { listCommunicationEvents } from '../communications.ts';
import { notifyOwnerJob } from '../notifications.ts';
import { writeMessages } from '../owner.ts';
import { enqueueChanges } from './changes.ts';
import { buildCopyUpsert, type Copy } from './copies.ts';
import type { ListedFolder } from './folders.ts';
import { applyCopyUpdates, type CopyUpdate } from './scan.ts';

export interface NewMessage {
  readonly message: MailMessage;
  readonly copy: Copy;
  readonly calendarText: string | undefined;
}

export interface Download {
  readonly folder: ListedFolder;
  readonly newMessages: NewMessage[];
  readonly foundCopies: CopyUpdate[];
}

/** Notifies of inbox mail and passes its invitations on. Mail from before the mailbox was connected is history. */
async function publishNewMessages(
  transaction: Transaction,
  ownerId: string,
  newMessages: readonly NewMessage[],
): Promise<void> {
  const { connectedAt } = await transaction.read((rows) => rows.get(mailAccountKind, ownerId));
  // IMAP dates have no fraction of a second.
  const arrivals = newMessages.filter(({ message }) => message.receivedAt > addSeconds(connectedAt, -1));

  const unreadIds = arrivals.filter(({ message }) => !message.isRead).map(({ message }) => message.id);
  if (unreadIds.length > 0) transaction.enqueueJob(notifyOwnerJob, { ids: unreadIds });

  await transaction.write(
    arrivals.flatMap(({ message: { id, from }, calendarText }) =>
      calendarText === undefined
        ? []
        : raiseEvent(calendarPartReceived, {
            ownerId,
            senderAddress: getAddressKey(from),
            link: { kind: mailMessageKind.name, id },
            calendarText,
          }),
    ),
  );
}

/**
 * Leaves out the SMTP server's own Sent copies of mail that was sent from here. If our copy is stored already,
 * the server's is queued for deletion. Otherwise `pushContent` will adopt it.
 */
async function omitFiledCopies(
  transaction: Transaction,
  ownerId: string,
  { folder, newMessages }: Download,
): Promise<NewMessage[]> {
  const sentMessages = await transaction.query(sql<{ internetId: string; isStored: boolean }>`
    select internet_id, coalesce(stored.revision = message.revision and not is_draft, false) as is_stored
    from mail_messages as message left join mail_copies as stored using (id)
    where thread_id = any(${newMessages.map(({ message }) => message.threadId)}) and message.revision > 0
      and (send_state = 'sending' or (message.folder = ${folder.id} and not is_draft
        and (stored.revision is distinct from message.revision or (stored.folder = message.folder and uid is not null))))`);
  const isStoredByInternetId = new Map(
    sentMessages.map(({ internetId, isStored }) => [internetId, isStored]),
  );

  const surplusCopies = newMessages
    .filter(({ message }) => isStoredByInternetId.get(message.internetId))
    .map(({ copy }) => copy);
  await transaction.query(buildCopyUpsert(surplusCopies));
  await enqueueChanges(
    transaction,
    ownerId,
    surplusCopies.map(({ id }) => id),
  );

  return newMessages.filter(({ message }) => !isStoredByInternetId.has(message.internetId));
}

export async function storeDownload(
  transaction: Transaction,
  ownerId: string,
  download: Download,
): Promise<void> {
  const { folder, foundCopies } = download;
  await applyCopyUpdates(transaction, foundCopies);
  // Changes that were made while a copy was detached could not be pushed.
  await enqueueChanges(
    transaction,
    ownerId,
    foundCopies.map(({ base }) => base.id),
  );

  const newMessages =
    folder.role === 'sent' ? await omitFiledCopies(transaction, ownerId, download) : download.newMessages;
  const messages = newMessages.map(({ message }) => message);
  await writeMessages(
    transaction,
    messages.map((next) => ({ next })),
  );
  await transaction.query(buildCopyUpsert(newMessages.map(({ copy }) => copy)));
  await transaction.write(listCommunicationEvents(messages));
  if (folder.role === 'inbox') await publishNewMessages(transaction, ownerId, newMessages);
}
