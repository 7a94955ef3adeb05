import { messageKind } from '@atrium/domain/chat/rows';
import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { contactLogKind } from '@atrium/domain/crm/rows';

import { uploadAttachment } from '../support/attachments.ts';
import { insertCall } from '../support/calls.ts';
import { createGroup, postMessage } from '../support/chat.ts';
import { createOpportunity } from '../support/crm.ts';
import { buildMailSource } from '../support/mail-source.ts';
import { connectTestMailbox, createMailClient, saveMailServers, waitForMail } from '../support/mail.ts';
import { getButton, isPhone, selectMenuItem, signIn } from './support/actions.ts';
import { getMessage, selectMessageAction, sendFromComposer } from './support/chat.ts';
import { expect, test } from './support/fixtures.ts';

for (const item of ['a task', 'a ticket', 'an event']) {
  test(`a message becomes ${item} that links back to it`, async ({ page, workspace: { maya, jonas } }) => {
    const conversationId = await createGroup(maya, [jonas]);
    await postMessage(jonas, conversationId, 'Scanner is offline');
    await signIn(page, maya, `/chat/${conversationId}`);

    await selectMessageAction(page, 'Scanner is offline', `Make ${item}`);
    await getButton(page, 'Open').click();
    await page.getByRole('link', { name: /^Scanner is offline Messages/ }).click();

    await expect(page).toHaveURL(new RegExp(`/chat/${conversationId}`));
  });
}

test('a link shows as a card only if its item is readable', async ({
  page,
  server,
  workspace: { maya, jonas },
}) => {
  const conversationId = await createGroup(maya, [jonas]);
  const ids = [
    await createOpportunity(jonas, { title: 'Takeover', isPrivate: true }),
    await createOpportunity(jonas),
  ];
  await postMessage(jonas, conversationId, `See ${ids.map((id) => `${server.url}/crm/${id}`).join(' ')}`);

  await signIn(page, maya, `/chat/${conversationId}`);

  await expect(getMessage(page, 'See').getByRole('link', { name: 'Opportunities' })).toHaveText([
    /^Depot rollout/,
  ]);
});

test("a company's timeline follows a stage change", async ({ page, workspace: { maya, jonas } }) => {
  const companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
  const id = await createOpportunity(maya, { companyId });
  const entries = page.getByRole('group', { name: 'Timeline' }).getByRole('link');
  await signIn(page, maya, `/contacts/companies/${companyId}`);
  await expect(entries).toHaveText([/Lead/]);

  await jonas.sendCommand(opportunityCommands.move, { id, stage: 'Proposal' });

  await expect(entries).toHaveText([/Proposal · Jonas Lind/, /Lead/]);
});

test('an attachment is saved to Files and attached from there @both', async ({
  page,
  workspace: { maya, jonas },
}) => {
  const conversationId = await createGroup(maya, [jonas]);
  await postMessage(jonas, conversationId, 'For you', { attachments: [await uploadAttachment(jonas)] });
  await signIn(page, maya, `/chat/${conversationId}`);

  await getButton(page, 'Save minutes.txt to Files').click();
  if (isPhone(page)) await selectMenuItem(page, 'Attach', 'Choose from Files');
  else await getButton(page, 'Choose from Files').click();
  await getButton(page.getByRole('dialog'), 'minutes.txt').click();
  await sendFromComposer(page, 'Back to you');

  await expect
    .poll(() => jonas.listRows(messageKind, { authorId: maya.id }))
    .toMatchObject([{ attachments: [{ name: 'minutes.txt' }] }]);
});

test("a mail that is logged to an opportunity reaches the opportunity's readers", async ({
  page,
  server,
  workspace,
}) => {
  const { maya, jonas } = workspace;
  const opportunityId = await createOpportunity(jonas, { title: 'Renewal' });
  await saveMailServers(workspace);
  await connectTestMailbox(maya);
  await createMailClient(server.platform.ports.mailbox, maya).appendMessages('INBOX', [buildMailSource()]);
  const [{ id }] = await waitForMail(maya, 'inbox');
  await signIn(page, maya, `/mail/${id}`);

  await selectMenuItem(page, 'Message actions', 'Log to an opportunity');
  await page.getByRole('button', { name: 'Renewal' }).click();

  await expect
    .poll(() => jonas.listRows(contactLogKind))
    .toMatchObject([{ opportunityId, channel: 'mail', note: 'Depot rollout\nHello' }]);
});

test("a call that is logged to its contact shows on the contact's page", async ({ page, workspace }) => {
  const { maya } = workspace;
  const id = await maya.createRow(contactCommands.create, { name: 'Dana Reyes', phone: '+12025550142' });
  await insertCall(workspace, maya, { from: '+12025550142' });
  await signIn(page, maya, '/calls');

  await page.getByRole('button', { name: /^Dana Reyes/ }).click();
  await page.getByRole('menuitem', { name: 'Log to a contact' }).click();
  await page
    .getByRole('dialog', { name: 'Log to a contact' })
    .getByRole('button', { name: 'Dana Reyes' })
    .click();
  await expect(getButton(page, 'Undo')).toBeVisible();
  await page.goto(`/contacts/${id}`);

  await expect(page.getByRole('group', { name: 'Timeline' })).toContainText('Logged call');
  await expect(getButton(page, 'Delete entry')).toBeVisible();
});
