import { companyCommands } from '@atrium/domain/contacts/commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketCommentKind, ticketKind } from '@atrium/domain/crm/ticket-rows';
import { setModuleEnabled } from '@atrium/domain/organisation/commands';

import { createOpportunity } from '../support/crm.ts';
import { expectAccessible, getButton, getField, openModule, signIn } from './support/actions.ts';
import { getCard, getColumn } from './support/board.ts';
import { clickTwiceInOneTask } from './support/double-click.ts';
import { expect, test } from './support/fixtures.ts';

test('More has no CRM entry once the module is off @check-02 @phone', async ({ page, workspace }) => {
  await signIn(page, workspace.maya, '/more');
  await expect(page.getByRole('link', { name: 'CRM' })).toBeVisible();

  await workspace.administrator.sendCommand(setModuleEnabled, { module: 'crm', isEnabled: false });

  await expect(page.getByRole('link', { name: 'CRM' })).toBeHidden();
  await page.goto('/crm');
  await expect(page.getByText('Not available in your workspace')).toBeVisible();
});

test('the third of four stages reads 67% and is in the history today @check-08 @both', async ({
  page,
  workspace: { maya },
}) => {
  await createOpportunity(maya, { stage: 'Qualified' });
  await signIn(page, maya, '/crm');
  await getCard(page, 'Depot rollout').click();
  await expect(page.getByText('33%')).toBeVisible();

  await getButton(page, 'Change stage').click();
  await page.getByRole('menuitem', { name: 'Proposal' }).click();

  await expect(page.getByText('67%')).toBeVisible();
  await expect(page.getByRole('progressbar', { name: 'Progress' })).toHaveAttribute('aria-valuenow', '67');
  await expect(page.getByRole('list', { name: 'Stage history' }).getByRole('listitem')).toHaveText([
    /^Proposal.*Maya Okafor.*Today, \d+ \w+/,
    /^Qualified/,
  ]);
  await expectAccessible(page);
});

test("a card made private gets its badge and leaves a colleague's open board @check-09", async ({
  page,
  openBrowser,
  workspace: { maya, jonas },
}) => {
  await createOpportunity(maya, { title: 'Kiosks', amount: 100 });
  const id = await createOpportunity(maya, { title: 'Renewal', amount: 72_000 });
  const jonasPage = await openBrowser(jonas, '/crm');
  await expect(getCard(jonasPage, 'Renewal')).toBeVisible();
  await signIn(page, maya, `/crm/${id}`);

  await getButton(page, 'Edit opportunity').click();
  await page.getByRole('switch', { name: 'Private' }).click();
  await getButton(page, 'Save').click();

  await expect(getCard(page, 'Renewal')).toContainText('Private');
  await expect(getCard(jonasPage, 'Renewal')).toBeHidden();
  await jonasPage.reload();
  await expect(jonasPage.getByText(/^1 open · \D+100$/)).toBeVisible();
});

test.describe('in a German locale', () => {
  test.use({ locale: 'de-DE' });

  test('the first opportunity is created with a decimal comma', async ({ page, workspace: { maya } }) => {
    await signIn(page, maya);
    await openModule(page, 'CRM');
    await expect(page.getByText('No opportunities yet')).toBeVisible();

    await getButton(page, 'New opportunity').last().click();
    await getField(page, 'Title').fill('Depot rollout');
    await getField(page, 'Amount').fill('48.000,50');
    await getButton(page, 'Create opportunity').click();

    await expect(getCard(page, 'Depot rollout')).toContainText('48.000,50');
    await expect.poll(() => maya.listRows(opportunityKind)).toMatchObject([{ amount: '48000.5' }]);
  });
});

test('an edit is discarded only after a confirmation', async ({ page, workspace: { maya } }) => {
  await signIn(page, maya, `/crm/${await createOpportunity(maya)}`);
  await getButton(page, 'Edit opportunity').click();
  await getField(page, 'Title').fill('Depot pilot');

  await getButton(page, 'Discard changes').click();
  await getButton(page, 'Keep editing').click();
  await expect(getField(page, 'Title')).toHaveValue('Depot pilot');

  await getButton(page, 'Discard changes').click();
  await getButton(page.getByRole('dialog'), 'Discard changes').click();
  await getButton(page, 'Edit opportunity').click();
  await expect(getField(page, 'Title')).toHaveValue('Depot rollout');
});

test('a contact logged by hand shows its note and becomes the last contact', async ({
  page,
  workspace: { maya },
}) => {
  await signIn(page, maya, `/link/opportunity/${await createOpportunity(maya)}`);

  await getButton(page, 'Log contact').click();
  await page.getByRole('tab', { name: 'Meeting' }).click();
  await getField(page, 'Note').fill('Walked the east depot');
  await getButton(page.getByRole('dialog'), 'Log contact').click();

  await expect(page.getByText(/^Today, [\d:]+ · Meeting$/)).toBeVisible();
  await expect(page.getByRole('region', { name: 'Opportunity' })).toContainText('Walked the east depot');
});

test('removing a stage in the console asks where its cards go', async ({
  page,
  openBrowser,
  workspace: { maya, administrator },
}) => {
  await createOpportunity(maya, { stage: 'Qualified' });
  const mayaPage = await openBrowser(maya, '/crm');
  await signIn(page, administrator, '/admin/stages');

  await getField(page, 'Stage 3').fill('Offer');
  await getButton(page, 'Remove Qualified').click();
  await page.getByRole('radio', { name: 'Offer' }).click();
  await getButton(page, 'Remove stage').click();
  await getButton(page, 'Save stages').click();

  await expect(getCard(getColumn(mayaPage, 'Offer'), 'Depot rollout')).toBeVisible();
  await expect(getColumn(mayaPage, 'Qualified')).toBeHidden();
});

test('a ticket is opened, commented on and solved @both', async ({ page, workspace: { maya, jonas } }) => {
  await signIn(page, maya, '/crm');
  await openModule(page, 'Tickets');
  await expect(page.getByText('No tickets yet')).toBeVisible();

  await getButton(page, 'New ticket').last().click();
  await getField(page, 'Subject').fill('Scanner is offline');
  await getButton(page, 'Assignee: None').click();
  await page.getByRole('checkbox', { name: 'Jonas Lind' }).click();
  await getButton(page, 'Create ticket').click();
  await expect(page.getByRole('heading', { name: 'Ticket #1' })).toBeVisible();
  await getField(page, 'Comment').fill('Replaced the cable');
  await getButton(page, 'Send').click();
  await getButton(page, 'Status: Open').click();
  await page.getByRole('menuitem', { name: 'Solved' }).click();

  await expect(page.getByRole('log', { name: 'Comments' })).toContainText('Replaced the cable');
  await expect
    .poll(() => jonas.listRows(ticketKind))
    .toMatchObject([{ status: 'solved', assigneeId: jonas.id }]);
  await expectAccessible(page);
});

test('a double click on Send adds one comment', async ({ page, workspace: { maya } }) => {
  const id = await maya.createRow(ticketCommands.create, { subject: 'Scanner is offline' });
  await signIn(page, maya, `/crm/tickets/${id}`);
  await getField(page, 'Comment').fill('Replaced the cable');

  await clickTwiceInOneTask(getButton(page, 'Send'));
  // The outbox is ordered, so a duplicate would reach the server before this update.
  await getButton(page, 'Status: Open').click();
  await page.getByRole('menuitem', { name: 'Solved' }).click();
  await expect.poll(() => maya.getRow(ticketKind, id)).toMatchObject({ status: 'solved' });

  expect(await maya.listRows(ticketCommentKind)).toHaveLength(1);
});

test("a file attached to a comment shows on a colleague's open ticket", async ({
  page,
  openBrowser,
  workspace: { maya, jonas },
}) => {
  const path = `/crm/tickets/${await maya.createRow(ticketCommands.create, { subject: 'Scanner is offline' })}`;
  const jonasPage = await openBrowser(jonas, path);
  await signIn(page, maya, path);

  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: /^Attach.*file/ }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'scanner.log', mimeType: 'text/plain', buffer: Buffer.from('E42') });
  await getButton(page, 'Send').click();

  await expect(jonasPage.getByRole('log', { name: 'Comments' })).toContainText('scanner.log');
});

test("a company's list and timeline leave out a colleague's private opportunity", async ({
  page,
  workspace: { maya, jonas },
}) => {
  const companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
  await createOpportunity(jonas, { title: 'Renewal', companyId, isPrivate: true });
  await createOpportunity(jonas, { title: 'Kiosks', companyId });

  await signIn(page, maya, `/link/company/${companyId}`);

  await expect(page.getByRole('link', { name: /Kiosks|Renewal/ })).toHaveText([
    /^KiosksLead/,
    /^Kiosks.*→ Lead/,
  ]);
});
