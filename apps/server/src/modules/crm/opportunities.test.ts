import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { createId } from '@atrium/domain/engine/ids';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { createOpportunity } from '@atrium/test/crm';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let workspace, maya, jonas, people, id;

beforeEach(async () => {
  workspace = await server.createWorkspace();
  ({ maya, jonas } = workspace);
  people = { sender: maya, reader: jonas };
  id = await createOpportunity(maya, { amount: '999999999999.99' });
});

test('opportunity.create needs only a title', async () => {
  const input = { id: createId(), title: 'Kiosks' };

  const { opportunity } = await verifyCommand(server, people, opportunityCommands.create, input);

  expect(opportunity.at(-1)).toMatchObject({
    ownerId: maya.id,
    amount: '0',
    isPrivate: false,
    stage: 'Lead',
    stageOrder: ['Lead', 'Qualified', 'Proposal', 'Won'],
    stageHistory: [{ stage: 'Lead', byId: maya.id }],
  });
});

test('a private opportunity never reaches a colleague', async () => {
  const input = { id: createId(), title: 'Renewal', isPrivate: true };

  await verifyCommand(server, { sender: maya, outsider: jonas }, opportunityCommands.create, input);
});

test('an amount is read back exactly', async () => {
  expect(await jonas.getRow(opportunityKind, id)).toMatchObject({ amount: '999999999999.99' });
});

test.each(['update', 'move'])('opportunity.%s appends a new stage to the history', async (verb) => {
  const { opportunity } = await verifyCommand(
    server,
    { sender: jonas, reader: maya },
    opportunityCommands[verb],
    { id, stage: 'proposal' },
  );

  expect(opportunity).toMatchObject([
    { stage: 'Proposal', stageHistory: [{ stage: 'Lead' }, { stage: 'Proposal', byId: jonas.id }] },
  ]);
});

test('repeating the current stage adds no history', async () => {
  await maya.sendCommand(opportunityCommands.update, { id, stage: 'Lead' });

  expect((await maya.getRow(opportunityKind, id)).stageHistory).toHaveLength(1);
});

test('an unknown stage is refused with the list of stages', async () => {
  await expect(maya.sendCommand(opportunityCommands.update, { id, stage: 'Demo' })).rejects.toThrow(
    'Use Lead, Qualified, Proposal, Won, Lost.',
  );
});

test('an update of one custom field keeps the others', async () => {
  for (const key of ['sites', 'docks']) {
    await workspace.administrator.createRow(customFieldCommands.create, {
      entity: 'opportunity',
      type: 'number',
      key,
      label: key,
    });
  }
  await maya.sendCommand(opportunityCommands.update, { id, custom: { sites: 3 } });

  const { opportunity } = await verifyCommand(server, people, opportunityCommands.update, {
    id,
    custom: { docks: '12' },
  });

  expect(opportunity[0].custom).toEqual({ sites: 3, docks: 12 });
});

test("making an opportunity private removes it from a colleague's offline device on reconnecting", async () => {
  const device = await server.connectDevice(jonas);
  device.setOnline(false);
  await maya.sendCommand(opportunityCommands.update, { id, isPrivate: true });

  device.setOnline(true);
  await device.synchronize();

  expect(device.getRows(opportunityKind)).toEqual([]);
});

test('a CRM admin hands a private opportunity to another owner', async () => {
  const crmAdmin = await workspace.addPersonWithRights('Sam Whitlock', { crm: 'admin' });
  await maya.sendCommand(opportunityCommands.update, { id, isPrivate: true });

  await verifyCommand(server, { sender: crmAdmin, reader: jonas }, opportunityCommands.update, {
    id,
    ownerId: jonas.id,
  });

  expect(await maya.listRows(opportunityKind)).toEqual([]);
  expect(await jonas.listRows(opportunityKind)).toMatchObject([{ id }]);
});

test('a colleague cannot make an opportunity private', async () => {
  await expectRefusal(jonas.sendCommand(opportunityCommands.update, { id, isPrivate: true }), 'no_access');
});

test('a colleague cannot change the owner', async () => {
  await expectRefusal(jonas.sendCommand(opportunityCommands.update, { id, ownerId: jonas.id }), 'no_access');
});

test('a colleague cannot delete an opportunity', async () => {
  await expectRefusal(jonas.sendCommand(opportunityCommands.delete, { id }), 'no_access');
});

test('opportunity.delete removes the opportunity', async () => {
  const { opportunity } = await verifyCommand(server, people, opportunityCommands.delete, { id });

  expect(opportunity).toEqual([]);
});
