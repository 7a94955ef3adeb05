import type { MailMessage } from '@atrium/domain/mail/rows';
import { partition } from 'es-toolkit';
import { sql } from 'kysely';

import { runStatement, type SyncContext } from './context.ts';
import { buildCopyDelete, buildCopyUpsert, type Copy } from './copies.ts';
import { ensureFolder, type ListedFolder, openFolder } from './folders.ts';

const FLAG_COLUMNS = [
  ['isRead', 'is_read'],
  ['isStarred', 'is_starred'],
] as const;

type AttachedCopy = Copy & { readonly uid: number };

interface FolderPush {
  readonly folders: readonly ListedFolder[];
  /** The folder that holds the copies. */
  readonly folder: ListedFolder;
  /** The folder that their messages are in now, which can be the same. */
  readonly targetId: string;
  readonly copyIds: readonly string[];
  /** A copy without an entry is deleted. */
  readonly messagesById: ReadonlyMap<string, MailMessage>;
}

function listUids(copies: readonly AttachedCopy[]): number[] {
  return copies.map(({ uid }) => uid);
}

/** Pushes the deletions, flags and moves of one folder, with one command per kind of change. */
export async function pushFolderState(
  context: SyncContext,
  { folders, folder, targetId, copyIds, messagesById }: FolderPush,
): Promise<void> {
  const target = targetId === folder.id ? undefined : await ensureFolder(context, folders, targetId);
  // Records the UID scope of the UIDs that the move returns.
  if (target) await openFolder(context, target);

  // Copies are read after opening, which can detach them. Those are queued again when they are found.
  const remote = await openFolder(context, folder);
  const selectCopies = (): Promise<AttachedCopy[]> =>
    runStatement(
      context,
      sql<AttachedCopy>`select * from mail_copies where id = any(${copyIds}) and uid is not null`,
    );
  const [keptCopies, deletedCopies] = partition(await selectCopies(), ({ id }) => messagesById.has(id));

  if (deletedCopies.length > 0) {
    await remote.deleteMessages(listUids(deletedCopies));
    await runStatement(context, buildCopyDelete(deletedCopies));
  }

  for (const [flag, column] of FLAG_COLUMNS) {
    for (const isSet of [true, false]) {
      const uids = listUids(
        keptCopies.filter((copy) => copy[flag] !== isSet && messagesById.get(copy.id)?.[flag] === isSet),
      );
      if (uids.length === 0) continue;

      await remote.setFlag(uids, flag, isSet);
      await runStatement(
        context,
        sql`update mail_copies set ${sql.id(column)} = ${isSet} where folder = ${folder.id} and uid = any(${uids})`,
      );
    }
  }

  if (!target || keptCopies.length === 0) return;

  const copies = await selectCopies();
  const newUids = await remote.moveMessages(listUids(copies), target.path);
  await runStatement(
    context,
    buildCopyUpsert(
      copies.map((copy) => ({ ...copy, folder: target.id, uid: newUids.get(copy.uid) ?? null })),
    ),
  );
}
