import { conversationKind, messageKind, reactionKind } from '@atrium/domain/chat/rows';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import type { SyncClient } from '@atrium/sync/client';

const RECENT_CONVERSATION_COUNT = 20;

/** Fetches the last page of the most recent conversations, so that they open at once and can be read offline. */
export function prefetchRecentMessages(client: SyncClient): () => void {
  const conversations = client.createQuery(conversationKind, { orderBy: 'lastMessageAt', direction: 'desc' });

  return conversations.subscribe(() => {
    for (const { id } of conversations.getResult().rows.slice(0, RECENT_CONVERSATION_COUNT)) {
      client.prefetchPage(messageKind, { where: { conversationId: id, parentId: null } }, DEFAULT_PAGE_SIZE);
    }
  });
}

/** Reads a conversation from the device's storage while the person is about to open it. */
export function preloadConversation({ replica }: SyncClient, conversationId: string): void {
  for (const kind of [messageKind, reactionKind]) {
    void replica.loadScope({ kind: kind.name, partition: conversationId });
  }
}
