import { companyCommands } from '@atrium/domain/contacts/commands';
import { noteKind } from '@atrium/domain/notes/rows';
import { taskCommands } from '@atrium/domain/tasks/commands';

import { createGroup, postMessage } from '../support/chat.ts';
import {
  expectAccessible,
  getButton,
  getField,
  goOffline,
  selectMenuItem,
  signIn,
} from './support/actions.ts';
import { getMessage } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';

const getPalette = (page) => page.getByRole('dialog', { name: 'Search everything' });

async function searchFor(page, text) {
  await getButton(page, 'Search everything').click();
  await getPalette(page).getByRole('searchbox').fill(text);
}

test('results are grouped by kind, and a message opens in its conversation @both', async ({
  page,
  workspace: { maya, jonas },
}) => {
  await postMessage(jonas, await createGroup(maya, [jonas]), 'Northwind wants forty scanners');
  await maya.createRow(taskCommands.create, { title: 'Quote for Northwind' });
  await maya.createRow(companyCommands.create, { name: 'Northwind' });
  await signIn(page, maya, '/chat');

  await searchFor(page, 'northwind');
  for (const name of ['Companies', 'Messages', 'Tasks']) {
    await expect(getPalette(page).getByRole('heading', { name })).toBeVisible();
  }
  await expectAccessible(page);
  await getPalette(page).getByRole('link', { name: 'forty scanners' }).click();

  await expect(getMessage(page, 'forty scanners')).toBeVisible();
});

test('the keyboard opens the palette and runs a create action', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/contacts');
  await expect(getButton(page, 'Search everything')).toBeVisible();

  await page.keyboard.press('Control+K');
  await expect(getPalette(page).getByRole('searchbox')).toBeFocused();
  await page.keyboard.type('new con');
  await page.keyboard.press('ArrowDown');
  await expect(getPalette(page).getByRole('link', { name: 'New contact' })).toHaveAttribute(
    'aria-current',
    'true',
  );
  await page.keyboard.press('Enter');

  await expect(getField(page, 'Job title')).toBeVisible();
});

test('the dialog that the palette opens for a new conversation closes again', async ({
  page,
  workspace: { maya },
}) => {
  await signIn(page, maya, '/contacts');
  await searchFor(page, 'new conv');
  await getPalette(page).getByRole('link', { name: 'New conversation' }).click();
  await expect(page.getByRole('checkbox', { name: 'Jonas Lind' })).toBeVisible();

  await getButton(page, 'Close').click();

  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a person filter narrows the results', async ({ page, workspace: { maya, jonas } }) => {
  const conversationId = await createGroup(maya, [jonas]);
  await postMessage(maya, conversationId, 'Forklift is broken');
  await postMessage(jonas, conversationId, 'Forklift is back');
  await signIn(page, maya, '/chat');
  await searchFor(page, 'fork');
  await expect(getPalette(page).getByRole('link')).toHaveCount(2);

  await getButton(page, 'Person').click();
  await page.getByRole('dialog', { name: 'Person' }).getByRole('button', { name: 'Jonas Lind' }).click();

  await expect(getPalette(page).getByRole('link')).toHaveText([/Forklift is back/]);
});

test('a conversation filter narrows the results', async ({ page, workspace: { maya, jonas } }) => {
  await postMessage(maya, await createGroup(maya, [jonas], 'East depot'), 'Forklift is broken');
  await postMessage(maya, await createGroup(maya, [jonas], 'West depot'), 'Forklift is back');
  await signIn(page, maya, '/tasks');
  await searchFor(page, 'fork');

  await getButton(page, 'Conversation').click();
  await page.getByRole('button', { name: 'West depot' }).click();

  await expect(getPalette(page).getByRole('link')).toHaveText([/Forklift is back/]);
});

test('a range of dates narrows the results @phone', async ({ page, workspace: { maya } }) => {
  await maya.createRow(taskCommands.create, { title: 'Forklift service', due: '2026-03-02' });
  await maya.createRow(taskCommands.create, { title: 'Forklift lease', due: '2026-06-01' });
  await signIn(page, maya, '/chat');
  await searchFor(page, 'fork');

  await selectMenuItem(page, 'Date', 'Choose dates');
  await page.getByLabel('To', { exact: true }).fill('2026-03-31');
  await getButton(page, 'Apply').click();

  await expect(getPalette(page).getByRole('link')).toHaveText([/Forklift service/]);
});

test('offline it searches the device and says so @offline', async ({ page, workspace: { maya, jonas } }) => {
  const conversationId = await createGroup(maya, [jonas]);
  await postMessage(jonas, conversationId, 'Réunion à Zürich');
  await signIn(page, maya, `/chat/${conversationId}`);
  await expect(getMessage(page, 'Zürich')).toBeVisible();
  await goOffline(page);

  await searchFor(page, 'zur');

  await expect(getPalette(page).getByRole('link')).toHaveText([/Réunion à Zürich/]);
  await expect(getPalette(page).getByRole('alert')).toContainText('what this device holds');
});

test('the palette creates one note and opens it', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/chat');
  await searchFor(page, 'new note');

  await getPalette(page).getByRole('link', { name: 'New note' }).click();

  await expect(page).toHaveURL(/\/notes\/[\da-f-]{36}$/);
  await expect.poll(() => maya.listRows(noteKind)).toHaveLength(1);
});
