import { mailMessageKind } from '@atrium/domain/mail/rows';

import { createPng } from '../support/attachments.ts';
import { buildMailSource, DANA } from '../support/mail-source.ts';
import {
  connectTestMailbox,
  createMailClient,
  listMail,
  MAILBOX_PASSWORD,
  saveMailServers,
  waitForMail,
  waitForMailStatus,
} from '../support/mail.ts';
import { expectAccessible, getButton, getField, goOffline, signIn } from './support/actions.ts';
import { expect, test as baseTest } from './support/fixtures.ts';

const test = baseTest.extend({
  /** Fills Maya's inbox with one message per set of fields, the last being the newest, and shows it. */
  async openInbox({ page, server, workspace }, use) {
    await use(async (...messages) => {
      const client = createMailClient(server.platform.ports.mailbox, workspace.maya);
      await client.appendMessages('INBOX', messages.map(buildMailSource));
      await saveMailServers(workspace);
      await connectTestMailbox(workspace.maya);
      await signIn(page, workspace.maya, '/mail');
    });
  },
});

const getRow = (page, name) => page.getByRole('link', { name });
const getBody = (page) => page.getByTitle('Mail body').contentFrame();

test('a person connects their mailbox from the empty state', async ({ page, workspace }) => {
  await saveMailServers(workspace);
  await signIn(page, workspace.maya, '/mail');

  await getButton(page, 'Connect mailbox').click();
  await page.getByLabel('Mailbox password').fill(MAILBOX_PASSWORD);
  await getButton(page, 'Connect').click();

  await expect(page.getByText('No mail in Inbox')).toBeVisible();
});

test("an administrator connects a person's mailbox in the console", async ({ page, workspace }) => {
  await saveMailServers(workspace);
  await signIn(page, workspace.administrator, '/admin');

  await page.getByRole('row', { name: 'Maya Okafor' }).getByRole('button').last().click();
  await page.getByRole('menuitem', { name: 'Connect mailbox' }).click();
  await page.getByLabel('Mailbox password').fill(MAILBOX_PASSWORD);
  await getButton(page, 'Connect mailbox').click();

  await expect(page.getByText('The mailbox of Maya Okafor is connected.')).toBeVisible();
  await waitForMailStatus(workspace.maya, 'ready');
});

test('opening a mail marks it as read @both', async ({ page, openInbox, workspace: { maya } }) => {
  await openInbox({ attachments: [{ filename: 'terms.pdf', content: 'PDF' }] });

  await getRow(page, 'Depot rollout').click();

  await expect(page.getByText('terms.pdf')).toBeVisible();
  await expect.poll(() => listMail(maya, 'inbox')).toMatchObject([{ isRead: true }]);
  await expectAccessible(page);
});

test('HTML shows its inline image, and loads a remote one only when asked', async ({ page, openInbox }) => {
  const png = await createPng();
  let requestCount = 0;
  await page.route('https://tracker.example/*', (route) => {
    requestCount += 1;
    return route.fulfill({ body: png });
  });
  await openInbox({
    html: `<style>* img[tabindex="0"] + div {display:none}</style>
      <img alt="Logo" src="cid:logo"><img alt="Banner" src="https://tracker.example/a.png"><div>Spring offer</div>`,
    attachments: [{ filename: 'logo.png', cid: 'logo', content: png }],
  });

  await getRow(page, 'Depot rollout').click();
  await expect(getBody(page).getByAltText('Logo')).toHaveJSProperty('naturalWidth', 64);
  await expect(getBody(page).getByText('Spring offer')).toBeVisible();
  expect(requestCount).toBe(0);

  await getButton(page, 'Show images').click();
  await expect(getBody(page).getByAltText('Banner')).toHaveJSProperty('naturalWidth', 64);
});

test('a mail that is written offline reaches a colleague with its attachment @offline', async ({
  page,
  openInbox,
  workspace: { jonas },
}) => {
  await openInbox();
  await connectTestMailbox(jonas);
  await getButton(page, 'Compose').first().click();
  await getField(page, 'To').fill('lind');
  await page.getByRole('button', { name: 'Jonas Lind' }).click();
  await goOffline(page);

  await getField(page, 'Subject').fill('Survey');
  await getField(page, 'Message').fill('Done');
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /Attach.* file/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('Notes') });
  await expect(page.getByText('notes.txt')).toBeVisible();
  await getButton(page, 'Send').click();
  await expect(getRow(page, 'Drafts')).toContainText('1');
  await page.context().setOffline(false);

  expect(await waitForMail(jonas, 'inbox')).toMatchObject([
    { subject: 'Survey', text: 'Done', attachments: [{ name: 'notes.txt' }] },
  ]);
});

test('a reply starts above the quote, and returns to the editor when its sending is undone @both @offline', async ({
  page,
  openInbox,
  workspace: { maya },
}) => {
  await openInbox({});
  await getRow(page, 'Depot rollout').click();
  await getButton(page, 'Reply').click();
  await expect(getField(page, 'Message')).toBeFocused();
  // Offline, the time to undo does not run out.
  await goOffline(page);

  await page.keyboard.type('Agreed');
  await getButton(page, 'Send').click();
  await getButton(page, 'Undo send').click();
  await expect(getField(page, 'Message')).toHaveValue(/^Agreed\n\nOn .* wrote:\n> Hello$/);
  await page.context().setOffline(false);

  await expect
    .poll(() => listMail(maya, 'drafts'))
    .toMatchObject([{ to: [DANA], text: expect.stringContaining('Agreed'), sendState: null }]);
});

test('a draft is saved while it is open, with its formatting', async ({
  page,
  openInbox,
  workspace: { maya },
}) => {
  await openInbox();
  await getButton(page, 'Compose').first().click();

  await getField(page, 'Subject').fill('Quote');
  await getField(page, 'Message').fill('Total');
  await page.keyboard.press('ControlOrMeta+a');
  await getButton(page, 'Bold').click();

  await expect
    .poll(() => maya.listRows(mailMessageKind), { timeout: 30_000 })
    .toMatchObject([{ isDraft: true, subject: 'Quote', text: '**Total**' }]);
});

test('an invalid recipient is named, and nothing is sent', async ({ page, openInbox }) => {
  await openInbox();
  await getButton(page, 'Compose').first().click();

  await getField(page, 'To').fill('dana@northwind.example; owen');
  await getButton(page, 'Send').click();

  await expect(page.getByText('“owen” is not an e-mail address.')).toBeVisible();
});

test('several mails are archived at once, and Undo brings them back', async ({ page, openInbox }) => {
  await openInbox({ subject: 'Report one' }, { subject: 'Report two' });
  await expect(getRow(page, 'Report')).toHaveCount(2);

  await getButton(page, 'Select mail').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Archive').click();
  await expect(page.getByText('No mail in Inbox')).toBeVisible();
  await getButton(page, 'Undo').click();

  await expect(getRow(page, 'Report')).toHaveCount(2);
});

test('keys open and archive a mail, and the next one opens', async ({
  page,
  openInbox,
  workspace: { maya },
}) => {
  await openInbox({ subject: 'Report one' }, { subject: 'Report two' });
  await expect(getRow(page, 'Report')).toHaveCount(2);

  await page.keyboard.press('j');
  await expect(page.getByRole('heading', { name: 'Report two' })).toBeVisible();
  await page.keyboard.press('e');

  await expect(page.getByRole('heading', { name: 'Report one' })).toBeVisible();
  expect(await waitForMail(maya, 'archive')).toMatchObject([{ subject: 'Report two' }]);
});

test('a swipe to the left moves a mail to the trash @phone', async ({
  page,
  openInbox,
  workspace: { maya },
}) => {
  await openInbox({});
  await getRow(page, 'Depot rollout').hover();
  const { y } = await getRow(page, 'Depot rollout').boundingBox();

  await page.mouse.down();
  await page.mouse.move(10, y + 40, { steps: 5 });
  await page.mouse.up();

  expect(await waitForMail(maya, 'trash')).toMatchObject([{ isRead: false }]);
});

test('search finds a word of the body', async ({ page, openInbox }) => {
  await openInbox({ subject: 'Report one', text: 'Forty doors' }, { subject: 'Report two' });

  await getButton(page, 'Search mail').click();
  await page.getByLabel('Search mail', { exact: true }).fill('doors');

  await expect(getRow(page, 'Report')).toHaveText([/Report one/]);
});

test("a colleague's Mail button starts a mail to them", async ({ page, openInbox, workspace: { jonas } }) => {
  await openInbox();
  await page.goto(`/contacts/colleagues/${jonas.id}`);

  await getButton(page, 'Mail').click();

  await expect(getField(page, 'To')).toHaveValue(jonas.email);
});

test('a folder is created from the folder menu @phone', async ({ page, openInbox }) => {
  await openInbox();

  await getButton(page, 'Folders').click();
  await page.getByRole('menuitem', { name: 'New folder' }).click();
  await getField(page, 'Folder name').fill('Customers');
  await getButton(page, 'Create folder').click();
  await getButton(page, 'Folders').click();

  await expect(page.getByRole('menuitem', { name: 'Customers' })).toBeVisible();
});

test('a forward shows the HTML that it quotes, until that is edited as text', async ({ page, openInbox }) => {
  await openInbox({ text: 'Doors', html: '<table><tr><td>Doors</td></tr></table>' });
  await getRow(page, 'Depot rollout').click();

  await getButton(page, 'Forward').click();
  await expect(getBody(page.getByRole('group', { name: 'Quoted mail' })).locator('td')).toHaveText('Doors');

  await getButton(page, 'Edit as text').click();
  await expect(getField(page, 'Message')).toHaveValue(/\n> Doors$/);
});
