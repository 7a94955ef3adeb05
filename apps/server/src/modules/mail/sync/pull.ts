import { difference, sortBy } from 'es-toolkit';
import { sql } from 'kysely';

import { runOwnerTransaction, writeStatus } from '../owner.ts';
import { downloadBacklogs } from './backlog.ts';
import { runStatement, skipRefusal, type SyncContext } from './context.ts';
import type { Cursor } from './copies.ts';
import type { Batch } from './download.ts';
import { deleteUnlistedFolders, type ListedFolder, pullFolders } from './folders.ts';
import { deleteDetachedMessages, scanFolder } from './scan.ts';

interface PullOptions {
  /** Also scans the folders whose flag changes the server does not report. */
  readonly isPoll: boolean;
  /** Is asked after each batch, so that a long download gives way to new mail and to the user's changes. */
  readonly shouldYield: () => boolean;
}

async function detachUnlistedFolders(context: SyncContext, folders: readonly ListedFolder[]): Promise<void> {
  await runStatement(
    context,
    sql`
      with unlisted as (
        delete from mail_cursors where owner_id = ${context.ownerId} and folder <> all(${folders.map(({ id }) => id)}) returning folder)
      update mail_copies set uid = null where folder = any(array(select folder from unlisted))`,
  );
}

/**
 * Brings the rows up to date with the server. Resolves to `true` if the inbox was open from before the folders
 * were listed until now, so that the session reports any later change of it. Otherwise pull again.
 */
export async function pullChanges(
  context: SyncContext,
  { isPoll, shouldYield }: PullOptions,
): Promise<boolean> {
  await context.session.openFolder('INBOX');
  const folders = sortBy(await pullFolders(context), [({ role }) => Number(role !== 'inbox')]);
  await detachUnlistedFolders(context, folders);

  const cursors = await runStatement(
    context,
    sql<Cursor>`select * from mail_cursors where owner_id = ${context.ownerId}`,
  );
  const cursorsByFolder = new Map(cursors.map((cursor) => [cursor.folder, cursor]));
  const staleFolders = folders.filter(({ id, role, version }) => {
    const cursor = cursorsByFolder.get(id);
    if (context.refusedVersions.has(version) && !isPoll) return false;
    return cursor?.version !== version || (cursor.modseq === null && (isPoll || role === 'inbox'));
  });
  if (isPoll) context.refusedVersions.clear();

  const backlogs: Batch[] = [];
  for (const folder of staleFolders) {
    const uids = await skipRefusal(context, scanFolder(context, folder));
    if (uids) backlogs.push({ folder, uids });
  }

  const completeFolders = await downloadBacklogs(context, backlogs, shouldYield);
  if (!completeFolders) return false;

  for (const { version } of difference(staleFolders, completeFolders)) context.refusedVersions.add(version);
  for (const { id, version } of completeFolders) {
    await runStatement(context, sql`update mail_cursors set version = ${version} where folder = ${id}`);
  }

  // A message that moved after the folders were listed is found only by the next pull.
  const isSettled = staleFolders.every(
    ({ id, role, version }) => role === 'inbox' && cursorsByFolder.get(id)?.version === version,
  );
  if (!isSettled) return false;

  await deleteDetachedMessages(context);
  await deleteUnlistedFolders(context, folders);
  await runOwnerTransaction(context, (transaction) => writeStatus(transaction, context.ownerId, 'ready'));
  return true;
}
