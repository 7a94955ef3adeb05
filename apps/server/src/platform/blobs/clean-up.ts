import { sql } from 'kysely';

import type { WorkspaceContext } from '../platform.ts';
import { addDays } from '../time.ts';
import { listObjectKeys } from './keys.ts';
import type { BlobRow } from './tables.ts';

const RETENTION_DAYS = 1;
const BATCH_SIZE = 200;

const IS_REFERENCED = sql`exists (select from blob_references where blob_id = blobs.id)`;

/** Deletes the blobs, complete or not, that no row has held for `RETENTION_DAYS`. */
export async function deleteUnreferencedBlobs({ platform, workspaceId }: WorkspaceContext): Promise<void> {
  const { database, ports } = platform;
  const cutoff = addDays(ports.getCurrentTime().toISOString(), -RETENTION_DAYS);

  /** The rows stay locked until their objects are deleted, and the foreign key refuses a reference to them. */
  function deleteBatch(): Promise<number> {
    return database.writeTables(workspaceId, async (connection) => {
      const blobs = await connection.query(sql<BlobRow>`
        delete from blobs where id = any(array(
          select id from blobs where released_at < ${cutoff} and not ${IS_REFERENCED}
          limit ${BATCH_SIZE} for update skip locked))
        returning *`);
      await ports.blobStore.deleteObjects(blobs.flatMap(listObjectKeys));
      return blobs.length;
    });
  }

  await database.queryWorkspace(
    workspaceId,
    sql`update blobs set released_at = null where released_at < ${cutoff} and ${IS_REFERENCED}`,
  );

  let deletedCount: number;
  do {
    deletedCount = await deleteBatch();
  } while (deletedCount === BATCH_SIZE);
}
