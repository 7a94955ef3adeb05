import { hash } from 'node:crypto';

import { createId } from '@atrium/domain/engine/ids';
import type { MailMessage } from '@atrium/domain/mail/rows';
import { difference } from 'es-toolkit';
import { sql } from 'kysely';

import type { OpenFolder } from '#ports/mailbox';

import { buildSource } from '../mime/build.ts';
import { enqueueChanges } from './changes.ts';
import { runStatement, type SyncContext } from './context.ts';
import { buildCopyUpsert } from './copies.ts';
import { ensureFolder, type ListedFolder, openFolder } from './folders.ts';

/** Finds a copy of `message` in its folder that no row stands for yet. */
async function findUnclaimedUid(
  context: SyncContext,
  remote: OpenFolder,
  message: MailMessage,
): Promise<number | undefined> {
  const uids = await remote.listUids(message.internetId);
  const claimed = await runStatement(
    context,
    sql<{ uid: number }>`select uid from mail_copies where folder = ${message.folder} and uid = any(${uids})`,
  );

  return difference(
    uids,
    claimed.map(({ uid }) => uid),
  ).at(-1);
}

/** Stores a draft or a sent mail on the server, and then queues the deletion of its previous revision. */
export async function pushContent(
  context: SyncContext,
  folders: readonly ListedFolder[],
  message: MailMessage,
): Promise<void> {
  const { id, ownerId, folder, isRead, isStarred, isDraft, revision, receivedAt } = message;
  const remote = await openFolder(context, await ensureFolder(context, folders, folder));
  const source = await buildSource(context, message);

  // Some SMTP servers file a copy of what they send.
  const filedUid = isDraft ? undefined : await findUnclaimedUid(context, remote, message);
  const uid =
    filedUid ??
    (await remote.appendMessage({ source, isRead, isStarred, isDraft, receivedAt })) ??
    (await findUnclaimedUid(context, remote, message)) ??
    null;

  await context.platform.database.writeTables(context.workspaceId, async (connection) => {
    // Under an id that no row has, the previous copy reads as a deleted message.
    const outdatedCopies = await connection.query(
      sql<{
        id: string;
        ownerId: string;
      }>`update mail_copies set id = ${createId()} where id = ${id} returning id, owner_id`,
    );
    for (const copy of outdatedCopies) await enqueueChanges(connection, copy.ownerId, [copy.id]);

    await connection.query(
      buildCopyUpsert([
        { id, ownerId, folder, uid, isRead, isStarred, revision, sourceHash: hash('sha256', source) },
      ]),
    );
  });
}
