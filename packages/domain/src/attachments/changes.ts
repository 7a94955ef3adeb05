import type { RowChange } from '../engine/change-set.ts';
import type { RowKind, RowRecord } from '../engine/kind.ts';
import type { Attachment } from './attachment.ts';

/** A changed name is the same blob. A changed size or key is a new claim, which the server must check. */
function isSameBlob(left: Attachment, right: Attachment): boolean {
  return left.id === right.id && left.size === right.size && left.storageKey === right.storageKey;
}

function subtractAttachments(
  kind: RowKind,
  record: RowRecord | undefined,
  subtractedRecord: RowRecord | undefined,
): Attachment[] {
  if (!kind.getAttachments || !record) return [];

  const subtracted = subtractedRecord ? kind.getAttachments(subtractedRecord.row) : [];
  return kind
    .getAttachments(record.row)
    .filter((attachment) => !subtracted.some((other) => isSameBlob(attachment, other)));
}

export function listAddedAttachments({ kind, previous, next }: RowChange): Attachment[] {
  return subtractAttachments(kind, next, previous);
}

export function listRemovedAttachments({ kind, previous, next }: RowChange): Attachment[] {
  return subtractAttachments(kind, previous, next);
}
