import { createMessage, sendMessage } from '@atrium/domain/chat/message-commands';
import { type Message, reactionKind } from '@atrium/domain/chat/rows';
import { DEFAULT_PAGE_SIZE } from '@atrium/domain/engine/limits';
import { useMemo } from 'react';

import { useOutboxEntries } from '#platform/data/outbox.ts';
import { useRows } from '#platform/data/rows.ts';
import { useUserId } from '#platform/data/viewer.ts';

import {
  buildTimeline,
  groupReactions,
  type ReactionGroup,
  type TimelineItem,
  type TimelineScope,
} from './timeline.ts';

export function useReactionsByMessageId(conversationId: string): Map<string, ReactionGroup[]> {
  const { rows } = useRows(reactionKind, { where: { conversationId }, direction: 'asc' });
  return useMemo(() => groupReactions(rows), [rows]);
}

export function useTimeline(
  { conversationId, parentId }: TimelineScope,
  messages: readonly Message[],
  lastSequence: number,
): TimelineItem[] {
  const userId = useUserId();
  const reactionsByMessageId = useReactionsByMessageId(conversationId);
  const allEntries = useOutboxEntries(sendMessage);

  return useMemo(() => {
    const outboxEntries = allEntries.filter(
      ({ input }) => input.conversationId === conversationId && (input.parentId ?? null) === parentId,
    );
    // A failed message was rolled back, so only its outbox entry still holds it.
    const failedMessages = outboxEntries
      .filter((entry) => entry.problem)
      .map(({ input, createdAt }) =>
        createMessage(sendMessage.input.parse(input), {
          sequence: 0,
          authorId: userId,
          mentions: [],
          createdAt,
        }),
      );
    const items = buildTimeline({
      userId,
      messages: [...messages, ...failedMessages],
      lastSequence,
      reactionsByMessageId,
      outboxEntries,
    });

    // A row's heading depends on the message before it. Shown without that one, it would resize when the next page loads.
    const lacksPredecessor = messages.length >= DEFAULT_PAGE_SIZE && messages[0]?.sequence !== 1;
    return lacksPredecessor ? items.slice(1) : items;
  }, [userId, conversationId, parentId, messages, lastSequence, reactionsByMessageId, allEntries]);
}
