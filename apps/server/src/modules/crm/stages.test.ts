import { setStages } from '@atrium/domain/crm/pipeline-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { createOpportunity } from '@atrium/test/crm';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
let maya, administrator;

beforeEach(async () => {
  ({ maya, administrator } = await server.createWorkspace());
});

test('renaming a stage renames it in cards and histories', async () => {
  await createOpportunity(maya);
  const stageOrder = ['Prospect', 'Qualified', 'Proposal', 'Won'];

  const { opportunity } = await verifyCommand(server, { sender: administrator, reader: maya }, setStages, {
    stageOrder,
    renames: [{ from: 'Lead', to: 'Prospect' }],
  });

  expect(opportunity).toMatchObject([
    { stageOrder, stage: 'Prospect', stageHistory: [{ stage: 'Prospect' }] },
  ]);
});

test('removing a stage moves even private cards, and adds the move to their history', async () => {
  const id = await createOpportunity(maya, { stage: 'Qualified', isPrivate: true });

  await administrator.sendCommand(setStages, {
    stageOrder: ['Lead', 'Proposal', 'Won'],
    moves: [{ from: 'Qualified', to: 'Lead' }],
  });

  expect(await maya.getRow(opportunityKind, id)).toMatchObject({
    stage: 'Lead',
    stageHistory: [{ stage: 'Qualified' }, { stage: 'Lead', byId: administrator.id }],
  });
});

test('a new opportunity starts in the new first stage', async () => {
  await administrator.sendCommand(setStages, {
    stageOrder: ['Idea', 'Lead', 'Qualified', 'Proposal', 'Won'],
  });

  const id = await createOpportunity(maya);

  expect(await maya.getRow(opportunityKind, id)).toMatchObject({ stage: 'Idea' });
});

test.each([
  ['a removed stage without a target', { stageOrder: ['Lead', 'Proposal', 'Won'] }],
  [
    'an unknown target',
    { stageOrder: ['Lead', 'Proposal', 'Won'], moves: [{ from: 'Qualified', to: 'Demo' }] },
  ],
  ['a repeated name', { stageOrder: ['Lead', 'Qualified', 'Proposal', 'Won', 'won'] }],
  ['Lost in the order', { stageOrder: ['Lead', 'Qualified', 'Proposal', 'Won', 'Lost'] }],
])('%s is refused', async (_fault, input) => {
  await expectRefusal(administrator.sendCommand(setStages, input), 'invalid_input');
});

test('a member cannot change the stages', async () => {
  const stageOrder = ['Qualified', 'Lead', 'Proposal', 'Won'];

  await expectRefusal(maya.sendCommand(setStages, { stageOrder }), 'no_access');
});
