import { disableUser } from '@atrium/domain/organisation/commands';

import { createGroup } from '../support/chat.ts';
import {
  expectAccessible,
  getButton,
  getField,
  getNavigation,
  goOffline,
  signIn,
  submitSignIn,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const listDatabases = (page) => page.evaluate(() => indexedDB.databases());

test('a wrong password is shown on the form, which keeps what was typed @both', async ({
  page,
  workspace,
}) => {
  await page.goto('/');

  await submitSignIn(page, { ...workspace.maya, password: 'wrong' });

  await expect(page.getByRole('alert')).toContainText('E-mail or password is incorrect.');
  await expect(getField(page, 'E-mail')).toHaveValue(workspace.maya.email);
  await expectAccessible(page);
});

test('a busy button is accessible', async ({ page }) => {
  await page.route('**/api/v1/sessions', () => {});
  await page.goto('/');

  await submitSignIn(page, { email: 'maya@larkspur.example' });

  await expect(getButton(page, 'Sign in')).toHaveAttribute('aria-busy', 'true');
  await expectAccessible(page, { runOnly: ['aria-progressbar-name'] });
});

test('a disabled account is told so', async ({ page, workspace }) => {
  await workspace.administrator.sendCommand(disableUser, { id: workspace.maya.id });
  await page.goto('/');

  await submitSignIn(page, workspace.maya);

  await expect(page.getByRole('alert')).toContainText('This account is disabled.');
});

test('an unreachable server is shown on the form @offline', async ({ page, workspace }) => {
  await page.goto('/');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.context().setOffline(true);

  await submitSignIn(page, workspace.maya);

  await expect(page.getByRole('alert')).toContainText("Can't reach sign-in, retry");
});

test('an expired session returns to sign-in and keeps the draft @both @offline', async ({
  page,
  server,
  workspace,
}) => {
  const conversationId = await createGroup(workspace.maya, [workspace.jonas]);
  await signIn(page, workspace.maya, `/chat/${conversationId}`);
  await getField(page, 'Message').fill('Half a thought');
  await goOffline(page);

  server.clock.advance({ days: 31 });
  await page.context().setOffline(false);
  await expect(page.getByText('Your session has expired.')).toBeVisible();
  await submitSignIn(page, workspace.maya);

  await expect(getField(page, 'Message')).toHaveValue('Half a thought');
});

test('signing out warns of a draft, then clears the device @both', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/tasks/new');
  await getField(page, 'Title').fill('Unsent');
  await expect(getButton(page, 'Discard changes')).toBeVisible();
  await page.goto('/settings');

  await getButton(page, 'Sign out').click();
  await getButton(page, 'Sign out anyway').click();

  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expect.poll(() => listDatabases(page)).toEqual([]);
});

test('a sign-out made offline reaches the server later @offline', async ({ page, context, workspace }) => {
  await signIn(page, workspace.maya, '/settings');
  await expect(getButton(page, 'Sign out')).toBeVisible();
  await goOffline(page);
  await getButton(page, 'Sign out').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();

  await context.setOffline(false);

  await expect.poll(() => context.cookies()).toEqual([]);
});

test('disabling a person signs them out and clears their device', async ({ page, workspace }) => {
  await signIn(page, workspace.maya);
  await expect(getNavigation(page).getByRole('link', { name: 'Chat' })).toBeVisible();

  await workspace.administrator.sendCommand(disableUser, { id: workspace.maya.id });

  await expect(page.getByText('This account is disabled.')).toBeVisible();
  await expect.poll(() => listDatabases(page)).toEqual([]);
});
