import { saveConnection } from '@atrium/domain/connections/requests';
import { customFieldKind } from '@atrium/domain/organisation/custom-field-rows';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { taskCommands } from '@atrium/domain/tasks/commands';
import { taskKind } from '@atrium/domain/tasks/rows';

import { openTestServer } from '../support/open-server.ts';
import { expectAccessible, getButton, getField, getNavigation, signIn } from './support/actions.ts';
import { chooseAction, chooseOption, saveDialog, submitNewPerson } from './support/console.ts';
import { expect, test, WEB_ROOTS } from './support/fixtures.ts';

test('a taken e-mail address is reported at its field', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin');

  await submitNewPerson(page, { name: 'Second Maya', email: workspace.maya.email });

  await expect(getField(page, 'E-mail')).toHaveAccessibleDescription(/already has this e-mail address/);
  await expect(getField(page, 'Name')).toHaveValue('Second Maya');
});

test('a person is edited, and found by their new extension', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin');

  await chooseAction(page, 'Maya Okafor', 'Edit');
  await getField(page, 'Title').fill('Head of Sales');
  await getField(page, 'Extension').fill('987654');
  await saveDialog(page);
  await page.getByRole('searchbox').fill('987654');

  await expect(page.getByRole('row', { name: 'Jonas Lind' })).toBeHidden();
  await expect(page.getByRole('row', { name: 'Maya Okafor' })).toContainText('Head of Sales');
});

test('a person is disabled and a colleague gets their tasks @both', async ({ page, workspace }) => {
  await workspace.jonas.createRow(taskCommands.create, { title: 'Order scanners' });
  await signIn(page, workspace.administrator, '/admin');
  const row = page.getByRole('row', { name: 'Jonas Lind' });
  await expect(row).toBeVisible();
  await expectAccessible(page);

  await chooseAction(page, 'Jonas Lind', 'Disable');
  await chooseOption(page, 'Hand over to', 'Maya');
  await getButton(page.getByRole('dialog'), 'Disable').click();

  await expect(row).toContainText('Disabled');
  await expect.poll(() => workspace.maya.listRows(taskKind)).toMatchObject([{ title: 'Order scanners' }]);
});

test('a level in the role grid reaches an open app', async ({ page, workspace, openBrowser }) => {
  const tasksLink = getNavigation(await openBrowser(workspace.maya)).getByRole('link', { name: 'Tasks' });
  await expect(tasksLink).toBeVisible();
  await signIn(page, workspace.administrator, '/admin/roles');

  await page.getByLabel('Tasks for Member').selectOption('None');

  await expect(tasksLink).toBeHidden();
  await expectAccessible(page);
});

test('a team is created, and members join and leave', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin/teams');
  await getButton(page, 'Add team').click();
  await getField(page, 'Name').fill('Sales');
  await saveDialog(page);

  await chooseOption(page, 'Add a member', 'Maya');
  await chooseOption(page, 'Add a member', 'Jonas');
  await expect(page.getByRole('row', { name: 'Jonas Lind' })).toBeVisible();
  await getButton(page.getByRole('row', { name: 'Maya Okafor' }), 'Remove').click();
  await getButton(page.getByRole('dialog'), 'Remove').click();
  await page.getByRole('link', { name: 'All teams' }).click();

  await expect(page.getByRole('row', { name: 'Sales' })).toContainText('1 person');
});

test('renaming an option of a custom field keeps its stored value', async ({ page, workspace }) => {
  await signIn(page, workspace.administrator, '/admin/custom-fields/company');
  await getButton(page, 'Add field').click();
  await getField(page, 'Label').fill('Sales region');
  await page.getByLabel('Type').selectOption('Select');
  await getButton(page, 'Add option').click();
  await getField(page, 'Option 1').fill('North');
  await saveDialog(page);

  await chooseAction(page, 'Sales region', 'Edit');
  await getField(page, 'Option 1').fill('Nordics');
  await saveDialog(page);

  await expect(page.getByRole('row', { name: 'Sales region' })).toContainText('Nordics');
  expect(await workspace.maya.listRows(customFieldKind)).toMatchObject([
    { entity: 'company', key: 'sales_region', options: ['North'] },
  ]);
});

test('a change of the workspace shows in the filtered audit log', async ({ page, workspace }) => {
  await workspace.administrator.createRow(teamCommands.create, { name: 'Sales' });
  await signIn(page, workspace.administrator, '/admin/workspace');
  await chooseOption(page, 'Currency', '(EUR)');
  await getButton(page.getByRole('region', { name: 'General' }), 'Save').click();
  await expect(page.getByText('The workspace is saved.')).toBeVisible();

  await page.getByRole('link', { name: 'Audit log' }).click();
  await expect(page.getByRole('row', { name: 'Added a team' })).toBeVisible();
  await page.getByLabel('Action', { exact: true }).selectOption('Changed the workspace');

  await expect(page.getByRole('row', { name: 'Added a team' })).toBeHidden();
  await expect(page.getByRole('row', { name: 'Noor Haddad' })).toContainText('currency: EUR');
});

test('a stored secret is not shown, and is asked for again for another host', async ({ page, workspace }) => {
  const settings = {
    host: 'smtp.larkspur.example',
    senderAddress: 'atrium@larkspur.example',
    password: 'the SMTP password',
  };
  await workspace.administrator.sendRequest(saveConnection, { name: 'mailer', settings });
  await signIn(page, workspace.administrator, '/admin/connections');
  const heading = page.getByRole('button', { name: 'sends invitations' });
  await heading.click();
  await expect(getField(page, 'Password')).toHaveValue('');

  await getField(page, 'SMTP host').fill('other.larkspur.example');
  await getButton(page, 'Test').click();
  await expect(page.getByText('The address changed, so enter this again.')).toBeVisible();
  await getField(page, 'Password').fill('another password');
  await getButton(page, 'Save').click();

  await expect(heading).toContainText('Working');
});

test('the session and a filter survive a reload, and no request is refused', async ({ page, workspace }) => {
  const statuses = [];
  page.on('response', (response) => statuses.push(response.status()));
  await signIn(page, workspace.administrator, '/admin/people');
  await page.getByRole('searchbox', { name: 'Search people' }).fill('jonas');
  await expect(page).toHaveURL('/admin/people?text=jonas');

  await page.reload();

  await expect(page.getByRole('searchbox', { name: 'Search people' })).toHaveValue('jonas');
  expect(statuses).not.toContain(401);
});

test('a member has no access', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/admin');

  await expect(page.getByRole('alert')).toContainText('No access');
});

test('the console says when PUBLIC_URL is not HTTPS', async ({ page }) => {
  const server = await openTestServer({
    webRoots: WEB_ROOTS,
    environment: { PUBLIC_URL: 'http://atrium.larkspur.example' },
  });

  try {
    await signIn(page, (await server.createWorkspace()).administrator, `${server.url}/admin`);

    await expect(page.getByRole('note')).toContainText('http://atrium.larkspur.example');
  } finally {
    await server.close();
  }
});
