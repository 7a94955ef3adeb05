import { z } from 'zod';

import { idField } from '../engine/fields.ts';
import { defineSignal } from '../engine/signal.ts';
import { CHAT, getConversationKey } from './rows.ts';

export const typingSignal = defineSignal({
  name: 'conversation.typing',
  module: CHAT,
  payload: z.object({ conversationId: idField, parentId: idField.nullable(), isTyping: z.boolean() }),
  getRelayKey: ({ conversationId }) => getConversationKey(conversationId),
});
