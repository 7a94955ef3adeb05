import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';

import { fileKind } from '@atrium/domain/files/rows';

import { createPng } from '../support/attachments.ts';
import { addFile, addFolder } from '../support/files.ts';
import { expectAccessible, getButton, getField, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const getItem = (page, name) => page.getByRole('main').getByRole('link', { name });

async function chooseFiles(page, buttonName, files) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(files);
}

async function runItemAction(page, name, action) {
  await getButton(page, `Actions for ${name}`).click();
  await page.getByRole('menuitem', { name: action, exact: true }).click();
}

test('restoring version 1 creates version 3 with its bytes @check-11 @both', async ({ page, workspace }) => {
  const name = '見積書 Übersicht.bin';
  const [first, second] = [3000, 2000].map((size) => ({
    name,
    mimeType: 'application/octet-stream',
    buffer: randomBytes(size),
  }));
  await signIn(page, workspace.maya, '/files');
  await chooseFiles(page, 'Upload files', [first]);
  await getItem(page, name).click();
  await chooseFiles(page, 'New version', [second]);
  await expect(page.getByText('Version 2 (current)')).toBeVisible();

  await getButton(page, 'Restore version 1').click();

  await expect.poll(() => workspace.maya.listRows(fileKind)).toMatchObject([{ versionCount: 3 }]);
  const downloadEvent = page.waitForEvent('download');
  await getButton(page.getByRole('group', { name: 'Version 3' }), `Download ${name}`).click();
  const download = await downloadEvent;
  expect(await buffer(await download.createReadStream())).toEqual(first.buffer);
  expect(download.suggestedFilename()).toBe(name);
});

test('several files upload into a new folder and are previewed', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/files');
  await getButton(page, 'New folder').click();
  await getField(page, 'Name').fill('Depot');
  await getButton(page, 'Create').click();
  await getItem(page, 'Depot').click();
  await expect(page.getByRole('heading', { name: 'Depot' })).toBeVisible();
  await chooseFiles(page, 'Upload', [
    { name: 'plan.html', mimeType: 'text/html', buffer: Buffer.from('<b>Dock 4</b>') },
    { name: 'site.png', mimeType: 'image/png', buffer: await createPng() },
  ]);

  await getItem(page, 'plan.html').click();
  await expect(page.getByText('<b>Dock 4</b>')).toBeVisible();
  await expectAccessible(page);

  await getButton(page, 'Back').click();
  await getItem(page, 'site.png').click();
  await expect(page.getByRole('heading', { name: 'site.png' })).toBeVisible();
  await expect(page.getByRole('main').locator('img')).toHaveJSProperty('naturalWidth', 64);
});

test('a dropped file is uploaded', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/files');
  const dataTransfer = await page.evaluateHandle(() => {
    const transfer = new DataTransfer();
    transfer.items.add(new File(['Minutes'], 'minutes.txt'));
    return transfer;
  });

  await page.getByText('No files yet').dispatchEvent('drop', { dataTransfer });

  await expect.poll(() => workspace.maya.listRows(fileKind)).toMatchObject([{ name: 'minutes.txt' }]);
});

test('a shared folder appears for a colleague and closes when the share is removed', async ({
  page,
  workspace: { maya, jonas },
  openBrowser,
}) => {
  await addFile(maya, 'rates.txt', { folderId: await addFolder(maya, 'Contracts') });
  await signIn(page, maya, '/files');
  const colleaguePage = await openBrowser(jonas, '/files');
  await colleaguePage.getByRole('tab', { name: 'Shared with me' }).click();

  await runItemAction(page, 'Contracts', 'Share');
  await getButton(page, 'Add a person').click();
  await page.getByRole('button', { name: /Jonas Lind/ }).click();
  await getItem(colleaguePage, 'Contracts').click();
  await expect(getItem(colleaguePage, 'rates.txt')).toBeVisible();
  await expect(getButton(colleaguePage, 'Upload')).toBeHidden();

  await getButton(page, 'Access of Jonas Lind').click();
  await page.getByRole('menuitem', { name: 'Remove access' }).click();
  await expect(colleaguePage.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test('a moved and trashed file is restored to its new folder', async ({ page, workspace: { maya } }) => {
  const folderId = await addFolder(maya, 'Archive');
  const { id } = await addFile(maya, 'rates.txt');
  await signIn(page, maya, '/files');

  await runItemAction(page, 'rates.txt', 'Move');
  await page.getByRole('dialog').getByRole('button', { name: 'Archive' }).click();
  await getButton(page, 'Move here').click();
  await page.getByRole('tab', { name: 'Recent' }).click();
  await runItemAction(page, 'rates.txt', 'Move to trash');
  await expect.poll(() => maya.getRow(fileKind, id)).toMatchObject({ trashState: 'direct' });
  await page.getByRole('tab', { name: 'Trash' }).click();
  await runItemAction(page, 'rates.txt', 'Restore');

  await expect.poll(() => maya.getRow(fileKind, id)).toMatchObject({ folderId, trashState: 'none' });
});
