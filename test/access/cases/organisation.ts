import { createId } from '@atrium/domain/engine/ids';
import { disableUser } from '@atrium/domain/organisation/commands';
import { createUser } from '@atrium/domain/organisation/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { roleKind, userKind, workspaceKind } from '@atrium/domain/organisation/rows';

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
    async create({ workspace, secret }) {
      const input = { id: createId(), name: secret, email: `new@${workspace.domain}`, password: PASSWORD };
      const { id } = await workspace.administrator.sendRequest(createUser, input);
      return { id, edit: (person) => person.sendCommand(disableUser, { id }) };
    },
  },
];
