import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { defineCrudCommands } from '../engine/crud.ts';
import { createNoAccessError, ProblemError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import { updateRow } from '../engine/writes.ts';
import { createPrivateSharing, defineShareCommand } from '../sharing/shares.ts';
import { noteKind, noteRevisionKind, NOTES, noteTitleField } from './rows.ts';

export const noteCommands = defineCrudCommands(noteKind, {
  fields: { title: noteTitleField.default('') },
  buildRow: ({ input, viewer, now }) => ({
    ...input,
    ...createPrivateSharing(viewer.userId),
    blockCount: 0,
    updatedAt: now,
  }),
  assertDeletable(note, { viewer }) {
    if (note.ownerId !== viewer.userId) {
      throw new ProblemError('no_access', 'Only its owner can delete a note.');
    }
  },
});

export const shareNote = defineShareCommand(noteKind);

export const dismissRevision = defineCommand({
  name: 'noteRevision.dismiss',
  summary: "Marks a conflict over the caller's text as read. The text stays in the history.",
  module: NOTES,
  input: z.strictObject({ id: requireEditable(noteRevisionKind) }),
  apply({ input: { id }, rows, viewer }) {
    if (rows.get(noteRevisionKind, id).authorId !== viewer.userId) throw createNoAccessError();
    return [updateRow(noteRevisionKind, id, { isUnread: false })];
  },
});
