import { companyCommands, contactCommands } from '@atrium/domain/contacts/commands';
import { contactLogCommands } from '@atrium/domain/crm/log-commands';
import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { listTimeline } from '@atrium/domain/search/requests';
import { createOpportunity } from '@atrium/test/crm';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal } from '@atrium/test/verify-command';
import { expect, test } from 'vitest';

const server = await startTestServer();
const { maya, jonas } = await server.createWorkspace();

const createCompany = () => maya.createRow(companyCommands.create, { name: 'Northwind' });

async function fetchTimeline(person, kind, id) {
  return (await person.sendRequest(listTimeline, { kind, id })).items;
}

test("merges a company's stage changes, tickets and logged calls, newest first", async () => {
  const companyId = await createCompany();
  const requesterId = await maya.createRow(contactCommands.create, { name: 'Dana Whitfield', companyId });
  const opportunityId = await createOpportunity(maya, { companyId });
  server.clock.advance({ seconds: 1 });
  await maya.createRow(ticketCommands.create, { subject: 'Scanner is offline', requesterId });
  server.clock.advance({ seconds: 1 });
  await maya.sendCommand(opportunityCommands.move, { id: opportunityId, stage: 'Proposal' });
  server.clock.advance({ seconds: 1 });
  await maya.createRow(contactLogCommands.create, {
    opportunityId,
    channel: 'call',
    note: 'Agreed on March',
  });

  expect(await fetchTimeline(jonas, 'company', companyId)).toMatchObject([
    { title: 'Logged call', snippet: 'Agreed on March' },
    { title: 'Depot rollout', context: '→ Proposal · Maya Okafor' },
    { title: '#1 Scanner is offline' },
    { title: 'Depot rollout', context: '→ Lead · Maya Okafor' },
  ]);
});

test("shows a private opportunity and its log in its owner's timeline only", async () => {
  const companyId = await createCompany();
  const opportunityId = await createOpportunity(maya, { companyId, isPrivate: true });
  await maya.createRow(contactLogCommands.create, { opportunityId, channel: 'mail' });

  expect(await fetchTimeline(maya, 'company', companyId)).toHaveLength(2);
  expect(await fetchTimeline(jonas, 'company', companyId)).toEqual([]);
});

test("leaves the company's other opportunities out of an opportunity's timeline", async () => {
  const companyId = await createCompany();
  const id = await createOpportunity(maya, { companyId });
  await createOpportunity(maya, { companyId, title: 'Renewal' });

  expect(await fetchTimeline(maya, 'opportunity', id)).toMatchObject([{ id }]);
});

test('refuses the timeline of an unreadable row', async () => {
  const id = await createOpportunity(maya, { isPrivate: true });

  await expectRefusal(fetchTimeline(jonas, 'opportunity', id), 'no_access');
});
