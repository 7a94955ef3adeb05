import { moveFile, renameFile, shareFile, uploadFile } from '@atrium/domain/files/commands';
import { fileKind } from '@atrium/domain/files/rows';
import { trashFile } from '@atrium/domain/files/trash-commands';
import { disableUser } from '@atrium/domain/organisation/commands';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { signDownloadUrl, uploadAttachment } from '@atrium/test/attachments';
import { addFile, addFolder } from '@atrium/test/files';
import { waitForJobs } from '@atrium/test/jobs';
import { searchIds } from '@atrium/test/search';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let administrator, maya, jonas, priya, folderId, subfolderId, file;

function setLevel(id, grantee, level) {
  return maya.sendCommand(shareFile, { id, granteeId: grantee.id, level });
}

beforeEach(async () => {
  ({ administrator, maya, jonas, priya } = await server.createWorkspace());
  folderId = await addFolder(maya, 'Contracts');
  subfolderId = await addFolder(maya, 'North', folderId);
  file = await addFile(maya, 'rates.txt', { folderId: subfolderId });
});

test.each([
  ['removing the share', shareFile, () => ({ id: folderId, granteeId: jonas.id, level: 'none' })],
  ['moving the file out', moveFile, () => ({ id: file.id, folderId: null })],
  ['trashing its folder', trashFile, () => ({ id: subfolderId })],
])('%s voids an issued URL of an old version', async (_name, command, getInput) => {
  await addFile(maya, 'rates.txt', { folderId: subfolderId });
  await setLevel(folderId, jonas, 'view');
  const url = await signDownloadUrl(jonas, file.attachment);
  expect(await (await fetch(url)).text()).toBe('rates.txt');

  await verifyCommand(server, { sender: maya, reader: jonas, outsider: priya }, command, getInput());

  expect((await fetch(url)).status).toBe(404);
});

test('sharing a folder makes the text of its files searchable at once', async () => {
  const attachment = await uploadAttachment(maya, { name: 'terms.txt', bytes: Buffer.from('Warranty') });
  const id = await maya.createRow(uploadFile, { folderId: subfolderId, attachment });
  await waitForJobs(server);

  await setLevel(folderId, jonas, 'view');

  expect(await searchIds(jonas, 'warranty')).toEqual([id]);
});

test('a team share ends for a member who leaves the team', async () => {
  const teamId = await administrator.createRow(teamCommands.create, { name: 'Sales', memberIds: [jonas.id] });
  await setLevel(folderId, { id: teamId }, 'view');
  expect(await jonas.listRows(fileKind)).toHaveLength(3);

  await administrator.sendCommand(teamCommands.removeMember, { id: teamId, userId: jonas.id });

  expect(await jonas.listRows(fileKind)).toEqual([]);
});

test('trashing a folder suspends a direct share inside it', async () => {
  await setLevel(file.id, jonas, 'edit');

  await maya.sendCommand(trashFile, { id: folderId });

  expect(await jonas.listRows(fileKind)).toEqual([]);
});

test('a viewer can neither share nor raise their own level', async () => {
  await setLevel(folderId, jonas, 'view');

  for (const { id: granteeId } of [jonas, priya]) {
    await expectRefusal(jonas.sendCommand(shareFile, { id: file.id, granteeId, level: 'edit' }), 'no_access');
  }
});

test('a user of another workspace cannot be a grantee', async () => {
  const otherWorkspace = await server.createWorkspace();

  await expectRefusal(setLevel(file.id, otherWorkspace.jonas, 'view'), 'no_access');
});

test('an editor renames a file offline without access to its folder', async () => {
  await setLevel(file.id, jonas, 'edit');

  const rows = await verifyCommand(server, { sender: jonas, reader: maya }, renameFile, {
    id: file.id,
    name: 'fees.txt',
  });

  expect(rows.file).toMatchObject([{ name: 'fees.txt' }]);
});

test("an editor cannot move a file out of its owner's folders", async () => {
  await setLevel(folderId, jonas, 'edit');

  await expectRefusal(jonas.sendCommand(moveFile, { id: file.id, folderId: null }), 'no_access');
});

test("a folder moved into a colleague's folder becomes theirs with its contents", async () => {
  await setLevel(folderId, jonas, 'edit');
  const ownFolderId = await addFolder(jonas, 'Offers');
  const { id } = await addFile(jonas, 'offer.txt', { folderId: ownFolderId });

  await jonas.sendCommand(moveFile, { id: ownFolderId, folderId });

  expect(await maya.getRow(fileKind, id)).toMatchObject({ ownerId: maya.id });
});

test("a disabled user's successor gets their shared folder but not the private one around it", async () => {
  await setLevel(subfolderId, jonas, 'view');
  await setLevel(file.id, jonas, 'edit');

  await administrator.sendCommand(disableUser, { id: maya.id, successorId: priya.id });
  await waitForJobs(server);

  expect(await priya.listRows(fileKind, { sort: 'sortKey' })).toMatchObject([
    { id: subfolderId, ownerId: priya.id, folderId: null, sharedWith: [jonas.id] },
    { id: file.id, ownerId: priya.id, folderId: subfolderId },
  ]);
});
