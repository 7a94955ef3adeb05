import { z } from 'zod';

import { requireReadable } from '../engine/references.ts';
import { defineRequest } from '../engine/request.ts';
import { CHAT, openGroupKind } from './rows.ts';

/** A request, because the device does not hold the conversation before it has joined. */
export const joinConversation = defineRequest({
  name: 'conversation.join',
  summary: 'Adds the caller to an open group.',
  module: CHAT,
  level: 'read',
  input: z.strictObject({ id: requireReadable(openGroupKind) }),
  output: z.object({}),
});
