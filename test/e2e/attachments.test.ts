import { randomBytes } from 'node:crypto';
import { readFile, truncate, writeFile } from 'node:fs/promises';

import { MAX_ATTACHMENT_BYTES } from '@atrium/domain/attachments/attachment';
import { messageKind } from '@atrium/domain/chat/rows';

import { createPng, downloadAttachment, uploadImage } from '../support/attachments.ts';
import { createGroup, postMessage } from '../support/chat.ts';
import { waitUntil } from '../support/wait.ts';
import { expectAccessible, getButton, getField, goOffline, isPhone, signIn } from './support/actions.ts';
import { getMessage, sendFromComposer } from './support/chat.ts';
import { expect, test as baseTest } from './support/fixtures.ts';

const PLAN = { name: 'План 2027.pdf', mimeType: 'application/pdf', buffer: randomBytes(300_000) };

const test = baseTest.extend({
  /** A group of Maya and Jonas, which `page` shows to Maya. */
  async group({ page, workspace }, use) {
    const id = await createGroup(workspace.maya, [workspace.jonas]);
    const path = `/chat/${id}`;
    const listMessages = () => workspace.jonas.listRows(messageKind, { conversationId: id });
    await signIn(page, workspace.maya, path);

    await use({
      id,
      path,
      listMessages,
      waitForMessage: () => waitUntil(async () => (await listMessages())[0]),
    });
  },
});

const getTray = (page) => page.getByRole('group', { name: 'Attached files' });

async function chooseFiles(button, files) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(files);
}

async function attachFiles(page, files) {
  if (isPhone(page)) await getButton(page, 'Attach').click();
  await chooseFiles(page.getByRole(isPhone(page) ? 'menuitem' : 'button', { name: 'Attach a file' }), files);
}

function expectImageWidth(scope, width) {
  return expect(scope.locator('img').last()).toHaveJSProperty('naturalWidth', width);
}

test('a picked file reaches a colleague with its name and bytes @both', async ({
  page,
  group,
  workspace,
  openBrowser,
}) => {
  await attachFiles(page, PLAN);
  await expect(getTray(page)).toContainText('293 KB');
  await getButton(page, 'Send').click();

  const jonasPage = await openBrowser(workspace.jonas, group.path);
  const [download] = await Promise.all([
    jonasPage.waitForEvent('download'),
    getButton(jonasPage, `Download ${PLAN.name}`).click(),
  ]);

  expect(download.suggestedFilename()).toBe(PLAN.name);
  expect(PLAN.buffer.equals(await readFile(await download.path()))).toBe(true);
});

test('a file survives offline restarts as a draft and in the outbox @offline', async ({
  page,
  group,
  workspace,
}) => {
  const buffer = randomBytes(9 * 1024 * 1024);
  await goOffline(page);
  await attachFiles(page, { ...PLAN, buffer });
  await expect(getTray(page)).toContainText(PLAN.name);

  await page.reload();
  await expect(getTray(page)).toContainText(PLAN.name);
  await sendFromComposer(page, 'The plan');
  await expect(getMessage(page, 'The plan')).toContainText('Pending');
  await page.reload();
  await expect(getMessage(page, 'The plan').getByRole('progressbar')).toBeVisible();
  await page.context().setOffline(false);

  const { attachments } = await group.waitForMessage();
  expect(buffer.equals(await downloadAttachment(workspace.jonas, attachments[0]))).toBe(true);
});

test('an upload shows a local preview, and can be cancelled and retried', async ({ page, group }) => {
  await page.route('**/api/v1/upload?*', () => {});
  await attachFiles(page, { name: 'site.png', mimeType: 'image/png', buffer: await createPng(1200, 600) });
  await expect(getTray(page)).toContainText('site.png');
  await sendFromComposer(page, 'The site');
  await expectImageWidth(getButton(page, 'Open site.png'), 1200);

  await getButton(page, 'Cancel upload of site.png').click();
  await expect(getButton(getMessage(page, 'The site'), 'Retry')).toBeVisible();
  expect(await group.listMessages()).toEqual([]);

  await page.unrouteAll();
  await getButton(getMessage(page, 'The site'), 'Retry').click();
  await expectImageWidth(getButton(page, 'Open site.png'), 800);
});

test('a file of more than 100 MB is refused before the upload', async ({ page, group }, testInfo) => {
  const path = testInfo.outputPath('video.mp4');
  await writeFile(path, '');
  await truncate(path, MAX_ATTACHMENT_BYTES + 1);

  await attachFiles(page, path);
  await expect(page.getByText('video.mp4 is larger than 100 MB.')).toBeVisible();
  await sendFromComposer(page, 'Too large');

  expect(await group.waitForMessage()).toMatchObject({ attachments: [] });
});

test('pasted and dropped files join the draft, and can be removed', async ({ page, group }) => {
  await getField(page, 'Message').evaluate((field) => {
    function createTransfer(...names) {
      const transfer = new DataTransfer();
      for (const name of names) transfer.items.add(new File([name], name, { type: 'text/plain' }));
      return transfer;
    }
    field.dispatchEvent(
      new ClipboardEvent('paste', { bubbles: true, clipboardData: createTransfer('pasted.txt') }),
    );
    field.dispatchEvent(
      new DragEvent('drop', { bubbles: true, dataTransfer: createTransfer('dropped.txt', 'wrong.txt') }),
    );
  });
  await getButton(page, 'Remove wrong.txt').click();
  await getButton(page, 'Send').click();

  const { attachments } = await group.waitForMessage();
  expect(new Set(attachments.map(({ name }) => name))).toEqual(new Set(['pasted.txt', 'dropped.txt']));
});

test('images load without moving the text, and open in the viewer @both', async ({
  page,
  group,
  workspace,
}) => {
  const heldRoutes = [];
  await page.route('**/api/v1/download?*', (route) => void heldRoutes.push(route), { times: 2 });
  const attachments = [
    await uploadImage(workspace.jonas, { name: 'wide.png', width: 1600, height: 600 }),
    await uploadImage(workspace.jonas, { name: 'square.png', width: 900, height: 900 }),
  ];
  await postMessage(workspace.jonas, group.id, 'Two photos', { attachments });
  await waitUntil(() => heldRoutes.length === 2);
  const initialBox = await getMessage(page, 'Two photos').boundingBox();

  for (const route of heldRoutes) await route.continue();
  for (const { name } of attachments) await expectImageWidth(getButton(page, `Open ${name}`), 800);
  expect(await getMessage(page, 'Two photos').boundingBox()).toEqual(initialBox);

  await getButton(page, 'Open wide.png').click();
  await expectImageWidth(page.getByRole('img', { name: 'wide.png' }), 1600);
  await expectAccessible(page);
  await (isPhone(page) ? getButton(page, 'Next image').click() : page.keyboard.press('ArrowRight'));
  await expectImageWidth(page.getByRole('img', { name: 'square.png' }), 900);
  await page.keyboard.press('Escape');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('holding the microphone records a clip that plays', async ({ page, group }) => {
  await getButton(page, 'Record a voice clip').hover();
  await page.mouse.down();
  await expect(page.getByRole('timer')).toHaveText(/0:(0[3-9]|[1-5]\d)/);
  await page.mouse.up();

  const [clip] = (await group.waitForMessage()).attachments;
  expect(clip).toMatchObject({ kind: 'voice', mime: 'audio/wav' });
  expect(clip.waveform).toHaveLength(40);

  await getButton(page, 'Play').click();
  await expect(page.getByRole('slider')).not.toHaveAttribute('aria-valuenow', '0');
  await expect(getButton(page, 'Play')).toBeVisible();
  await expectAccessible(page);
});

test('a touch that slides off the microphone sends nothing @phone', async ({ page, group }) => {
  const { x, y } = await getButton(page, 'Record a voice clip').boundingBox();
  const devTools = await page.context().newCDPSession(page);
  const sendTouch = (type, touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });

  await sendTouch('touchStart', [{ x: x + 20, y: y + 20 }]);
  await expect(getButton(page, 'Send voice clip')).toBeEnabled();
  await sendTouch('touchMove', [{ x: x - 100, y: y + 20 }]);
  await sendTouch('touchEnd', []);
  await getButton(page, 'Discard recording').click();
  await sendFromComposer(page, 'In writing instead');

  expect(await group.waitForMessage()).toMatchObject({ sequence: 1, attachments: [] });
});

test('a recording started by keyboard stops at 5 minutes', async ({ page, group }) => {
  await getButton(page, 'Record a voice clip').press('Enter');
  await expect(getButton(page, 'Send voice clip')).toBeFocused();

  await page.clock.setSystemTime(Date.now() + 301_000);
  await expect(page.getByRole('timer')).toHaveText('5:00');
  await page.keyboard.press('Enter');

  expect(await group.waitForMessage()).toMatchObject({ attachments: [{ kind: 'voice', durationSec: 300 }] });
});

test('signing out deletes the files that were not sent', async ({ page, group: _group }) => {
  const listDatabaseNames = () =>
    page.evaluate(async () => (await indexedDB.databases()).map(({ name }) => name).join());
  await attachFiles(page, PLAN);
  await expect(getTray(page)).toContainText(PLAN.name);
  expect(await listDatabaseNames()).toContain('-files');

  await page.getByRole('link', { name: 'Settings' }).click();
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(listDatabaseNames).not.toContain('-files');
});

test('a profile photo shows to colleagues until it is removed', async ({
  page,
  group,
  workspace,
  openBrowser,
}) => {
  await postMessage(workspace.jonas, group.id, 'Hello');
  const jonasPage = await openBrowser(workspace.jonas, '/settings');

  await chooseFiles(getButton(jonasPage, 'Add a photo'), {
    name: 'me.png',
    mimeType: 'image/png',
    buffer: await createPng(600, 400),
  });
  await expectImageWidth(getMessage(page, 'Hello'), 256);

  await getButton(jonasPage, 'Remove photo').click();
  await getButton(jonasPage.getByRole('dialog'), 'Remove photo').click();
  await expect(getMessage(page, 'Hello').locator('img')).toHaveCount(0);
});
