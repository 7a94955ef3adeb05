import { sql } from 'kysely';

import { buildPublishStatement } from '#platform/db/channels';
import type { Connection } from '#platform/db/connection';

/** Its message is the id of a user who has changes to push. */
export const CHANGES_TOPIC = 'mail/changes';

/** Makes the owner's watcher, in whichever process, compare these messages with their copies. */
export async function enqueueChanges(
  connection: Connection,
  ownerId: string,
  messageIds: readonly string[],
): Promise<void> {
  if (messageIds.length === 0) return;

  await Promise.all([
    connection.query(
      sql`insert into mail_changes (owner_id, message_id) select ${ownerId}, unnest(${messageIds}::uuid[])`,
    ),
    connection.query(buildPublishStatement(CHANGES_TOPIC, ownerId)),
  ]);
}
