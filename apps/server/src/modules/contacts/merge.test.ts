import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { setContactFavourite } from '@atrium/domain/contacts/favourite-commands';
import { mergeCompanies, mergeContacts } from '@atrium/domain/contacts/merge-commands';
import { favouriteKind } from '@atrium/domain/contacts/rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, people, companyId, id, duplicateId;

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  people = { sender: maya, reader: jonas };
  companyId = await maya.createRow(companyCommands.create, {
    name: 'Northwind Ltd',
    website: 'northwind.example',
  });
  id = await maya.createRow(contactCommands.create, {
    name: 'Dana Reyes',
    phone: '(202) 555-0142',
    notes: 'Met in May',
  });
  duplicateId = await maya.createRow(contactCommands.create, {
    name: 'Reyes, Dana',
    jobTitle: 'Buyer',
    companyId,
    email: 'dana@northwind.example',
    phones: [{ value: '202 555 0142' }, { label: 'mobile', value: '202 555 0199' }],
    notes: 'Prefers calls',
  });
});

test('contact.merge keeps the values of the target, fills its gaps and joins the lists', async () => {
  const { contact } = await verifyCommand(server, people, mergeContacts, { id, duplicateIds: [duplicateId] });

  expect(contact).toMatchObject([
    {
      id,
      name: 'Dana Reyes',
      jobTitle: 'Buyer',
      companyId,
      email: 'dana@northwind.example',
      phones: [{ value: '(202) 555-0142' }, { label: 'mobile', value: '202 555 0199' }],
      notes: 'Met in May\n\nPrefers calls',
    },
  ]);
});

test("contact.merge moves other people's favourites to the target", async () => {
  await jonas.sendCommand(setContactFavourite, { id: duplicateId, isFavourite: true });

  await verifyCommand(server, people, mergeContacts, { id, duplicateIds: [duplicateId] });

  expect(await jonas.listRows(favouriteKind)).toMatchObject([{ contactId: id }]);
});

test('contact.merge refuses the target as its own duplicate', async () => {
  await expectRefusal(
    maya.sendCommand(mergeContacts, { id, duplicateIds: [duplicateId, id] }),
    'invalid_input',
  );
});

test('contact.merge refuses a duplicate that the caller may not delete', async () => {
  await expectRefusal(jonas.sendCommand(mergeContacts, { id, duplicateIds: [duplicateId] }), 'no_access');
});

test('company.merge moves the contacts of the duplicate', async () => {
  const targetId = await jonas.createRow(companyCommands.create, { name: 'Northwind' });

  const { company, contact } = await verifyCommand(server, people, mergeCompanies, {
    id: targetId,
    duplicateIds: [companyId],
  });

  expect(company).toMatchObject([{ id: targetId, name: 'Northwind', website: 'northwind.example' }]);
  expect(contact).toContainEqual(expect.objectContaining({ id: duplicateId, companyId: targetId }));
});
