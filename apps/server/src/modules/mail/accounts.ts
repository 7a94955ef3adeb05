import { createFieldError, ProblemError } from '@atrium/domain/engine/problem';
import { insertRow, upsertRow } from '@atrium/domain/engine/writes';
import { isValidAddress } from '@atrium/domain/mail/addresses';
import { mailConnection } from '@atrium/domain/mail/connection';
import { describeFailure } from '@atrium/domain/mail/failures';
import { connectMailbox, connectUserMailbox, disconnectMailbox } from '@atrium/domain/mail/requests';
import {
  FOLDER_ROLES,
  type FolderRole,
  getRoleFolderId,
  mailAccountKind,
  type MailFolder,
  mailFolderKind,
} from '@atrium/domain/mail/rows';
import { userDisabled, userEnabled } from '@atrium/domain/organisation/events';
import { userKind } from '@atrium/domain/organisation/rows';
import { capitalize, noop } from 'es-toolkit';

import { handleRequest, type RequestContext } from '#platform/commands/requests';
import { readConnection } from '#platform/connections/store';
import { buildPublishStatement } from '#platform/db/channels';
import { defineListener } from '#platform/jobs/job';
import type { WorkspaceContext } from '#platform/platform';
import type { Transaction } from '#platform/rows/transaction';
import type { Mailbox, MailLogin } from '#ports/mailbox';

import { getConnectionFailure } from './failures.ts';
import { deleteLogin, LOGINS_TOPIC, writeLogin } from './logins.ts';
import { writeStatus } from './owner.ts';

function buildRoleFolder(ownerId: string, role: FolderRole): MailFolder {
  const path = role === 'inbox' ? 'INBOX' : capitalize(role);
  return {
    id: getRoleFolderId(ownerId, role),
    ownerId,
    path,
    name: path,
    role,
    totalCount: 0,
    unreadCount: 0,
  };
}

/** Creates the account with its standard folders, or updates its login name. */
export async function writeAccount(
  transaction: Transaction,
  ownerId: string,
  username: string,
): Promise<void> {
  const [user, account] = await transaction.read(
    (rows) => [rows.get(userKind, ownerId), rows.find(mailAccountKind, ownerId)] as const,
  );

  await transaction.write([
    upsertRow(mailAccountKind, {
      id: ownerId,
      signature: '',
      connectedAt: transaction.now,
      ...account,
      username,
      address: isValidAddress(username) ? username : user.email,
      status: 'syncing',
      pendingCount: 0,
      refusal: null,
    }),
    ...(account ? [] : FOLDER_ROLES.map((role) => insertRow(mailFolderKind, buildRoleFolder(ownerId, role)))),
  ]);
}

async function verifyLogin(mailbox: Mailbox, login: MailLogin): Promise<void> {
  try {
    (await mailbox.openSession(login, noop)).close();
  } catch (error) {
    const failure = getConnectionFailure(error);
    throw failure === 'wrong_password'
      ? createFieldError('invalid_input', 'password', describeFailure(failure))
      : new ProblemError('conflict', describeFailure(failure));
  }
}

async function connectAccount(
  {
    platform,
    viewer: { workspaceId },
    input,
    runTransaction,
  }: RequestContext<{ username: string; password: string }>,
  ownerId: string,
): Promise<Record<string, never>> {
  const servers = await readConnection(platform, workspaceId, mailConnection);
  if (!servers) throw new ProblemError('conflict', 'Your administrator has not set up the mail servers yet.');

  const login = { servers, username: input.username, password: input.password };
  await verifyLogin(platform.ports.mailbox, login);
  await runTransaction(async (transaction) => {
    await writeAccount(transaction, ownerId, login.username);
    await writeLogin({ platform, workspaceId, ownerId }, transaction, login);
  });
  return {};
}

export const accountHandlers = [
  handleRequest(connectMailbox, (context) => connectAccount(context, context.viewer.userId)),
  handleRequest(connectUserMailbox, (context) => connectAccount(context, context.input.id)),
  handleRequest(disconnectMailbox, ({ viewer, runTransaction }) =>
    runTransaction(async (transaction) => {
      await writeStatus(transaction, viewer.userId, 'disconnected');
      await deleteLogin(transaction, viewer.userId);
      return {};
    }),
  ),
];

async function refreshWatchers({ platform, workspaceId }: WorkspaceContext): Promise<void> {
  await platform.database.query(buildPublishStatement(LOGINS_TOPIC, workspaceId));
}

export const accountListeners = [
  defineListener('mail.stopSync', userDisabled, refreshWatchers),
  defineListener('mail.resumeSync', userEnabled, refreshWatchers),
];
