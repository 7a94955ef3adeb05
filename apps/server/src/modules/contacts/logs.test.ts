import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { partyLogCommands } from '@atrium/domain/contacts/log-commands';
import { partyLogKind } from '@atrium/domain/contacts/log-rows';
import { mergeContacts } from '@atrium/domain/contacts/merge-commands';
import { companyKind, contactKind } from '@atrium/domain/contacts/rows';
import { createId } from '@atrium/domain/engine/ids';
import { listTimeline } from '@atrium/domain/search/requests';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const LOG = { channel: 'mail', note: 'Agreed a price', at: '2024-03-05T10:00:00.000Z' };

const server = await startTestServer();
let maya, jonas, companyId, contactId, logId;

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
  contactId = await maya.createRow(contactCommands.create, { name: 'Dana Reyes', companyId });
  logId = await maya.createRow(partyLogCommands.create, { ...LOG, partyId: contactId });
  await waitForJobs(server);
});

test('contactLog.create shares the entry of a company with colleagues', async () => {
  const input = { ...LOG, id: createId(), partyId: companyId };

  const rows = await verifyCommand(server, { sender: maya, reader: jonas }, partyLogCommands.create, input);

  expect(rows.contactLog).toContainEqual({ ...input, partyKind: 'company', authorId: maya.id });
});

test("an entry sets the last contact of the contact and of the contact's company", async () => {
  expect(await jonas.getRow(contactKind, contactId)).toMatchObject({ lastContactAt: LOG.at });
  expect(await jonas.getRow(companyKind, companyId)).toMatchObject({ lastContactAt: LOG.at });
});

test("a contact's entry is on the company's timeline", async () => {
  const { items } = await jonas.sendRequest(listTimeline, { kind: 'company', id: companyId });

  expect(items).toMatchObject([{ id: logId, snippet: LOG.note }]);
});

test('an entry for an unknown record is refused', async () => {
  await expectRefusal(maya.createRow(partyLogCommands.create, { ...LOG, partyId: createId() }), 'no_access');
});

test('a colleague cannot delete the entry', async () => {
  await expectRefusal(jonas.sendCommand(partyLogCommands.delete, { id: logId }), 'no_access');
});

test('a merge moves the entries to the contact that is kept', async () => {
  const id = await maya.createRow(contactCommands.create, { name: 'Dana Reyes' });

  await maya.sendCommand(mergeContacts, { id, duplicateIds: [contactId] });

  expect(await jonas.listRows(partyLogKind)).toMatchObject([{ partyId: id }]);
});

test('deleting a contact deletes its entries', async () => {
  await maya.sendCommand(contactCommands.delete, { id: contactId });

  expect(await jonas.listRows(partyLogKind)).toEqual([]);
});
