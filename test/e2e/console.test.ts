import { expectAccessible, getButton, getField, signIn } from './support/actions.ts';
import { submitNewPerson } from './support/console.ts';
import { expect, test } from './support/fixtures.ts';

test('a taken e-mail address is reported at its field', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin');

  await submitNewPerson(page, { name: 'Second Maya', email: workspace.maya.email });

  await expect(getField(page, 'E-mail')).toHaveAccessibleDescription(/already has this e-mail address/);
  await expect(getField(page, 'Name')).toHaveValue('Second Maya');
});

test('a person is disabled after a question @both', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin');
  const row = page.getByRole('row', { name: 'Jonas Lind' });
  await expect(row).toBeVisible();
  await expectAccessible(page);

  await getButton(row, 'Disable').click();
  await getButton(page.getByRole('dialog'), 'Disable').click();

  await expect(row).toContainText('Disabled');
});

test('the session survives a reload', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin/modules');

  await page.reload();

  await expect(page.getByRole('heading', { name: 'Modules' })).toBeVisible();
});

test('a member has no access', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/admin');

  await expect(page.getByRole('alert')).toContainText('No access');
});
