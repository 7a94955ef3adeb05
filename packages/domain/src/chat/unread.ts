import type { Conversation, Message, ReadMarker, ThreadMarker } from './rows.ts';

export interface UnreadState {
  /** Unread messages, and unread replies in the threads that the person takes part in. */
  readonly unreadCount: number;
  readonly hasMention: boolean;
  /** What the conversation adds to the badge of the module, given its notification level. */
  readonly badgeCount: number;
}

export function isMentioned({ mentions, mentionsAll, authorId }: Message, userId: string): boolean {
  return authorId !== userId && (mentionsAll || mentions.includes(userId));
}

export function countUnreadMessages(conversation: Conversation, marker: ReadMarker | undefined): number {
  return marker ? Math.max(0, conversation.lastSequence - marker.sequence) : 0;
}

export function getUnreadState(
  conversation: Conversation,
  marker: ReadMarker | undefined,
  threadMarkers: readonly ThreadMarker[],
): UnreadState {
  if (!marker || conversation.isArchived) return { unreadCount: 0, hasMention: false, badgeCount: 0 };

  const replyCount = threadMarkers.reduce((total, thread) => total + thread.unreadCount, 0);
  const unreadCount = countUnreadMessages(conversation, marker) + replyCount;
  const hasMention =
    Math.max(marker.mentionSequence, conversation.mentionAllSequence) > marker.sequence ||
    threadMarkers.some((thread) => thread.hasUnreadMention);
  const badgeCount = { all: unreadCount, mentions: hasMention ? 1 : 0, none: 0 }[marker.notificationLevel];

  return { unreadCount, hasMention, badgeCount };
}
