import type { LRUCache } from 'lru-cache';

import type { Statement } from '#platform/db/connection';
import type { MailboxSession, OpenFolder } from '#ports/mailbox';

import { hasReason } from '../failures.ts';
import type { OwnerContext } from '../owner.ts';

export interface SyncContext extends OwnerContext {
  readonly session: MailboxSession;
  /** Identifies the IMAP host and login. */
  readonly mailboxKey: string;
  /** The versions of folders that could not be read completely. They are tried again at the next poll. */
  readonly refusedVersions: Set<string>;
  /** Per message, across connections. An entry expires, and the message is then tried again. */
  readonly fetchFailureCounts: LRUCache<string, number>;
}

/** A stored UID names the same message only while this value stays the same. */
export function getUidScope({ mailboxKey }: SyncContext, path: string, { uidValidity }: OpenFolder): string {
  return JSON.stringify([mailboxKey, path, uidValidity]);
}

/** Runs one statement on the sync's own tables. */
export function runStatement<TRow>(
  { platform, workspaceId }: OwnerContext,
  statement: Statement<TRow>,
): Promise<TRow[]> {
  return platform.database.queryWorkspace(workspaceId, statement);
}

/** Resolves to `undefined` if the server refuses `work`, so that one folder or message stops no other. */
export async function skipRefusal<TResult>(
  { platform, ownerId }: SyncContext,
  work: Promise<TResult>,
): Promise<TResult | undefined> {
  try {
    return await work;
  } catch (error) {
    if (!hasReason(error, 'refused')) throw error;

    platform.logger.warn({ err: error, ownerId }, 'The IMAP server refused a command');
    return undefined;
  }
}
