import type { RowReader } from '@atrium/domain/engine/row-reader';
import { updateRow } from '@atrium/domain/engine/writes';
import { type MessageChange, planMessageWrites } from '@atrium/domain/mail/message-writes';
import { MAIL, type MailAccount, mailAccountKind } from '@atrium/domain/mail/rows';

import type { RequestContext } from '#platform/commands/requests';
import type { WorkspaceContext } from '#platform/platform';
import type { Transaction } from '#platform/rows/transaction';

export interface OwnerContext extends WorkspaceContext {
  readonly ownerId: string;
}

export function getOwnerContext({ platform, viewer }: RequestContext<unknown>): OwnerContext {
  return { platform, workspaceId: viewer.workspaceId, ownerId: viewer.userId };
}

/** Excludes the owner's commands, which have the same batch key. */
export function runOwnerTransaction<TResult>(
  { platform, workspaceId, ownerId }: OwnerContext,
  work: (transaction: Transaction) => Promise<TResult>,
): Promise<TResult> {
  return platform.runTransaction({ workspaceId, module: MAIL, batchKey: ownerId }, work);
}

export function readOwnerRows<TResult>(
  context: OwnerContext,
  select: (rows: RowReader) => TResult,
): Promise<TResult> {
  return runOwnerTransaction(context, (transaction) => transaction.read(select));
}

export async function writeMessages(
  transaction: Transaction,
  changes: readonly MessageChange[],
): Promise<void> {
  await transaction.write(await transaction.read((rows) => planMessageWrites(rows, changes)));
}

/** Only a new login ends `disconnected`, so a sync that is still stopping cannot overwrite it. */
export async function writeStatus(
  transaction: Transaction,
  ownerId: string,
  status: MailAccount['status'],
  pendingCount = 0,
): Promise<void> {
  const account = await transaction.read((rows) => rows.get(mailAccountKind, ownerId));
  const isUnchanged = account.status === status && account.pendingCount === pendingCount;
  if (isUnchanged || account.status === 'disconnected') return;

  await transaction.write([updateRow(mailAccountKind, ownerId, { status, pendingCount })]);
}
