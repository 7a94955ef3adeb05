import { deleteMessages } from '@atrium/domain/mail/commands';
import { saveDraft, sendMail } from '@atrium/domain/mail/draft-commands';
import { mailMessageKind } from '@atrium/domain/mail/rows';
import { createPng, downloadAttachment } from '@atrium/test/attachments';
import { createMailClient, saveMailServers, waitForMail } from '@atrium/test/mail';
import { addMailUser } from '@atrium/test/mail-contract';
import { buildMailSource } from '@atrium/test/mail-source';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const TABLE = '<table><tr><td style="color:red">Forty doors</td></tr></table>';

const server = await startTestServer();
const workspace = await server.createWorkspace();
const png = await createPng();
await saveMailServers(workspace);
let maya, jonas, quotedId;

beforeEach(async () => {
  [maya, jonas] = [await addMailUser(workspace), await addMailUser(workspace)];
  await createMailClient(server.platform.ports.mailbox, maya).appendMessages('INBOX', [
    buildMailSource({
      text: 'Forty doors',
      html: `${TABLE}<img src="cid:logo"><img src="https://northwind.example/a.png">`,
      attachments: [{ filename: 'logo.png', cid: 'logo', content: png }],
    }),
  ]);
  [{ id: quotedId }] = await waitForMail(maya, 'inbox');
});

async function sendToJonas(fields) {
  await maya.createRow(sendMail, { to: [jonas.email], text: 'See below', quotedId, ...fields });
  return (await waitForMail(jonas, 'inbox'))[0];
}

test('a quote keeps its layout in HTML, and is marked in plain text', async () => {
  const { html, text } = await sendToJonas();

  expect(html).toContain(TABLE);
  expect(text).toBe('See below\n> Forty doors');
});

test('a quote keeps its inline and remote images', async () => {
  const { html, attachments } = await sendToJonas();

  expect(html).toContain(`<img data-attachment-id="${attachments[0].id}"`);
  expect(html).toContain('<img data-remote-src="https://northwind.example/a.png"');
  expect(await downloadAttachment(jonas, attachments[0])).toEqual(png);
});

test('a draft keeps its quote when the original is deleted', async () => {
  const id = await maya.createRow(saveDraft, { quotedId });
  await maya.sendCommand(deleteMessages, { ids: [quotedId] });

  const { quote } = await maya.getRow(mailMessageKind, id);
  expect(await downloadAttachment(maya, quote.images[0])).toEqual(png);
  expect((await sendToJonas({ id })).html).toContain(TABLE);
});

test("a colleague's mail cannot be quoted", async () => {
  await expectRefusal(jonas.createRow(saveDraft, { quotedId }), 'conflict');
});
