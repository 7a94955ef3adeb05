import type { Conversation, ReadMarker } from './rows.ts';

export function countUnreadMessages(conversation: Conversation, marker: ReadMarker | undefined): number {
  return marker ? Math.max(0, conversation.lastSequence - marker.sequence) : 0;
}
