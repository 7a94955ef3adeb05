import { opportunityKind } from '@atrium/domain/crm/rows';
import { ticketCommands } from '@atrium/domain/crm/ticket-commands';
import { ticketKind } from '@atrium/domain/crm/ticket-rows';
import { disableUser } from '@atrium/domain/organisation/commands';
import { createOpportunity } from '@atrium/test/crm';
import { waitForJobs } from '@atrium/test/jobs';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, jonas, administrator;

beforeEach(async () => {
  ({ maya, jonas, administrator } = await server.createWorkspace());
});

async function disableMaya(successor) {
  await administrator.sendCommand(disableUser, { id: maya.id, successorId: successor?.id });
  await waitForJobs(server);
}

test('a successor gets the open opportunities, private ones included', async () => {
  const openId = await createOpportunity(maya, { isPrivate: true });
  await createOpportunity(maya, { stage: 'Won' });

  await disableMaya(jonas);

  expect(await jonas.listRows(opportunityKind, { ownerId: jonas.id })).toMatchObject([{ id: openId }]);
});

test('a successor gets the unresolved tickets', async () => {
  const ticket = { subject: 'Scanner is offline', assigneeId: maya.id };
  const pendingId = await maya.createRow(ticketCommands.create, { ...ticket, status: 'pending' });
  await maya.createRow(ticketCommands.create, { ...ticket, status: 'solved' });

  await disableMaya(jonas);

  expect(await jonas.listRows(ticketKind, { assigneeId: jonas.id })).toMatchObject([{ id: pendingId }]);
});

test('without a successor, the owner stays', async () => {
  await createOpportunity(maya);

  await disableMaya();

  expect(await jonas.listRows(opportunityKind)).toMatchObject([{ ownerId: maya.id }]);
});
