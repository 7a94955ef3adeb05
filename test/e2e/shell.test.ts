import { createGroup } from '../support/chat.ts';
import { getButton, getField, getNavigation, openModule, signIn } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test('a module switched off in the console leaves the open app at once @both', async ({
  page,
  openBrowser,
  workspace,
}) => {
  await signIn(page, workspace.maya, '/tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();
  const consolePage = await openBrowser(workspace.administrator, '/admin/modules');

  await consolePage.getByRole('switch', { name: 'Tasks' }).click();

  await expect(page.getByRole('heading', { name: 'Not available in your workspace' })).toBeVisible();
  await page.goto('/more');
  await expect(page.getByRole('main').getByRole('link', { name: 'Settings' })).toBeVisible();
  await expect(page.getByRole('link', { name: 'Tasks' })).toHaveCount(0);
});

test('a module that the role does not include shows No access', async ({ page, workspace }) => {
  await signIn(page, await workspace.addPersonWithRights('Sam Whitlock', { tasks: 'none' }), '/tasks');

  await expect(page.getByRole('heading', { name: 'No access' })).toBeVisible();
});

test('an unknown address says so', async ({ page }) => {
  await page.goto('/nowhere');

  await expect(page.getByRole('heading', { name: 'Page not found' })).toBeVisible();
});

test('a module keeps its screen while another is in use', async ({ page, workspace: { maya, jonas } }) => {
  await signIn(page, maya, `/chat/${await createGroup(maya, [jonas])}`);
  await expect(getField(page, 'Message')).toBeVisible();
  await openModule(page, 'Tasks');
  await expect(page.getByText('No tasks yet')).toBeVisible();

  await openModule(page, 'Chat');

  await expect(page.getByRole('heading', { name: 'Rollout' })).toBeVisible();
});

test('a reload keeps the view and the filter that were chosen', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, '/contacts');
  await page.getByRole('tab', { name: 'Companies' }).click();
  await expect(page).toHaveURL('/contacts?view=companies');
  await page.getByRole('searchbox').fill('north');
  await expect(page).toHaveURL(/q=north/);

  await page.reload();

  await expect(page.getByRole('tab', { selected: true })).toHaveText('Companies');
  await expect(page.getByRole('searchbox')).toHaveValue('north');
});

test('narrowing the window keeps the open conversation', async ({ page, workspace: { maya, jonas } }) => {
  await createGroup(maya, [jonas]);
  await signIn(page, maya);
  await page.getByRole('link', { name: 'Rollout' }).click();
  await expect(getField(page, 'Message')).toBeVisible();

  await page.setViewportSize({ width: 390, height: 844 });

  await expect(getButton(page, 'Back')).toBeVisible();
  await expect(getField(page, 'Message')).toBeVisible();
});

test('Back from a linked conversation leads to the list and the tab bar @phone', async ({
  page,
  workspace: { maya, jonas },
}) => {
  await signIn(page, maya, `/chat/${await createGroup(maya, [jonas])}`);
  await expect(getField(page, 'Message')).toBeVisible();
  await expect(getNavigation(page)).toBeHidden();

  await getButton(page, 'Back').click();

  await expect(page.getByRole('link', { name: 'Rollout' })).toBeVisible();
  await expect(getNavigation(page)).toBeVisible();
});

test("the browser's Back button passes the redirect of a link", async ({
  page,
  workspace: { maya, jonas },
}) => {
  await signIn(page, maya, '/tasks');
  await getButton(page, 'Search everything').click();
  await page.getByRole('searchbox').fill('Jonas');
  await page.getByRole('link', { name: 'Jonas Lind' }).click();
  await expect(page).toHaveURL(`/contacts/colleagues/${jonas.id}`);

  await page.goBack();

  await expect(page).toHaveURL('/tasks');
});

test('the browser finds the app installable @offline', async ({ page, context }) => {
  await page.goto('/');
  await page.waitForFunction(() => navigator.serviceWorker.controller);

  const { installabilityErrors } = await (
    await context.newCDPSession(page)
  ).send('Page.getInstallabilityErrors');

  // Every test's browser context is a private window.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});
