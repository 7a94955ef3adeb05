import { z } from 'zod';

import { type CommandContext, defineCommand } from '../engine/command.ts';
import { requireReadable } from '../engine/references.ts';
import { updateRow, type Write } from '../engine/writes.ts';
import {
  CHAT,
  conversationKind,
  getMemberId,
  getThreadMarkerId,
  messageKind,
  readMarkerKind,
  threadMarkerKind,
} from './rows.ts';
import { getThreadParent, upsertThreadMarker } from './threads.ts';

const positionInput = z.strictObject({
  id: requireReadable(conversationKind),
  parentId: requireReadable(messageKind).nullish(),
  sequence: z.int().nonnegative(),
});

type PositionContext = CommandContext<z.output<typeof positionInput>>;

function planConversationRead({ input, rows, viewer }: PositionContext): Write[] {
  const marker = rows.get(readMarkerKind, getMemberId(input.id, viewer.userId));
  const sequence = Math.min(input.sequence, rows.get(conversationKind, input.id).lastSequence);

  return sequence > marker.sequence ? [updateRow(readMarkerKind, marker.id, { sequence })] : [];
}

function planThreadRead({ input, rows, viewer }: PositionContext, parentId: string): Write[] {
  const marker = rows.find(threadMarkerKind, getThreadMarkerId(parentId, viewer.userId));
  const unreadCount = Math.max(0, getThreadParent(rows, input.id, parentId).replyCount - input.sequence);
  if (!marker || unreadCount >= marker.unreadCount) return [];

  const hasUnreadMention = marker.hasUnreadMention && unreadCount > 0;
  return [updateRow(threadMarkerKind, marker.id, { unreadCount, hasUnreadMention })];
}

export const markRead = defineCommand({
  name: 'conversation.markRead',
  summary:
    "Moves the caller's read marker forward to `sequence`, in the conversation or in the thread of `parentId`.",
  module: CHAT,
  level: 'read',
  input: positionInput,
  getBatchKey: (input) => input.id,
  apply: (context) =>
    context.input.parentId ? planThreadRead(context, context.input.parentId) : planConversationRead(context),
});

export const markUnread = defineCommand({
  name: 'conversation.markUnread',
  summary:
    'Makes the messages from `sequence` on unread for the caller, in the conversation or in the thread of `parentId`.',
  module: CHAT,
  level: 'read',
  input: positionInput.extend({ sequence: z.int().positive() }),
  getBatchKey: (input) => input.id,
  apply: ({ input, rows, viewer, now }) => {
    const parent = input.parentId ? getThreadParent(rows, input.id, input.parentId) : undefined;
    const lastSequence = parent?.replyCount ?? rows.get(conversationKind, input.id).lastSequence;
    const sequence = Math.min(input.sequence - 1, lastSequence);
    if (!parent) return [updateRow(readMarkerKind, getMemberId(input.id, viewer.userId), { sequence })];

    return [
      upsertThreadMarker(parent, viewer.userId, {
        unreadCount: lastSequence - sequence,
        hasUnreadMention: false,
        lastReplyAt: parent.lastReplyAt ?? now,
      }),
    ];
  },
});
