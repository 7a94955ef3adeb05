import { createId } from '@atrium/domain/engine/ids';
import { deleteMessages, flagMessages, moveMessages } from '@atrium/domain/mail/commands';
import { saveDraft, sendMail } from '@atrium/domain/mail/draft-commands';
import {
  createMailFolder,
  deleteMailFolder,
  disconnectMailbox,
  renameMailFolder,
} from '@atrium/domain/mail/requests';
import { getRoleFolderId, mailFolderKind, mailMessageKind } from '@atrium/domain/mail/rows';
import { range } from 'es-toolkit';
import { beforeEach, expect, onTestFinished, test } from 'vitest';

import { downloadAttachment, uploadAttachment } from './attachments.ts';
import { buildMailSource, DANA } from './mail-source.ts';
import { connectTestMailbox, createMailClient, listMail, waitForMail } from './mail.ts';
import { waitUntil } from './wait.ts';

export const POLL_OPTIONS = { timeout: 30_000 };

/** Adds a person whose mailbox is new, and is watched no longer than the test lasts. */
export async function addMailUser(workspace) {
  const person = await workspace.addPerson('Maya Okafor', { email: `${createId()}@${workspace.domain}` });
  await connectTestMailbox(person);
  onTestFinished(() => person.sendRequest(disconnectMailbox, {}));
  return person;
}

/** What the mail module does on any implementation of the Mailbox port. `workspace` has `servers` saved. */
export function defineMailContract({ server, workspace, servers }) {
  let maya, otherClient;

  beforeEach(async () => {
    maya = await addMailUser(workspace);
    otherClient = createMailClient(server.platform.ports.mailbox, maya, servers);
  });

  async function receiveMail(fields) {
    await otherClient.appendMessages('INBOX', [buildMailSource(fields)]);
    return (await waitForMail(maya, 'inbox'))[0];
  }

  const expectRemoteMessages = (path) => expect.poll(() => otherClient.listMessages(path), POLL_OPTIONS);
  const expectRows = (role) => expect.poll(() => listMail(maya, role), POLL_OPTIONS);
  const findFolder = async (name) => (await maya.listRows(mailFolderKind, { name }))[0];

  test('new mail arrives unread, and is counted', async () => {
    const message = await receiveMail();

    expect(message).toMatchObject({ from: DANA, subject: 'Depot rollout', text: 'Hello', isRead: false });
    expect(await maya.getRow(mailFolderKind, message.folder)).toMatchObject({
      totalCount: 1,
      unreadCount: 1,
    });
  });

  test('more messages than one batch holds arrive once each', async () => {
    const subjects = range(60).map((index) => `Report ${index}`);

    await otherClient.appendMessages(
      'INBOX',
      subjects.map((subject) => buildMailSource({ subject })),
    );

    const messages = await waitForMail(maya, 'inbox', 60);
    expect(new Set(messages.map(({ subject }) => subject))).toEqual(new Set(subjects));
  });

  test('flags that are set here reach the server', async () => {
    const { id } = await receiveMail();

    await maya.sendCommand(flagMessages, { ids: [id], isRead: true, isStarred: true });

    await expectRemoteMessages('INBOX').toMatchObject([{ isRead: true, isStarred: true }]);
  });

  test('a flag that another client sets arrives', async () => {
    await receiveMail();

    await otherClient.runInFolder('INBOX', (folder, uids) => folder.setFlag(uids, 'isStarred', true));

    await expectRows('inbox').toMatchObject([{ isRead: false, isStarred: true }]);
  });

  test('different flags that are set on both sides merge', async () => {
    const { id } = await receiveMail();

    await Promise.all([
      maya.sendCommand(flagMessages, { ids: [id], isRead: true }),
      otherClient.runInFolder('INBOX', (folder, uids) => folder.setFlag(uids, 'isStarred', true)),
    ]);

    await expectRows('inbox').toMatchObject([{ isRead: true, isStarred: true }]);
    await expectRemoteMessages('INBOX').toMatchObject([{ isRead: true, isStarred: true }]);
  });

  test('a move creates the folder that the server lacks', async () => {
    const { id } = await receiveMail();

    await maya.sendCommand(moveMessages, { ids: [id], folder: getRoleFolderId(maya.id, 'archive') });

    await expectRemoteMessages('INBOX').toEqual([]);
    expect(await otherClient.listMessages('Archive')).toHaveLength(1);
    await expectRows('archive').toMatchObject([{ id }]);
  });

  test('a message that another client moves keeps its id', async () => {
    const { id } = await receiveMail();
    await otherClient.createFolder('Archive');

    await otherClient.runInFolder('INBOX', (folder, uids) => folder.moveMessages(uids, 'Archive'));

    await expectRows('inbox').toEqual([]);
    await expectRows('archive').toMatchObject([{ id }]);
  });

  test('a new folder keeps its mail when it is renamed', async () => {
    const { id } = await receiveMail();
    await maya.sendRequest(createMailFolder, { name: 'Kunden/Müller' });
    const folder = await waitUntil(() => findFolder('Kunden / Müller'));
    await maya.sendCommand(moveMessages, { ids: [id], folder: folder.id });
    await expectRemoteMessages(folder.path).toHaveLength(1);

    await maya.sendRequest(renameMailFolder, { id: folder.id, name: 'Müller' });

    await expect.poll(() => findFolder('Kunden / Müller'), POLL_OPTIONS).toBeUndefined();
    expect(await maya.listRows(mailMessageKind)).toMatchObject([
      { id, folder: (await findFolder('Müller')).id },
    ]);
  });

  test('an empty folder is deleted', async () => {
    await maya.sendRequest(createMailFolder, { name: 'Typo' });
    const { id } = await waitUntil(() => findFolder('Typo'));

    await maya.sendRequest(deleteMailFolder, { id });

    await expect.poll(() => findFolder('Typo'), POLL_OPTIONS).toBeUndefined();
  });

  test('a deletion reaches the server', async () => {
    const { id } = await receiveMail();

    await maya.sendCommand(deleteMessages, { ids: [id] });

    await expectRemoteMessages('INBOX').toEqual([]);
  });

  test("another client's deletion arrives", async () => {
    await receiveMail();

    await otherClient.runInFolder('INBOX', (folder, uids) => folder.deleteMessages(uids));

    await expectRows('inbox').toEqual([]);
  });

  test('a draft that is saved three times is one draft on the server', async () => {
    const id = createId();

    for (const text of ['First', 'Second', 'Third']) {
      await maya.sendCommand(saveDraft, { id, text, to: ['half-typed'] });
      await expectRemoteMessages('Drafts').toMatchObject([
        { isDraft: true, source: expect.stringContaining(text) },
      ]);
    }

    expect(await listMail(maya, 'drafts')).toMatchObject([{ id, text: 'Third' }]);
  });

  test('a draft leaves those of another client alone', async () => {
    await otherClient.appendMessages('Drafts', [buildMailSource(), buildMailSource()], { isDraft: true });

    await maya.createRow(saveDraft, { text: 'Mine' });

    await expectRemoteMessages('Drafts').toHaveLength(3);
    await expectRows('drafts').toHaveLength(3);
  });

  test('a message with NUL in its subject is stored, and so is the next', async () => {
    await otherClient.appendMessages('INBOX', [
      'Subject: =?utf-8?Q?a=00?=\r\n\r\nText\r\n',
      buildMailSource(),
    ]);

    const messages = await waitForMail(maya, 'inbox', 2);

    expect(messages.map(({ subject }) => subject)).toEqual(expect.arrayContaining(['a', 'Depot rollout']));
  });

  test('a decomposed folder name and a parent without messages stop no folder', async () => {
    await otherClient.appendMessages('Cafe\u0301', [buildMailSource()]);
    await otherClient.appendMessages('Customers/Northwind', [buildMailSource()]);

    await receiveMail();

    await expect.poll(() => maya.listRows(mailMessageKind), POLL_OPTIONS).toHaveLength(3);
  });

  test('a sent draft moves from Drafts to Sent', async () => {
    const jonas = await addMailUser(workspace);
    const id = await maya.createRow(saveDraft, { text: 'Quote' });
    await expectRemoteMessages('Drafts').toHaveLength(1);

    await maya.sendCommand(sendMail, { id, to: [jonas.email], text: 'Quote' });

    await expectRemoteMessages('Drafts').toEqual([]);
    expect(await otherClient.listMessages('Sent')).toMatchObject([{ isDraft: false, isRead: true }]);
    expect(await maya.listRows(mailMessageKind)).toMatchObject([{ id, isDraft: false, sendState: null }]);
  });

  test('only the Sent copy names a Bcc recipient', async () => {
    const [jonas, priya] = [await addMailUser(workspace), await addMailUser(workspace)];

    await maya.createRow(sendMail, { to: [jonas.email], bcc: [priya.email] });

    expect(await waitForMail(jonas, 'inbox')).toMatchObject([{ to: [jonas.email], bcc: [] }]);
    expect(await waitForMail(priya, 'inbox')).toMatchObject([{ to: [jonas.email], bcc: [] }]);
    await expectRemoteMessages('Sent').toMatchObject([{ source: expect.stringContaining(priya.email) }]);
  });

  test('an attachment keeps its Cyrillic name and its bytes', async () => {
    const jonas = await addMailUser(workspace);
    const attachment = await uploadAttachment(maya, { name: 'тест.txt', bytes: Buffer.from('Привет') });

    await maya.createRow(sendMail, { to: [jonas.email], attachments: [attachment] });

    const [{ attachments }] = await waitForMail(jonas, 'inbox');
    expect(attachments).toMatchObject([{ name: 'тест.txt' }]);
    expect(String(await downloadAttachment(jonas, attachments[0]))).toBe('Привет');
  });
}
