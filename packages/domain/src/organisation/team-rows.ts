import { z } from 'zod';

import { createRequiredTextField, idField } from '../engine/fields.ts';
import { deriveId } from '../engine/ids.ts';
import { defineKind, type RowOf } from '../engine/kind.ts';
import { DIRECTORY_ACCESS, ORGANISATION } from './rows.ts';

export const teamNameField = createRequiredTextField(100, 'Enter a name for the team.');

/** Every member of the team holds this key. */
export function getTeamKey(teamId: string): string {
  return `team:${teamId}`;
}

export function getTeamMemberId(teamId: string, userId: string): string {
  return deriveId('teamMember', teamId, userId);
}

export const teamKind = defineKind({
  name: 'team',
  collection: 'teams',
  module: ORGANISATION,
  schema: z.object({ id: idField, name: teamNameField }),
  getAccess: () => DIRECTORY_ACCESS,
  getSearchText: (team) => ({ title: team.name }),
});

export const teamMemberKind = defineKind({
  name: 'teamMember',
  collection: 'teamMembers',
  module: ORGANISATION,
  schema: z.object({ id: idField, teamId: idField, userId: idField }),
  parent: { kind: teamKind.name, field: 'teamId' },
  getAccess: (_member, getParentAccess) => getParentAccess(),
  getKeyGrant: ({ teamId, userId }) => ({ userId, key: getTeamKey(teamId) }),
});

export type Team = RowOf<typeof teamKind>;
export type TeamMember = RowOf<typeof teamMemberKind>;
