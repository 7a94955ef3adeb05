import { getOrCreate } from '../engine/collections.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { sliceText, truncateText } from '../engine/text.ts';
import { deleteRow, insertRow, updateRow, type Write } from '../engine/writes.ts';
import { mailFolderKind, type MailMessage, mailMessageKind } from './rows.ts';

const PREVIEW_LENGTH = 160;
const QUOTED_LINE = /^>.*$/gm;

/** `previous` is missing for an insert, and `next` for a delete. */
export interface MessageChange {
  readonly previous?: MailMessage | undefined;
  readonly next?: MailMessage;
}

export function buildPreview(text: string): string {
  return truncateText(
    sliceText(text, 20 * PREVIEW_LENGTH)
      .replace(QUOTED_LINE, '')
      .trim(),
    PREVIEW_LENGTH,
  );
}

function planRowWrite({ previous, next }: MessageChange): Write[] {
  if (next) return [previous ? updateRow(mailMessageKind, next.id, next) : insertRow(mailMessageKind, next)];
  return previous ? [deleteRow(mailMessageKind, previous.id)] : [];
}

/** Writes messages together with their folders' counts. `changes` holds each message at most once. */
export function planMessageWrites(rows: RowReader, changes: readonly MessageChange[]): Write[] {
  const deltasByFolder = new Map<string, { total: number; unread: number }>();

  function countMessage(message: MailMessage | undefined, sign: 1 | -1): void {
    if (!message) return;

    const delta = getOrCreate(deltasByFolder, message.folder, () => ({ total: 0, unread: 0 }));
    delta.total += sign;
    if (!message.isRead) delta.unread += sign;
  }

  for (const { previous, next } of changes) {
    countMessage(previous, -1);
    countMessage(next, 1);
  }

  const folderWrites = [...deltasByFolder].flatMap(([id, { total, unread }]) => {
    const folder = rows.find(mailFolderKind, id);
    if (!folder || (total === 0 && unread === 0)) return [];

    return updateRow(mailFolderKind, id, {
      totalCount: folder.totalCount + total,
      unreadCount: folder.unreadCount + unread,
    });
  });
  return [...changes.flatMap(planRowWrite), ...folderWrites];
}
