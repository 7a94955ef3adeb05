import { type Conversation, conversationKind, readMarkerKind } from '@atrium/domain/chat/rows';
import { countUnreadMessages } from '@atrium/domain/chat/unread';
import { useMemo } from 'react';

import { type LoadState, useRows } from '#platform/data/rows.ts';

export interface ConversationSummary {
  readonly id: string;
  readonly conversation: Conversation;
  readonly unreadCount: number;
}

/** Most recently active first. */
export function useConversations(): LoadState & { summaries: ConversationSummary[] } {
  const {
    rows: conversations,
    isLoaded,
    isComplete,
  } = useRows(conversationKind, { orderBy: 'lastMessageAt', direction: 'desc' });
  const { rows: markers } = useRows(readMarkerKind);

  const summaries = useMemo(() => {
    const markersByConversation = new Map(markers.map((marker) => [marker.conversationId, marker]));

    return conversations.map((conversation) => ({
      id: conversation.id,
      conversation,
      unreadCount: countUnreadMessages(conversation, markersByConversation.get(conversation.id)),
    }));
  }, [conversations, markers]);

  return { summaries, isLoaded, isComplete };
}
