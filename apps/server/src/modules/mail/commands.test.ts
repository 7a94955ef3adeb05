import { createId } from '@atrium/domain/engine/ids';
import { deleteMessages, flagMessages, moveMessages, setSignature } from '@atrium/domain/mail/commands';
import { cancelSend, saveDraft, sendMail } from '@atrium/domain/mail/draft-commands';
import { getRoleFolderId } from '@atrium/domain/mail/rows';
import { connectTestMailbox, createMailClient, saveMailServers, waitForMail } from '@atrium/test/mail';
import { addMailUser } from '@atrium/test/mail-contract';
import { buildMailSource, DANA } from '@atrium/test/mail-source';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { jonas } = workspace;
await saveMailServers(workspace);
await connectTestMailbox(jonas);
let maya, people, ids;

beforeEach(async () => {
  maya = await addMailUser(workspace);
  people = { sender: maya, outsider: workspace.administrator };
  await createMailClient(server.platform.ports.mailbox, maya).appendMessages('INBOX', [buildMailSource()]);
  ids = (await waitForMail(maya, 'inbox')).map(({ id }) => id);
});

test('mailMessage.flag lowers the unread count once for a repeated id', async () => {
  const { mailFolder } = await verifyCommand(server, people, flagMessages, {
    ids: [...ids, ...ids],
    isRead: true,
  });

  expect(mailFolder).toContainEqual(
    expect.objectContaining({ role: 'inbox', totalCount: 1, unreadCount: 0 }),
  );
});

test('mailMessage.move takes the counts along', async () => {
  const folder = getRoleFolderId(maya.id, 'junk');

  const { mailFolder } = await verifyCommand(server, people, moveMessages, { ids, folder });

  expect(mailFolder.filter(({ totalCount }) => totalCount > 0)).toMatchObject([
    { id: folder, unreadCount: 1 },
  ]);
});

test("mailMessage.move refuses a colleague's folder", async () => {
  await expectRefusal(
    maya.sendCommand(moveMessages, { ids, folder: getRoleFolderId(jonas.id, 'inbox') }),
    'no_access',
  );
});

test('mailMessage.delete removes the row', async () => {
  const { mailMessage } = await verifyCommand(server, people, deleteMessages, { ids });

  expect(mailMessage).toEqual([]);
});

test('mailAccount.setSignature stores the text', async () => {
  const { mailAccount } = await verifyCommand(server, people, setSignature, {
    id: maya.id,
    signature: 'Maya',
  });

  expect(mailAccount).toMatchObject([{ signature: 'Maya' }]);
});

test('mailMessage.saveDraft creates a draft', async () => {
  const id = createId();

  const { mailMessage } = await verifyCommand(server, people, saveDraft, { id, text: 'Dear Dana' });

  expect(mailMessage).toContainEqual(expect.objectContaining({ id, isDraft: true, preview: 'Dear Dana' }));
});

test("mailMessage.saveDraft refuses the id of a colleague's draft", async () => {
  const id = await jonas.createRow(saveDraft, {});

  await expectRefusal(maya.sendCommand(saveDraft, { id }), 'no_access');
});

test('mailMessage.saveDraft refuses to overwrite a received mail', async () => {
  await expectRefusal(maya.sendCommand(saveDraft, { id: ids[0] }), 'conflict');
});

test('mailMessage.send queues the mail for the time to undo', async () => {
  const id = createId();

  const { mailMessage } = await verifyCommand(server, people, sendMail, { id, to: [DANA], undoSeconds: 60 });

  expect(mailMessage).toContainEqual(expect.objectContaining({ id, sendState: 'queued' }));
});

test.each([[[]], [['dana']], [['a@b.example, c@d.example']]])(
  'mailMessage.send refuses the recipients %j',
  async (to) => {
    await expectRefusal(maya.createRow(sendMail, { to }), 'invalid_input');
  },
);

test('mailMessage.send refuses to send one mail twice', async () => {
  const id = await maya.createRow(sendMail, { to: [DANA] });

  await expectRefusal(maya.sendCommand(sendMail, { id, to: [DANA] }), 'conflict');
});

test('mailMessage.cancelSend returns a queued mail to the drafts', async () => {
  const id = await maya.createRow(sendMail, { to: [DANA], undoSeconds: 60 });

  const { mailMessage } = await verifyCommand(server, people, cancelSend, { id });

  expect(mailMessage).toContainEqual(expect.objectContaining({ id, isDraft: true, sendState: null }));
});

test('mailMessage.cancelSend refuses a mail that has left', async () => {
  const id = await maya.createRow(sendMail, { to: [DANA] });
  await waitForMail(maya, 'sent');

  await expectRefusal(maya.sendCommand(cancelSend, { id }), 'conflict');
});
