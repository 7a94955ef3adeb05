import {
  type Conversation,
  conversationKind,
  type ReadMarker,
  readMarkerKind,
  type ThreadMarker,
  threadMarkerKind,
} from '@atrium/domain/chat/rows';
import { getUnreadState, type UnreadState } from '@atrium/domain/chat/unread';
import { getOrCreate } from '@atrium/domain/engine/collections';
import { useMemo } from 'react';

import { type LoadState, useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

export interface ConversationSummary extends UnreadState {
  readonly id: string;
  readonly conversation: Conversation;
  readonly notificationLevel: ReadMarker['notificationLevel'];
}

/** The threads with unread replies, most recently active first. */
export function useUnreadThreads(): readonly ThreadMarker[] {
  return useRows(threadMarkerKind, { where: { userId: useUserId(), unreadCount: { gt: 0 } } }).rows;
}

export function useUnreadReplyCount(parentId: string): number {
  return useUnreadThreads().find((thread) => thread.parentId === parentId)?.unreadCount ?? 0;
}

/** Most recently active first. An unread reply counts as activity for those who take part in its thread. */
export function useConversations(): LoadState & { summaries: ConversationSummary[] } {
  const {
    rows: conversations,
    isLoaded,
    isComplete,
  } = useRows(conversationKind, { orderBy: 'lastMessageAt', direction: 'desc' });
  const { rows: markers } = useRows(readMarkerKind);
  const unreadThreads = useUnreadThreads();

  const summaries = useMemo(() => {
    const markersByConversation = new Map(markers.map((marker) => [marker.conversationId, marker]));
    const threadsByConversation = new Map<string, ThreadMarker[]>();
    for (const thread of unreadThreads) {
      getOrCreate(threadsByConversation, thread.conversationId, () => []).push(thread);
    }

    return conversations
      .map((conversation) => {
        const { id, lastMessageAt } = conversation;
        const marker = markersByConversation.get(id);
        const threads = threadsByConversation.get(id) ?? [];

        return {
          id,
          conversation,
          notificationLevel: marker?.notificationLevel ?? 'all',
          activityTime: Math.max(
            Date.parse(lastMessageAt),
            Date.parse(threads[0]?.lastReplyAt ?? lastMessageAt),
          ),
          ...getUnreadState(conversation, marker, threads),
        };
      })
      .sort((left, right) => right.activityTime - left.activityTime);
  }, [conversations, markers, unreadThreads]);

  return { summaries, isLoaded, isComplete };
}
