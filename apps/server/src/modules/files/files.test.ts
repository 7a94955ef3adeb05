import { createId } from '@atrium/domain/engine/ids';
import {
  addVersion,
  createFolder,
  moveFile,
  renameFile,
  restoreVersion,
  uploadFile,
} from '@atrium/domain/files/commands';
import { fileKind, fileVersionKind } from '@atrium/domain/files/rows';
import { deleteFile, restoreFile, trashFile } from '@atrium/domain/files/trash-commands';
import { downloadAttachment, uploadAttachment } from '@atrium/test/attachments';
import { addFile, addFolder } from '@atrium/test/files';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, priya, folderId, file;

function verifyAsOwner(command, input) {
  return verifyCommand(server, { sender: maya, outsider: priya }, command, input);
}

async function downloadVersions(fileId) {
  const versions = await maya.listRows(fileVersionKind, { fileId, sort: 'n' });
  return Promise.all(
    versions.map(async ({ attachment }) => String(await downloadAttachment(maya, attachment))),
  );
}

beforeEach(async () => {
  ({ maya, priya } = await server.createWorkspace());
  folderId = await addFolder(maya, 'Contracts');
  file = await addFile(maya, 'Café.txt', { folderId, text: 'first' });
});

test('an upload with the same name in another Unicode form adds a version', async () => {
  const attachment = await uploadAttachment(maya, {
    name: 'Café.txt'.normalize('NFD'),
    bytes: Buffer.from('second'),
  });

  await verifyAsOwner(uploadFile, { id: createId(), folderId, attachment });

  expect(await downloadVersions(file.id)).toEqual(['first', 'second']);
});

test('two concurrent uploads of a new name both survive', async () => {
  await Promise.all(['left', 'right'].map((text) => addFile(maya, 'new.txt', { folderId, text })));

  const [{ id }] = await maya.listRows(fileKind, { name: 'new.txt' });
  expect(new Set(await downloadVersions(id))).toEqual(new Set(['left', 'right']));
});

test('an added version keeps the name of the file', async () => {
  await verifyAsOwner(addVersion, {
    id: createId(),
    fileId: file.id,
    attachment: await uploadAttachment(maya),
  });

  expect(await maya.getRow(fileKind, file.id)).toMatchObject({ name: 'Café.txt', versionCount: 2 });
});

test('restoring a version adds one with its content', async () => {
  const [version] = await maya.listRows(fileVersionKind, { fileId: file.id });
  await addFile(maya, 'Café.txt', { folderId, text: 'second' });

  await verifyAsOwner(restoreVersion, { id: createId(), versionId: version.id });

  expect(await downloadVersions(file.id)).toEqual(['first', 'second', 'first']);
});

test('folders sort first, and numbers by value', async () => {
  for (const name of ['Annex 10', 'annex 2']) await addFile(maya, name, { folderId });
  await verifyAsOwner(createFolder, { id: createId(), folderId, name: 'Zoning' });

  const items = await maya.listRows(fileKind, { folderId, sort: 'sortKey' });

  expect(items.map(({ name }) => name)).toEqual(['Zoning', 'annex 2', 'Annex 10', 'Café.txt']);
});

test('a file can be renamed in any script', async () => {
  await verifyAsOwner(renameFile, { id: file.id, name: 'عقد 契約 📄.txt' });

  expect(await maya.getRow(fileKind, file.id)).toMatchObject({ name: 'عقد 契約 📄.txt' });
});

test('renaming to the name of a sibling is refused', async () => {
  const { id } = await addFile(maya, 'other.txt', { folderId });

  await expectRefusal(maya.sendCommand(renameFile, { id, name: 'Café.txt' }), 'conflict');
});

test('a folder cannot move into its own subtree', async () => {
  const childId = await addFolder(maya, 'Child', folderId);

  for (const targetId of [folderId, childId]) {
    await expectRefusal(maya.sendCommand(moveFile, { id: folderId, folderId: targetId }), 'invalid_input');
  }
});

test('of two concurrent moves that would form a cycle, one is refused', async () => {
  const otherId = await addFolder(maya, 'Other');

  const results = await Promise.allSettled([
    maya.sendCommand(moveFile, { id: folderId, folderId: otherId }),
    maya.sendCommand(moveFile, { id: otherId, folderId }),
  ]);

  expect(results.filter(({ status }) => status === 'rejected')).toHaveLength(1);
});

test('folders nest at most 32 deep', async () => {
  let parentId = folderId;
  for (let depth = 2; depth <= 32; depth += 1) parentId = await addFolder(maya, 'Level', parentId);

  await expectRefusal(addFolder(maya, 'Level', parentId), 'too_large');
});

test('a trashed folder refuses uploads', async () => {
  await verifyAsOwner(trashFile, { id: folderId });

  await expectRefusal(addFile(maya, 'late.txt', { folderId }), 'conflict');
});

test('restoring a folder restores only the contents that were trashed with it', async () => {
  const draft = await addFile(maya, 'Draft.txt', { folderId });
  for (const id of [draft.id, folderId]) await maya.sendCommand(trashFile, { id });

  await verifyAsOwner(restoreFile, { id: folderId });

  expect(await maya.listRows(fileKind, { folderId, trashState: 'none' })).toMatchObject([{ id: file.id }]);
});

test('a file whose folder is in the trash is restored to the top level', async () => {
  for (const id of [file.id, folderId]) await maya.sendCommand(trashFile, { id });

  await maya.sendCommand(restoreFile, { id: file.id });

  expect(await maya.getRow(fileKind, file.id)).toMatchObject({ folderId: null, trashState: 'none' });
});

test('deleting a folder removes the content of its files', async () => {
  await maya.sendCommand(trashFile, { id: folderId });

  await verifyAsOwner(deleteFile, { id: folderId });

  expect(await downloadAttachment(maya, file.attachment)).toBeUndefined();
});

test('deleting a folder keeps a file that was trashed on its own', async () => {
  for (const id of [file.id, folderId]) await maya.sendCommand(trashFile, { id });

  await maya.sendCommand(deleteFile, { id: folderId });

  expect(await downloadVersions(file.id)).toEqual(['first']);
});

test('an item outside the trash cannot be deleted', async () => {
  await expectRefusal(maya.sendCommand(deleteFile, { id: file.id }), 'conflict');
});
