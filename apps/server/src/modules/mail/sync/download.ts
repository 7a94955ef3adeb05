import { hash } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';

import { createId } from '@atrium/domain/engine/ids';
import { buildPreview } from '@atrium/domain/mail/message-writes';
import { listFileAttachments } from '@atrium/domain/mail/replies';
import { getThreadId } from '@atrium/domain/mail/rows';

import { storeAttachment } from '#platform/blobs/attachments';
import type { RemoteMessage } from '#ports/mailbox';

import { parseMessage } from '../mime/parse.ts';
import type { SyncContext } from './context.ts';
import type { Copy } from './copies.ts';
import { type ListedFolder, openFolder } from './folders.ts';
import type { Download, NewMessage } from './store.ts';

export interface Batch {
  readonly folder: ListedFolder;
  readonly uids: readonly number[];
}

async function buildNewMessage(
  context: SyncContext,
  folder: ListedFolder,
  remote: RemoteMessage,
  copy: Copy,
): Promise<NewMessage> {
  const { platform, workspaceId, ownerId } = context;
  const {
    calendarText,
    internetId = `<${copy.id}@atrium.invalid>`,
    ...content
  } = await parseMessage(remote.source, (metadata, bytes) =>
    storeAttachment(platform, { workspaceId }, metadata, [bytes]),
  );

  return {
    copy,
    calendarText,
    message: {
      ...content,
      id: copy.id,
      ownerId,
      folder: folder.id,
      internetId,
      threadId: getThreadId(ownerId, internetId, content.ancestorIds),
      preview: buildPreview(content.text),
      hasAttachments: listFileAttachments(content).length > 0,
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

/** Fetches and parses a batch. A message with the source of a detached copy takes that copy out of `detachedByHash`. */
export async function downloadBatch(
  context: SyncContext,
  { folder, uids }: Batch,
  detachedByHash: Record<string, Copy[]>,
): Promise<Download> {
  const download: Download = { folder, newMessages: [], foundCopies: [] };
  const remoteFolder = await openFolder(context, folder);

  for await (const remote of remoteFolder.fetchMessages(uids)) {
    const state = { folder: folder.id, uid: remote.uid, isRead: remote.isRead, isStarred: remote.isStarred };
    const sourceHash = hash('sha256', remote.source);
    const base = detachedByHash[sourceHash]?.pop();

    if (base) {
      download.foundCopies.push({ base, remote: { ...base, ...state } });
    } else {
      const copy = { ...state, id: createId(), ownerId: context.ownerId, revision: 0, sourceHash };
      download.newMessages.push(await buildNewMessage(context, folder, remote, copy));
    }
    // Parsing is synchronous work, so other requests get a turn after each message.
    await setImmediate();
  }
  return download;
}
