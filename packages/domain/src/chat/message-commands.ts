import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { newId, requireEditable, requireReadable } from '../engine/references.ts';
import { truncateText } from '../engine/text.ts';
import { insertRow, updateRow } from '../engine/writes.ts';
import {
  CHAT,
  conversationKind,
  getMemberId,
  messageBodyField,
  messageKind,
  readMarkerKind,
} from './rows.ts';

const PREVIEW_LENGTH = 120;

export const sendMessage = defineCommand({
  name: 'message.send',
  summary: 'Sends a message to a conversation.',
  module: CHAT,
  input: z.strictObject({
    id: newId,
    conversationId: requireEditable(conversationKind),
    body: messageBodyField,
  }),
  getBatchKey: (input) => input.conversationId,
  apply: ({ input, rows, viewer, now }) => {
    const sequence = rows.get(conversationKind, input.conversationId).lastSequence + 1;

    return [
      updateRow(readMarkerKind, getMemberId(input.conversationId, viewer.userId), { sequence }),
      insertRow(messageKind, { ...input, sequence, authorId: viewer.userId, createdAt: now }),
      updateRow(conversationKind, input.conversationId, {
        lastSequence: sequence,
        lastMessageAt: now,
        lastAuthorId: viewer.userId,
        lastMessagePreview: truncateText(input.body, PREVIEW_LENGTH),
      }),
    ];
  },
});

export const markRead = defineCommand({
  name: 'conversation.markRead',
  summary: "Moves the caller's read marker forward to the message with this sequence.",
  module: CHAT,
  level: 'read',
  input: z.strictObject({ id: requireReadable(conversationKind), sequence: z.int().nonnegative() }),
  getBatchKey: (input) => input.id,
  apply: ({ input, rows, viewer }) => {
    const marker = rows.get(readMarkerKind, getMemberId(input.id, viewer.userId));
    const sequence = Math.min(input.sequence, rows.get(conversationKind, input.id).lastSequence);

    return sequence > marker.sequence ? [updateRow(readMarkerKind, marker.id, { sequence })] : [];
  },
});
