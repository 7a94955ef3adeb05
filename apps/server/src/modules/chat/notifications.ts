import { messageSent, type SentMessage } from '@atrium/domain/chat/events';
import { getMessagePreview } from '@atrium/domain/chat/preview';
import {
  type Conversation,
  conversationKind,
  type Message,
  messageKind,
  type ReadMarker,
  readMarkerKind,
  threadMarkerKind,
} from '@atrium/domain/chat/rows';
import { isMentioned } from '@atrium/domain/chat/unread';
import { defineTranslations } from '@atrium/domain/engine/i18n';
import type { Link } from '@atrium/domain/engine/kind';
import type { RowReader } from '@atrium/domain/engine/row-reader';
import { userKind } from '@atrium/domain/organisation/rows';

import { defineListener } from '#platform/jobs/job';
import { type Notification, selectReachable, sendNotifications } from '#platform/notify/send-notifications';
import { RecordCache } from '#platform/rows/record-cache';

const t = defineTranslations('chatNotifications', {
  inGroup: '{{author}} in {{group}}',
  inThread: '{{author}} in a thread',
  inGroupThread: '{{author}} in a thread of {{group}}',
});

interface Candidate {
  readonly link: Link;
  readonly topic: Link;
  readonly recipients: readonly ReadMarker[];
}

function formatTitle(author: string, { title: group }: Conversation, { parentId }: Message): string {
  if (group) return t(parentId ? 'inGroupThread' : 'inGroup', { author, group });
  return parentId ? t('inThread', { author }) : author;
}

/** The markers of those who have yet to read the message: members, or for a reply the thread's participants. */
function listUnreadMarkers(
  rows: RowReader,
  { conversationId, parentId, sequence }: SentMessage,
): ReadMarker[] {
  if (!parentId) {
    return rows.list(readMarkerKind, { conversationId }).filter((marker) => marker.sequence < sequence);
  }

  return rows
    .list(threadMarkerKind, { parentId })
    .filter((marker) => marker.unreadCount > 0)
    .flatMap(({ memberId }) => rows.find(readMarkerKind, memberId) ?? []);
}

function buildCandidate(rows: RowReader, sentMessage: SentMessage): Candidate {
  const { id, conversationId, parentId } = sentMessage;

  return {
    link: { kind: messageKind.name, id },
    topic: parentId
      ? { kind: messageKind.name, id: parentId }
      : { kind: conversationKind.name, id: conversationId },
    recipients: listUnreadMarkers(rows, sentMessage),
  };
}

/** It returns early for a missing row, and does not throw, so that one pass finds what the whole batch lacks. */
function buildNotification(
  rows: RowReader,
  { link, topic, recipients }: Candidate,
): Notification | undefined {
  const message = rows.find(messageKind, link.id);
  if (!message || message.deletedAt) return undefined;

  const conversation = rows.find(conversationKind, message.conversationId);
  const author = rows.find(userKind, message.authorId);
  if (!conversation || !author) return undefined;

  return {
    link,
    topic,
    title: formatTitle(author.name, conversation, message),
    text: getMessagePreview(message),
    recipients: recipients
      .filter(({ userId }) => userId !== author.id)
      .map(({ userId, notificationLevel }) => ({
        userId,
        level: notificationLevel,
        isMentioned: isMentioned(message, userId),
      })),
  };
}

/** A message that everyone has read or has on screen, as in a lively conversation, is never loaded. */
export const notifyOfMessagesListener = defineListener(
  'chat.notify',
  messageSent,
  async (context, sentMessages) => {
    const { database, registry, ports } = context.platform;

    const notifications = await database.readSnapshot(context.workspaceId, async (connection) => {
      const cache = new RecordCache(connection, registry);
      const candidates = await cache.read((rows) =>
        sentMessages.map((message) => buildCandidate(rows, message)),
      );
      const { reachable } = await selectReachable(
        connection,
        candidates,
        ports.getCurrentTime().toISOString(),
      );

      return cache.read((rows) => reachable.flatMap((candidate) => buildNotification(rows, candidate) ?? []));
    });

    await sendNotifications(context, notifications);
  },
);
