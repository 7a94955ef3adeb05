import { createId } from '@atrium/domain/engine/ids';
import { updateRow } from '@atrium/domain/engine/writes';
import { disableUser } from '@atrium/domain/organisation/commands';
import { createUser } from '@atrium/domain/organisation/requests';
import { getBuiltInRoleId } from '@atrium/domain/organisation/roles';
import { ORGANISATION, roleKind, userKind, workspaceKind } from '@atrium/domain/organisation/rows';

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
];
