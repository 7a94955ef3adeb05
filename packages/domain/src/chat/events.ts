import { z } from 'zod';

import { defineEvent } from '../engine/event.ts';
import { idField } from '../engine/fields.ts';

const sentMessageSchema = z.object({
  id: idField,
  conversationId: idField,
  parentId: idField.nullable(),
  sequence: z.int(),
});

export type SentMessage = z.infer<typeof sentMessageSchema>;

/** It holds no text, which would outlive an edit or deletion in the job queue. */
export const messageSent = defineEvent('message.sent', sentMessageSchema);
