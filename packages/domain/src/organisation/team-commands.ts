import { z } from 'zod';

import { defineCommand } from '../engine/command.ts';
import { newId } from '../engine/fields.ts';
import { requireEditable, requireReadable } from '../engine/references.ts';
import { deleteRow, insertRow, raiseEvent, updateRow, upsertRow, type Write } from '../engine/writes.ts';
import { teamDeleted } from './events.ts';
import { ORGANISATION, userKind } from './rows.ts';
import { getTeamMemberId, teamKind, teamMemberKind, teamNameField } from './team-rows.ts';
import { assertUniqueName } from './uniqueness.ts';

const MAX_USERS_PER_COMMAND = 5000;

const userIdsField = z.array(requireReadable(userKind)).max(MAX_USERS_PER_COMMAND);

function upsertMembers(teamId: string, userIds: readonly string[]): Write[] {
  return userIds.map((userId) =>
    upsertRow(teamMemberKind, { id: getTeamMemberId(teamId, userId), teamId, userId }),
  );
}

export const teamCommands = {
  create: defineCommand({
    name: 'team.create',
    summary: 'Creates a team with its first members.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: newId, name: teamNameField, memberIds: userIdsField.default([]) }),
    apply: ({ input: { memberIds, ...team }, rows }) => {
      assertUniqueName(rows, teamKind, team);
      return [insertRow(teamKind, team), ...upsertMembers(team.id, memberIds)];
    },
  }),

  update: defineCommand({
    name: 'team.update',
    summary: 'Renames a team.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: requireEditable(teamKind), name: teamNameField }),
    apply: ({ input, rows }) => {
      assertUniqueName(rows, teamKind, input);
      return [updateRow(teamKind, input.id, input)];
    },
  }),

  delete: defineCommand({
    name: 'team.delete',
    summary: 'Deletes a team. Its members lose what was shared with it.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: requireEditable(teamKind) }),
    apply: ({ input }) => [deleteRow(teamKind, input.id), raiseEvent(teamDeleted, { teamId: input.id })],
  }),

  addMembers: defineCommand({
    name: 'team.addMembers',
    summary: 'Adds people to a team.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: requireEditable(teamKind), userIds: userIdsField }),
    apply: ({ input }) => upsertMembers(input.id, input.userIds),
  }),

  removeMember: defineCommand({
    name: 'team.removeMember',
    summary: 'Removes a person from a team.',
    module: ORGANISATION,
    level: 'admin',
    input: z.strictObject({ id: requireEditable(teamKind), userId: requireReadable(userKind) }),
    apply: ({ input }) => [deleteRow(teamMemberKind, getTeamMemberId(input.id, input.userId))],
  }),
};
