import { getEmojiKey, type Message, type Reaction } from '@atrium/domain/chat/rows';
import { getOrCreate } from '@atrium/domain/engine/collections';
import type { OutboxEntry } from '@atrium/sync/store/state';

import { countDaysBetween } from '#ui/format.ts';

/** Messages of one author that are closer together than this share one heading. */
const RUN_GAP_MS = 5 * 60_000;

/** Names the messages of a conversation or, with `parentId`, the replies of one thread. */
export type TimelineScope = Pick<Message, 'conversationId' | 'parentId'>;

export interface ReactionGroup {
  readonly emoji: string;
  readonly userIds: string[];
}

export interface TimelineItem {
  readonly id: string;
  readonly message: Message;
  readonly reactions?: readonly ReactionGroup[];
  readonly status?: 'pending' | 'sent' | 'failed';
  /** The outbox entry of a message that is pending or failed. */
  readonly entryId?: string;
  readonly startsDay?: boolean;
  readonly startsRun?: boolean;
}

interface TimelineInput {
  readonly userId: string;
  /** Oldest first, with the pending and failed ones. */
  readonly messages: readonly Message[];
  readonly lastSequence: number;
  readonly reactionsByMessageId: ReadonlyMap<string, readonly ReactionGroup[]>;
  readonly outboxEntries: readonly OutboxEntry<{ id: string }>[];
}

export function getScopeKey({ conversationId, parentId }: TimelineScope): string {
  return `chat/${parentId ?? conversationId}`;
}

export function findReactionGroup(
  groups: readonly ReactionGroup[] | undefined,
  emoji: string,
): ReactionGroup | undefined {
  return groups?.find((group) => getEmojiKey(group.emoji) === getEmojiKey(emoji));
}

export function groupReactions(reactions: readonly Reaction[]): Map<string, ReactionGroup[]> {
  const groupsByMessageId = new Map<string, ReactionGroup[]>();

  for (const { messageId, emoji, userId } of reactions) {
    const groups = getOrCreate(groupsByMessageId, messageId, () => []);
    const group = findReactionGroup(groups, emoji);
    if (group) group.userIds.push(userId);
    else groups.push({ emoji, userIds: [userId] });
  }
  return groupsByMessageId;
}

/** The cache can hold distant parts of a history. Returns the gapless part with `sequence`, or else the newest part. */
export function getContiguousRange(messages: readonly Message[], sequence: number | undefined): Message[] {
  const matchIndex = messages.findIndex((message) => message.sequence === sequence);
  const pivotIndex = matchIndex === -1 ? messages.length - 1 : matchIndex;
  const offset = (messages[pivotIndex]?.sequence ?? 0) - pivotIndex;

  return messages.filter((message, index) => message.sequence - index === offset);
}

export function buildTimeline({
  userId,
  messages,
  lastSequence,
  reactionsByMessageId,
  outboxEntries,
}: TimelineInput): TimelineItem[] {
  const entriesByMessageId = new Map(outboxEntries.map((entry) => [entry.input.id, entry]));
  const lastConfirmedSequence = lastSequence - outboxEntries.filter((entry) => !entry.problem).length;

  function getStatus({ id, sequence, authorId, deletedAt }: Message): TimelineItem['status'] {
    const entry = entriesByMessageId.get(id);
    if (entry) return entry.problem ? 'failed' : 'pending';
    return sequence === lastConfirmedSequence && authorId === userId && !deletedAt ? 'sent' : undefined;
  }

  return messages.map((message, index) => {
    const previous = messages[index - 1];
    const startsDay = !previous || countDaysBetween(previous.createdAt, message.createdAt) > 0;
    const opensTodaysThread =
      !previous && message.parentId !== null && countDaysBetween(message.createdAt) === 0;
    const continuesRun =
      previous?.authorId === message.authorId &&
      Date.parse(message.createdAt) - Date.parse(previous.createdAt) < RUN_GAP_MS;

    return {
      id: message.id,
      message,
      reactions: reactionsByMessageId.get(message.id),
      status: getStatus(message),
      entryId: entriesByMessageId.get(message.id)?.id,
      startsDay: startsDay && !opensTodaysThread,
      startsRun: startsDay || !continuesRun,
    };
  });
}
