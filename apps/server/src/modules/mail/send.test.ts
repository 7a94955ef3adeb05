import { updateRow } from '@atrium/domain/engine/writes';
import { cancelSend, saveDraft, sendMail } from '@atrium/domain/mail/draft-commands';
import { MAIL, mailMessageKind } from '@atrium/domain/mail/rows';
import { createMailClient, listMail, saveMailServers, waitForMail } from '@atrium/test/mail';
import { addMailUser, POLL_OPTIONS } from '@atrium/test/mail-contract';
import { buildMailSource, DANA } from '@atrium/test/mail-source';
import { openTab } from '@atrium/test/presence';
import { startTestServer } from '@atrium/test/server';
import { waitUntil } from '@atrium/test/wait';
import { beforeEach, expect, test, vi } from 'vitest';

import { MailboxError } from '#ports/mailbox';

import { deliverMailJob } from './send.ts';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const { platform } = server;
const sendMessage = vi.spyOn(platform.ports.mailbox, 'sendMessage');
await saveMailServers(workspace);
let maya, otherClient;

beforeEach(async () => {
  sendMessage.mockReset();
  maya = await addMailUser(workspace);
  otherClient = createMailClient(platform.ports.mailbox, maya);
});

const runDelivery = (id) =>
  deliverMailJob.run({ platform, workspaceId: workspace.id }, { id, ownerId: maya.id });

test('a reply joins the thread on both sides', async () => {
  const jonas = await addMailUser(workspace);
  await jonas.createRow(sendMail, { to: [maya.email] });
  const [question] = await waitForMail(maya, 'inbox');

  await maya.createRow(sendMail, { to: [jonas.email], ancestorIds: [question.internetId] });

  const [sentQuestion] = await waitForMail(jonas, 'sent');
  expect(await waitForMail(jonas, 'inbox')).toMatchObject([{ threadId: sentQuestion.threadId }]);
  expect(await waitForMail(maya, 'sent')).toMatchObject([{ threadId: question.threadId }]);
});

test('Markdown becomes HTML, and typed HTML stays text', async () => {
  await maya.createRow(sendMail, { to: [maya.email], text: '**Total** <b>' });

  const [{ html }] = await waitForMail(maya, 'inbox');

  expect(html.trim()).toBe('<p><strong>Total</strong> &lt;b&gt;</p>');
});

test('a line break in the subject adds no header', async () => {
  await maya.createRow(sendMail, { to: [maya.email], subject: 'Quote\r\nCc: eve@other.example' });

  expect(await waitForMail(maya, 'inbox')).toMatchObject([{ cc: [] }]);
});

test.each([
  ['unreachable', 'failed', 'Your mail was not sent'],
  ['refused', 'failed', 'Your mail was not sent'],
  ['unconfirmed', 'unknown', 'Your mail may not have been sent'],
])('after the failure %s the draft stays as %s, and its owner is told', async (reason, sendState, title) => {
  const tab = await openTab(server, maya);
  sendMessage.mockRejectedValue(new MailboxError(reason, 'SMTP failure'));

  await maya.createRow(sendMail, { to: [DANA], text: 'Quote' });

  expect(await waitUntil(async () => (await tab.takeAlerts())[0])).toMatchObject({ title });
  expect(await listMail(maya, 'drafts')).toMatchObject([{ text: 'Quote', sendState }]);
  expect(sendMessage).toHaveBeenCalledOnce();
});

test('a delivery that a crash interrupted is not repeated', async () => {
  const id = await maya.createRow(saveDraft, { to: [DANA] });
  await workspace.runTransaction(MAIL, (transaction) =>
    transaction.write([updateRow(mailMessageKind, id, { sendState: 'sending' })]),
  );

  await runDelivery(id);

  expect(sendMessage).not.toHaveBeenCalled();
  expect(await listMail(maya, 'drafts')).toMatchObject([{ sendState: 'unknown' }]);
});

test('a cancelled mail is not delivered when its job runs', async () => {
  const id = await maya.createRow(sendMail, { to: [DANA], undoSeconds: 60 });
  await maya.sendCommand(cancelSend, { id });

  await runDelivery(id);

  expect(sendMessage).not.toHaveBeenCalled();
});

/** Each arrival takes a pass of its own, which pushes before it pulls. */
async function waitForSyncPasses() {
  for (const count of [1, 2, 3]) {
    await otherClient.appendMessages('INBOX', [buildMailSource()]);
    await waitForMail(maya, 'inbox', count);
  }
}

test('an SMTP server that files its own copy at once leaves one in Sent', async () => {
  sendMessage.mockImplementation(async (_login, { source }) => {
    await otherClient.appendMessages('Sent', [source]);
    return { refusedRecipients: [] };
  });

  const id = await maya.createRow(sendMail, { to: [DANA] });
  await waitForMail(maya, 'sent');
  await waitForSyncPasses();

  await expect.poll(() => otherClient.listMessages('Sent'), POLL_OPTIONS).toHaveLength(1);
  expect(await listMail(maya, 'sent')).toMatchObject([{ id }]);
});

test('an SMTP server that files its own copy later leaves one in Sent', async () => {
  const id = await maya.createRow(sendMail, { to: [DANA] });
  await expect.poll(() => otherClient.listMessages('Sent'), POLL_OPTIONS).toHaveLength(1);

  await otherClient.appendMessages('Sent', [sendMessage.mock.lastCall[1].source]);
  await waitForSyncPasses();

  await expect.poll(() => otherClient.listMessages('Sent'), POLL_OPTIONS).toHaveLength(1);
  expect(await listMail(maya, 'sent')).toMatchObject([{ id }]);
});
