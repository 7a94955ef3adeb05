import { createFieldError, ProblemError } from '@atrium/domain/engine/problem';
import { describeFailure } from '@atrium/domain/mail/failures';
import {
  createMailFolder,
  deleteMailFolder,
  renameMailFolder,
  splitFolderName,
} from '@atrium/domain/mail/requests';
import { type MailFolder, mailFolderKind } from '@atrium/domain/mail/rows';
import { noop } from 'es-toolkit';

import { handleRequest, type RequestContext } from '#platform/commands/requests';
import { buildPublishStatement } from '#platform/db/channels';
import { MailboxError, type MailboxSession } from '#ports/mailbox';

import { getConnectionFailure } from './failures.ts';
import { findLogin } from './logins.ts';
import { getOwnerContext, readOwnerRows } from './owner.ts';
import { CHANGES_TOPIC } from './sync/changes.ts';

function describeError(error: MailboxError): string {
  return error.reason === 'refused'
    ? `The mail server refused this: ${error.message}`
    : describeFailure(getConnectionFailure(error));
}

/** Uses a connection of its own, so that the caller gets the mail server's answer. The watcher then pulls the result. */
async function changeFolders(
  request: RequestContext<unknown>,
  change: (session: MailboxSession) => Promise<void>,
): Promise<Record<string, never>> {
  const { platform, viewer } = request;
  const login = await findLogin(getOwnerContext(request));
  if (!login) throw new ProblemError('conflict', describeFailure('disconnected'));

  try {
    const session = await platform.ports.mailbox.openSession(login, noop);
    await change(session).finally(() => session.close());
  } catch (error) {
    throw error instanceof MailboxError ? new ProblemError('conflict', describeError(error)) : error;
  }
  await platform.database.query(buildPublishStatement(CHANGES_TOPIC, viewer.userId));
  return {};
}

async function assertUnusedName(session: MailboxSession, name: string): Promise<void> {
  const fullName = splitFolderName(name).join(' / ');

  if ((await session.listFolders()).some((folder) => folder.name === fullName)) {
    throw createFieldError('conflict', 'name', 'A folder with this name exists.');
  }
}

async function readCustomFolder(request: RequestContext<{ id: string }>): Promise<MailFolder> {
  const folder = await readOwnerRows(getOwnerContext(request), (rows) =>
    rows.get(mailFolderKind, request.input.id),
  );
  if (folder.role !== null) {
    throw new ProblemError('conflict', 'A standard folder cannot be renamed or deleted.');
  }
  return folder;
}

export const folderHandlers = [
  handleRequest(createMailFolder, (request) =>
    changeFolders(request, async (session) => {
      await assertUnusedName(session, request.input.name);
      await session.createFolder(splitFolderName(request.input.name));
    }),
  ),

  handleRequest(renameMailFolder, async (request) => {
    const { path } = await readCustomFolder(request);

    return changeFolders(request, async (session) => {
      await assertUnusedName(session, request.input.name);
      await session.renameFolder(path, splitFolderName(request.input.name));
    });
  }),

  handleRequest(deleteMailFolder, async (request) => {
    const { path, name, totalCount } = await readCustomFolder(request);

    return changeFolders(request, async (session) => {
      // Some servers delete subfolders with their parent.
      const hasSubfolders = (await session.listFolders()).some((folder) =>
        folder.name.startsWith(`${name} / `),
      );
      const uids = await (await session.openFolder(path)).listUids();
      if (hasSubfolders || totalCount > 0 || uids.length > 0) {
        throw new ProblemError('conflict', 'Move or delete the mail and the folders in this folder first.');
      }
      await session.deleteFolder(path);
    });
  }),
];
