import { hash } from 'node:crypto';

import type { Attachment } from '@atrium/domain/attachments/attachment';
import { createId } from '@atrium/domain/engine/ids';
import { buildPreview } from '@atrium/domain/mail/message-writes';
import { listFileAttachments } from '@atrium/domain/mail/replies';
import { getThreadId } from '@atrium/domain/mail/rows';
import { zip } from 'es-toolkit';

import { storeAttachment } from '#platform/blobs/attachments';
import { parseInSubprocess } from '#platform/subprocess';
import type { RemoteMessage } from '#ports/mailbox';

import { type ParsedMessage, parseMessages } from '../mime/parse.ts';
import type { SyncContext } from './context.ts';
import type { Copy } from './copies.ts';
import { type ListedFolder, openFolder } from './folders.ts';
import type { CopyUpdate } from './scan.ts';
import type { Download, NewMessage } from './store.ts';

const PARSER_SCRIPT = new URL('../mime/parse.process.ts', import.meta.url);
const MAX_GROUP_BYTES = 8_000_000;
const MAX_INLINE_SOURCE_BYTES = 1_000_000;

/** A screenful. So few messages are parsed sooner than a parser process starts. */
export const MAX_INLINE_MESSAGE_COUNT = 25;

export interface Batch {
  readonly folder: ListedFolder;
  readonly uids: readonly number[];
}

/** The fetched messages of a batch, or of a part of it. */
export interface SourceGroup {
  readonly folder: ListedFolder;
  readonly remotes: RemoteMessage[];
  byteCount: number;
}

interface NewSource {
  readonly remote: RemoteMessage;
  readonly copy: Copy;
}

/** Splits a batch of large messages into several groups, which bounds the memory that they take. */
export async function* fetchSourceGroups(
  context: SyncContext,
  { folder, uids }: Batch,
): AsyncGenerator<SourceGroup> {
  const remoteFolder = await openFolder(context, folder);
  let group: SourceGroup = { folder, remotes: [], byteCount: 0 };

  for await (const remote of remoteFolder.fetchMessages(uids)) {
    group.remotes.push(remote);
    group.byteCount += remote.source.length;
    if (group.byteCount < MAX_GROUP_BYTES) continue;

    yield group;
    group = { folder, remotes: [], byteCount: 0 };
  }
  if (group.remotes.length > 0) yield group;
}

function parseSources(sources: readonly Buffer[]): Promise<ParsedMessage[]> {
  const isSmall =
    sources.length <= MAX_INLINE_MESSAGE_COUNT &&
    sources.every(({ length }) => length <= MAX_INLINE_SOURCE_BYTES);
  return isSmall ? parseMessages(sources) : parseInSubprocess(PARSER_SCRIPT, sources);
}

async function buildNewMessage(
  { platform, workspaceId, ownerId }: SyncContext,
  { remote, copy }: NewSource,
  parsedMessage: ParsedMessage,
): Promise<NewMessage> {
  const { calendarText, internetId = `<${copy.id}@atrium.invalid>`, parts, ...fields } = parsedMessage;
  const attachments: Attachment[] = [];
  for (const { content, ...metadata } of parts) {
    attachments.push(await storeAttachment(platform, { workspaceId }, metadata, [content]));
  }

  return {
    copy,
    calendarText,
    message: {
      ...fields,
      attachments,
      id: copy.id,
      ownerId,
      folder: copy.folder,
      internetId,
      threadId: getThreadId(ownerId, internetId, fields.ancestorIds),
      preview: buildPreview(fields.text),
      hasAttachments: listFileAttachments({ html: fields.html, attachments }).length > 0,
      hasInvitation: calendarText !== undefined,
      isDraft: remote.isDraft,
      isRead: remote.isRead,
      isStarred: remote.isStarred,
      revision: 0,
      sendState: null,
      sendDetail: '',
      quote: null,
      receivedAt: remote.receivedAt,
    },
  };
}

/**
 * Parses a group and stores its attachments. A message with the source of a detached copy
 * takes that copy out of `detachedByHash`.
 */
export async function prepareDownload(
  context: SyncContext,
  { folder, remotes }: SourceGroup,
  detachedByHash: Record<string, Copy[]>,
): Promise<Download> {
  const foundCopies: CopyUpdate[] = [];
  const newSources: NewSource[] = [];

  for (const remote of remotes) {
    const state = { folder: folder.id, uid: remote.uid, isRead: remote.isRead, isStarred: remote.isStarred };
    const sourceHash = hash('sha256', remote.source);
    const base = detachedByHash[sourceHash]?.pop();

    if (base) {
      foundCopies.push({ base, remote: { ...base, ...state } });
    } else {
      const copy = { ...state, id: createId(), ownerId: context.ownerId, revision: 0, sourceHash };
      newSources.push({ remote, copy });
    }
  }

  const parsedMessages = await parseSources(newSources.map(({ remote }) => remote.source));
  const newMessages: NewMessage[] = [];
  for (const [source, parsedMessage] of zip(newSources, parsedMessages)) {
    newMessages.push(await buildNewMessage(context, source, parsedMessage));
  }
  return { folder, newMessages, foundCopies };
}
