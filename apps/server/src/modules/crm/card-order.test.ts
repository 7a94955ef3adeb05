import { opportunityCommands } from '@atrium/domain/crm/opportunity-commands';
import { opportunityKind } from '@atrium/domain/crm/rows';
import { compareRanks } from '@atrium/domain/engine/rank';
import { createCards, listTitlesByRank } from '@atrium/test/crm';
import { startTestServer } from '@atrium/test/server';
import { verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const { move } = opportunityCommands;
const server = await startTestServer();
let maya, jonas, ids;

beforeEach(async () => {
  ({ maya, jonas } = await server.createWorkspace());
  const [A, B, C, D] = await createCards(maya, ['A', 'B', 'C', 'D']);
  ids = { A, B, C, D };
});

const getRank = async (id) => (await maya.getRow(opportunityKind, id)).sortRank;

test('opportunity.move stores the midpoint between the neighbours', async () => {
  await verifyCommand(server, { sender: maya, reader: jonas }, move, {
    id: ids.D,
    afterId: ids.A,
    beforeId: ids.B,
  });

  expect(await getRank(ids.D)).toBeCloseTo(((await getRank(ids.A)) + (await getRank(ids.B))) / 2, 5);
});

test.each([
  [{ before: 'A' }, ['B', 'A', 'C', 'D']],
  [{ before: 'D' }, ['A', 'C', 'B', 'D']],
  [{ after: 'C' }, ['A', 'C', 'B', 'D']],
  [{ after: 'D' }, ['A', 'C', 'D', 'B']],
  [{ after: 'C', before: 'A' }, ['A', 'C', 'B', 'D']],
  [{}, ['A', 'C', 'D', 'B']],
])('moving B with the neighbours %j gives %j', async ({ after, before }, expected) => {
  await maya.sendCommand(move, { id: ids.B, afterId: ids[after], beforeId: ids[before] });

  expect(await listTitlesByRank(maya)).toEqual(expected);
});

test('the order survives 200 drops into the same gap', async () => {
  const titles = Array.from({ length: 200 }, (_item, index) => `Card ${index}`);
  let beforeId = ids.B;

  for (const id of await createCards(jonas, titles)) {
    await maya.sendCommand(move, { id, afterId: ids.A, beforeId });
    beforeId = id;
  }

  expect(await listTitlesByRank(maya)).toEqual(['A', ...titles.toReversed(), 'B', 'C', 'D']);
});

test('a card fits between two of equal rank', async () => {
  const [afterId, beforeId] = await server.clock.runFrozen(() => createCards(maya, ['E', 'F']));

  await verifyCommand(server, { sender: maya, reader: jonas }, move, { id: ids.A, afterId, beforeId });

  expect(await listTitlesByRank(maya)).toEqual(['B', 'C', 'D', 'E', 'A', 'F']);
});

test('two people who drop into the same gap at once end with the same order', async () => {
  const device = await server.connectDevice(jonas);
  device.setOnline(false);
  await device.dispatch(move, { id: ids.C, afterId: ids.A, beforeId: ids.B });
  await maya.sendCommand(move, { id: ids.D, afterId: ids.A, beforeId: ids.B });

  device.setOnline(true);
  await device.synchronize();

  const deviceTitles = device
    .getRows(opportunityKind)
    .toSorted(compareRanks)
    .map(({ title }) => title);
  expect(deviceTitles).toEqual(['A', 'C', 'D', 'B']);
  expect(await listTitlesByRank(maya)).toEqual(deviceTitles);
});

test.each([
  ['deleted', opportunityCommands.delete, {}],
  ['moved to another stage', opportunityCommands.update, { stage: 'Won' }],
  ['made private', opportunityCommands.update, { isPrivate: true }],
])('a move whose upper neighbour was %s uses the lower one', async (_change, command, fields) => {
  await maya.sendCommand(command, { id: ids.B, ...fields });

  await jonas.sendCommand(move, { id: ids.D, afterId: ids.B, beforeId: ids.C });

  expect(await listTitlesByRank(jonas)).toEqual(['A', 'D', 'C']);
});

test("a rank does not reveal a colleague's private card in the gap", async () => {
  await maya.sendCommand(opportunityCommands.update, { id: ids.B, isPrivate: true });

  await verifyCommand(server, { sender: jonas }, move, { id: ids.D, afterId: ids.A, beforeId: ids.C });
});

test("respacing keeps a colleague's private card between its neighbours", async () => {
  const [afterId, beforeId, privateId] = await server.clock.runFrozen(() =>
    createCards(maya, ['E', 'F', 'Private', 'G']),
  );
  await maya.sendCommand(opportunityCommands.update, { id: privateId, isPrivate: true });

  await jonas.sendCommand(move, { id: ids.A, afterId, beforeId });

  expect(await listTitlesByRank(maya)).toEqual(['B', 'C', 'D', 'E', 'A', 'F', 'Private', 'G']);
});
