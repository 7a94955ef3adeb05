import { setTwoStepRequired } from '@atrium/domain/auth/admin-requests';

import { PASSWORD } from '../support/settings.ts';
import { generateNextCode, postSession, setUpTwoStep } from '../support/sign-in.ts';
import {
  expectAccessible,
  getButton,
  getField,
  getNavigation,
  signIn,
  submitSignIn,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

async function enterCodeForShownKey(page, server) {
  const key = await page.getByText(/^([A-Z2-7]{4} ?){8}$/).innerText();
  await expectAccessible(page);
  await getField(page, '6-digit code').fill(generateNextCode(server, key));
}

test('it is set up in Settings, and a recovery code then signs in @both', async ({
  page,
  server,
  workspace,
}) => {
  await signIn(page, workspace.maya, '/settings');
  await getButton(page, 'Set up').click();
  await getField(page, 'Password').fill(PASSWORD);
  await getButton(page, 'Continue').click();
  const recoveryCode = await page
    .getByText(/^\w{4}-\w{4}-\w{4}$/)
    .first()
    .innerText();
  await enterCodeForShownKey(page, server);
  await getButton(page, 'Turn on').click();
  await expect(page.getByText('On. 10 recovery codes left.')).toBeVisible();
  await getButton(page, 'Sign out').click();

  await submitSignIn(page, workspace.maya);
  await getButton(page, 'Use a recovery code').click();
  await getField(page, 'Recovery code').fill(recoveryCode);
  await getButton(page, 'Continue').click();

  await expect(getNavigation(page)).toBeVisible();
});

test('a member sets it up at sign-in when it is required @phone', async ({ page, server, workspace }) => {
  await workspace.administrator.sendRequest(setTwoStepRequired, { isRequired: true });
  await signIn(page, workspace.maya);

  await enterCodeForShownKey(page, server);
  await getButton(page, 'Continue').click();

  await expect(getNavigation(page)).toBeVisible();
});

test('an administrator who requires it sets it up in the console', async ({ page, server, workspace }) => {
  await signIn(page, workspace.administrator, '/admin/workspace');

  await page.getByRole('switch', { name: 'Require it for everyone' }).click();
  await getButton(page, 'Require').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await submitSignIn(page, workspace.administrator);
  await enterCodeForShownKey(page, server);
  await getButton(page, 'Continue').click();

  await expect(page.getByText('Set up by 1 of 4 people.')).toBeVisible();
});

test("an administrator signs in with a code and resets a colleague's two-step sign-in", async ({
  page,
  server,
  workspace: { administrator, maya },
}) => {
  await setUpTwoStep(server, maya);
  const { key } = await setUpTwoStep(server, administrator);
  await signIn(page, administrator, '/admin');
  await getField(page, '6-digit code').fill(generateNextCode(server, key));
  await getButton(page, 'Continue').click();

  await getButton(page, 'Actions for Maya Okafor').click();
  await page.getByRole('menuitem', { name: 'Reset two-step sign-in' }).click();
  await getButton(page, 'Reset').click();

  await expect(page.getByText('Two-step sign-in was reset for Maya Okafor.')).toBeVisible();
  expect(await postSession(server, maya)).toHaveProperty('accessToken');
});
