import { createId } from '@atrium/domain/engine/ids';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { getTeamKey } from '@atrium/domain/organisation/team-rows';
import { startTestServer } from '@atrium/test/server';
import { expectRefusal, verifyCommand } from '@atrium/test/verify-command';
import { beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
const { database, loadViewers } = server.platform;
const { administrator: outsider } = await server.createWorkspace();
let administrator, maya, jonas, people, teamId;

async function holdsTeamKey(person, id) {
  const viewers = await database.readSnapshot(person.workspaceId, (snapshot) =>
    loadViewers(snapshot, [person.id]),
  );
  return viewers.get(person.id).keys.has(getTeamKey(id));
}

beforeEach(async () => {
  ({ administrator, maya, jonas } = await server.createWorkspace());
  people = { sender: administrator, reader: maya, outsider };
  teamId = await administrator.createRow(teamCommands.create, { name: 'Sales', memberIds: [maya.id] });
});

test('team.create grants its key to the members alone', async () => {
  const id = createId();

  await verifyCommand(server, people, teamCommands.create, { id, name: 'Support', memberIds: [maya.id] });

  expect([await holdsTeamKey(maya, id), await holdsTeamKey(administrator, id)]).toEqual([true, false]);
});

test('team.update renames the team', async () => {
  const { team } = await verifyCommand(server, people, teamCommands.update, {
    id: teamId,
    name: 'Field sales',
  });

  expect(team).toEqual([{ id: teamId, name: 'Field sales' }]);
});

test('team.addMembers adds each person once', async () => {
  const userIds = [maya.id, jonas.id, jonas.id];

  const { teamMember } = await verifyCommand(server, people, teamCommands.addMembers, {
    id: teamId,
    userIds,
  });

  expect(teamMember).toHaveLength(2);
});

test('team.removeMember revokes the key', async () => {
  await verifyCommand(server, people, teamCommands.removeMember, { id: teamId, userId: maya.id });

  expect(await holdsTeamKey(maya, teamId)).toBe(false);
});

test('team.delete revokes the key of every member', async () => {
  await verifyCommand(server, people, teamCommands.delete, { id: teamId });

  expect(await holdsTeamKey(maya, teamId)).toBe(false);
});

test('team names are unique in any letter case', async () => {
  await expectRefusal(administrator.createRow(teamCommands.create, { name: ' sales ' }), 'conflict');
});
