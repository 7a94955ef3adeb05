import { updateRow } from '@atrium/domain/engine/writes';
import { undoRefusedChanges } from '@atrium/domain/mail/requests';
import { mailAccountKind, mailMessageKind } from '@atrium/domain/mail/rows';
import { sql } from 'kysely';

import { handleRequest } from '#platform/commands/requests';
import { buildPublishStatement } from '#platform/db/channels';
import type { Transaction } from '#platform/rows/transaction';

import { getOwnerContext, runOwnerTransaction, writeMessages } from '../owner.ts';
import { CHANGES_TOPIC } from './changes.ts';
import { buildCopyDelete, type Copy } from './copies.ts';

export async function writeRefusal(
  transaction: Transaction,
  ownerId: string,
  refusal: string | null,
): Promise<void> {
  const account = await transaction.read((rows) => rows.get(mailAccountKind, ownerId));
  // Servers put timings into their answers, so a retry does not replace the first one.
  if ((account.refusal === null) === (refusal === null)) return;

  await transaction.write([updateRow(mailAccountKind, ownerId, { refusal })]);
}

/** Content that was written here and could not be stored keeps its row as it is. */
async function restoreCopies(transaction: Transaction, copies: readonly Copy[]): Promise<void> {
  const entries = await transaction.read((rows) =>
    copies.map((copy) => ({ copy, previous: rows.find(mailMessageKind, copy.id) })),
  );
  await writeMessages(
    transaction,
    entries.flatMap(({ copy: { ownerId, revision, folder, isRead, isStarred }, previous }) =>
      previous?.ownerId === ownerId && previous.revision === revision
        ? { previous, next: { ...previous, folder, isRead, isStarred } }
        : [],
    ),
  );

  // Without its copy, a message that was deleted here is downloaded again.
  const deletedCopies = entries.filter(({ previous }) => !previous).map(({ copy }) => copy);
  await transaction.query(buildCopyDelete(deletedCopies));
  await transaction.query(
    sql`update mail_cursors set version = null where folder = any(${deletedCopies.map(({ folder }) => folder)})`,
  );
}

export const undoRefusedChangesHandler = handleRequest(undoRefusedChanges, (request) => {
  const ownerId = request.viewer.userId;

  return runOwnerTransaction(getOwnerContext(request), async (transaction) => {
    const copies = await transaction.query(sql<Copy>`
      with refused as (delete from mail_changes where owner_id = ${ownerId} and is_refused returning message_id)
      select * from mail_copies
      where owner_id = ${ownerId} and uid is not null and id in (select message_id from refused)`);

    await restoreCopies(transaction, copies);
    await writeRefusal(transaction, ownerId, null);
    await transaction.query(buildPublishStatement(CHANGES_TOPIC, ownerId));
    return {};
  });
});
