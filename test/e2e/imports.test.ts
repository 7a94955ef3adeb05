import { readFile } from 'node:fs/promises';

import { contactCommands } from '@atrium/domain/contacts/commands';
import { opportunityKind } from '@atrium/domain/crm/rows';

import { joinLines } from '../support/imports.ts';
import { expectAccessible, getButton, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function chooseMenuItem(page, triggerName, itemName) {
  await page.getByRole('button', { name: triggerName }).click();
  await page.getByRole('menuitem', { name: itemName, exact: true }).click();
}

async function chooseFile(page, ...lines) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name: 'list.csv', mimeType: 'text/csv', buffer: Buffer.from(joinLines(...lines)) });
}

test('contacts are imported with a changed mapping, and a refused row is explained @both', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.maya, '/contacts');
  await chooseMenuItem(page, 'List actions', 'Import contacts');
  await chooseFile(page, 'Customer;E-mail', 'Ada Lind;ada@north.example', 'Bo Berg;nope');
  await expect(getButton(page, 'Import 2 rows')).toBeDisabled();

  await chooseMenuItem(page, 'Customer: Do not import', 'Name');
  await expectAccessible(page);
  await getButton(page, 'Import 2 rows').click();

  await expect(page.getByLabel('Created: 1')).toBeVisible();
  await expect(page.getByText('Row 3 was refused')).toBeVisible();
  await expect(page.getByText('“nope” in E-mail')).toBeVisible();
  await getButton(page, 'Done').click();
  await expect(page.getByText('Ada Lind')).toBeVisible();
});

test('a date that could be day or month first is asked about', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/crm');
  await chooseMenuItem(page, 'List actions', 'Import opportunities');
  await chooseFile(page, 'Title,Close date', 'Fleet renewal,03/04/2027');
  await expect(getButton(page, 'Import 1 row')).toBeDisabled();

  await chooseMenuItem(page, 'Which comes first in “03/04/2027”', 'The day');
  await getButton(page, 'Import 1 row').click();

  await expect(page.getByLabel('Created: 1')).toBeVisible();
  expect(await workspace.maya.listRows(opportunityKind)).toMatchObject([{ closeDate: '2027-04-03' }]);
});

test('an unreadable file is explained, and another can be chosen', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/contacts');
  await page.getByRole('tab', { name: 'Companies' }).click();
  await chooseMenuItem(page, 'List actions', 'Import companies');

  await chooseFile(page, '%PDF-1.7');
  await expect(page.getByText('The file is not a table.')).toBeVisible();

  await chooseFile(page, 'Company', 'Nordwind');
  await expect(getButton(page, 'Import 1 row')).toBeEnabled();
});

test('a reader can export contacts, and cannot import them', async ({ page, workspace }) => {
  await workspace.maya.createRow(contactCommands.create, { name: 'Ada Lind' });
  await signIn(page, await workspace.addPersonWithRights('Rae Reader', { contacts: 'read' }), '/contacts');
  await getButton(page, 'List actions').click();
  await expect(page.getByRole('menuitem')).toHaveText(['Export contacts']);

  const [download] = await Promise.all([page.waitForEvent('download'), page.getByRole('menuitem').click()]);

  expect(download.suggestedFilename()).toBe('contacts.csv');
  expect(await readFile(await download.path(), 'utf8')).toContain('Ada Lind');
});

test('an administrator imports people in the console', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin/people');
  await getButton(page, 'Import').click();
  await chooseFile(page, 'Name,Login', 'Ada Lind,ada@north.example');

  await page.getByLabel('Login').selectOption('E-mail');
  await getButton(page, 'Import 1 row').click();
  await getButton(page, 'Done').click();

  await expect(page.getByRole('row', { name: 'Ada Lind' })).toBeVisible();
});
