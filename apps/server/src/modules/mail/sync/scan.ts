import { isBeingSent } from '@atrium/domain/mail/commands';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import { chunk, difference } from 'es-toolkit';
import { sql } from 'kysely';

import type { Transaction } from '#platform/rows/transaction';
import type { RemoteFlags } from '#ports/mailbox';

import { runOwnerTransaction, writeMessages } from '../owner.ts';
import { runStatement, type SyncContext } from './context.ts';
import { buildCopyDelete, buildCopyUpsert, type Copy, type Cursor, mergeRemoteState } from './copies.ts';
import { type ListedFolder, openFolder } from './folders.ts';

const MESSAGES_PER_TRANSACTION = 100;

export interface CopyUpdate {
  readonly base: Copy;
  readonly remote: Copy;
}

/** Stores the server's state of known messages, and merges it into their rows. */
export async function applyCopyUpdates(
  transaction: Transaction,
  updates: readonly CopyUpdate[],
): Promise<void> {
  if (updates.length === 0) return;

  const changes = await transaction.read((rows) =>
    updates.flatMap(({ base, remote }) => {
      const previous = rows.find(mailMessageKind, base.id);
      return previous ? { previous, next: mergeRemoteState(previous, base, remote) } : [];
    }),
  );
  await writeMessages(transaction, changes);
  await transaction.query(buildCopyUpsert(updates.map(({ remote }) => remote)));
}

async function pullFlags(
  context: SyncContext,
  folderId: string,
  remoteFlags: readonly RemoteFlags[],
): Promise<void> {
  const flagsByUid = new Map<number | null, RemoteFlags>(remoteFlags.map((flags) => [flags.uid, flags]));
  const changedCopies = await runStatement(
    context,
    sql<Copy>`
      select mail_copies.* from mail_copies
      join json_to_recordset(${JSON.stringify([...flagsByUid.values()])}) as remote(uid bigint, "isRead" boolean, "isStarred" boolean) using (uid)
      where folder = ${folderId} and (is_read, is_starred) <> ("isRead", "isStarred")`,
  );

  for (const copies of chunk(changedCopies, MESSAGES_PER_TRANSACTION)) {
    const updates = copies.map((base) => ({ base, remote: { ...base, ...flagsByUid.get(base.uid) } }));
    await runOwnerTransaction(context, (transaction) => applyCopyUpdates(transaction, updates));
  }
}

/** Pulls a folder's flags, and detaches the messages that left it. Returns the UIDs to download, newest first. */
export async function scanFolder(context: SyncContext, folder: ListedFolder): Promise<number[]> {
  const remote = await openFolder(context, folder);
  const remoteUids = await remote.listUids();
  const copies = await runStatement(
    context,
    sql<{ uid: number }>`select uid from mail_copies where folder = ${folder.id} and uid is not null`,
  );
  const knownUids = copies.map(({ uid }) => uid);

  if (knownUids.length > 0) {
    const [cursor] = await runStatement(
      context,
      sql<Cursor>`select * from mail_cursors where folder = ${folder.id}`,
    );
    await pullFlags(context, folder.id, await remote.listFlags(remote.modseq && (cursor?.modseq ?? null)));
    await runStatement(
      context,
      sql`update mail_copies set uid = null where folder = ${folder.id} and uid = any(${difference(knownUids, remoteUids)})`,
    );
  }
  await runStatement(
    context,
    sql`update mail_cursors set modseq = ${remote.modseq}, version = null where folder = ${folder.id}`,
  );

  return difference(remoteUids, knownUids).sort((left, right) => right - left);
}

export function selectDetachedCopies(context: SyncContext): Promise<Copy[]> {
  return runStatement(
    context,
    sql<Copy>`select * from mail_copies where owner_id = ${context.ownerId} and uid is null`,
  );
}

/** Deletes the messages that were found in no folder. One with content that is not pushed yet keeps its row. */
export async function deleteDetachedMessages(context: SyncContext): Promise<void> {
  for (const copies of chunk(await selectDetachedCopies(context), MESSAGES_PER_TRANSACTION)) {
    await runOwnerTransaction(context, async (transaction) => {
      const changes = await transaction.read((rows) =>
        copies.flatMap(({ id, ownerId, revision }) => {
          const previous = rows.find(mailMessageKind, id);
          return previous?.ownerId === ownerId && previous.revision === revision && !isBeingSent(previous)
            ? { previous }
            : [];
        }),
      );
      await writeMessages(transaction, changes);
      await transaction.query(buildCopyDelete(copies));
    });
  }
}
