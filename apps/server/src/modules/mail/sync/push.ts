import { type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { groupBy, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { selectRecordsByField } from '#platform/rows/select';

import { runStatement, skipRefusal, type SyncContext } from './context.ts';
import type { Copy } from './copies.ts';
import { pullFolders } from './folders.ts';
import { pushContent } from './push-content.ts';
import { pushFolderState } from './push-state.ts';

const CHANGES_PER_BATCH = 200;

interface Change {
  readonly position: number;
  readonly messageId: string;
}

/** Returns the ids of the messages that the server refused. */
async function pushMessages(context: SyncContext, ids: readonly string[]): Promise<Set<string>> {
  const folders = await pullFolders(context);
  const [records, copies] = await context.platform.database.readSnapshot(context.workspaceId, (connection) =>
    Promise.all([
      selectRecordsByField(connection, mailMessageKind, 'id', ids),
      connection.query(
        sql<Copy>`select * from mail_copies where id = any(${ids}) and owner_id = ${context.ownerId}`,
      ),
    ]),
  );
  // Anyone can reuse the id of a deleted message for a draft of their own.
  const messages = records.map(({ row }) => row).filter(({ ownerId }) => ownerId === context.ownerId);
  const messagesById = new Map<string, MailMessage>(messages.map((message) => [message.id, message]));
  const revisionsById = new Map(copies.map(({ id, revision }) => [id, revision]));
  const editedMessages = messages.filter(
    ({ id, revision }) => revision > 0 && revision !== revisionsById.get(id),
  );
  const uneditedCopies = copies.filter((copy) => !editedMessages.some(({ id }) => id === copy.id));
  const refusedIds = new Set<string>();

  async function attemptPush(messageIds: readonly string[], push: Promise<void>): Promise<void> {
    const isAccepted = await skipRefusal(
      context,
      push.then(() => true),
    );
    if (!isAccepted) for (const id of messageIds) refusedIds.add(id);
  }

  for (const message of editedMessages) {
    await attemptPush([message.id], pushContent(context, folders, message));
  }

  const copiesByFolder = groupBy(uneditedCopies, (copy) => copy.folder);
  for (const folder of folders) {
    const copyIds = copiesByFolder[folder.id]?.map(({ id }) => id);
    if (copyIds) {
      await attemptPush(copyIds, pushFolderState(context, { folders, folder, copyIds, messagesById }));
    }
  }
  return refusedIds;
}

/** Applies the queued changes to the server. A refused change stays queued for the next pass. */
export async function pushChanges(context: SyncContext): Promise<void> {
  let lastPosition = 0;

  for (;;) {
    const changes = await runStatement(
      context,
      sql<Change>`select position, message_id from mail_changes
        where owner_id = ${context.ownerId} and position > ${lastPosition} order by position limit ${CHANGES_PER_BATCH}`,
    );
    const lastChange = changes.at(-1);
    if (!lastChange) return;

    const refusedIds = await pushMessages(context, uniq(changes.map(({ messageId }) => messageId)));
    const positions = changes
      .filter(({ messageId }) => !refusedIds.has(messageId))
      .map(({ position }) => position);
    await runStatement(
      context,
      sql`delete from mail_changes where owner_id = ${context.ownerId} and position = any(${positions})`,
    );
    lastPosition = lastChange.position;
  }
}
