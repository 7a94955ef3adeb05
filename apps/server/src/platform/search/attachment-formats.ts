import type { Attachment } from '@atrium/domain/attachments/attachment';
import type { Row, RowKind } from '@atrium/domain/engine/kind';

export type TextFormat = 'pdf' | 'word' | 'plain';

/** Mail programs often send `application/octet-stream`, so the extension counts too. */
export function findTextFormat({ name, mime }: Attachment): TextFormat | undefined {
  if (mime === 'application/pdf' || /\.pdf$/i.test(name)) return 'pdf';
  if (mime.endsWith('wordprocessingml.document') || /\.docx$/i.test(name)) return 'word';
  if (/^text\/(plain|markdown|csv)\b/.test(mime) || /\.(txt|md|csv|tsv|log)$/i.test(name)) return 'plain';
  return undefined;
}

export function listTextAttachments(kind: RowKind, row: Row): Attachment[] {
  return (
    kind.getAttachments?.(row).filter((attachment) => attachment.size > 0 && findTextFormat(attachment)) ?? []
  );
}
