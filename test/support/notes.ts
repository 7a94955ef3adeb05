import { noteCommands, shareNote } from '@atrium/domain/notes/commands';
import { editNote } from '@atrium/domain/notes/edit-commands';

import { buildNoteBlocks } from '../../dev/note-blocks.ts';

/** Creates a note with the blocks of `markdown`, which `editors` may edit. */
export async function addNote(owner, markdown, { editors = [], title = 'Depot rollout' } = {}) {
  const noteId = await owner.createRow(noteCommands.create, { title });
  const blocks = buildNoteBlocks(markdown);

  await owner.createRow(editNote, { noteId, blocks });
  for (const { id } of editors) {
    await owner.sendCommand(shareNote, { id: noteId, granteeId: id, level: 'edit' });
  }
  return { noteId, blocks };
}
