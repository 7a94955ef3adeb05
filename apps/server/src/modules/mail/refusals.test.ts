import { deleteMessages, flagMessages, moveMessages } from '@atrium/domain/mail/commands';
import { createMailFolder, deleteMailFolder, undoRefusedChanges } from '@atrium/domain/mail/requests';
import { getRoleFolderId, mailAccountKind, mailFolderKind } from '@atrium/domain/mail/rows';
import { createMailClient, saveMailServers, waitForMail } from '@atrium/test/mail';
import { addMailUser, POLL_OPTIONS } from '@atrium/test/mail-contract';
import { buildMailSource } from '@atrium/test/mail-source';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

import { MailboxError } from '#ports/mailbox';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { mailbox } = server.platform.ports;
const openSession = mailbox.openSession.bind(mailbox);
await saveMailServers(workspace);
let maya, otherClient, ids, refusedMethods;

const refuseCommand = () => Promise.reject(new MailboxError('refused', 'Quota exceeded'));

vi.spyOn(mailbox, 'openSession').mockImplementation(async (...parameters) => {
  const session = await openSession(...parameters);
  return {
    ...session,
    openFolder: async (path) => ({ ...(await session.openFolder(path)), ...refusedMethods }),
  };
});

beforeEach(async () => {
  refusedMethods = { moveMessages: refuseCommand, deleteMessages: refuseCommand };
  maya = await addMailUser(workspace);
  otherClient = createMailClient(mailbox, maya);
  await otherClient.appendMessages('INBOX', [buildMailSource(), buildMailSource()]);
  ids = (await waitForMail(maya, 'inbox', 2)).map(({ id }) => id);
});

const expectAccountRefusal = () =>
  expect.poll(async () => (await maya.getRow(mailAccountKind, maya.id)).refusal, POLL_OPTIONS);

async function archiveFirstMessage() {
  await maya.sendCommand(moveMessages, { ids: [ids[0]], folder: getRoleFolderId(maya.id, 'archive') });
  await expectAccountRefusal().toBe('Quota exceeded');
}

test('a refused move shows on the account until a retry succeeds', async () => {
  await archiveFirstMessage();
  refusedMethods = {};

  await maya.sendCommand(flagMessages, { ids, isRead: true });

  await expectAccountRefusal().toBeNull();
  expect(await otherClient.listMessages('Archive')).toHaveLength(1);
});

test('undoing a refused move returns the message to its folder', async () => {
  await archiveFirstMessage();

  await maya.sendRequest(undoRefusedChanges, {});

  await waitForMail(maya, 'inbox', 2);
  await expectAccountRefusal().toBeNull();
});

test('undoing a refused deletion downloads the messages again', async () => {
  await maya.sendCommand(deleteMessages, { ids });
  await expectAccountRefusal().toBe('Quota exceeded');

  await maya.sendRequest(undoRefusedChanges, {});

  await waitForMail(maya, 'inbox', 2);
});

test('a folder with mail is not deleted', async () => {
  await maya.sendRequest(createMailFolder, { name: 'Customers' });
  const { id } = await waitUntil(async () => (await maya.listRows(mailFolderKind, { name: 'Customers' }))[0]);
  await otherClient.appendMessages('Customers', [buildMailSource()]);

  await expectRefusal(maya.sendRequest(deleteMailFolder, { id }), 'conflict');
});

test('a standard folder is not deleted', async () => {
  await expectRefusal(
    maya.sendRequest(deleteMailFolder, { id: getRoleFolderId(maya.id, 'junk') }),
    'conflict',
  );
});

test.each([
  ['INBOX', 'conflict'],
  ['Customers/', 'invalid_input'],
  ['100%', 'invalid_input'],
])('the folder name %s is refused', async (name, code) => {
  await expectRefusal(maya.sendRequest(createMailFolder, { name }), code);
});
