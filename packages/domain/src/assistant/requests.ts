import { z } from 'zod';

import { newId, uncheckedId } from '../engine/fields.ts';
import { defineRequest } from '../engine/request.ts';
import { ASSISTANT, turnFields } from './rows.ts';

const MAX_UTC_OFFSET_MINUTES = 14 * 60;

export const askAssistant = defineRequest({
  name: 'assistantTurn.create',
  summary:
    'Asks the assistant, after any earlier turns with this `chatId`. The answer grows in the row `id` while its status is `answering`.',
  module: ASSISTANT,
  input: z.strictObject({
    id: newId,
    chatId: uncheckedId,
    ...turnFields,
    utcOffsetMinutes: z
      .int()
      .min(-MAX_UTC_OFFSET_MINUTES)
      .max(MAX_UTC_OFFSET_MINUTES)
      .default(0)
      .describe('Positive east of Greenwich. It decides when "today" starts.'),
  }),
  output: z.object({}),
});

export type AssistantQuestion = z.output<typeof askAssistant.input>;
