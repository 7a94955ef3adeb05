import { ProblemError } from '@atrium/domain/engine/problem';
import type { UpdateObject } from 'kysely';

import { queryBuilder } from '../db/connection.ts';
import type { Tables } from '../db/tables.ts';
import type { Foundation } from '../foundation.ts';
import type { BlobRow } from './tables.ts';

/** Inserts the row, or postpones the clean-up of an identical one. It precedes the bytes, so that no object is untracked. */
export async function registerBlob(
  { database, ports }: Foundation,
  newBlob: Pick<BlobRow, 'workspaceId' | 'id' | 'uploaderId' | 'size'>,
): Promise<BlobRow> {
  const releasedAt = ports.getCurrentTime().toISOString();
  const statement = queryBuilder
    .insertInto('blobs')
    .values({ ...newBlob, releasedAt })
    .onConflict((conflict) =>
      conflict
        .columns(['workspaceId', 'id'])
        .doUpdateSet({ releasedAt })
        .whereRef('blobs.uploaderId', '=', 'excluded.uploaderId')
        .whereRef('blobs.size', '=', 'excluded.size'),
    )
    .returningAll();

  const [blob] = await database.queryWorkspace(newBlob.workspaceId, statement);
  if (!blob) throw new ProblemError('conflict', 'Another upload already has this id.');
  return blob;
}

export async function updateBlob(
  { database }: Foundation,
  { workspaceId, id }: BlobRow,
  fields: UpdateObject<Tables, 'blobs'>,
): Promise<BlobRow> {
  const [blob] = await database.queryWorkspace(
    workspaceId,
    queryBuilder.updateTable('blobs').set(fields).where('id', '=', id).returningAll(),
  );
  if (!blob) throw new ProblemError('not_found', 'The upload has expired. Start it again.');
  return blob;
}
