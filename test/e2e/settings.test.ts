import { setModuleEnabled } from '@atrium/domain/organisation/commands';

import { PASSWORD } from '../support/settings.ts';
import { NEW_PASSWORD } from '../support/sign-in.ts';
import { expectAccessible, getButton, getField, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('a wrong current password is reported, and the new one stays typed', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/settings');
  await getButton(page, 'Change password').click();
  await getField(page, 'Current password').fill('wrong');
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Save').click();
  await expect(page.getByText('This password is incorrect.')).toBeVisible();

  await getField(page, 'Current password').fill(PASSWORD);
  await getButton(page, 'Save').click();

  await expect(page.getByText('Your password was changed.')).toBeVisible();
});

test('revoking another browser signs it out', async ({ page, workspace: { maya }, openBrowser }) => {
  const otherPage = await openBrowser(maya);
  await signIn(page, maya, '/settings');

  await page.getByRole('button', { name: 'Revoke Chrome' }).click();
  await getButton(page.getByRole('dialog'), 'Revoke').click();

  await expect(otherPage.getByText('You were signed out on this device.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Revoke Chrome' })).toBeHidden();
});

test('the chosen theme survives a reload', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/settings');

  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.reload();

  await expect(page.getByRole('heading', { name: 'Theme' })).toHaveCSS('color', 'rgb(236, 237, 240)');
});

test('an administrator sees who can use each module', async ({ page, workspace }) => {
  await workspace.addPersonWithRights('Tomas Berg', { chat: 'none' });
  await workspace.administrator.sendCommand(setModuleEnabled, { module: 'tasks', isEnabled: false });

  await signIn(page, workspace.administrator, '/settings');

  await expect(page.getByRole('main')).toContainText(/Module visibility.*Chat.*4 of 5 people.*Tasks\s*Off/);
  await expectAccessible(page);
});
