import type { MailServers } from '@atrium/domain/mail/connection';
import type { ConnectionFailure, FolderRole } from '@atrium/domain/mail/rows';

/** `fetchMessages` cuts a source off at this size. */
export const MAX_SOURCE_BYTES = 100 * 1024 * 1024;

export interface MailLogin {
  readonly servers: MailServers;
  readonly username: string;
  readonly password: string;
}

/** After `refused` the session is still usable. After `unconfirmed` the message may have been sent. */
export class MailboxError extends Error {
  constructor(
    readonly reason: ConnectionFailure | 'refused' | 'unconfirmed',
    message: string,
  ) {
    super(message);
    this.name = 'MailboxError';
  }
}

export interface RemoteFolder {
  readonly path: string;
  readonly name: string;
  readonly role: FolderRole | null;
  /** Changes with the folder's messages and, on a server with CONDSTORE, with their flags. */
  readonly version: string;
}

export interface MessageFlags {
  readonly isRead: boolean;
  readonly isStarred: boolean;
}

export interface RawMessage extends MessageFlags {
  readonly source: Buffer;
  readonly isDraft: boolean;
  readonly receivedAt: string;
}

export interface RemoteFlags extends MessageFlags {
  readonly uid: number;
}

export type RemoteMessage = RawMessage & RemoteFlags;

/** Valid until its session opens another folder. UIDs that do not exist are ignored. */
export interface OpenFolder {
  readonly uidValidity: string;
  /** `null` without CONDSTORE. */
  readonly modseq: string | null;
  /** With `internetId`, only the messages that have this Message-ID. */
  listUids(internetId?: string): Promise<number[]>;
  listFlags(changedSinceModseq: string | null): Promise<RemoteFlags[]>;
  /** The session takes no other call until the iteration ends. */
  fetchMessages(uids: readonly number[]): AsyncIterable<RemoteMessage>;
  setFlag(uids: readonly number[], flag: keyof MessageFlags, isSet: boolean): Promise<void>;
  /** Maps each old UID to the new one. The map is empty without UIDPLUS. */
  moveMessages(uids: readonly number[], targetPath: string): Promise<ReadonlyMap<number, number>>;
  deleteMessages(uids: readonly number[]): Promise<void>;
  /** Resolves to the new UID, or to `undefined` without UIDPLUS. */
  appendMessage(message: RawMessage): Promise<number | undefined>;
}

export interface MailboxSession {
  /** Lists the folders that can hold messages. At most one has each role. */
  listFolders(): Promise<RemoteFolder[]>;
  /** Does nothing if the folder exists. An array holds the names from the top level down. */
  createFolder(path: string | string[]): Promise<void>;
  renameFolder(path: string, newPath: string[]): Promise<void>;
  deleteFolder(path: string): Promise<void>;
  openFolder(path: string): Promise<OpenFolder>;
  close(): void;
}

export interface OutgoingMessage {
  readonly sender: string;
  readonly recipients: readonly string[];
  readonly source: Buffer;
}

/** The organisation's IMAP and SMTP servers. */
export interface Mailbox {
  /** Checks that both servers answer over verified TLS, without a login. */
  checkServers(servers: MailServers): Promise<void>;
  /** Calls `onChange` when the open folder changes or the connection ends. */
  openSession(login: MailLogin, onChange: () => void): Promise<MailboxSession>;
  /** Resolves if the server accepted at least one recipient. */
  sendMessage(login: MailLogin, message: OutgoingMessage): Promise<{ refusedRecipients: string[] }>;
}
