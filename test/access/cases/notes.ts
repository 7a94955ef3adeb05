import { shareNote } from '@atrium/domain/notes/commands';
import { editNote } from '@atrium/domain/notes/edit-commands';
import { noteBlockKind, noteKind, noteRevisionKind } from '@atrium/domain/notes/rows';

import { addNote } from '../../support/notes.ts';

async function createSharedNote({ owner, reader, secret }) {
  const { noteId, blocks } = await addNote(owner, secret, { title: secret, editors: [reader] });
  return {
    id: noteId,
    blockId: blocks[0].id,
    edit: (person) => person.createRow(editNote, { noteId, deletions: [{ id: blocks[0].id }] }),
    revoke: () => owner.sendCommand(shareNote, { id: noteId, granteeId: reader.id, level: 'none' }),
  };
}

async function createSharedBlock(scenario) {
  const note = await createSharedNote(scenario);
  return { ...note, id: note.blockId };
}

async function createSharedRevision(scenario) {
  const note = await createSharedNote(scenario);
  await note.edit(scenario.owner);

  const [{ id }] = await scenario.owner.listRows(noteRevisionKind, { noteId: note.id });
  return { ...note, id };
}

export const cases = [
  { kind: noteKind, audience: 'shared', create: createSharedNote },
  { kind: noteBlockKind, audience: 'shared', create: createSharedBlock },
  { kind: noteRevisionKind, audience: 'shared', create: createSharedRevision },
];
