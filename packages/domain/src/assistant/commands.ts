import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { uncheckedId } from '../engine/fields.ts';
import { requireEditable } from '../engine/references.ts';
import { deleteRow, updateRow } from '../engine/writes.ts';
import { ASSISTANT, assistantTurnKind } from './rows.ts';

export const stopAnswer = defineCommand({
  name: 'assistantTurn.stop',
  summary: 'Stops one answer, and keeps its text so far.',
  module: ASSISTANT,
  input: z.strictObject({ id: requireEditable(assistantTurnKind) }),
  apply: ({ input: { id }, rows }) =>
    rows.get(assistantTurnKind, id).status === 'answering'
      ? [updateRow(assistantTurnKind, id, { status: 'stopped' })]
      : [],
});

export const deleteAssistantChat = defineCommand({
  name: 'assistantChat.delete',
  summary: "Deletes the caller's questions and answers that have this `chatId`.",
  module: ASSISTANT,
  input: z.strictObject({ chatId: uncheckedId }),
  apply: ({ input: { chatId }, rows, viewer }) =>
    rows
      .list(assistantTurnKind, { ownerId: viewer.userId, chatId })
      .map(({ id }) => deleteRow(assistantTurnKind, id)),
});
