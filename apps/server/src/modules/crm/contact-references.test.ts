import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { mergeCompanies, mergeContacts } from '@atrium/domain/contacts/merge-commands';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import { createOpportunity } from '@atrium/test/crm';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, companyId, contactId, id;

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
  contactId = await maya.createRow(contactCommands.create, { name: 'Dana Reyes', companyId });
  id = await createOpportunity(maya, { companyId, contactIds: [contactId] });
  await maya.createRow(ticketCommands.create, { subject: 'Scanner is offline', requesterId: contactId });
});

async function expectReferences(opportunityFields, ticketFields) {
  await waitForJobs(server);
  expect(await maya.listRows(opportunityKind)).toMatchObject([opportunityFields]);
  expect(await maya.listRows(ticketKind)).toMatchObject([ticketFields]);
}

test('opportunity.addContact keeps the earlier contacts', async () => {
  const addedId = await maya.createRow(contactCommands.create, { name: 'Lee Park' });

  const { opportunity } = await verifyCommand(
    server,
    { sender: jonas, reader: maya },
    opportunityCommands.addContact,
    { id, contactId: addedId },
  );

  expect(opportunity[0].contactIds).toEqual([contactId, addedId]);
});

test('opportunity.removeContact removes the contact', async () => {
  const { opportunity } = await verifyCommand(
    server,
    { sender: jonas, reader: maya },
    opportunityCommands.removeContact,
    { id, contactId },
  );

  expect(opportunity[0].contactIds).toEqual([]);
});

test('references follow a merged company', async () => {
  const keptId = await maya.createRow(companyCommands.create, { name: 'Northwind Ltd' });

  await maya.sendCommand(mergeCompanies, { id: keptId, duplicateIds: [companyId] });

  await expectReferences({ companyId: keptId }, { companyId: keptId });
});

test('references follow a merged contact, without repeating it', async () => {
  const keptId = await maya.createRow(contactCommands.create, { name: 'D. Reyes' });
  await maya.sendCommand(opportunityCommands.addContact, { id, contactId: keptId });

  await maya.sendCommand(mergeContacts, { id: keptId, duplicateIds: [contactId] });

  await expectReferences({ contactIds: [keptId] }, { requesterId: keptId });
});

test('references to a deleted company are cleared', async () => {
  await maya.sendCommand(companyCommands.delete, { id: companyId });

  await expectReferences({ companyId: null }, { companyId: null });
});

test('references to a deleted contact are cleared', async () => {
  await maya.sendCommand(contactCommands.delete, { id: contactId });

  await expectReferences({ contactIds: [] }, { requesterId: null });
});
