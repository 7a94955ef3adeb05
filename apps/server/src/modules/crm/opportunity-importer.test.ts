import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { exportFile, importFile, joinLines } from '@atrium/test/imports';
import { startTestServer } from '@atrium/test/server';
import { beforeEach, expect, test } from 'vitest';

const AMBIGUOUS_DATE_CSV = joinLines('Title,Close date', 'Fleet,03/04/2027');

const server = await startTestServer();
let workspace;

beforeEach(async () => {
  workspace = await server.createWorkspace();
});

function importOpportunities(...lines) {
  return importFile(workspace.maya, opportunityKind, joinLines(...lines));
}

function listOpportunities(person = workspace.maya) {
  return person.listRows(opportunityKind);
}

test('semicolons, decimal commas and day-first dates give exact values', async () => {
  await importOpportunities(
    'TITLE;OWNER;STAGE;AMOUNT;CLOSE DATE',
    'Fleet;jonas lind;proposal;1.250,50;25.03.2027',
    'Support;;;2.000;03.04.2027',
  );

  expect(await listOpportunities()).toMatchObject([
    { ownerId: workspace.jonas.id, stage: 'Proposal', amount: '1250.5', closeDate: '2027-03-25' },
    { ownerId: workspace.maya.id, stage: 'Lead', amount: '2000', closeDate: '2027-04-03' },
  ]);
});

test('a date that could be day or month first is asked about', async () => {
  await expect(importOpportunities(AMBIGUOUS_DATE_CSV)).rejects.toThrow(/“03\/04\/2027” in row 2.*dateOrder/);
  expect(await listOpportunities()).toEqual([]);
});

test('dateOrder answers that question', async () => {
  await importFile(workspace.maya, opportunityKind, AMBIGUOUS_DATE_CSV, { dateOrder: 'monthFirst' });

  expect(await listOpportunities()).toMatchObject([{ closeDate: '2027-03-04' }]);
});

test('an amount whose point could separate thousands is asked about', async () => {
  await expect(importOpportunities('Title,Amount', 'Fleet,1.250')).rejects.toThrow(/decimalMark/);
});

test.each([
  ['an unknown stage', 'Fleet,Parked,,,', /no stage named “Parked”/],
  ['an unknown owner', 'Fleet,,Nobody,,', /“Nobody” in Owner/],
  ['another currency', 'Fleet,,,¥500,', /The amount is in ¥/],
  ["someone else's private opportunity", 'Fleet,,Jonas Lind,,yes', /Only its owner or a CRM admin/],
])('a row with %s is refused', async (_cause, line, expected) => {
  const { refused } = await importOpportunities('Title,Stage,Owner,Amount,Private', line);

  expect(refused).toEqual([{ row: 2, reason: expect.stringMatching(expected) }]);
});

test('a changed row updates its opportunity and the stage history', async () => {
  await importOpportunities('Title,Company,Stage,Amount', 'Fleet,Nordwind,Lead,100');

  await importOpportunities('Title,Company,Stage,Amount', 'Fleet,Nordwind,Won,120');

  expect(await listOpportunities()).toMatchObject([
    { amount: '120', stageHistory: [{ stage: 'Lead' }, { stage: 'Won' }] },
  ]);
});

test("next year's renewal does not replace the one that was won", async () => {
  await importOpportunities('Title,Stage,Close date', 'Renewal,Won,2026-06-30');

  expect(await importOpportunities('Title,Stage,Close date', 'Renewal,Lead,2027-06-30')).toMatchObject({
    created: 1,
  });
});

test("someone else's private opportunity is never matched", async () => {
  await workspace.jonas.createRow(opportunityCommands.create, { title: 'Fleet', isPrivate: true });

  expect(await importOpportunities('Title,Amount', 'Fleet,5')).toMatchObject({ created: 1, refused: [] });
});

test('a new company needs the right to create companies', async () => {
  const person = await workspace.addPersonWithRights('Rae Reader', { contacts: 'read' });

  const report = await importFile(
    person,
    opportunityKind,
    joinLines('Title,Company', 'Fleet,Nordwind', 'Support,'),
  );

  expect(report).toMatchObject({
    created: 1,
    refused: [{ row: 2, reason: expect.stringMatching(/No access/) }],
  });
});

test('exported opportunities read back the same in another workspace', async () => {
  const fields = {
    title: '+Fleet',
    stage: 'Lost',
    amount: '1.255',
    closeDate: '2027-03-04',
    isPrivate: true,
  };
  const { maya: otherMaya } = await server.createWorkspace();
  await workspace.maya.createRow(opportunityCommands.create, fields);

  await importFile(otherMaya, opportunityKind, await exportFile(workspace.maya, opportunityKind));

  expect(await listOpportunities(otherMaya)).toMatchObject([fields]);
});
