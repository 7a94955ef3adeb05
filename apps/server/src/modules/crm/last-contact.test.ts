import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { contactMade } from '@atrium/domain/contacts/events';
import { CONTACTS } from '@atrium/domain/contacts/rows';
import { contactLogCommands } from '@atrium/domain/crm/log-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { createId } from '@atrium/domain/engine/ids';
import { raiseEvent } from '@atrium/domain/engine/writes';
import { createOpportunity } from '@atrium/test/crm';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const CONTACT_TIME = '2024-03-05T10:00:00.000Z';

const server = await startTestServer();
let workspace, maya, jonas, companyId, id;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas } = workspace);
  companyId = await maya.createRow(companyCommands.create, { name: 'Northwind' });
  id = await createOpportunity(maya, { companyId });
});

async function raiseContactMade(fields) {
  const payload = {
    companyId,
    contactId: null,
    channel: 'mail',
    userId: jonas.id,
    at: CONTACT_TIME,
    ...fields,
  };
  await workspace.runTransaction(CONTACTS, (transaction) =>
    transaction.write([raiseEvent(contactMade, payload)]),
  );
  await waitForJobs(server);
}

const getLastContactAt = async (opportunityId) =>
  (await maya.getRow(opportunityKind, opportunityId)).lastContactAt;

test("contact with a company updates that company's opportunities only", async () => {
  const unrelatedId = await createOpportunity(maya);

  await raiseContactMade();

  expect(await maya.getRow(opportunityKind, id)).toMatchObject({
    lastContactAt: CONTACT_TIME,
    lastContactChannel: 'mail',
  });
  expect(await getLastContactAt(unrelatedId)).toBeNull();
});

test('contact with a person updates the opportunities that name them', async () => {
  const contactId = await maya.createRow(contactCommands.create, { name: 'Dana Reyes' });
  const namingId = await createOpportunity(maya, { contactIds: [contactId] });

  await raiseContactMade({ companyId: null, contactId });

  expect(await getLastContactAt(namingId)).toBe(CONTACT_TIME);
});

test('an older contact does not move the last contact backwards', async () => {
  await raiseContactMade();

  await raiseContactMade({ at: '2024-03-04T10:00:00.000Z' });

  expect(await getLastContactAt(id)).toBe(CONTACT_TIME);
});

test('a contact dated in the future counts as now', async () => {
  await raiseContactMade({ at: '2999-01-01T00:00:00.000Z' });

  expect(Date.parse(await getLastContactAt(id))).toBeLessThanOrEqual(Date.now());
});

test("a contact logged by hand also counts for the company's other opportunities", async () => {
  const siblingId = await createOpportunity(jonas, { companyId });

  await maya.createRow(contactLogCommands.create, { opportunityId: id, channel: 'call', at: CONTACT_TIME });
  await waitForJobs(server);

  expect(await getLastContactAt(siblingId)).toBe(CONTACT_TIME);
});

test('a contact logged on a private opportunity changes nothing that colleagues see', async () => {
  const opportunityId = await createOpportunity(maya, { companyId, isPrivate: true });
  const input = { id: createId(), opportunityId, channel: 'call', note: 'Agreed a price', at: CONTACT_TIME };

  const rows = await verifyCommand(
    server,
    { sender: maya, outsider: jonas },
    contactLogCommands.create,
    input,
  );

  expect(rows.opportunityContactLog).toEqual([{ ...input, authorId: maya.id }]);
  expect(await getLastContactAt(opportunityId)).toBe(CONTACT_TIME);
});

test('opportunityContactLog.delete removes the entry', async () => {
  const logId = await maya.createRow(contactLogCommands.create, { opportunityId: id, channel: 'call' });

  const rows = await verifyCommand(server, { sender: maya, reader: jonas }, contactLogCommands.delete, {
    id: logId,
  });

  expect(rows.opportunityContactLog).toEqual([]);
});
