import { createId } from '@atrium/domain/engine/ids';
import { dismissRevision, noteCommands, shareNote } from '@atrium/domain/notes/commands';
import { editNote } from '@atrium/domain/notes/edit-commands';
import { reportFocus } from '@atrium/domain/notes/requests';
import { noteBlockKind, noteKind, noteRevisionKind } from '@atrium/domain/notes/rows';
import { focusSignal } from '@atrium/domain/notes/signals';
import { disableUser } from '@atrium/domain/organisation/commands';
import { waitForJobs } from '@atrium/test/jobs';
import { addNote } from '@atrium/test/notes';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let administrator, maya, jonas, priya, noteId, block;

function verifyAsOwner(command, input) {
  return verifyCommand(server, { sender: maya, reader: jonas, outsider: priya }, command, input);
}

function buildEdit(fields) {
  return { id: createId(), noteId, blocks: [{ ...block, baseText: block.text, ...fields }] };
}

beforeEach(async () => {
  ({ administrator, maya, jonas, priya } = await server.createWorkspace());
  const note = await addNote(maya, '- [ ] Order racks', { editors: [jonas] });
  noteId = note.noteId;
  [block] = note.blocks;
});

test('a new note is private', async () => {
  await verifyAsOwner(noteCommands.create, { id: createId() });

  expect(await jonas.listRows(noteKind)).toMatchObject([{ id: noteId }]);
});

test('a changed title reaches the editors', async () => {
  await verifyAsOwner(noteCommands.update, { id: noteId, title: 'Plan' });

  expect(await jonas.listRows(noteKind)).toMatchObject([{ title: 'Plan' }]);
});

test('deleting a note deletes its blocks', async () => {
  expect(await verifyAsOwner(noteCommands.delete, { id: noteId })).toMatchObject({ note: [], noteBlock: [] });
});

test('an editor cannot delete the note', async () => {
  await expectRefusal(jonas.sendCommand(noteCommands.delete, { id: noteId }), 'no_access');
});

test('continued typing adds no revision', async () => {
  const rows = await verifyAsOwner(editNote, buildEdit({ text: 'Order racks today' }));

  expect(rows).toMatchObject({ noteBlock: [{ text: 'Order racks today' }], noteRevision: [] });
});

test('the last write wins, and the replaced text becomes an unread conflict', async () => {
  await maya.sendCommand(editNote, buildEdit({ text: 'First' }));
  await jonas.sendCommand(editNote, buildEdit({ text: 'Second' }));

  expect(await maya.listRows(noteBlockKind)).toMatchObject([{ text: 'Second', byId: jonas.id }]);
  expect(await maya.listRows(noteRevisionKind)).toMatchObject([
    { text: 'First', authorId: maya.id, reason: 'conflict', isUnread: true },
  ]);
});

test('changing text that one has seen is no conflict', async () => {
  await jonas.sendCommand(editNote, buildEdit({ text: 'Order shelves' }));

  expect(await maya.listRows(noteRevisionKind)).toMatchObject([
    { text: 'Order racks', reason: 'edit', isUnread: false },
  ]);
});

test('ticking a checkbox keeps a concurrent change of its text', async () => {
  await maya.sendCommand(editNote, buildEdit({ text: 'Order shelves' }));
  await jonas.sendCommand(editNote, buildEdit({ isChecked: true }));

  expect(await maya.listRows(noteBlockKind)).toMatchObject([{ text: 'Order shelves', isChecked: true }]);
});

test('a dismissed conflict stays in the history', async () => {
  await jonas.createRow(editNote, { noteId, deletions: [{ id: block.id, baseText: 'Order' }] });
  const [{ id }] = await maya.listRows(noteRevisionKind, { isUnread: true });

  const rows = await verifyAsOwner(dismissRevision, { id });

  expect(rows.noteRevision).toMatchObject([{ text: 'Order racks', isUnread: false }]);
});

test('a viewer cannot read the history', async () => {
  await jonas.sendCommand(editNote, buildEdit({ text: 'Order shelves' }));

  await verifyAsOwner(shareNote, { id: noteId, granteeId: jonas.id, level: 'view' });

  expect(await jonas.listRows(noteRevisionKind)).toEqual([]);
});

test('a viewer cannot edit', async () => {
  await maya.sendCommand(shareNote, { id: noteId, granteeId: jonas.id, level: 'view' });

  await expectRefusal(jonas.sendCommand(editNote, buildEdit({ text: 'Changed' })), 'no_access');
});

test('a block cannot be written through another note', async () => {
  const otherNote = await addNote(priya, '');

  await expectRefusal(
    priya.sendCommand(editNote, { ...buildEdit({ text: 'Changed' }), noteId: otherNote.noteId }),
    'no_access',
  );
});

test('a position that is no fractional index is refused', async () => {
  await expectRefusal(maya.sendCommand(editNote, buildEdit({ position: '12' })), 'invalid_input');
});

test("a focus report reaches only the note's readers", async () => {
  const otherNote = await addNote(maya, '', { editors: [priya] });
  const device = await server.connectDevice(priya);
  const firstSignal = new Promise((resolve) => device.client.onSignal(focusSignal, resolve));

  await maya.sendRequest(reportFocus, { noteId, blockId: block.id });
  await maya.sendRequest(reportFocus, { noteId: otherNote.noteId, blockId: null });

  expect(await firstSignal).toMatchObject({ noteId: otherNote.noteId });
});

test("a disabled user's successor gets their shared notes alone", async () => {
  await addNote(maya, 'Private');

  await administrator.sendCommand(disableUser, { id: maya.id, successorId: priya.id });
  await waitForJobs(server);

  expect(await priya.listRows(noteKind)).toMatchObject([{ id: noteId, ownerId: priya.id }]);
});
