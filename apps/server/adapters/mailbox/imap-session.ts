import type { MailServers } from '@atrium/domain/mail/connection';
import type { ConnectionFailure, FolderRole } from '@atrium/domain/mail/rows';
import { ImapFlow, type ImapFlowError, type ListResponse } from 'imapflow';

import { MailboxError, type MailboxSession, type MailLogin, type RemoteFolder } from '#ports/mailbox';

import { openImapFolder, requireSuccess } from './imap-folder.ts';
import { buildTlsOptions, CONNECTION_TIMEOUT_MS, isTlsError } from './tls-options.ts';

/** imapflow's default would hide new mail for 15 seconds after each command. */
const AUTO_IDLE_DELAY_MS = 100;
/** Restarts IDLE, and is the NOOP interval on a server without it. */
const MAX_IDLE_MS = 30_000;
const STATUS_QUERY = { uidValidity: true, uidNext: true, messages: true, unseen: true, highestModseq: true };

const ROLES_BY_SPECIAL_USE: Record<string, FolderRole> = {
  '\\Inbox': 'inbox',
  '\\Drafts': 'drafts',
  '\\Sent': 'sent',
  '\\Archive': 'archive',
  '\\Junk': 'junk',
  '\\Trash': 'trash',
};

/** `\All` and `\Flagged` are views that repeat the messages of other folders. */
const SKIPPED_FOLDER_FLAGS = ['\\Noselect', '\\NonExistent', '\\All', '\\Flagged'];

function classifyFailure(error: ImapFlowError): ConnectionFailure {
  // Dovecot reports its connection limit as a failed login.
  if (error.serverResponseCode === 'LIMIT') return 'connection_limit';
  if (error.serverResponseCode === 'UNAVAILABLE') return 'unreachable';
  if (error.authenticationFailed && !error.code) return 'wrong_password';

  return error.tlsFailed || isTlsError(error) ? 'insecure' : 'unreachable';
}

async function connectClient(servers: MailServers, auth?: { user: string; pass: string }): Promise<ImapFlow> {
  const client = new ImapFlow({
    host: servers.imapHost,
    port: servers.imapPort,
    ...(servers.imapSecurity === 'tls' ? { secure: true } : { secure: false, doSTARTTLS: true }),
    tls: buildTlsOptions(servers),
    auth,
    logger: false,
    disableCompression: true,
    autoIdleDelay: AUTO_IDLE_DELAY_MS,
    maxIdleTime: MAX_IDLE_MS,
    connectionTimeout: CONNECTION_TIMEOUT_MS,
  });
  client.on('error', () => client.close());

  await client.connect().catch((error: ImapFlowError) => {
    client.close();
    throw new MailboxError(classifyFailure(error), `IMAP: ${error.responseText ?? error.message}`);
  });
  return client;
}

function toRemoteFolder({ path, parent, name, specialUse = '', status }: ListResponse): RemoteFolder {
  return {
    path,
    name: [...parent.filter((segment) => segment !== 'INBOX'), name].join(' / '),
    role: ROLES_BY_SPECIAL_USE[specialUse] ?? null,
    version: [
      status?.uidValidity,
      status?.uidNext,
      status?.messages,
      status?.unseen,
      status?.highestModseq,
    ].join(),
  };
}

export async function checkImapServer(servers: MailServers): Promise<void> {
  try {
    (await connectClient(servers)).close();
  } catch (error) {
    // Without credentials, imapflow stops at the login, which follows the TLS handshake.
    if (!(error instanceof MailboxError && error.reason === 'wrong_password')) throw error;
  }
}

export async function openImapSession(
  { servers, username, password }: MailLogin,
  onChange: () => void,
): Promise<MailboxSession> {
  const client = await connectClient(servers, { user: username, pass: password });
  client.on('exists', onChange).on('expunge', onChange).on('flags', onChange).on('close', onChange);

  return {
    async listFolders() {
      const folders = await requireSuccess(client, client.list({ statusQuery: STATUS_QUERY }));
      return folders
        .filter(({ flags }) => !SKIPPED_FOLDER_FLAGS.some((flag) => flags.has(flag)))
        .map(toRemoteFolder);
    },
    async createFolder(path) {
      await requireSuccess(client, client.mailboxCreate(path));
    },
    async renameFolder(path, newPath) {
      await requireSuccess(client, client.mailboxRename(path, newPath));
    },
    async deleteFolder(path) {
      await requireSuccess(client, client.mailboxDelete(path));
    },
    openFolder: (path) => openImapFolder(client, path),
    close: () => client.close(),
  };
}
