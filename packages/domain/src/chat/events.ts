import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';
import { defineSignal } from '../engine/signal.ts';
import { CHAT, getConversationKey } from './rows.ts';

/** It holds only the id, so that no text outlives an edit or deletion in the job queue. */
export const messageSent = defineEvent('message.sent', z.object({ id: idField }));

export const typingSignal = defineSignal({
  name: 'conversation.typing',
  module: CHAT,
  payload: z.object({ conversationId: idField, parentId: idField.nullable(), isTyping: z.boolean() }),
  getRelayKey: ({ conversationId }) => getConversationKey(conversationId),
});
