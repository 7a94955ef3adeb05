import { type MailMessage, mailMessageKind } from '@atrium/domain/mail/rows';
import { groupBy, partition, uniq } from 'es-toolkit';
import { sql } from 'kysely';

import { selectRecordsByField } from '#platform/rows/select';

import { hasReason } from '../failures.ts';
import { runOwnerTransaction } from '../owner.ts';
import { runStatement, type SyncContext } from './context.ts';
import type { Copy } from './copies.ts';
import { pullFolders } from './folders.ts';
import { pushContent } from './push-content.ts';
import { pushFolderState } from './push-state.ts';
import { writeRefusal } from './refusals.ts';

const CHANGES_PER_BATCH = 200;

interface Change {
  readonly position: number;
  readonly messageId: string;
}

/** Returns the server's answer for each message id that it refused. */
async function pushMessages(context: SyncContext, ids: readonly string[]): Promise<Map<string, string>> {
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
  const refusals = new Map<string, string>();

  async function attemptPush(messageIds: readonly string[], push: Promise<void>): Promise<void> {
    try {
      await push;
    } catch (error) {
      if (!hasReason(error, 'refused')) throw error;
      for (const id of messageIds) refusals.set(id, (error as Error).message);
    }
  }

  for (const message of editedMessages) {
    await attemptPush([message.id], pushContent(context, folders, message));
  }

  const copiesByFolder = groupBy(uneditedCopies, (copy) => copy.folder);
  for (const folder of folders) {
    // Each target is pushed by itself, so that a folder that takes no mail holds up no other change.
    const idsByTarget = groupBy(
      copiesByFolder[folder.id]?.map(({ id }) => id) ?? [],
      (id) => messagesById.get(id)?.folder ?? folder.id,
    );
    for (const [targetId, copyIds] of Object.entries(idsByTarget)) {
      await attemptPush(
        copyIds,
        pushFolderState(context, { folders, folder, targetId, copyIds, messagesById }),
      );
    }
  }
  return refusals;
}

/** Applies the queued changes to the server. A refused change stays queued for the next pass. */
export async function pushChanges(context: SyncContext): Promise<void> {
  let lastPosition = 0;
  let refusal: string | undefined;

  for (;;) {
    const changes = await runStatement(
      context,
      sql<Change>`select position, message_id from mail_changes
        where owner_id = ${context.ownerId} and position > ${lastPosition} order by position limit ${CHANGES_PER_BATCH}`,
    );
    const lastChange = changes.at(-1);
    if (!lastChange) break;

    const refusals = await pushMessages(context, uniq(changes.map(({ messageId }) => messageId)));
    const [refusedPositions, pushedPositions] = partition(changes, ({ messageId }) =>
      refusals.has(messageId),
    ).map((group) => group.map(({ position }) => position));
    await runStatement(
      context,
      sql`
        with pushed as (delete from mail_changes where owner_id = ${context.ownerId} and position = any(${pushedPositions}))
        update mail_changes set is_refused = true where owner_id = ${context.ownerId} and position = any(${refusedPositions})`,
    );
    refusal ??= [...refusals.values()][0];
    lastPosition = lastChange.position;
  }

  await runOwnerTransaction(context, (transaction) =>
    writeRefusal(transaction, context.ownerId, refusal ?? null),
  );
}
