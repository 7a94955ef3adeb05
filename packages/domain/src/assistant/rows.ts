import { z } from 'zod';

import { restrictToUsers } from '../engine/access.ts';
import { createRequiredTextField, idField, timestampField } from '../engine/fields.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { linkSchema } from '../search/requests.ts';

export const ASSISTANT = 'assistant';

export const turnFields = {
  mode: z.enum(['answer', 'draft']).default('answer'),
  question: createRequiredTextField(8000, 'Enter a question.'),
  /** The conversation, or a row of the thread, that the question is about. */
  context: linkSchema.nullable().default(null),
};

/** One question and its answer. The answer streams through the feed, as updates of this row. */
export const assistantTurnKind = defineKind({
  name: 'assistantTurn',
  collection: 'assistantTurns',
  module: ASSISTANT,
  schema: z.object({
    id: idField,
    ownerId: idField,
    /** The turns of one owner that share it follow each other up. */
    chatId: idField,
    ...turnFields,
    /** `[n]` cites the nth of `sources`, counted from 1. */
    answer: z.string(),
    sources: z.array(linkSchema),
    status: z.enum(['answering', 'done', 'stopped', 'failed']),
    error: z.string().nullable(),
    createdAt: timestampField,
  }),
  paging: { partitionBy: 'ownerId', orderBy: 'createdAt', cacheLimit: 200, dependsOnKey: () => false },
  getAccess: (turn) => restrictToUsers(turn.ownerId),
});

export type AssistantTurn = RowOf<typeof assistantTurnKind>;
