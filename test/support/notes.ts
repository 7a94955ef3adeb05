import { createId } from '@atrium/domain/engine/ids';
import { noteCommands, shareNote } from '@atrium/domain/notes/commands';
import { editNote } from '@atrium/domain/notes/edit-command';
import { parseMarkdown } from '@atrium/domain/notes/markdown';
import { createPositionGenerator } from '@atrium/domain/notes/positions';

/** Creates a note with the blocks of `markdown`, which `editors` may edit. */
export async function addNote(owner, markdown, { editors = [], title = 'Depot rollout' } = {}) {
  const noteId = await owner.createRow(noteCommands.create, { title });
  const createPosition = createPositionGenerator();
  const blocks = [];
  for (const content of parseMarkdown(markdown)) {
    blocks.push({ ...content, id: createId(), position: createPosition(blocks.at(-1)?.position, undefined) });
  }

  await owner.createRow(editNote, { noteId, blocks });
  for (const { id } of editors) {
    await owner.sendCommand(shareNote, { id: noteId, granteeId: id, level: 'edit' });
  }
  return { noteId, blocks };
}
