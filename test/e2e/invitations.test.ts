import { inviteUsers } from '@atrium/domain/auth/admin-requests';

import { PASSWORD } from '../support/settings.ts';
import { connectMailer, createAccount, findLink, NEW_PASSWORD } from '../support/sign-in.ts';
import { waitUntil } from '../support/wait.ts';
import {
  expectAccessible,
  getButton,
  getField,
  getNavigation,
  signIn,
  submitSignIn,
} from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const waitForMail = (server, person) => waitUntil(() => server.platform.ports.mailer.listMails(person)[0]);

async function chooseNewPassword(page) {
  await getField(page, 'New password').fill(NEW_PASSWORD);
  await getButton(page, 'Continue').click();
}

async function fillNewPerson(page, email) {
  await getButton(page, 'Add person').click();
  await getField(page, 'Name').fill('Tomas Berg');
  await getField(page, 'E-mail').fill(email);
}

test('without an SMTP server, a person joins by a copied link', async ({ page, workspace, openBrowser }) => {
  await signIn(page, workspace.administrator, '/admin');
  await fillNewPerson(page, `tomas+work@${workspace.domain}`);
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await getButton(page, 'Invite').click();
  await getButton(page, 'Create link to copy').click();
  const inviteePage = await openBrowser();

  await inviteePage.goto(await getField(page, 'Link').inputValue());
  await chooseNewPassword(inviteePage);

  await expect(getNavigation(inviteePage)).toBeVisible();
});

test('the SMTP server is tested under Connections', async ({
  page,
  workspace: { administrator, domain },
}) => {
  await signIn(page, administrator, '/admin/connections');
  await page.getByRole('button', { name: 'Invitation mail' }).click();
  await getField(page, 'SMTP host').fill('127.0.0.1');
  await getField(page, 'Sender address').fill(`atrium@${domain}`);

  await getButton(page, 'Test').click();

  await expect(page.getByText(`accepted a test message to ${administrator.email}`)).toBeVisible();
});

test('several people are invited by e-mail', async ({ page, server, workspace }) => {
  await connectMailer(workspace);
  const people = [
    await createAccount(workspace, 'Tomas Berg'),
    await createAccount(workspace, 'Ines Duarte'),
  ];
  await signIn(page, workspace.administrator, '/admin');

  await getButton(page, 'Invite').click();
  await getButton(page, 'Send 2 e-mails').click();

  for (const person of people) {
    expect((await waitForMail(server, person)).subject).toBe('Join Larkspur on Atrium');
  }
});

test('a first password has to be changed if the administrator asks for it', async ({ page, workspace }) => {
  const email = `tomas@${workspace.domain}`;
  await signIn(page, workspace.administrator, '/admin');
  await fillNewPerson(page, email);
  await getField(page, 'First password').fill(PASSWORD);
  await page.getByRole('checkbox', { name: 'Require a change' }).check();
  await getButton(page, 'Create account').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  await page.goto('/');
  await submitSignIn(page, { email });
  await chooseNewPassword(page);

  await expect(getNavigation(page)).toBeVisible();
});

test('a forgotten password is replaced through a mailed link @phone', async ({ page, server, workspace }) => {
  await connectMailer(workspace);
  await page.goto('/');
  await getField(page, 'Workspace').fill(workspace.domain);
  await getField(page, 'E-mail').fill(workspace.maya.email);

  await getButton(page, 'Forgot your password?').click();
  await getButton(page, 'Send link').click();
  await expect(page.getByRole('heading', { name: 'Check your e-mail' })).toBeVisible();
  await page.goto(findLink(await waitForMail(server, workspace.maya)));
  await expect(getField(page, 'New password')).toBeVisible();
  await expectAccessible(page);
  await chooseNewPassword(page);

  await expect(getNavigation(page)).toBeVisible();
});

test('a link opened while signed in says whose it is', async ({
  page,
  workspace: { administrator, maya },
}) => {
  const { links } = await administrator.sendRequest(inviteUsers, { userIds: [maya.id], delivery: 'reply' });
  await signIn(page, administrator);

  await page.goto(links[0].url);

  await expect(page.getByText(`This link is for ${maya.email}.`)).toBeVisible();
});
