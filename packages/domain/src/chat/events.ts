import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';
import { defineSignal } from '../engine/signal.ts';
import { CHAT, getConversationKey } from './rows.ts';

const sentMessageSchema = z.object({
  id: idField,
  conversationId: idField,
  parentId: idField.nullable(),
  sequence: z.int(),
});

export type SentMessage = z.infer<typeof sentMessageSchema>;

/** It holds no text, which would outlive an edit or deletion in the job queue. */
export const messageSent = defineEvent('message.sent', sentMessageSchema);

export const typingSignal = defineSignal({
  name: 'conversation.typing',
  module: CHAT,
  payload: z.object({ conversationId: idField, parentId: idField.nullable(), isTyping: z.boolean() }),
  getRelayKey: ({ conversationId }) => getConversationKey(conversationId),
});
