import type { Attachment } from '@atrium/domain/attachments/attachment';
import { listAddedAttachments, listRemovedAttachments } from '@atrium/domain/attachments/changes';
import type { RowChange } from '@atrium/domain/engine/change-set';
import { type RawBuilder, sql } from 'kysely';

import type { Statement } from '../db/connection.ts';

function buildReferenceSelect(
  changes: readonly RowChange[],
  listAttachments: (change: RowChange) => Attachment[],
): RawBuilder<unknown> | undefined {
  const references = changes.flatMap((change) =>
    listAttachments(change).map(({ id }) => ({ blobId: id, kind: change.kind.name, rowId: change.id })),
  );
  if (references.length === 0) return undefined;

  return sql`select * from json_to_recordset(${JSON.stringify(references)}) as item("blobId" uuid, kind text, "rowId" uuid)`;
}

/** Records which rows hold which blobs. Changes that touch no attachment yield no statement. */
export function buildBlobReferenceStatements(changes: readonly RowChange[], now: string): Statement[] {
  const removed = buildReferenceSelect(changes, listRemovedAttachments);
  const added = buildReferenceSelect(changes, listAddedAttachments);

  const statements: Statement[] = [];
  if (removed) {
    statements.push(sql`
      with deleted as (delete from blob_references where (blob_id, kind, row_id) in (${removed}) returning blob_id)
      update blobs set released_at = ${now} where id = any(array(select blob_id from deleted))`);
  }
  if (added) {
    statements.push(sql`insert into blob_references (blob_id, kind, row_id) ${added} on conflict do nothing`);
  }
  return statements;
}
