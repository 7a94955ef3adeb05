import { messageSent } from '@atrium/domain/chat/events';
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
import { createRowReader, type RowReader } from '@atrium/domain/engine/row-reader';
import { userKind } from '@atrium/domain/organisation/rows';

import { defineListener } from '#platform/jobs/job';
import { type Notification, sendNotifications } from '#platform/notify/send-notifications';
import { RecordCache } from '#platform/rows/record-cache';

const t = defineTranslations('chatNotifications', {
  inGroup: '{{author}} in {{group}}',
  inThread: '{{author}} in a thread',
  inGroupThread: '{{author}} in a thread of {{group}}',
});

function formatTitle(author: string, { title: group }: Conversation, { parentId }: Message): string {
  if (group) return t(parentId ? 'inGroupThread' : 'inGroup', { author, group });
  return parentId ? t('inThread', { author }) : author;
}

/** The markers of those who have yet to read `message`: members, or for a reply the thread's participants. */
function listUnreadMarkers(rows: RowReader, { conversationId, parentId, sequence }: Message): ReadMarker[] {
  if (!parentId) {
    return rows.list(readMarkerKind, { conversationId }).filter((marker) => marker.sequence < sequence);
  }

  return rows
    .list(threadMarkerKind, { parentId })
    .filter((marker) => marker.unreadCount > 0)
    .flatMap(({ memberId }) => rows.find(readMarkerKind, memberId) ?? []);
}

/** It returns early for a missing row, and does not throw, so that one pass finds what the whole batch lacks. */
function buildNotification(rows: RowReader, id: string): Notification | undefined {
  const message = rows.find(messageKind, id);
  if (!message || message.deletedAt) return undefined;

  const { conversationId, parentId, authorId } = message;
  const conversation = rows.find(conversationKind, conversationId);
  const author = rows.find(userKind, authorId);
  const markers = listUnreadMarkers(rows, message).filter(({ userId }) => userId !== authorId);
  if (!conversation || !author) return undefined;

  return {
    link: { kind: messageKind.name, id },
    topic: parentId
      ? { kind: messageKind.name, id: parentId }
      : { kind: conversationKind.name, id: conversationId },
    title: formatTitle(author.name, conversation, message),
    text: getMessagePreview(message),
    recipients: markers.map(({ userId, notificationLevel }) => ({
      userId,
      level: notificationLevel,
      isMentioned: isMentioned(message, userId),
    })),
  };
}

export const notifyOfMessages = defineListener('chat.notify', messageSent, async (context, events) => {
  const { database, registry } = context.platform;
  const notifications = await database.readSnapshot(context.workspaceId, (connection) =>
    new RecordCache(connection, registry).evaluate((source) => {
      const rows = createRowReader(source);
      return events.flatMap(({ id }) => buildNotification(rows, id) ?? []);
    }),
  );

  await sendNotifications(context, notifications);
});
