import { z } from 'zod';

import { attachmentSchema } from '../attachments/attachment.ts';
import { restrictToUsers } from '../engine/access.ts';
import { isEmailAddress } from '../engine/addresses.ts';
import { idField, timestampField } from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { getDisplayName, getAddressKey } from './addresses.ts';

export const MAIL = 'mail';
/** In the order of the folder list. */
export const FOLDER_ROLES = ['inbox', 'drafts', 'sent', 'archive', 'junk', 'trash'] as const;
const CONNECTION_FAILURES = ['wrong_password', 'connection_limit', 'unreachable', 'insecure'] as const;

export type FolderRole = (typeof FOLDER_ROLES)[number];
export type ConnectionFailure = (typeof CONNECTION_FAILURES)[number];

/** It has its owner's id. */
export const mailAccountKind = defineKind({
  name: 'mailAccount',
  collection: 'mailAccounts',
  module: MAIL,
  schema: z.object({
    id: idField,
    address: z.string(),
    username: z.string(),
    signature: z.string(),
    status: z.enum(['syncing', 'ready', 'disconnected', ...CONNECTION_FAILURES]),
    /** The number of messages that are still to be downloaded. */
    pendingCount: z.int(),
    /** The mail server's answer to a change that it refuses, for as long as that change is retried. */
    refusal: z.string().nullable(),
    connectedAt: timestampField,
  }),
  keyTypes: ['user'],
  getAccess: (account) => restrictToUsers(account.id),
});

export const mailFolderKind = defineKind({
  name: 'mailFolder',
  collection: 'mailFolders',
  module: MAIL,
  schema: z.object({
    id: idField,
    ownerId: idField,
    /** As the IMAP server spells it. */
    path: z.string(),
    name: z.string(),
    role: z.enum(FOLDER_ROLES).nullable(),
    totalCount: z.int(),
    unreadCount: z.int(),
  }),
  keyTypes: ['user'],
  getAccess: (folder) => restrictToUsers(folder.ownerId),
});

/** What a list shows of a message. */
export const mailSummarySchema = z.object({
  id: idField,
  /** The id of a `mailFolder`. */
  folder: idField,
  threadId: idField,
  /** `Name <address>` or a bare address, like each recipient. */
  from: z.string(),
  to: z.array(z.string()),
  subject: z.string(),
  preview: z.string(),
  /** Images that the body shows do not count. */
  hasAttachments: z.boolean(),
  isDraft: z.boolean(),
  isRead: z.boolean(),
  isStarred: z.boolean(),
  /** `unknown`: the SMTP server may have accepted it. `partial`: it refused some recipients. */
  sendState: z.enum(['queued', 'sending', 'failed', 'unknown', 'partial']).nullable(),
  receivedAt: timestampField,
});

/** A copy of the HTML mail that a draft answers or forwards, which outlives that mail. */
const quoteSchema = z.object({
  id: idField,
  html: z.string(),
  text: z.string(),
  images: z.array(attachmentSchema),
});

export const mailMessageKind = defineKind({
  name: 'mailMessage',
  collection: 'mailMessages',
  module: MAIL,
  schema: mailSummarySchema.extend({
    ownerId: idField,
    cc: z.array(z.string()),
    bcc: z.array(z.string()),
    replyTo: z.array(z.string()),
    /** Sanitised. It is empty for a draft and for a plain-text message. */
    html: z.string(),
    /** For a message written here, its Markdown source. */
    text: z.string(),
    attachments: z.array(attachmentSchema),
    /** It follows a draft's text, and becomes part of the body when the draft is sent. */
    quote: quoteSchema.nullable(),
    hasInvitation: z.boolean(),
    /** The message exceeds a limit or could not be parsed, so only the mail server has all of it. */
    isIncomplete: z.boolean(),
    /** The Message-ID header, with its angle brackets. */
    internetId: z.string(),
    /** The `internetId` of each ancestor, from the thread's root to the parent. */
    ancestorIds: z.array(z.string()),
    /** Counts the edits made here. It is 0 for a downloaded message. */
    revision: z.int(),
    sendDetail: z.string(),
  }),
  paging: { partitionBy: 'folder', orderBy: 'receivedAt', cacheLimit: 200, dependsOnKey: () => false },
  getAccess: (message) => restrictToUsers(message.ownerId),
  getAttachments: ({ attachments, quote }) => [...attachments, ...(quote?.images ?? [])],
  getSearchText: ({ subject, from, to, cc, attachments, text }) => ({
    title: subject || from,
    body: [from, ...to, ...cc, ...attachments.map(({ name }) => name), text].join('\n'),
  }),
  getSearchFacets: ({ receivedAt, threadId, from, to, cc, preview }) => ({
    at: receivedAt,
    preview: `${getDisplayName(from)}: ${preview}`,
    threadId,
    addresses: [from, ...to, ...cc].map(getAddressKey).filter(isEmailAddress),
  }),
});

export type MailAccount = RowOf<typeof mailAccountKind>;
export type MailFolder = RowOf<typeof mailFolderKind>;
export type MailMessage = RowOf<typeof mailMessageKind>;
export type MailQuote = z.infer<typeof quoteSchema>;
export type MailSummary = z.infer<typeof mailSummarySchema>;

/** Independent of the folder's path, so that a device can address a folder that the server has yet to create. */
export function getRoleFolderId(ownerId: string, role: FolderRole): string {
  return deriveId(mailFolderKind.name, ownerId, 'role', role);
}

export function getThreadId(ownerId: string, internetId: string, ancestorIds: readonly string[]): string {
  return deriveId('mailThread', ownerId, ancestorIds[0] ?? internetId);
}
