import { type Attachment, getStorageKey } from '@atrium/domain/attachments/attachment';
import type { Viewer } from '@atrium/domain/engine/access';
import { createNoAccessError, ProblemError } from '@atrium/domain/engine/problem';
import type { Registry } from '@atrium/domain/engine/registry';

import { type Connection, queryBuilder } from '../db/connection.ts';
import { selectReadableRecords } from '../rows/select.ts';

/** Returns the attachment as a row that `viewer` may read describes it, if any such row holds the blob. */
export async function findReadableAttachment(
  connection: Connection,
  registry: Registry,
  viewer: Viewer,
  blobId: string,
): Promise<Attachment | undefined> {
  const links = await connection.query(
    queryBuilder.selectFrom('blobReferences').select(['kind', 'rowId as id']).where('blobId', '=', blobId),
  );
  const records = await selectReadableRecords(connection, registry, viewer, links);

  return records
    .flatMap(({ kind, row }) => registry.getKind(kind).getAttachments?.(row) ?? [])
    .find((attachment) => attachment.id === blobId);
}

/** Refuses an attachment unless it is a complete upload of `viewer`, or a blob that they can already read. */
export async function assertAttachable(
  connection: Connection,
  registry: Registry,
  viewer: Viewer,
  { id, name, size, storageKey }: Attachment,
): Promise<void> {
  const [blob] = await connection.query(queryBuilder.selectFrom('blobs').selectAll().where('id', '=', id));
  if (!blob) throw createNoAccessError();

  if (
    blob.uploaderId !== viewer.userId &&
    !(await findReadableAttachment(connection, registry, viewer, id))
  ) {
    throw createNoAccessError();
  }
  if (!blob.isComplete) throw new ProblemError('conflict', `The upload of ${name} is not complete.`);
  if (size !== blob.size || storageKey !== getStorageKey(blob.workspaceId, id)) {
    throw new ProblemError('invalid_input', `The size or storageKey of ${name} differs from its upload.`);
  }
}
