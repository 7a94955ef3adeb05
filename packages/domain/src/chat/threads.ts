import { createFieldError } from '../engine/problem.ts';
import type { RowReader } from '../engine/row-reader.ts';
import { updateRow, upsertRow, type Write } from '../engine/writes.ts';
import {
  getMemberId,
  getThreadMarkerId,
  memberKind,
  type Message,
  messageKind,
  type ThreadMarker,
  threadMarkerKind,
} from './rows.ts';
import { isMentioned } from './unread.ts';

const SHOWN_REPLIER_COUNT = 3;

export function getThreadParent(rows: RowReader, conversationId: string, parentId: string): Message {
  const parent = rows.get(messageKind, parentId);
  if (parent.conversationId !== conversationId || parent.parentId !== null) {
    throw createFieldError(
      'invalid_input',
      'parentId',
      'parentId must be a message of this conversation that is not itself a reply.',
    );
  }
  return parent;
}

export function upsertThreadMarker(
  parent: Message,
  userId: string,
  state: Pick<ThreadMarker, 'unreadCount' | 'hasUnreadMention' | 'lastReplyAt'>,
): Write {
  const { id: parentId, conversationId } = parent;
  const memberId = getMemberId(conversationId, userId);

  return upsertRow(threadMarkerKind, {
    id: getThreadMarkerId(parentId, userId),
    conversationId,
    parentId,
    userId,
    memberId,
    ...state,
  });
}

/** Counts `reply` on its parent, and as unread for the thread's other participants. */
export function planThreadUpdate(rows: RowReader, parent: Message, reply: Message): Write[] {
  const markers = new Map(
    rows.list(threadMarkerKind, { parentId: parent.id }).map((marker) => [marker.userId, marker]),
  );
  const starterIds = [parent.authorId, ...parent.mentions].filter((userId) =>
    rows.find(memberKind, getMemberId(parent.conversationId, userId)),
  );
  const participantIds = new Set([...markers.keys(), ...starterIds, ...reply.mentions, reply.authorId]);

  const markerWrites = [...participantIds].map((userId) => {
    const { unreadCount = 0, hasUnreadMention = false } = markers.get(userId) ?? {};
    const isAuthor = userId === reply.authorId;

    return upsertThreadMarker(parent, userId, {
      unreadCount: isAuthor ? 0 : unreadCount + 1,
      hasUnreadMention: !isAuthor && (hasUnreadMention || isMentioned(reply, userId)),
      lastReplyAt: reply.createdAt,
    });
  });

  return [
    updateRow(messageKind, parent.id, {
      replyCount: reply.sequence,
      replierIds: [...new Set([...parent.replierIds, reply.authorId])].slice(0, SHOWN_REPLIER_COUNT),
      lastReplyAt: reply.createdAt,
    }),
    ...markerWrites,
  ];
}
