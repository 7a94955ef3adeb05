import { createId } from '@atrium/domain/engine/ids';
import { updateRow } from '@atrium/domain/engine/writes';
import { disableUser } from '@atrium/domain/organisation/commands';
import { customFieldCommands } from '@atrium/domain/organisation/custom-field-commands';
import { customFieldKind } from '@atrium/domain/organisation/custom-field-rows';
import { createUser } from '@atrium/domain/organisation/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { ORGANISATION, roleKind, userKind, workspaceKind } from '@atrium/domain/organisation/rows';
import { teamCommands } from '@atrium/domain/organisation/team-commands';
import { getTeamMemberId, teamKind, teamMemberKind } from '@atrium/domain/organisation/team-rows';

import { PASSWORD } from '../../support/settings.ts';

export const cases = [
  {
    kind: workspaceKind,
    audience: 'workspace',
    create: async ({ workspace }) => ({ id: workspace.id }),
  },
  {
    kind: roleKind,
    audience: 'workspace',
    create: async ({ workspace }) => ({ id: getBuiltInRoleId(workspace.id, 'member') }),
  },
  {
    kind: userKind,
    audience: 'workspace',
    async create({ workspace, secret, attachment }) {
      const input = { id: createId(), name: secret, email: `new@${workspace.domain}`, password: PASSWORD };
      const { id } = await workspace.administrator.sendRequest(createUser, input);
      await workspace.runTransaction(ORGANISATION, (transaction) =>
        transaction.write([updateRow(userKind, id, { avatar: attachment })]),
      );
      return { id, edit: (person) => person.sendCommand(disableUser, { id }) };
    },
  },
  {
    kind: teamKind,
    audience: 'workspace',
    async create({ workspace, secret }) {
      const id = await workspace.administrator.createRow(teamCommands.create, { name: secret });
      return { id, edit: (person) => person.sendCommand(teamCommands.delete, { id }) };
    },
  },
  {
    kind: teamMemberKind,
    audience: 'workspace',
    async create({ workspace, owner, secret }) {
      const teamId = await workspace.administrator.createRow(teamCommands.create, {
        name: secret,
        memberIds: [owner.id],
      });
      return {
        id: getTeamMemberId(teamId, owner.id),
        edit: (person) => person.sendCommand(teamCommands.removeMember, { id: teamId, userId: owner.id }),
      };
    },
  },
  {
    kind: customFieldKind,
    audience: 'workspace',
    async create({ workspace, secret }) {
      const input = { entity: 'contact', key: secret, label: secret, type: 'text' };
      const id = await workspace.administrator.createRow(customFieldCommands.create, input);
      return {
        id,
        edit: (person) => person.sendCommand(customFieldCommands.update, { id, isArchived: true }),
      };
    },
  },
];
