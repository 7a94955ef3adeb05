import type { MailMessage } from '@atrium/domain/mail/rows';
import { sql } from 'kysely';

import type { Statement } from '#platform/db/connection';

/** The fields that both a user here and another IMAP client can change. */
type SharedState = Pick<MailMessage, 'folder' | 'isRead' | 'isStarred'>;

/** The last known state on the IMAP server of the message with this `id`. */
export interface Copy extends SharedState {
  readonly id: string;
  readonly ownerId: string;
  /** `null` while detached: the message left its folder, and `sourceHash` may find it in another. */
  readonly uid: number | null;
  readonly revision: number;
  readonly sourceHash: string;
}

export interface Cursor {
  readonly folder: string;
  readonly ownerId: string;
  readonly uidScope: string;
  readonly modseq: string | null;
  /** The folder's version when it was last synced completely. */
  readonly version: string | null;
}

declare module '#platform/db/tables' {
  interface Tables {
    mailCopies: WorkspaceColumn & Copy;
    mailCursors: WorkspaceColumn & Cursor;
  }
}

export function buildCopyUpsert(copies: readonly Copy[]): Statement {
  return sql`
    insert into mail_copies (id, owner_id, folder, uid, is_read, is_starred, revision, source_hash)
    select * from json_to_recordset(${JSON.stringify(copies)}) as item(
      id uuid, "ownerId" uuid, folder uuid, uid bigint, "isRead" boolean, "isStarred" boolean, revision bigint, "sourceHash" text)
    on conflict (id) do update set folder = excluded.folder, uid = excluded.uid, is_read = excluded.is_read,
      is_starred = excluded.is_starred, revision = excluded.revision, source_hash = excluded.source_hash`;
}

export function buildCopyDelete(copies: readonly Copy[]): Statement {
  return sql`delete from mail_copies where id = any(${copies.map(({ id }) => id)})`;
}

/** A three-way merge: a field that differs from `base` was changed here, and keeps its value until it is pushed. */
export function mergeRemoteState(message: MailMessage, base: SharedState, remote: SharedState): MailMessage {
  return {
    ...message,
    folder: message.folder === base.folder ? remote.folder : message.folder,
    isRead: message.isRead === base.isRead ? remote.isRead : message.isRead,
    isStarred: message.isStarred === base.isStarred ? remote.isStarred : message.isStarred,
  };
}
