import { z } from 'zod';

import { type CommandContext, defineCommand } from '../engine/command.ts';
import { newId } from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { createNoAccessError } from '../engine/problem.ts';
import { requireEditable } from '../engine/references.ts';
import { MS_PER_MINUTE } from '../engine/wall-clock.ts';
import { deleteRow, insertRow, updateRow, type Write } from '../engine/writes.ts';
import {
  blockFields,
  MAX_BLOCK_COUNT,
  type NoteBlock,
  noteBlockKind,
  noteKind,
  type NoteRevision,
  noteRevisionKind,
  NOTES,
} from './rows.ts';

/** A user's own text gets a revision only after it has stood this long, so that typing does not fill the history. */
const MIN_REVISION_AGE_MS = 10 * MS_PER_MINUTE;
/** The note's row syncs to every reader's device, so typing updates it only this often. */
const NOTE_UPDATE_INTERVAL_MS = MS_PER_MINUTE;

/** `baseText` is the text of the block as the caller last saw it. `apply` checks that `id` is not in another note. */
const targetFields = { id: newId, baseText: blockFields.text.default('') };

const editInput = z
  .strictObject({
    id: newId,
    noteId: requireEditable(noteKind),
    blocks: z
      .array(z.strictObject({ ...targetFields, ...blockFields }))
      .max(MAX_BLOCK_COUNT)
      .default([]),
    deletions: z.array(z.strictObject(targetFields)).max(MAX_BLOCK_COUNT).default([]),
  })
  .refine(({ blocks, deletions }) => {
    const ids = [...blocks, ...deletions].map(({ id }) => id);
    return new Set(ids).size === ids.length;
  }, 'Name each block only once.');

type EditInput = z.output<typeof editInput>;
type EditContext = CommandContext<EditInput>;

function findBlock({ input, rows }: EditContext, id: string): NoteBlock | undefined {
  const block = rows.find(noteBlockKind, id);
  if (block && block.noteId !== input.noteId) throw createNoAccessError();
  return block;
}

function saveRevision(
  { input, viewer, now }: EditContext,
  block: NoteBlock,
  reason: NoteRevision['reason'],
): Write[] {
  if (block.text.trim() === '') return [];

  const { id, byId, updatedAt, ...content } = block;
  return [
    insertRow(noteRevisionKind, {
      ...content,
      id: deriveId(noteRevisionKind.name, input.id, id),
      authorId: byId,
      replacedById: viewer.userId,
      reason,
      isUnread: reason === 'conflict',
      at: now,
    }),
  ];
}

function writeBlock(context: EditContext, { baseText, ...fields }: EditInput['blocks'][number]): Write[] {
  const { input, viewer, now } = context;
  const block = { ...fields, noteId: input.noteId, updatedAt: now, byId: viewer.userId };
  const current = findBlock(context, block.id);
  // This also revives a block that another user deleted, since the last write wins.
  if (!current) return [insertRow(noteBlockKind, block)];

  // A write that changes no text, such as ticking a checkbox, keeps a concurrent edit and its author.
  if (block.text === baseText || block.text === current.text) {
    return [updateRow(noteBlockKind, block.id, { ...fields, text: current.text })];
  }

  const update = updateRow(noteBlockKind, block.id, block);
  if (current.text !== baseText) return [update, ...saveRevision(context, current, 'conflict')];

  const isOwnRecentText =
    current.byId === viewer.userId && Date.parse(now) - Date.parse(current.updatedAt) < MIN_REVISION_AGE_MS;
  return isOwnRecentText ? [update] : [update, ...saveRevision(context, current, 'edit')];
}

function deleteBlock(context: EditContext, { id, baseText }: EditInput['deletions'][number]): Write[] {
  const current = findBlock(context, id);
  if (!current) return [];

  const reason = current.text === baseText ? 'deletion' : 'conflict';
  return [deleteRow(noteBlockKind, id), ...saveRevision(context, current, reason)];
}

function updateNoteSummary(context: EditContext): Write[] {
  const { input, rows, now } = context;
  const note = rows.get(noteKind, input.noteId);
  const insertedCount = input.blocks.filter(({ id }) => !findBlock(context, id)).length;
  const deletedCount = input.deletions.filter(({ id }) => findBlock(context, id)).length;
  const isRecent = Date.parse(now) - Date.parse(note.updatedAt) < NOTE_UPDATE_INTERVAL_MS;
  if (isRecent && insertedCount === deletedCount) return [];

  const blockCount = note.blockCount + insertedCount - deletedCount;
  return [updateRow(noteKind, note.id, { blockCount, updatedAt: now })];
}

export const editNote = defineCommand({
  name: 'note.edit',
  summary:
    'Writes and deletes blocks. The last write wins for each block, and replaced text goes to the history.',
  module: NOTES,
  input: editInput,
  getBatchKey: ({ noteId }) => noteId,
  apply: (context) => [
    ...context.input.blocks.flatMap((block) => writeBlock(context, block)),
    ...context.input.deletions.flatMap((deletion) => deleteBlock(context, deletion)),
    ...updateNoteSummary(context),
  ],
});
