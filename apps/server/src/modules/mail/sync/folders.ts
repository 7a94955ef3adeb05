import { deriveId } from '@atrium/domain/engine/ids';
import { deleteRow, upsertRow } from '@atrium/domain/engine/writes';
import { getRoleFolderId, mailFolderKind } from '@atrium/domain/mail/rows';
import { sql } from 'kysely';

import { queryBuilder } from '#platform/db/connection';
import { MailboxError, type OpenFolder, type RemoteFolder } from '#ports/mailbox';

import { readOwnerRows, runOwnerTransaction } from '../owner.ts';
import { getUidScope, type SyncContext } from './context.ts';

export interface ListedFolder extends RemoteFolder {
  readonly id: string;
}

/** Lists the server's folders, and creates or renames their rows. */
export async function pullFolders(context: SyncContext): Promise<ListedFolder[]> {
  const { session, ownerId, mailboxKey } = context;
  const folders = (await session.listFolders()).map((folder) => ({
    ...folder,
    id: folder.role
      ? getRoleFolderId(ownerId, folder.role)
      : deriveId(mailFolderKind.name, ownerId, 'path', folder.path),
    version: JSON.stringify([mailboxKey, folder.path, folder.version]),
  }));

  await runOwnerTransaction(context, async (transaction) => {
    const storedFolders = await transaction.read((rows) => rows.list(mailFolderKind, { ownerId }));
    const storedById = new Map(storedFolders.map((folder) => [folder.id, folder]));

    await transaction.write(
      folders
        .filter(({ id, path }) => storedById.get(id)?.path !== path)
        .map(({ id, path, name, role }) =>
          upsertRow(mailFolderKind, {
            totalCount: 0,
            unreadCount: 0,
            ...storedById.get(id),
            id,
            ownerId,
            path,
            name,
            role,
          }),
        ),
    );
  });
  return folders;
}

/** Returns the folder that a message is about to enter, and creates it if the server lacks it. */
export async function ensureFolder(
  context: SyncContext,
  folders: readonly ListedFolder[],
  id: string,
): Promise<ListedFolder> {
  const listedFolder = folders.find((folder) => folder.id === id);
  if (listedFolder) return listedFolder;

  const { path } = await readOwnerRows(context, (rows) => rows.get(mailFolderKind, id));
  await context.session.createFolder(path);

  const createdFolder = (await pullFolders(context)).find((folder) => folder.id === id);
  if (!createdFolder) throw new MailboxError('refused', `The created folder "${path}" is not listed`);
  return createdFolder;
}

/** Opens a folder. If its UID scope has changed, it detaches the folder's copies, whose UIDs are then void. */
export async function openFolder(context: SyncContext, { id, path }: ListedFolder): Promise<OpenFolder> {
  const { platform, workspaceId, ownerId, session } = context;
  const remote = await session.openFolder(path);
  const cursor = { uidScope: getUidScope(context, path, remote), modseq: null, version: null };

  await platform.database.writeTables(workspaceId, async (connection) => {
    const [stored] = await connection.query(
      queryBuilder.selectFrom('mailCursors').select('uidScope').where('folder', '=', id),
    );
    if (stored?.uidScope === cursor.uidScope) return;

    await connection.query(sql`update mail_copies set uid = null where folder = ${id}`);
    await connection.query(
      queryBuilder
        .insertInto('mailCursors')
        .values({ folder: id, ownerId, ...cursor })
        .onConflict((conflict) => conflict.column('folder').doUpdateSet(cursor)),
    );
  });
  return remote;
}

/** A folder that still holds messages stays, since a pending move into it will create it again. */
export function deleteUnlistedFolders(context: SyncContext, folders: readonly ListedFolder[]): Promise<void> {
  const listedIds = new Set(folders.map(({ id }) => id));

  return runOwnerTransaction(context, async (transaction) => {
    const storedFolders = await transaction.read((rows) =>
      rows.list(mailFolderKind, { ownerId: context.ownerId }),
    );
    await transaction.write(
      storedFolders
        .filter(({ id, role, totalCount }) => !listedIds.has(id) && role === null && totalCount === 0)
        .map(({ id }) => deleteRow(mailFolderKind, id)),
    );
  });
}
